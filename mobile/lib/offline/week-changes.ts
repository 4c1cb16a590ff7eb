import {
  type CallableRequest,
  getSlotId,
  type WeekChange,
  type WeekChangeResult,
} from '@calebasse/core';
import { sendWeekCommand } from '../api/week-commands';
import type { Account } from './account';
import type { LiveCache } from './live-cache';
import { resources } from './resources';

/** Shows a callable's result without waiting for the listeners. */
const cacheChange = async (
  cache: LiveCache,
  { plan_id, plan, slots, habits }: WeekChange,
): Promise<void> => {
  await cache.update(resources.profile(), (stored) =>
    stored?.value ? { value: { ...stored.value, habits } } : stored,
  );
  if (!plan) return;
  await cache.update(resources.slots(plan_id), (stored) => {
    const documents = { ...stored?.documents };
    for (const slot of slots) {
      if (slot.version > (documents[getSlotId(slot)]?.version ?? -1))
        documents[getSlotId(slot)] = slot;
    }
    return { documents, cursor: stored?.cursor ?? 0 };
  });
  await cache.update(resources.plan(plan_id), () => ({ value: plan }));
};

export const runWeekCommand = async (
  { api, cache, queue }: Account,
  request: CallableRequest<'changeWeek'>,
): Promise<WeekChangeResult> => {
  // The server must know of a dish that was just hidden before it draws another.
  if (queue.store.getState().edits.some(({ kind }) => kind === 'hiding')) await queue.flush();
  const result = await sendWeekCommand(api.call, request);
  if (result.status === 'changed') await cacheChange(cache, result);
  return result;
};
