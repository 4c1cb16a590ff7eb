import type { Recipe } from '@calebasse/core';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from './use-account';
import { type Loadable, usePendingReason } from './use-live-data';
import { useRecipeIndex } from './use-recipe-index';
import { recipeKeys, useRecipeQueryOptions } from './use-recipe-query';

/** Downloads and stores the recipes, and again whenever the index has a newer revision. */
export const useStoredRecipes = (recipeIds: string[]): void => {
  const { cache } = useAccount();
  const { getRevision } = useRecipeIndex();
  const results = useQueries({ queries: recipeIds.map(useRecipeQueryOptions()) });
  const outdatedIds = recipeIds
    .filter((id, index) => {
      const stored = results[index]?.data;
      return stored !== undefined && (stored?.revision ?? 0) < (getRevision(id) ?? 0);
    })
    .join();

  useEffect(() => {
    for (const id of outdatedIds.split(',').filter(Boolean)) {
      void cache.queryClient.invalidateQueries(
        { queryKey: recipeKeys.detail(id) },
        { cancelRefetch: false },
      );
    }
  }, [cache, outdatedIds]);
};

export const useRecipe = (recipeId: string): Loadable<Recipe> & { isUnavailable: boolean } => {
  const { data, error, isPending } = useQuery(useRecipeQueryOptions()(recipeId));
  const isRetired = useRecipeIndex().isRetired(recipeId);
  const pendingReason = usePendingReason(error);
  useStoredRecipes([recipeId]);
  return {
    data: isRetired ? null : (data ?? null),
    isUnavailable: data === null || isRetired,
    pendingReason: isPending ? 'loading' : pendingReason,
  };
};

export const useRecordView = (recipeId: string): void => {
  const { api } = useAccount();
  useEffect(() => {
    // Best effort: it fails offline and for the day's second view, and neither concerns the cook.
    api.recordView(recipeId).catch(() => undefined);
  }, [api, recipeId]);
};
