import { Timestamp } from 'firebase-admin/firestore';
import { computeDigest } from './digest';
import { getCollection, runTransaction } from './firebase';

export const createLink = async (
  email: string,
  token: string,
  expiresAtMs: number,
): Promise<void> => {
  await getCollection('links')
    .doc(computeDigest(token))
    .create({ subject: computeDigest(email), expires_at: Timestamp.fromMillis(expiresAtMs) });
};

/** Returns true for exactly one caller. A wrong `email` leaves the link usable. */
export const consumeLink = (email: string, token: string): Promise<boolean> =>
  runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getCollection('links').doc(computeDigest(token)));
    if (snapshot.get('subject') !== computeDigest(email)) return false;
    transaction.delete(snapshot.ref);
    // TTL deletion can lag by a day, so expiry is checked here.
    return snapshot.get('expires_at').toMillis() > Date.now();
  });
