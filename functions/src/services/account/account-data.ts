import { getPlanOwnerId } from '@calebasse/core';
import { deleteAuthUser, findUserById } from '../../storage/auth-users';
import { computeDigest } from '../../storage/digest';
import { queryFamilyRecipeIds } from '../../storage/family-recipes';
import { readMembers } from '../../storage/households';
import { queryPlanIdsWithRecipes } from '../../storage/plans';
import { readHouseholdId } from '../../storage/profiles';
import { expireTombstone, writeTombstone } from '../../storage/tombstones';
import { deleteUserDocuments, serializeUserDocuments } from '../../storage/user-documents';
import { endMembership } from '../household/membership';
import { rebuildList } from '../week/rebuild-list';

const EXPORT_FORMAT_VERSION = 2;

export const exportAccount = async (userId: string): Promise<string> => {
  const sections = {
    format_version: EXPORT_FORMAT_VERSION,
    exported_at: JSON.stringify(new Date()),
    account: JSON.stringify({ id: userId, email: (await findUserById(userId))?.email }),
    ...(await serializeUserDocuments(userId)),
  };
  return `{${Object.entries(sections)
    .map(([name, json]) => `"${name}":${json}`)
    .join(',\n')}}`;
};

/** Empties the meals, in other people's weeks, that hold one of the user's recipes. */
const withdrawFamilyRecipes = async (userId: string): Promise<void> => {
  const recipeIds = await queryFamilyRecipeIds(userId);
  for (const planId of await queryPlanIdsWithRecipes(recipeIds)) {
    const ownerId = getPlanOwnerId(planId);
    if (ownerId !== userId) await rebuildList(ownerId, planId, recipeIds);
  }
};

/** An owner's household ends. A member leaves only ticks and removals behind, as the owner's. */
const leaveHousehold = async (userId: string): Promise<void> => {
  const ownerId = await readHouseholdId(userId);
  if (ownerId === userId) {
    for (const { id } of (await readMembers(ownerId)).slice(1))
      await endMembership(ownerId, id, ({ content }) => content.kind === 'price');
  } else if (ownerId)
    await endMembership(ownerId, userId, ({ content }) =>
      content.kind === 'typed_item'
        ? content.removed
        : ['purchase', 'clearing'].includes(content.kind),
    );
};

/**
 * Every step is idempotent. The tombstone goes first, to block further writes; the auth user goes
 * last, so that its owner can sign in and resume an interrupted deletion.
 */
export const deleteAccount = async (userId: string): Promise<void> => {
  await writeTombstone(userId, { deleted: true });
  await leaveHousehold(userId);
  await withdrawFamilyRecipes(userId);
  const email = (await findUserById(userId))?.email;
  await deleteUserDocuments(userId, email ? [userId, computeDigest(email)] : [userId]);
  await deleteAuthUser(userId);
  await expireTombstone(userId);
};
