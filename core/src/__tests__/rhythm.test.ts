import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCard, createMenuContext, dictionary } from '../../../test/support/fixtures';
import { DAYS } from '../calendar';
import { generateSlots, swapSlotDish } from '../menu/plan-slots';
import { applySlotChange } from '../menu/slot-changes';
import { createRandom } from '../random';
import { MEALS } from '../schemas/common';
import { getSlotId, isSamePosition, SLOT_POSITIONS } from '../schemas/plan';
import { toRecipeCard } from '../schemas/recipe';
import { buildShoppingList } from '../shopping/build-list';
import { dietArbitrary, FORBIDDEN_KEYS, recipesArbitrary } from './arbitraries';

const positionArbitrary = fc.constantFrom(...SLOT_POSITIONS);

const rhythmArbitrary = fc.record({
  skipped_slots: fc.subarray(SLOT_POSITIONS.map(getSlotId), { maxLength: 8 }),
  weekday_max_minutes: fc.constantFrom(null, 30, 60),
  mostly_favourites: fc.boolean(),
  short_list: fc.boolean(),
  ramadan: fc.boolean(),
  avoided_tags: fc.subarray(['egg', 'gluten']),
  household_size: fc.integer({ min: 1, max: 12 }),
});

const changeArbitrary = fc.record({
  kind: fc.constantFrom(
    'swap',
    'regenerate',
    'empty',
    'text',
    'leftovers',
    'leftovers',
    'leftovers',
    'move',
  ),
  position: positionArbitrary,
  source: positionArbitrary,
  target: positionArbitrary,
  text: fc.constant('Eating out'),
});

/** A week generated with any settings, then changed in any way. */
const weekArbitrary = fc
  .tuple(
    recipesArbitrary,
    dietArbitrary,
    rhythmArbitrary,
    fc.array(changeArbitrary, { maxLength: 40, size: 'max' }),
  )
  .map(([recipes, diet, rhythm, changes]) => {
    const context = createMenuContext(recipes.map(toRecipeCard), { ...diet, ...rhythm });
    const random = createRandom('week');
    const applyChange = (slots, change) => {
      if (change.kind === 'regenerate') return generateSlots(slots, context, random);
      if (change.kind !== 'swap') return applySlotChange(slots, change.position, change) ?? slots;
      return slots.map(
        (slot) =>
          (isSamePosition(slot, change.position) && swapSlotDish(slot, slots, context, random)) ||
          slot,
      );
    };
    return {
      recipes,
      preferences: context.preferences,
      slots: changes.reduce(applyChange, generateSlots([], context, random)),
    };
  });

test('no mix of settings and changes breaks the diet', () => {
  fc.assert(
    fc.property(weekArbitrary, ({ slots, preferences: { diet_flags, disliked, avoided_tags } }) => {
      const forbiddenKeys = [...diet_flags, ...disliked, ...avoided_tags].flatMap(
        (name) => FORBIDDEN_KEYS[name],
      );
      expect(
        slots
          .flatMap(({ card }) => card?.ingredient_keys ?? [])
          .filter((key) => forbiddenKeys.includes(key)),
      ).toEqual([]);
    }),
  );
});

test('the list always equals the sum of what is eaten, leftovers included', () => {
  fc.assert(
    fc.property(weekArbitrary, ({ slots, recipes }) => {
      const recipesById = new Map(recipes.map((recipe) => [recipe.id, recipe]));
      let expectedGrams = 0;
      for (const slot of slots) {
        const recipe = recipesById.get(
          slots.find((other) => isSamePosition(other, slot.leftovers_of ?? slot)).recipe_id,
        );
        const riceLine = recipe?.ingredients.find(({ key }) => key === 'rice');
        if (riceLine) expectedGrams += (riceLine.quantity * slot.servings) / recipe.base_servings;
      }
      const rice = buildShoppingList(slots, recipesById, dictionary).find(
        ({ key }) => key === 'rice',
      );
      expect(rice?.quantity ?? 0).toBeCloseTo(expectedGrams);
    }),
  );
});

const CARDS = ['SN', 'MA', 'ML', 'GH', 'NG'].flatMap((country) =>
  Array.from({ length: 40 }, (_, index) =>
    createCard({ meals: [...MEALS], minutes: 10 + 2 * index }, `dish-${index}`, country),
  ),
);

const generateWeek = (rhythm = {}) =>
  generateSlots([], createMenuContext(CARDS, rhythm), createRandom('seed'));

test('Ramadan plans no lunch', () => {
  expect(
    generateWeek({ ramadan: true })
      .filter(({ card }) => !card)
      .map(({ meal }) => meal),
  ).toEqual(Array(7).fill('lunch'));
});

test('the time limit applies from Monday to Friday only', () => {
  const slowDays = generateWeek({ weekday_max_minutes: 20 })
    .filter(({ card }) => card.total_minutes > 20)
    .map(({ day }) => day);
  expect(new Set(slowDays)).toEqual(new Set([5, 6]));
});

test('"Mostly my countries" gives at least two favourites every day', () => {
  const slots = generateWeek({ mostly_favourites: true }).filter(
    ({ card }) => card.country === 'SN',
  );
  expect(DAYS.filter((day) => slots.filter((slot) => slot.day === day).length < 2)).toEqual([]);
});

test('recent dishes are rarely picked again', () => {
  const recentIds = new Set(CARDS.filter((_card, index) => index % 2 === 0).map(({ id }) => id));
  const random = createRandom('seed');
  const slots = Array.from({ length: 50 }, () =>
    generateSlots([], { ...createMenuContext(CARDS), recentIds }, random),
  ).flat();
  expect(
    slots.filter(({ recipe_id }) => recentIds.has(recipe_id)).length / slots.length,
  ).toBeLessThan(0.05);
});

const MONDAY = { day: 0, meal: 'dinner' };
const TUESDAY = { day: 1, meal: 'lunch' };
const findSlot = (slots, position) => slots.find((slot) => isSamePosition(slot, position));
const planLeftovers = (position = TUESDAY) =>
  applySlotChange(generateWeek(), position, { kind: 'leftovers', source: MONDAY });

test.each([{ day: 0, meal: 'lunch' }, MONDAY, { day: 3, meal: 'breakfast' }])(
  'Monday dinner cannot supply leftovers to %j',
  (position) => {
    expect(planLeftovers(position)).toBeNull();
  },
);

test('emptying a slot empties its leftovers', () => {
  expect(
    findSlot(applySlotChange(planLeftovers(), MONDAY, { kind: 'empty' }), TUESDAY).leftovers_of,
  ).toBeNull();
});

test('leftovers follow a dish that moves', () => {
  const target = { day: 0, meal: 'lunch' };
  expect(
    findSlot(applySlotChange(planLeftovers(), MONDAY, { kind: 'move', target }), TUESDAY)
      .leftovers_of,
  ).toEqual(target);
});

test('a dish cannot move past its leftovers', () => {
  expect(
    applySlotChange(planLeftovers(), MONDAY, { kind: 'move', target: { day: 4, meal: 'lunch' } }),
  ).toBeNull();
});

test('free text survives regeneration', () => {
  const slots = applySlotChange(generateWeek(), MONDAY, { kind: 'text', text: 'Eating out' });
  expect(
    findSlot(generateSlots(slots, createMenuContext(CARDS), createRandom('again')), MONDAY).text,
  ).toBe('Eating out');
});
