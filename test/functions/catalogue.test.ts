import { randomUUID } from 'node:crypto';
import { getShardId } from '@calebasse/core';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { readCatalogue } from '../../functions/src/storage/catalogue-index';
import { getCollection } from '../../functions/src/storage/firebase';
import { readRecipes } from '../../functions/src/storage/recipes';
import { uploadCatalogue } from '../../scripts/catalogue/upload-catalogue';
import { createCook, readCollection } from '../support/backend';
import { createRecipeContent, dictionary } from '../support/fixtures';
import { changeRecipe, storeRecipe } from '../support/recipes';

const loadRecipe = (content) => uploadCatalogue({ dictionary, recipes: [content] }, 'draft');

const loadNewRecipe = async () => {
  const content = createRecipeContent({ meals: [] }, randomUUID());
  await loadRecipe(content);
  return content;
};

const readVersions = async () =>
  (await getCollection('catalogue').doc('manifest').get()).get('versions');

test('the load command keeps drafts out of the index', async () => {
  const { id } = await loadNewRecipe();
  expect((await readCatalogue()).cardsById.has(id)).toBe(false);
});

test('loading again writes nothing', async () => {
  expect(await loadRecipe(await loadNewRecipe())).toEqual([]);
});

test('loading updates a draft that no editor has touched', async () => {
  const content = await loadNewRecipe();
  expect(await loadRecipe({ ...content, total_minutes: 55 })).toEqual([content.id]);
});

test('loading never overwrites an editor’s change', async () => {
  const content = await loadNewRecipe();
  await changeRecipe(content.id, { total_minutes: 99 });
  await getCollection('recipes').doc(content.id).update({ edited_by: 'editor' });
  await loadRecipe(content);
  expect((await readRecipes([content.id])).get(content.id).recipe.total_minutes).toBe(99);
});

test('changing a recipe changes only its own shard', async () => {
  const { id } = await storeRecipe();
  const previousVersions = await readVersions();
  await changeRecipe(id, { total_minutes: 99 });
  const changedIds = Object.entries(await readVersions())
    .filter(([partId, version]) => version !== previousVersions[partId])
    .map(([partId]) => partId);
  expect(changedIds).toEqual([getShardId(id)]);
});

test('a removed step leaves the steps subcollection', async () => {
  const { id, steps } = await storeRecipe();
  await changeRecipe(id, { steps: steps.slice(1) });
  expect(await readCollection(`recipes/${id}/steps`)).toEqual({
    '00': { ...steps[1], recipe_id: id, position: 0 },
  });
});

test('popularity counts each view once, however often it is refreshed', async () => {
  const [cook, { id }] = [await createCook(), await storeRecipe()];
  for (const user_id of ['first', 'second']) {
    await getCollection('views').add({ user_id, recipe_id: id, at: FieldValue.serverTimestamp() });
    await getCollection('popularity').doc('ranking').set({ refreshed_at: 0 }, { merge: true });
    await cook.call('getPopularity');
  }
  expect((await cook.call('getPopularity')).ranking).toContainEqual({
    recipe_id: id,
    view_count: 2,
  });
});
