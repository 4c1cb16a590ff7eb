app_change_meal:
  questions:
    - Changer un repas
    - Déplacer un plat
    - Échanger deux repas
    - Swap a meal
    - Move a meal
    - Clear a meal
    - Vider un repas
    - Supprimer un repas
    - Delete a meal
    - Choisir un plat
    - Choisir une recette
    - Changer le dîner
    - Changer le déjeuner
    - Change lunch
  fr: "Dites-le-moi, par exemple « change le dîner de jeudi », ou ouvrez le repas dans le menu de la semaine. La liste de courses suit."
  en: "Tell me, as in “swap Thursday’s dinner”, or open the meal in the week’s menu. The shopping list follows."

app_new_menu:
  questions:
    - Régénérer la semaine
    - Créer le menu
    - Menu de la semaine
    - Regenerate the week
    - Generate the menu
    - A new week
    - Refais le menu
    - Refais la semaine
    - Refaire la semaine
    - Refaire le menu
    - Générer une semaine
    - Redo the week
    - Redo the menu
    - A fresh week
    - A fresh plan
    - A new menu
    - Generate it
    - How does the weekly plan work?
  fr: "Dans le menu, allez à la semaine voulue, puis touchez « Créer le menu » ou « Régénérer la semaine »."
  en: "In the menu, go to the week that you want, then create its menu or tap “Regenerate week”."

app_share:
  questions:
    - Partager la liste
    - Inviter quelqu’un
    - Inviter dans le foyer
    - Share the list
    - Invite someone
    - Envoyer la liste
    - Envoyer la liste de courses
    - Send the list
    - Send the shopping list
    - La liste sur WhatsApp
    - Text the list
    - Envoyer la liste à mon mari
    - Envoyer la liste à ma femme
  fr: "« Partager la liste », dans l’onglet Liste, l’envoie en message. Pour la cocher à plusieurs, invitez vos proches depuis Profil, « Foyer partagé »."
  en: "“Share the list”, in the List tab, sends it as a message. To tick it together, invite people from Profile, “Shared household”."

app_profile:
  questions:
    - Changer mon régime
    - Nombre de personnes du foyer
    - Change my diet
    - Household size
    - Taille du foyer
    - Nombre de personnes
    - Number of people
    - Je suis végétarien
    - Set vegetarian
  fr: "Tout cela se règle dans Profil : le nombre de personnes et le régime sous « Foyer et goûts », et la langue juste à côté."
  en: "All of that is in Profile: the household’s size and diet under “Household and tastes”, and the language beside it."

app_budget:
  questions:
    - Fixer un budget
    - Set a budget
    - Changer mon budget
    - Modifier le budget
    - Change the budget
    - Mon budget
    - The weekly amount
    - The weekly limit
    - Augmenter le budget
    - Raise the budget
    - Budget de la semaine
    - Budget for the week
    - Passer le budget de la semaine à 50
  fr: "Dans Profil, ouvrez « Prix et budget », puis choisissez votre pays d’achat et une somme."
  en: "In Profile, open “Prices and budget”, then choose your shopping country and an amount."

app_favourites:
  questions:
    - Mes favoris
    - My favourites
    - Saved recipes
    - Les fav
    - My favorites
    - Mes recettes aimées
    - Afficher mes favoris
  fr: "Vos favoris sont dans l’onglet Favoris, où vous pouvez aussi écrire vos propres recettes."
  en: "Your favourites are in the Favourites tab, where you can also write your own recipes."

app_offline:
  questions:
    - Sans internet
    - Sans connexion
    - Offline
    - Sans réseau
    - Sans mégas
    - Hors ligne
    - No signal
    - Without data
    - No network
    - No connection
    - La liste marche sans connexion ?
    - Ça marche sans connexion ?
    - La liste sans connexion
    - Mode avion
    - Flight mode
  fr: "Le menu, ses recettes, la liste et les premiers secours marchent sans connexion. Il en faut une pour changer le menu et pour me parler."
  en: "The menu, its recipes, the list and first aid work offline. You need a connection to change the menu and to talk to me."

app_account:
  questions:
    - Supprimer mon compte
    - Delete my account
    - Mon compte utilisateur
    - My account
    - Télécharger mes données
    - Download my data
    - Delete my data
    - Supprimer mes données
  fr: "C’est dans Profil, sous « Compte et données »."
  en: "That is in Profile, under “Account and data”."

app_identity:
  questions:
    - Une vraie personne
    - Un robot
    - Un humain
    - A real person
    - A human
    - A bot
    - ChatGPT
    - Une intelligence artificielle
  fr: "Je ne suis pas une personne : je suis Tantie, l’assistante automatique de Calebasse. Je réponds à partir des recettes, de votre menu et de votre liste."
  en: "I’m not a person: I’m Tantie, Calebasse’s automatic assistant. I answer from the recipes, your menu and your list."

app_edit_list:
  questions:
    - Enlever de la liste
    - Supprimer de la liste
    - Cocher la liste
    - Remove from the list
    - Take off the list
    - Tick the list
    - Delete from the list
    - Supprimer des courses
  fr: Je peux seulement ajouter à la liste. Pour ce que vous avez déjà, cochez la ligne dans l’onglet Liste.
  en: I can only add to the list. For something that you already have, tick its row in the List tab.
