import sumBy from 'lodash/sumBy.js';
import type { SlotPosition } from '../schemas/plan';
import type { RecipeCard } from '../schemas/recipe';
import { needsFreezing } from './pots';
import { getPlate, listSlotCards, type Slot } from './slot';

const HOURS_PER_DAY = 24;
const REHEATING_MINUTES = 15;

export type KitchenTask = { card: RecipeCard; position: SlotPosition } & (
  | { kind: 'prepare' | 'thaw' }
  | { kind: 'freeze'; servings: number }
);

const listCookedCards = (slot: Slot): RecipeCard[] =>
  listSlotCards(slot).slice(slot.content.kind === 'dish' ? 0 : 1);

/** Each recipe with the slot where it is cooked. A side that keeps is not made again every day. */
const listBatches = (slots: readonly Slot[]): { card: RecipeCard; slot: Slot }[] => {
  const lastDaysById = new Map<string, number>();
  return slots.flatMap((slot) =>
    listCookedCards(slot).flatMap((card) => {
      const isExtra = getPlate(slot)?.extras.includes(card);
      if (isExtra && card.keeps_days > 0 && slot.day <= (lastDaysById.get(card.id) ?? -1))
        return [];
      lastDaysById.set(card.id, slot.day + card.keeps_days);
      return { card, slot };
    }),
  );
};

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

/** What to soak, freeze or thaw on `day` for later meals; -1 is the Sunday before the week. */
export const listKitchenTasks = (slots: readonly Slot[], day: number): KitchenTask[] => [
  ...slots.flatMap((slot) => listFreezerTasks(slot, day)),
  ...listBatches(slots)
    .filter(
      ({ card, slot }) =>
        slot.day > day && slot.day - day <= Math.ceil(card.advance_hours / HOURS_PER_DAY),
    )
    .map(({ card, slot }): KitchenTask => ({ kind: 'prepare', card, position: slot })),
];
