import { ingredientSchema } from '@calebasse/core';
import { EDITOR_ENTRY_SOURCE } from '@calebasse/core/editor';
import { expect, test } from 'vitest';
import { readCatalogue } from '../../functions/src/storage/catalogue-index';
import { getCollection } from '../../functions/src/storage/firebase';
import firstReleaseRecipe from '../../scripts/__tests__/first-release-recipe.json';
import { readCatalogue as readFiles } from '../../scripts/catalogue/read-catalogue';
import { uploadCatalogue } from '../../scripts/catalogue/upload-catalogue';
import { createDraft, createUniqueWord } from '../support/drafts';
import { createEditor, readStoredRecipe, saveChanges } from '../support/editor';
import { dictionary } from '../support/fixtures';

const editor = await createEditor();

const loadRecipes = (recipes, options) =>
  uploadCatalogue({ dictionary, recipes }, 'draft', options);

const changeStatus = async (action, { id }) => {
  const { revision } = await readStoredRecipe(id);
  await editor.call('changeRecipeStatus', { action, recipes: [{ id, revision }] });
};

const loadAndVerify = async (changes = {}) => {
  const file = createDraft(changes);
  await loadRecipes([file]);
  await changeStatus('verify', file);
  return file;
};

const readCard = async ({ id }) => (await readCatalogue()).cardsById.get(id);

test('a new recipe stays out of the index', async () => {
  const file = createDraft();
  await loadRecipes([file]);
  expect(await readCard(file)).toBeUndefined();
});

test('loading again changes nothing', async () => {
  const file = await loadAndVerify();
  expect((await loadRecipes([file])).plan.get(file.id).outcome).toBe('unchanged');
});

test('a dry run reports a change without writing it', async () => {
  const file = createDraft();
  const { plan } = await loadRecipes([file], { isDryRun: true });
  expect([plan.get(file.id).outcome, await readStoredRecipe(file.id)]).toEqual([
    'created',
    undefined,
  ]);
});

test('a recipe that an editor verified gets new facts in the index', async () => {
  const file = await loadAndVerify();
  await loadRecipes([{ ...file, frequency: 'everyday' }]);
  expect((await readCard(file)).frequency).toBe('everyday');
});

test('an editor’s change is kept beside the new facts', async () => {
  const file = await loadAndVerify();
  await saveChanges(editor, await readStoredRecipe(file.id), { total_minutes: 99 });
  await loadRecipes([{ ...file, total_minutes: 55, frequency: 'everyday' }]);
  expect(await readCard(file)).toMatchObject({ total_minutes: 99, frequency: 'everyday' });
});

test('a verified recipe gets no link to a new draft', async () => {
  const [file, side] = [await loadAndVerify(), createDraft({ dish_type: 'side' })];
  await loadRecipes([{ ...file, pairing_ids: [side.id, 'ci-alloco'] }, side]);
  expect((await readStoredRecipe(file.id)).pairing_ids).toEqual(['ci-alloco']);
});

test('a retired side leaves the cards that link to it', async () => {
  const side = await loadAndVerify({ dish_type: 'side' });
  const file = await loadAndVerify({ pairing_ids: [side.id, 'ci-alloco'] });
  await changeStatus('retire', side);
  expect((await readCard(file)).pairing_ids).toEqual(['ci-alloco']);
});

test('a file that replaces an editor’s dictionary entry is reported', async () => {
  const key = createUniqueWord();
  const nutrients = { source: EDITOR_ENTRY_SOURCE, kcal: 0, protein: 0, fat: 0, carbohydrate: 0 };
  const fields = { key, name: { fr: key, en: key }, category: 'other', unit: 'g', nutrients };
  const ingredient = ingredientSchema.parse(fields);
  await editor.call('addIngredient', { ingredient });
  const ingredients = [...dictionary.ingredients, ingredient];
  const files = { dictionary: { ...dictionary, ingredients }, recipes: [] };
  expect((await uploadCatalogue(files, 'draft', { isDryRun: true })).replacedKeys).toEqual([key]);
});

test('a recipe that was verified under the first release gets today’s file', async () => {
  const file = readFiles().recipes.find(({ id }) => id === firstReleaseRecipe.id);
  await getCollection('recipes')
    .doc(file.id)
    .update({
      json: JSON.stringify(firstReleaseRecipe),
      edited_by: 'editor',
      loaded_digests: null,
    });
  await loadRecipes([file]);
  expect(await readStoredRecipe(file.id)).toMatchObject({ ...file, status: 'verified' });
});
