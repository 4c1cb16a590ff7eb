import { expect, test } from 'vitest';
import { DAY_MS } from '../calendar';
import { getEditTimestamp, listFavouriteIds } from '../edits';

const SERVER_MS = 1000 * DAY_MS;

const createEdit = (edited_at, last_seen_at = 0) => ({ edited_at, last_seen_at });

test.each([DAY_MS, -DAY_MS])('a clock that is off by %i ms gives the true edit time', (skewMs) => {
  const edit = createEdit(SERVER_MS + skewMs - 5000);
  expect(getEditTimestamp(edit, { deviceMs: SERVER_MS + skewMs, serverMs: SERVER_MS })).toBe(
    SERVER_MS - 5000,
  );
});

test('an edit made before a fast clock was corrected is not stamped in the future', () => {
  const edit = createEdit(SERVER_MS + DAY_MS);
  expect(getEditTimestamp(edit, { deviceMs: SERVER_MS, serverMs: SERVER_MS })).toBe(SERVER_MS);
});

test('an edit always outranks the value that the user saw', () => {
  const edit = createEdit(SERVER_MS - DAY_MS, SERVER_MS - 10);
  expect(getEditTimestamp(edit, { deviceMs: SERVER_MS, serverMs: SERVER_MS })).toBe(SERVER_MS - 9);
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
