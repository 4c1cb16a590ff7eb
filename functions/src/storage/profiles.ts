import { favouriteSchema, type Profile, profileSchema } from '@calebasse/core';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { getCollection, readDocuments } from './firebase';

/** `null` for a user who shares with nobody or has no profile. */
export const readHouseholdId = async (userId: string): Promise<string | null> =>
  (await getCollection('profiles').doc(userId).get()).get('household_id') ?? null;

export const readProfile = async (userId: string, transaction?: Transaction): Promise<Profile> => {
  const [snapshot] = await readDocuments([getCollection('profiles').doc(userId)], transaction);
  const result = profileSchema.safeParse(snapshot?.data());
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
