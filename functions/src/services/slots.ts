import {
  applySlotChange,
  type CallableRequest,
  type CallableResults,
  fillSlot,
  findConflicts,
  resolveRestrictions,
} from '@calebasse/core';
import { HttpsError } from 'firebase-functions/https';
import { readCatalogue } from '../storage/catalogue-index';
import { writeSlots } from '../storage/plans';
import { readProfile } from '../storage/profiles';
import { assertPlanOwner, getSlot, updateWeek } from './week-access';

export const setDish = async (
  userId: string,
  { plan_id, recipe_id, accept_conflicts, ...position }: CallableRequest<'setSlotRecipe'>,
): Promise<CallableResults['setSlotRecipe']> => {
  assertPlanOwner(userId, plan_id);
  const [{ cardsById, dictionary }, profile] = await Promise.all([
    readCatalogue(),
    readProfile(userId),
  ]);
  const card = cardsById.get(recipe_id);
  if (!card) throw new HttpsError('not-found', `recipe_id "${recipe_id}" is not a verified recipe`);
  const conflicts = findConflicts(card, resolveRestrictions(profile, dictionary), dictionary);

  return updateWeek(plan_id, (transaction, week): CallableResults['setSlotRecipe'] => {
    const slot = getSlot(week, position);
    const duplicate = week.slots.find((other) => other !== slot && other.recipe_id === recipe_id);
    if (duplicate) {
      return { status: 'duplicate', position: { day: duplicate.day, meal: duplicate.meal } };
    }
    if (conflicts.length > 0 && !accept_conflicts) return { status: 'conflict', conflicts };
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
