import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { STORED_QUERY_SCHEMAS, type StoredQueryKey } from './resources';
import { decodeStoredValue, encodeStoredValue, type ScopedStorage } from './storage';

const KEY_PREFIX = 'query';

export type QueryPersister = ReturnType<typeof experimental_createQueryPersister<string>>;

/** Throws on corrupt data, which the persister then discards. */
const deserializeQuery = (text: string): PersistedQuery => {
  const query = decodeStoredValue(text) as PersistedQuery;
  const schema = STORED_QUERY_SCHEMAS[(query.queryKey as StoredQueryKey)[0]];
  return { ...query, state: { ...query.state, data: schema.parse(query.state.data) } };
};

/** Stores each query under its own key, so that a tick rewrites the list and nothing else. */
export const createQueryPersister = (storage: ScopedStorage): QueryPersister =>
  experimental_createQueryPersister({
    storage,
    prefix: KEY_PREFIX,
    maxAge: Number.POSITIVE_INFINITY,
    serialize: encodeStoredValue,
    deserialize: deserializeQuery,
  });

/** The persister's key is its prefix, a hyphen and the query key as JSON. */
export const getQueryStorageKey = (queryKey: readonly string[]): string =>
  `${KEY_PREFIX}-${JSON.stringify(queryKey)}`;

export const listStoredQueryKeys = <QueryKey = string[]>(storageKeys: string[]): QueryKey[] =>
  storageKeys
    .filter((key) => key.startsWith(`${KEY_PREFIX}-[`))
    .map((key) => JSON.parse(key.slice(KEY_PREFIX.length + 1)));

export const removeStoredQueries = async (
  storage: ScopedStorage,
  isRemoved: (queryKey: StoredQueryKey) => boolean,
): Promise<void> => {
  const queryKeys = listStoredQueryKeys<StoredQueryKey>(await storage.listKeys());
  await Promise.all(queryKeys.filter(isRemoved).map(getQueryStorageKey).map(storage.removeItem));
};

const MAX_STORED_QUERY_LENGTH = 1_200_000;

/** Removes the least recently updated queries, except protected ones, until they fit the budget. */
export const pruneStoredQueries = async (
  storage: ScopedStorage,
  isProtected: (queryKey: StoredQueryKey) => boolean,
): Promise<void> => {
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await Promise.all(
    keys.map(async (key) => ({ key, text: (await storage.getItem(key)) ?? '' })),
  );
  let totalLength = entries.reduce((total, { text }) => total + text.length, 0);
  if (totalLength <= MAX_STORED_QUERY_LENGTH) return;

  const removableEntries = entries.flatMap((entry) => {
    try {
      const { queryKey, state } = decodeStoredValue(entry.text) as PersistedQuery;
      return isProtected(queryKey as StoredQueryKey)
        ? []
        : { ...entry, updatedAt: state.dataUpdatedAt };
    } catch {
      return { ...entry, updatedAt: 0 };
    }
  });
  for (const { key, text } of removableEntries.sort(
    (first, second) => first.updatedAt - second.updatedAt,
  )) {
    if (totalLength <= MAX_STORED_QUERY_LENGTH) return;
    await storage.removeItem(key);
    totalLength -= text.length;
  }
};
