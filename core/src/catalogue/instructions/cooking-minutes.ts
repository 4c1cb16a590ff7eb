import type { Dictionary } from '../../dictionary';
import type { Ingredient } from '../../schemas/dictionary';
import { type Clause, getObjectText, isParallelStep, splitClauses } from './clauses';
import { createIngredientFinder } from './ingredient-finder';

/**
 * Where a food is at a point in the recipe. A `handled` food is what the cook is working on, so a
 * "boil for 20 min" that follows applies to it. An `aside` food waits until it is named again.
 */
type FoodState = 'unused' | 'aside' | 'handled' | 'cooking';

/** At or below this `edible` share, an ingredient is a wrapper or an infusion. */
const MAX_WRAPPER_EDIBLE_SHARE = 0.1;

/** What a food is called once it has been mixed or shaped. */
const PREPARATION_PATTERN =
  /\b(balls?|batter|cakes?|croquettes|discs|dough|dumplings|everything|fritters|mixture|packets|parcels|patties|(?:the|this) (?:mash|paste|purée)|pulses|rolls|roots|spoonfuls|the pot|tubers|vegetables)\b/i;
const OTHER_POT_PATTERN = /\b(in(to)? (a|another) (\w+ )?(pot|pan|saucepan)|separately)\b/i;
const SET_ASIDE_PATTERN = /\baside\b/i;

/** Handling the water, the oil, a seasoning or a wrapper prepares the cooking of the food at hand. */
const isCookingMedium = ({ shopped, category, edible }: Ingredient): boolean =>
  !shopped ||
  ['oils', 'spices_condiments'].includes(category) ||
  edible <= MAX_WRAPPER_EDIBLE_SHARE;

/** Adds up the times during which `food` is on the heat. `instructions` are in English. */
export const countCookingMinutes = (
  food: Ingredient,
  recipeIngredients: Ingredient[],
  instructions: string[],
  dictionary: Dictionary,
): number => {
  const findIngredients = createIngredientFinder(
    recipeIngredients.filter((ingredient) => ingredient === food || !isCookingMedium(ingredient)),
    'en',
    dictionary,
  );
  const namesFood = (text: string): boolean => findIngredients(text).flat().includes(food.key);
  const namesAnyFood = (text: string): boolean => findIngredients(text).length > 0;

  const getNextState = (state: FoodState, clause: Clause): FoodState => {
    const { text, activity } = clause;
    if (namesFood(text) || (state !== 'unused' && PREPARATION_PATTERN.test(text))) {
      if (activity === 'heat' || activity === 'add') return 'cooking';
      return activity === null && state === 'cooking' ? state : 'handled';
    }
    if (state === 'unused' || state === 'aside') return state;
    if (OTHER_POT_PATTERN.test(text) && namesAnyFood(text)) return 'aside';
    if (activity === 'add') return state;
    if (namesAnyFood(getObjectText(clause))) {
      // "Fry the onions" starts another pot; "chop the onions" leaves this one on the heat.
      return state === 'cooking' && activity !== 'heat' ? state : 'aside';
    }
    if (activity === 'heat') return 'cooking';
    if (SET_ASIDE_PATTERN.test(text)) return 'aside';
    return activity === 'wait' ? 'handled' : state;
  };

  let state: FoodState = 'unused';
  let isHeatOn = false;
  let minutes = 0;
  for (const instruction of instructions) {
    const isParallel = isParallelStep(instruction);
    if (isParallel && !namesFood(instruction)) continue;
    const wasCooking: boolean = state === 'cooking';
    if (isParallel && wasCooking) state = 'aside';

    for (const clause of splitClauses(instruction)) {
      const { activity } = clause;
      state = getNextState(state, clause);
      if (activity === 'heat' || activity === 'wait') isHeatOn = activity === 'heat';
      if (state === 'cooking' && isHeatOn && activity !== 'prepare') minutes += clause.minutes;
    }

    // The steps after a parallel one go on with the main pot.
    if (isParallel && wasCooking) state = 'cooking';
    else if (isParallel && state === 'cooking') state = 'aside';
  }
  return minutes;
};
