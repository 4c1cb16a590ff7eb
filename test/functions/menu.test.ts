import { DIET_FLAGS } from '@calebasse/core';
import { expect, test } from 'vitest';
import { getCollection } from '../../functions/src/storage/firebase';
import {
  changeWeek,
  createCook,
  createCookWithWeek,
  readRecipeIds,
  readSlots,
  WEEK_START,
} from '../support/backend';
import { storeRecipe } from '../support/recipes';

test('all five diet flags still fill the week', async () => {
  const cook = await createCookWithWeek({ diet_flags: DIET_FLAGS });
  expect(await readRecipeIds(cook)).toHaveLength(21);
});

test('simultaneous generations leave one whole plan', async () => {
  const cook = await createCook();
  await Promise.all([1, 2, 3].map(() => cook.call('generateMenu', { week_start: WEEK_START })));
  expect(new Set(await readRecipeIds(cook)).size).toBe(21);
});

test.each([
  ['generateMenu', { week_start: WEEK_START }],
  ['swapSlot', { day: 1, meal: 'dinner' }],
  [
    'changeWeek',
    {
      command: {
        type: 'move_slot',
        position: { day: 1, meal: 'dinner' },
        target: { day: 2, meal: 'dinner' },
      },
    },
  ],
])('a retried %s changes nothing', async (name, fields) => {
  const cook = await createCookWithWeek();
  const request = { ...fields, plan_id: cook.planId, request_id: 'retry' };
  await cook.call(name, request);
  const expectedSlots = await readSlots(cook);
  await cook.call(name, request);
  expect(await readSlots(cook)).toEqual(expectedSlots);
});

test('simultaneous swaps all succeed without a repeat', async () => {
  const cook = await createCookWithWeek();
  const results = await Promise.all(
    [0, 1, 2, 3, 4].map((day) =>
      cook.call('swapSlot', { plan_id: cook.planId, day, meal: 'dinner' }),
    ),
  );
  expect(results.map(({ status }) => status)).toEqual(Array(5).fill('swapped'));
  expect(new Set(await readRecipeIds(cook)).size).toBe(21);
});

const setDish = (day, recipe_id) => ({
  type: 'set_slot',
  position: { day, meal: 'lunch' },
  choice: { kind: 'dish', recipe_id },
});

test('of two requests at once for one dish, the second is told of the first', async () => {
  const cook = await createCookWithWeek();
  const { id } = await storeRecipe();
  const results = await Promise.all(
    [0, 1].map((day) =>
      cook.call('changeWeek', { plan_id: cook.planId, command: setDish(day, id) }),
    ),
  );
  expect(results.map(({ status }) => status).sort()).toEqual(['changed', 'needs_confirmation']);
});

test('a swap reports "none" when no dish fits', async () => {
  const cook = await createCookWithWeek();
  await getCollection('profiles')
    .doc(cook.userId)
    .update({ diet_flags: DIET_FLAGS, disliked: ['sel', 'eau', 'gluten', 'oignon', 'lait'] });
  expect(await cook.call('swapSlot', { plan_id: cook.planId, day: 0, meal: 'dinner' })).toEqual({
    status: 'none',
  });
});

test('a draft cannot be put in a slot', async () => {
  const cook = await createCookWithWeek();
  const { id } = await storeRecipe({}, 'draft');
  expect(await changeWeek(cook, setDish(0, id))).toEqual({ status: 'unavailable' });
});

test.each(['swapSlot', 'changeWeek', 'listSavings', 'rebuildList'])(
  '%s refuses another cook’s plan',
  async (name) => {
    const [owner, stranger] = [await createCookWithWeek(), await createCook()];
    const request = {
      plan_id: owner.planId,
      day: 0,
      meal: 'lunch',
      command: setDish(0, 'sn-mafe'),
    };
    await expect(stranger.call(name, request)).rejects.toThrow('permission-denied');
  },
);

test.each(['2027-01-12', '2027-02-30', '1999-01-04', 20270111])(
  'generateMenu refuses week_start %s',
  async (week_start) => {
    const cook = await createCook();
    await expect(cook.call('generateMenu', { week_start })).rejects.toThrow('invalid-argument');
  },
);
