import type { Random } from '../random';
import { isSamePosition, SLOT_POSITIONS, type Slot, slotSchema } from '../schemas/plan';
import type { RecipeCard } from '../schemas/recipe';
import { createMenuRules, type MenuContext } from './menu-rules';
import { type PlannedDish, selectMenu } from './select-menu';

const listPlannedDishes = (slots: readonly Slot[]): PlannedDish[] =>
  slots.flatMap(({ day, meal, card }) => (card ? { day, meal, card } : []));

export const fillSlot = (slot: Slot, card: RecipeCard): Slot => ({
  ...slot,
  recipe_id: card.id,
  card,
  empty_reason: null,
});

/** Returns a new slot for every position of the week that is not locked. */
export const generateSlots = (
  slots: readonly Slot[],
  context: MenuContext,
  random: Random,
): Slot[] => {
  const kept = listPlannedDishes(slots.filter(({ locked }) => locked));
  const positions = SLOT_POSITIONS.filter(
    (position) => !kept.some((dish) => isSamePosition(dish, position)),
  );
  return selectMenu({ positions, kept, rules: createMenuRules(context), random }).map((selection) =>
    slotSchema.parse({
      ...selection,
      recipe_id: selection.card?.id ?? null,
      servings: context.preferences.household_size,
      version: slots.find((slot) => isSamePosition(slot, selection))?.version,
    }),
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
