import { deleteUser, exportUser } from '../services/account';
import { exchangeLink, sendLink } from '../services/magic-link';
import { smtpUrlSecret } from '../settings';
import { defineCallable, definePublicCallable } from './define-callable';

export const sendMagicLink = definePublicCallable(
  'sendMagicLink',
  async (request, { rawRequest }) => {
    // Google's front end appends the peer's address; earlier entries are client-supplied.
    const callerAddress = rawRequest.header('x-forwarded-for')?.split(',').pop() ?? rawRequest.ip;
    await sendLink(request, callerAddress?.trim() ?? 'unknown');
    return {};
  },
  { secrets: [smtpUrlSecret] },
);

export const exchangeMagicLink = definePublicCallable('exchangeMagicLink', exchangeLink);

export const getSession = defineCallable(
  'getSession',
  async (_request, { sessionStatus }) => ({ status: sessionStatus, server_time: Date.now() }),
  { allowedStatuses: ['active', 'revoked', 'deleted'] },
);

export const exportAccount = defineCallable('exportAccount', async (_request, { userId }) => ({
  json: await exportUser(userId),
}));

export const deleteAccount = defineCallable(
  'deleteAccount',
  async (_request, { userId }) => {
    await deleteUser(userId);
    return {};
  },
  // "deleted" is allowed so that an interrupted deletion can be resumed.
  { allowedStatuses: ['active', 'deleted'], timeoutSeconds: 540 },
);
