import {
  getPlanOwnerId,
  getSlotId,
  isSamePosition,
  type Profile,
  type Slot,
  type SlotPosition,
} from '@calebasse/core';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { runTransaction } from '../storage/firebase';
import { readWeek, type Week } from '../storage/plans';

export const assertPlanOwner = (userId: string, planId: string): void => {
  if (getPlanOwnerId(planId) !== userId) {
    throw new HttpsError('permission-denied', `plan_id "${planId}" is not the caller's`);
  }
};

export const assertPlanMember = (
  userId: string,
  { household_id }: Profile,
  planId: string,
): void => {
  if (getPlanOwnerId(planId) !== household_id) assertPlanOwner(userId, planId);
};

/** Runs `update` in a transaction that has read the plan and all of its slots. */
export const updateWeek = <Result>(
  planId: string,
  update: (transaction: Transaction, week: Week) => Result | Promise<Result>,
): Promise<Result> =>
  runTransaction(async (transaction) => {
    const week = await readWeek(planId, transaction);
    if (!week) throw new HttpsError('not-found', `plan_id "${planId}" does not exist`);
    return update(transaction, week);
  });

export const getSlot = ({ planId, slots }: Week, position: SlotPosition): Slot => {
  const slot = slots.find((candidate) => isSamePosition(candidate, position));
  if (!slot)
    throw new HttpsError('not-found', `Plan "${planId}" has no slot ${getSlotId(position)}`);
  return slot;
};
