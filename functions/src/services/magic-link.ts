import { randomBytes } from 'node:crypto';
import type { CallableRequest, CallableResults } from '@calebasse/core';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { findUserByEmail } from '../storage/auth-users';
import { computeDigest } from '../storage/digest';
import { getAuthAdmin } from '../storage/firebase';
import { deleteInvitationsOf } from '../storage/invitations';
import { consumeLink, createLink } from '../storage/links';
import type { Quota } from '../storage/quotas';
import { sendLinkMail } from './link-mail';
import { leaveAnyHousehold } from './membership';
import { runWithinQuotas } from './quotas';
import { revokeSessions } from './sessions';

const LINK_LIFETIME_MS = 15 * 60 * 1000;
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
export const sendLink = async (
  { email, locale }: CallableRequest<'sendMagicLink'>,
  callerAddress: string,
): Promise<void> => {
  const result = await runWithinQuotas(listLinkQuotas(email, callerAddress), async () => {
    const token = createSecret();
    await createLink(email, token, Date.now() + LINK_LIFETIME_MS);
    await sendLinkMail(email, token, locale).catch((error) => {
      logger.error('SMTP delivery of a sign-in link failed', error);
      throw new HttpsError('unavailable', 'The mail server did not accept the message');
    });
  });
  if (result === null)
    throw new HttpsError('resource-exhausted', 'The hourly limit of sign-in links is reached');
};

export const exchangeLink = async ({
  email,
  token,
}: CallableRequest<'exchangeMagicLink'>): Promise<CallableResults['exchangeMagicLink']> => {
  if (!(await consumeLink(email, token))) {
    throw new HttpsError('permission-denied', 'token is expired, used, or not for this email');
  }
  const auth = getAuthAdmin();
  const user =
    (await findUserByEmail(email)) ?? (await auth.createUser({ email, emailVerified: true }));
  if (!user.emailVerified) {
    // Whoever chose the password never proved that the address is theirs.
    await auth.updateUser(user.uid, { password: createSecret() });
    await revokeSessions(user.uid);
    // They could otherwise go on reading the account from a second one in its household.
    await deleteInvitationsOf(user.uid);
    await leaveAnyHousehold(user.uid);
    await auth.updateUser(user.uid, { emailVerified: true });
  }
  return {
    custom_token: await auth.createCustomToken(user.uid),
    password_removed: !user.emailVerified,
  };
};
