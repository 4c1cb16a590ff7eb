import { getListSignature } from '@calebasse/core';
import { useEffect, useMemo } from 'react';
import { useIsOffline } from '../offline/connection';
import { useAccount } from './use-account';
import { type OnlineMutation, useOnlineMutation } from './use-online-mutation';
import { useRecipeIndex } from './use-recipe-index';
import { useWeek } from './use-week';

export interface ListRebuild {
  /** True when the menu has changed since the list was built. */
  isStale: boolean;
  rebuild: OnlineMutation<string>;
}

/** Rebuilds a stale list once the menu has been unchanged for `delayMs`; never if it is `null`. */
export const useListRebuild = (delayMs: number | null): ListRebuild => {
  const { api } = useAccount();
  const { planId, plan, slots, status } = useWeek();
  const { getRevision, isRetired } = useRecipeIndex();
  const isOffline = useIsOffline();
  const rebuild = useOnlineMutation({
    scope: { id: 'list' },
    mutationFn: async (plan_id: string) => {
      await api.call('rebuildList', { plan_id });
    },
  });

  const signature = useMemo(() => {
    // Until the index is loaded, the slots' own cards stand in for it.
    const getSlotRevision = (id: string): number | undefined =>
      slots.find(({ recipe_id }) => recipe_id === id)?.card?.revision;
    return getListSignature(slots, (id) =>
      isRetired(id) ? undefined : (getRevision(id) ?? getSlotRevision(id)),
    );
  }, [slots, getRevision, isRetired]);
  const staleSignature =
    status === 'ready' && signature !== plan?.list_signature ? signature : null;

  const { mutate } = rebuild;
  useEffect(() => {
    if (staleSignature === null || delayMs === null || isOffline) return;
    const timer = setTimeout(() => mutate(planId), delayMs);
    return () => clearTimeout(timer);
  }, [staleSignature, delayMs, isOffline, mutate, planId]);

  return { isStale: staleSignature !== null, rebuild };
};
