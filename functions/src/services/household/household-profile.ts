import { mergeProfiles, type Profile, rhythmSchema } from '@calebasse/core';
import { type Member, readMembers } from '../../storage/households';
import { readProfile } from '../../storage/profiles';

export interface HouseholdProfile {
  ownerId: string;
  /** The owner comes first. */
  members: Member[];
  /** The user's profile with the owner's rhythm and size, and every member's restrictions. */
  profile: Profile;
}

export const readHousehold = async (userId: string): Promise<HouseholdProfile> => {
  const profile = await readProfile(userId);
  const user = { id: userId, email: '', profile };
  // The members' profiles, not the household's copy of them: a trigger updates that copy later.
  const [owner = user, ...others] = profile.household_id
    ? await readMembers(profile.household_id, undefined, user)
    : [];
  return {
    ownerId: owner.id,
    members: [owner, ...others],
    profile: {
      ...profile,
      ...rhythmSchema.parse(owner.profile),
      ...mergeProfiles(
        owner.profile,
        others.map((member) => member.profile),
      ),
    },
  };
};
