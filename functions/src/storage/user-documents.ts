import {
  type DocumentData,
  type DocumentSnapshot,
  FieldPath,
  type Query,
  type QuerySnapshot,
  Timestamp,
} from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues.js';
import { deleteTree } from './delete-tree';
import { getCollection, getDatabase } from './firebase';
import { MEMBER_COLLECTIONS, queryMemberDocuments } from './member-documents';

/** Every collection whose documents carry a `user_id`, with its subcollections. */
const USER_COLLECTIONS: Record<string, string[]> = {
  plans: ['slots', 'items', 'purchases', 'proposals', 'marks'],
  favourites: [],
  histories: [],
  notes: [],
  family_recipes: [],
  messages: [],
  conversations: [],
  views: [],
};

/** Server-only collections whose documents carry a `subject`. */
const SUBJECT_COLLECTIONS = ['links', 'quotas', 'invitations', 'summaries'];

const queryByUser = (collection: string, userId: string): Query =>
  getCollection(collection).where('user_id', '==', userId);

const toPlainData = (snapshot: DocumentSnapshot): DocumentData => ({
  id: snapshot.id,
  ...mapValues(snapshot.data(), (value) => (value instanceof Timestamp ? value.toDate() : value)),
});

const EXPORT_PAGE_SIZE = 200;

/** Serialises one document at a time, so that an old account's snapshots are never all in memory. */
const serializeQuery = async (
  query: Query,
  subcollections: string[] = [],
  isIncluded: (snapshot: DocumentSnapshot) => boolean = () => true,
): Promise<string> => {
  const texts: string[] = [];
  let page: Query | null = query;
  while (page) {
    const { docs }: QuerySnapshot = await page.limit(EXPORT_PAGE_SIZE).get();
    for (const snapshot of docs.filter(isIncluded)) {
      const children = await Promise.all(
        subcollections.map(async (name) => [
          name,
          (await snapshot.ref.collection(name).get()).docs.map(toPlainData),
        ]),
      );
      texts.push(JSON.stringify({ ...toPlainData(snapshot), ...Object.fromEntries(children) }));
    }
    const lastSnapshot: DocumentSnapshot | undefined = docs[EXPORT_PAGE_SIZE - 1];
    page = lastSnapshot ? query.startAfter(lastSnapshot) : null;
  }
  return `[${texts.join(',\n')}]`;
};

/** Returns the JSON text of each section of the user's export. */
export const serializeUserDocuments = async (userId: string): Promise<Record<string, string>> => {
  const sections: Record<string, string> = {
    profile: JSON.stringify(toPlainData(await getCollection('profiles').doc(userId).get())),
  };
  for (const [collection, subcollections] of Object.entries(USER_COLLECTIONS)) {
    sections[collection] = await serializeQuery(queryByUser(collection, userId), subcollections);
  }
  const isOutsideOwnPlans = ({ ref }: DocumentSnapshot): boolean =>
    !ref.path.startsWith(`plans/${userId}_`);
  for (const collection of MEMBER_COLLECTIONS) {
    const query = queryMemberDocuments(collection, userId);
    sections[collection] = await serializeQuery(query, [], isOutsideOwnPlans);
  }
  sections.households = await serializeQuery(
    getCollection('households').where('member_ids', 'array-contains', userId),
  );
  return sections;
};

export const deleteUserDocuments = async (userId: string, subjects: string[]): Promise<void> => {
  await getCollection('profiles').doc(userId).delete();
  for (const [collection, subcollections] of Object.entries(USER_COLLECTIONS)) {
    await deleteTree(queryByUser(collection, userId), subcollections);
  }
  for (const collection of MEMBER_COLLECTIONS)
    await deleteTree(queryMemberDocuments(collection, userId));
  await deleteTree(getCollection(`households/${userId}/entries`));
  // Format 1's rules let items be written below a plan that does not exist.
  await deleteTree(
    getDatabase()
      .collectionGroup('items')
      .orderBy(FieldPath.documentId())
      .startAt(`plans/${userId}_`)
      .endBefore(`plans/${userId}_\uf8ff`),
  );
  for (const collection of SUBJECT_COLLECTIONS) {
    await deleteTree(getCollection(collection).where('subject', 'in', subjects));
  }
};
