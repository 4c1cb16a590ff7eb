import type { Schema } from '@calebasse/core';
import {
  type DocumentReference,
  onSnapshot,
  type Query,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';
import { checkFormatVersion } from '../format-support';
import type { Changes, Observer, Unsubscribe } from './types';

// Offline, the SDK answers from its empty in-memory cache as if the data did not exist. Both
// functions therefore report only snapshots that the server has confirmed.

export const subscribeToDocument = <Value>(
  reference: DocumentReference,
  schema: Schema<Value>,
  observer: Observer<Value | null>,
  supportedFormatVersion: number = Number.POSITIVE_INFINITY,
): Unsubscribe =>
  onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      if (!snapshot.exists()) return observer.next(null);
      if (!checkFormatVersion(snapshot.get('format_version'), supportedFormatVersion)) return;
      const result = schema.safeParse(snapshot.data());
      if (result.success) observer.next(result.data);
      else observer.error(result.error);
    },
    observer.error,
  );

/** Reads only what changed after `cursor`, so reopening an unchanged collection costs one read. */
export const subscribeToChanges = <Document>(
  source: Query,
  schema: Schema<Document>,
  cursor: number,
  observer: Observer<Changes<Document>>,
): Unsubscribe =>
  onSnapshot(
    cursor === 0 ? source : query(source, where('synced_at', '>', Timestamp.fromMillis(cursor))),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      const changes: Changes<Document> = { documents: {}, cursor };
      for (const document of snapshot.docs) {
        const data = document.data();
        const result = schema.safeParse({ ...data, id: document.id });
        if (result.success) changes.documents[document.id] = result.data;
        else console.warn(`Skipping unreadable document ${document.ref.path}`);
        changes.cursor = Math.max(changes.cursor, Math.floor(data.synced_at?.toMillis() ?? 0));
      }
      observer.next(changes);
    },
    observer.error,
  );
