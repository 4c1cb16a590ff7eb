import type { CallableName } from '@calebasse/core';
import { HttpsError } from 'firebase-functions/https';
import { countHourlyCall } from '../storage/quotas';

/** Calls per user and clock hour. Tantie, speech and links have quotas of their own. */
export const HOURLY_LIMITS: Partial<Record<CallableName, number>> = {
  generateMenu: 300,
  swapSlot: 1200,
  changeWeek: 2400,
  listSavings: 600,
  rebuildList: 1200,
  saveFamilyRecipe: 600,
  deleteFamilyRecipe: 600,
  listFamilyCards: 600,
  createInvitation: 30,
  listInvitations: 300,
  // A code has 50 bits, so it cannot be guessed at this rate.
  joinHousehold: 10,
  removeMember: 60,
  exportAccount: 10,
  importRecipes: 300,
  exportRecipes: 300,
};

export const assertWithinRateLimit = async (name: CallableName, userId: string): Promise<void> => {
  const limit = HOURLY_LIMITS[name];
  if (limit !== undefined && (await countHourlyCall(name, userId)) > limit)
    throw new HttpsError('resource-exhausted', `${name} allows ${limit} calls an hour`);
};
