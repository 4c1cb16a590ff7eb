import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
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
  // biome-ignore lint/correctness/useExhaustiveDependencies: `hash` identifies `resource`, which is recreated on each render
  const stableResource = useMemo(() => resource, [hash]);
  const { data, isPending: isRestoring } = useQuery(
    useMemo(() => cache.getQueryOptions(stableResource), [cache, stableResource]),
  );
  const pendingReason = usePendingReason(
    useStore(cache.failures, ({ hashes }) => hashes.includes(hash)),
  );

  useEffect(
    () => (isListening ? cache.retain(stableResource) : undefined),
    [cache, stableResource, isListening],
  );

  return { data: data ?? null, pendingReason: isRestoring ? 'loading' : pendingReason };
};
