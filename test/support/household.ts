import { randomUUID } from 'node:crypto';
import { toFamilyDraft } from '@calebasse/core/family-recipe';
import { type Cook, createCook, createCookWithWeek } from './backend';
import { createRecipe } from './fixtures';

export const addMember = async (owner: Cook, member: Cook) =>
  member.call('joinHousehold', await owner.call('createInvitation'));

export const createHousehold = async (memberProfile: object = {}) => {
  const [owner, member] = await Promise.all([createCookWithWeek(), createCook(memberProfile)]);
  await addMember(owner, member);
  return { owner, member };
};

export const createFamilyDraft = (id = `own-${randomUUID()}`) => ({
  ...toFamilyDraft(createRecipe(), id, 'en'),
  ingredients: [{ key: null, quantity: 200, unit: 'g', text: 'zamnè' }],
});

export const saveFamilyRecipe = async (cook: Cook, id?: string) => {
  const draft = createFamilyDraft(id);
  await cook.call('saveFamilyRecipe', { draft });
  return draft;
};
