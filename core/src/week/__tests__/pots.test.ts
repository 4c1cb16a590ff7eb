import { expect, test } from 'vitest';
import { createStoredSlot } from '../../../../test/support/fixtures';
import {
  createEmptyWeek,
  createKitchen,
  generateWeek,
  listWeekItems,
  runCommands,
} from '../../../../test/support/weeks';
import { toRecipeCard } from '../../schemas/recipe';
import { listKitchenTasks } from '../kitchen-tasks';
import { composeMealRecipe } from '../meal-recipe';
import { findSlot } from '../slot';
import { parseSlots } from '../stored-slots';
import {
  COUSCOUS,
  createContext,
  FROZEN_SAUCE,
  getPosition,
  PEANUTS,
  RECIPES,
  SAUCE,
  setDish,
} from './kitchen';

const MONDAY = getPosition(0, 'dinner');
const TUESDAY = getPosition(1);
const SATURDAY = getPosition(5);

const planPot = (recipe, target, ...commands) =>
  runCommands(
    createEmptyWeek(),
    [
      setDish(MONDAY, recipe),
      { type: 'set_pot', position: MONDAY, targets: [target] },
      ...commands,
    ],
    createContext(),
  );

const listUses = (week) =>
  Object.fromEntries(listWeekItems(week, RECIPES).map(({ key, uses }) => [key, uses]));

test.each([getPosition(0), MONDAY, getPosition(3)])(
  'Monday’s dinner, which keeps two days, cannot feed %j',
  (target) => {
    expect(() => planPot(SAUCE, target)).toThrow('breaks_leftovers');
  },
);

test('leftovers follow a pot that moves', () => {
  const week = planPot(SAUCE, TUESDAY, {
    type: 'move_slot',
    position: MONDAY,
    target: getPosition(0),
  });
  expect(findSlot(week.slots, TUESDAY).content.source).toEqual(getPosition(0));
});

test('a pot cannot move past its leftovers', () => {
  const move = { type: 'move_slot', position: MONDAY, target: SATURDAY };
  expect(() => planPot(SAUCE, TUESDAY, move)).toThrow('breaks_leftovers');
});

test('the sauce is bought for the pot’s day, and each meal’s starch for its own', () => {
  const week = planPot(SAUCE, TUESDAY, {
    type: 'set_starch',
    position: TUESDAY,
    starch_id: COUSCOUS.id,
  });
  expect(listUses(week)).toEqual({
    beef: { '0_dinner': 1600 },
    rice: { '0_dinner': 400 },
    couscous: { '1_lunch': 320 },
  });
});

const planSideTwice = () => {
  const side = { ...PEANUTS, keeps_days: 1 };
  const commands = [MONDAY, TUESDAY].flatMap((position) => [
    setDish(position, SAUCE),
    { type: 'set_extra', position, recipe_id: side.id, is_served: true },
  ]);
  return runCommands(createEmptyWeek(), commands, createContext({}, [side, SAUCE]));
};

test('a side that keeps is bought for the first meal that it is served at', () => {
  expect(listUses(planSideTwice()).peanut_paste).toEqual({ '0_dinner': 160 });
});

test('a side that keeps is cooked once for its meals', () => {
  expect(listKitchenTasks(planSideTwice().slots, 0)).toMatchObject([
    { kind: 'batch', servings: 8 },
  ]);
});

test('a large appetite scales the starch alone', () => {
  const week = runCommands(
    planPot(SAUCE, TUESDAY),
    [{ type: 'rescale' }],
    createContext({ appetite: 'large' }),
  );
  expect(listUses(week)).toEqual({
    beef: { '0_dinner': 1600 },
    rice: { '0_dinner': 520, '1_lunch': 520 },
  });
});

test.each([
  [0, ['freeze']],
  [3, []],
  [4, ['thaw']],
])('a pot for Saturday has on day %i the tasks %j', (day, kinds) => {
  const tasks = listKitchenTasks(planPot(FROZEN_SAUCE, SATURDAY).slots, day);
  expect(tasks.map(({ kind }) => kind)).toEqual(kinds);
});

test('cooking days get pots whose leftovers cover the next dinners', () => {
  const { slots } = generateWeek(createContext({ cooking_days: [0], pot_meal_count: 2 }));
  expect(slots.filter(({ content }) => content.kind === 'leftovers')).toMatchObject([
    getPosition(1, 'dinner'),
    getPosition(2, 'dinner'),
  ]);
});

test('a meal’s steps cook its chosen starch in place of the recipe’s own', () => {
  const week = planPot(SAUCE, TUESDAY, {
    type: 'set_starch',
    position: MONDAY,
    starch_id: COUSCOUS.id,
  });
  const { steps } = composeMealRecipe(findSlot(week.slots, MONDAY), createKitchen(RECIPES));
  expect(steps.map(({ text }) => text.en)).toEqual([SAUCE.steps[0].text.en, 'Steam the couscous.']);
});

test('leftovers stored in format 1 open with their dish, and count in its pot', () => {
  const card = toRecipeCard(SAUCE);
  const slots = parseSlots([
    createStoredSlot({ ...MONDAY, recipe_id: card.id, card }),
    createStoredSlot({ ...TUESDAY, leftovers_of: MONDAY, servings: 3 }),
  ]);
  expect(slots.map(({ content }) => content)).toMatchObject([
    { kind: 'dish', laterMeals: [{ ...TUESDAY, servings: 3 }] },
    { kind: 'leftovers', card },
  ]);
});
