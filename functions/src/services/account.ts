import { deleteAuthUser, findUserById } from '../storage/auth-users';
import { computeDigest } from '../storage/digest';
import { expireTombstone, writeTombstone } from '../storage/tombstones';
import { deleteUserDocuments, readUserDocuments } from '../storage/user-documents';
import { leaveAnyHousehold } from './membership';

export const exportUser = async (userId: string): Promise<string> => {
  const [user, documents] = await Promise.all([findUserById(userId), readUserDocuments(userId)]);
  const account = { id: userId, email: user?.email };
  return JSON.stringify(
    { format_version: 1, exported_at: new Date(), account, ...documents },
    null,
    1,
  );
};

/**
 * Every step is idempotent. The tombstone goes first, to block further writes; the auth user goes
 * last, so that its owner can sign in and resume an interrupted deletion.
 */
export const deleteUser = async (userId: string): Promise<void> => {
  await writeTombstone(userId, { deleted: true });
  await leaveAnyHousehold(userId);
  const email = (await findUserById(userId))?.email;
  await deleteUserDocuments(userId, email ? [userId, computeDigest(email)] : [userId]);
  await deleteAuthUser(userId);
  await expireTombstone(userId);
};
