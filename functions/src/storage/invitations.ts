import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { computeDigest } from './digest';
import { getCollection } from './firebase';
import { deleteTree } from './user-documents';

export const writeInvitation = async (
  ownerId: string,
  code: string,
  expiresAtMs: number,
): Promise<void> => {
  await getCollection('invitations')
    .doc(computeDigest(code))
    .create({ subject: ownerId, expires_at: Timestamp.fromMillis(expiresAtMs) });
};

/** Returns the inviter's uid, or `null` for an unknown, used or expired code. */
export const readInviterId = async (
  transaction: Transaction,
  code: string,
): Promise<string | null> => {
  const snapshot = await transaction.get(getCollection('invitations').doc(computeDigest(code)));
  return snapshot.exists && snapshot.get('expires_at').toMillis() > Date.now()
    ? snapshot.get('subject')
    : null;
};

export const deleteInvitation = (transaction: Transaction, code: string): void => {
  transaction.delete(getCollection('invitations').doc(computeDigest(code)));
};

export const deleteInvitationsOf = (ownerId: string): Promise<void> =>
  deleteTree(getCollection('invitations').where('subject', '==', ownerId));
