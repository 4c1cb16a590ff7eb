import { getEntryCollectionPath, getEntryId } from '@calebasse/core';
import { FieldValue } from 'firebase-admin/firestore';
import sumBy from 'lodash/sumBy.js';
import { expect, test } from 'vitest';
import { getCollection } from '../../functions/src/storage/firebase';
import {
  changeWeek,
  createCookWithWeek,
  planRecipe,
  readCollection,
  readItems,
} from '../support/backend';
import { createHousehold } from '../support/household';

const getEntriesPath = (owner) =>
  getEntryCollectionPath({ owner_id: owner.userId, week_start: null });

const storePaidPrice = (owner, user_id, key, per_kilogram) => {
  const entry = {
    user_id,
    updated_at: Date.now(),
    content: { kind: 'price', key, country: 'SN', per_kilogram },
  };
  return getCollection(getEntriesPath(owner))
    .doc(getEntryId(entry))
    .set({ ...entry, synced_at: FieldValue.serverTimestamp() });
};

const rebuildItems = async (cook) => {
  await cook.call('rebuildList', { plan_id: cook.planId });
  return readItems(cook);
};

const readCost = async (cook) => sumBy(Object.values(await rebuildItems(cook)), 'estimated_cost');

test.each(['discovery', 'home'])(
  'the list of a %s week costs no more than the budget',
  async (menu_style) => {
    const cook = await createCookWithWeek({
      menu_style,
      shopping_country: 'SN',
      weekly_budget: 26_000,
    });
    const cost = await readCost(cook);
    expect(cost).toBeGreaterThan(15_000);
    expect(cost).toBeLessThanOrEqual(26_000);
  },
);

test('items have no cost until the household says where it shops', async () => {
  const items = Object.values(await readItems(await createCookWithWeek()));
  expect(new Set(items.map(({ estimated_cost }) => estimated_cost))).toEqual(new Set([null]));
});

test('a member’s price replaces the estimate', async () => {
  const { owner, member } = await createHousehold();
  await getCollection('profiles').doc(owner.userId).update({ shopping_country: 'SN' });
  await planRecipe(owner, 'sn-mafe', 0, 'lunch');
  await storePaidPrice(owner, member.userId, 'peanut_paste', 3000);
  const { quantity, estimated_cost } = (await rebuildItems(owner)).peanut_paste_g;
  expect(estimated_cost).toBeCloseTo(3 * quantity);
});

test('a saving lowers the list’s cost by what it promised', async () => {
  const cook = await createCookWithWeek({ shopping_country: 'SN' });
  await planRecipe(cook, 'sn-mafe', 0, 'lunch');
  const cost = await readCost(cook);
  const { savings } = await cook.call('listSavings', {
    plan_id: cook.planId,
    day: 0,
    meal: 'lunch',
  });
  await changeWeek(cook, savings[0].command);
  expect(await readCost(cook)).toBeCloseTo(cost - savings[0].amount, 0);
});

test('the export holds the prices that the user paid', async () => {
  const { owner, member } = await createHousehold();
  await storePaidPrice(owner, member.userId, 'onion', 654_321);
  expect((await member.call('exportAccount')).json).toContain('654321');
});

test('deleting an account deletes its prices', async () => {
  const { owner, member } = await createHousehold();
  await storePaidPrice(owner, member.userId, 'onion', 600);
  await member.call('deleteAccount');
  expect(await readCollection(getEntriesPath(owner))).toEqual({});
});
