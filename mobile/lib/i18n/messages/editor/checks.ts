import { defineMessages } from '../define-messages';

export const checkMessages = defineMessages({
  fr: {
    checks: {
      passed: 'Tous les contrôles passent',
      languages: { fr: 'français', en: 'anglais' },
      measures: {
        salt_g: 'Sel (g)',
        oil_g: 'Huile (g)',
        chilli_g: 'Piment fort (g)',
        starch_g: 'Glucides des féculents (g)',
        energy_kcal: 'Énergie (kcal)',
      },
      codes: {
        missing_value: 'À compléter.',
        invalid_value: 'Cette valeur n’est pas permise.',
        missing_language: 'Il manque le texte {{language}}.',
        unknown_ingredient: 'Choisissez un seul ingrédient du dictionnaire.',
        unknown_unit: 'Le poids de cette unité est inconnu pour « {{name}} ». Essayez en grammes.',
        too_precise: 'Gardez deux chiffres significatifs, par exemple {{rounded}}.',
        wrong_meal_slot: 'Ce type de plat ne peut pas faire un repas « {{mealName}} ».',
        too_few_steps: 'Écrivez au moins {{min}} étapes.',
        incomplete_art:
          'Le plat est vide : ajoutez une base ou une sauce, ou une garniture en tas.',
        unused_ingredient: 'Aucune étape en {{language}} n’utilise « {{name}} ».',
        unlisted_allergen: 'Le texte cite « {{word}} », absent des ingrédients.',
        amount_in_step: 'Retirez « {{amount}} » : une étape ne suit pas le nombre de personnes.',
        durations_differ: 'Les durées diffèrent : {{fr}} min en français, {{en}} min en anglais.',
        steps_exceed_total: 'Les étapes durent déjà {{step_minutes}} min.',
        undercooked: '« {{name}} » doit cuire au moins {{min}} min pour être sans danger.',
        implausible_amount:
          '{{measureName}} par personne : {{value}}, attendu entre {{min}} et {{max}}.',
      },
    },
  },
  en: {
    checks: {
      passed: 'Every check passes',
      languages: { fr: 'French', en: 'English' },
      measures: {
        salt_g: 'Salt (g)',
        oil_g: 'Oil (g)',
        chilli_g: 'Hot chilli (g)',
        starch_g: 'Carbohydrate from starches (g)',
        energy_kcal: 'Energy (kcal)',
      },
      codes: {
        missing_value: 'Still to fill in.',
        invalid_value: 'This value isn’t allowed.',
        missing_language: 'The {{language}} text is missing.',
        unknown_ingredient: 'Choose one ingredient from the dictionary.',
        unknown_unit: 'This unit has no known weight for “{{name}}”. Try grams.',
        too_precise: 'Keep two significant figures, such as {{rounded}}.',
        wrong_meal_slot: 'This dish type can’t fill the “{{mealName}}” slot.',
        too_few_steps: 'Write at least {{min}} steps.',
        incomplete_art: 'The dish is empty: add a base or a sauce, or a topping for a pile.',
        unused_ingredient: 'No {{language}} step uses “{{name}}”.',
        unlisted_allergen: 'The text mentions “{{word}}”, which isn’t among the ingredients.',
        amount_in_step: 'Remove “{{amount}}”: a step doesn’t scale with the servings.',
        durations_differ: 'The times differ: {{fr}} min in French, {{en}} min in English.',
        steps_exceed_total: 'The steps alone take {{step_minutes}} min.',
        undercooked: '“{{name}}” must cook for at least {{min}} min to be safe.',
        implausible_amount: '{{measureName}} per serving: {{value}}, expected {{min}} to {{max}}.',
      },
    },
  },
});
