app_tick:
  questions:
    - Cocher
    - Coche
    - Cocher un article
    - Décocher
    - Barrer ce que j’ai pris
    - Barre
    - Marquer comme acheté
    - Tick
    - Untick
    - Mark as bought
  fr: Je ne peux pas cocher à votre place. Dans l’onglet Liste, touchez une ligne quand vous l’avez achetée, et de nouveau pour la décocher. Cela marche sans réseau.
  en: I can’t tick for you. In the List tab, tap a row when you have bought it, and again to untick it. It works with no signal.

app_clear_list:
  questions:
    - Retirer les cochés
    - Effacer ce qui est coché
    - Vider la liste
    - Vide la liste
    - Clear the ticked ones
    - Clear checked
    - Clear the list
    - Empty the list
  fr: Dans l’onglet Liste, cochez ce que vous avez, puis touchez « Retirer les cochés ». Ces articles passent sous « Déjà achetés ».
  en: In the List tab, tick what you have, then tap “Clear checked”. Those items move under “Already bought”.

app_add_item:
  questions:
    - Ajouter à la liste
    - Ajouter un article
    - Des articles non alimentaires
    - Des trucs pas alimentaires
    - Add to the list
    - Add an item
  fr: Dites-le-moi, ou touchez + dans l’onglet Liste. Vous pouvez tout y mettre, même du savon, en séparant les articles par des virgules.
  en: Tell me, or tap + in the List tab. You can add anything, even soap, with commas between items.

app_edit_item:
  questions:
    - Modifier la quantité
    - Change a quantity
    - Edit a quantity
    - Effacer une ligne
    - Supprimer une ligne
    - Supprimer un article
    - Delete an item
    - Remove an item
    - Un doublon
    - A duplicate
    - Remove the double
  fr: "Un article ajouté à la main se modifie ou se supprime depuis son ⓘ. Les autres lignes suivent le menu : changez le repas ou son nombre de personnes, ou cochez ce que vous avez déjà."
  en: "An item added by hand can be changed or removed from its ⓘ. The other rows follow the menu: change the meal or its servings, or tick what you already have."

app_staples:
  questions:
    - Mon placard
    - Produits de base
    - Already at home
    - My pantry
    - My cupboard
    - Staples
  fr: "Dans l’onglet Liste, touchez ⓘ sur l’aliment, puis « Toujours à la maison » : il sera replié en bas de la liste. Si c’est pour cette fois seulement, cochez la ligne."
  en: "In the List tab, tap ⓘ on the food, then “Always at home”: it is folded away at the end of the list. If it is just for this time, tick the row."

app_list_updates:
  questions:
    - La liste se met à jour ?
    - Ma liste a changé
    - Les ingrédients partent de la liste ?
    - Does the list update?
    - Why has the list changed?
    - How does the list work?
  fr: "La liste suit le menu toute seule : changer ou vider un repas change ses ingrédients. Ce que vous avez déjà coché reste compté. ⓘ montre les plats qui demandent un aliment."
  en: "The list follows the menu by itself: changing or emptying a meal changes its ingredients. What you have already ticked still counts. ⓘ shows the dishes that need a food."

app_list_view:
  questions:
    - Trier par rayon
    - Trier la liste
    - Par catégorie
    - By aisle
    - By category
    - La liste est trop longue
    - The list is too long
    - A shorter list
    - The list for one day
  fr: La liste est déjà rangée par catégorie. Choisissez « Dès aujourd’hui » ou un jour pour en voir moins. Le style « Comme à la maison », dans « Rythme », donne une liste plus courte.
  en: The list is already grouped by category. Choose “From today” or a day to see less. The “Like at home” style, in “Rhythm”, gives a shorter list.

app_print:
  questions:
    - Imprimer
    - Imprimer la liste
    - Imprimer la liste de courses
    - Imprimer une recette
    - Imprimer le menu
    - Print
    - Print the list
    - Print the shopping list
    - Print a recipe
    - Print the menu
  fr: Je ne peux pas imprimer. « Partager la liste », « Partager la recette » et « Envoyer le menu » en font un message, que vous pouvez imprimer depuis une autre application.
  en: I can’t print. “Share the list”, “Share the recipe” and “Send the menu” turn them into a message, which you can print from another app.

