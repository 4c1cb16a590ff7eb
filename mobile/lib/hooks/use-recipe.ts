import type { Recipe } from '@calebasse/core';
import { type UseQueryResult, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from './use-account';
import { type Loadable, usePendingReason } from './use-live-data';
import { useRecipeIndex } from './use-recipe-index';
import { recipeKeys, useRecipeQueryOptions } from './use-recipe-query';

interface StoredRecipes {
  recipes: Recipe[];
  /** In the order of the ids; `undefined` until loaded, and `null` for an unavailable recipe. */
  revisions: (number | null | undefined)[];
  /** The recipes that are still loading, or that could not be loaded. */
  missingCount: number;
  isLoading: boolean;
}

const combineResults = (results: UseQueryResult<Recipe | null>[]): StoredRecipes => ({
  recipes: results.flatMap(({ data }) => data ?? []),
  revisions: results.map(({ data }) => (data ? data.revision : data)),
  missingCount: results.filter(({ data }) => data === undefined).length,
  isLoading: results.some(({ isPending }) => isPending),
});

/** Downloads and stores the recipes, and again whenever the index has a newer revision. */
export const useStoredRecipes = (recipeIds: string[]): StoredRecipes => {
  const { cache } = useAccount();
  const { getRevision } = useRecipeIndex();
  const stored = useQueries({
    queries: recipeIds.map(useRecipeQueryOptions()),
    combine: combineResults,
  });
  const outdatedIds = recipeIds
    .filter((id, index) => {
      const revision = stored.revisions[index];
      return revision !== undefined && (revision ?? 0) < (getRevision(id) ?? 0);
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
  return stored;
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
