import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import noop from 'lodash/noop';
import { AppState } from 'react-native';
import { AppError } from '../api/errors';
import { useConnectionStore } from '../offline/connection';

const RECHECK_INTERVAL_MS = 5000;

const applyNetworkState = ({ isConnected }: NetworkState): void =>
  useConnectionStore.setState({ hasNetwork: isConnected !== false });

const refreshNetworkState = (): Promise<void> =>
  getNetworkStateAsync().then(applyNetworkState, noop);

/**
 * Android can report the old network's loss after the new network's arrival, and then nothing more
 * (expo#47846). A direct query is right, so "offline" is never trusted for long.
 */
const recheckNetwork = async (): Promise<void> => {
  if (!useConnectionStore.getState().hasNetwork) await refreshNetworkState();
};

/** Fails at once in airplane mode, in place of waiting for a timeout. */
export const assertHasNetwork = async (): Promise<void> => {
  await recheckNetwork();
  if (!useConnectionStore.getState().hasNetwork)
    throw new AppError('offline', 'The device reports no network connection');
};

/** Keeps `hasNetwork` current until the returned function is called. */
export const subscribeToNetwork = (): (() => void) => {
  void refreshNetworkState();
  const networkSubscription = addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void refreshNetworkState();
  });
  const recheckTimer = setInterval(recheckNetwork, RECHECK_INTERVAL_MS);
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
    clearInterval(recheckTimer);
  };
};
