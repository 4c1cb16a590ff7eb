import { deleteOwnRecipe, saveOwnRecipe } from '../services/family-recipes';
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

export const saveFamilyRecipe = defineCallable('saveFamilyRecipe', async (request, { userId }) => ({
  recipe: await saveOwnRecipe(userId, request),
}));

export const deleteFamilyRecipe = defineCallable(
  'deleteFamilyRecipe',
  async ({ recipe_id }, { userId }) => {
    await deleteOwnRecipe(userId, recipe_id);
    return {};
  },
);
