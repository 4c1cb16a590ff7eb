import min from 'lodash/min.js';
import type { Dictionary } from '../../dictionary';
import { findDurations } from '../../durations';
import type { Locale } from '../../schemas/common';
import type { Ingredient } from '../../schemas/dictionary';
import { type Clause, GRAMMARS, isParallelStep, splitClauses } from './clauses';
import { createIngredientFinder } from './ingredient-finder';

/**
 * Where a food is at a point in the recipe. A `handled` food is what the cook is working on, so a
 * "boil for 20 min" that follows applies to it. An `aside` food waits until it is named again.
 */
type FoodState = 'unused' | 'aside' | 'handled' | 'cooking';

/** At or below this `edible` share, an ingredient is a wrapper or an infusion. */
const MAX_WRAPPER_EDIBLE_SHARE = 0.1;

/** Handling the water, the oil, a seasoning or a wrapper prepares the cooking of the food at hand. */
const isCookingMedium = ({ shopped, category, edible }: Ingredient): boolean =>
  !shopped ||
  ['oils', 'spices_condiments'].includes(category) ||
  edible <= MAX_WRAPPER_EDIBLE_SHARE;

/** Adds up the times during which `food` is on the heat. */
export const countCookingMinutes = (
  food: Ingredient,
  recipeIngredients: Ingredient[],
  instructions: string[],
  locale: Locale,
  dictionary: Dictionary,
): number => {
  const grammar = GRAMMARS[locale];
  const findIngredients = createIngredientFinder(
    recipeIngredients.filter((ingredient) => ingredient === food || !isCookingMedium(ingredient)),
    locale,
    dictionary,
  );
  const namesFood = (text = ''): boolean => findIngredients(text).flat().includes(food.key);
  const namesAnyFood = (text = ''): boolean => findIngredients(text).length > 0;
  const refersToFood = (text: string): boolean =>
    namesFood(text) || grammar.pronoun.test(text) || grammar.preparation.test(text);
  const getAddedText = (text: string): string => grammar.addition.exec(text)?.[1]?.trim() ?? '';
  const addsPronoun = (text: string): boolean => getAddedText(text).search(grammar.pronoun) === 0;

  const getNextState = (
    state: FoodState,
    { text, activity }: Clause,
    hasOtherPot: boolean,
  ): FoodState => {
    if (namesFood(text) || (state !== 'unused' && grammar.preparation.test(text))) {
      if (activity === 'heat' || activity === 'add') return 'cooking';
      return activity === null && state === 'cooking' ? state : 'handled';
    }
    if (state === 'unused' || state === 'aside') return state;
    if (grammar.otherPot.test(text) && namesAnyFood(text)) return 'aside';
    if (activity === 'add') {
      if (addsPronoun(text)) return 'cooking';
      // "Add the peanut paste" returns to the other pot, which the handled food has not entered.
      const returnsToPot = hasOtherPot && namesAnyFood(text) && !grammar.pronoun.test(text);
      return state === 'handled' && returnsToPot ? 'aside' : state;
    }
    if (namesAnyFood(grammar.object.exec(text)?.[1])) {
      // "Fry the onions" starts another pot; "chop the onions" leaves this one on the heat.
      return state === 'cooking' && activity !== 'heat' ? state : 'aside';
    }
    if (activity === 'heat') return 'cooking';
    if (grammar.setAside.test(text)) return 'aside';
    return activity === 'wait' || grammar.removal.test(text) ? 'handled' : state;
  };

  let state: FoodState = 'unused';
  let isHeatOn = false;
  let minutes = 0;
  /** Once other foods are in a pot, a bare "boil for 45 min" may be theirs. */
  let hasOtherPot = false;
  let isInPotAssumed = false;
  let assumedMinutes = 0;
  for (const instruction of instructions) {
    const isParallel = isParallelStep(instruction, locale);
    if (isParallel && !namesFood(instruction)) continue;
    const wasCooking: boolean = state === 'cooking';
    if (isParallel && wasCooking) state = 'aside';

    for (const clause of splitClauses(instruction, locale)) {
      const { text, activity } = clause;
      const addsFood: boolean =
        namesFood(getAddedText(text)) || (isInPotAssumed && addsPronoun(text));
      const entersPot = state !== 'cooking' || addsFood;
      state = getNextState(state, clause, hasOtherPot);
      const isPotAction = activity === 'heat' || activity === 'add';
      hasOtherPot ||= isPotAction && namesAnyFood(text) && !namesFood(text);
      if (entersPot) isInPotAssumed = hasOtherPot && !refersToFood(text);
      // A food that goes in now was not in the pot before.
      if (addsFood) assumedMinutes = 0;
      if (activity === 'heat' || activity === 'wait') isHeatOn = activity === 'heat';
      const finalPart = text.split(',').find((part) => grammar.finalTime.test(part));
      if (finalPart && (addsFood || (entersPot && namesFood(finalPart)))) {
        minutes += min(findDurations(finalPart)) ?? 0;
        // The step's other times end with this one.
        break;
      }
      if (state !== 'cooking' || !isHeatOn || activity === 'prepare') continue;
      if (isInPotAssumed) assumedMinutes += clause.minutes;
      else minutes += clause.minutes;
    }

    // The steps after a parallel one go on with the main pot.
    if (isParallel && wasCooking) state = 'cooking';
    else if (isParallel && state === 'cooking') state = 'aside';
  }
  return minutes + assumedMinutes;
};
