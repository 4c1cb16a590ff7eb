import type { Recipe } from '@calebasse/core';
import { useMemo } from 'react';
import { useStoredRecipes } from './use-recipe';
import { useRecipeIndex } from './use-recipe-index';
import { useWeek } from './use-week';

interface WeekRecipes {
  recipeIds: string[];
  recipesById: ReadonlyMap<string, Recipe>;
  /** True until the first recipes are restored or downloaded. */
  isLoading: boolean;
  /** Recipes that the week needs and that are not on the phone. */
  missingCount: number;
}

export const useWeekRecipes = (): WeekRecipes => {
  const { slots } = useWeek();
  const { isRetired } = useRecipeIndex();
  const recipeIds = [...new Set(slots.flatMap(({ recipe_id }) => recipe_id ?? []))].filter(
    (id) => !isRetired(id),
  );
  const { recipes, pendingCount, failedCount } = useStoredRecipes(recipeIds);
  return {
    recipeIds,
    recipesById: useMemo(() => new Map(recipes.map((recipe) => [recipe.id, recipe])), [recipes]),
    isLoading: pendingCount > recipes.length,
    missingCount: pendingCount + failedCount,
  };
};
