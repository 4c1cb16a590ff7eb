import { getPlanOwnerId } from '@calebasse/core';
import type { Account } from './account';
import type { StoredQueryKey } from './resources';

const PLAN_QUERY_KINDS: StoredQueryKey[0][] = ['plan', 'slots', 'items', 'marks', 'proposals'];

/** Removes from the phone the weeks, lists and unsent ticks of any household but the current one. */
export const removeFormerHouseholds = async (
  { userId, cache, queue }: Account,
  householdId: string | null,
): Promise<void> => {
  const isFormerOwner = (id: string): boolean => id !== userId && id !== householdId;
  await queue.discard(
    (edit) => edit.kind === 'mark' && isFormerOwner(getPlanOwnerId(edit.plan_id)),
  );
  await cache.removeQueries(([kind, id = '']) =>
    kind === 'household'
      ? id !== householdId
      : PLAN_QUERY_KINDS.includes(kind) && isFormerOwner(getPlanOwnerId(id)),
  );
};
