import {
  getSlotId,
  listRecipeIds,
  type Plan,
  parseSlots,
  planSchema,
  SLOT_POSITIONS,
  type Slot,
  type SlotPosition,
  type StoredSlot,
  storedSlotSchema,
  toStoredSlot,
} from '@calebasse/core';
import { type DocumentReference, FieldValue, type Transaction } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import { getCollection, getDatabase, MAX_IN_VALUE_COUNT, readDocuments } from './firebase';
import type { AvailableRecipes } from './recipe-summaries';

export interface StoredWeek {
  planId: string;
  plan: Plan;
  slots: Slot[];
}

export const getPlanReference = (planId: string): DocumentReference =>
  getCollection('plans').doc(planId);

const getSlotReference = (planId: string, position: SlotPosition): DocumentReference =>
  getPlanReference(planId).collection('slots').doc(getSlotId(position));

/** Reads by id, which takes one round trip and locks only this plan's documents. */
export const readWeek = async (
  planId: string,
  transaction?: Transaction,
  positions: readonly SlotPosition[] = SLOT_POSITIONS,
): Promise<StoredWeek | null> => {
  const [planSnapshot, ...slotSnapshots] = await readDocuments(
    [getPlanReference(planId), ...positions.map((position) => getSlotReference(planId, position))],
    transaction,
  );
  if (!planSnapshot?.exists) return null;
  return {
    planId,
    plan: planSchema.parse(planSnapshot.data()),
    slots: parseSlots(
      slotSnapshots.flatMap((snapshot) => storedSlotSchema.safeParse(snapshot.data()).data ?? []),
    ),
  };
};

/** A missing plan is `null`. Each plan that exists has its `recipe_ids`. */
export const readPlans = async (
  planIds: string[],
  transaction?: Transaction,
): Promise<(Plan | null)[]> => {
  const snapshots = await readDocuments(planIds.map(getPlanReference), transaction);
  return Promise.all(
    snapshots.map(async (snapshot) => {
      const plan = planSchema.safeParse(snapshot.data()).data ?? null;
      if (!plan || plan.recipe_ids) return plan;
      const history = await getCollection('histories').doc(snapshot.id).get();
      return {
        ...plan,
        recipe_ids: Object.values<string>(history.get('recipe_ids') ?? {}).filter(Boolean),
      };
    }),
  );
};

export const createPlan = (transaction: Transaction, planId: string, plan: Plan): void => {
  transaction.create(getPlanReference(planId), {
    ...plan,
    created_at: FieldValue.serverTimestamp(),
  });
};

export const updatePlan = (
  transaction: Transaction,
  planId: string,
  fields: Partial<Plan>,
): void => {
  transaction.update(getPlanReference(planId), fields);
};

export const toSlotDocument = (
  slot: Slot,
  { getEncodedAmounts }: Pick<AvailableRecipes, 'getEncodedAmounts'>,
): StoredSlot => ({
  ...toStoredSlot(slot),
  amounts: Object.fromEntries(
    listRecipeIds([slot]).flatMap((id) => {
      const amounts = getEncodedAmounts(id);
      return amounts ? [[id, amounts]] : [];
    }),
  ),
});

export const writeSlot = (
  transaction: Transaction,
  planId: string,
  slot: Slot,
  recipes: AvailableRecipes,
): void => {
  transaction.set(getSlotReference(planId, slot), {
    ...toSlotDocument(slot, recipes),
    recipe_ids: listRecipeIds([slot]),
    plan_id: planId,
    synced_at: FieldValue.serverTimestamp(),
  });
};

/** A slot of format 1 has no `recipe_ids`. */
export const queryPlanIdsWithRecipes = async (recipeIds: string[]): Promise<Set<string>> => {
  const slots = getDatabase().collectionGroup('slots').select('plan_id');
  const results = await Promise.all(
    chunk(recipeIds, MAX_IN_VALUE_COUNT).flatMap((ids) => [
      slots.where('recipe_id', 'in', ids).get(),
      slots.where('recipe_ids', 'array-contains-any', ids).get(),
    ]),
  );
  return new Set(results.flatMap(({ docs }) => docs.map((snapshot) => snapshot.get('plan_id'))));
};
