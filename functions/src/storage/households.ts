import { type Household, householdSchema, mergeProfiles, type Profile } from '@calebasse/core';
import { type DocumentReference, FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getCollection, readDocuments } from './firebase';
import { readProfile } from './profiles';

export interface Member {
  id: string;
  email: string;
  profile: Profile;
}

const getHouseholdReference = (ownerId: string): DocumentReference =>
  getCollection('households').doc(ownerId);

/** The owner comes first. Empty when `ownerId` shares with nobody. */
export const readMembers = async (
  ownerId: string,
  transaction?: Transaction,
  knownMember?: Member,
): Promise<Member[]> => {
  const [snapshot] = await readDocuments([getHouseholdReference(ownerId)], transaction);
  if (!snapshot?.exists) return [];
  const { member_ids, emails } = householdSchema.parse(snapshot.data());
  return Promise.all(
    member_ids.map(async (id) => ({
      id,
      email: emails[id] ?? '',
      profile: id === knownMember?.id ? knownMember.profile : await readProfile(id, transaction),
    })),
  );
};

const writeHouseholdId = (
  transaction: Transaction,
  { id, profile }: Member,
  ownerId: string | null,
): void => {
  if (profile.household_id === ownerId) return;
  transaction.update(getCollection('profiles').doc(id), {
    household_id: ownerId ?? FieldValue.delete(),
  });
};

/**
 * Writes the household and each profile's `household_id`, which the rules check, together. A
 * household with no member but its owner is deleted.
 */
export const writeHousehold = (
  transaction: Transaction,
  owner: Member,
  members: Member[],
  formerMembers: Member[] = [],
): void => {
  const allMembers = [owner, ...members];
  for (const member of formerMembers) writeHouseholdId(transaction, member, null);
  for (const member of allMembers)
    writeHouseholdId(transaction, member, members.length > 0 ? owner.id : null);
  if (members.length === 0) {
    transaction.delete(getHouseholdReference(owner.id));
    return;
  }
  const household: Household = {
    member_ids: allMembers.map(({ id }) => id),
    emails: Object.fromEntries(allMembers.map(({ id, email }) => [id, email])),
    shared: mergeProfiles(
      owner.profile,
      members.map(({ profile }) => profile),
    ),
  };
  transaction.set(getHouseholdReference(owner.id), household);
};
