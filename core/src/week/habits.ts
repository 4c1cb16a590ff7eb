import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import without from 'lodash/without.js';
import { DAYS, FIRST_WEEKEND_DAY } from '../calendar';
import { findCard, isCardAllowed, type MenuContext } from '../menu/menu-context';
import { getSlotId, type SlotPosition } from '../schemas/plan';
import type { RecipeCard } from '../schemas/recipe';
import { FREQUENCIES } from '../schemas/recipe-facts';
import type { Habits, SlotChoice } from '../schemas/slot';
import type { CommandOf } from '../schemas/week-command';
import { findStarch, toChoice } from './choices';
import {
  createDish,
  type DishContent,
  getPlate,
  isInWeek,
  type Slot,
  type SlotContent,
  type Week,
} from './slot';

const USUAL_TABLE_SIZE = 3;

/** A dish with the starch that the household takes by habit, where one goes with it. */
export const createUsualDish = (
  card: RecipeCard,
  { starch_ids }: Habits,
  context: MenuContext,
): DishContent => {
  for (const id of starch_ids) {
    if (id === card.starch_part?.side_id) break;
    const starch = findStarch(card, id, context);
    if (starch && isCardAllowed(starch, context, 'side')) return { ...createDish(card), starch };
  }
  return createDish(card);
};

/** The country's soup for breaking the fast with what goes with it; else a drink and a snack. */
const listUsualIftarCards = (context: MenuContext): RecipeCard[] => {
  const countries = context.preferences.favourite_countries;
  const cards = sortBy(
    context.catalogue.cards.filter(
      (card) =>
        card.occasions.includes('iftar') &&
        countries.includes(card.country) &&
        isCardAllowed(card, context, 'side'),
    ),
    ({ country }) => countries.indexOf(country),
    ({ frequency }) => FREQUENCIES.indexOf(frequency),
    'total_minutes',
  );
  const soup = cards.find(
    ({ dish_type, pairing_ids }) => dish_type === 'soup' && pairing_ids.length > 0,
  );
  if (!soup)
    return ['drink', 'snack'].flatMap(
      (type) => cards.find(({ dish_type }) => dish_type === type) ?? [],
    );
  const pairings = soup.pairing_ids.flatMap((id) => cards.find((card) => card.id === id) ?? []);
  return [soup, ...pairings].slice(0, USUAL_TABLE_SIZE);
};

export const listIftarCards = ({ iftar_ids }: Habits, context: MenuContext): RecipeCard[] =>
  iftar_ids
    ? iftar_ids
        .flatMap((id) => findCard(id, context) ?? [])
        .filter((card) => isCardAllowed(card, context, 'side'))
    : listUsualIftarCards(context);

export const serveIftarTable = (slot: Slot, table: RecipeCard[]): Slot => {
  const plate = getPlate(slot);
  if (!plate || slot.meal !== 'dinner') return slot;
  return { ...slot, content: { ...plate, extras: table.filter(({ id }) => id !== plate.card.id) } };
};

/** In Ramadan, a midday habit moves to the evening. */
export const findHabit = (
  { day, meal }: SlotPosition,
  { meals }: Habits,
  isRamadan: boolean,
): SlotChoice | undefined => {
  const weekday = day % DAYS.length;
  const habit = meals[getSlotId({ day: weekday, meal })];
  if (!isRamadan || meal === 'breakfast') return habit;
  const lunchHabit = meals[getSlotId({ day: weekday, meal: 'lunch' })];
  return meal === 'dinner'
    ? (habit ?? (lunchHabit?.kind === 'dish' ? lunchHabit : undefined))
    : undefined;
};

/** A habit is cooked afresh, and its stand-ins are left to the budget. */
const toHabitContent = (slot: Slot): SlotContent => {
  const plate = getPlate(slot);
  return plate
    ? { ...createDish(plate.card), starch: plate.starch, extras: plate.extras }
    : slot.content;
};

/** Stores the habit, and gives it to the week's remaining meals that are not locked. */
export const addHabit = (
  week: Week,
  model: Slot,
  { repeat, from_day = 0 }: CommandOf<'add_habit'>,
): Week => {
  const isOpen = (slot: Slot): boolean =>
    isInWeek(slot) &&
    slot !== model &&
    slot.meal === model.meal &&
    slot.day >= from_day &&
    !slot.locked;
  if (repeat === 'iftar') {
    const table = getPlate(model)?.extras ?? [];
    return {
      ...week,
      habits: { ...week.habits, iftar_ids: table.map(({ id }) => id) },
      slots: week.slots.map((slot) => (isOpen(slot) ? serveIftarTable(slot, table) : slot)),
    };
  }
  const days: readonly number[] = {
    weekly: [model.day],
    weekdays: DAYS.slice(0, FIRST_WEEKEND_DAY),
    daily: DAYS,
  }[repeat];
  const content = toHabitContent(model);
  const meals = Object.fromEntries(
    days.map((day) => [getSlotId({ day, meal: model.meal }), toChoice(content)]),
  );
  return {
    ...week,
    habits: { ...week.habits, meals: { ...week.habits.meals, ...meals } },
    slots: week.slots.map((slot) =>
      isOpen(slot) && days.includes(slot.day) && slot.content.kind !== 'text'
        ? { ...slot, content }
        : slot,
    ),
  };
};

export const removeHabit = (
  habits: Habits,
  { slot_ids = [], starch_id = '', iftar }: CommandOf<'remove_habit'>,
): Habits => ({
  meals: omit(habits.meals, slot_ids),
  starch_ids: without(habits.starch_ids, starch_id),
  iftar_ids: iftar ? null : habits.iftar_ids,
});
