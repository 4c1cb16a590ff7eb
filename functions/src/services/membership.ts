import { mergeProfiles, type Profile, rhythmSchema } from '@calebasse/core';
import { HttpsError } from 'firebase-functions/https';
import partition from 'lodash/partition.js';
import { runTransaction } from '../storage/firebase';
import { readMembers, writeHousehold } from '../storage/households';
import { queryMemberDocuments, transferMemberMarks } from '../storage/member-documents';
import { readHouseholdId, readProfile } from '../storage/profiles';
import { deleteTree } from '../storage/user-documents';

/** The user's profile with the owner's rhythm and size, and every member's restrictions. */
export const readHouseholdProfile = async (userId: string): Promise<Profile> => {
  const profile = await readProfile(userId);
  // The members' profiles, not the household's copy of them: a trigger updates that copy later.
  const [owner, ...members] = profile.household_id ? await readMembers(profile.household_id) : [];
  if (!owner) return profile;
  return {
    ...profile,
    ...rhythmSchema.parse(owner.profile),
    ...mergeProfiles(
      owner.profile,
      members.map((member) => member.profile),
    ),
  };
};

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

/** A member leaves, or the owner removes one. Repeating it does nothing. */
export const removeFromHousehold = async (userId: string, memberId: string): Promise<void> => {
  const ownerId = await readHouseholdId(memberId);
  if (!ownerId) return;
  if (memberId === ownerId || (userId !== memberId && userId !== ownerId)) {
    throw new HttpsError('permission-denied', `The caller cannot remove member_id "${memberId}"`);
  }
  // Before, so that a failure can be retried; after, for a tick that arrived in between.
  await transferMemberMarks(memberId);
  await refreshHousehold(ownerId, (id) => id === memberId);
  await transferMemberMarks(memberId);
  await deleteTree(queryMemberDocuments('proposals', memberId));
};

/** An owner's household ends, and a member's goes on without them. */
export const leaveAnyHousehold = async (userId: string): Promise<void> => {
  const ownerId = await readHouseholdId(userId);
  const leavingIds =
    ownerId === userId ? (await readMembers(userId)).map(({ id }) => id) : [userId];
  if (ownerId) await refreshHousehold(ownerId, (id) => ownerId === userId || id === userId);
  for (const id of leavingIds) await transferMemberMarks(id);
};
