import {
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
