import { getPlanOwnerId, type Profile } from '@calebasse/core';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { readWeek, type StoredWeek } from '../../storage/plans';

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

export const readExistingWeek = async (
  planId: string,
  transaction?: Transaction,
): Promise<StoredWeek> => {
  const week = await readWeek(planId, transaction);
  if (!week) throw new HttpsError('not-found', `plan_id "${planId}" does not exist`);
  return week;
};
