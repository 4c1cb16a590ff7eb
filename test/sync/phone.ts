import { randomUUID } from 'node:crypto';
import {
  applyMarkEdits,
  createMarkEdit,
  FUNCTIONS_REGION,
  selectCurrentItems,
} from '@calebasse/core';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { SAMPLE_PASSWORD } from '../../dev/sample-accounts';
import { getServiceUrl, LOOPBACK_HOST } from '../../dev/stack/config';
import { createAccountApi } from '../../mobile/lib/api/account-api';
import { AppError } from '../../mobile/lib/api/errors';
import { openAccount } from '../../mobile/lib/offline/account';
import { resources } from '../../mobile/lib/offline/resources';
import { createMemoryStorage } from '../support/memory-storage';
import { stackConfig } from '../support/stack-config';

setLogLevel('silent');

/** The app's real API, cache and queue on the real SDK, with its own storage, clock and signal. */
export const createPhone = async ({ email, userId, planId }, clockSkewMs: number) => {
  const app = initializeApp({ apiKey: 'demo', projectId: stackConfig.projectId }, randomUUID());
  connectAuthEmulator(getAuth(app), getServiceUrl(stackConfig, 'auth'), { disableWarnings: true });
  await signInWithEmailAndPassword(getAuth(app), email, SAMPLE_PASSWORD);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, stackConfig.ports.functions);

  const deviceStorage = createMemoryStorage();
  const getDeviceTime = () => Date.now() + clockSkewMs;
  const listResources = [resources.plan(planId), resources.items(planId)];
  let isOnline = true;

  const startApp = async () => {
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, stackConfig.ports.firestore);
    if (!isOnline) await disableNetwork(firestore);
    const realApi = createAccountApi({ firestore, functions, userId });
    // disableNetwork stops listeners but not transactions.
    const sendEdit = (...parameters) =>
      isOnline
        ? realApi.sendEdit(...parameters)
        : Promise.reject(new AppError('offline', 'No signal'));
    const account = await openAccount({
      userId,
      api: { ...realApi, sendEdit },
      deviceStorage,
      getDeviceTime,
      onListenerError: () => {},
    });
    for (const resource of listResources) {
      account.cache.retain(resource);
      await account.cache.queryClient.ensureQueryData(account.cache.getQueryOptions(resource));
    }
    return { firestore, account };
  };
  let running = await startApp();

  return {
    deviceStorage,
    listItems: () => {
      const { cache, queue } = running.account;
      const [plan, items] = listResources.map(({ queryKey }) =>
        cache.queryClient.getQueryData(queryKey),
      );
      if (!plan || !items) return [];
      return applyMarkEdits(
        selectCurrentItems(Object.values(items.documents), plan.value),
        queue.store.getState().edits,
        planId,
      );
    },
    markItem: (item, mark) =>
      running.account.queue.enqueue([createMarkEdit(planId, item, mark, getDeviceTime())]),
    countUnsentEdits: () => running.account.queue.store.getState().edits.length,
    setOnline: async (value: boolean) => {
      if (value === isOnline) return;
      isOnline = value;
      await (value ? enableNetwork : disableNetwork)(running.firestore);
      void running.account.queue.flush();
    },
    restart: async () => {
      await running.account.close();
      running = await startApp();
      void running.account.queue.flush();
    },
    close: async () => {
      await running.account.close();
      await deleteApp(app);
    },
  };
};
