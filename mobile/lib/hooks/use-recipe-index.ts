import { isFamilyRecipeId, type RecipeCard } from '@calebasse/core';
import { useMemo } from 'react';
import { useCatalogue } from './use-catalogue';
import { useFamilyCards } from './use-family-cards';
import { useHousehold, useSharedProfile } from './use-household';

/** The catalogue's recipes and the household's own, by id. */
export interface RecipeIndex {
  listFamilyCards: () => RecipeCard[];
  getCard: (recipeId: string) => RecipeCard | undefined;
  getRevision: (recipeId: string) => number | undefined;
  /** True only when the recipe is known to be gone, never because data is still missing. */
  isRetired: (recipeId: string) => boolean;
}

export const useRecipeIndex = (): RecipeIndex => {
  const { data: catalogue, isComplete } = useCatalogue();
  const { recipe_revisions } = useSharedProfile();
  const isHouseholdKnown = useHousehold().isKnown;
  const familyCards = useFamilyCards();

  return useMemo(() => {
    const getRevision = (id: string): number | undefined =>
      catalogue?.cardsById.get(id)?.revision ?? recipe_revisions[id];
    const getCard = (id: string): RecipeCard | undefined =>
      id in recipe_revisions ? familyCards?.[id] : catalogue?.cardsById.get(id);
    return {
      getRevision,
      getCard,
      listFamilyCards: () => Object.keys(recipe_revisions).flatMap((id) => getCard(id) ?? []),
      isRetired: (id) =>
        getRevision(id) === undefined && (isFamilyRecipeId(id) ? isHouseholdKnown : isComplete),
    };
  }, [catalogue, isComplete, recipe_revisions, familyCards, isHouseholdKnown]);
};
