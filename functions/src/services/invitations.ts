import { randomInt } from 'node:crypto';
import {
  type CallableResults,
  DAY_MS,
  INVITATION_ALPHABET,
  INVITATION_CODE_LENGTH,
  MAX_MEMBER_COUNT,
  normalizeInvitationCode,
} from '@calebasse/core';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { findUserById } from '../storage/auth-users';
import { runTransaction } from '../storage/firebase';
import { type Member, readMembers, writeHousehold } from '../storage/households';
import { deleteInvitation, readInviterId, writeInvitation } from '../storage/invitations';
import { readProfile } from '../storage/profiles';
import { reserveQuotas } from '../storage/quotas';

const INVITATION_LIFETIME_MS = 2 * DAY_MS;
const QUOTA_WINDOW_MS = 60 * 60 * 1000;
const INVITATIONS_PER_HOUR = 30;
/** A code has 50 bits, so it cannot be guessed at this rate. */
const JOIN_ATTEMPTS_PER_HOUR = 10;

type JoinStatus = CallableResults['joinHousehold']['status'];

const reserveHourlyQuota = async (name: string, userId: string, limit: number): Promise<void> => {
  if (
    !(await reserveQuotas([
      { name, subject: userId, limit, windowEndMs: Date.now() + QUOTA_WINDOW_MS },
    ]))
  ) {
    throw new HttpsError('resource-exhausted', `Quota "${name}" allows ${limit} calls an hour`);
  }
};

export const inviteMember = async (
  userId: string,
): Promise<CallableResults['createInvitation']> => {
  if (((await readProfile(userId)).household_id ?? userId) !== userId) {
    throw new HttpsError('permission-denied', 'Only the owner of a household can invite');
  }
  await reserveHourlyQuota('invitation', userId, INVITATIONS_PER_HOUR);
  const code = Array.from(
    { length: INVITATION_CODE_LENGTH },
    () => INVITATION_ALPHABET[randomInt(INVITATION_ALPHABET.length)],
  ).join('');
  await writeInvitation(userId, code, Date.now() + INVITATION_LIFETIME_MS);
  return { code: `${code.slice(0, 5)}-${code.slice(5)}` };
};

const readMember = async (transaction: Transaction, id: string): Promise<Member> => ({
  id,
  email: (await findUserById(id))?.email ?? '',
  profile: await readProfile(id, transaction),
});

export const acceptInvitation = async (userId: string, typedCode: string): Promise<JoinStatus> => {
  await reserveHourlyQuota('join', userId, JOIN_ATTEMPTS_PER_HOUR);
  const code = normalizeInvitationCode(typedCode);

  return runTransaction(async (transaction): Promise<JoinStatus> => {
    const newMember = await readMember(transaction, userId);
    if (newMember.profile.household_id) return 'already_in_household';
    const ownerId = await readInviterId(transaction, code);
    if (!ownerId || ownerId === userId) return 'invalid_code';

    const [storedOwner, ...members] = await readMembers(ownerId, transaction);
    const owner = storedOwner ?? (await readMember(transaction, ownerId));
    // The inviter may have joined another household since.
    if ((owner.profile.household_id ?? ownerId) !== ownerId) return 'invalid_code';
    if (members.length + 1 >= MAX_MEMBER_COUNT) return 'household_full';

    deleteInvitation(transaction, code);
    writeHousehold(transaction, owner, [...members, newMember]);
    return 'joined';
  });
};
