import { buildShoppingList, type CallableResults, getListSignature } from '@calebasse/core';
import { readCatalogue } from '../storage/catalogue-index';
import { writeGeneratedItems } from '../storage/items';
import { readRecipes } from '../storage/recipes';
import { assertPlanOwner, updateWeek } from './week-access';

export const rebuildShoppingList = async (
  userId: string,
  planId: string,
): Promise<CallableResults['rebuildList']> => {
  assertPlanOwner(userId, planId);
  const catalogue = await readCatalogue();

  return updateWeek(planId, async (transaction, week) => {
    const recipeIds = week.slots
      .flatMap(({ recipe_id }) => recipe_id ?? [])
      .filter((id) => catalogue.cardsById.has(id));
    const storedRecipes = await readRecipes(recipeIds);
    const recipesById = new Map([...storedRecipes].map(([id, { recipe }]) => [id, recipe]));
    const items = buildShoppingList(week.slots, recipesById, catalogue.dictionary);
    await writeGeneratedItems(
      transaction,
      week,
      items,
      getListSignature(week.slots, (id) => recipesById.get(id)?.revision),
    );
    return { item_count: items.length };
  });
};
