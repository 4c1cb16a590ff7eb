app_settings:
  questions:
    - Les réglages
    - Les paramètres
    - Mon profil
    - Settings
    - Find the settings
  fr: Les réglages sont dans Profil, qui s’ouvre par l’avatar en haut d’un onglet. Vous y trouvez « Foyer et goûts », « Notre rythme », « Prix et budget » et « Foyer partagé ».
  en: The settings are in Profile, which opens from the avatar at the top of a tab. It has “Household and tastes”, “Our rhythm”, “Prices and budget” and “Shared household”.

app_allergy:
  questions:
    - Une allergie
    - Enregistrer une allergie
    - An allergy
    - Record an allergy
    - Allergies in the app
    - Une allergie dans l’appli
    - Déclarer une allergie
    - Les allergies de la famille
    - Tu te souviendras de son allergie ?
  fr: Dans Profil, « Foyer et goûts », cochez le régime ou ajoutez l’ingrédient à éviter. Le gluten, le lait, l’œuf et le sésame sont dans « Notre rythme », sous « À éviter aussi ». Les menus en tiennent compte, mais lisez toujours les étiquettes.
  en: In Profile, “Household and tastes”, tick the diet or add the ingredient to avoid. Gluten, milk, egg and sesame are in “Our rhythm”, under “Also avoid”. Menus then follow it, but always read the labels.

app_dislikes:
  questions:
    - Ce que j’ai exclu
    - Mes exclusions
    - Ce que j’ai banni
    - Ingrédients que je n’aime pas
    - My dislikes
    - What I have blocked
    - What I have excluded
    - See what I have blocked
    - Enlever des exclusions
  fr: "Ajoutez ou retirez un aliment dans Profil, « Foyer et goûts », sous « Ingrédients que vous n’aimez pas » : les plats qui en ont besoin sont écartés. Les recettes masquées sont dans Profil, sous « Plats à ne plus proposer »."
  en: "Add or remove a food in Profile, “Household and tastes”, under “Ingredients you don’t like”: dishes that need it are ruled out. Hidden recipes are in Profile, under “Dishes not to suggest”."

app_hide_dish:
  questions:
    - Ne plus voir un plat
    - Masquer un plat
    - Bannir un plat
    - Hide a dish
    - Stop a dish from coming back
    - Stop suggesting a dish
  fr: Ouvrez la recette et cochez « Ne plus me proposer ce plat ». Pour changer d’avis, allez dans Profil, « Plats à ne plus proposer ».
  en: Open the recipe and tick “Don’t suggest this again”. To change your mind, go to Profile, “Dishes not to suggest”.

app_countries:
  questions:
    - Cuisines préférées
    - Mes pays préférés
    - Les plats de mon pays
    - Favourite cuisines
    - Change the countries
    - Dishes from my country
  fr: "Choisissez vos « Cuisines préférées » dans Profil, « Foyer et goûts » : leurs plats reviendront plus souvent. Le pays des prix se règle à part, dans « Prix et budget »."
  en: "Choose your “Favourite cuisines” in Profile, “Household and tastes”: their dishes will come up more often. The country for prices is set separately, in “Prices and budget”."

app_household:
  questions:
    - Foyer partagé
    - La liste sur son téléphone
    - La liste sur son tel
    - La même liste pour mon mari
    - La même liste pour ma femme
    - Shared household
    - The list on his phone
    - The same list
    - My husband’s phone
    - My wife’s phone
    - The app on her own phone
    - Ajouter un membre
    - Add a member
  fr: Dans Profil, « Foyer partagé », touchez « Inviter quelqu’un ». Jusqu’à 12 personnes, chacune avec son compte, voient la même semaine et cochent la même liste. Vous décidez du menu, et elles peuvent proposer des plats.
  en: In Profile, “Shared household”, tap “Invite someone”. Up to 12 people, each with an account, see the same week and tick the same list. You plan the menu, and they can suggest dishes.

