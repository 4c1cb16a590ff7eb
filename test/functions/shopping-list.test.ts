import { FieldValue } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { getCollection } from '../../functions/src/storage/firebase';
import { createCookWithWeek, planRecipe, readItems } from '../support/backend';
import { changeRecipe, storeRecipe } from '../support/recipes';

/** The cook is vegetarian, so the only beef on the list comes from this one recipe. */
const planBeef = async () => {
  const cook = await createCookWithWeek({ diet_flags: ['vegetarian'] });
  const recipe = await storeRecipe({ ingredients: ['500 g beef'] });
  await planRecipe(cook, recipe.id, 0, 'lunch');
  await rebuildItems(cook);
  return { cook, recipe };
};

const rebuildItems = async (cook) => {
  await cook.call('rebuildList', { plan_id: cook.planId });
  return readItems(cook);
};

test('rebuilding an unchanged list writes no item', async () => {
  const cook = await createCookWithWeek();
  const expectedItems = await readItems(cook);
  expect(await rebuildItems(cook)).toEqual(expectedItems);
});

test('the list follows a slot’s servings', async () => {
  const { cook } = await planBeef();
  await getCollection(`plans/${cook.planId}/slots`).doc('0_lunch').update({ servings: 6 });
  expect((await rebuildItems(cook)).beef_g.quantity).toBe(750);
});

test('a retired recipe’s ingredients leave the list', async () => {
  const { cook, recipe } = await planBeef();
  await changeRecipe(recipe.id, { status: 'retired' });
  expect(await rebuildItems(cook)).not.toHaveProperty('beef_g');
});

test('a tick comes back with its item when a swap is undone', async () => {
  const { cook, recipe } = await planBeef();
  await getCollection(`plans/${cook.planId}/items`).doc('beef_g').update({ checked: true });
  await cook.call('swapSlot', { plan_id: cook.planId, day: 0, meal: 'lunch' });
  await rebuildItems(cook);
  await planRecipe(cook, recipe.id, 0, 'lunch');
  expect((await rebuildItems(cook)).beef_g.checked).toBe(true);
});

test('a week stored without the optional fields is rebuilt with its ticks', async () => {
  const { cook } = await planBeef();
  const plan = getCollection('plans').doc(cook.planId);
  const omitFields = (...names) =>
    Object.fromEntries(names.map((name) => [name, FieldValue.delete()]));
  await plan.update({ ...omitFields('ramadan', 'removed_marks'), 'item_hashes.beef_g': 1 });
  await plan.collection('slots').doc('0_lunch').update(omitFields('text', 'leftovers_of'));
  await plan
    .collection('items')
    .doc('beef_g')
    .update({ ...omitFields('uses', 'hash', 'checked_by_day'), checked: true });
  expect((await rebuildItems(cook)).beef_g).toMatchObject({
    checked: true,
    uses: { '0_lunch': 500 },
  });
});
