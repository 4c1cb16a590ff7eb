import { useEffect, useEffectEvent } from 'react';
import { pruneStoredQueries } from '../offline/query-persister';
import { resources } from '../offline/resources';
import { cacheAppShell } from '../platform/app-shell';
import { useAccount } from './use-account';
import { useFavouriteIds } from './use-favourites';
import { useListRebuild } from './use-list-rebuild';
import { useStoredRecipes } from './use-recipe';
import { useWeek } from './use-week';

/** Long enough for a run of swaps to cause one rebuild. */
const BACKGROUND_REBUILD_DELAY_MS = 2500;
const MAX_STORED_FAVOURITES = 150;
const HOUSEKEEPING_DELAY_MS = 10_000;

/** Keeps the week, its list, its recipes and the favourites on the phone, ready for the market. */
export const useOfflinePreparation = (): void => {
  const { cache, catalogue, storage } = useAccount();
  const { planId, slots, status } = useWeek();
  const favouriteIds = useFavouriteIds().data;
  const recipeIds = [
    ...new Set([
      ...slots.flatMap(({ recipe_id }) => recipe_id ?? []),
      ...(favouriteIds ?? []).slice(0, MAX_STORED_FAVOURITES),
    ]),
  ];

  useStoredRecipes(recipeIds);
  useListRebuild(BACKGROUND_REBUILD_DELAY_MS);
  useEffect(() => cache.retain(resources.items(planId)), [cache, planId]);
  useEffect(() => {
    catalogue.start();
    cacheAppShell();
  }, [catalogue]);

  const pruneStorage = useEffectEvent(() => {
    void pruneStoredQueries(
      storage,
      ([, id]) => id === undefined || id === planId || recipeIds.includes(id),
    );
  });
  const canPrune = status === 'ready' && favouriteIds !== null;
  useEffect(() => {
    if (!canPrune) return;
    const timer = setTimeout(pruneStorage, HOUSEKEEPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPrune]);
};
