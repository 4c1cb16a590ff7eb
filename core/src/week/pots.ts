import isEqual from 'lodash/isEqual.js';
import sumBy from 'lodash/sumBy.js';
import { MEALS } from '../schemas/common';
import { isSamePosition, type SlotPosition } from '../schemas/plan';
import type { RecipeCard } from '../schemas/recipe';
import { MAX_POT_DAYS } from '../schemas/slot';
import {
  EMPTIED,
  findSlot,
  getPlate,
  type LeftoversContent,
  type Plate,
  type Slot,
  toPosition,
} from './slot';

const getMealNumber = ({ day, meal }: SlotPosition): number =>
  day * MEALS.length + MEALS.indexOf(meal);

export const needsFreezing = (
  card: RecipeCard,
  source: SlotPosition,
  target: SlotPosition,
): boolean => card.keeps_days === 0 || target.day - source.day > card.keeps_days;

/** Whether a dish that is cooked at `source` can be eaten at `target`. */
export const canKeepUntil = (
  card: RecipeCard,
  source: SlotPosition,
  target: SlotPosition,
): boolean =>
  getMealNumber(source) < getMealNumber(target) &&
  target.day - source.day <= MAX_POT_DAYS &&
  (card.freezes || !needsFreezing(card, source, target));

/** The slot's own servings plus those of its later meals. */
export const getCookedServings = ({ content, servings }: Slot): number =>
  servings + (content.kind === 'dish' ? sumBy(content.laterMeals, 'servings') : 0);

export const createLeftovers = (
  { card, starch }: Plate,
  source: SlotPosition,
  isAutomatic: boolean,
): LeftoversContent => ({
  kind: 'leftovers',
  card,
  starch,
  extras: [],
  source: toPosition(source),
  isAutomatic,
});

export const listLinkedPositions = ({ content }: Slot): SlotPosition[] => {
  if (content.kind === 'dish') return content.laterMeals.map(toPosition);
  return content.kind === 'leftovers' ? [content.source] : [];
};

export const listLeftoversSlots = (slots: readonly Slot[], source: SlotPosition): Slot[] =>
  slots.filter(
    ({ content }) => content.kind === 'leftovers' && isSamePosition(content.source, source),
  );

/** A slot of a week that is not planned yet: empty, unless a pot is already cooked for it. */
export const createUnplannedSlot = (
  position: SlotPosition,
  slots: readonly Slot[],
  servings: number,
): Slot => {
  const slot = { ...toPosition(position), content: EMPTIED, servings, locked: false, version: 0 };
  for (const { content, ...source } of slots) {
    if (content.kind !== 'dish') continue;
    const laterMeal = content.laterMeals.find((meal) => isSamePosition(meal, position));
    if (laterMeal)
      return { ...slot, ...laterMeal, content: createLeftovers(content, source, false) };
  }
  return slot;
};

/** A link that has not changed stands, even if its recipe has since been given a shorter life. */
const followSource = (slot: Slot, slots: readonly Slot[], previousSlots: readonly Slot[]): Slot => {
  const { content } = slot;
  if (content.kind !== 'leftovers') return slot;
  const pot = findSlot(slots, content.source)?.content;
  if (pot?.kind !== 'dish') return { ...slot, content: EMPTIED, locked: false };
  const previous = findSlot(previousSlots, slot);
  const isUnchanged =
    previous &&
    getPlate(previous)?.card.id === pot.card.id &&
    isEqual(listLinkedPositions(previous), [content.source]);
  if (!isUnchanged && !canKeepUntil(pot.card, content.source, slot))
    return { ...slot, content: EMPTIED, locked: false };
  const starch = pot.card.id === content.card.id ? content.starch : pot.starch;
  return { ...slot, content: { ...content, card: pot.card, starch } };
};

/**
 * Makes pots and leftovers agree after a change: leftovers take their pot's dish, or are emptied if
 * it does not keep that long, and each pot lists the meals that eat from it.
 */
export const linkPots = (slots: readonly Slot[], previousSlots: readonly Slot[]): Slot[] => {
  const followingSlots = slots.map((slot) => followSource(slot, slots, previousSlots));
  return followingSlots.map((slot) => {
    if (slot.content.kind !== 'dish') return slot;
    const laterMeals = listLeftoversSlots(followingSlots, slot)
      .map(({ day, meal, servings }) => ({ day, meal, servings }))
      .sort((first, second) => getMealNumber(first) - getMealNumber(second));
    return { ...slot, content: { ...slot.content, laterMeals } };
  });
};
