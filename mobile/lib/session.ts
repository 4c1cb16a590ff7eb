import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AccountApi } from './api/account-api';
import { signOutUser } from './api/auth';
import { CATALOGUE_SCOPE, createScopedStorage } from './offline/storage';

const DELETION_TIMEOUT_MS = 120_000;

/** Signing out removes the account's own stored data; this also removes the shared index. */
export const deleteAccountAndSignOut = async (api: AccountApi): Promise<void> => {
  await api.call('deleteAccount', {}, DELETION_TIMEOUT_MS);
  await createScopedStorage(AsyncStorage, CATALOGUE_SCOPE).clear();
  await signOutUser();
};

/** Signs out of a revoked session, and resumes a deletion that stopped halfway. */
export const endSessionIfInvalid = async (api: AccountApi): Promise<void> => {
  const { status } = await api.call('getSession', {});
  if (status === 'deleted') await deleteAccountAndSignOut(api);
  if (status === 'revoked') await signOutUser();
};
