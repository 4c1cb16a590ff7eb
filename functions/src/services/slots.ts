import {
  applySlotChange,
  type CallableRequest,
  type CallableResults,
  fillSlot,
  findConflicts,
  resolveRestrictions,
  toRecipeCard,
} from '@calebasse/core';
import { HttpsError } from 'firebase-functions/https';
import { readCatalogue } from '../storage/catalogue-index';
import { runTransaction } from '../storage/firebase';
import { deleteProposal } from '../storage/member-documents';
import { writeSlots } from '../storage/plans';
import { readAvailableRecipes } from './household/available-recipes';
import { readHousehold } from './household/household-profile';
import { assertPlanOwner, getSlot, updateWeek } from './week-access';

export const setDish = async (
  userId: string,
  {
    plan_id,
    recipe_id,
    accept_conflicts,
    proposal_id,
    ...position
  }: CallableRequest<'setSlotRecipe'>,
): Promise<CallableResults['setSlotRecipe']> => {
  assertPlanOwner(userId, plan_id);
  const [catalogue, { profile }] = await Promise.all([readCatalogue(), readHousehold(userId)]);
  const recipe = (await readAvailableRecipes([recipe_id], catalogue, profile)).get(recipe_id);
  if (!recipe) throw new HttpsError('not-found', `recipe_id "${recipe_id}" is not available`);
  const card = toRecipeCard(recipe);
  const { dictionary } = catalogue;
  const conflicts = findConflicts(card, resolveRestrictions(profile, dictionary), dictionary);

  return updateWeek(plan_id, (transaction, week): CallableResults['setSlotRecipe'] => {
    const slot = getSlot(week, position);
    const duplicate = week.slots.find((other) => other !== slot && other.recipe_id === recipe_id);
    if (duplicate) {
      return { status: 'duplicate', position: { day: duplicate.day, meal: duplicate.meal } };
    }
    if (conflicts.length > 0 && !accept_conflicts) return { status: 'conflict', conflicts };
    if (proposal_id) deleteProposal(transaction, plan_id, proposal_id);
    return { status: 'set', slots: writeSlots(transaction, plan_id, [fillSlot(slot, card)]) };
  });
};

export const changeSlot = async (
  userId: string,
  { plan_id, change, request_id, ...position }: CallableRequest<'editSlot'>,
): Promise<CallableResults['editSlot']> => {
  assertPlanOwner(userId, plan_id);
  return updateWeek(plan_id, (transaction, week): CallableResults['editSlot'] => {
    if (getSlot(week, position).request_id === request_id)
      return { status: 'edited', slots: week.slots };
    const slots = applySlotChange(week.slots, position, change);
    if (!slots) return { status: 'breaks_leftovers' };
    const changedSlots = slots
      .filter((slot) => !week.slots.includes(slot))
      .map((slot) => ({ ...slot, request_id: request_id ?? null }));
    return { status: 'edited', slots: writeSlots(transaction, plan_id, changedSlots) };
  });
};

/** The owner declines a proposal, or its author withdraws it. */
export const discardProposal = async (
  userId: string,
  { plan_id, proposal_id }: CallableRequest<'dismissProposal'>,
): Promise<void> => {
  if (!proposal_id.startsWith(`${userId}_`)) assertPlanOwner(userId, plan_id);
  await runTransaction(async (transaction) => deleteProposal(transaction, plan_id, proposal_id));
};
