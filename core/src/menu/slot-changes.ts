import { isSamePosition, type Slot, type SlotChange, type SlotPosition } from '../schemas/plan';
import type { RecipeCard } from '../schemas/recipe';
import { findLeftoversSource } from './leftovers';

const NO_CONTENT = {
  recipe_id: null,
  card: null,
  text: null,
  leftovers_of: null,
  empty_reason: null,
};

export const fillSlot = (slot: Slot, card: RecipeCard): Slot => ({
  ...slot,
  ...NO_CONTENT,
  recipe_id: card.id,
  card,
});

const replaceContent = (slot: Slot, content: Partial<Slot>): Slot => ({
  ...slot,
  ...NO_CONTENT,
  locked: false,
  ...content,
});

const hasBrokenLeftovers = (slot: Slot, slots: readonly Slot[]): boolean =>
  slot.leftovers_of !== null && !findLeftoversSource(slot, slots);

/** Empties each slot whose leftovers have lost their dish. The other slots keep their identity. */
export const emptyBrokenLeftovers = (slots: readonly Slot[]): Slot[] =>
  slots.map((slot) =>
    hasBrokenLeftovers(slot, slots) ? replaceContent(slot, { empty_reason: 'emptied' }) : slot,
  );

/** Servings stay where they are: they count who eats that meal. */
const exchangeContents = (
  slots: readonly Slot[],
  first: SlotPosition,
  second: SlotPosition,
): Slot[] => {
  const mirrorPosition = (position: SlotPosition): SlotPosition => {
    if (isSamePosition(position, first)) return second;
    return isSamePosition(position, second) ? first : position;
  };
  return slots.map((slot) => {
    const origin = slots.find((other) => isSamePosition(other, mirrorPosition(slot))) ?? slot;
    const leftovers_of = origin.leftovers_of && mirrorPosition(origin.leftovers_of);
    if (origin === slot && leftovers_of === slot.leftovers_of) return slot;
    const { day, meal, servings, version } = slot;
    return { ...origin, leftovers_of, day, meal, servings, version };
  });
};

/**
 * Returns the week after the change; unchanged slots keep their identity. Returns `null` if
 * leftovers would have no dish, come before it, or come more than two days after it.
 */
export const applySlotChange = (
  slots: readonly Slot[],
  position: SlotPosition,
  change: SlotChange,
): Slot[] | null => {
  const setContent = (content: Partial<Slot>): Slot[] =>
    emptyBrokenLeftovers(
      slots.map((slot) => (isSamePosition(slot, position) ? replaceContent(slot, content) : slot)),
    );

  switch (change.kind) {
    case 'empty':
      return setContent({ empty_reason: 'emptied' });
    case 'text':
      return setContent({ text: change.text });
    case 'leftovers': {
      const changedSlots = setContent({ leftovers_of: change.source });
      return changedSlots.some((slot) => isSamePosition(slot, position) && slot.leftovers_of)
        ? changedSlots
        : null;
    }
    case 'move': {
      const movedSlots = exchangeContents(slots, position, change.target);
      return movedSlots.some((slot) => hasBrokenLeftovers(slot, movedSlots)) ? null : movedSlots;
    }
  }
};
