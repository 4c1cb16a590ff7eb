import { getListSignature, listRecipeIds, PLAN_FORMAT_VERSION } from '@calebasse/core';
import { useEffect, useMemo } from 'react';
import { useIsOffline } from '../../offline/connection';
import { useAccount } from '../use-account';
import { useSharedProfile } from '../use-household';
import { type OnlineMutation, useOnlineMutation } from '../use-online-mutation';
import { useRecipeIndex } from '../use-recipe-index';
import { useWeek } from '../week/use-week';

/** Long enough for a run of swaps to cause one rebuild. */
const REBUILD_DELAY_MS = 2500;

export const useListRebuild = (): OnlineMutation<string> => {
  const { api } = useAccount();
  return useOnlineMutation({
    scope: { id: 'list' },
    mutationFn: async (plan_id: string) => {
      await api.call('rebuildList', { plan_id });
    },
  });
};

/** Keeps the server's `items` in line with the menu. No screen waits for it. */
export const useBackgroundRebuild = (): void => {
  const { planId, plan, slots, status } = useWeek();
  const { getRevision, isRetired } = useRecipeIndex();
  const { shopping_country } = useSharedProfile();
  const appetite = plan?.appetite ?? 'normal';
  const isOffline = useIsOffline();
  const { mutate } = useListRebuild();

  const signature = useMemo(
    // Until the index is loaded, the slots' own cards stand in for it.
    () =>
      getListSignature(slots, [appetite, shopping_country], ({ id, revision }) =>
        isRetired(id) ? undefined : (getRevision(id) ?? revision),
      ),
    [slots, appetite, shopping_country, getRevision, isRetired],
  );
  const staleSignature =
    status === 'ready' && signature !== plan?.list_signature ? signature : null;
  // Only a rebuild migrates a format 1 plan's ticks, or brings a retired recipe's last diet tags.
  const isUrgent =
    plan?.format_version !== PLAN_FORMAT_VERSION || listRecipeIds(slots).some(isRetired);
  const delayMs = isUrgent ? 0 : REBUILD_DELAY_MS;

  useEffect(() => {
    if (staleSignature === null || isOffline) return;
    const timer = setTimeout(() => mutate(planId), delayMs);
    return () => clearTimeout(timer);
  }, [staleSignature, delayMs, isOffline, mutate, planId]);
};
