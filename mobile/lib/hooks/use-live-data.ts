import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { isOfflineError } from '../api/errors';
import { useIsOffline } from '../offline/connection';
import type { LiveResource } from '../offline/resources';
import { useAccount } from './use-account';

/** Why a screen has no data to show. */
export type PendingReason = 'loading' | 'offline' | 'error';

export interface Loadable<Data> {
  data: Data | null;
  /** Meaningful only while `data` is `null`. */
  pendingReason: PendingReason;
}

export const usePendingReason = (error: unknown): PendingReason => {
  const isOffline = useIsOffline();
  if (isOffline || isOfflineError(error)) return 'offline';
  return error ? 'error' : 'loading';
};

/** Returns the stored copy at once, then follows the server. With `isListening` false, it only reads that copy. */
export const useLiveData = <Data>(
  resource: LiveResource<Data>,
  isListening = true,
): Loadable<Data> => {
  const { cache } = useAccount();
  const hash = hashKey(resource.queryKey);
  const { data, isPending: isRestoring } = useQuery(cache.getQueryOptions(resource));
  const pendingReason = usePendingReason(
    useStore(cache.failures, ({ hashes }) => hashes.includes(hash)),
  );

  // biome-ignore lint/correctness/useExhaustiveDependencies: `hash` identifies `resource`, which is recreated on each render
  useEffect(() => (isListening ? cache.retain(resource) : undefined), [cache, hash, isListening]);

  return { data: data ?? null, pendingReason: isRestoring ? 'loading' : pendingReason };
};
