import { defineMessages } from './define-messages';

export const assistantMessages = defineMessages({
  fr: {
    assistant: {
      caption: 'Elle connaît vos goûts',
      greeting:
        'Bonjour ! Dites-moi le temps que vous avez, ce qu’il y a dans la cuisine ou le pays qui vous fait envie. Vous pouvez aussi me poser une question de cuisine.',
      placeholder: 'Demandez à Tantie…',
      send: 'Envoyer',
      thinking: 'Tantie réfléchit…',
      open: 'Ouvrir',
      putInSlot: 'Planifier…',
      prompts: {
        quick: 'Dîner rapide ce soir',
        light: 'Repas léger',
        sunday: 'Plat du dimanche',
      },
    },
    voice: {
      record: 'Micro : maintenez pour parler',
      finish: 'Terminer l’enregistrement',
      cancel: 'Annuler l’enregistrement',
      level: 'Niveau du micro',
      transcribing: 'Transcription en cours',
      notHeard: 'Je n’ai pas entendu, réessayez',
      unavailable: 'La dictée n’est pas disponible. Vous pouvez écrire.',
      limitReached: 'La dictée reprend demain. Vous pouvez écrire.',
      deniedTitle: 'Le micro est bloqué',
      deniedHint:
        'Calebasse a besoin du micro pour écrire ce que vous dites. L’enregistrement n’est pas conservé.',
      openSettings: 'Ouvrir les réglages',
      browserHelp:
        'Touchez l’icône à gauche de l’adresse pour ouvrir les réglages du site, puis autorisez le micro.',
      typeInstead: 'Écrire plutôt',
    },
  },
  en: {
    assistant: {
      caption: 'She knows your tastes',
      greeting:
        'Hello! Tell me how much time you have, what is in the kitchen or which country you fancy. You can ask me a cooking question too.',
      placeholder: 'Ask Tantie…',
      send: 'Send',
      thinking: 'Tantie is thinking…',
      open: 'Open',
      putInSlot: 'Put in slot…',
      prompts: {
        quick: 'Quick dinner tonight',
        light: 'Light meal',
        sunday: 'Sunday dish',
      },
    },
    voice: {
      record: 'Microphone: hold to speak',
      finish: 'Finish the recording',
      cancel: 'Cancel the recording',
      level: 'Microphone level',
      transcribing: 'Transcribing',
      notHeard: "Couldn't hear that, try again",
      unavailable: 'Voice isn’t available. You can type instead.',
      limitReached: 'Voice is back tomorrow. You can type instead.',
      deniedTitle: 'The microphone is blocked',
      deniedHint:
        'Calebasse needs the microphone to write down what you say. The recording is not kept.',
      openSettings: 'Open settings',
      browserHelp:
        'Tap the icon to the left of the address to open the site settings, then allow the microphone.',
      typeInstead: 'Type instead',
    },
  },
});
