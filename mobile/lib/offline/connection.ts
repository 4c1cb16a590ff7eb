import { create } from 'zustand';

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
