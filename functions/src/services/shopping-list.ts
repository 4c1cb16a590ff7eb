import { buildShoppingList, type CallableResults, getListSignature } from '@calebasse/core';
import { readCatalogue } from '../storage/catalogue-index';
import { writeGeneratedItems } from '../storage/items';
import { readAvailableRecipes } from './household-recipes';
import { readHouseholdProfile } from './membership';
import { assertPlanMember, updateWeek } from './week-access';

export const rebuildShoppingList = async (
  userId: string,
  planId: string,
): Promise<CallableResults['rebuildList']> => {
  const [catalogue, profile] = await Promise.all([readCatalogue(), readHouseholdProfile(userId)]);
  assertPlanMember(userId, profile, planId);

  return updateWeek(planId, async (transaction, week) => {
    const recipeIds = week.slots.flatMap(({ recipe_id }) => recipe_id ?? []);
    const recipesById = await readAvailableRecipes(recipeIds, catalogue, profile);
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
