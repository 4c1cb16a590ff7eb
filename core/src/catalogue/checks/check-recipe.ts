import { checkAmountsPerServing } from './amounts';
import { checkAdvanceCooking, checkFryingTime, checkSafeCookingTime } from './cooking';
import type { RecipeCheck } from './failure';
import { checkAllergensAreListed, checkIngredientsAreUsed } from './mentions';
import { checkSaltIsMeasured } from './salt';
import { checkStarchIsSeparable, checkStarchMarkers } from './starch';
import { checkDurationsAgree, checkStepsScale, checkTotalTime } from './steps';
import {
  checkArt,
  checkIngredientLines,
  checkLanguages,
  checkMealSlots,
  checkPrecision,
  checkSoupType,
  checkStepCount,
} from './structure';

const TEXT_CHECKS: RecipeCheck[] = [
  checkLanguages,
  checkPrecision,
  checkMealSlots,
  checkSoupType,
  checkStepCount,
  checkArt,
  checkStepsScale,
  checkDurationsAgree,
  checkTotalTime,
  checkAdvanceCooking,
  checkFryingTime,
];

/** These require every line to have a known key and a convertible unit. */
const DICTIONARY_CHECKS: RecipeCheck[] = [
  checkIngredientsAreUsed,
  checkAllergensAreListed,
  checkSafeCookingTime,
  checkSaltIsMeasured,
  checkAmountsPerServing,
  checkStarchMarkers,
  checkStarchIsSeparable,
];

/** A recipe can be verified only when this returns no failure. */
export const checkRecipe: RecipeCheck = (recipe, dictionary) => {
  const lineFailures = checkIngredientLines(recipe, dictionary);
  const checks = lineFailures.length > 0 ? TEXT_CHECKS : [...TEXT_CHECKS, ...DICTIONARY_CHECKS];
  return [...lineFailures, ...checks.flatMap((check) => check(recipe, dictionary))];
};
