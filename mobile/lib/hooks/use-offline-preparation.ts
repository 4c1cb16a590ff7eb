import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { pruneStoredQueries } from '../offline/query-persister';
import { type LiveResource, resources } from '../offline/resources';
import { cacheAppShell } from '../platform/app-shell';
import { useAccount } from './use-account';
import { useFavouriteIds } from './use-favourites';
import { useMembership, useSharedProfile } from './use-household';
import { useListRebuild } from './use-list-rebuild';
import { useLiveData } from './use-live-data';
import { useStoredRecipes } from './use-recipe';
import { useRecipeIndex } from './use-recipe-index';
import { useShoppingItems } from './use-shopping-list';
import { useWeek } from './use-week';

/** Long enough for a run of swaps to cause one rebuild. */
const BACKGROUND_REBUILD_DELAY_MS = 2500;
const MAX_STORED_FAVOURITES = 150;
const HOUSEKEEPING_DELAY_MS = 10_000;

/** Syncs a resource that the phone has never stored. After that, its own screens listen to it. */
const useFirstSync = <Data>(resource: LiveResource<Data>): void => {
  const { data, isPending } = useQuery(useAccount().cache.getQueryOptions(resource));
  useLiveData(resource, !isPending && data === null);
};

/** Keeps the week, its list, its recipes and the favourites on the phone, ready for the market. */
export const useOfflinePreparation = (): void => {
  const { storage } = useAccount();
  const { planId, weekOffset, slots, status } = useWeek();
  const favouriteIds = useFavouriteIds(false).data;
  const { recipe_revisions } = useSharedProfile();
  const { isRetired } = useRecipeIndex();
  const recipeIds = [
    ...new Set([
      ...slots.flatMap(({ recipe_id }) => recipe_id ?? []),
      ...Object.keys(recipe_revisions),
      ...(favouriteIds ?? []).slice(0, MAX_STORED_FAVOURITES),
    ]),
  ].filter((id) => !isRetired(id));

  useStoredRecipes(recipeIds);
  useListRebuild(BACKGROUND_REBUILD_DELAY_MS);
  const { isShared } = useMembership();
  const hasCurrentList = useShoppingItems(false).isCurrent;
  useLiveData(resources.items(planId), status === 'ready' && (isShared || !hasCurrentList));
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
  const canPrune = weekOffset === 0 && status === 'ready' && favouriteIds !== null;
  useEffect(() => {
    if (!canPrune) return;
    const timer = setTimeout(pruneStorage, HOUSEKEEPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPrune]);
};
