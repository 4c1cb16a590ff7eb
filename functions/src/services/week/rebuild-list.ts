import {
  buildShoppingList,
  type CallableResults,
  DAYS,
  estimateCost,
  findCard,
  getListSignature,
  mergeEntries,
  PLAN_FORMAT_VERSION,
  sumDays,
  withdrawRecipes,
} from '@calebasse/core';
import isEqual from 'lodash/isEqual.js';
import { runTransaction } from '../../storage/firebase';
import { readItemPurchases } from '../../storage/list/entries';
import { writeGeneratedItems } from '../../storage/list/items';
import { migratePantries, migratePlan } from '../../storage/list/migrate-list';
import { updatePlan, writeSlot } from '../../storage/plans';
import { summarizeSlots } from './linked-weeks';
import { readHouseholdContext, readPrices } from './menu-context';
import { refreshSlotCards } from './refresh-slots';
import { assertPlanMember, readExistingWeek } from './week-access';

/**
 * Brings the slots' copies of their recipes, and the stored `items`, up to date. Phones work the
 * list out for themselves. `withdrawnIds` are recipes of which no trace may stay in the week.
 */
export const rebuildList = async (
  userId: string,
  planId: string,
  withdrawnIds: string[] = [],
): Promise<CallableResults['rebuildList']> => {
  const context = await readHouseholdContext(userId);
  const { ownerId, profile, members, recipesById } = context;
  const { dictionary } = context.catalogue;
  assertPlanMember(userId, profile, planId);
  const [priceResult] = await Promise.all([readPrices(context), migratePantries(ownerId, members)]);

  return runTransaction(async (transaction) => {
    const week = await readExistingWeek(planId, transaction);
    const { appetite } = week.plan;
    const slots = await refreshSlotCards(
      week.slots.map((slot) => withdrawRecipes(slot, withdrawnIds)),
      context,
    );
    const items = buildShoppingList(slots, { recipesById, appetite, dictionary }).map((item) => ({
      ...item,
      estimated_cost: priceResult && estimateCost(item, priceResult.prices, dictionary),
    }));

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

    for (const [index, slot] of slots.entries()) {
      if (isMigrating || !isEqual(slot, week.slots[index]))
        writeSlot(transaction, planId, { ...slot, version: slot.version + 1 }, context);
    }
    updatePlan(transaction, planId, {
      ...summarizeSlots(slots),
      item_hashes: writeGeneratedItems(transaction, { ...week, plan }, items, isChecked),
      list_signature: getListSignature(
        slots,
        [appetite, profile.shopping_country],
        ({ id }) => findCard(id, context)?.revision,
      ),
    });
    return { item_count: items.length };
  });
};
