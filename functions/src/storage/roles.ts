import type { Profile } from '@calebasse/core';
import { getCollection } from './firebase';

export const isEditor = async (userId: string): Promise<boolean> =>
  (await getCollection('profiles').doc(userId).get()).get('role') === 'editor';

/** Returns false, and writes nothing, when the user has no profile. */
export const writeRole = async (userId: string, role: Profile['role']): Promise<boolean> => {
  const snapshot = await getCollection('profiles').doc(userId).get();
  if (snapshot.exists) await snapshot.ref.update({ role });
  return snapshot.exists;
};
