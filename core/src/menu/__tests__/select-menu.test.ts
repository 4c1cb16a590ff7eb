import fc from 'fast-check';
import countBy from 'lodash/countBy.js';
import { expect, test } from 'vitest';
import { createCard, createMenuContext } from '../../../../test/support/fixtures';
import {
  createEmptyWeek,
  generateWeek,
  listDishes,
  runCommand,
} from '../../../../test/support/weeks';
import { dietArbitrary, recipesArbitrary } from '../../__tests__/arbitraries';
import { MEALS } from '../../schemas/common';
import { toRecipeCard } from '../../schemas/recipe';

const SWAP = { type: 'swap_slot', position: { day: 0, meal: 'lunch' } };

const createCards = (count, meals, country = 'SN') =>
  Array.from({ length: count }, (_, index) =>
    createCard({ meals, minutes: 10 + index }, `${meals.join('-')}-${index}`, country),
  );

const listIds = (week) => listDishes(week).map(({ id }) => id);

test('a light diet gets only light dishes', () => {
  fc.assert(
    fc.property(recipesArbitrary, fc.string(), (recipes, seed) => {
      const context = createMenuContext(recipes.map(toRecipeCard), { diet_flags: ['light'] });
      expect(listDishes(generateWeek(context, seed)).filter((dish) => !dish.is_light)).toEqual([]);
    }),
  );
});

test('regenerating never repeats a dish, locked ones included', () => {
  fc.assert(
    fc.property(recipesArbitrary, dietArbitrary, fc.string(), (recipes, diet, seed) => {
      const context = createMenuContext(recipes.map(toRecipeCard), diet);
      const week = generateWeek(context, seed);
      const slots = week.slots.map((slot) => ({ ...slot, locked: slot.day < 3 }));
      const ids = listIds(runCommand({ ...week, slots }, { type: 'generate' }, context).week);
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});

test('a pool with exactly one solution fills all 21 slots with dishes that suit them', () => {
  const context = createMenuContext([
    ...createCards(7, ['breakfast', 'lunch']),
    ...createCards(7, ['lunch', 'dinner']),
    ...createCards(7, ['breakfast']),
  ]);
  fc.assert(
    fc.property(fc.string(), (seed) => {
      const dishes = listDishes(generateWeek(context, seed));
      expect(dishes.filter(({ meal_slots, meal }) => meal_slots.includes(meal))).toHaveLength(21);
    }),
  );
});

test('dishes are reassigned when greedy picks leave a slot with none', () => {
  const context = createMenuContext([
    ...createCards(4, ['lunch']),
    ...createCards(6, ['lunch', 'dinner']),
    ...createCards(4, ['dinner']),
  ]);
  fc.assert(
    fc.property(fc.string(), (seed) => {
      expect(new Set(listIds(generateWeek(context, seed))).size).toBe(14);
    }),
  );
});

test('a slot that cannot be filled says why', () => {
  const { slots } = generateWeek(createMenuContext(createCards(6, ['lunch'])));
  expect(countBy(slots, 'content.reason')).toMatchObject({ all_used: 1, no_match: 14 });
});

test('a country appears at most twice a day when another is available', () => {
  const cards = [...createCards(60, [...MEALS]), ...createCards(21, [...MEALS], 'MA')];
  const dishes = listDishes(generateWeek(createMenuContext(cards)));
  const counts = countBy(dishes, ({ day, country }) => `${day} ${country}`);
  expect(Math.max(...Object.values(counts))).toBe(2);
});

test('weights are 3 for a favourite country, 1 otherwise, plus 1 for a favourite recipe', () => {
  const cards = [...createCards(2, ['lunch']), ...createCards(2, ['lunch'], 'MA')];
  const context = {
    ...createMenuContext(cards),
    favouriteIds: new Set([cards[0].id, cards[2].id]),
  };
  const counts = countBy(
    Array.from({ length: 3000 }, (_, seed) =>
      listIds(runCommand(createEmptyWeek(), SWAP, context, `seed ${seed}`).week),
    ),
  );
  expect(cards.map(({ id }) => Math.round(counts[id] / 300))).toEqual([4, 3, 2, 1]);
});

test('a swap finds nothing when every dish is already in the week', () => {
  const context = createMenuContext(createCards(21, [...MEALS]));
  expect(() => runCommand(generateWeek(context), SWAP, context)).toThrow('none');
});

test('two countries’ recipes for one dish are not both served', () => {
  const [original, ...others] = createCards(7, ['lunch']);
  const twin = { ...createCard({ meals: ['lunch'] }, 'twin', 'ML'), same_dish_id: original.id };
  const context = createMenuContext([original, twin, ...others]);
  fc.assert(
    fc.property(fc.string(), (seed) => {
      const ids = listIds(generateWeek(context, seed));
      expect(ids.filter((id) => id === original.id || id === twin.id)).toHaveLength(1);
    }),
  );
});

const CARDS = ['SN', 'MA', 'ML', 'GH', 'NG'].flatMap((code) => createCards(40, [...MEALS], code));

test('Ramadan plans no lunch', () => {
  const dishes = listDishes(generateWeek(createMenuContext(CARDS, { ramadan: true })));
  expect(countBy(dishes, 'meal')).toEqual({ breakfast: 7, dinner: 7 });
});

const listIftarDinners = (fields) => {
  const soup = {
    ...createCard({}, 'soup'),
    dish_type: 'soup',
    occasions: ['iftar'],
    pairing_ids: ['sn-dates'],
  };
  const cards = [
    soup,
    ...createCards(7, ['dinner'], 'ML'),
    ...createCards(40, ['dinner'], 'SN').map((card) => ({ ...card, ...fields })),
  ];
  const context = createMenuContext(cards, { ramadan: true });
  return Array.from({ length: 10 }, (_, seed) => listDishes(generateWeek(context, `${seed}`)))
    .flat()
    .filter(({ meal }) => meal === 'dinner');
};

test('beside the soup that breaks the fast, a long dinner waits for Friday', () => {
  const longDinners = listIftarDinners({ total_minutes: 120 }).filter(
    ({ total_minutes }) => total_minutes > 60,
  );
  expect(new Set(longDinners.map(({ day }) => day))).toEqual(new Set([4, 5, 6]));
});

test.each([
  ['a breakfast dish', { meal_slots: ['breakfast', 'dinner'] }],
  ['a sandwich', { ingredient_keys: ['baguette', 'egg'] }],
])('in Ramadan, dinner is not %s', (_name, fields) => {
  expect(listIftarDinners(fields).filter(({ country }) => country === 'SN')).toEqual([]);
});

test('a meal’s time limit applies from Monday to Friday only', () => {
  const context = createMenuContext(CARDS, { meal_rules: { dinner: { max_minutes: 15 } } });
  const slowDinners = listDishes(generateWeek(context)).filter(
    ({ meal, total_minutes }) => meal === 'dinner' && total_minutes > 15,
  );
  expect(slowDinners.map(({ day }) => day)).toEqual([5, 6]);
});

test('recent dishes are rarely picked again', () => {
  const recentIds = new Set(CARDS.filter((_card, index) => index % 2 === 0).map(({ id }) => id));
  const context = { ...createMenuContext(CARDS), recentIds };
  const ids = Array.from({ length: 50 }, (_, seed) =>
    listIds(generateWeek(context, `${seed}`)),
  ).flat();
  expect(ids.filter((id) => recentIds.has(id)).length / ids.length).toBeLessThan(0.05);
});
