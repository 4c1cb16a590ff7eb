import type { Recipe } from '@calebasse/core';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { StoredQueryKey } from '../offline/resources';
import { useAccount } from './use-account';

export const recipeKeys = {
  detail: (recipeId: string): StoredQueryKey => ['recipe', recipeId],
};

export const useRecipeQueryOptions = (): ((recipeId: string) => UseQueryOptions<Recipe | null>) => {
  const { api } = useAccount();
  return (recipeId) => ({
    queryKey: recipeKeys.detail(recipeId),
    queryFn: () => api.fetchRecipe(recipeId),
  });
};
