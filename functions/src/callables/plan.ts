import { generateWeek, swapDish } from '../services/menu';
import * as list from '../services/rebuild-list';
import { changeSlot, discardProposal, setDish } from '../services/slots';
import { defineCallable } from './define-callable';

export const generateMenu = defineCallable('generateMenu', (request, { userId }) =>
  generateWeek(userId, request),
);

export const swapSlot = defineCallable('swapSlot', (request, { userId }) =>
  swapDish(userId, request),
);

export const setSlotRecipe = defineCallable('setSlotRecipe', (request, { userId }) =>
  setDish(userId, request),
);

export const editSlot = defineCallable('editSlot', (request, { userId }) =>
  changeSlot(userId, request),
);

export const rebuildList = defineCallable('rebuildList', ({ plan_id }, { userId }) =>
  list.rebuildList(userId, plan_id),
);

export const dismissProposal = defineCallable('dismissProposal', async (request, { userId }) => {
  await discardProposal(userId, request);
  return {};
});
