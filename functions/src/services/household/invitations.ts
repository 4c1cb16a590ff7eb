import { randomInt } from 'node:crypto';
import {
  type CallableRequest,
  type CallableResults,
  DAY_MS,
  INVITATION_ALPHABET,
  INVITATION_CODE_LENGTH,
  MAX_MEMBER_COUNT,
  normalizeInvitationCode,
  profileSchema,
} from '@calebasse/core';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { findUserById } from '../../storage/auth-users';
import { computeDigest } from '../../storage/digest';
import { runTransaction } from '../../storage/firebase';
import { type Member, readMembers, writeHousehold } from '../../storage/households';
import { consumeInvitation, readInviterId, writeInvitation } from '../../storage/invitations';
import { createProfile, findProfile, readProfile } from '../../storage/profiles';

export {
  deleteInvitation as cancelInvitation,
  readOpenInvitations as listInvitations,
} from '../../storage/invitations';

const INVITATION_LIFETIME_MS = 2 * DAY_MS;

type JoinStatus = CallableResults['joinHousehold']['status'];

export const createInvitation = async (
  userId: string,
): Promise<CallableResults['createInvitation']> => {
  if (((await readProfile(userId)).household_id ?? userId) !== userId) {
    throw new HttpsError('permission-denied', 'Only the owner of a household can invite');
  }
  const code = Array.from(
    { length: INVITATION_CODE_LENGTH },
    () => INVITATION_ALPHABET[randomInt(INVITATION_ALPHABET.length)],
  ).join('');
  const id = await writeInvitation(userId, code, Date.now() + INVITATION_LIFETIME_MS);
  return { id, code: `${code.slice(0, 5)}-${code.slice(5)}` };
};

const readEmail = async (userId: string): Promise<string> =>
  (await findUserById(userId))?.email ?? '';

const readInviter = async (transaction: Transaction, id: string): Promise<Member> => ({
  id,
  email: await readEmail(id),
  profile: await readProfile(id, transaction),
});

export const joinHousehold = (
  userId: string,
  { code: typedCode, answers }: CallableRequest<'joinHousehold'>,
): Promise<JoinStatus> =>
  runTransaction(async (transaction): Promise<JoinStatus> => {
    const code = normalizeInvitationCode(typedCode);
    const storedProfile = await findProfile(userId, transaction);
    if (storedProfile?.household_id)
      return storedProfile.invitation_id === computeDigest(code)
        ? 'joined'
        : 'already_in_household';
    const ownerId = await readInviterId(transaction, code);
    if (!ownerId || ownerId === userId) return 'invalid_code';

    const [storedOwner, ...members] = await readMembers(ownerId, transaction);
    const owner = storedOwner ?? (await readInviter(transaction, ownerId));
    // The inviter may have joined another household since.
    if ((owner.profile.household_id ?? ownerId) !== ownerId) return 'invalid_code';
    if (members.length + 1 >= MAX_MEMBER_COUNT) return 'household_full';

    // A newcomer makes no menu, so the household's size and countries stand in for their own.
    const { household_size, favourite_countries } = owner.profile;
    const newFields = { household_size, favourite_countries, ...answers };
    if (!storedProfile) createProfile(transaction, userId, newFields);
    const profile = storedProfile ?? profileSchema.parse(newFields);

    consumeInvitation(transaction, code, userId);
    writeHousehold(transaction, owner, [
      ...members,
      { id: userId, email: await readEmail(userId), profile },
    ]);
    return 'joined';
  });
