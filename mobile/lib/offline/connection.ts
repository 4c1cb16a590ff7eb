import { create } from 'zustand';
import { AppError } from '../api/errors';

interface ConnectionState {
  /** What the phone reports. */
  hasNetwork: boolean;
  /** Whether Firestore answers. A weak signal gives a network but no answer. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export const useIsOffline = (): boolean =>
  useConnectionStore(({ hasNetwork, isServerReachable }) => !hasNetwork || !isServerReachable);

/** Fails at once in airplane mode, in place of waiting for a timeout. */
export const assertHasNetwork = (): void => {
  if (!useConnectionStore.getState().hasNetwork) {
    throw new AppError('offline', 'The device reports no network connection');
  }
};
