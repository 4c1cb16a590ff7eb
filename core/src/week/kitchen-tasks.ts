import compact from 'lodash/compact.js';
import sumBy from 'lodash/sumBy.js';
import type { SlotPosition } from '../schemas/plan';
import type { RecipeCard } from '../schemas/recipe';
import { listExtraBatches } from './extra-batches';
import { needsFreezing } from './pots';
import { getPlate, type Slot } from './slot';

const HOURS_PER_DAY = 24;
const REHEATING_MINUTES = 15;

export type KitchenTask = { card: RecipeCard; position: SlotPosition } & (
  | { kind: 'prepare' | 'thaw' }
  | { kind: 'freeze' | 'batch'; servings: number }
);

/** Each recipe with the slot where it is cooked. */
const listBatches = (slots: readonly Slot[]): { card: RecipeCard; slot: Slot }[] => [
  ...slots.flatMap((slot) => {
    const plate = getPlate(slot);
    return compact([plate?.kind === 'dish' && plate.card, plate?.starch]).map((card) => ({
      card,
      slot,
    }));
  }),
  ...listExtraBatches(slots),
];

/** A starch cooks while its dish does. */
const getOverlapMinutes = (card: RecipeCard, slot: Slot): number => {
  const plate = getPlate(slot);
  if (!plate || card !== plate.starch) return 0;
  return plate.kind === 'dish' ? plate.card.total_minutes : REHEATING_MINUTES;
};

/** The recipes' own times, end to end, and a little to reheat leftovers. */
export const sumCookingMinutes = (slots: readonly Slot[]): number =>
  sumBy(listBatches(slots), ({ card, slot }) =>
    Math.max(0, card.total_minutes - getOverlapMinutes(card, slot)),
  ) + sumBy(slots, ({ content }) => (content.kind === 'leftovers' ? REHEATING_MINUTES : 0));

const listFreezerTasks = (slot: Slot, day: number): KitchenTask[] => {
  const { content } = slot;
  if (content.kind === 'leftovers') {
    const isDue = slot.day === day + 1 && needsFreezing(content.card, content.source, slot);
    return isDue ? [{ kind: 'thaw', card: content.card, position: slot }] : [];
  }
  if (content.kind !== 'dish' || slot.day !== day) return [];
  const servings = sumBy(
    content.laterMeals.filter((meal) => needsFreezing(content.card, slot, meal)),
    'servings',
  );
  return servings > 0 ? [{ kind: 'freeze', card: content.card, position: slot, servings }] : [];
};

/** What to soak, cook ahead, freeze or thaw on `day` for later meals; -1 is the Sunday before the week. */
export const listKitchenTasks = (slots: readonly Slot[], day: number): KitchenTask[] => [
  ...slots.flatMap((slot) => listFreezerTasks(slot, day)),
  ...listExtraBatches(slots)
    .filter((batch) => batch.slot.day === day && batch.slots.length > 1)
    .map(
      ({ card, slot, servings }): KitchenTask => ({
        kind: 'batch',
        card,
        position: slot,
        servings,
      }),
    ),
  ...listBatches(slots)
    .filter(
      ({ card, slot }) =>
        slot.day > day && slot.day - day <= Math.ceil(card.advance_hours / HOURS_PER_DAY),
    )
    .map(({ card, slot }): KitchenTask => ({ kind: 'prepare', card, position: slot })),
];
