import {
  type CallableRequest,
  type CallableResults,
  countDaysUntil,
  generateSlots,
  getPlanId,
  getPlanWeekStart,
  getPreferencesKey,
  PLAN_FORMAT_VERSION,
  planSchema,
  swapSlotDish,
} from '@calebasse/core';
import { HttpsError } from 'firebase-functions/https';
import { runTransaction } from '../storage/firebase';
import { createPlan, readWeek, updatePlan, writeSlots } from '../storage/plans';
import { readMenuContext } from './menu-context';
import { assertPlanOwner, getSlot, updateWeek } from './week-access';

const MAX_WEEK_DISTANCE_DAYS = 370;

export const generateWeek = async (
  userId: string,
  { week_start, request_id }: CallableRequest<'generateMenu'>,
): Promise<CallableResults['generateMenu']> => {
  if (Math.abs(countDaysUntil(week_start, Date.now())) > MAX_WEEK_DISTANCE_DAYS) {
    const message = `week_start ${week_start} is more than ${MAX_WEEK_DISTANCE_DAYS} days from today`;
    throw new HttpsError('invalid-argument', message);
  }
  const context = await readMenuContext(userId, week_start);
  const planId = getPlanId(userId, week_start);

  return runTransaction(async (transaction) => {
    const week = await readWeek(planId, transaction);
    if (week && week.plan.request_id === request_id) {
      return { plan_id: planId, plan: week.plan, slots: week.slots };
    }
    const plan = planSchema.parse({
      format_version: PLAN_FORMAT_VERSION,
      ...week?.plan,
      user_id: userId,
      week_start,
      request_id,
      ramadan: context.preferences.ramadan,
      preferences_key: getPreferencesKey(context.preferences),
    });
    if (week) updatePlan(transaction, planId, plan);
    else createPlan(transaction, planId, plan);
    const slots = generateSlots(week?.slots ?? [], context, Math.random).filter(
      (slot) => !week?.slots.includes(slot),
    );
    return { plan_id: planId, plan, slots: writeSlots(transaction, planId, slots) };
  });
};

export const swapDish = async (
  userId: string,
  { plan_id, request_id, ...position }: CallableRequest<'swapSlot'>,
): Promise<CallableResults['swapSlot']> => {
  assertPlanOwner(userId, plan_id);
  const context = await readMenuContext(userId, getPlanWeekStart(plan_id));

  return updateWeek(plan_id, (transaction, week): CallableResults['swapSlot'] => {
    const slot = getSlot(week, position);
    if (slot.request_id === request_id) return { status: 'swapped', slots: [slot] };
    const swappedSlot = swapSlotDish(slot, week.slots, context, Math.random);
    if (!swappedSlot) return { status: 'none' };
    const slots = [{ ...swappedSlot, request_id: request_id ?? null }];
    return { status: 'swapped', slots: writeSlots(transaction, plan_id, slots) };
  });
};
