import findLast from 'lodash/findLast.js';
import { isSamePosition } from '../schemas/plan';
import type { RecipeCard } from '../schemas/recipe';
import { getPlate, type Slot } from './slot';

/** A side, a drink or a dessert that is made once for all the meals that it keeps for. */
export interface ExtraBatch {
  card: RecipeCard;
  /** The meal for which it is cooked. */
  slot: Slot;
  /** The meals that eat it, `slot` included. */
  slots: Slot[];
  servings: number;
}

/** After a day without it, the extra is made again: the cook may have added it since. */
const canServe = ({ card, slot, slots }: ExtraBatch, { day }: Slot): boolean =>
  card.keeps_days > 0 &&
  day - slot.day <= card.keeps_days &&
  slots.some((other) => day - other.day <= 1);

/** `slots` are in the week's order. */
export const listExtraBatches = (slots: readonly Slot[]): ExtraBatch[] => {
  const batches: ExtraBatch[] = [];
  for (const slot of slots) {
    for (const card of getPlate(slot)?.extras ?? []) {
      const batch = findLast(batches, (other) => other.card.id === card.id);
      if (batch && canServe(batch, slot)) {
        batch.slots.push(slot);
        batch.servings += slot.servings;
      } else batches.push({ card, slot, slots: [slot], servings: slot.servings });
    }
  }
  return batches;
};

export const findExtraBatch = (
  batches: readonly ExtraBatch[],
  slot: Slot,
  recipeId: string,
): ExtraBatch | undefined =>
  batches.find(
    ({ card, slots }) => card.id === recipeId && slots.some((other) => isSamePosition(other, slot)),
  );
