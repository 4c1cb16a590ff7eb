import { type DocumentReference, FieldValue, Timestamp } from 'firebase-admin/firestore';
import { getCollection, readDocuments, runTransaction } from './firebase';

export interface Quota {
  name: string;
  /** Whose use is counted: a uid, or the hash of an address. Account deletion queries it. */
  subject: string;
  limit: number;
  /** When a window that opens now would end, in server-clock milliseconds. */
  windowEndMs: number;
}

const getQuotaReference = ({ name, subject }: Quota): DocumentReference =>
  getCollection('quotas').doc(`${name}_${subject}`);

/** Counts one use against every quota, or against none if any is exhausted. */
export const reserveQuotas = (quotas: Quota[]): Promise<boolean> =>
  runTransaction(async (transaction) => {
    const snapshots = await readDocuments(quotas.map(getQuotaReference), transaction);
    const windows = quotas.map((quota, index) => {
      const stored = snapshots[index]?.data();
      return stored && stored.resets_at.toMillis() > Date.now()
        ? { quota, count: stored.count, resets_at: stored.resets_at }
        : { quota, count: 0, resets_at: Timestamp.fromMillis(quota.windowEndMs) };
    });
    if (windows.some(({ quota, count }) => count >= quota.limit)) return false;
    for (const { quota, count, resets_at } of windows) {
      transaction.set(getQuotaReference(quota), {
        subject: quota.subject,
        count: count + 1,
        resets_at,
      });
    }
    return true;
  });

/** Gives back a reservation whose request failed. */
export const releaseQuotas = async (quotas: Quota[]): Promise<void> => {
  await Promise.all(
    quotas.map((quota) => getQuotaReference(quota).update({ count: FieldValue.increment(-1) })),
  );
};
