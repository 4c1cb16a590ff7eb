import { getPlanOwnerId } from '@calebasse/core';
import type { Account } from './account';
import { PLAN_QUERY_KINDS } from './resources';

/** Removes from the phone the weeks and lists of any household but the current one. */
export const removeFormerHouseholds = (
  { userId, cache }: Account,
  householdId: string | null,
): Promise<void> => {
  const isFormerOwner = (id: string): boolean => id !== userId && id !== householdId;
  return cache.removeQueries(([kind, id = '']) => {
    if (kind === 'household') return id !== householdId;
    if (kind === 'entries') return isFormerOwner(id);
    return PLAN_QUERY_KINDS.includes(kind) && isFormerOwner(getPlanOwnerId(id));
  });
};
