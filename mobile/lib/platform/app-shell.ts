import type { Locale } from '@calebasse/core';
import Constants from 'expo-constants';
import { Appearance, Linking, Platform } from 'react-native';
import type { DeviceSettings } from '../offline/device-settings';

/** A phone app's code is installed, so there is nothing to cache. */
export const cacheAppShell = (): void => {};

/** Makes the keyboard and system dialogs follow the chosen theme. */
export const applyShellSettings = ({
  theme,
}: {
  theme: DeviceSettings['theme'];
  locale: Locale;
}): void => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);

export const restartScreen = (retryRender: () => void): void => retryRender();

/** Opens the app's page in the phone's store. */
export const startAppUpdate = async (): Promise<void> => {
  const { android, ios } = Constants.expoConfig ?? {};
  await Linking.openURL((Platform.OS === 'ios' ? ios?.appStoreUrl : android?.playStoreUrl) ?? '');
};
