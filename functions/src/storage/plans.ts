import {
  getSlotId,
  type Plan,
  planSchema,
  SLOT_POSITIONS,
  type Slot,
  slotSchema,
} from '@calebasse/core';
import { type DocumentReference, FieldValue, type Transaction } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import { getCollection, getDatabase, MAX_IN_VALUE_COUNT, readDocuments } from './firebase';
import { writeMenuHistory } from './menu-history';

export interface Week {
  planId: string;
  plan: Plan;
  slots: Slot[];
}

export const getPlanReference = (planId: string): DocumentReference =>
  getCollection('plans').doc(planId);

/** Reads by id, which takes one round trip and locks only this plan's documents. */
export const readWeek = async (planId: string, transaction?: Transaction): Promise<Week | null> => {
  const reference = getPlanReference(planId);
  const slotReferences = SLOT_POSITIONS.map((position) =>
    reference.collection('slots').doc(getSlotId(position)),
  );
  const [planSnapshot, ...slotSnapshots] = await readDocuments(
    [reference, ...slotReferences],
    transaction,
  );
  if (!planSnapshot?.exists) return null;
  return {
    planId,
    plan: planSchema.parse(planSnapshot.data()),
    slots: slotSnapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => slotSchema.parse(snapshot.data())),
  };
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

/** Returns the slots as stored, with their new versions. */
export const writeSlots = (transaction: Transaction, planId: string, slots: Slot[]): Slot[] => {
  const storedSlots = slots.map((slot) => ({ ...slot, version: slot.version + 1 }));
  for (const slot of storedSlots) {
    const reference = getPlanReference(planId).collection('slots').doc(getSlotId(slot));
    transaction.set(reference, {
      ...slot,
      plan_id: planId,
      synced_at: FieldValue.serverTimestamp(),
    });
  }
  writeMenuHistory(transaction, planId, storedSlots);
  return storedSlots;
};

export const queryPlanIdsWithRecipes = async (recipeIds: string[]): Promise<Set<string>> => {
  const slots = getDatabase().collectionGroup('slots').select('plan_id');
  const results = await Promise.all(
    chunk(recipeIds, MAX_IN_VALUE_COUNT).map((ids) => slots.where('recipe_id', 'in', ids).get()),
  );
  return new Set(results.flatMap(({ docs }) => docs.map((snapshot) => snapshot.get('plan_id'))));
};
