import { setTimeout as sleep } from 'node:timers/promises';
import { createRandom, DAY_MS, DAYS, SLOT_POSITIONS, toggleRow } from '@calebasse/core';
import mapValues from 'lodash/mapValues.js';
import { expect, test } from 'vitest';
import { changeWeek, WEEK_START } from '../support/backend';
import { createHousehold } from '../support/household';
import { createListModel, readNeeds } from './list-model';
import { createPhone, MIN_EDIT_GAP_MS } from './phone';

const ROUND_COUNT = 5;
const STEPS_PER_ROUND = 50;
/** Common foods, so that the two phones often touch the same row. */
const EDITED_KEYS = ['onion', 'tomato', 'garlic', 'rice', 'carrot', 'egg', 'beef', 'vegetable_oil'];

const getShownRows = async (phone, day) =>
  Object.fromEntries(
    (await phone.getRows([day]))
      .filter(({ quantity }) => quantity !== null)
      .map(({ key, quantity, status, isCleared }) => [key, { quantity, status, isCleared }]),
  );

test.each(['first seed', 'second seed'])(
  'an owner’s and a member’s phones follow the reference model through a random sequence (%s)',
  { timeout: 400_000 },
  async (seed) => {
    const random = createRandom(seed);
    const pickOne = (values) => values[Math.floor(random() * values.length)];
    const { owner, member } = await createHousehold();
    await Promise.all([owner.call('getSession'), member.call('getSession')]);
    const phones = [
      await createPhone(owner, { clockSkewMs: DAY_MS }),
      await createPhone({ ...member, planId: owner.planId }, { clockSkewMs: -DAY_MS }),
    ];
    const model = createListModel();
    const lastEdits = new Map();

    const editRow = (applyEdit) => async (phone) => {
      const key = pickOne(EDITED_KEYS);
      const days = pickOne([DAYS, [pickOne(DAYS)], [...new Set([pickOne(DAYS), pickOne(DAYS)])]]);
      const lastEdit = lastEdits.get(key);
      if (lastEdit && lastEdit.phone !== phone)
        await sleep(Math.max(0, lastEdit.atMs + MIN_EDIT_GAP_MS - Date.now()));
      const row = (await phone.getRows(days)).find((candidate) => candidate.key === key);
      if (!row) return;
      await applyEdit(phone, row, days);
      lastEdits.set(key, { phone, atMs: Date.now() });
    };
    const tapRow = editRow(async (phone, row) => {
      await phone.tapRow(row);
      model.recordPurchase(row.key, toggleRow(row)[0].content.quantities);
    });
    const clearRow = editRow(async (phone, row, days) => {
      if (row.status !== 'bought') return;
      await phone.clearRow(row);
      model.recordClearing(row.key, days);
    });
    const pickSlot = () => ({ plan_id: owner.planId, ...pickOne(SLOT_POSITIONS) });
    const changeMenu = () =>
      pickOne([
        () => owner.call('swapSlot', pickSlot()),
        () => owner.call('swapSlot', pickSlot()),
        () =>
          changeWeek(owner, {
            type: 'move_slot',
            position: pickOne(SLOT_POSITIONS),
            target: pickOne(SLOT_POSITIONS),
          }),
        () => changeWeek(owner, { type: 'clear_slot', position: pickOne(SLOT_POSITIONS) }),
        () => owner.call('generateMenu', { week_start: WEEK_START }),
        () => owner.call('rebuildList', { plan_id: owner.planId }),
      ])();
    const disturbPhone = (phone) =>
      pickOne([
        () => phone.setOnline(true),
        () => phone.setOnline(true),
        () => phone.setOnline(false),
        () => Object.assign(phone.conditions, { lostReplyCount: 1 }),
        phone.restart,
        phone.expireToken,
      ])();
    const actions = [tapRow, tapRow, tapRow, clearRow, changeMenu, disturbPhone, disturbPhone];

    for (let round = 0; round < ROUND_COUNT; round += 1) {
      for (let step = 0; step < STEPS_PER_ROUND; step += 1) await pickOne(actions)(pickOne(phones));

      for (const phone of phones) await phone.setOnline(true);
      for (const phone of phones) await phone.waitUntilSent();
      await owner.call('rebuildList', { plan_id: owner.planId });
      const needs = await readNeeds(owner);
      const expectedDays = DAYS.map((day) =>
        mapValues(model.getDayRows(needs, day), (row) => ({
          ...row,
          quantity: expect.closeTo(row.quantity),
        })),
      );
      for (const phone of phones)
        await phone.waitFor(async () =>
          expect(await Promise.all(DAYS.map((day) => getShownRows(phone, day)))).toEqual(
            expectedDays,
          ),
        );
    }
  },
);
