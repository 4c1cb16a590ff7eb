import { expect, test } from 'vitest';
import { createCard, createRecipe, createSlot } from '../../../../test/support/fixtures';
import { createKitchen } from '../../../../test/support/weeks';
import { toRecipeCard } from '../../schemas/recipe';
import { buildShoppingList, getListSignature } from '../build-list';

const getQuantities = (recipeFiles) => {
  const recipes = recipeFiles.map((fields, index) => createRecipe(fields, `dish-${index}`));
  const slots = recipes.map((recipe, day) => createSlot(toRecipeCard(recipe), { day }));
  const items = buildShoppingList(slots, createKitchen(recipes));
  return Object.fromEntries(items.map(({ id, quantity }) => [id, quantity]));
};

const sumLines = (...lines) => getQuantities(lines.map((line) => ({ ingredients: [line] })));

test('quantities follow the slot’s servings', () => {
  expect(getQuantities([{ servings: 2, ingredients: ['300 g rice'] }])).toEqual({ rice_g: 600 });
});

test.each([
  { lines: ['6 egg'], expected: { egg_piece: 6 } },
  { lines: ['2 egg', '1 egg', '4 egg'], expected: { egg_piece: 7 } },
  { lines: ['2 onion', '3 onion'], expected: { onion_piece: 5 } },
  { lines: ['salt', 'salt', 'salt'], expected: { salt_g: null } },
  { lines: ['1.5 kg rice', '300 g rice'], expected: { rice_g: 1800 } },
  { lines: ['2 tbsp vegetable_oil', '0.1 l vegetable_oil'], expected: { vegetable_oil_ml: 130 } },
  { lines: ['125 g rice', '125 g rice', '125 g rice'], expected: { rice_g: 375 } },
  { lines: ['1 l water'], expected: {} },
])('$lines sum to $expected', ({ lines, expected }) => {
  expect(sumLines(...lines)).toEqual(expected);
});

const SLOT = createSlot(createCard());
const SETTINGS = ['normal', null];

test.each([
  ['servings', { ...SLOT, servings: 5 }, SETTINGS, 1],
  ['the appetite', SLOT, ['large', null], 1],
  ['the shopping country', SLOT, ['normal', 'SN'], 1],
  ['a revision', SLOT, SETTINGS, 2],
  ['a retirement', SLOT, SETTINGS, undefined],
])('the signature changes with %s', (_cause, slot, settings, revision) => {
  expect(getListSignature([slot], settings, () => revision)).not.toBe(
    getListSignature([SLOT], SETTINGS, () => 1),
  );
});
