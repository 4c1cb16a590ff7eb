import { createStore } from 'zustand/vanilla';

/** True once the app has met data from a later release. It then shows and stores nothing more. */
export const isUpdateRequiredStore = createStore<boolean>(() => false);

/** Returns false, and requires an update, when `version` is later than `supportedVersion`. */
export const checkFormatVersion = (version: unknown, supportedVersion: number): boolean => {
  if (typeof version !== 'number' || version <= supportedVersion) return true;
  isUpdateRequiredStore.setState(true);
  return false;
};
