import { addDays, type CalendarDate, getPlanId, type MenuContext } from '@calebasse/core';
import { readCatalogue } from '../storage/catalogue-index';
import { readPlannedRecipeIds } from '../storage/menu-history';
import { readFavouriteIds, readProfile } from '../storage/profiles';

const RECENT_WEEK_OFFSETS_DAYS = [-7, -14];

export const readMenuContext = async (
  userId: string,
  weekStart: CalendarDate,
): Promise<MenuContext> => {
  const [catalogue, preferences, favouriteIds] = await Promise.all([
    readCatalogue(),
    readProfile(userId),
    readFavouriteIds(userId),
  ]);
  const recentPlanIds = RECENT_WEEK_OFFSETS_DAYS.map((dayCount) =>
    getPlanId(userId, addDays(weekStart, dayCount)),
  );
  const recentIds = await readPlannedRecipeIds(preferences.fewer_repeats ? recentPlanIds : []);
  return {
    catalogue,
    preferences,
    favouriteIds,
    recentIds,
    excludedIds: new Set(preferences.hidden_recipe_ids),
  };
};
