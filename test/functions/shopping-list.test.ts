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

test('an item forgets the meals that no longer need it', async () => {
  const { cook } = await planBeef();
  await planRecipe(cook, (await storeRecipe({ ingredients: ['200 g beef'] })).id, 1, 'lunch');
  await rebuildItems(cook);
  await cook.call('swapSlot', { plan_id: cook.planId, day: 0, meal: 'lunch' });
  expect((await rebuildItems(cook)).beef_g.uses).toEqual({ '1_lunch': 200 });
});

test('a rebuild keeps an item’s `checked` when its quantity changes', async () => {
  const { cook } = await planBeef();
  await getCollection(`plans/${cook.planId}/items`).doc('beef_g').update({ checked: true });
  await getCollection(`plans/${cook.planId}/slots`).doc('0_lunch').update({ servings: 6 });
  expect((await rebuildItems(cook)).beef_g.checked).toBe(true);
});

test('an item that was bought while off the list comes back checked', async () => {
  const { cook, recipe } = await planBeef();
  await cook.call('swapSlot', { plan_id: cook.planId, day: 0, meal: 'lunch' });
  await rebuildItems(cook);
  await getCollection(`plans/${cook.planId}/purchases`).add({
    user_id: cook.userId,
    updated_at: 1,
    content: { kind: 'purchase', item_id: 'beef_g', quantities: { 0: 500 } },
  });
  await planRecipe(cook, recipe.id, 0, 'lunch');
  expect((await rebuildItems(cook)).beef_g.checked).toBe(true);
});
