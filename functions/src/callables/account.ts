import * as accountData from '../services/account/account-data';
import * as links from '../services/account/magic-link';
import { getSessionStatus } from '../services/account/sessions';
import { smtpUrlSecret } from '../settings';
import { defineCallable, definePublicCallable } from './define-callable';

export const sendMagicLink = definePublicCallable(
  'sendMagicLink',
  async (request, { rawRequest }) => {
    // Google's front end appends the peer's address; earlier entries are client-supplied.
    const callerAddress = rawRequest.header('x-forwarded-for')?.split(',').pop() ?? rawRequest.ip;
    await links.sendMagicLink(request, callerAddress?.trim() ?? 'unknown');
    return {};
  },
  { secrets: [smtpUrlSecret] },
);

export const exchangeMagicLink = definePublicCallable(
  'exchangeMagicLink',
  async (request, { auth }) => {
    const isSignedIn =
      auth && (await getSessionStatus(auth.uid, auth.token.auth_time)) === 'active';
    return links.exchangeMagicLink(request, isSignedIn ? auth.uid : null);
  },
);

export const getSession = defineCallable(
  'getSession',
  async (_request, { sessionStatus }) => ({ status: sessionStatus, server_time: Date.now() }),
  { allowedStatuses: ['active', 'revoked', 'deleted'] },
);

export const exportAccount = defineCallable(
  'exportAccount',
  async (_request, { userId }) => ({
    json: await accountData.exportAccount(userId),
  }),
  // Each export holds a whole account's text in memory.
  { concurrency: 2, timeoutSeconds: 300 },
);

export const deleteAccount = defineCallable(
  'deleteAccount',
  async (_request, { userId }) => {
    await accountData.deleteAccount(userId);
    return {};
  },
  // "deleted" is allowed so that an interrupted deletion can be resumed.
  { allowedStatuses: ['active', 'deleted'], timeoutSeconds: 540 },
);
