import { hashKey, QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountApi } from '../api/account-api';
import type { Unsubscribe } from '../api/types';
import { createQueryPersister, removeStoredQueries } from './query-persister';
import type { LiveResource, StoredQueryKey, Updater } from './resources';
import type { ScopedStorage } from './storage';

export interface LiveCache {
  queryClient: QueryClient;
  /** The query hashes of the resources whose listener has failed. */
  failures: StoreApi<{ hashes: string[] }>;
  getQueryOptions: <Data>(resource: LiveResource<Data>) => UseQueryOptions<Data | null>;
  /** Returns what is in memory, without restoring the stored copy. */
  read: <Data>(resource: LiveResource<Data>) => Data | null;
  /** Changes the cached data and resolves once it is stored. */
  update: <Data>(resource: LiveResource<Data>, updater: Updater<Data>) => Promise<void>;
  /** Keeps one listener open until every caller has released it. */
  retain: <Data>(resource: LiveResource<Data>) => Unsubscribe;
  restartFailedListeners: () => void;
  /** Removes matching queries from memory and from storage. */
  removeQueries: (isRemoved: (queryKey: StoredQueryKey) => boolean) => Promise<void>;
}

interface Listener {
  retainCount: number;
  start: () => Promise<void>;
  stop?: Unsubscribe;
}

export const createLiveCache = (
  api: AccountApi,
  storage: ScopedStorage,
  onListenerError: (error: unknown) => void,
): LiveCache => {
  const persister = createQueryPersister(storage);
  const queryClient = new QueryClient({
    defaultOptions: {
      // "always": offline, a query must still reach storage and a mutation must fail visibly.
      queries: {
        persister: persister.persisterFn,
        networkMode: 'always',
        staleTime: Number.POSITIVE_INFINITY,
        retry: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const failures = createStore(() => ({ hashes: [] as string[] }));
  const listeners = new Map<string, Listener>();

  const setFailed = (hash: string, hasFailed: boolean): void => {
    const { hashes } = failures.getState();
    if (hashes.includes(hash) === hasFailed) return;
    failures.setState({
      hashes: hasFailed ? [...hashes, hash] : hashes.filter((other) => other !== hash),
    });
  };

  // The query only restores stored data; the listener supplies the rest.
  const getQueryOptions: LiveCache['getQueryOptions'] = ({ queryKey }) => ({
    queryKey,
    queryFn: () => null,
    gcTime: Number.POSITIVE_INFINITY,
  });

  const update = async <Data>(
    resource: LiveResource<Data>,
    updater: Updater<Data>,
  ): Promise<void> => {
    const { queryKey } = resource;
    if (queryClient.getQueryData(queryKey) === undefined) {
      await queryClient.ensureQueryData(getQueryOptions(resource));
    }
    const previous = queryClient.getQueryData<Data | null>(queryKey) ?? null;
    if (queryClient.setQueryData(queryKey, updater(previous)) === previous) return;
    await persister.persistQueryByKey(queryKey, queryClient).catch((error: unknown) => {
      // The server has this data, so a full disk loses only the offline copy.
      console.warn(`Could not store query ${hashKey(queryKey)}`, error);
    });
  };

  const createListener = <Data>(resource: LiveResource<Data>, hash: string): Listener => {
    const listener: Listener = {
      retainCount: 0,
      start: async () => {
        setFailed(hash, false);
        const stored = await queryClient.ensureQueryData(getQueryOptions(resource));
        if (listener.retainCount === 0) return;
        listener.stop?.();
        listener.stop = resource.subscribe?.(api, stored, {
          next: (updater) => void update(resource, updater),
          error: (error) => {
            setFailed(hash, true);
            onListenerError(error);
          },
        });
      },
    };
    return listener;
  };

  return {
    queryClient,
    failures,
    getQueryOptions,
    read: ({ queryKey }) => queryClient.getQueryData(queryKey) ?? null,
    update,
    retain: (resource) => {
      const hash = hashKey(resource.queryKey);
      const listener = listeners.get(hash) ?? createListener(resource, hash);
      listeners.set(hash, listener);
      listener.retainCount += 1;
      if (listener.retainCount === 1) void listener.start();
      return () => {
        listener.retainCount -= 1;
        if (listener.retainCount > 0) return;
        listener.stop?.();
        listeners.delete(hash);
      };
    },
    removeQueries: (isRemoved) => {
      queryClient.removeQueries({
        type: 'inactive',
        predicate: ({ queryKey }) => isRemoved(queryKey as StoredQueryKey),
      });
      return removeStoredQueries(storage, isRemoved);
    },
    restartFailedListeners: () => {
      for (const hash of failures.getState().hashes) void listeners.get(hash)?.start();
    },
  };
};
