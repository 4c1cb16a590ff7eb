import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { pruneStoredQueries } from '../offline/query-persister';
import { type LiveResource, resources } from '../offline/resources';
import { cacheAppShell } from '../platform/app-shell';
import { useAccount } from './use-account';
import { useFavouriteIds } from './use-favourites';
import { useSharedProfile } from './use-household';
import { useListRebuild } from './use-list-rebuild';
import { useLiveData } from './use-live-data';
import { useStoredRecipes } from './use-recipe';
import { useRecipeIndex } from './use-recipe-index';
import { useWeek } from './use-week';

/** Long enough for a run of swaps to cause one rebuild. */
const BACKGROUND_REBUILD_DELAY_MS = 2500;
const MAX_STORED_FAVOURITES = 150;
const PRUNE_DELAY_MS = 10_000;

/** Syncs a resource that the phone has never stored. After that, its own screens listen to it. */
const useFirstSync = <Data>(resource: LiveResource<Data>): void => {
  const { data, isPending } = useQuery(useAccount().cache.getQueryOptions(resource));
  useLiveData(resource, !isPending && data === null);
};

/** Keeps a week, its list and its recipes on the phone, ready for the market. Returns the recipes' ids. */
export const useWeekPreparation = (otherRecipeIds: string[]): string[] => {
  const { planId, slots, status } = useWeek();
  const { isRetired } = useRecipeIndex();
  const recipeIds = [
    ...new Set([...slots.flatMap(({ recipe_id }) => recipe_id ?? []), ...otherRecipeIds]),
  ].filter((id) => !isRetired(id));

  useStoredRecipes(recipeIds);
  useListRebuild(BACKGROUND_REBUILD_DELAY_MS);
  useLiveData(resources.items(planId), status === 'ready');
  return recipeIds;
};

/** Prepares the week on screen, the favourites and the family recipes, and prunes what is older. */
export const useOfflinePreparation = (isPreparingNextWeek: boolean): void => {
  const { storage } = useAccount();
  const { planId, weekOffset, status } = useWeek();
  const favouriteIds = useFavouriteIds(false).data;
  const recipeIds = useWeekPreparation([
    ...Object.keys(useSharedProfile().recipe_revisions),
    ...(favouriteIds ?? []).slice(0, MAX_STORED_FAVOURITES),
  ]);
  useFirstSync(resources.favourites());
  useFirstSync(resources.notes());
  useEffect(cacheAppShell, []);

  const pruneStorage = useEffectEvent(() => {
    // Plan ids end with their date, so a later week has a greater id.
    void pruneStoredQueries(
      storage,
      ([kind, id]) =>
        id === undefined || (kind === 'recipe' ? recipeIds.includes(id) : id >= planId),
    );
  });
  const canPrune =
    !isPreparingNextWeek && weekOffset === 0 && status === 'ready' && favouriteIds !== null;
  useEffect(() => {
    if (!canPrune) return;
    const timer = setTimeout(pruneStorage, PRUNE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPrune]);
};
