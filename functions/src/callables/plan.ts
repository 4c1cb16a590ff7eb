import { getPlanId } from '@calebasse/core';
import * as week from '../services/week/change-week';
import * as savings from '../services/week/list-savings';
import * as proposals from '../services/week/proposals';
import * as list from '../services/week/rebuild-list';
import { defineCallable } from './define-callable';

export const changeWeek = defineCallable('changeWeek', (request, { userId }) =>
  week.changeWeek(userId, request),
);

export const generateMenu = defineCallable(
  'generateMenu',
  ({ week_start, request_id, ...options }, { userId }) =>
    week.changeWeek(userId, {
      plan_id: getPlanId(userId, week_start),
      command: { type: 'generate', ...options },
      request_id,
      is_confirmed: true,
    }),
);

export const swapSlot = defineCallable(
  'swapSlot',
  async ({ day, meal, ...request }, { userId }) => {
    const result = await week.changeWeek(userId, {
      ...request,
      command: { type: 'swap_slot', position: { day, meal } },
    });
    return result.status === 'changed' ? { ...result, status: 'swapped' } : result;
  },
);

export const listSavings = defineCallable('listSavings', async (request, { userId }) => ({
  savings: await savings.listSavings(userId, request),
}));

export const rebuildList = defineCallable('rebuildList', ({ plan_id }, { userId }) =>
  list.rebuildList(userId, plan_id),
);

export const dismissProposal = defineCallable('dismissProposal', async (request, { userId }) => {
  await proposals.dismissProposal(userId, request);
  return {};
});
