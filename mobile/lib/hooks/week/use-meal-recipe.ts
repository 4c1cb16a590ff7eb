import {
  composeMealRecipe,
  findExtraBatch,
  findSlot,
  getPlate,
  listExtraBatches,
  type Recipe,
  type Slot,
  type SlotPosition,
  serveChilliAside,
} from '@calebasse/core';
import { useMemo } from 'react';
import { useRestrictions } from '../use-diet-conflicts';
import { useRecipe, useStoredRecipes } from '../use-recipe';
import { useWeek } from './use-week';

/**
 * A recipe as it is cooked at the meal that it was opened from: with that meal's pot, starch and
 * stand-ins. Opened from anywhere else, it is the recipe as written.
 */
export const useMealRecipe = (
  recipeId: string,
  position: SlotPosition | null,
): ReturnType<typeof useRecipe> & { slot?: Slot; plannedServings?: number } => {
  const { data: recipe, ...state } = useRecipe(recipeId);
  const { slots, plan } = useWeek();
  const { restrictions, dictionary } = useRestrictions();
  const candidate = position ? findSlot(slots, position) : undefined;
  const plate = candidate && getPlate(candidate);
  const isCooked = plate?.kind === 'dish' || Boolean(plate?.card.starch_part);
  const slot = plate?.card.id === recipeId && isCooked ? candidate : undefined;
  const { recipes: sides, missingCount } = useStoredRecipes(
    slot && plate?.starch ? [plate.starch.id] : [],
  );
  const batch = candidate && findExtraBatch(listExtraBatches(slots), candidate, recipeId);
  const appetite = plan?.appetite ?? 'normal';

  const data = useMemo((): Recipe | null => {
    if (!recipe || missingCount > 0) return null;
    const recipesById = new Map([recipe, ...sides].map((part) => [part.id, part]));
    return (slot && composeMealRecipe(slot, { recipesById, appetite, dictionary })) ?? recipe;
  }, [recipe, sides, missingCount, slot, appetite, dictionary]);
  return {
    ...state,
    slot,
    plannedServings: slot ? data?.base_servings : batch?.servings,
    data: useMemo(
      () => data && serveChilliAside(data, restrictions, dictionary),
      [data, restrictions, dictionary],
    ),
  };
};
