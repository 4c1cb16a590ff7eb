import { randomUUID } from 'node:crypto';
import {
  addUnsentEntries,
  buildShoppingList,
  DAYS,
  FUNCTIONS_REGION,
  getPlanOwnerId,
  listRows,
  mergeEntries,
  parseSlots,
  readSlotAmounts,
  setRowCleared,
  toggleRow,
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
import memoize from 'lodash/memoize.js';
import { onTestFinished, vi } from 'vitest';
import { SAMPLE_PASSWORD } from '../../dev/sample-accounts';
import { LOOPBACK_HOST } from '../../dev/stack/config';
import { readRecipes } from '../../functions/src/storage/recipes';
import { createAccountApi } from '../../mobile/lib/api/account-api';
import { AppError } from '../../mobile/lib/api/errors';
import { openAccount } from '../../mobile/lib/offline/account';
import { enqueueListChanges } from '../../mobile/lib/offline/list-changes';
import { resources } from '../../mobile/lib/offline/resources';
import { WEEK_START } from '../support/backend';
import { dictionary } from '../support/fixtures';
import { createMemoryStorage } from '../support/memory-storage';
import { stackConfig } from '../support/stack-config';
import { startAuthProxy } from './auth-proxy';

setLogLevel('silent');

const WAIT_OPTIONS = { timeout: 60_000, interval: 200 };
const RECONNECT_INTERVAL_MS = 4000;

export const readRecipe = memoize(async (id: string) => (await readRecipes([id])).get(id).recipe);

/** Edits from two phones that are at least this far apart have a defined order. */
export const MIN_EDIT_GAP_MS = 50;

/** A reading is off by its reply's travel time, which on a busy machine could reorder any two edits. */
const removeClockLatency = (result) =>
  'server_time' in result ? { ...result, server_time: Date.now() } : result;

/** The app's real API, cache and queue on the real SDK, with its own storage, clock and signal. */
export const createPhone = async (
  { email, userId, planId },
  { clockSkewMs = 0, deviceStorage = createMemoryStorage() } = {},
) => {
  const conditions = { isOnline: true, isTokenExpired: false, lostReplyCount: 0 };
  const authProxy = await startAuthProxy(conditions);
  const app = initializeApp({ apiKey: 'demo', projectId: stackConfig.projectId }, randomUUID());
  connectAuthEmulator(getAuth(app), authProxy.url, { disableWarnings: true });
  const { user } = await signInWithEmailAndPassword(getAuth(app), email, SAMPLE_PASSWORD);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, stackConfig.ports.functions);

  const ownerId = getPlanOwnerId(planId);
  const scopes = [WEEK_START, null].map((week_start) => ({ owner_id: ownerId, week_start }));
  const onSessionEnd = vi.fn();

  // disableNetwork stops listeners but no request. With an expired token, the real request fails.
  const throughSignal =
    (sendRequest, failsByItself = () => false) =>
    async (...parameters) => {
      if (!conditions.isOnline && !failsByItself()) throw new AppError('offline', 'No signal');
      const result = await sendRequest(...parameters);
      if (conditions.lostReplyCount === 0) return result;
      conditions.lostReplyCount -= 1;
      throw new AppError('timeout', 'The reply was lost');
    };

  const startApp = async () => {
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, stackConfig.ports.firestore);
    if (!conditions.isOnline) await disableNetwork(firestore);
    const api = createAccountApi({ firestore, functions, userId });
    const account = await openAccount({
      userId,
      api: {
        ...api,
        call: throughSignal((...parameters) => api.call(...parameters).then(removeClockLatency)),
        sendEdit: throughSignal(api.sendEdit, () => conditions.isTokenExpired),
      },
      deviceStorage,
      getDeviceTime: () => Date.now() + clockSkewMs,
      onSessionEnd,
    });
    for (const resource of [
      resources.plan(planId),
      resources.slots(planId),
      ...scopes.map(resources.entries),
    ]) {
      account.cache.retain(resource);
      await account.cache.queryClient.ensureQueryData(account.cache.getQueryOptions(resource));
    }
    void account.queue.flush();
    return { firestore, account };
  };
  let running = await startApp();
  onTestFinished(async () => {
    await running.account.close();
    await deleteApp(app);
    authProxy.close();
  });

  const changeList = (changes) =>
    enqueueListChanges(running.account, { ownerId, weekStart: WEEK_START }, changes);

  const setOnline = async (isOnline: boolean) => {
    if (isOnline === conditions.isOnline) return;
    conditions.isOnline = isOnline;
    if (isOnline) conditions.isTokenExpired = false;
    await (isOnline ? enableNetwork : disableNetwork)(running.firestore);
    void running.account.queue.flush();
  };

  /**
   * The emulator sometimes corrupts a listener's gRPC stream (firebase-tools#8654), which then hangs
   * or backs off for up to 90 s. Reconnecting reopens the SDK's stream and restarts nothing of the app's.
   */
  const waitFor = async (assertion) => {
    let reconnection = Promise.resolve();
    const timer = setInterval(() => {
      reconnection = running.account.api.reconnect();
    }, RECONNECT_INTERVAL_MS);
    try {
      return await vi.waitFor(assertion, WAIT_OPTIONS);
    } finally {
      clearInterval(timer);
      await reconnection;
    }
  };

  return {
    conditions,
    waitFor,
    onSessionEnd,
    changeList,
    setOnline,
    getAccount: () => running.account,
    getRows: async (days: readonly number[] = DAYS) => {
      const { cache, queue } = running.account;
      const slots = Object.values(cache.read(resources.slots(planId))?.documents ?? {});
      const items = buildShoppingList(parseSlots(slots), {
        recipesById: readSlotAmounts(slots),
        appetite: 'normal',
        dictionary,
      });
      const [weekRecord, householdRecord] = scopes.map((scope) => {
        const entries = Object.values(cache.read(resources.entries(scope))?.documents ?? {});
        return mergeEntries(addUnsentEntries(entries, queue.store.getState().edits, scope, userId));
      });
      return listRows(
        {
          weekStart: WEEK_START,
          today: WEEK_START,
          items,
          weekRecord,
          householdRecord,
          dictionary,
        },
        days,
      );
    },
    tapRow: (row) => changeList(toggleRow(row)),
    clearRow: (row) => changeList(setRowCleared(row, true)),
    /** An hour passes with no signal, and the cook opens a recipe. */
    expireToken: async () => {
      await setOnline(true);
      conditions.isTokenExpired = true;
      await user.getIdToken(true);
      await setOnline(false);
      await running.account.api.recordView('sn-mafe').catch(() => {});
    },
    restart: async () => {
      await running.account.close();
      running = await startApp();
    },
    waitUntilSent: () =>
      vi.waitUntil(async () => {
        await running.account.queue.flush();
        return running.account.queue.store.getState().edits.length === 0;
      }, WAIT_OPTIONS),
  };
};
