import sortBy from 'lodash/sortBy.js';
import {
  addDays,
  type CalendarDate,
  DAYS,
  FIRST_WEEKEND_DAY,
  getDayIndex,
  getWeekStart,
} from '../../calendar';
import { findConflicts } from '../../diet';
import { findCard } from '../../menu/menu-context';
import type { RecipeCard } from '../../schemas/recipe';
import { getPlate, listSlotCards, type Slot } from '../../week/slot';
import { hasEntity, listValues, pickEntities } from '../request/entities';
import { createCardTest } from '../suggestions/constraints';
import { listVersions } from '../suggestions/versions';
import type { Dialogue, Turn } from '../turn';

const MAKING_INTENTS = [
  'recipe_method',
  'recipe_step',
  'recipe_ingredients',
  'recipe_amount',
  'recipe_time',
];

/** `day` counts from this week's Monday. */
export const getDayWeekStart = (day: number, { context }: Dialogue): CalendarDate =>
  getWeekStart(addDays(getWeekStart(context.today), day));

/** The days that the request names. With none, the rest of this week; with only a meal, today. */
export const listDays = ({ request, context }: Turn): number[] => {
  const today = getDayIndex(context.today);
  const days = listValues(request, 'day').sort((first, second) => first - second);
  const periods = listValues(request, 'period');
  if (days.length > 0) return days;
  if (periods.length === 0 && hasEntity(request.entities, 'meal')) return [today];
  const firstDay = Math.max(today, periods.includes('weekend') ? FIRST_WEEKEND_DAY : 0);
  const nextWeek = periods.includes('next_week') ? DAYS.map((day) => day + DAYS.length) : [];
  return [...(periods.join() === 'next_week' ? [] : DAYS.slice(firstDay)), ...nextWeek];
};

/** Each slot's `day` counts from this week's Monday. A week with no menu has no slots. */
export const loadSlots = async (days: readonly number[], turn: Turn): Promise<Slot[]> => {
  const slotsByDay = days.map(async (day) => {
    const week = await turn.context.loadWeek(getDayWeekStart(day, turn));
    return (week?.slots ?? [])
      .filter((slot) => slot.day === day % DAYS.length)
      .map((slot) => ({ ...slot, day }));
  });
  return (await Promise.all(slotsByDay)).flat();
};

export const loadNamedSlots = async (turn: Turn): Promise<Slot[]> => {
  const meals = listValues(turn.request, 'meal');
  return (await loadSlots(listDays(turn), turn)).filter(
    ({ meal }) => meals.length === 0 || meals.includes(meal),
  );
};

/** The slots that hold a dish or a food of the request. */
export const filterSlotsByContent = (slots: Slot[], turn: Turn): Slot[] => {
  const tests = pickEntities(turn.request.entities, 'dish', 'food', 'recipe').flatMap(
    (entity) => createCardTest(entity, turn) ?? [],
  );
  return slots.filter((slot) =>
    listSlotCards(slot).some((card) => tests.some((test) => test(card))),
  );
};

/** The dishes that the request names, whether or not they fit the diet. */
export const listNamedCards = (turn: Turn): RecipeCard[] => {
  const { request, context } = turn;
  // "How much meat for a domoda?" means a version that has meat.
  const foodTests = pickEntities(
    ['recipe_amount', 'recipe_step', 'recipe_time'].includes(request.intent)
      ? request.entities
      : [],
    'food',
  ).flatMap((food) => createCardTest(food, turn) ?? []);
  const countries = listValues(request, 'country');
  return [
    ...listValues(request, 'dish').flatMap((name) => {
      const versions = listVersions(name, turn).map(({ card }) => card);
      // A version with one ingredient only warms up something bought.
      const cards = sortBy(
        versions,
        (card) => MAKING_INTENTS.includes(request.intent) && card.ingredient_keys.length === 1,
      );
      const isMeant = (card: RecipeCard): boolean =>
        countries.includes(card.country) || foodTests.some((test) => test(card));
      return cards.find(isMeant) ?? cards.slice(0, 1);
    }),
    ...listValues(request, 'recipe').flatMap((id) => findCard(id, context) ?? []),
  ];
};

export const hasInexactName = (turn: Turn): boolean =>
  listValues(turn.request, 'dish').some((name) => !listVersions(name, turn)[0]?.isExact);

/** The dishes that a question is about: those that it names, or those planned for its meal. */
export const loadSubjectCards = async (turn: Turn): Promise<RecipeCard[]> => {
  const cards = listNamedCards(turn);
  if (cards.length > 0 || !hasEntity(turn.request.entities, 'day', 'meal', 'period'))
    return [...new Set(cards)];
  const slots = await loadNamedSlots(turn);
  return slots
    .filter((slot) => getPlate(slot) && (slots.length === 1 || slot.meal !== 'breakfast'))
    .flatMap(listSlotCards);
};

/** Says why a card cannot be shown. */
export const describeConflict = (
  card: RecipeCard,
  { restrictions, context, format, formatList }: Turn,
): string => {
  const names = findConflicts(card, restrictions, context.catalogue.dictionary).flatMap(
    (conflict) => (conflict.reason === 'not_light' ? [] : conflict.ingredients),
  );
  return names.length > 0
    ? format('conflict', { title: card.title, foods: formatList(names) })
    : format('householdConflict', { title: card.title });
};
