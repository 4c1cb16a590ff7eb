import { getShardId } from '@calebasse/core';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { getCollection } from '../../functions/src/storage/firebase';
import { createCook, readCollection } from '../support/backend';
import { changeRecipe, storeRecipe } from '../support/recipes';

const readVersions = async () =>
  (await getCollection('catalogue').doc('manifest').get()).get('versions');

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
