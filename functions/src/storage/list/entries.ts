import {
  getEntryCollectionPath,
  getEntryId,
  type ListEntry,
  listEntrySchema,
  type ScopedEntry,
} from '@calebasse/core';
import {
  type CollectionReference,
  type DocumentSnapshot,
  FieldValue,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import { getCollection, MAX_IN_VALUE_COUNT, readDocuments, runTransaction } from '../firebase';
import { ENTRY_COLLECTIONS, getDocumentOwnerId, queryMemberDocuments } from '../member-documents';
import { getPlanReference } from '../plans';

export const ENTRIES_PER_TRANSACTION = 100;

const parseEntry = (snapshot: DocumentSnapshot | undefined): ListEntry | undefined =>
  listEntrySchema.safeParse(snapshot?.data()).data;

export const readItemPurchases = async (
  transaction: Transaction,
  planId: string,
  itemIds: string[],
): Promise<ListEntry[]> => {
  const purchases = getPlanReference(planId).collection('purchases');
  const results = await Promise.all(
    chunk(itemIds, MAX_IN_VALUE_COUNT).map((ids) =>
      transaction.get(purchases.where('content.item_id', 'in', ids)),
    ),
  );
  return results.flatMap(({ docs }) => docs.flatMap((snapshot) => parseEntry(snapshot) ?? []));
};

interface EntryWrite {
  collection: CollectionReference;
  entry: ListEntry;
}

/** Writes each entry unless a later one has its id. It reads, so call it before any other write. */
const writeEntries = async (transaction: Transaction, writes: EntryWrite[]): Promise<void> => {
  const references = writes.map(({ collection, entry }) => collection.doc(getEntryId(entry)));
  const snapshots = await readDocuments(references, transaction);
  for (const [index, { collection, entry }] of writes.entries()) {
    if ((parseEntry(snapshots[index])?.updated_at ?? -1) >= entry.updated_at) continue;
    transaction.set(collection.doc(getEntryId(entry)), {
      ...entry,
      synced_at: FieldValue.serverTimestamp(),
    });
  }
};

export const writeScopedEntries = (
  transaction: Transaction,
  entries: ScopedEntry[],
): Promise<void> =>
  writeEntries(
    transaction,
    entries.map(({ scope, entry }) => ({
      collection: getCollection(getEntryCollectionPath(scope)),
      entry,
    })),
  );

const transferPage = (
  page: Query,
  userId: string,
  isKept: (entry: ListEntry) => boolean,
): Promise<DocumentSnapshot | undefined> =>
  runTransaction(async (transaction) => {
    const { docs } = await transaction.get(page.limit(ENTRIES_PER_TRANSACTION));
    const snapshots = docs.filter(({ ref }) => getDocumentOwnerId(ref) !== userId);
    const writes = snapshots.flatMap((snapshot) => {
      const entry = parseEntry(snapshot);
      if (!entry || !isKept(entry)) return [];
      if (entry.content.kind === 'price')
        return {
          collection: getCollection(getEntryCollectionPath({ owner_id: userId, week_start: null })),
          entry,
        };
      const user_id = getDocumentOwnerId(snapshot.ref);
      return { collection: snapshot.ref.parent, entry: { ...entry, user_id } };
    });
    await writeEntries(transaction, writes);
    for (const { ref } of snapshots) transaction.delete(ref);
    return docs[ENTRIES_PER_TRANSACTION - 1];
  });

/** Removes a user's entries from other people's lists. Those that `isKept` selects become the owner's, except prices, which stay the user's. */
export const transferEntries = async (
  userId: string,
  isKept: (entry: ListEntry) => boolean,
): Promise<void> => {
  for (const name of ENTRY_COLLECTIONS) {
    const query = queryMemberDocuments(name, userId);
    let lastSnapshot = await transferPage(query, userId, isKept);
    while (lastSnapshot)
      lastSnapshot = await transferPage(query.startAfter(lastSnapshot), userId, isKept);
  }
};
