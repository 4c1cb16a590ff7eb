import * as familyRecipes from '../services/household/family-recipes';
import * as invitations from '../services/household/invitations';
import * as membership from '../services/household/membership';
import { defineCallable } from './define-callable';

export const createInvitation = defineCallable('createInvitation', (_request, { userId }) =>
  invitations.createInvitation(userId),
);

export const listInvitations = defineCallable('listInvitations', async (_request, { userId }) => ({
  invitations: await invitations.listInvitations(userId),
}));

export const cancelInvitation = defineCallable(
  'cancelInvitation',
  async ({ invitation_id }, { userId }) => {
    await invitations.cancelInvitation(userId, invitation_id);
    return {};
  },
);

export const joinHousehold = defineCallable('joinHousehold', async (request, { userId }) => ({
  status: await invitations.joinHousehold(userId, request),
}));

export const removeMember = defineCallable('removeMember', async ({ member_id }, { userId }) => {
  await membership.removeMember(userId, member_id);
  return {};
});

export const saveFamilyRecipe = defineCallable('saveFamilyRecipe', async (request, { userId }) => ({
  recipe: await familyRecipes.saveFamilyRecipe(userId, request),
}));

export const deleteFamilyRecipe = defineCallable(
  'deleteFamilyRecipe',
  async ({ recipe_id }, { userId }) => {
    await familyRecipes.deleteFamilyRecipe(userId, recipe_id);
    return {};
  },
);

export const listFamilyCards = defineCallable(
  'listFamilyCards',
  async ({ recipe_ids }, { userId }) => ({
    cards: await familyRecipes.listFamilyCards(userId, recipe_ids),
  }),
);
