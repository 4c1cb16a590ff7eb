import { DAYS, listRows, mergeEntries, setRowCleared, toggleRow } from '@calebasse/core';
import { dictionary } from './fixtures';

export const LIST_WEEK_START = '2027-01-11';

/** A household's list in memory. Changes take effect in the order in which they are applied. */
export const createList = (items, fields = {}) => {
  const state = {
    items,
    weekStart: LIST_WEEK_START,
    today: LIST_WEEK_START,
    dictionary,
    ...fields,
  };
  const log = [];
  const mergeLog = (weekStart) =>
    mergeEntries(log.filter((entry) => entry.weekStart === weekStart));
  const getList = () => ({
    ...state,
    weekRecord: mergeLog(state.weekStart),
    householdRecord: mergeLog(null),
  });
  const getRows = (days: readonly number[] = DAYS) => listRows(getList(), days);
  const applyChanges = (changes, user_id = 'owner') => {
    for (const { content, isWeekly } of changes) {
      const updated_at = Date.parse(`${state.today}T12:00`) + log.length;
      log.push({ user_id, updated_at, content, weekStart: isWeekly ? state.weekStart : null });
    }
  };
  return {
    state,
    getList,
    getRows,
    applyChanges,
    tapRow: (days?) => applyChanges(toggleRow(getRows(days)[0])),
    clearRow: (days?) => applyChanges(setRowCleared(getRows(days)[0], true)),
    listBoughtDays: () => DAYS.filter((day) => getRows([day])[0]?.status === 'bought'),
  };
};
