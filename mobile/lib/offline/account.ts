import type { SessionStatus } from '@calebasse/core';
import noop from 'lodash/noop';
import type { AccountApi } from '../api/account-api';
import { getErrorCode } from '../api/errors';
import { type CatalogueStore, createCatalogueStore, removeStoredCards } from './catalogue-store';
import { type EditQueue, openEditQueue } from './edit-queue';
import { createEditSender } from './edit-sender';
import { createLiveCache, type LiveCache } from './live-cache';
import { migrateStorage } from './migrate-storage';
import {
  ACCOUNTS_SCOPE,
  CATALOGUE_SCOPE,
  createScopedStorage,
  type DeviceStorage,
  type ScopedStorage,
} from './storage';

const SESSION_ERROR_CODES = ['permission-denied', 'functions/unauthenticated'];

/** One signed-in user's connection, stored cache and write queue. */
export interface Account {
  userId: string;
  api: AccountApi;
  getDeviceTime: () => number;
  storage: ScopedStorage;
  cache: LiveCache;
  queue: EditQueue;
  catalogue: CatalogueStore;
  /** Resolves with the server's time. Ends the session if it was revoked or its account deleted. */
  checkSession: () => Promise<number>;
  /** Restarts whatever has failed: listeners, queries, the index download and the queue. */
  retryFailures: () => void;
  close: () => Promise<void>;
}

interface AccountOptions {
  userId: string;
  api: AccountApi;
  deviceStorage: DeviceStorage;
  getDeviceTime: () => number;
  onSessionEnd: (status: Exclude<SessionStatus, 'active'>) => void;
}

/** Many requests fail at the same moment when a session ends; one check serves them all. */
const createSessionCheck = ({ api, onSessionEnd }: AccountOptions): (() => Promise<number>) => {
  let runningCheck: Promise<number> | undefined;
  return () => {
    runningCheck ??= api
      .call('getSession', {})
      .then(({ status, server_time }) => {
        if (status === 'active') return server_time;
        onSessionEnd(status);
        throw new Error(`Session status is "${status}"`);
      })
      .finally(() => {
        runningCheck = undefined;
      });
    return runningCheck;
  };
};

export const openAccount = async (options: AccountOptions): Promise<Account> => {
  const { userId, deviceStorage, getDeviceTime } = options;
  const checkSession = createSessionCheck(options);
  const handleError = (error: unknown): void => {
    if (SESSION_ERROR_CODES.includes(getErrorCode(error))) checkSession().catch(noop);
  };
  const api: AccountApi = {
    ...options.api,
    call: (name, input, timeoutMs) => {
      const request = options.api.call(name, input, timeoutMs);
      request.catch(handleError);
      return request;
    },
  };
  const catalogueStorage = createScopedStorage(deviceStorage, CATALOGUE_SCOPE);
  // The index can be downloaded again, so it is removed first when storage is full.
  const storage = createScopedStorage(deviceStorage, `${ACCOUNTS_SCOPE}${userId}/`, () =>
    removeStoredCards(catalogueStorage),
  );
  const cache = createLiveCache(api, storage, handleError);
  await migrateStorage(storage, cache, userId);
  const catalogue = createCatalogueStore(api, catalogueStorage);
  const queue = await openEditQueue(
    storage,
    createEditSender({ api, cache, userId, getDeviceTime, checkSession }),
  );

  return {
    userId,
    api,
    getDeviceTime,
    storage,
    cache,
    queue,
    catalogue,
    checkSession,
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
