import AsyncStorage from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { AccountApi } from '../api/account-api';
import { type Account, openAccount } from '../offline/account';
import { useConnectionStore } from '../offline/connection';
import { endInvalidSession } from '../session';

const FIRST_ANSWER_TIMEOUT_MS = 10_000;

/** Retries failed work whenever the connection or the app comes back. */
const subscribeToConnection = ({ api, checkSession, retryFailures }: Account): (() => void) => {
  // Firestore reports nothing until Auth has a token, which a hanging connection never delivers.
  const firstAnswerTimer = setTimeout(
    () => useConnectionStore.setState({ isServerReachable: false }),
    FIRST_ANSWER_TIMEOUT_MS,
  );
  const stopReachability = api.subscribeToReachability((isServerReachable) => {
    clearTimeout(firstAnswerTimer);
    useConnectionStore.setState({ isServerReachable });
  });
  const stopConnection = useConnectionStore.subscribe((state, previous) => {
    if (state.hasNetwork && !previous.hasNetwork) void api.reconnect().then(retryFailures);
    if (state.isServerReachable && !previous.isServerReachable) retryFailures();
  });
  const resumeWork = (): void => {
    retryFailures();
    // Only a callable learns of a password reset, and it then tells the rules.
    checkSession().catch(noop);
  };
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resumeWork();
  });
  resumeWork();
  return () => {
    clearTimeout(firstAnswerTimer);
    stopReachability();
    stopConnection();
    appStateSubscription.remove();
    useConnectionStore.setState({ isServerReachable: true });
  };
};

export const useOpenAccount = (
  userId: string,
  openApi: (userId: string) => Promise<AccountApi>,
): Account | null => {
  const [account, setAccount] = useState<Account | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const opening = openApi(userId).then((api) =>
      openAccount({
        userId,
        api,
        deviceStorage: AsyncStorage,
        getDeviceTime: () => Date.now(),
        onSessionEnd: (status) => void endInvalidSession(api, status),
      }),
    );
    opening.then(setAccount, setError);
    return () =>
      void opening.then(
        ({ close }) => close(),
        () => undefined,
      );
  }, [userId, openApi]);

  useEffect(() => (account ? subscribeToConnection(account) : undefined), [account]);

  // The layout's error boundary offers a retry.
  if (error) throw error;
  return account?.userId === userId ? account : null;
};
