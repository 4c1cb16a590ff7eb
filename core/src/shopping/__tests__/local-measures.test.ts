import { expect, test } from 'vitest';
import { createRecipe, createSlot, dictionary } from '../../../../test/support/fixtures';
import { createList } from '../../../../test/support/list';
import { deriveFamilyRecipe, toFamilyDraft } from '../../family-recipe';
import { toRecipeCard } from '../../schemas/recipe';
import { decodeAmounts, encodeAmounts } from '../../week/recipe-amounts';
import { buildShoppingList } from '../build-list';

/** The rows for a recipe written for four and planned for six. */
const listRowsFor = (text) => {
  const ingredients = [{ key: null, quantity: null, unit: 'piece', text }];
  const recipe = deriveFamilyRecipe(
    { ...toFamilyDraft(createRecipe(), 'own-1', 'fr'), ingredients },
    dictionary,
    1,
  );
  const recipesById = new Map([[recipe.id, decodeAmounts(encodeAmounts(recipe))]]);
  const slot = createSlot(toRecipeCard(recipe), { servings: 6 });
  return createList(
    buildShoppingList([slot], { recipesById, appetite: 'normal', dictionary }),
  ).getRows();
};

test('a market measure scales, and is asked for whole', () => {
  expect(listRowsFor('1 tas de gombo')).toMatchObject([
    { key: 'okra', quantity: 1.5, sale: { quantity: 2, unit: 'heap' } },
  ]);
});

test('a kitchen measure is shown only as what is needed', () => {
  expect(listRowsFor('2 cooking spoons palm oil')).toMatchObject([
    { quantity: 3, unit: 'cooking_spoon', sale: null },
  ]);
});

test('an unknown food keeps its local measure', () => {
  expect(listRowsFor('2 verres de zamnè')).toMatchObject([
    { key: null, quantity: 3, unit: 'glass' },
  ]);
});
