import {
  type Catalogue,
  createCatalogueCache,
  DICTIONARY_PART_ID,
  type Dictionary,
  type IndexPart,
  indexPartSchema,
  manifestSchema,
  type RecipeCard,
  replaceCards,
} from '@calebasse/core';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { getCollection, readDocuments } from './firebase';

const cache = createCatalogueCache();
let lastRefresh: Promise<unknown> = Promise.resolve();

const getPartReference = (partId: string): DocumentReference =>
  getCollection('catalogue').doc(partId);

/** Downloads the stale parts that `isNeeded` selects. */
const refreshCache = async (isNeeded: (partId: string) => boolean): Promise<Catalogue> => {
  const manifestSnapshot = await getPartReference('manifest').get();
  const manifest = manifestSchema.parse(manifestSnapshot.data() ?? { versions: {} });
  // Serialised, so that concurrent requests on a cold instance download the index once.
  const refresh = lastRefresh.then(async () => {
    const partIds = cache.listStalePartIds(manifest).filter(isNeeded);
    for (const snapshot of await readDocuments(partIds.map(getPartReference))) {
      cache.setPart(snapshot.id, indexPartSchema.parse(snapshot.data()));
    }
    return cache.getCatalogue();
  });
  lastRefresh = refresh.catch(() => undefined);
  return refresh;
};

/** Costs one read when nothing has changed, plus one per changed part. */
export const readCatalogue = (): Promise<Catalogue> => refreshCache(() => true);

/** Like `readCatalogue`, without the shards, which change with every verification. */
export const readDictionary = async (): Promise<Dictionary> =>
  (await refreshCache((partId) => partId === DICTIONARY_PART_ID)).dictionary;

export const readIndexPart = async (
  transaction: Transaction,
  partId: string,
): Promise<IndexPart | null> => {
  const snapshot = await transaction.get(getPartReference(partId));
  return snapshot.exists ? indexPartSchema.parse(snapshot.data()) : null;
};

/** Writes a part and its manifest entry, unless `data` is unchanged. */
export const writeIndexPart = (
  transaction: Transaction,
  partId: string,
  previousPart: IndexPart | null,
  data: string,
): void => {
  if (data === previousPart?.data) return;
  // Time-based, so that a version is not reused after a database is restored or reset.
  const version = Math.max(Date.now(), (previousPart?.version ?? 0) + 1);
  transaction.set(getPartReference(partId), { version, data });
  transaction.set(
    getPartReference('manifest'),
    { versions: { [partId]: version } },
    { merge: true },
  );
};

/** Replaces cards in one shard. A `null` card removes that recipe from the index. */
export const writeShardChanges = (
  transaction: Transaction,
  shardId: string,
  previousPart: IndexPart | null,
  cardsById: ReadonlyMap<string, RecipeCard | null>,
): void =>
  writeIndexPart(transaction, shardId, previousPart, replaceCards(previousPart, cardsById));
