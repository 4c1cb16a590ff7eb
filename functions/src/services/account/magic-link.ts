import { randomBytes } from 'node:crypto';
import { type CallableRequest, type CallableResults, DAY_MS } from '@calebasse/core';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import pick from 'lodash/pick.js';
import { findUserByEmail } from '../../storage/auth-users';
import { computeDigest } from '../../storage/digest';
import { getAuthAdmin } from '../../storage/firebase';
import { type Member, readMembers } from '../../storage/households';
import { deleteInvitationsOf } from '../../storage/invitations';
import { claimLink, createLink } from '../../storage/links';
import { readHouseholdId } from '../../storage/profiles';
import type { Quota } from '../../storage/quotas';
import { endMembership } from '../household/membership';
import { runWithinQuotas } from '../quotas';
import { sendLinkMail } from './link-mail';
import { revokeSessions } from './sessions';

const LINK_LIFETIMES_MS = { sign_in: 15 * 60 * 1000, verify: 2 * DAY_MS };
const QUOTA_WINDOW_MS = 60 * 60 * 1000;

const createSecret = (): string => randomBytes(32).toString('base64url');

const listLinkQuotas = (email: string, callerAddress: string): Quota[] => {
  const windowEndMs = Date.now() + QUOTA_WINDOW_MS;
  return [
    { name: 'link_email', subject: computeDigest(email), limit: 5, windowEndMs },
    // Mobile carriers put many subscribers behind one address.
    { name: 'link_caller', subject: computeDigest(callerAddress), limit: 60, windowEndMs },
    { name: 'link_total', subject: 'all', limit: 2000, windowEndMs },
  ];
};

/** Never looks the address up, so neither the reply nor its timing reveals who has an account. */
export const sendMagicLink = async (
  { email, locale, purpose }: CallableRequest<'sendMagicLink'>,
  callerAddress: string,
): Promise<void> => {
  const result = await runWithinQuotas(listLinkQuotas(email, callerAddress), async () => {
    const token = createSecret();
    await createLink(email, token, purpose, Date.now() + LINK_LIFETIMES_MS[purpose]);
    await sendLinkMail(email, token, purpose, locale).catch((error) => {
      logger.error('SMTP delivery of a sign-in link failed', error);
      throw new HttpsError('unavailable', 'The mail server did not accept the message');
    });
  });
  if (result === null)
    throw new HttpsError('resource-exhausted', 'The hourly limit of sign-in links is reached');
};

type ExchangeRequest = CallableRequest<'exchangeMagicLink'>;

/** Those who can read the account's week: an owner's members, or a member's owner. */
const listCompanions = async (
  userId: string,
): Promise<{ ownerId: string; companions: Member[] }> => {
  const ownerId = (await readHouseholdId(userId)) ?? userId;
  const members = await readMembers(ownerId);
  return { ownerId, companions: ownerId === userId ? members.slice(1) : members.slice(0, 1) };
};

/** Whoever chose the password never proved that the address is theirs, so they lose all access. */
const reclaimAccount = async (userId: string, keptMemberIds: string[]): Promise<void> => {
  await getAuthAdmin().updateUser(userId, { password: createSecret() });
  await revokeSessions(userId);
  await deleteInvitationsOf(userId);
  const { ownerId, companions } = await listCompanions(userId);
  for (const { id } of companions) {
    if (!keptMemberIds.includes(id)) await endMembership(ownerId, ownerId === userId ? id : userId);
  }
};

/** `callerId` is the signed-in caller, if any. The account's own session proves its password. */
export const exchangeMagicLink = async (
  { email, token, request_id = createSecret(), ask_first, kept_member_ids }: ExchangeRequest,
  callerId: string | null,
): Promise<CallableResults['exchangeMagicLink']> => {
  const purpose = await claimLink(email, token, request_id);
  const auth = getAuthAdmin();
  const storedUser = purpose && (await findUserByEmail(email));
  if (!purpose || (!storedUser && purpose === 'verify'))
    throw new HttpsError('permission-denied', 'token is expired, used, or not for this email');
  const user = storedUser ?? (await auth.createUser({ email, emailVerified: true }));

  const isPasswordProven = callerId === user.uid;
  // A verification link lives for days, so it never signs in on its own.
  if (purpose === 'verify' && !isPasswordProven) return { status: 'needs_password', members: null };
  const isReclaimed = !user.emailVerified && !isPasswordProven;
  if (isReclaimed && ask_first) {
    const { companions } = await listCompanions(user.uid);
    return {
      status: 'needs_password',
      members: companions.map((member) => pick(member, 'id', 'email')),
    };
  }
  if (isReclaimed) await reclaimAccount(user.uid, kept_member_ids);
  if (!user.emailVerified) await auth.updateUser(user.uid, { emailVerified: true });
  return { status: 'signed_in', custom_token: await auth.createCustomToken(user.uid) };
};
