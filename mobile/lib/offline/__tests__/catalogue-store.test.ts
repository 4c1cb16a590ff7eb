import { encodeIndexData } from '@calebasse/core';
import { beforeEach, expect, test, vi } from 'vitest';
import { createCard } from '../../../../test/support/fixtures';
import { createMemoryStorage } from '../../../../test/support/memory-storage';
import { createCatalogueStore } from '../catalogue-store';
import { CATALOGUE_SCOPE, createScopedStorage } from '../storage';

beforeEach(() => void vi.spyOn(console, 'warn').mockImplementation(() => {}));

/** With no `versions`, the server never answers. */
const startStore = async (device, versions) => {
  const fetchIndexPart = vi.fn(async (partId) => ({
    version: versions[partId],
    data: encodeIndexData([createCard({}, partId)]),
  }));
  const subscribeToManifest = ({ next }) => {
    if (versions) next({ versions });
    return () => {};
  };
  const { store, start } = createCatalogueStore(
    { fetchIndexPart, subscribeToManifest },
    createScopedStorage(device, CATALOGUE_SCOPE),
  );
  start();
  await vi.waitUntil(() => store.getState().catalogue);
  return { ...store.getState(), fetchedIds: fetchIndexPart.mock.calls.flat() };
};

const createSyncedDevice = async () => {
  const device = createMemoryStorage();
  await startStore(device, { shard_0: 1, shard_1: 1 });
  return device;
};

test('only a changed shard is downloaded', async () => {
  const { fetchedIds } = await startStore(await createSyncedDevice(), { shard_0: 1, shard_1: 2 });
  expect(fetchedIds).toEqual(['shard_1']);
});

test('the stored index opens without the server', async () => {
  const { catalogue } = await startStore(await createSyncedDevice());
  expect(catalogue.cards).toHaveLength(2);
});

test('a corrupt shard leaves the index incomplete, so that no dish is shown as retired', async () => {
  const device = await createSyncedDevice();
  device.values.set(`${CATALOGUE_SCOPE}shard_0`, '{"value":{"version":1,"data":"AAAA"}}');
  expect((await startStore(device)).isComplete).toBe(false);
});

test('the index works from memory when storage is full', async () => {
  const { catalogue } = await startStore(createMemoryStorage(0), { shard_0: 1 });
  expect(catalogue.cards).toHaveLength(1);
});

test('a shard is stored inflated, so that a launch does not inflate it again', async () => {
  const device = await createSyncedDevice();
  expect(device.values.get(`${CATALOGUE_SCOPE}shard_0`)).toContain('Riz aux oignons');
});

test('a shard that was stored deflated opens', async () => {
  const device = await createSyncedDevice();
  const value = { version: 1, data: encodeIndexData([createCard({}, 'deflated')]) };
  device.values.set(`${CATALOGUE_SCOPE}shard_0`, JSON.stringify({ value }));
  expect((await startStore(device)).catalogue.cardsById.has('sn-deflated')).toBe(true);
});
