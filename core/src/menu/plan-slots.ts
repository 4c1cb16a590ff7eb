import type { Random } from '../random';
import {
  getSlotId,
  isSamePosition,
  SLOT_POSITIONS,
  type Slot,
  type SlotPosition,
  slotSchema,
} from '../schemas/plan';
import type { Rhythm } from '../schemas/profile';
import { createMenuRules, type MenuContext } from './menu-rules';
import { type PlannedDish, selectMenu } from './select-menu';
import { emptyBrokenLeftovers, fillSlot } from './slot-changes';

const listPlannedDishes = (slots: readonly Slot[]): PlannedDish[] =>
  slots.flatMap(({ day, meal, card }) => (card ? { day, meal, card } : []));

export const isSlotSkipped = (
  position: SlotPosition,
  { skipped_slots, ramadan }: Rhythm,
): boolean => skipped_slots.includes(getSlotId(position)) || (ramadan && position.meal === 'lunch');

/** Returns all 21 slots. Locked dishes, free text and leftovers are kept, with their identity. */
export const generateSlots = (
  slots: readonly Slot[],
  context: MenuContext,
  random: Random,
): Slot[] => {
  const keptSlots = slots.filter(
    ({ locked, card, text, leftovers_of }) => (locked && card) || text || leftovers_of,
  );
  const findKeptSlot = (position: SlotPosition): Slot | undefined =>
    keptSlots.find((slot) => isSamePosition(slot, position));
  const selections = selectMenu({
    positions: SLOT_POSITIONS.filter(
      (position) => !findKeptSlot(position) && !isSlotSkipped(position, context.preferences),
    ),
    kept: listPlannedDishes(keptSlots),
    rules: createMenuRules(context),
    random,
  });

  const createSlot = (position: SlotPosition): Slot => {
    const selection = selections.find((other) => isSamePosition(other, position));
    return slotSchema.parse({
      ...(selection ?? { ...position, empty_reason: 'skipped' }),
      recipe_id: selection?.card?.id ?? null,
      servings: context.preferences.household_size,
      version: slots.find((slot) => isSamePosition(slot, position))?.version,
    });
  };
  return emptyBrokenLeftovers(
    SLOT_POSITIONS.map((position) => findKeptSlot(position) ?? createSlot(position)),
  );
};

/** Returns `slot` with a dish that is not in the week yet, or `null` if none fits. */
export const swapSlotDish = (
  slot: Slot,
  slots: readonly Slot[],
  context: MenuContext,
  random: Random,
): Slot | null => {
  const plannedIds = slots.flatMap(({ recipe_id }) => recipe_id ?? []);
  const excludedIds = new Set([...context.excludedIds, ...plannedIds]);
  const [selection] = selectMenu({
    positions: [slot],
    kept: listPlannedDishes(slots.filter((other) => !isSamePosition(other, slot))),
    rules: createMenuRules({ ...context, excludedIds }),
    random,
  });
  return selection?.card ? fillSlot(slot, selection.card) : null;
};
