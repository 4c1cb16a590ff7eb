import {
  buildShoppingList,
  type CallableResults,
  DAYS,
  getListSignature,
  mergeEntries,
  PLAN_FORMAT_VERSION,
  sumDays,
} from '@calebasse/core';
import { readCatalogue } from '../storage/catalogue-index';
import { readItemPurchases } from '../storage/list/entries';
import { writeGeneratedItems } from '../storage/list/items';
import { migratePantries, migratePlan } from '../storage/list/migrate-list';
import { updatePlan } from '../storage/plans';
import { readAvailableRecipes } from './household/available-recipes';
import { readHousehold } from './household/household-profile';
import { assertPlanMember, updateWeek } from './week-access';

/** Brings the stored `items` in line with the week. Phones work the list out for themselves. */
export const rebuildList = async (
  userId: string,
  planId: string,
): Promise<CallableResults['rebuildList']> => {
  const [catalogue, { ownerId, profile, members }] = await Promise.all([
    readCatalogue(),
    readHousehold(userId),
  ]);
  assertPlanMember(userId, profile, planId);
  await migratePantries(ownerId, members);

  return updateWeek(planId, async (transaction, week) => {
    const recipeIds = week.slots.flatMap(({ recipe_id }) => recipe_id ?? []);
    const recipesById = await readAvailableRecipes(recipeIds, catalogue, profile);
    const items = buildShoppingList(week.slots, recipesById, catalogue.dictionary);

    // Every item of format 1 is written anew: it holds a mark, and may hold outdated `uses`.
    const isMigrating = week.plan.format_version < PLAN_FORMAT_VERSION;
    const plan = isMigrating ? { ...week.plan, item_hashes: {} } : week.plan;
    const newIds = items.map(({ id }) => id).filter((id) => !(id in plan.item_hashes));
    const { purchasesByItemId } = mergeEntries([
      ...(await readItemPurchases(transaction, planId, newIds)),
      ...(isMigrating ? await migratePlan(transaction, planId) : []),
    ]);
    const isChecked = (id: string): boolean =>
      sumDays(purchasesByItemId.get(id)?.quantities ?? {}, DAYS) > 0;

    updatePlan(transaction, planId, {
      item_hashes: writeGeneratedItems(transaction, { ...week, plan }, items, isChecked),
      list_signature: getListSignature(week.slots, ({ id }) => recipesById.get(id)?.revision),
    });
    return { item_count: items.length };
  });
};
