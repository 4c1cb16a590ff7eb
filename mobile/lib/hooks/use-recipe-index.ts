import { isFamilyRecipeId, type Recipe, type RecipeCard, toRecipeCard } from '@calebasse/core';
import { type UseQueryResult, useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCatalogue } from './use-catalogue';
import { useHousehold, useMembership, useSharedProfile } from './use-household';
import { useRecipeQueryOptions } from './use-recipe-query';

/** The catalogue's recipes and the household's own, by id. */
export interface RecipeIndex {
  familyCards: RecipeCard[];
  getCard: (recipeId: string) => RecipeCard | undefined;
  getRevision: (recipeId: string) => number | undefined;
  /** True only when the recipe is known to be gone, never because data is still missing. */
  isRetired: (recipeId: string) => boolean;
}

const toCards = (results: UseQueryResult<Recipe | null>[]): RecipeCard[] =>
  results.flatMap(({ data }) => (data ? toRecipeCard(data) : []));

export const useRecipeIndex = (): RecipeIndex => {
  const { data: catalogue, isComplete } = useCatalogue();
  const { recipe_revisions } = useSharedProfile();
  const { isShared } = useMembership();
  const isHouseholdKnown = useHousehold().data !== null || !isShared;
  const familyCards = useQueries({
    queries: Object.keys(recipe_revisions).map(useRecipeQueryOptions()),
    combine: toCards,
  });

  return useMemo(() => {
    const getRevision = (id: string): number | undefined =>
      catalogue?.cardsById.get(id)?.revision ?? recipe_revisions[id];
    return {
      familyCards,
      getRevision,
      getCard: (id) => catalogue?.cardsById.get(id) ?? familyCards.find((card) => card.id === id),
      isRetired: (id) =>
        getRevision(id) === undefined && (isFamilyRecipeId(id) ? isHouseholdKnown : isComplete),
    };
  }, [catalogue, isComplete, recipe_revisions, familyCards, isHouseholdKnown]);
};
