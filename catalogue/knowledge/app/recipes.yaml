app_search:
  questions:
    - Chercher une recette
    - Trouver une recette
    - Combien de recettes ?
    - Explorer
    - Search for a recipe
    - Find a recipe
    - How many recipes?
  fr: Dans l’onglet Explorer, cherchez un plat, un ingrédient ou un pays. Vous pouvez aussi parcourir toutes les recettes par pays ou par type de plat.
  en: In the Explore tab, search for a dish, an ingredient or a country. You can also browse all the recipes by country or by dish type.

app_own_recipe:
  questions:
    - Ma propre recette
    - Ajouter une recette
    - Écrire une recette
    - Coller une recette
    - Modifier une recette
    - My own recipe
    - Add a recipe
    - Write a recipe
    - Paste a recipe
    - Edit a recipe
    - Supprimer une recette que j’ai écrite
    - Supprimer ma recette
    - Delete my recipe
  fr: Dans Favoris, « Mes recettes », écrivez une recette ou collez-la depuis un message ; seul votre foyer la voit, et vous pouvez la modifier ou la supprimer. Pour adapter une recette existante, ouvrez-la et touchez « En faire ma version ».
  en: In Favourites, “My recipes”, write a recipe or paste it from a message; only your household sees it, and you can edit or delete it. To adapt an existing recipe, open it and tap “Make my own version”.

app_heart:
  questions:
    - Le petit cœur
    - Le cœur à côté des plats
    - Ajouter aux favoris
    - Retirer des favoris
    - The heart
    - Add to favourites
    - Remove from favourites
    - Save a recipe
  fr: Le cœur ajoute une recette à vos favoris, ou l’en retire. Les favoris s’ouvrent sans réseau et reviennent plus souvent au menu.
  en: The heart adds a recipe to your favourites, or removes it. Favourites open without a signal and come up more often in your menu.

app_share_recipe:
  questions:
    - Partager une recette
    - Envoyer la recette
    - La recette sur WhatsApp
    - Share a recipe
    - Send the recipe
    - The recipe on WhatsApp
  fr: Ouvrez la recette et touchez « Partager la recette ». Choisissez ensuite votre messagerie.
  en: Open the recipe and tap “Share the recipe”. Then choose your messaging app.

app_recipe_source:
  questions:
    - D’où viennent les recettes ?
    - Qui a écrit les recettes ?
    - Les recettes sont testées ?
    - Who wrote the recipes?
    - Who taught you the recipes?
    - Where do the recipes come from?
    - Are the recipes tested?
  fr: Les recettes ont été rédigées par un modèle d’IA et n’ont pas été testées en cuisine. Goûtez en cours de route et, en cas d’allergie, lisez toujours les étiquettes.
  en: The recipes were written by a language model and have not been kitchen-tested. Taste as you go and, with an allergy, always read the labels.

app_nutrition:
  questions:
    - Les calories
    - Les valeurs nutritionnelles
    - Nutrition
    - Suivre mon poids
    - Track my weight
  fr: "Une recette donne son « Estimation par personne » : énergie, protéines, lipides et glucides, d’après les tables de l’USDA. Je ne fais pas de suivi de votre poids ni de ce que vous mangez."
  en: "A recipe gives its “Estimate per serving”: energy, protein, fat and carbohydrate, from USDA tables. I don’t track your weight or what you eat."

app_timer:
  questions:
    - Un minuteur
    - Un minuteur de 20 min
    - Une alarme
    - Sonner dans 20 min
    - Un chrono
    - A timer
    - Set a timer
    - Set an alarm
    - Time 15 minutes
  fr: "Je ne peux pas lancer de minuteur d’ici. Ouvrez la recette et touchez « Cuisiner » : les étapes ont leurs minuteurs, et « Ajouter un minuteur » en crée un autre."
  en: "I can’t start a timer from here. Open the recipe and tap “Start cooking”: the steps have their timers, and “Add a timer” makes another."

app_reminder:
  questions:
    - Un rappel
    - Une notification
    - Remind me
    - Un rappel pour décongeler
    - Une notification la veille
    - Mettre un rappel
    - Remind me in 3 days
  fr: "Je ne peux pas programmer de rappel : utilisez l’alarme du téléphone. Le menu de la semaine indique ce qu’il faut préparer à l’avance ou décongeler."
  en: I can’t set a reminder, so use your phone’s alarm. The week’s menu shows what to prepare ahead or thaw.

app_read_aloud:
  questions:
    - Lire à voix haute
    - Le mode cuisine
    - Read aloud
    - Read it out loud
    - Read the recipe to me
    - Step by step
  fr: "Ouvrez la recette et touchez « Cuisiner » : les étapes s’affichent une à une, avec leurs quantités. « Lire l’étape à voix haute » vous les lit."
  en: "Open the recipe and tap “Start cooking”: it shows one step at a time, with its amounts. “Read the step aloud” reads it to you."
