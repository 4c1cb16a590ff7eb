import type { MenuContext } from '@calebasse/core';
import { readCatalogue } from '../storage/catalogue-index';
import { readFavouriteIds, readProfile } from '../storage/profiles';

export const readMenuContext = async (userId: string): Promise<MenuContext> => {
  const [catalogue, preferences, favouriteIds] = await Promise.all([
    readCatalogue(),
    readProfile(userId),
    readFavouriteIds(userId),
  ]);
  return { catalogue, preferences, favouriteIds, excludedIds: new Set() };
};
