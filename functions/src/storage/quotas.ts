import { type DocumentReference, FieldValue, Timestamp } from 'firebase-admin/firestore';
import { getCollection, readDocuments, runTransaction } from './firebase';

/** The day on which daylight saving begins. */
const SHORTEST_DAY_MS = 23 * 60 * 60 * 1000;

export interface Quota {
  name: string;
  /** Whose use is counted: a uid, or the hash of an address. Account deletion queries it. */
  subject: string;
  limit: number;
  /** When a window that opens now would end, in server-clock milliseconds. */
  windowEndMs: number;
  /** Keeps resets about a day apart, whatever time zone the client claims. */
  isDaily?: boolean;
}

const getQuotaReference = ({ name, subject }: Quota): DocumentReference =>
  getCollection('quotas').doc(`${name}_${subject}`);

/** Counts one use against every quota, or against none if any is exhausted. */
export const reserveQuotas = (quotas: Quota[]): Promise<boolean> =>
  runTransaction(async (transaction) => {
    const snapshots = await readDocuments(quotas.map(getQuotaReference), transaction);
    const windows = quotas.map((quota, index) => {
      const stored = snapshots[index]?.data();
      const previousEndMs: number = stored?.resets_at.toMillis() ?? 0;
      if (previousEndMs > Date.now()) return { quota, count: stored?.count, endMs: previousEndMs };
      const earliestEndMs = quota.isDaily ? previousEndMs + SHORTEST_DAY_MS : 0;
      return { quota, count: 0, endMs: Math.max(quota.windowEndMs, earliestEndMs) };
    });
    if (windows.some(({ quota, count }) => count >= quota.limit)) return false;
    for (const { quota, count, endMs } of windows) {
      transaction.set(getQuotaReference(quota), {
        subject: quota.subject,
        count: count + 1,
        resets_at: Timestamp.fromMillis(endMs),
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
