import { defineMessages } from './define-messages';

export const privacyMessages = defineMessages({
  fr: {
    accountDeletion: {
      title: 'Supprimer un compte',
      steps:
        'Connectez-vous à Calebasse ici, sans rien installer. Ouvrez ensuite votre profil et choisissez « {{action}} ».',
      effect: 'Ce qui est effacé',
      openProfile: 'Ouvrir mon profil',
    },
    privacy: {
      title: 'Confidentialité',
      server: {
        title: 'Sur nos serveurs',
        text: 'Votre adresse e-mail, vos goûts et votre régime, votre budget et vos prix, vos menus, listes, favoris, notes et recettes, vos messages à Tantie et les recettes que vous ouvrez. Tout est hébergé par Google Firebase. Calebasse n’affiche pas de publicité et ne contient aucun traceur.',
      },
      phone: {
        title: 'Sur ce téléphone',
        text: 'Une copie de votre semaine, de votre liste, de vos recettes et de vos derniers messages, pour les lire sans réseau. Elle est effacée quand vous vous déconnectez, sauf les modifications pas encore envoyées.',
      },
      voice: {
        title: 'Tantie et le micro',
        text: 'Un enregistrement part vers notre serveur de transcription et n’est pas conservé. Si Tantie utilise notre modèle de langage, il reçoit votre message, vos goûts et les plats de la semaine, sans votre adresse.',
      },
      household: {
        title: 'Dans un foyer partagé',
        text: 'Les membres voient la semaine, la liste, les adresses e-mail, les recettes de famille et l’ensemble des aliments à éviter. Ils ne voient ni votre profil, ni vos notes, ni vos messages.',
      },
      control: {
        title: 'Vous décidez',
        text: 'Dans le profil, vous pouvez télécharger vos données ou supprimer votre compte. Il ne reste alors que des totaux de consultations anonymes, ce que vous avez mis sur la liste d’un foyer, et pour un jour environ un identifiant qui bloque vos anciennes connexions. Une empreinte de votre adresse IP, gardée un jour environ, limite l’envoi de liens de connexion.',
      },
    },
  },
  en: {
    accountDeletion: {
      title: 'Delete an account',
      steps:
        'Sign in to Calebasse here, with nothing to install. Then open your profile and choose “{{action}}”.',
      effect: 'What is erased',
      openProfile: 'Open my profile',
    },
    privacy: {
      title: 'Privacy',
      server: {
        title: 'On our servers',
        text: 'Your e-mail address, your tastes and diet, your budget and prices, your menus, lists, favourites, notes and recipes, your messages to Tantie and which recipes you open. All of it is hosted by Google Firebase. Calebasse shows no adverts and has no trackers.',
      },
      phone: {
        title: 'On this phone',
        text: 'A copy of your week, your list, your recipes and your latest messages, so that they open without a signal. It is erased when you sign out, except for changes that are not sent yet.',
      },
      voice: {
        title: 'Tantie and the microphone',
        text: 'A recording goes to our transcription server and is not kept. If Tantie uses our language model, it receives your message, your tastes and the week’s dishes, without your address.',
      },
      household: {
        title: 'In a shared household',
        text: 'Members see the week, the list, one another’s e-mail addresses, the family recipes and the combined foods to avoid. They do not see your profile, notes or messages.',
      },
      control: {
        title: 'You decide',
        text: 'From your profile you can download your data or delete your account. All that then remains is anonymous view totals, what you put on a household’s list, and for about a day an identifier that blocks your old sign-ins. A digest of your IP address, kept for about a day, limits how many sign-in links can be sent.',
      },
    },
  },
});
