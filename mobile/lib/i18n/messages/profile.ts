import { defineMessages } from './define-messages';

export const profileMessages = defineMessages({
  fr: {
    onboarding: {
      progress: '{{step}} sur {{total}}',
      household: {
        title: 'Combien serez-vous à table ?',
        hint: 'Les quantités et la liste de courses s’ajustent toutes seules.',
      },
      diet: {
        title: 'Que faut-il éviter ?',
        hint: 'Nous ne mettrons jamais ces plats à votre menu.',
      },
      countries: {
        title: 'Quelles cuisines sentent la maison ?',
        hint: 'Choisissez un style de menu, puis au moins un pays.',
      },
      generate: 'Générer mon menu',
    },
    answers: {
      household: 'Le foyer',
      diet: 'Régime',
      dietHint:
        '« Sans poisson » écarte aussi les fruits de mer. En cas d’allergie, lisez toujours les étiquettes.',
      dislikes: 'Ingrédients que vous n’aimez pas',
      dislikesPlaceholder: 'Gombo, piment…',
      dislikeWords_one: '{{text}} · {{count}} ingrédient',
      dislikeWords_other: '{{text}} · {{count}} ingrédients',
      dislikeUnknown: '{{text}} · ingrédient inconnu',
      dislikeUnknownHint:
        'Un mot inconnu n’écarte que les plats qui le portent dans leur nom. Vérifiez l’orthographe.',
      tooManyDislikes: '{{max}} ingrédients au plus.',
      dislikeTooLong: '{{max}} lettres au plus. Séparez les ingrédients par des virgules.',
      chilliAside: 'Piment à part',
      chilliHint:
        'Refuser le piment écarte la plupart des sauces. Vous pouvez aussi le servir à part.',
      excludeChilli: 'Écarter tous les plats pimentés',
      serveChilliAside: 'Servir le piment à part',
      ownerSetsSize: '{{people}}. Ce nombre est réglé par la personne qui a créé le foyer.',
      countries: 'Cuisines préférées',
      allCountries: 'Tous les pays',
      countryRequired: 'Choisissez au moins un pays.',
    },
    profile: {
      title: 'Profil',
      tastes: 'Foyer et goûts',
      saved: 'Préférences enregistrées',
      language: 'Langue',
      theme: 'Apparence',
      themes: {
        system: 'Auto',
        light: 'Clair',
        dark: 'Sombre',
      },
      account: 'Compte et données',
      download: 'Télécharger mes données',
      editor: 'Console d’édition',
      signOut: 'Se déconnecter',
      signOutTitle: 'Se déconnecter ?',
      unsentEdits_one:
        '{{count}} modification n’a pas encore été envoyée et sera perdue. Attendez le retour du réseau pour la garder.',
      unsentEdits_other:
        '{{count}} modifications n’ont pas encore été envoyées et seront perdues. Attendez le retour du réseau pour les garder.',
      delete: 'Supprimer mon compte et mes données',
      deleteTitle: 'Tout supprimer ?',
      deleteHint:
        'Votre profil, vos menus, vos listes, vos favoris et vos messages seront effacés pour toujours.',
      deleteField: 'Tapez DELETE pour confirmer',
      deleteConfirm: 'Supprimer définitivement',
      deleted: 'Votre compte et vos données sont supprimés',
      hiddenRecipes: 'Plats à ne plus proposer',
    },
  },
  en: {
    onboarding: {
      progress: '{{step}} of {{total}}',
      household: {
        title: 'How many are you at the table?',
        hint: 'Quantities and the shopping list adjust by themselves.',
      },
      diet: {
        title: 'Anything to avoid?',
        hint: 'We’ll never put those dishes on your menu.',
      },
      countries: {
        title: 'Which kitchens feel like home?',
        hint: 'Choose a style of menu, then at least one country.',
      },
      generate: 'Generate my menu',
    },
    answers: {
      household: 'Household',
      diet: 'Diet',
      dietHint:
        '“No fish” covers shellfish and “No nuts” covers peanuts. With an allergy, always read the labels too.',
      dislikes: 'Ingredients you don’t like',
      dislikesPlaceholder: 'Okra, chilli…',
      dislikeWords_one: '{{text}} · {{count}} ingredient',
      dislikeWords_other: '{{text}} · {{count}} ingredients',
      dislikeUnknown: '{{text}} · unknown ingredient',
      dislikeUnknownHint:
        'An unknown word only rules out dishes that have it in their name. Check the spelling.',
      tooManyDislikes: '{{max}} ingredients at most.',
      dislikeTooLong: '{{max}} letters at most. Separate ingredients with commas.',
      countries: 'Favourite cuisines',
      chilliAside: 'Chilli on the side',
      chilliHint: 'Disliking chilli rules out most sauces. You can serve it on the side instead.',
      excludeChilli: 'Leave out every dish with chilli',
      serveChilliAside: 'Serve chilli on the side',
      ownerSetsSize: '{{people}}. The household’s owner sets this number.',
      allCountries: 'All countries',
      countryRequired: 'Pick at least one country.',
    },
    profile: {
      title: 'Profile',
      tastes: 'Household and tastes',
      saved: 'Preferences saved',
      language: 'Language',
      theme: 'Appearance',
      themes: {
        system: 'Auto',
        light: 'Light',
        dark: 'Dark',
      },
      account: 'Account and data',
      download: 'Download my data',
      editor: 'Editor console',
      signOut: 'Sign out',
      signOutTitle: 'Sign out?',
      unsentEdits_one:
        '{{count}} change hasn’t been sent yet and will be lost. Wait for the signal to keep it.',
      unsentEdits_other:
        '{{count}} changes haven’t been sent yet and will be lost. Wait for the signal to keep them.',
      delete: 'Delete my account and data',
      deleteTitle: 'Delete everything?',
      deleteHint: 'Your profile, menus, lists, favourites and messages will be erased for good.',
      deleteField: 'Type DELETE to confirm',
      deleteConfirm: 'Delete for good',
      deleted: 'Your account and data are deleted',
      hiddenRecipes: 'Dishes not to suggest',
    },
  },
});
