import {
  type CallableRequest,
  findSlot,
  getWeekSettings,
  listSlotSavings,
  type Saving,
} from '@calebasse/core';
import { readFavouriteIds } from '../../storage/favourites';
import { readCosts, readHouseholdContext } from './menu-context';
import { assertPlanOwner, readExistingWeek } from './week-access';

export const listSavings = async (
  userId: string,
  { plan_id, ...position }: CallableRequest<'listSavings'>,
): Promise<Saving[]> => {
  assertPlanOwner(userId, plan_id);
  const [context, favouriteIds, { plan, slots }] = await Promise.all([
    readHouseholdContext(userId),
    readFavouriteIds(userId),
    readExistingWeek(plan_id),
  ]);
  const week = { slots, settings: getWeekSettings(plan, slots), habits: context.profile.habits };
  const slot = findSlot(slots, position);
  return slot
    ? listSlotSavings(week, slot, { ...context, favouriteIds, costs: await readCosts(context) })
    : [];
};
