import {
  applyMarkEdits,
  applyMemberMarks,
  createMarkEdit,
  type Edit,
  hasCurrentItems,
  type Mark,
  type ShoppingItem,
  selectCurrentItems,
} from '@calebasse/core';
import { startTransition, useCallback, useEffect, useMemo, useState } from 'react';
import { resources } from '../offline/resources';
import { showErrorToast } from '../toast';
import { useAccount } from './use-account';
import { useMembership } from './use-household';
import { type Loadable, useLiveData } from './use-live-data';
import { useWeekIdentity } from './use-week-identity';

/** The unsent edits, updated in a transition so that a tap paints before the list is recomputed. */
const useDeferredEdits = (): Edit[] => {
  const { store } = useAccount().queue;
  const [edits, setEdits] = useState(() => store.getState().edits);
  useEffect(() => {
    setEdits(store.getState().edits);
    return store.subscribe((state) => startTransition(() => setEdits(state.edits)));
  }, [store]);
  return edits;
};

/** The week's items with the unsent edits applied, cleared ones included. */
export const useShoppingItems = (
  isListening = true,
): Loadable<ShoppingItem[]> & { isCurrent: boolean } => {
  const { planId } = useWeekIdentity();
  const plan = useLiveData(resources.plan(planId)).data?.value;
  const { data: stored, pendingReason } = useLiveData(resources.items(planId), isListening);
  const edits = useDeferredEdits();
  const marks = useLiveData(resources.marks(planId), useMembership().isShared).data;

  const syncedItems = useMemo(() => {
    if (!plan || !stored) return null;
    return applyMemberMarks(
      selectCurrentItems(Object.values(stored.documents), plan),
      Object.values(marks?.documents ?? {}),
    );
  }, [plan, stored, marks]);
  const data = useMemo(
    () => syncedItems && applyMarkEdits(syncedItems, edits, planId),
    [syncedItems, edits, planId],
  );
  return {
    data,
    pendingReason,
    isCurrent: Boolean(plan && stored && hasCurrentItems(stored.documents, plan)),
  };
};

export type MarkItems = (items: ShoppingItem[], getMark: (item: ShoppingItem) => Mark) => void;

/** Ticks, clears and manual items all go through the queue, online or not. */
export const useMarkItems = (): MarkItems => {
  const { queue } = useAccount();
  const { planId } = useWeekIdentity();
  return useCallback(
    (items, getMark) => {
      const edits = items.map((item) => createMarkEdit(planId, item, getMark(item), Date.now()));
      queue.enqueue(edits).catch(showErrorToast);
    },
    [queue, planId],
  );
};
