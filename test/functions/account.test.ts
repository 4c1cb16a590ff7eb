import { expect, test } from 'vitest';
import { computeDigest } from '../../functions/src/storage/digest';
import { getAuthAdmin, getCollection } from '../../functions/src/storage/firebase';
import {
  callFunction,
  createCook,
  createCookWithWeek,
  readSlots,
  WEEK_START,
  waitUntilNextSecond,
} from '../support/backend';
import { findMentions } from '../support/mentions';

test('deletion leaves only an expiring tombstone', async () => {
  const cook = await createCookWithWeek();
  for (const name of ['favourites', 'messages', 'views']) {
    await getCollection(name).add({ user_id: cook.userId, recipe_id: 'sn-mafe' });
  }
  await callFunction('sendMagicLink', { email: cook.email, locale: 'fr' });
  await cook.call('deleteAccount');

  expect(await findMentions([cook.userId, cook.email, computeDigest(cook.email)])).toEqual([
    `tombstones/${cook.userId}`,
  ]);
  expect(
    (await getCollection('tombstones').doc(cook.userId).get()).get('expires_at'),
  ).toBeDefined();
});

test('the old token is refused after deletion', async () => {
  const cook = await createCook();
  await cook.call('deleteAccount');
  await expect(cook.call('generateMenu', { week_start: WEEK_START })).rejects.toThrow(
    'unauthenticated',
  );
});

test('deletion can be repeated', async () => {
  const cook = await createCook();
  await cook.call('deleteAccount');
  await expect(cook.call('deleteAccount', null)).resolves.toEqual({});
});

test('deletion leaves other cooks’ plans alone', async () => {
  const [cook, otherCook] = [await createCookWithWeek(), await createCookWithWeek()];
  await cook.call('deleteAccount');
  expect(Object.keys(await readSlots(otherCook))).toHaveLength(21);
});

test('a password reset ends the other phone’s session at its next call', async () => {
  const cook = await createCookWithWeek();
  await waitUntilNextSecond();
  await getAuthAdmin().updateUser(cook.userId, { password: 'another password' });
  await expect(
    cook.call('swapSlot', { plan_id: cook.planId, day: 0, meal: 'lunch' }),
  ).rejects.toThrow('unauthenticated');
});

test('an eleventh export within the hour is refused', async () => {
  const cook = await createCook();
  for (let count = 0; count < 10; count += 1) await cook.call('exportAccount');
  await expect(cook.call('exportAccount')).rejects.toThrow('resource-exhausted');
});
