import { getListSignature } from '@calebasse/core';
import { useEffect, useMemo } from 'react';
import { useIsOffline } from '../offline/connection';
import { useAccount } from './use-account';
import { useCatalogue } from './use-catalogue';
import { type OnlineMutation, useOnlineMutation } from './use-online-mutation';
import { useWeek } from './use-week';

const REBUILD_KEY = ['rebuild-list'];

export interface ListRebuild {
  /** True when the menu has changed since the list was built. */
  isStale: boolean;
  rebuild: OnlineMutation<string>;
}

/** Rebuilds a stale list once the menu has been unchanged for `delayMs`; never if it is `null`. */
export const useListRebuild = (delayMs: number | null): ListRebuild => {
  const { api } = useAccount();
  const { planId, plan, slots, status } = useWeek();
  const { data: catalogue, isComplete } = useCatalogue();
  const isOffline = useIsOffline();
  const rebuild = useOnlineMutation({
    mutationKey: REBUILD_KEY,
    scope: { id: 'list' },
    mutationFn: async (plan_id: string) => {
      await api.call('rebuildList', { plan_id });
    },
  });

  const signature = useMemo(() => {
    // Until the index is loaded, the slots' own cards stand in for it.
    const slotCards = new Map(
      slots.flatMap(({ card }) => (card ? [[card.id, card] as const] : [])),
    );
    const cardsById = isComplete && catalogue ? catalogue.cardsById : slotCards;
    return getListSignature(slots, (id) => cardsById.get(id)?.revision);
  }, [slots, catalogue, isComplete]);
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
