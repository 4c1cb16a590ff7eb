import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import { getAuthAdmin } from './firebase';

const ignoreMissingUser = (error: unknown): null => {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
};

export const findUserById = (userId: string): Promise<UserRecord | null> =>
  getAuthAdmin().getUser(userId).catch(ignoreMissingUser);

export const findUserByEmail = (email: string): Promise<UserRecord | null> =>
  getAuthAdmin().getUserByEmail(email).catch(ignoreMissingUser);

export const deleteAuthUser = async (userId: string): Promise<void> => {
  await getAuthAdmin().deleteUser(userId).catch(ignoreMissingUser);
};
