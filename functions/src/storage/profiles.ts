import { favouriteSchema, type Profile, profileSchema } from '@calebasse/core';
import { HttpsError } from 'firebase-functions/https';
import { getCollection } from './firebase';

export const readProfile = async (userId: string): Promise<Profile> => {
  const result = profileSchema.safeParse(
    (await getCollection('profiles').doc(userId).get()).data(),
  );
  if (!result.success) {
    throw new HttpsError('failed-precondition', `Profile "${userId}" is missing or invalid`);
  }
  return result.data;
};

export const readFavouriteIds = async (userId: string): Promise<Set<string>> => {
  const { docs } = await getCollection('favourites').where('user_id', '==', userId).get();
  const favourites = docs.map((snapshot) => favouriteSchema.parse(snapshot.data()));
  return new Set(favourites.filter(({ saved }) => saved).map(({ recipe_id }) => recipe_id));
};
