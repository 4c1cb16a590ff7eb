import { listFavouriteIds } from '@calebasse/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { resources } from '../offline/resources';
import { showErrorToast } from '../toast';
import { useAccount } from './use-account';
import { type Loadable, useLiveData } from './use-live-data';

/** The saved recipe ids, the most recent first. */
export const useFavouriteIds = (isListening = true): Loadable<string[]> => {
  const { queue } = useAccount();
  const { data: stored, pendingReason } = useLiveData(resources.favourites(), isListening);
  const edits = useStore(
    queue.store,
    useShallow((state) => state.edits.filter(({ kind }) => kind === 'favourite')),
  );
  const data = useMemo(
    () =>
      stored || edits.length > 0
        ? listFavouriteIds(Object.values(stored?.documents ?? {}), edits)
        : null,
    [stored, edits],
  );
  return { data, pendingReason };
};

export const useFavouriteToggle = (
  recipeId: string,
): { isSaved: boolean; toggleSaved: () => void } => {
  const { queue, userId } = useAccount();
  const stored = useLiveData(resources.favourites()).data?.documents[`${userId}_${recipeId}`];
  const isSaved = useFavouriteIds().data?.includes(recipeId) ?? false;
  const toggleSaved = (): void => {
    const timing = { edited_at: Date.now(), last_seen_at: stored?.updated_at ?? 0 };
    queue
      .enqueue([{ kind: 'favourite', recipe_id: recipeId, saved: !isSaved, ...timing }])
      .catch(showErrorToast);
  };
  return { isSaved, toggleSaved };
};
