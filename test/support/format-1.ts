import { readFileSync } from 'node:fs';
import path from 'node:path';
import { addDays } from '@calebasse/core';
import { getDatabase } from '../../functions/src/storage/firebase';
import { createCook, WEEK_START } from './backend';

// format-1.jsonl holds what release d1b928e stored, in Firestore and on the owner's phone. Never
// update it. Monday has mafé, with its leftovers on Tuesday evening, and Tuesday has yassa.
// - The owner ticked Monday's onions, ticked and cleared carrots, and typed "charcoal".
// - She ticked okra, which then left the list. Salt is her staple.
// - The member ticked lemons and typed "soap".
// - Offline, the owner ticked garlic and typed "gas". Both are still queued.
const TEMPLATE = readFileSync(path.join(import.meta.dirname, 'format-1.jsonl'), 'utf8');

const reviveDate = (key, value) =>
  ['created_at', 'synced_at'].includes(key) ? new Date(value) : value;

/** Stores the documents for two new accounts, and returns them with the phone's stored values. */
export const restoreFormat1 = async () => {
  const [owner, member] = [await createCook(), await createCook()];
  const records = TEMPLATE.replaceAll('OWNER_ID', owner.userId)
    .replaceAll('MEMBER_ID', member.userId)
    .replaceAll('WEEK_START', WEEK_START)
    .replaceAll('NEXT_MONDAY', addDays(WEEK_START, 7))
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line, reviveDate));
  const batch = getDatabase().batch();
  for (const record of records)
    if (record.path) batch.set(getDatabase().doc(record.path), record.value);
  await batch.commit();
  const phoneValues = records.flatMap(({ key, value }) =>
    key ? [[key, JSON.stringify(value)]] : [],
  );
  return { owner, member, phoneValues };
};
