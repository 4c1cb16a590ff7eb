import { type Kitchen, type ListedLine, listRecipeIds, readSlotAmounts } from '@calebasse/core';
import { useMemo } from 'react';
import { useIsOffline } from '../../offline/connection';
import { useDictionary } from '../use-catalogue';
import { useStoredRecipes } from '../use-recipe';
import { useRecipeIndex } from '../use-recipe-index';
import { useWeek } from './use-week';

/**
 * The amounts of the week's recipes. The slots carry them, so they arrive with the menu; only a week
 * of format 1 needs the recipes themselves. `kitchen` is `null` while they or the dictionary load.
 */
export const useKitchen = (): {
  kitchen: Kitchen<ListedLine> | null;
  missingRecipeCount: number;
} => {
  const { slots, storedSlots, plan } = useWeek();
  const { isRetired } = useRecipeIndex();
  const dictionary = useDictionary();
  const appetite = plan?.appetite ?? 'normal';

  const amountsById = useMemo(() => readSlotAmounts(storedSlots), [storedSlots]);
  const { recipes, missingCount, isLoading } = useStoredRecipes(
    listRecipeIds(slots).filter((id) => !amountsById.has(id) && !isRetired(id)),
  );
  const kitchen = useMemo(() => {
    const recipesById = new Map([...amountsById].filter(([id]) => !isRetired(id)));
    for (const recipe of recipes) recipesById.set(recipe.id, recipe);
    return dictionary && { recipesById, appetite, dictionary };
  }, [amountsById, recipes, isRetired, appetite, dictionary]);
  // Offline, a list that lacks a dish and says so is better than none.
  const isOffline = useIsOffline();
  return { kitchen: isLoading && !isOffline ? null : kitchen, missingRecipeCount: missingCount };
};
