import { checkAmountsPerServing } from './amounts';
import type { RecipeCheck } from './failure';
import { checkAllergensAreListed, checkIngredientsAreUsed } from './mentions';
import {
  checkDurationsAgree,
  checkSafeCookingTime,
  checkStepsScale,
  checkTotalTime,
} from './steps';
import {
  checkArt,
  checkIngredientLines,
  checkLanguages,
  checkMealSlots,
  checkPrecision,
  checkStepCount,
} from './structure';

const TEXT_CHECKS: RecipeCheck[] = [
  checkLanguages,
  checkPrecision,
  checkMealSlots,
  checkStepCount,
  checkArt,
  checkStepsScale,
  checkDurationsAgree,
  checkTotalTime,
];

/** These require every line to have a known key and a convertible unit. */
const DICTIONARY_CHECKS: RecipeCheck[] = [
  checkIngredientsAreUsed,
  checkAllergensAreListed,
  checkSafeCookingTime,
  checkAmountsPerServing,
];

/** A recipe can be verified only when this returns no failure. */
export const checkRecipe: RecipeCheck = (recipe, dictionary) => {
  const lineFailures = checkIngredientLines(recipe, dictionary);
  const checks = lineFailures.length > 0 ? TEXT_CHECKS : [...TEXT_CHECKS, ...DICTIONARY_CHECKS];
  return [...lineFailures, ...checks.flatMap((check) => check(recipe, dictionary))];
};
