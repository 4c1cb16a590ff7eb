import {
  type EntryScope,
  getEntryCollectionPath,
  type ListEntry,
  listEntrySchema,
} from '@calebasse/core';
import { getCollection } from '../firebase';

/** Everything that shapes a list. Paid prices have a summary of their own. */
export const readListEntries = async (scope: EntryScope): Promise<ListEntry[]> => {
  const collection = getCollection(getEntryCollectionPath(scope));
  const query = scope.week_start ? collection : collection.where('content.kind', '!=', 'price');
  const { docs } = await query.get();
  return docs.flatMap((snapshot) => listEntrySchema.safeParse(snapshot.data()).data ?? []);
};
