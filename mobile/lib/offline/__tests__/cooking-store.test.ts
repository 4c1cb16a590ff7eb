import { expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../../../test/support/memory-storage';
import { createCookingStore } from '../cooking-store';
import { createScopedStorage } from '../storage';

const HOUR_MS = 3_600_000;

const createStorage = () => createScopedStorage(createMemoryStorage(), 'account/');

const openStore = async (storage) => {
  const store = createCookingStore(storage);
  await vi.waitUntil(() => store.getState().isRestored);
  return store;
};

const reopenProgress = async (savedAtMs) => {
  const storage = createStorage();
  (await openStore(storage)).setState({
    progressBySession: { mafe: { stepIndex: 2, servings: 6, savedAtMs } },
  });
  return (await openStore(storage)).getState().progressBySession.mafe;
};

test('progress survives a restart', async () => {
  expect(await reopenProgress(Date.now())).toMatchObject({ stepIndex: 2, servings: 6 });
});

test('progress from two days ago is dropped', async () => {
  expect(await reopenProgress(Date.now() - 48 * HOUR_MS)).toBeUndefined();
});

test('a timer of the first release keeps its alarm id and its end time', async () => {
  const storage = createStorage();
  const countdown = { endsAtMs: Date.now() + HOUR_MS };
  await storage.writeValue('timers/sn-mafe', { '2-0': countdown });
  await openStore(storage);
  expect((await openStore(storage)).getState().timersById).toMatchObject({
    'sn-mafe-2-0': { stepIndex: 2, countdown },
  });
});
