import { acceptInvitation, inviteMember } from '../services/invitations';
import { removeFromHousehold } from '../services/membership';
import { defineCallable } from './define-callable';

export const createInvitation = defineCallable('createInvitation', (_request, { userId }) =>
  inviteMember(userId),
);

export const joinHousehold = defineCallable('joinHousehold', async ({ code }, { userId }) => ({
  status: await acceptInvitation(userId, code),
}));

export const removeMember = defineCallable('removeMember', async ({ member_id }, { userId }) => {
  await removeFromHousehold(userId, member_id);
  return {};
});
