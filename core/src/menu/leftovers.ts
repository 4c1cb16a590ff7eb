import sumBy from 'lodash/sumBy.js';
import { MEALS } from '../schemas/common';
import { isSamePosition, type Slot, type SlotPosition } from '../schemas/plan';

const MAX_LEFTOVERS_AGE_DAYS = 2;

const getMealNumber = ({ day, meal }: SlotPosition): number =>
  day * MEALS.length + MEALS.indexOf(meal);

export const canSupplyLeftovers = (source: Slot, target: SlotPosition): boolean =>
  source.recipe_id !== null &&
  getMealNumber(source) < getMealNumber(target) &&
  target.day - source.day <= MAX_LEFTOVERS_AGE_DAYS;

/** Returns the slot whose dish `slot` eats again, if it names one that can supply it. */
export const findLeftoversSource = (slot: Slot, slots: readonly Slot[]): Slot | undefined =>
  slots.find(
    (source) =>
      slot.leftovers_of &&
      isSamePosition(source, slot.leftovers_of) &&
      canSupplyLeftovers(source, slot),
  );

/** The slot's own servings plus those of the meals that eat its leftovers. */
export const getCookedServings = (slot: Slot, slots: readonly Slot[]): number =>
  slot.servings +
  sumBy(slots, ({ leftovers_of, servings }) =>
    leftovers_of && isSamePosition(leftovers_of, slot) ? servings : 0,
  );
