import { applyMemberMarks, memberMarkSchema, shoppingItemSchema } from '@calebasse/core';
import { FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';
import { getDatabase, runTransaction } from './firebase';
import { getPlanReference } from './plans';

/** What a member writes below another user's plans. */
export const MEMBER_COLLECTIONS = ['marks', 'proposals'];

const MARKS_PER_TRANSACTION = 100;

export const queryMemberDocuments = (collection: string, userId: string): Query =>
  getDatabase().collectionGroup(collection).where('user_id', '==', userId);

export const deleteProposal = (
  transaction: Transaction,
  planId: string,
  proposalId: string,
): void => {
  transaction.delete(getPlanReference(planId).collection('proposals').doc(proposalId));
};

/** Moves a leaving member's ticks and manual items into the owner's items, so the list is unchanged. */
export const transferMemberMarks = async (userId: string): Promise<void> => {
  const markCount = await runTransaction(async (transaction) => {
    const { docs } = await transaction.get(
      queryMemberDocuments('marks', userId).limit(MARKS_PER_TRANSACTION),
    );
    const transfers = await Promise.all(
      docs.map(async (snapshot) => {
        const mark = memberMarkSchema.parse(snapshot.data());
        const itemPath = `${snapshot.ref.parent.parent?.path}/items/${mark.item_id}`;
        return {
          mark,
          markReference: snapshot.ref,
          itemSnapshot: await transaction.get(getDatabase().doc(itemPath)),
        };
      }),
    );
    for (const { mark, markReference, itemSnapshot } of transfers) {
      const storedItems = itemSnapshot.exists
        ? [shoppingItemSchema.parse({ ...itemSnapshot.data(), id: mark.item_id })]
        : [];
      const [item] = applyMemberMarks(storedItems, [mark]);
      if (item && item !== storedItems[0]) {
        transaction.set(itemSnapshot.ref, {
          ...itemSnapshot.data(),
          ...item,
          synced_at: FieldValue.serverTimestamp(),
        });
      }
      transaction.delete(markReference);
    }
    return docs.length;
  });
  if (markCount === MARKS_PER_TRANSACTION) await transferMemberMarks(userId);
};
