import type { Schema } from '@calebasse/core';
import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { checkFormatVersion, isUpdateRequiredStore } from '../format-support';

export type DeviceStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiRemove'
>;

/**
 * Written with every stored value. A field added with a schema default needs no new version; any
 * other change raises it and adds a step to `migrateStorage`.
 */
const FORMAT_VERSION = 2;

export const encodeStoredValue = (value: unknown): string =>
  JSON.stringify({ format_version: FORMAT_VERSION, value });

/** Throws on text that is not a stored value, or that a later release wrote. */
export const decodeStoredValue = (text: string): unknown => {
  const { format_version, value } = JSON.parse(text);
  if (!checkFormatVersion(format_version, FORMAT_VERSION))
    throw new Error(`format_version ${format_version} is later than ${FORMAT_VERSION}`);
  return value;
};

/** A later release's values look corrupt to this one, which would otherwise replace them. */
const isReadOnly = (): boolean => isUpdateRequiredStore.getState();

/** The keys below one prefix. */
export interface ScopedStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, text: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  listKeys: () => Promise<string[]>;
  /** Resolves with `undefined` when the value is missing or corrupt. */
  readValue: <Value>(key: string, schema: Schema<Value>) => Promise<Value | undefined>;
  writeValue: (key: string, value: unknown) => Promise<void>;
  clear: () => Promise<void>;
  /** Ignores later writes, so that a slow response cannot store data after sign-out. */
  close: () => void;
}

export const CATALOGUE_SCOPE = 'calebasse/catalogue/';
export const ACCOUNTS_SCOPE = 'calebasse/accounts/';
export const DEVICE_SCOPE = 'calebasse/device/';

/** When a write fails, `freeSpace` runs and the write is tried once more. */
export const createScopedStorage = (
  device: DeviceStorage,
  scope: string,
  freeSpace?: () => Promise<void>,
): ScopedStorage => {
  let isClosed = false;

  const listKeys = async (): Promise<string[]> =>
    (await device.getAllKeys())
      .filter((key) => key.startsWith(scope))
      .map((key) => key.slice(scope.length));

  const setItem = async (key: string, text: string): Promise<void> => {
    if (isClosed || isReadOnly()) return;
    try {
      await device.setItem(scope + key, text);
    } catch (error) {
      if (!freeSpace) throw error;
      await freeSpace();
      await device.setItem(scope + key, text);
    }
  };

  return {
    listKeys,
    setItem,
    getItem: (key) => device.getItem(scope + key),
    removeItem: async (key) => {
      if (!isReadOnly()) await device.removeItem(scope + key);
    },
    writeValue: (key, value) => setItem(key, encodeStoredValue(value)),
    readValue: async (key, schema) => {
      try {
        const text = await device.getItem(scope + key);
        return text === null ? undefined : schema.parse(decodeStoredValue(text));
      } catch (error) {
        console.warn(`Ignoring unreadable stored value "${key}"`, error);
        return undefined;
      }
    },
    clear: async () => {
      const keys = await listKeys();
      if (keys.length > 0 && !isReadOnly())
        await device.multiRemove(keys.map((key) => scope + key));
    },
    close: () => {
      isClosed = true;
    },
  };
};