app_join_household:
  questions:
    - Rejoindre un foyer
    - Quitter le foyer
    - Code d’invitation
    - Join a household
    - Leave the household
    - An invitation
  fr: Dans Profil, « Foyer partagé », touchez « Rejoindre un foyer » et saisissez le code, qui sert une fois et vaut 48 heures. « Quitter le foyer » vous rend votre propre semaine et votre liste.
  en: In Profile, “Shared household”, tap “Join a household” and enter the code, which works once and is valid for 48 hours. “Leave the household” gives you back your own week and list.

app_personal_tastes:
  questions:
    - Chacun ses goûts
    - Chacun son profil
    - Plusieurs profils
    - Separate profiles
    - Dislikes for one person
    - Servir à part
    - Serve it on the side
  fr: Dans un foyer partagé, chacun a son compte et son profil. Il n’y a qu’un menu, et ce que chacun évite compte pour tous. Pour le piment, « Piment à part » se règle dans « Foyer et goûts ».
  en: In a shared household, each person has an account and a profile. There is one menu, and what anyone avoids counts for everyone. For chilli, “Chilli on the side” is in “Household and tastes”.

app_language:
  questions:
    - Changer la langue
    - Language
    - Change the language
    - Switch language
    - L’appli en anglais
    - The app in French
    - Speak French
    - Tu comprends le wolof ?
    - Tu parles arabe ?
    - Do you understand Swahili?
    - Do you speak Yoruba?
    - Mettre l’application en italien
    - Do you understand Amharic?
  fr: Je comprends le français et l’anglais. La langue de l’application se change dans Profil, sous « Langue ».
  en: I understand French and English. Change the app’s language in Profile, under “Language”.

app_theme:
  questions:
    - Mode sombre
    - Mode nuit
    - Le thème
    - L’apparence
    - Dark mode
    - Light mode
    - Night mode
  fr: Dans Profil, sous « Apparence », choisissez « Auto », « Clair » ou « Sombre ».
  en: In Profile, under “Appearance”, choose “Auto”, “Light” or “Dark”.

app_password:
  questions:
    - Mot de passe
    - Mot de passe oublié
    - Password
    - I forgot my password
  fr: Pour en changer, touchez « Choisir un mot de passe » dans Profil, sous « Compte et données ». À la connexion, « Mot de passe oublié ? » vous envoie un lien par e-mail.
  en: To change it, tap “Choose a password” in Profile, under “Account and data”. When signing in, “Forgotten your password?” e-mails you a link.

app_sign_out:
  questions:
    - Se déconnecter
    - La déconnexion
    - Sign out
    - Log out
    - Logout
  fr: "« Se déconnecter » est dans Profil, sous « Compte et données ». Pour revenir, connectez-vous avec votre mot de passe ou un lien reçu par e-mail."
  en: "“Sign out” is in Profile, under “Account and data”. To sign in, use your password or a link sent by e-mail."

app_new_phone:
  questions:
    - Changer de téléphone
    - Un nouveau téléphone
    - Désinstaller
    - Perdre mes menus
    - A new phone
    - Change my phone
    - Uninstall
    - Reinstall
    - Lose my menus
  fr: "Vos menus, listes, favoris et recettes sont gardés avec votre compte : reconnectez-vous avec la même adresse pour les retrouver. Avant, ouvrez l’application avec du réseau, pour envoyer vos dernières modifications."
  en: "Your menus, lists, favourites and recipes are kept with your account: sign in with the same address to get them back. First open the app with a signal, so that your latest changes are sent."

app_privacy:
  questions:
    - Confidentialité
    - Mes données personnelles
    - Vie privée
    - Qui peut voir ce que j’écris ?
    - Ce que j’écris reste entre nous ?
    - Qui voit mes messages ?
    - Effacer la conversation
    - Privacy
    - Is this private?
    - Who can see my messages?
    - Delete the chat
    - Qui peut lire mes messages ?
    - Who can read my messages?
  fr: Vos messages sont gardés sur nos serveurs, et les membres de votre foyer ne les voient pas. Calebasse n’a ni publicité ni traceur. Dans Profil, vous pouvez lire « Confidentialité », télécharger vos données ou tout effacer en supprimant votre compte.
  en: Your messages are kept on our servers, and your household’s members do not see them. Calebasse has no adverts or trackers. In Profile you can read “Privacy”, download your data or erase it all by deleting your account.
