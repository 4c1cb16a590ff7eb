import { type GeneratedItem, hashText, type Plan, storedMarkSchema } from '@calebasse/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import omit from 'lodash/omit.js';
import { readDocuments } from './firebase';
import { getPlanReference, updatePlan, type Week } from './plans';

/** Writes only the items that changed. Marks and manual items are left untouched. */
export const writeGeneratedItems = async (
  transaction: Transaction,
  { planId, plan }: Week,
  items: GeneratedItem[],
  listSignature: string,
): Promise<void> => {
  const collection = getPlanReference(planId).collection('items');
  const itemIds = items.map(({ id }) => id);

  const removedIds = Object.keys(omit(plan.item_hashes, itemIds));
  const removedMarks: Plan['removed_marks'] = omit(plan.removed_marks, itemIds);
  for (const snapshot of await readDocuments(
    removedIds.map((id) => collection.doc(id)),
    transaction,
  )) {
    const mark = storedMarkSchema.parse(snapshot.data() ?? {});
    if (mark.checked || mark.updated_at > 0) removedMarks[snapshot.id] = mark;
    transaction.delete(snapshot.ref);
  }

  const itemHashes: Plan['item_hashes'] = {};
  for (const { id, ...content } of items) {
    itemHashes[id] = hashText(JSON.stringify(content));
    if (itemHashes[id] === plan.item_hashes[id]) continue;
    const initialMark =
      id in plan.item_hashes ? {} : storedMarkSchema.parse(plan.removed_marks[id] ?? {});
    const fields = {
      ...initialMark,
      ...content,
      hash: itemHashes[id],
      plan_id: planId,
      synced_at: FieldValue.serverTimestamp(),
    };
    transaction.set(collection.doc(id), fields, { merge: true });
  }

  updatePlan(transaction, planId, {
    item_hashes: itemHashes,
    removed_marks: removedMarks,
    list_signature: listSignature,
  });
};
