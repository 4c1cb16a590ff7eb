import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createItem } from '../../../../test/support/fixtures';
import { createList } from '../../../../test/support/list';
import { DAYS } from '../../calendar';
import { setRowCleared, toggleRow } from '../list-rows';
import { mergeEntries } from '../merge-entries';

const createItems = (uses, unit = 'piece') => [createItem({ uses, unit })];
const ONIONS = createItems({ '0_lunch': 1, '0_dinner': 2, '1_lunch': 3 });
const CABBAGE = createItems({ '0_lunch': 0.5, '1_lunch': 0.5, '2_lunch': 0.5 });

test('a day shows only its own quantity', () => {
  expect(createList(ONIONS).getRows([0])[0].quantity).toBe(3);
});

test('a day that does not need an item does not show it', () => {
  expect(createList(ONIONS).getRows([2])).toEqual([]);
});

test('ticking Monday’s onions leaves Tuesday’s to buy', () => {
  const list = createList(ONIONS);
  list.tapRow([0]);
  expect(list.listBoughtDays()).toEqual([0]);
});

test('the whole week asks for what one day’s tick leaves to buy', () => {
  const list = createList(ONIONS);
  list.tapRow([0]);
  expect(list.getRows()[0]).toMatchObject({ status: 'partly_bought', sale: { quantity: 3 } });
});

test('unticking one day of a whole-week tick keeps the other days', () => {
  const list = createList(ONIONS);
  list.tapRow();
  list.tapRow([0]);
  expect(list.listBoughtDays()).toEqual([1]);
});

test('ticks for different days, made without seeing each other, both count', () => {
  const list = createList(ONIONS);
  const offlineTick = toggleRow(list.getRows([1])[0]);
  list.tapRow([0]);
  list.applyChanges(offlineTick, 'member');
  expect(list.listBoughtDays()).toEqual([0, 1]);
});

test('a purchase follows its dish to another day', () => {
  const list = createList(createItems({ '5_lunch': 500 }, 'g'));
  list.tapRow([5]);
  list.state.items = createItems({ '6_lunch': 500 }, 'g');
  expect(list.listBoughtDays()).toEqual([6]);
});

test('a tap on a row that has grown since its tick buys the rest', () => {
  const list = createList(createItems({ '0_lunch': 27 }));
  list.tapRow();
  list.state.items = createItems({ '0_lunch': 28 });
  list.tapRow();
  expect(list.getRows()[0].status).toBe('bought');
});

test('a later clearing does not hide a row that was unticked meanwhile', () => {
  const list = createList(ONIONS);
  list.tapRow();
  const offlineClearing = setRowCleared(list.getRows()[0], true);
  list.tapRow();
  list.applyChanges(offlineClearing, 'member');
  expect(list.getRows()[0]).toMatchObject({ status: 'to_buy', isCleared: false });
});

test('a cleared row comes back once it has grown', () => {
  const list = createList(ONIONS);
  list.tapRow();
  list.clearRow();
  list.state.items = createItems({ '0_lunch': 9 });
  expect(list.getRows()[0].isCleared).toBe(false);
});

test('the rest of a whole cabbage covers the next day that needs it', () => {
  const list = createList(CABBAGE);
  list.tapRow([0]);
  expect(list.listBoughtDays()).toEqual([0, 1]);
});

test.each([
  [0, []],
  [1, [0]],
])('unticking day %i of a shared cabbage leaves %j', (day, expected) => {
  const list = createList(CABBAGE);
  list.tapRow([0]);
  list.tapRow([day]);
  expect(list.listBoughtDays()).toEqual(expected);
});

test('ticking a day that needs an item only to taste leaves the other days’ amounts to buy', () => {
  const list = createList(createItems({ '0_lunch': 0, '1_lunch': 1, '2_lunch': 1 }));
  list.tapRow([0]);
  expect(list.listBoughtDays()).toEqual([0]);
});

test('a food that was ticked with no amount is to buy once a dish needs some', () => {
  const list = createList(createItems({ '0_lunch': 0 }));
  list.tapRow();
  list.state.items = createItems({ '0_lunch': 0, '3_lunch': 9 });
  expect(list.getRows()[0].sale.quantity).toBe(9);
});

test('a seasoning is bought once for the whole week', () => {
  const list = createList([
    createItem({ key: 'salt', unit: 'g', uses: { '0_lunch': 0, '3_lunch': 0 } }),
  ]);
  list.tapRow([0]);
  expect(list.listBoughtDays()).toEqual([0, 3]);
});

const usesArbitrary = fc.dictionary(
  fc.constantFrom(...DAYS.map((day) => `${day}_lunch`)),
  fc.integer({ min: 0, max: 900 }).map((sixths) => sixths / 6),
  { minKeys: 1 },
);

test('after any history of taps and menu changes, a tap flips the row', () => {
  const stepsArbitrary = fc.array(
    fc.tuple(usesArbitrary, fc.subarray([...DAYS], { minLength: 1 })),
  );
  fc.assert(
    fc.property(stepsArbitrary, fc.constantFrom('piece', 'g', 'tsp'), (steps, unit) => {
      const list = createList([]);
      for (const [uses, days] of steps.flatMap((step) => [step, step, step])) {
        list.state.items = createItems(uses, unit);
        const [row] = list.getRows(days);
        if (!row) continue;
        list.tapRow(days);
        expect(list.getRows(days)[0].status).toBe(row.status === 'bought' ? 'to_buy' : 'bought');
      }
    }),
  );
});

test('the merge does not depend on the order in which entries arrive', () => {
  const entriesArbitrary = fc.uniqueArray(
    fc.record({
      user_id: fc.constantFrom('a', 'b'),
      updated_at: fc.nat(3),
      day: fc.nat(6),
      quantity: fc.nat(5),
    }),
    { selector: ({ user_id, day }) => user_id + day },
  );
  fc.assert(
    fc.property(entriesArbitrary, (values) => {
      const entries = values.map(({ day, quantity, ...entry }) => ({
        ...entry,
        content: { kind: 'purchase', item_id: 'rice_g', quantities: { [day]: quantity } },
      }));
      expect(mergeEntries(entries.toReversed())).toEqual(mergeEntries(entries));
    }),
  );
});
