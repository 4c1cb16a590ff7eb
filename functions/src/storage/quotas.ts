import {
  type DocumentData,
  type DocumentReference,
  FieldValue,
  Timestamp,
} from 'firebase-admin/firestore';
import { getCollection, readDocuments, runTransaction } from './firebase';

const HOUR_MS = 60 * 60 * 1000;
/** The day on which daylight saving begins. */
const SHORTEST_DAY_MS = 23 * HOUR_MS;

export interface Quota {
  name: string;
  /** Whose use is counted: a uid, or the hash of an address. Account deletion queries it. */
  subject: string;
  limit: number;
  /** When a window that opens now would end, in server-clock milliseconds. */
  windowEndMs: number;
  /** Keeps resets about a day apart, whatever time zone the client claims. */
  isDaily?: boolean;
  /** Requests with the same id are counted once. */
  requestId?: string;
}

const getQuotaReference = ({ name, subject }: Quota): DocumentReference =>
  getCollection('quotas').doc(`${name}_${subject}`);

export type Reservation = 'reserved' | 'repeated' | 'exhausted';

interface QuotaWindow {
  count: number;
  endMs: number;
  requestIds: string[];
}

const getWindow = (quota: Quota, stored: DocumentData = {}): QuotaWindow => {
  const previousEndMs: number = stored.resets_at?.toMillis() ?? 0;
  if (previousEndMs > Date.now())
    return { count: stored.count, endMs: previousEndMs, requestIds: stored.request_ids ?? [] };
  const earliestEndMs = quota.isDaily ? previousEndMs + SHORTEST_DAY_MS : 0;
  return { count: 0, endMs: Math.max(quota.windowEndMs, earliestEndMs), requestIds: [] };
};

/** Counts one use against every quota, or against none if any is exhausted. */
export const reserveQuotas = (quotas: Quota[]): Promise<Reservation> =>
  runTransaction(async (transaction) => {
    const snapshots = await readDocuments(quotas.map(getQuotaReference), transaction);
    const windows = quotas.map((quota, index) => ({
      quota,
      ...getWindow(quota, snapshots[index]?.data()),
    }));
    if (windows.some(({ quota, requestIds }) => requestIds.includes(quota.requestId ?? '')))
      return 'repeated';
    if (windows.some(({ quota, count }) => count >= quota.limit)) return 'exhausted';
    for (const { quota, count, endMs, requestIds } of windows) {
      transaction.set(getQuotaReference(quota), {
        subject: quota.subject,
        count: count + 1,
        resets_at: Timestamp.fromMillis(endMs),
        ...(quota.requestId && { request_ids: [...requestIds, quota.requestId] }),
      });
    }
    return 'reserved';
  });

/** Gives back a reservation whose request failed. */
export const releaseQuotas = async (quotas: Quota[]): Promise<void> => {
  await Promise.all(
    quotas.map((quota) =>
      getQuotaReference(quota).update({
        count: FieldValue.increment(-1),
        ...(quota.requestId && { request_ids: FieldValue.arrayRemove(quota.requestId) }),
      }),
    ),
  );
};

/** Returns the number of calls in this clock hour, this one included. It takes no lock. */
export const countHourlyCall = async (name: string, userId: string): Promise<number> => {
  const hour = Math.floor(Date.now() / HOUR_MS);
  const reference = getCollection('quotas').doc(`${name}_${userId}_${hour}`);
  const resets_at = Timestamp.fromMillis((hour + 1) * HOUR_MS);
  await reference.set(
    { subject: userId, count: FieldValue.increment(1), resets_at },
    { merge: true },
  );
  return (await reference.get()).get('count');
};
