import type { SessionStatus } from '@calebasse/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AccountApi } from './api/account-api';
import { signOutUser } from './api/auth';
import { i18next } from './i18n';
import { updateDeviceSettings, useDeviceSettings } from './offline/device-settings';
import { ACCOUNTS_SCOPE, CATALOGUE_SCOPE, createScopedStorage } from './offline/storage';
import { cancelAllAlarms } from './platform/alarms';
import { removeSavedFiles } from './platform/save-file';
import { showErrorToast, showToast } from './toast';

const DELETION_TIMEOUT_MS = 120_000;

/** Leaves nothing of the account on the phone, unsent edits included. */
export const signOutAndErase = async (): Promise<void> => {
  const scope = `${ACCOUNTS_SCOPE}${useDeviceSettings.getState().user?.id}/`;
  await signOutUser();
  updateDeviceSettings({ invitationCode: null });
  removeSavedFiles();
  await Promise.all([createScopedStorage(AsyncStorage, scope).clear(), cancelAllAlarms()]);
};

/** Signing out removes the account's own stored data; this also removes the shared index. */
export const deleteAccountAndSignOut = async (api: AccountApi): Promise<void> => {
  await api.call('deleteAccount', {}, DELETION_TIMEOUT_MS);
  await createScopedStorage(AsyncStorage, CATALOGUE_SCOPE).clear();
  await signOutAndErase();
};

/** Signs out of a revoked session, and resumes a deletion that stopped halfway. */
export const endInvalidSession = async (api: AccountApi, status: SessionStatus): Promise<void> => {
  if (status === 'deleted') return deleteAccountAndSignOut(api).catch(showErrorToast);
  await signOutUser();
  showToast(i18next.t('welcome.sessionEnded'));
};
