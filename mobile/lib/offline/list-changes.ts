import {
  type CalendarDate,
  type Edit,
  getEntrySubject,
  getPlanId,
  type ListChange,
  PLAN_FORMAT_VERSION,
} from '@calebasse/core';
import type { Account } from './account';
import { resources } from './resources';

/** Ticks, clears, typed items and staples all go through the queue, online or not. */
export const enqueueListChanges = (
  { userId, cache, queue, getDeviceTime }: Account,
  { ownerId, weekStart }: { ownerId: string; weekStart: CalendarDate },
  changes: ListChange[],
): Promise<void> => {
  const plan_id = getPlanId(ownerId, weekStart);
  // In a plan that is not migrated yet, an item's `checked` is still part of its mark.
  const hasOwnItems =
    ownerId === userId &&
    cache.read(resources.plan(plan_id))?.value?.format_version === PLAN_FORMAT_VERSION;

  const edits = changes.map(({ content, isWeekly, checked }): Edit => {
    const scope = { owner_id: ownerId, week_start: isWeekly ? weekStart : null };
    const seenTimes = Object.values(cache.read(resources.entries(scope))?.documents ?? {})
      .filter((entry) => getEntrySubject(entry.content) === getEntrySubject(content))
      .map(({ updated_at }) => updated_at);
    return {
      kind: 'entry',
      scope,
      content,
      ...(hasOwnItems && checked !== undefined && { item: { plan_id, checked } }),
      edited_at: getDeviceTime(),
      last_seen_at: Math.max(0, ...seenTimes),
    };
  });
  return queue.enqueue(edits);
};
