import { listRecipeIds, MAX_FAMILY_RECIPE_COUNT } from '@calebasse/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useIsOffline } from '../offline/connection';
import { pruneStoredQueries } from '../offline/query-persister';
import { type LiveResource, PLAN_QUERY_KINDS, resources } from '../offline/resources';
import { cacheAppShell } from '../platform/app-shell';
import { useBackgroundRebuild } from './shopping/use-list-rebuild';
import { useAccount } from './use-account';
import { useFamilyCardSync } from './use-family-cards';
import { useFavouriteIds } from './use-favourites';
import { useMembership, useSharedProfile } from './use-household';
import { useLiveData } from './use-live-data';
import { useProfile } from './use-profile';
import { useStoredRecipes } from './use-recipe';
import { useRecipeIndex } from './use-recipe-index';
import { useRecipeQueryOptions } from './use-recipe-query';
import { useWeek } from './week/use-week';

const MAX_STORED_FAVOURITES = 150;
const PRUNE_DELAY_MS = 10_000;

/** Syncs a resource that the phone has never stored. After that, its own screens listen to it. */
const useFirstSync = <Data>(resource: LiveResource<Data>): void => {
  const { data, isPending } = useQuery(useAccount().cache.getQueryOptions(resource));
  useLiveData(resource, !isPending && data === null);
};

/** Stores recipes one at a time and observes none, so the cost is linear and spread out. */
const useRecipePrefetch = (recipeIds: string[]): void => {
  const { queryClient } = useAccount().cache;
  const { getRevision } = useRecipeIndex();
  const getQueryOptions = useRecipeQueryOptions();
  const isOffline = useIsOffline();
  const signature = recipeIds.map((id) => `${id}:${getRevision(id)}`).join();

  const prefetchRecipes = useEffectEvent(async (signal: AbortSignal) => {
    for (const id of recipeIds) {
      const revision = getRevision(id);
      if (signal.aborted || revision === undefined) continue;
      const recipe = await queryClient.ensureQueryData(getQueryOptions(id)).catch(() => undefined);
      if (recipe !== undefined && (recipe?.revision ?? 0) < revision)
        await queryClient.prefetchQuery({ ...getQueryOptions(id), staleTime: 0 });
    }
  });
  useEffect(() => {
    if (isOffline || signature === '') return;
    const controller = new AbortController();
    void prefetchRecipes(controller.signal);
    return () => controller.abort();
  }, [signature, isOffline]);
};

/** Keeps a week, its recipes and its purchases on the phone. Returns the recipes' ids. */
export const useWeekPreparation = (): string[] => {
  const { weekStart, status, slots } = useWeek();
  const scope = { owner_id: useMembership().ownerId, week_start: weekStart };
  useBackgroundRebuild();
  useLiveData(resources.entries(scope), status === 'ready');
  const recipeIds = listRecipeIds(slots);
  useStoredRecipes(recipeIds);
  return recipeIds;
};

/** Prepares the week on screen, the favourites and the family recipes, and prunes what is older. */
export const useOfflinePreparation = (isPreparingNextWeek: boolean): void => {
  const { storage } = useAccount();
  const { planId, weekOffset, status } = useWeek();
  const favouriteIds = useFavouriteIds(false).data;
  const weekRecipeIds = useWeekPreparation();
  // The user's own recipes come first.
  const familyIds = Object.keys({
    ...useProfile().recipe_revisions,
    ...useSharedProfile().recipe_revisions,
  });
  const otherRecipeIds = [
    ...familyIds.slice(0, MAX_FAMILY_RECIPE_COUNT),
    ...(favouriteIds ?? []).slice(0, MAX_STORED_FAVOURITES),
  ];
  useRecipePrefetch(otherRecipeIds);
  useFamilyCardSync();
  useFirstSync(resources.favourites());
  useFirstSync(resources.notes());
  useEffect(cacheAppShell, []);

  const pruneStorage = useEffectEvent(() => {
    const recipeIds = new Set([...weekRecipeIds, ...otherRecipeIds]);
    void pruneStoredQueries(storage, ([kind, id = '']) => {
      if (kind === 'recipe') return recipeIds.has(id);
      // Plan ids end with their date, so a later week has a greater id.
      return !PLAN_QUERY_KINDS.includes(kind) || id >= planId;
    });
  });
  const canPrune =
    !isPreparingNextWeek && weekOffset === 0 && status === 'ready' && favouriteIds !== null;
  useEffect(() => {
    if (!canPrune) return;
    const timer = setTimeout(pruneStorage, PRUNE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPrune]);
};
