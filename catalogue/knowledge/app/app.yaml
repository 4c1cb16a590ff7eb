app_change_meal:
  questions:
    - Changer un repas
    - Déplacer un plat
    - Échanger deux repas
    - Swap a meal
    - Move a meal
    - Clear a meal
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
  fr: "Dans le menu, allez à la semaine voulue, puis touchez « Créer le menu » ou « Régénérer la semaine »."
  en: "In the menu, go to the week that you want, then create its menu or tap “Regenerate week”."

app_share:
  questions:
    - Partager la liste
    - Inviter quelqu’un
    - Inviter dans le foyer
    - Share the list
    - Invite someone
  fr: "« Partager la liste », dans l’onglet Liste, l’envoie en message. Pour la cocher à plusieurs, invitez vos proches depuis Profil, « Foyer partagé »."
  en: "“Share the list”, in the List tab, sends it as a message. To tick it together, invite people from Profile, “Shared household”."

app_profile:
  questions:
    - Changer mon régime
    - Nombre de personnes du foyer
    - Changer la langue
    - Change my diet
    - Household size
    - Switch language
    - Change the language
  fr: "Tout cela se règle dans Profil : le nombre de personnes et le régime sous « Foyer et goûts », et la langue juste à côté."
  en: "All of that is in Profile: the household’s size and diet under “Household and tastes”, and the language beside it."

app_budget:
  questions:
    - Fixer un budget
    - Set a budget
  fr: "Dans Profil, ouvrez « Prix et budget », puis choisissez votre pays d’achat et une somme."
  en: "In Profile, open “Prices and budget”, then choose your shopping country and an amount."

app_favourites:
  questions:
    - Mes favoris
    - Ma propre recette
    - My favourites
    - Saved recipes
    - My own recipe
  fr: "Vos favoris sont dans l’onglet Favoris, où vous pouvez aussi écrire vos propres recettes."
  en: "Your favourites are in the Favourites tab, where you can also write your own recipes."

app_offline:
  questions:
    - Sans internet
    - Sans connexion
    - Offline
  fr: "Le menu, ses recettes, la liste et les premiers secours marchent sans connexion. Il en faut une pour changer le menu et pour me parler."
  en: "The menu, its recipes, the list and first aid work offline. You need a connection to change the menu and to talk to me."

app_account:
  questions:
    - Supprimer mon compte
    - Mot de passe
    - Delete my account
    - Password
  fr: "C’est dans Profil, sous « Compte et données »."
  en: "That is in Profile, under “Account and data”."
