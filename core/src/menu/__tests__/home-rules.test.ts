import countBy from 'lodash/countBy.js';
import mean from 'lodash/mean.js';
import { expect, test } from 'vitest';
import { createCard, createMenuContext } from '../../../../test/support/fixtures';
import { generateWeek, listDishes } from '../../../../test/support/weeks';
import { profileSchema } from '../../schemas/profile';

const createCards = (count, name, country, fields = {}) =>
  Array.from({ length: count }, (_, index) => ({
    ...createCard({}, `${name}-${index}`, country),
    frequency: 'everyday',
    ...fields,
  }));

const CARDS = [
  ...createCards(4, 'coffee', 'SN', { meal_slots: ['breakfast'], total_minutes: 10 }),
  ...createCards(10, 'porridge', 'SN', { meal_slots: ['breakfast'], total_minutes: 50 }),
  ...createCards(30, 'quick', 'SN'),
  ...createCards(30, 'long', 'SN', { total_minutes: 120 }),
  ...createCards(20, 'feast', 'SN', { is_festive: true, frequency: 'sometimes' }),
  ...createCards(30, 'neighbour', 'ML'),
  ...createCards(30, 'distant', 'ZA'),
  ...createCards(30, 'exotic', 'MA', { ingredient_keys: ['rice', 'saffron'] }),
];

const generateWeeks = (profileFields = {}, contextFields = {}, cards = CARDS) => {
  const context = {
    ...createMenuContext(cards, { menu_style: 'home', ...profileFields }),
    ...contextFields,
  };
  return Array.from({ length: 20 }, (_, seed) => listDishes(generateWeek(context, `${seed}`)));
};

const countDishes = (weeks, predicate) => weeks.map((dishes) => dishes.filter(predicate).length);

const WEEKS = generateWeeks();

test.each([0, 2, 4])('a week has the %i discoveries that were asked for', (discovery_count) => {
  const counts = countDishes(generateWeeks({ discovery_count }), ({ country }) => country !== 'SN');
  expect(new Set(counts)).toEqual(new Set([discovery_count]));
});

test('a recent discovery does not return while there are others', () => {
  const recentIds = new Set(CARDS.filter(({ country }) => country === 'ML').map(({ id }) => id));
  expect(
    generateWeeks({}, { recentIds })
      .flat()
      .filter(({ id }) => recentIds.has(id)),
  ).toEqual([]);
});

test('a discovery needs nothing that her kitchen does not use', () => {
  expect(WEEKS.flat().filter(({ country }) => country === 'MA')).toEqual([]);
});

test('weekday breakfasts take 30 minutes or less', () => {
  const breakfasts = WEEKS.flat().filter(({ day, meal }) => meal === 'breakfast' && day < 5);
  expect(countBy(breakfasts, 'total_minutes')).toEqual({ 10: 5 * WEEKS.length });
});

test('a day has at most one long dish', () => {
  const counts = WEEKS.flatMap((dishes) =>
    Object.values(
      countBy(
        dishes.filter(({ total_minutes }) => total_minutes > 60),
        'day',
      ),
    ),
  );
  expect(Math.max(...counts)).toBe(1);
});

test('feast dishes wait for Friday', () => {
  const days = WEEKS.flat()
    .filter(({ is_festive }) => is_festive)
    .map(({ day }) => day);
  expect(Math.min(...days)).toBe(4);
});

test('ten hearts bring back at least five of those dishes a week', () => {
  const favouriteIds = new Set(createCards(10, 'quick', 'SN').map(({ id }) => id));
  const counts = countDishes(generateWeeks({}, { favouriteIds }), ({ id }) => favouriteIds.has(id));
  expect(mean(counts)).toBeGreaterThanOrEqual(5);
});

const createFoodKeys = (count) => Array.from({ length: count }, (_, index) => `food_${index}`);

/** Everyday dishes that share their foods, and one that needs 20 others. */
const createCardsWithRichDish = (fields) => [
  ...createCards(4, 'coffee', 'SN', { meal_slots: ['breakfast'], total_minutes: 10 }),
  ...createCards(40, 'quick', 'SN', { ingredient_keys: createFoodKeys(30).slice(20) }),
  ...createCards(1, 'rich', 'SN', { ingredient_keys: createFoodKeys(20), ...fields }),
];

test('a signature dish from home comes back most weeks, despite its many foods', () => {
  const id = 'sn-thieboudienne';
  const weeks = generateWeeks({}, {}, createCardsWithRichDish({ id }));
  expect(mean(countDishes(weeks, (dish) => dish.id === id))).toBeGreaterThan(0.5);
});

