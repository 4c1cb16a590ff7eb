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
        undercooked:
          '« {{name}} » doit cuire au moins {{min}} min pour être sans danger. Les étapes en {{language}} lui en donnent {{minutes}}.',
        cooking_in_advance:
          'La préparation à l’avance cuit {{cooking_minutes}} min : comptez au moins {{min_total_minutes}} min en tout.',
        missing_per_batch:
          'En {{language}}, donnez le temps de friture « par fournée » (« per batch »).',
        unmeasured_salt: 'Donnez une quantité : une pâte ou une farce crue ne se goûte pas.',
        soup_of_other_type: 'Le titre anglais dit « soup » : choisissez le type soupe.',
        markers_without_starch:
          'Des ingrédients ou des étapes sont marqués pour le féculent : choisissez sa recette.',
        starch_without_markers:
          'Marquez le féculent dans les ingrédients, et l’étape qui le prépare. Laissez le reste sans marque.',
        starch_named: 'Le texte {{language}} cite « {{name}} », qui peut être remplacé.',
        used_only_for_starch:
          'En {{language}}, seules les étapes du féculent utilisent « {{name}} ».',
        unknown_recipe: '« {{title}} » n’est pas une recette vérifiée.',
        repeated_recipe: '« {{title}} » figure déjà ici.',
        not_a_starch_side: '« {{title}} » n’est pas un accompagnement à base de féculent.',
        pairing_is_a_main: '« {{title}} » est un plat principal.',
        same_dish_same_country: '« {{title}} » est du même pays.',
        same_dish_chained: '« {{title}} » renvoie déjà à une autre recette : choisissez celle-là.',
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
        undercooked:
          '“{{name}}” must cook for at least {{min}} min to be safe. The {{language}} steps give it {{minutes}}.',
        cooking_in_advance:
          'The advance preparation cooks for {{cooking_minutes}} min: allow at least {{min_total_minutes}} min in all.',
        missing_per_batch: 'In {{language}}, give the frying time “per batch” (“par fournée”).',
        unmeasured_salt: 'Give an amount: a dough, a batter or a raw filling can’t be tasted.',
        soup_of_other_type: 'The English title says “soup”: choose the soup type.',
        markers_without_starch:
          'Some ingredients or steps are marked for the starch: choose its recipe.',
        starch_without_markers:
          'Mark the starch among the ingredients, and the step that makes it. Leave the rest unmarked.',
        starch_named: 'The {{language}} text names “{{name}}”, which may be replaced.',
        used_only_for_starch: 'In {{language}}, only the starch’s steps use “{{name}}”.',
        unknown_recipe: '“{{title}}” isn’t a verified recipe.',
        repeated_recipe: '“{{title}}” is already here.',
        not_a_starch_side: '“{{title}}” isn’t a side made of a starch.',
        pairing_is_a_main: '“{{title}}” is a main dish.',
        same_dish_same_country: '“{{title}}” is from the same country.',
        same_dish_chained: '“{{title}}” already points to another recipe: choose that one.',
        implausible_amount: '{{measureName}} per serving: {{value}}, expected {{min}} to {{max}}.',
      },
    },
  },
});
