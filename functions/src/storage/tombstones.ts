import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import { getCollection } from './firebase';

/** Longer than the one-hour lifetime of an ID token. */
const RETENTION_MS = 2 * 60 * 60 * 1000;

const tombstoneSchema = z.object({
  /** Sessions that began before this time, in seconds, are refused. */
  valid_after: z.number().default(0),
  deleted: z.boolean().default(false),
});

export type Tombstone = z.infer<typeof tombstoneSchema>;

export const readTombstone = async (userId: string): Promise<Tombstone> =>
  tombstoneSchema.parse((await getCollection('tombstones').doc(userId).get()).data() ?? {});

export const writeTombstone = async (userId: string, fields: Partial<Tombstone>): Promise<void> => {
  await getCollection('tombstones').doc(userId).set(fields, { merge: true });
};

/** The TTL policy on `expires_at` removes the tombstone once no token can be valid. */
export const expireTombstone = async (userId: string): Promise<void> => {
  const expires_at = Timestamp.fromMillis(Date.now() + RETENTION_MS);
  await getCollection('tombstones').doc(userId).update({ expires_at });
};
