import { expect, test } from 'vitest';
import { createMenuContext, createRecipe } from '../../../../test/support/fixtures';
import {
  createEmptyWeek,
  createKitchen,
  generateWeek,
  listDishes,
  runCommands,
} from '../../../../test/support/weeks';
import { SLOT_POSITIONS } from '../../schemas/plan';
import { toRecipeCard } from '../../schemas/recipe';
import { mergeEntries } from '../../shopping/merge-entries';
import { createPriceList, estimateMealsCost } from '../price-list';
import { listSlotSavings } from '../savings';

const createRecipes = (name, ingredients) =>
  Array.from({ length: 30 }, (_, index) =>
    createRecipe({ meals: ['breakfast', 'lunch', 'dinner'], ingredients }, `${name}-${index}`),
  );

/** They cost 3,400, 700 and 50 for four. */
const RECIPES = [
  ...createRecipes('beef', ['800 g beef', '400 g rice']),
  ...createRecipes('beans', ['500 g black_eyed_peas', '400 g rice']),
  ...createRecipes('tiny', ['100 g rice']).slice(0, 15),
];
const KITCHEN = createKitchen(RECIPES);
const COUNTRY_PRICES = [
  {
    source: 'estimate',
    month: '2027-01',
    prices: { beef: 4000, black_eyed_peas: 1000, rice: 500 },
  },
];
const PRICES = createPriceList('SN', COUNTRY_PRICES);

const createContext = (weekly_budget) => ({
  ...createMenuContext(RECIPES.map(toRecipeCard), { weekly_budget }),
  costs: { prices: PRICES, recipesById: KITCHEN.recipesById },
});

const getCost = ({ slots }) => estimateMealsCost(slots, KITCHEN, PRICES);

const BEEF_BREAKFAST = {
  type: 'set_slot',
  position: SLOT_POSITIONS[0],
  choice: { kind: 'dish', recipe_id: 'sn-beef-0' },
};

test('a meal costs the sum of its foods', () => {
  expect(
    getCost(runCommands(createEmptyWeek(6), [BEEF_BREAKFAST], createContext(null))),
  ).toBeCloseTo(5100);
});

test('a generated week is within its budget', () => {
  expect(getCost(generateWeek(createContext(18_000)))).toBeLessThanOrEqual(18_000);
});

test('swaps stay within the budget', () => {
  const context = createContext(18_000);
  const swaps = SLOT_POSITIONS.map((position) => ({ type: 'swap_slot', position }));
  expect(getCost(runCommands(generateWeek(context), swaps, context))).toBeLessThanOrEqual(18_000);
});

test('the other meals pay for a costly habit', () => {
  const habit = { type: 'add_habit', position: SLOT_POSITIONS[0], repeat: 'weekdays' };
  const week = runCommands(
    createEmptyWeek(),
    [BEEF_BREAKFAST, habit, { type: 'generate' }],
    createContext(28_300),
  );
  expect(listDishes(week).filter(({ id }) => id === 'sn-beef-0')).toHaveLength(5);
  expect(getCost(week)).toBeLessThanOrEqual(28_300);
});

test('a budget that cannot be met is not met with small plates', () => {
  const dishes = listDishes(generateWeek(createContext(1000)));
  expect(dishes.filter(({ id }) => id.includes('tiny')).length).toBeLessThan(7);
});

test('a saving is what its command saves', () => {
  const context = createContext(null);
  const week = runCommands(createEmptyWeek(), [BEEF_BREAKFAST], context);
  const [saving] = listSlotSavings(week, week.slots[0], context);
  expect(getCost(week) - getCost(runCommands(week, [saving.command], context))).toBeCloseTo(
    saving.amount,
  );
});

const getRicePrice = (...payments) => {
  const entries = payments.map(([country, per_kilogram], index) => ({
    user_id: `member-${index}`,
    updated_at: index,
    content: { kind: 'price', key: 'rice', country, per_kilogram },
  }));
  return createPriceList('SN', COUNTRY_PRICES, mergeEntries(entries)).get('rice').perKilogram;
};

test('the household’s latest price wins', () => {
  expect(getRicePrice(['SN', 700], ['SN', 650])).toBe(650);
});

test('a price paid in another country is ignored', () => {
  expect(getRicePrice(['FR', 2])).toBe(500);
});

test('a forgotten price gives way to the estimate', () => {
  expect(getRicePrice(['SN', 700], ['SN', null])).toBe(500);
});
