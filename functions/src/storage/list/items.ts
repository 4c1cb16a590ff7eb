import { hashText, type Plan, type ShoppingItem } from '@calebasse/core';
import type { Transaction } from 'firebase-admin/firestore';
import { getPlanReference, type StoredWeek } from '../plans';

/**
 * Writes the generated items that changed, and returns every item's hash. An item that is already
 * stored keeps its `checked`; a new one takes it from `isChecked`.
 */
export const writeGeneratedItems = (
  transaction: Transaction,
  { planId, plan }: StoredWeek,
  items: ShoppingItem[],
  isChecked: (itemId: string) => boolean,
): Plan['item_hashes'] => {
  const collection = getPlanReference(planId).collection('items');
  const itemHashes: Plan['item_hashes'] = {};
  for (const { id, ...content } of items) {
    itemHashes[id] = hashText(JSON.stringify(content));
    if (!(id in plan.item_hashes)) {
      transaction.set(collection.doc(id), { ...content, plan_id: planId, checked: isChecked(id) });
    } else if (itemHashes[id] !== plan.item_hashes[id]) {
      // Unlike `merge`, `mergeFields` replaces `uses` as a whole.
      transaction.set(collection.doc(id), content, { mergeFields: Object.keys(content) });
    }
  }
  for (const id of Object.keys(plan.item_hashes)) {
    if (!(id in itemHashes)) transaction.delete(collection.doc(id));
  }
  return itemHashes;
};
