import { localeSchema } from '@calebasse/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';
import { create } from 'zustand';
import { createScopedStorage, DEVICE_SCOPE } from './storage';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

const deviceSettingsSchema = z.object({
  /** `null` follows the profile, or the phone before sign-in. */
  locale: localeSchema.nullable().default(null),
  theme: z.enum(THEME_CHOICES).default('system'),
  /** Auth waits for the network before it names the user; this copy opens the app at once. */
  user: z.object({ id: z.string(), email: z.string() }).nullable().default(null),
  /** The address that a sign-in link was requested for on this device. */
  linkEmail: z.string().nullable().default(null),
  /** Lets this device retry a link whose reply was lost, after a restart too. */
  linkRequestId: z.string().nullable().default(null),
  /** Set when a sign-in link has replaced an unverified password, until a new one is offered. */
  isPasswordRemoved: z.boolean().default(false),
  /** From an invitation link, until it is accepted or dismissed. */
  invitationCode: z.string().nullable().default(null),
  hasOpenedAlarmSettings: z.boolean().default(false),
});

export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

const SETTINGS_KEY = 'settings';
const storage = createScopedStorage(AsyncStorage, DEVICE_SCOPE);

export const useDeviceSettings = create<DeviceSettings>(() => deviceSettingsSchema.parse({}));

export const restoreDeviceSettings = async (): Promise<void> => {
  useDeviceSettings.setState((await storage.readValue(SETTINGS_KEY, deviceSettingsSchema)) ?? {});
};

export const updateDeviceSettings = (changes: Partial<DeviceSettings>): void => {
  useDeviceSettings.setState(changes);
  storage
    .writeValue(SETTINGS_KEY, useDeviceSettings.getState())
    .catch((error) => console.warn('Could not store the device settings', error));
};
