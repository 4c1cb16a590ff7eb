import type { Query } from 'firebase-admin/firestore';
import { getDatabase } from './firebase';

const DELETE_BATCH_SIZE = 400;

/** Children go before their parent, so that an interrupted run leaves no unreachable document. */
export const deleteTree = async (query: Query, subcollections: string[] = []): Promise<void> => {
  const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
  if (docs.length === 0) return;
  const batch = getDatabase().batch();
  for (const { ref } of docs) {
    await Promise.all(subcollections.map((name) => deleteTree(ref.collection(name))));
    batch.delete(ref);
  }
  await batch.commit();
  if (docs.length === DELETE_BATCH_SIZE) await deleteTree(query, subcollections);
};
