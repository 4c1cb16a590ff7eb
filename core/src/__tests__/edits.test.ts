import { expect, test } from 'vitest';
import { createItem } from '../../../test/support/fixtures';
import { DAY_MS } from '../calendar';
import { applyMarkEdits, createMarkEdit, getEditTimestamp, listFavouriteIds } from '../edits';
import { createMark } from '../shopping/list-view';

const SERVER_MS = 1000 * DAY_MS;

const createTick = (item, deviceMs = 0) =>
  createMarkEdit('plan', item, createMark(item, true), deviceMs);

test.each([DAY_MS, -DAY_MS])('a clock that is off by %i ms gives the true edit time', (skewMs) => {
  const edit = createTick(createItem(), SERVER_MS + skewMs - 5000);
  expect(getEditTimestamp(edit, { deviceMs: SERVER_MS + skewMs, serverMs: SERVER_MS })).toBe(
    SERVER_MS - 5000,
  );
});

test('an edit made before a fast clock was corrected is not stamped in the future', () => {
  const edit = createTick(createItem(), SERVER_MS + DAY_MS);
  expect(getEditTimestamp(edit, { deviceMs: SERVER_MS, serverMs: SERVER_MS })).toBe(SERVER_MS);
});

test('an edit always outranks the value that the user saw', () => {
  const edit = createTick(createItem({ updated_at: SERVER_MS - 10 }), SERVER_MS - DAY_MS);
  expect(getEditTimestamp(edit, { deviceMs: SERVER_MS, serverMs: SERVER_MS })).toBe(SERVER_MS - 9);
});

test('a tick for an item that left the list creates no row', () => {
  expect(applyMarkEdits([], [createTick(createItem())], 'plan')).toEqual([]);
});

test('an unsent removal hides a stored favourite', () => {
  const removal = {
    kind: 'favourite',
    recipe_id: 'sn-mafe',
    saved: false,
    edited_at: 2,
    last_seen_at: 1,
  };
  expect(
    listFavouriteIds([{ recipe_id: 'sn-mafe', saved: true, updated_at: 1 }], [removal]),
  ).toEqual([]);
});
