import { getShardId } from '@calebasse/core';
import { execa } from 'execa';
import times from 'lodash/times';
import { expect, test } from 'vitest';
import { readCatalogue } from '../../functions/src/storage/catalogue-index';
import { uploadCatalogue } from '../../scripts/catalogue/upload-catalogue';
import { createCook } from '../support/backend';
import { createDraft, createUniqueWord } from '../support/drafts';
import { createEditor, readStoredRecipe, saveChanges, saveNewRecipe } from '../support/editor';
import { dictionary } from '../support/fixtures';
import { stackConfig } from '../support/stack-config';

const [editor, cook] = await Promise.all([createEditor(), createCook()]);

const isIndexed = async ({ id }) => (await readCatalogue()).cardsById.has(id);

const changeStatus = async (action, ...recipes) =>
  (await editor.call('changeRecipeStatus', { action, recipes })).outcomes;

const listIds = async (request) =>
  (await editor.call('listRecipes', { page_size: 10, ...request })).recipes.map(({ id }) => id);

const createEntry = (changes = {}) => {
  const key = createUniqueWord();
  return {
    ...dictionary.ingredientsByKey.get('cumin'),
    key,
    name: { fr: key, en: key },
    aliases: [],
    local_names: {},
    ...changes,
  };
};

test.each([
  ['listRecipes', { page_size: 1 }],
  ['getRecipe', { recipe_id: 'sn-poulet-yassa' }],
  ['saveRecipe', { recipe: createDraft(), base_revision: 0 }],
  ['changeRecipeStatus', { action: 'verify', recipes: [] }],
  ['findDuplicateRecipes', createDraft()],
  ['addIngredient', { ingredient: createEntry() }],
  ['importRecipes', { content: '{}' }],
  ['exportRecipes', { format: 'csv', recipe_ids: [], locale: 'fr' }],
])('%s refuses a cook', (name, request) =>
  expect(cook.call(name, request)).rejects.toThrow('permission-denied'),
);

test('the role command grants and removes the editor role', async () => {
  const user = await createCook();
  const setRole = (role) =>
    execa({
      preferLocal: true,
    })`tsx scripts/set-role.ts --project ${stackConfig.projectId} ${user.email} ${role}`;
  await setRole('editor');
  await user.call('listRecipes', { page_size: 1 });
  await setRole('cook');
  await expect(user.call('listRecipes', { page_size: 1 })).rejects.toThrow('permission-denied');
});

test('verification records who and when', async () => {
  const startMs = Date.now();
  const { id } = await saveNewRecipe(editor, {}, 'verify');
  const { verified_by, verified_at } = await editor.call('getRecipe', { recipe_id: id });
  expect(verified_by).toBe(editor.email);
  expect(verified_at).toBeGreaterThanOrEqual(startMs);
});

test('a bulk verification reports each recipe’s outcome', async () => {
  const valid = await saveNewRecipe(editor);
  const incomplete = await saveNewRecipe(editor, { country: null });
  const outdated = await saveNewRecipe(editor);
  await saveChanges(editor, outdated, { total_minutes: 50 });
  expect(await changeStatus('verify', valid, incomplete, outdated)).toEqual({
    [valid.id]: 'changed',
    [incomplete.id]: 'failed',
    [outdated.id]: 'conflict',
  });
});

test('ten simultaneous verifications in one shard lose no card', async () => {
  const ids = times(1000, () => `sn-test-${createUniqueWord()}`).filter(
    (id) => getShardId(id) === 'shard_0',
  );
  const recipes = [];
  for (const id of ids.slice(0, 10)) recipes.push(await saveNewRecipe(editor, { id }));
  await Promise.all(recipes.map((recipe) => changeStatus('verify', recipe)));
  expect(await Promise.all(recipes.map(isIndexed))).toEqual(times(10, () => true));
});

