import {
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';
import { getCollection } from './firebase';

// `summaries` holds server-only caches of what would otherwise cost one read per document. Each
// can be deleted at any time, and is rebuilt by its next reader.

const getSummaryReference = (name: string, userId: string): DocumentReference =>
  getCollection('summaries').doc(`${name}_${userId}`);

export const readSummary = async <Value>(name: string, userId: string): Promise<Value | null> =>
  JSON.parse((await getSummaryReference(name, userId).get()).get('json') ?? 'null');

export const writeSummary = async (name: string, userId: string, value: unknown): Promise<void> => {
  await getSummaryReference(name, userId).set({ subject: userId, json: JSON.stringify(value) });
};

interface QuerySummary<Value> {
  values: Record<string, Value>;
  /** The greatest `synced_at` that is included, as seconds and nanoseconds. */
  cursor: [number, number];
}

/**
 * Returns one value per document of `query`, reading only the documents that changed since the
 * last call. A document whose value is `undefined` is left out.
 */
export const readQuerySummary = async <Value>(
  name: string,
  userId: string,
  query: Query,
  getValue: (snapshot: QueryDocumentSnapshot) => Value | undefined,
): Promise<Value[]> => {
  const stored = await readSummary<QuerySummary<Value>>(name, userId);
  const values = stored?.values ?? {};
  let cursor = new Timestamp(...(stored?.cursor ?? [0, 0]));
  const { docs } = await (stored ? query.where('synced_at', '>', cursor) : query).get();
  for (const snapshot of docs) {
    const value = getValue(snapshot);
    if (value === undefined) delete values[snapshot.id];
    else values[snapshot.id] = value;
    if (snapshot.get('synced_at') > cursor) cursor = snapshot.get('synced_at');
  }
  if (docs.length > 0)
    await writeSummary(name, userId, { values, cursor: [cursor.seconds, cursor.nanoseconds] });
  return Object.values(values);
};

export const deleteSummary = async (name: string, userId: string): Promise<void> => {
  await getSummaryReference(name, userId).delete();
};
