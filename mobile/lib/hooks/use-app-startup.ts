import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { type SignedInUser, subscribeToUser } from '../api/auth';
import {
  restoreDeviceSettings,
  updateDeviceSettings,
  useDeviceSettings,
} from '../offline/device-settings';
import { EDIT_KEY_PREFIX } from '../offline/edit-queue';
import { ACCOUNTS_SCOPE, createScopedStorage } from '../offline/storage';
import { subscribeToNetwork } from '../platform/network';
import { removeSavedFiles } from '../platform/save-file';
import { FONT_SOURCES } from '../theme/fonts';

const applyUser = (user: SignedInUser | null): void =>
  updateDeviceSettings(user ? { user, linkEmail: null } : { user });

/** Unsent edits exist nowhere else, so they wait for their owner's next sign-in. */
const removeOtherAccounts = async (userId: string | undefined): Promise<void> => {
  const storage = createScopedStorage(AsyncStorage, ACCOUNTS_SCOPE);
  const otherKeys = (await storage.listKeys()).filter(
    (key) => !key.startsWith(`${userId}/`) && !key.includes(`/${EDIT_KEY_PREFIX}`),
  );
  await Promise.all(otherKeys.map(storage.removeItem));
  if (otherKeys.length > 0) removeSavedFiles();
};

/** Loads fonts and device settings, and follows the network and the user. Returns true when ready. */
export const useAppStartup = (): boolean => {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [areSettingsRestored, setAreSettingsRestored] = useState(false);
  const userId = useDeviceSettings(({ user }) => user?.id);

  useEffect(() => {
    void restoreDeviceSettings().then(() => setAreSettingsRestored(true));
    return subscribeToNetwork();
  }, []);

  useEffect(
    () => (areSettingsRestored ? subscribeToUser(applyUser) : undefined),
    [areSettingsRestored],
  );

  // Also runs at start-up, which finishes a sign-out that was interrupted.
  useEffect(() => {
    if (areSettingsRestored) void removeOtherAccounts(userId);
  }, [areSettingsRestored, userId]);

  return areSettingsRestored && (areFontsLoaded || fontError !== null);
};
