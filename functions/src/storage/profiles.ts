import { type Profile, profileSchema } from '@calebasse/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { getCollection, readDocuments } from './firebase';

/** `null` for a user who shares with nobody or has no profile. */
export const readHouseholdId = async (userId: string): Promise<string | null> =>
  (await getCollection('profiles').doc(userId).get()).get('household_id') ?? null;

export const findProfile = async (
  userId: string,
  transaction?: Transaction,
): Promise<Profile | undefined> => {
  const [snapshot] = await readDocuments([getCollection('profiles').doc(userId)], transaction);
  return profileSchema.safeParse(snapshot?.data()).data;
};

export const readProfile = async (userId: string, transaction?: Transaction): Promise<Profile> => {
  const profile = await findProfile(userId, transaction);
  if (!profile)
    throw new HttpsError('failed-precondition', `Profile "${userId}" is missing or invalid`);
  return profile;
};

export const createProfile = (
  transaction: Transaction,
  userId: string,
  fields: Partial<Profile>,
): void => {
  transaction.create(getCollection('profiles').doc(userId), {
    ...fields,
    created_at: FieldValue.serverTimestamp(),
  });
};

export const writeHabits = (
  transaction: Transaction,
  userId: string,
  habits: Profile['habits'],
): void => {
  transaction.update(getCollection('profiles').doc(userId), { habits });
};