test('a failing edit of a verified recipe is not stored', async () => {
  const recipe = await saveNewRecipe(editor, {}, 'verify');
  expect(await saveChanges(editor, recipe, { total_minutes: 5 })).toMatchObject({
    status: 'failed',
    failures: [{ field: 'total_minutes' }],
  });
  expect(await readStoredRecipe(recipe.id)).toEqual(recipe);
});

test('the second of two edits is a conflict and overwrites nothing', async () => {
  const recipe = await saveNewRecipe(editor);
  await saveChanges(editor, recipe, { total_minutes: 50 });
  expect(await saveChanges(editor, recipe, { total_minutes: 60 })).toMatchObject({
    status: 'conflict',
    record: { recipe: { total_minutes: 50 } },
  });
});

test.each([
  [['retire'], 'retired'],
  [['retire', 'restore'], 'verified'],
])('loading corrects a recipe and keeps its status after %j', async (actions, status) => {
  const content = createDraft();
  await uploadCatalogue({ dictionary, recipes: [content] }, 'verified');
  for (const action of actions) await changeStatus(action, await readStoredRecipe(content.id));
  await uploadCatalogue({ dictionary, recipes: [{ ...content, total_minutes: 99 }] }, 'verified');
  expect(await readStoredRecipe(content.id)).toMatchObject({ status, total_minutes: 99 });
});

test('a new dictionary entry gives a recipe its diet tag', async () => {
  const ingredient = createEntry({ contains: ['sesame'] });
  await editor.call('addIngredient', { ingredient });
  const recipe = await saveNewRecipe(editor, {
    ingredients: [{ key: ingredient.key, quantity: 5, unit: 'g' }],
  });
  expect(recipe.diet_tags).toEqual(['sesame']);
});

test('a new dictionary entry inherits its components’ tags', async () => {
  const ingredient = createEntry({ components: ['peanut_paste'] });
  await editor.call('addIngredient', { ingredient });
  const recipe = await saveNewRecipe(editor, {
    ingredients: [{ key: ingredient.key, quantity: 5, unit: 'g' }],
  });
  expect(recipe.diet_tags).toEqual(['peanut']);
});

test('loading a corrected entry updates the tags of an editor’s own recipe', async () => {
  const ingredient = createEntry();
  await editor.call('addIngredient', { ingredient });
  const { id } = await saveNewRecipe(editor, {
    ingredients: [{ key: ingredient.key, quantity: 5, unit: 'g' }],
  });
  const ingredients = [...dictionary.ingredients, { ...ingredient, contains: ['peanut'] }];
  await uploadCatalogue({ dictionary: { ...dictionary, ingredients }, recipes: [] }, 'draft');
  expect((await readStoredRecipe(id)).diet_tags).toEqual(['peanut']);
});

test('an entry cannot take another entry’s name', async () => {
  const { failures } = await editor.call('addIngredient', {
    ingredient: createEntry({ aliases: ['gombo'] }),
  });
  expect(failures).toMatchObject([{ code: 'duplicate_name' }]);
});

test('pages follow each other without a gap or a repeat', async () => {
  const firstPage = await listIds({ country: 'ML', page_size: 5 });
  const secondPage = await listIds({ country: 'ML', page_size: 5, cursor: firstPage.at(-1) });
  expect([...firstPage, ...secondPage]).toEqual(await listIds({ country: 'ML' }));
});

test('search combines with the failed-checks filter', async () => {
  const query = createUniqueWord();
  await saveNewRecipe(editor, { aliases: [query] });
  const failing = await saveNewRecipe(editor, { aliases: [query], country: null });
  expect(await listIds({ query, only_failing: true })).toEqual([failing.id]);
});

test('a renamed recipe is not found by its old title', async () => {
  const recipe = await saveNewRecipe(editor);
  await saveChanges(editor, recipe, { title: createDraft().title });
  expect(await listIds({ query: recipe.title.en })).toEqual([]);
});
