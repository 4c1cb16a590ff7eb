import type { Dictionary } from '../../dictionary';
import type { RecipeContent } from '../../schemas/recipe';

export type CheckCode =
  | 'missing_value'
  | 'invalid_value'
  | 'missing_language'
  | 'unknown_ingredient'
  | 'unknown_unit'
  | 'too_precise'
  | 'wrong_meal_slot'
  | 'too_few_steps'
  | 'incomplete_art'
  | 'unused_ingredient'
  | 'unlisted_allergen'
  | 'amount_in_step'
  | 'durations_differ'
  | 'steps_exceed_total'
  | 'undercooked'
  | 'cooking_in_advance'
  | 'missing_per_batch'
  | 'unmeasured_salt'
  | 'implausible_amount'
  | 'soup_of_other_type'
  | 'markers_without_starch'
  | 'starch_without_markers'
  | 'starch_named'
  | 'used_only_for_starch'
  | 'unknown_recipe'
  | 'repeated_recipe'
  | 'not_a_starch_side'
  | 'pairing_is_a_main'
  | 'same_dish_same_country'
  | 'same_dish_chained';

export interface CheckFailure {
  code: CheckCode;
  /** Dotted path in `RecipeContent`, such as `ingredients.2`. */
  field: string;
  values: Record<string, string | number>;
}

export type RecipeCheck = (recipe: RecipeContent, dictionary: Dictionary) => CheckFailure[];
