import { type CallableRequest, getPlanWeekStart, type WeekChangeResult } from '@calebasse/core';
import omit from 'lodash/omit';
import type { CallFunction } from './callables';

/** Two commands have callables of their own, which the spec names. */
export const sendWeekCommand = async (
  call: CallFunction,
  request: CallableRequest<'changeWeek'>,
): Promise<WeekChangeResult> => {
  const { plan_id, command, request_id, is_confirmed } = request;
  if (command.type === 'generate')
    return call('generateMenu', {
      ...omit(command, 'type'),
      week_start: getPlanWeekStart(plan_id),
      request_id,
    });
  if (command.type !== 'swap_slot') return call('changeWeek', request);
  const result = await call('swapSlot', { ...command.position, plan_id, request_id, is_confirmed });
  return result.status === 'swapped' ? { ...result, status: 'changed' } : result;
};
