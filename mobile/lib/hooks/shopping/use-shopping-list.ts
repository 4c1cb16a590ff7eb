import {
  addUnsentEntries,
  buildShoppingList,
  type EntryScope,
  type ListRecord,
  mergeEntries,
  type ShoppingList,
} from '@calebasse/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { resources } from '../../offline/resources';
import { useAccount } from '../use-account';
import { useCatalogue, useDictionary } from '../use-catalogue';
import { useHousehold, useMembership } from '../use-household';
import { type Loadable, useLiveData } from '../use-live-data';
import { useToday } from '../use-today';
import { useKitchen } from '../week/use-kitchen';
import { useWeek } from '../week/use-week';
import { useMarketCountry } from './use-food-name';

/** The merged entries of a week or, with `null`, those that outlive a week. Unsent ones count. */
export const useListRecord = (weekStart: EntryScope['week_start']): ListRecord => {
  const { queue, userId } = useAccount();
  const { ownerId, isShared } = useMembership();
  const memberIds = useHousehold().data?.member_ids;
  const scope = useMemo(() => ({ owner_id: ownerId, week_start: weekStart }), [ownerId, weekStart]);
  const stored = useLiveData(resources.entries(scope)).data;
  const edits = useStore(
    queue.store,
    useShallow((state) =>
      state.edits.filter((edit) => edit.kind === 'entry' && edit.scope.week_start === weekStart),
    ),
  );

  return useMemo(() => {
    // A listener that resumes from a cursor misses the deletion of a former member's entries.
    const entries = Object.values(stored?.documents ?? {}).filter(({ user_id }) =>
      isShared ? (memberIds?.includes(user_id) ?? true) : user_id === userId,
    );
    return mergeEntries(addUnsentEntries(entries, edits, scope, userId));
  }, [stored, isShared, memberIds, edits, scope, userId]);
};

/** Works the list out on the phone, from the week's slots and the household's entries. */
export const useShoppingList = (): Loadable<ShoppingList> & { missingRecipeCount: number } => {
  const { weekStart, slots, status } = useWeek();
  const { kitchen, missingRecipeCount } = useKitchen();
  const dictionary = useDictionary();
  const { pendingReason } = useCatalogue();
  const weekRecord = useListRecord(weekStart);
  const householdRecord = useListRecord(null);
  const country = useMarketCountry();
  const today = useToday();

  const isLoading = status === 'loading';
  const items = useMemo(
    () => (kitchen && !isLoading ? buildShoppingList(slots, kitchen) : null),
    [slots, kitchen, isLoading],
  );
  const data = useMemo(
    () =>
      dictionary &&
      items && { weekStart, today, country, items, weekRecord, householdRecord, dictionary },
    [weekStart, today, country, items, weekRecord, householdRecord, dictionary],
  );
  return { data, pendingReason: dictionary ? 'loading' : pendingReason, missingRecipeCount };
};
