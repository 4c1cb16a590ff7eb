import { expect, test } from 'vitest';
import {
  createCard,
  createRecipe,
  createSlot,
  dictionary,
} from '../../../../test/support/fixtures';
import { buildShoppingList, getListSignature } from '../build-list';

const getQuantities = (recipeFiles, slotServings = 4) => {
  const recipes = recipeFiles.map((fields, index) => createRecipe(fields, `dish-${index}`));
  const slots = recipes.map(({ id }, day) =>
    createSlot({ day, recipe_id: id, servings: slotServings }),
  );
  const items = buildShoppingList(
    slots,
    new Map(recipes.map((recipe) => [recipe.id, recipe])),
    dictionary,
  );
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

test('the signature changes with servings, a revision and a retirement', () => {
  const card = createCard();
  const slot = createSlot({ recipe_id: card.id, card });
  const signatures = [
    getListSignature([slot], () => 1),
    getListSignature([{ ...slot, servings: 5 }], () => 1),
    getListSignature([slot], () => 2),
    getListSignature([slot], () => undefined),
  ];
  expect(new Set(signatures).size).toBe(4);
});
