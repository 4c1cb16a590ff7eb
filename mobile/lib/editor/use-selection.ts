import { MAX_PAGE_SIZE, type RecipeFilter, type RecipeSummary } from '@calebasse/core/editor';
import xorBy from 'lodash/xorBy';
import { useState } from 'react';
import type { AccountApi } from '../api/account-api';
import { useAccount } from '../hooks/use-account';
import { useOnlineMutation } from '../hooks/use-online-mutation';
import { showErrorToast } from '../toast';
import { useSavedRecipes } from './saved-recipes';
import { EDITOR_TIMEOUT_MS } from './use-editor-queries';

export interface Selection {
  recipes: RecipeSummary[];
  toggleRecipe: (recipe: RecipeSummary) => void;
  /** Selects every match of the filter, on all pages. */
  selectAll: () => void;
  isSelectingAll: boolean;
  clear: () => void;
}

const fetchAllMatches = async (
  api: AccountApi,
  filter: RecipeFilter,
  cursor: string | null = null,
): Promise<RecipeSummary[]> => {
  const request = { ...filter, cursor, page_size: MAX_PAGE_SIZE };
  const { recipes, next_cursor } = await api.call('listRecipes', request, EDITOR_TIMEOUT_MS);
  return next_cursor ? [...recipes, ...(await fetchAllMatches(api, filter, next_cursor))] : recipes;
};

/** A selection lasts only as long as its filter, so that no action reaches a hidden recipe. */
export const useSelection = (filter: RecipeFilter): Selection => {
  const { api } = useAccount();
  const [selection, setSelection] = useState({ filter, recipes: [] as RecipeSummary[] });
  const savedRecipes = useSavedRecipes();
  const recipes = (selection.filter === filter ? selection.recipes : []).map((recipe) => {
    const saved = savedRecipes[recipe.id];
    return saved && saved.revision > recipe.revision ? { ...recipe, ...saved } : recipe;
  });
  const { mutate, isPending } = useOnlineMutation({
    onError: showErrorToast,
    mutationFn: async (selectedFilter: RecipeFilter) =>
      setSelection({ filter: selectedFilter, recipes: await fetchAllMatches(api, selectedFilter) }),
  });

  return {
    recipes,
    toggleRecipe: (recipe) => setSelection({ filter, recipes: xorBy(recipes, [recipe], 'id') }),
    selectAll: () => mutate(filter),
    isSelectingAll: isPending,
    clear: () => setSelection({ filter, recipes: [] }),
  };
};
