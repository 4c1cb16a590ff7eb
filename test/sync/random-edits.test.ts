import { setTimeout as sleep } from 'node:timers/promises';
import {
  createManualItem,
  createMark,
  createRandom,
  DAY_MS,
  markSchema,
  UNCHECKED_MARK,
} from '@calebasse/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { getCollection } from '../../functions/src/storage/firebase';
import { createCookWithWeek, readItems } from '../support/backend';
import { createPhone } from './phone';

const STEP_COUNT = 500;
const EDITED_ITEM_COUNT = 25;
/** A clock reading is as precise as one request, so closer edits from two phones have no defined order. */
const MIN_CONFLICT_GAP_MS = 400;
const WAIT_OPTIONS = { timeout: 60_000 };

const getMarks = (phone) =>
  Object.fromEntries(phone.listItems().map((item) => [item.id, markSchema.parse(item)]));

test('500 random edits, restarts, reconnections and rebuilds on two phones lose nothing', {
  timeout: 240_000,
}, async () => {
  const random = createRandom('two phones');
  const pickOne = (values) => values[Math.floor(random() * values.length)];
  const cook = await createCookWithWeek();
  await Promise.all([cook.call('getSession'), cook.call('getSession')]);
  const phones = [await createPhone(cook, DAY_MS), await createPhone(cook, -DAY_MS)];
  onTestFinished(() => Promise.all(phones.map((phone) => phone.close())));
  await vi.waitUntil(() => phones.every((phone) => phone.listItems().length > 0), WAIT_OPTIONS);

  const expectedMarks = getMarks(phones[0]);
  const editedIds = Object.keys(expectedMarks).slice(0, EDITED_ITEM_COUNT);
  const lastEdits = new Map();

  const markItem = async (phone, item, mark) => {
    const lastEdit = lastEdits.get(item.id);
    if (lastEdit && lastEdit.phone !== phone)
      await sleep(Math.max(0, lastEdit.atMs + MIN_CONFLICT_GAP_MS - Date.now()));
    await phone.markItem(item, mark);
    lastEdits.set(item.id, { phone, atMs: Date.now() });
    expectedMarks[item.id] = mark;
  };
  const pickItem = (phone) =>
    pickOne(phone.listItems().filter(({ id, manual }) => manual || editedIds.includes(id)));
  const toggleItem = (phone) => {
    const item = pickItem(phone);
    return markItem(phone, item, createMark(item, !item.checked));
  };
  const clearItem = (phone) => {
    const item = pickItem(phone);
    return markItem(phone, item, { ...createMark(item, true), cleared: true });
  };
  const addItem = (phone, step) =>
    markItem(phone, createManualItem(`step${step}`, `item ${step}`), UNCHECKED_MARK);
  const changeSignal = (phone) => phone.setOnline(random() < 0.4);
  const restartApp = (phone) => phone.restart();
  const rebuildList = async (_phone, step) => {
    await getCollection(`plans/${cook.planId}/slots`)
      .doc('0_lunch')
      .update({ servings: 1 + (step % 12) });
    await cook.call('rebuildList', { plan_id: cook.planId });
  };

  const actions = [
    toggleItem,
    toggleItem,
    toggleItem,
    toggleItem,
    clearItem,
    addItem,
    changeSignal,
    changeSignal,
    restartApp,
    rebuildList,
  ];
  for (let step = 0; step < STEP_COUNT; step += 1) await pickOne(actions)(pickOne(phones), step);

  await Promise.all(phones.map((phone) => phone.setOnline(true)));
  await vi.waitUntil(() => phones.every((phone) => phone.countUnsentEdits() === 0), WAIT_OPTIONS);
  // The emulator sometimes garbles a busy gRPC stream, and the SDK then waits a minute to listen again.
  for (const phone of phones) await phone.restart();
  // A third phone with empty storage shows what the server holds.
  phones.push(await createPhone(cook, 0));
  for (const phone of phones)
    await vi.waitFor(() => expect(getMarks(phone)).toEqual(expectedMarks), { timeout: 15_000 });
});

test('a connected phone’s later edit wins over an offline phone’s earlier one', async () => {
  const cook = await createCookWithWeek();
  const [connected, offline] = [await createPhone(cook, 0), await createPhone(cook, 0)];
  onTestFinished(() => Promise.all([connected.close(), offline.close()]));
  await vi.waitUntil(() => offline.listItems().length > 0, WAIT_OPTIONS);
  const [item, otherItem] = offline.listItems();
  const waitUntilSent = (phone) => vi.waitUntil(() => phone.countUnsentEdits() === 0, WAIT_OPTIONS);

  // The first edit makes the phone read the server's clock.
  await connected.markItem(otherItem, createMark(otherItem, true));
  await waitUntilSent(connected);
  await offline.setOnline(false);
  await sleep(MIN_CONFLICT_GAP_MS);
  await offline.markItem(item, UNCHECKED_MARK);
  await sleep(MIN_CONFLICT_GAP_MS);
  await connected.markItem(item, createMark(item, true));
  await waitUntilSent(connected);
  await offline.setOnline(true);
  await waitUntilSent(offline);

  expect((await readItems(cook))[item.id].checked).toBe(true);
});
