import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCard, createMenuContext, createSlot } from '../../../test/support/fixtures';
import { DAYS } from '../calendar';
import { generateSlots, swapSlotDish } from '../menu/plan-slots';
import { createRandom } from '../random';
import { MEALS } from '../schemas/common';
import { toRecipeCard } from '../schemas/recipe';
import { dietArbitrary, FORBIDDEN_KEYS, recipesArbitrary } from './arbitraries';

const createCards = (count, meals, country = 'SN') =>
  Array.from({ length: count }, (_, index) =>
    createCard({ meals }, `${meals.join('-')}-${index}`, country),
  );

const listIds = (slots) => slots.flatMap(({ recipe_id }) => recipe_id ?? []);

test('a menu never breaks the diet', () => {
  fc.assert(
    fc.property(recipesArbitrary, dietArbitrary, fc.string(), (recipes, diet, seed) => {
      const slots = generateSlots(
        [],
        createMenuContext(recipes.map(toRecipeCard), diet),
        createRandom(seed),
      );
      const forbiddenKeys = [...diet.diet_flags, ...diet.disliked].flatMap(
        (name) => FORBIDDEN_KEYS[name],
      );
      for (const card of slots.flatMap((slot) => slot.card ?? [])) {
        expect(card.ingredient_keys.filter((key) => forbiddenKeys.includes(key))).toEqual([]);
        expect(card.is_light || !diet.diet_flags.includes('light')).toBe(true);
      }
    }),
  );
});

test('regenerating never repeats a dish, locked ones included', () => {
  fc.assert(
    fc.property(recipesArbitrary, fc.string(), (recipes, seed) => {
      const context = createMenuContext(recipes.map(toRecipeCard));
      const random = createRandom(seed);
      const slots = generateSlots([], context, random).map((slot) => ({
        ...slot,
        locked: slot.day < 3,
      }));
      const ids = listIds(generateSlots(slots, context, random));
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});

test('a pool with exactly one solution fills all 21 slots with dishes that suit them', () => {
  const cards = [
    ...createCards(7, ['breakfast', 'lunch']),
    ...createCards(7, ['lunch', 'dinner']),
    ...createCards(7, ['breakfast']),
  ];
  fc.assert(
    fc.property(fc.string(), (seed) => {
      const slots = generateSlots([], createMenuContext(cards), createRandom(seed));
      expect(slots.filter(({ card, meal }) => card?.meal_slots.includes(meal))).toHaveLength(21);
    }),
  );
});

test('dishes are reassigned when greedy picks leave a slot with none', () => {
  const cards = [
    ...createCards(4, ['lunch']),
    ...createCards(6, ['lunch', 'dinner']),
    ...createCards(4, ['dinner']),
  ];
  fc.assert(
    fc.property(fc.string(), (seed) => {
      expect(
        new Set(listIds(generateSlots([], createMenuContext(cards), createRandom(seed)))).size,
      ).toBe(14);
    }),
  );
});

test('a slot that cannot be filled says why', () => {
  const slots = generateSlots(
    [],
    createMenuContext(createCards(6, ['lunch'])),
    createRandom('seed'),
  );
  expect(slots.filter(({ empty_reason }) => empty_reason === 'all_used')).toHaveLength(1);
  expect(slots.filter(({ empty_reason }) => empty_reason === 'no_match')).toHaveLength(14);
});

test('a country appears at most twice a day when another is available', () => {
  const cards = [...createCards(60, [...MEALS]), ...createCards(21, [...MEALS], 'MA')];
  const slots = generateSlots([], createMenuContext(cards), createRandom('seed'));
  for (const day of DAYS) {
    expect(
      new Set(slots.filter((slot) => slot.day === day).map(({ card }) => card.country)).size,
    ).toBe(2);
  }
});

test('weights are 3 for a favourite country, 1 otherwise, plus 1 for a favourite recipe', () => {
  const cards = [...createCards(2, ['lunch']), ...createCards(2, ['lunch'], 'MA')];
  const context = {
    ...createMenuContext(cards),
    favouriteIds: new Set([cards[0].id, cards[2].id]),
  };
  const random = createRandom('seed');
  const pickedIds = listIds(
    Array.from({ length: 3000 }, () => swapSlotDish(createSlot(), [], context, random)),
  );
  const tenths = cards.map(({ id }) =>
    Math.round(pickedIds.filter((pickedId) => pickedId === id).length / 300),
  );
  expect(tenths).toEqual([4, 3, 2, 1]);
});

test('a swap finds nothing when every dish is already in the week', () => {
  const context = createMenuContext(createCards(21, [...MEALS]));
  const slots = generateSlots([], context, createRandom('seed'));
  expect(swapSlotDish(slots[0], slots, context, createRandom('seed'))).toBeNull();
});
