import { addDays, type CalendarDate, getPlanId, type MenuContext } from '@calebasse/core';
import { readCatalogue } from '../storage/catalogue-index';
import { readFavouriteIds } from '../storage/favourites';
import { readPlannedRecipeIds } from '../storage/menu-history';
import { readHousehold } from './household/household-profile';

const RECENT_WEEK_OFFSETS_DAYS = [-7, -14];

export const readMenuContext = async (
  userId: string,
  weekStart: CalendarDate,
): Promise<MenuContext & { ownerId: string }> => {
  const [catalogue, { profile: preferences, ownerId }, favouriteIds] = await Promise.all([
    readCatalogue(),
    readHousehold(userId),
    readFavouriteIds(userId),
  ]);
  const recentPlanIds = RECENT_WEEK_OFFSETS_DAYS.map((dayCount) =>
    getPlanId(ownerId, addDays(weekStart, dayCount)),
  );
  const recentIds = await readPlannedRecipeIds(preferences.fewer_repeats ? recentPlanIds : []);
  return {
    catalogue,
    preferences,
    favouriteIds,
    recentIds,
    ownerId,
    excludedIds: new Set(preferences.hidden_recipe_ids),
  };
};
