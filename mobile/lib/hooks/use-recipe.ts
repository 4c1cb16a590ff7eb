import type { Recipe } from '@calebasse/core';
import { type UseQueryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { StoredQueryKey } from '../offline/resources';
import { useAccount } from './use-account';
import { useCatalogue } from './use-catalogue';
import { type Loadable, usePendingReason } from './use-live-data';

export const recipeKeys = {
  detail: (recipeId: string): StoredQueryKey => ['recipe', recipeId],
};

const useRecipeQueryOptions = (): ((recipeId: string) => UseQueryOptions<Recipe | null>) => {
  const { api } = useAccount();
  return (recipeId) => ({
    queryKey: recipeKeys.detail(recipeId),
    queryFn: () => api.fetchRecipe(recipeId),
  });
};

/** Downloads and stores the recipes, and again whenever the index has a newer revision. */
export const useStoredRecipes = (recipeIds: string[]): void => {
  const { cache } = useAccount();
  const cardsById = useCatalogue().data?.cardsById;
  const results = useQueries({ queries: recipeIds.map(useRecipeQueryOptions()) });
  const outdatedIds = recipeIds
    .filter((id, index) => {
      const stored = results[index]?.data;
      return stored !== undefined && (stored?.revision ?? 0) < (cardsById?.get(id)?.revision ?? 0);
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

/** Returns a function that tells whether a recipe has left the catalogue. */
export const useIsRetired = (): ((recipeId: string) => boolean) => {
  const { data: catalogue, isComplete } = useCatalogue();
  return (recipeId) => isComplete && !catalogue?.cardsById.has(recipeId);
};

export const useRecipe = (recipeId: string): Loadable<Recipe> & { isUnavailable: boolean } => {
  const { data, error, isPending } = useQuery(useRecipeQueryOptions()(recipeId));
  const isRetired = useIsRetired()(recipeId);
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
