import {
  type Catalogue,
  createCatalogueCache,
  DICTIONARY_PART_ID,
  type Dictionary,
  type IndexPart,
  indexPartSchema,
  inflatePart,
  type Manifest,
  manifestSchema,
} from '@calebasse/core';
import partition from 'lodash/partition';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecipesApi } from '../api/recipes';
import { createTimeSlicer } from '../time-slicing';
import type { ScopedStorage } from './storage';

const MANIFEST_KEY = 'manifest';
/** A third of Android's 6 MB of AsyncStorage. Parts beyond it are downloaded at each start. */
const MAX_STORED_INDEX_LENGTH = 2_000_000;

export interface CatalogueState {
  catalogue: Catalogue | null;
  /** Set before the cards are: the list and the diet checks need nothing else. */
  dictionary: Dictionary | null;
  /** False while a part is missing. Only a complete index can show that a recipe is retired. */
  isComplete: boolean;
  priceVersions: Manifest['price_versions'];
  error: unknown;
}

export interface CatalogueStore {
  store: StoreApi<CatalogueState>;
  /**
   * Restores the stored index on the first call, then follows the manifest. Later calls retry a
   * failure. The dictionary downloads before the cards, unless a screen is waiting for those.
   */
  start: (priority?: 'cards') => void;
  stop: () => void;
}

const putDictionaryFirst = (partIds: string[]): string[][] =>
  partition(partIds, (id) => id === DICTIONARY_PART_ID);

/** Keeps the dictionary, without which a stored recipe cannot be checked against the diet. */
export const removeStoredCards = async (storage: ScopedStorage): Promise<void> => {
  const keys = await storage.listKeys();
  await Promise.all(
    keys
      .filter((key) => key !== MANIFEST_KEY && key !== DICTIONARY_PART_ID)
      .map(storage.removeItem),
  );
};

export const createCatalogueStore = (
  api: Pick<RecipesApi, 'subscribeToManifest' | 'fetchIndexPart'>,
  storage: ScopedStorage,
): CatalogueStore => {
  const store = createStore<CatalogueState>(() => ({
    catalogue: null,
    dictionary: null,
    isComplete: false,
    priceVersions: undefined,
    error: null,
  }));
  const cache = createCatalogueCache();
  const storedLengths = new Map<string, number>();
  let areCardsAwaited = false;
  let lastTask: Promise<void> | undefined;
  let unsubscribe: (() => void) | undefined;

  const setPart = (partId: string, part: IndexPart): void => {
    cache.setPart(partId, part);
    if (partId === DICTIONARY_PART_ID)
      store.setState({ dictionary: cache.getCatalogue().dictionary });
  };

  const restoreParts = async (): Promise<void> => {
    const manifest = await storage.readValue(MANIFEST_KEY, manifestSchema);
    const partIds = Object.keys(manifest?.versions ?? {});
    // The reads start together, so that storage works while earlier parts are decoded.
    const reads = putDictionaryFirst(partIds)
      .flat()
      .map((partId) => ({ partId, read: storage.readValue(partId, indexPartSchema) }));
    const yieldIfNeeded = createTimeSlicer();
    for (const { partId, read } of reads) {
      const part = await read;
      if (!part) continue;
      await yieldIfNeeded();
      try {
        setPart(partId, part);
        storedLengths.set(partId, part.data.length);
      } catch (error) {
        console.warn(`Stored index part "${partId}" does not decode; it will be downloaded`, error);
      }
    }
    if (storedLengths.size === 0) return;
    store.setState({
      catalogue: cache.getCatalogue(),
      isComplete: storedLengths.size === partIds.length,
    });
  };

  const storeValue = (key: string, value: unknown): Promise<void> =>
    storage
      .writeValue(key, value)
      .catch((error) => console.warn(`Could not store index part "${key}"`, error));

  const storePart = (partId: string, part: IndexPart): Promise<void> => {
    storedLengths.delete(partId);
    const totalLength = [...storedLengths.values()].reduce(
      (total, length) => total + length,
      part.data.length,
    );
    if (partId !== DICTIONARY_PART_ID && totalLength > MAX_STORED_INDEX_LENGTH)
      return storage.removeItem(partId);
    storedLengths.set(partId, part.data.length);
    return storeValue(partId, part);
  };

  const downloadStaleParts = async (manifest: Manifest): Promise<void> => {
    store.setState({ priceVersions: manifest.price_versions });
    await storeValue(MANIFEST_KEY, manifest);
    const maxPartLength = MAX_STORED_INDEX_LENGTH / Object.keys(manifest.versions).length;
    let deflatedDictionary: IndexPart | undefined;
    const batches = putDictionaryFirst(cache.listStalePartIds(manifest));
    for (const partIds of areCardsAwaited ? [batches.flat()] : batches) {
      await Promise.all(
        partIds.map(async (partId) => {
          const part = await api.fetchIndexPart(partId);
          const inflatedPart = inflatePart(part);
          setPart(partId, inflatedPart);
          // Inflating is most of the cost of opening a part, so it is done once where there is room.
          const hasRoom =
            partId === DICTIONARY_PART_ID || inflatedPart.data.length <= maxPartLength;
          if (partId === DICTIONARY_PART_ID) deflatedDictionary = part;
          if (!hasRoom && deflatedDictionary) {
            // A catalogue this large needs the dictionary's room too.
            void storePart(DICTIONARY_PART_ID, deflatedDictionary);
            deflatedDictionary = undefined;
          }
          await storePart(partId, hasRoom ? inflatedPart : part);
        }),
      );
    }
    store.setState({ catalogue: cache.getCatalogue(), isComplete: true, error: null });
  };

  const setError = (error: unknown): void => store.setState({ error });

  return {
    store,
    start: (priority) => {
      areCardsAwaited ||= priority === 'cards';
      if (unsubscribe && !store.getState().error) return;
      unsubscribe?.();
      setError(null);
      lastTask ??= restoreParts();
      unsubscribe = api.subscribeToManifest({
        next: (manifest) => {
          lastTask = lastTask
            ?.then(() => downloadStaleParts(manifest ?? { versions: {} }))
            .catch(setError);
        },
        error: setError,
      });
    },
    stop: () => unsubscribe?.(),
  };
};
