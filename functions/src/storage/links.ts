import type { LinkPurpose } from '@calebasse/core';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { computeDigest } from './digest';
import { getCollection, runTransaction } from './firebase';

const getLinkReference = (token: string): DocumentReference =>
  getCollection('links').doc(computeDigest(token));

export const createLink = async (
  email: string,
  token: string,
  purpose: LinkPurpose,
  expiresAtMs: number,
): Promise<void> => {
  await getLinkReference(token).create({
    subject: computeDigest(email),
    purpose,
    expires_at: Timestamp.fromMillis(expiresAtMs),
  });
};

/**
 * Gives the link to the first request that shows it, and to that request's retries alone. Returns
 * `null` for any other. A wrong `email` leaves the link usable.
 */
export const claimLink = (
  email: string,
  token: string,
  requestId: string,
): Promise<LinkPurpose | null> =>
  runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getLinkReference(token));
    const claim = computeDigest(requestId);
    const isUsable =
      snapshot.get('subject') === computeDigest(email) &&
      // TTL deletion can lag by a day, so expiry is checked here.
      snapshot.get('expires_at').toMillis() > Date.now() &&
      (snapshot.get('claim') ?? claim) === claim;
    if (!isUsable) return null;
    transaction.update(snapshot.ref, { claim });
    return snapshot.get('purpose') ?? 'sign_in';
  });