test('a recent everyday dish that is also served at feasts comes back before other recent dishes', () => {
  const cards = [
    ...CARDS.filter(({ id }) => /coffee|quick/.test(id)),
    ...createCards(30, 'classic', 'SN', { is_festive: true }),
  ];
  const weeks = generateWeeks({}, { recentIds: new Set(cards.map(({ id }) => id)) }, cards);
  expect(mean(countDishes(weeks, ({ is_festive }) => is_festive))).toBeGreaterThan(9);
});

test('a hearted feast dish from abroad comes back most weeks, despite its many foods', () => {
  const cards = createCardsWithRichDish({
    id: 'ma-rich',
    country: 'MA',
    is_festive: true,
    frequency: 'sometimes',
  });
  const weeks = generateWeeks({}, { favouriteIds: new Set(['ma-rich']) }, cards);
  expect(mean(countDishes(weeks, ({ id }) => id === 'ma-rich'))).toBeGreaterThan(0.5);
});

test('a soup with a starch is drawn more often than another main', () => {
  const starch_part = {
    side_id: 'ng-eba',
    dish_title: { fr: 'Sauce', en: 'Soup' },
    alternative_ids: [],
  };
  const cards = [
    ...CARDS.filter(({ id }) => /coffee|quick/.test(id)),
    ...createCards(30, 'soup', 'SN', { dish_type: 'soup', starch_part }),
  ];
  const counts = countDishes(generateWeeks({}, {}, cards), ({ dish_type }) => dish_type === 'soup');
  expect(mean(counts)).toBeGreaterThan(9);
});

test('a discovery is seldom a plain dish', () => {
  const ingredient_keys = createFoodKeys(11);
  const cards = [
    ...createCards(40, 'own', 'SN', { ingredient_keys }),
    ...createCards(10, 'full', 'ML', { ingredient_keys }),
    ...createCards(10, 'plain', 'ML', { ingredient_keys: createFoodKeys(5) }),
  ];
  const counts = countDishes(generateWeeks({}, {}, cards), ({ id }) => id.includes('plain'));
  expect(mean(counts)).toBeLessThan(0.6);
});

test('eggs at breakfast make eggs rarer at lunch and dinner', () => {
  const countEggMains = (breakfastKeys) => {
    const cards = [
      ...createCards(4, 'morning', 'SN', {
        meal_slots: ['breakfast'],
        total_minutes: 10,
        ingredient_keys: breakfastKeys,
      }),
      ...createCards(20, 'egg', 'SN', { ingredient_keys: ['egg'] }),
      ...createCards(20, 'beef', 'SN', { ingredient_keys: ['beef'] }),
      ...createCards(20, 'chicken', 'SN', { ingredient_keys: ['chicken'] }),
    ];
    return mean(countDishes(generateWeeks({}, {}, cards), ({ id }) => id.includes('egg')));
  };
  expect(countEggMains(['egg'])).toBeLessThan(countEggMains(['sugar']) / 4);
});

test('dinner avoids the starch that a meal rule fixes for lunch', () => {
  const cards = [
    ...createCards(40, 'rice', 'SN'),
    ...createCards(8, 'yam', 'SN', { meal_slots: ['dinner'], ingredient_keys: ['yam'] }),
  ];
  const dishes = generateWeeks({ meal_rules: { lunch: { starch: 'rice' } } }, {}, cards).flat();
  expect(dishes.filter(({ meal, id }) => meal === 'dinner' && id.includes('rice'))).toEqual([]);
});

test('family recipes come back', () => {
  const familyCards = createCards(4, 'ours', 'SN').map((card) => ({
    ...card,
    id: `own-${card.id}`,
  }));
  const counts = countDishes(generateWeeks({}, { familyCards }), ({ id }) => id.startsWith('own-'));
  expect(mean(counts)).toBeGreaterThan(1.5);
});

test('a thin country borrows from its neighbours only', () => {
  const cards = CARDS.filter(({ id }) => !/quick|long/.test(id));
  const dishes = generateWeeks({ discovery_count: 0 }, {}, cards).flat();
  expect(new Set(dishes.map(({ country }) => country))).toEqual(new Set(['SN', 'ML']));
});

test('a stored "Mostly my countries" opens as the home style', () => {
  const stored = { household_size: 4, favourite_countries: ['SN'], mostly_favourites: true };
  expect(profileSchema.parse(stored).menu_style).toBe('home');
});

test('a stored weekday time limit opens as a limit on each meal', () => {
  const stored = { household_size: 4, favourite_countries: ['SN'], weekday_max_minutes: 45 };
  expect(Object.values(profileSchema.parse(stored).meal_rules)).toEqual(
    Array(3).fill({ max_minutes: 45 }),
  );
});
