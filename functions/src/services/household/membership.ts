import type { ListEntry } from '@calebasse/core';
import { HttpsError } from 'firebase-functions/https';
import partition from 'lodash/partition.js';
import { deleteTree } from '../../storage/delete-tree';
import { runTransaction } from '../../storage/firebase';
import { readMembers, writeHousehold } from '../../storage/households';
import { deleteInvitationsOf } from '../../storage/invitations';
import { transferEntries } from '../../storage/list/entries';
import { migrateMemberMarks } from '../../storage/list/migrate-list';
import { queryMemberDocuments } from '../../storage/member-documents';
import { readHouseholdId } from '../../storage/profiles';
import { deleteSummary } from '../../storage/summaries';

/** Rewrites the household from its members' profiles, without those that `isRemoved` selects. */
export const refreshHousehold = (
  ownerId: string,
  isRemoved: (memberId: string) => boolean = () => false,
): Promise<void> =>
  runTransaction(async (transaction) => {
    const [owner, ...members] = await readMembers(ownerId, transaction);
    const [formerMembers, keptMembers] = partition(members, ({ id }) => isRemoved(id));
    if (owner) writeHousehold(transaction, owner, keptMembers, formerMembers);
  });

/** The entries that `isKept` selects pass to the owner, so that the list does not change. */
export const endMembership = async (
  ownerId: string,
  memberId: string,
  isKept: (entry: ListEntry) => boolean = () => true,
): Promise<void> => {
  await migrateMemberMarks(memberId);
  // Before, so that a failure can be retried; after, for a tick that arrived in between.
  await transferEntries(memberId, isKept);
  await refreshHousehold(ownerId, (id) => id === memberId);
  await transferEntries(memberId, isKept);
  await deleteSummary('prices', ownerId);
  await deleteTree(queryMemberDocuments('proposals', memberId));
};

/** A member leaves, or the owner removes one. Repeating it does nothing. */
export const removeMember = async (userId: string, memberId: string): Promise<void> => {
  const ownerId = await readHouseholdId(memberId);
  if (!ownerId) return;
  if (memberId === ownerId || (userId !== memberId && userId !== ownerId)) {
    throw new HttpsError('permission-denied', `The caller cannot remove member_id "${memberId}"`);
  }
  // The removed member may know any code that is still open.
  if (userId === ownerId) await deleteInvitationsOf(ownerId);
  await endMembership(ownerId, memberId);
};
