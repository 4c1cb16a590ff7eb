import {
  type DocumentData,
  type DocumentSnapshot,
  type Query,
  Timestamp,
} from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues.js';
import { getCollection, getDatabase } from './firebase';
import { MEMBER_COLLECTIONS, queryMemberDocuments } from './member-documents';

/** Every collection whose documents carry a `user_id`, with its subcollections. */
const USER_COLLECTIONS: Record<string, string[]> = {
  plans: ['slots', 'items', ...MEMBER_COLLECTIONS],
  favourites: [],
  histories: [],
  notes: [],
  family_recipes: [],
  messages: [],
  conversations: [],
  views: [],
};

/** Server-only collections whose documents carry a `subject`. */
const SUBJECT_COLLECTIONS = ['links', 'quotas', 'invitations'];

const queryByUser = (collection: string, userId: string): Query =>
  getCollection(collection).where('user_id', '==', userId);

const toPlainData = (snapshot: DocumentSnapshot): DocumentData => ({
  id: snapshot.id,
  ...mapValues(snapshot.data(), (value) => (value instanceof Timestamp ? value.toDate() : value)),
});

const readTree = async (query: Query, subcollections: string[] = []): Promise<DocumentData[]> =>
  Promise.all(
    (await query.get()).docs.map(async (snapshot) => {
      const data = toPlainData(snapshot);
      for (const name of subcollections) data[name] = await readTree(snapshot.ref.collection(name));
      return data;
    }),
  );

export const readUserDocuments = async (userId: string): Promise<DocumentData> => {
  const documents: DocumentData = {
    profile: toPlainData(await getCollection('profiles').doc(userId).get()),
  };
  for (const [collection, subcollections] of Object.entries(USER_COLLECTIONS)) {
    documents[collection] = await readTree(queryByUser(collection, userId), subcollections);
  }
  for (const collection of MEMBER_COLLECTIONS) {
    documents[collection] = await readTree(queryMemberDocuments(collection, userId));
  }
  documents.households = await readTree(
    getCollection('households').where('member_ids', 'array-contains', userId),
  );
  return documents;
};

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

export const deleteUserDocuments = async (userId: string, subjects: string[]): Promise<void> => {
  await getCollection('profiles').doc(userId).delete();
  for (const [collection, subcollections] of Object.entries(USER_COLLECTIONS)) {
    await deleteTree(queryByUser(collection, userId), subcollections);
  }
  for (const collection of MEMBER_COLLECTIONS)
    await deleteTree(queryMemberDocuments(collection, userId));
  for (const collection of SUBJECT_COLLECTIONS) {
    await deleteTree(getCollection(collection).where('subject', 'in', subjects));
  }
};
