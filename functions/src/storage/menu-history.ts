import { getPlanOwnerId, getSlotId, type Slot } from '@calebasse/core';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, readDocuments } from './firebase';

// `histories/{planId}` copies a week's recipe ids, so that reading a past week costs 1 read, not 21.

export const writeMenuHistory = (transaction: Transaction, planId: string, slots: Slot[]): void => {
  if (slots.length === 0) return;
  const recipe_ids = Object.fromEntries(slots.map((slot) => [getSlotId(slot), slot.recipe_id]));
  transaction.set(
    getCollection('histories').doc(planId),
    { user_id: getPlanOwnerId(planId), recipe_ids },
    { merge: true },
  );
};

export const readPlannedRecipeIds = async (planIds: string[]): Promise<Set<string>> => {
  const snapshots = await readDocuments(planIds.map((id) => getCollection('histories').doc(id)));
  const ids = snapshots.flatMap((snapshot) =>
    Object.values<string | null>(snapshot.get('recipe_ids') ?? {}),
  );
  return new Set(ids.filter((id) => id !== null));
};