app_delivery:
  questions:
    - Commander
    - Faire livrer
    - La livraison
    - Deliver
    - Delivery
    - Do you deliver the list?
    - Order groceries
  fr: Je ne peux ni commander ni faire livrer. « Partager la liste », dans l’onglet Liste, l’envoie à la personne qui fait vos courses.
  en: I can’t order or deliver anything. “Share the list”, in the List tab, sends it to whoever shops for you.

app_price_source:
  questions:
    - D’où viennent les prix ?
    - D’où tu sors tes prix ?
    - Tes prix sortent d’où ?
    - Où prends-tu tes prix ?
    - D’où tenez-vous ces prix ?
    - Les prix sont à jour ?
    - Tes chiffres
    - Where do the prices come from?
    - Your prices
  fr: "Ce sont des estimations pour votre pays d’achat, pas pour un marché précis ; certaines viennent de relevés du Programme alimentaire mondial. Leur mois est indiqué dans « Prix et budget ». Notez ce que vous payez avec ⓘ dans la liste : votre prix les remplace."
  en: They are estimates for the country where you shop, not for one market; some come from World Food Programme surveys. “Prices and budget” gives their month. Note what you pay with ⓘ in the list, and your price replaces them.

app_own_price:
  questions:
    - Corriger un prix
    - Changer un prix
    - Modifier un prix
    - Noter le prix payé
    - Un article sans prix
    - Le détail des prix
    - Correct a price
    - Change a price
    - The price is wrong
    - Enter what I paid
  fr: Dans l’onglet Liste, touchez ⓘ sur l’aliment et notez le prix payé. Il remplace l’estimation, jusqu’à ce que vous touchiez « Oublier mon prix ».
  en: In the List tab, tap ⓘ on the food and enter the price that you paid. It replaces the estimate until you tap “Forget my price”.

app_currency:
  questions:
    - La monnaie
    - La devise
    - Changer le pays
    - En CFA
    - Les prix en euros
    - Currency
    - Change to dollars
    - Prices in naira
    - Prices in shillings
    - Prices in pounds
    - Shopping country
    - Masquer les prix
    - Afficher les prix
    - Hide prices
    - Show prices in another currency
    - Prices in shillings instead
    - Prices in cedis
    - Prices in rand
    - Prices in euros
    - Prices in dollars
  fr: "La monnaie et les prix suivent votre pays d’achat : choisissez-le dans Profil, « Prix et budget », où se trouve aussi « Afficher les prix ». Dans un foyer partagé, le pays est réglé par la personne qui l’a créé."
  en: "The currency and prices follow the country where you shop: choose it in Profile, “Prices and budget”, which also has “Show prices”. In a shared household, the owner sets the country."

app_cheaper_week:
  questions:
    - Une semaine moins chère
    - Refais la semaine en moins cher
    - Dépasser le budget
    - A cheaper week
    - Redo the week cheaper
    - Exceed the budget
  fr: Fixez un budget dans Profil, « Prix et budget », puis régénérez la semaine ; si elle le dépasse, l’écart est affiché. Pour un seul repas, touchez •••, puis « Moins cher… ». Les portions ne sont jamais réduites.
  en: Set a budget in Profile, “Prices and budget”, then regenerate the week; if it goes over, the week says by how much. For one meal, tap •••, then “Cheaper…”. Plates are never made smaller.

app_budget_period:
  questions:
    - Un budget par mois
    - Un budget mensuel
    - Un budget par jour
    - A monthly budget
    - Set a monthly budget
    - A daily budget
  fr: Le budget se fixe « Par jour » ou « Par semaine », dans Profil, « Prix et budget ». Pour un mois, divisez votre somme par 30 et choisissez « Par jour ».
  en: The budget is set for “A day” or “A week”, in Profile, “Prices and budget”. For a month, divide your amount by 30 and choose “A day”.
