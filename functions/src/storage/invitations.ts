import type { OpenInvitation } from '@calebasse/core';
import { type Query, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { deleteTree } from './delete-tree';
import { computeDigest } from './digest';
import { getCollection } from './firebase';

/** Enough to tell a few codes apart, and too little to guess one. */
const PREFIX_LENGTH = 3;

const queryInvitationsOf = (ownerId: string): Query =>
  getCollection('invitations').where('subject', '==', ownerId);

export const writeInvitation = async (
  ownerId: string,
  code: string,
  expiresAtMs: number,
): Promise<string> => {
  const id = computeDigest(code);
  await getCollection('invitations')
    .doc(id)
    .create({
      subject: ownerId,
      code_prefix: code.slice(0, PREFIX_LENGTH),
      expires_at: Timestamp.fromMillis(expiresAtMs),
    });
  return id;
};

export const readOpenInvitations = async (ownerId: string): Promise<OpenInvitation[]> =>
  (await queryInvitationsOf(ownerId).get()).docs
    .map((snapshot) => ({
      id: snapshot.id,
      code_prefix: snapshot.get('code_prefix') ?? '',
      expires_at: snapshot.get('expires_at').toMillis(),
    }))
    .filter(({ expires_at }) => expires_at > Date.now())
    .sort((first, second) => second.expires_at - first.expires_at);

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

/** The member's profile remembers the code, so that a retried request is recognised. */
export const consumeInvitation = (transaction: Transaction, code: string, userId: string): void => {
  const id = computeDigest(code);
  transaction.delete(getCollection('invitations').doc(id));
  transaction.update(getCollection('profiles').doc(userId), { invitation_id: id });
};

export const deleteInvitation = async (ownerId: string, id: string): Promise<void> => {
  const snapshot = await getCollection('invitations').doc(id).get();
  if (snapshot.get('subject') === ownerId) await snapshot.ref.delete();
};

export const deleteInvitationsOf = (ownerId: string): Promise<void> =>
  deleteTree(queryInvitationsOf(ownerId));
