import type { AccountApi } from '../api/account-api';
import { type CatalogueStore, createCatalogueStore, removeStoredCards } from './catalogue-store';
import { type EditQueue, openEditQueue } from './edit-queue';
import { createEditSender } from './edit-sender';
import { createLiveCache, type LiveCache } from './live-cache';
import {
  ACCOUNTS_SCOPE,
  CATALOGUE_SCOPE,
  createScopedStorage,
  type DeviceStorage,
  type ScopedStorage,
} from './storage';

/** One signed-in user's connection, stored cache and write queue. */
export interface Account {
  userId: string;
  api: AccountApi;
  storage: ScopedStorage;
  cache: LiveCache;
  queue: EditQueue;
  catalogue: CatalogueStore;
  /** Restarts whatever has failed: listeners, queries, the index download and the queue. */
  retryFailures: () => void;
  close: () => Promise<void>;
}

interface AccountOptions {
  userId: string;
  api: AccountApi;
  deviceStorage: DeviceStorage;
  getDeviceTime: () => number;
  onListenerError: (error: unknown) => void;
}

export const openAccount = async (options: AccountOptions): Promise<Account> => {
  const { userId, api, deviceStorage, getDeviceTime, onListenerError } = options;
  const catalogueStorage = createScopedStorage(deviceStorage, CATALOGUE_SCOPE);
  // The index can be downloaded again, so it is removed first when storage is full.
  const storage = createScopedStorage(deviceStorage, `${ACCOUNTS_SCOPE}${userId}/`, () =>
    removeStoredCards(catalogueStorage),
  );
  const cache = createLiveCache(api, storage, onListenerError);
  const catalogue = createCatalogueStore(api, catalogueStorage);
  const queue = await openEditQueue(
    storage,
    createEditSender({ api, cache, userId, getDeviceTime }),
  );

  return {
    userId,
    api,
    storage,
    cache,
    queue,
    catalogue,
    retryFailures: () => {
      cache.restartFailedListeners();
      void cache.queryClient.refetchQueries({
        type: 'active',
        predicate: ({ state }) => state.status === 'error',
      });
      if (catalogue.store.getState().error) catalogue.start();
      void queue.flush();
    },
    close: async () => {
      queue.close();
      catalogue.stop();
      storage.close();
      catalogueStorage.close();
      await api.close();
    },
  };
};
