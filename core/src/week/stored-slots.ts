import { isSamePosition, type SlotPosition } from '../schemas/plan';
import type { LaterMeal, StoredSlot } from '../schemas/slot';
import { getPlate, type Slot, type SlotContent } from './slot';

const listLaterMeals = (pot: StoredSlot, week: readonly StoredSlot[]): LaterMeal[] =>
  week
    .filter(({ leftovers_of }) => leftovers_of && isSamePosition(leftovers_of, pot))
    .map(({ day, meal, servings }) => ({ day, meal, servings }));

/** Format 1 stored neither a pot's later meals nor the card of leftovers; the week gives both. */
const parseContent = (slot: StoredSlot, week: readonly StoredSlot[]): SlotContent => {
  const { starch, extras, leftovers_of: source, text } = slot;
  const card = slot.card ?? week.find((other) => source && isSamePosition(other, source))?.card;
  if (card && source)
    return { kind: 'leftovers', card, starch, extras, source, isAutomatic: slot.is_automatic };
  if (card) {
    const laterMeals = slot.later_meals ?? listLaterMeals(slot, week);
    return { kind: 'dish', card, starch, extras, standIns: slot.stand_ins, laterMeals };
  }
  return text ? { kind: 'text', text } : { kind: 'empty', reason: slot.empty_reason ?? 'emptied' };
};

export const parseSlots = (week: readonly StoredSlot[]): Slot[] =>
  week.map((slot) => {
    const { day, meal, servings, locked, version } = slot;
    return { day, meal, servings, locked, version, content: parseContent(slot, week) };
  });

export const toStoredSlot = ({ content, ...fields }: Slot): StoredSlot => {
  const plate = getPlate({ content });
  const dish = content.kind === 'dish' ? content : null;
  const leftovers = content.kind === 'leftovers' ? content : null;
  return {
    ...fields,
    recipe_id: dish?.card.id ?? null,
    card: plate?.card ?? null,
    starch: plate?.starch ?? null,
    extras: plate?.extras ?? [],
    stand_ins: dish?.standIns ?? {},
    later_meals: dish?.laterMeals ?? [],
    leftovers_of: leftovers?.source ?? null,
    is_automatic: leftovers?.isAutomatic ?? false,
    text: content.kind === 'text' ? content.text : null,
    empty_reason: content.kind === 'empty' ? content.reason : null,
  };
};

/** Renumbers a slot's days, its links included, to count from another week's Monday. */
export const shiftSlot = (slot: Slot, dayCount: number): Slot => {
  const shiftDay = <Position extends SlotPosition>(position: Position): Position => ({
    ...position,
    day: position.day + dayCount,
  });
  const content = { ...slot.content };
  if (content.kind === 'dish') content.laterMeals = content.laterMeals.map(shiftDay);
  if (content.kind === 'leftovers') content.source = shiftDay(content.source);
  return { ...shiftDay(slot), content };
};
