import { favouriteSchema } from '@calebasse/core';
import { getCollection } from './firebase';
import { readQuerySummary } from './summaries';

export const readFavouriteIds = async (userId: string): Promise<Set<string>> => {
  const query = getCollection('favourites').where('user_id', '==', userId);
  const ids = await readQuerySummary('favourites', userId, query, (snapshot) => {
    const favourite = favouriteSchema.safeParse(snapshot.data()).data;
    return favourite?.saved ? favourite.recipe_id : undefined;
  });
  return new Set(ids);
};
