import { setTimeout as sleep } from 'node:timers/promises';
import { typeItems } from '@calebasse/core';
import { expect, test } from 'vitest';
import { getAuthAdmin, getCollection } from '../../functions/src/storage/firebase';
import { createCookWithWeek, readItems, WEEK_START, waitUntilNextSecond } from '../support/backend';
import { dictionary } from '../support/fixtures';
import { createHousehold } from '../support/household';
import { createPhone, MIN_EDIT_GAP_MS } from './phone';

const waitForFirstRow = (phone) =>
  phone.waitFor(async () => {
    const [row] = await phone.getRows();
    expect(row).toBeDefined();
    return row;
  });
const typeCharcoal = (phone) => phone.changeList(typeItems('Charbon', WEEK_START, dictionary));
const getQueueState = (phone) => phone.getAccount().queue.store.getState();

test('a connected phone’s later untick wins over an offline phone’s earlier tick', async () => {
  const cook = await createCookWithWeek();
  const [connected, offline] = [await createPhone(cook), await createPhone(cook)];
  await waitForFirstRow(connected);
  const row = await waitForFirstRow(offline);
  await offline.setOnline(false);
  await offline.tapRow(row);
  await connected.tapRow(row);
  await connected.waitUntilSent();
  await sleep(MIN_EDIT_GAP_MS);
  await connected.tapRow(await waitForFirstRow(connected));
  await connected.waitUntilSent();
  await offline.setOnline(true);
  await offline.waitUntilSent();

  expect((await readItems(cook))[row.id].checked).toBe(false);
});

test('the owner’s typed item is also the spec’s manual item', async () => {
  const cook = await createCookWithWeek();
  const phone = await createPhone(cook);
  await waitForFirstRow(phone);
  await typeCharcoal(phone);
  await phone.waitUntilSent();

  expect(Object.values(await readItems(cook)).filter(({ manual }) => manual)).toMatchObject([
    { name: { fr: 'Charbon' }, checked: false },
  ]);
});

test('an edit that the server refuses for good is set aside with its text', async () => {
  const { owner, member } = await createHousehold();
  const phone = await createPhone({ ...member, planId: owner.planId });
  await owner.call('removeMember', { member_id: member.userId });
  await typeCharcoal(phone);
  await phone.waitUntilSent();
  await phone.restart();

  expect(getQueueState(phone).refusedEdits).toMatchObject([{ content: { text: 'Charbon' } }]);
});

test('an edit refused because the password was reset waits for the next sign-in', async () => {
  const cook = await createCookWithWeek();
  const phone = await createPhone(cook);
  await waitUntilNextSecond();
  await getAuthAdmin().updateUser(cook.userId, { password: 'another password' });
  await typeCharcoal(phone);
  await phone.waitFor(() => expect(phone.onSessionEnd).toHaveBeenCalledWith('revoked'));

  expect(getQueueState(phone)).toMatchObject({ edits: [{ kind: 'entry' }], refusedEdits: [] });
});

test('dishes hidden on two phones while offline are both hidden', async () => {
  const cook = await createCookWithWeek();
  const phones = [await createPhone(cook), await createPhone(cook)];
  for (const [index, phone] of phones.entries()) {
    await phone.setOnline(false);
    await phone
      .getAccount()
      .queue.enqueue([
        { kind: 'hiding', recipe_id: `dish-${index}`, hidden: true, edited_at: 1, last_seen_at: 0 },
      ]);
  }
  for (const phone of phones) await phone.setOnline(true).then(phone.waitUntilSent);

  expect((await getCollection('profiles').doc(cook.userId).get()).get('hidden_recipe_ids')).toEqual(
    ['dish-0', 'dish-1'],
  );
});
