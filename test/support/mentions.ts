import { getDatabase } from '../../functions/src/storage/firebase';

const SUBCOLLECTIONS = ['slots', 'items', 'marks', 'proposals'];

/** Returns the path of every document outside the catalogue whose path or data holds a text. */
export const findMentions = async (texts: string[]) => {
  const database = getDatabase();
  const collections = (await database.listCollections()).filter(
    ({ id }) => id !== 'recipes' && id !== 'catalogue',
  );
  const queries = [...collections, ...SUBCOLLECTIONS.map((name) => database.collectionGroup(name))];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) =>
      texts.some((text) => JSON.stringify([document.ref.path, document.data()]).includes(text)),
    )
    .map(({ ref }) => ref.path);
};
