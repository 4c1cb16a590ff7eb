import { defineMessages } from './define-messages';

export const householdMessages = defineMessages({
  fr: {
    household: {
      title: 'Foyer partagé',
      hint: 'Une semaine et une liste sur plusieurs téléphones',
      owner: 'Décide du menu',
      member: 'Fait les courses et propose des plats',
      invite: 'Inviter quelqu’un',
      inviteHint:
        'Jusqu’à 12 personnes voient votre semaine et cochent la même liste. Le régime de chacun compte dans le menu.',
      createInvitation: 'Créer une invitation',
      createAnother: 'Créer une autre invitation',
      codeHint: 'Ce code sert une seule fois et vaut 48 heures.',
      shareInvitation: 'Envoyer l’invitation',
      invitationText:
        'Rejoignez mon foyer sur Calebasse : un seul menu, une seule liste de courses, et le régime de chacun compte. {{link}} (code {{code}}, valable 48 heures)',
      joinTitle: 'Rejoindre un foyer',
      joinHint:
        'Votre régime comptera dans le menu. Le foyer verra votre adresse e-mail, vos recettes et les aliments à éviter, mais pas votre profil, vos notes ni vos messages. Vos propres menus vous attendent si vous partez.',
      code: 'Code d’invitation',
      join: 'Rejoindre',
      joined: 'Bienvenue dans le foyer',
      refusals: {
        invalid_code: 'Ce code est incorrect, a expiré ou a déjà servi.',
        already_in_household: 'Vous faites déjà partie d’un foyer. Quittez-le d’abord.',
        household_full: 'Ce foyer compte déjà 12 personnes.',
      },
      leave: {
        title: 'Quitter le foyer',
        hint: 'Sa semaine et sa liste quitteront ce téléphone, et vous retrouverez les vôtres.',
        confirm: 'Quitter',
      },
      remove: {
        title: 'Retirer du foyer',
        hint: '{{email}} ne verra plus votre semaine ni votre liste.',
        confirm: 'Retirer',
      },
      propose: 'Proposer un plat',
      proposed: '{{title}} : proposition envoyée pour {{slot}}',
      proposal: '{{title}} pour {{slot}} ?',
      proposedBy: 'Proposé par {{email}}',
      accept: 'Accepter',
      decline: 'Refuser',
      withdraw: 'Retirer',
      noMenuYet: 'Le menu apparaîtra ici dès que la personne qui en décide l’aura créé.',
    },
  },
  en: {
    household: {
      title: 'Shared household',
      hint: 'One week and one list on several phones',
      owner: 'Plans the menu',
      member: 'Shops and suggests dishes',
      invite: 'Invite someone',
      inviteHint:
        'Up to 12 people see your week and tick the same list. Everyone’s diet counts in the menu.',
      createInvitation: 'Create an invitation',
      createAnother: 'Create another invitation',
      codeHint: 'This code works once and is valid for 48 hours.',
      shareInvitation: 'Send the invitation',
      invitationText:
        'Join my household on Calebasse: one menu, one shopping list, and everyone’s diet counts. {{link}} (code {{code}}, valid for 48 hours)',
      joinTitle: 'Join a household',
      joinHint:
        'Your diet will count in the menu. The household will see your e-mail address, your recipes and the foods to avoid, but not your profile, notes or messages. Your own menus will be waiting if you leave.',
      code: 'Invitation code',
      join: 'Join',
      joined: 'Welcome to the household',
      refusals: {
        invalid_code: 'This code is wrong, has expired or was already used.',
        already_in_household: 'You already belong to a household. Leave it first.',
        household_full: 'This household already has 12 people.',
      },
      leave: {
        title: 'Leave the household',
        hint: 'Its week and list will leave this phone, and you will get your own back.',
        confirm: 'Leave',
      },
      remove: {
        title: 'Remove from the household',
        hint: '{{email}} will no longer see your week or your list.',
        confirm: 'Remove',
      },
      propose: 'Suggest a dish',
      proposed: '{{title}} is suggested for {{slot}}',
      proposal: '{{title}} for {{slot}}?',
      proposedBy: 'Suggested by {{email}}',
      accept: 'Accept',
      decline: 'Decline',
      withdraw: 'Withdraw',
      noMenuYet: 'The menu will appear here as soon as the person who plans it has created it.',
    },
  },
});
