import { defineMessages } from './define-messages';

export const familyMessages = defineMessages({
  fr: {
    family: {
      write: 'Écrire une recette',
      emptyTitle: 'Les plats qui ne sont dans aucun livre',
      emptyHint:
        'Notez une recette de famille : elle ira au menu et sur la liste comme les autres.',
      audience: 'Visible par votre foyer uniquement',
      copy: 'En faire ma version',
      edit: 'Modifier ma recette',
      delete: 'Supprimer la recette',
      deleteHint: 'Elle disparaîtra aussi pour le reste du foyer.',
      fields: {
        title: 'Nom du plat',
        country: 'Pays',
        dish_type: 'Type de plat',
        base_servings: 'Personnes',
        total_minutes: 'Durée (min)',
        ingredients: 'Ingrédients',
        steps: 'Préparation',
        advance: 'À faire à l’avance',
      },
      summary: 'Quelques mots (facultatif)',
      advanceText: 'Trempage ou marinade (facultatif)',
      advanceHours: 'Combien d’heures avant',
      picture: 'Le dessin',
      ingredientsHint:
        'Un ingrédient inconnu de Calebasse est gardé tel quel, sans être vérifié pour le régime.',
      invalidField: 'À compléter ou à corriger.',
      invalidFields: 'À revoir : {{fields}}',
      changedElsewhere:
        'Cette recette a changé sur un autre appareil. Enregistrez encore pour la remplacer.',
      tooMany: 'Vous avez déjà 100 recettes. Supprimez-en une d’abord.',
    },
  },
  en: {
    family: {
      write: 'Write a recipe',
      emptyTitle: 'The dishes that no book holds',
      emptyHint: 'Write down a family recipe: it goes on the menu and the list like any other.',
      audience: 'Only your household can see it',
      copy: 'Make my own version',
      edit: 'Edit my recipe',
      delete: 'Delete the recipe',
      deleteHint: 'It will disappear for the rest of the household too.',
      fields: {
        title: 'Name of the dish',
        country: 'Country',
        dish_type: 'Dish type',
        base_servings: 'Servings',
        total_minutes: 'Time (min)',
        ingredients: 'Ingredients',
        steps: 'Method',
        advance: 'To do ahead',
      },
      summary: 'A few words (optional)',
      advanceText: 'Soaking or marinating (optional)',
      advanceHours: 'How many hours ahead',
      picture: 'The picture',
      ingredientsHint:
        'An ingredient that Calebasse doesn’t know is kept as written, and is not checked for diet.',
      invalidField: 'Missing or not valid.',
      invalidFields: 'To check: {{fields}}',
      changedElsewhere: 'This recipe has changed on another device. Save again to replace it.',
      tooMany: 'You already have 100 recipes. Delete one first.',
    },
  },
});
