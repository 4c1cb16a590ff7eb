import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod/v3';
import { createMemoryStorage } from '../../../../test/support/memory-storage';
import { isUpdateRequiredStore } from '../../format-support';
import { createScopedStorage } from '../storage';

const LATER_TEXT = JSON.stringify({ format_version: 99, value: 'later' });

const readStoredText = async (text) => {
  const storage = createScopedStorage(createMemoryStorage(), 'scope/');
  await storage.setItem('key', text);
  return { storage, value: await storage.readValue('key', z.string()) };
};

beforeEach(() => isUpdateRequiredStore.setState(false));

test('a value from a later release requires an update', async () => {
  await readStoredText(LATER_TEXT);
  expect(isUpdateRequiredStore.getState()).toBe(true);
});

test('a value from a later release is not used', async () => {
  expect((await readStoredText(LATER_TEXT)).value).toBeUndefined();
});

test.each([
  ['overwritten', (storage) => storage.writeValue('key', 'earlier')],
  ['removed', (storage) => storage.removeItem('key')],
  ['cleared', (storage) => storage.clear()],
])('a value from a later release is not %s', async (_name, changeStorage) => {
  const { storage } = await readStoredText(LATER_TEXT);
  await changeStorage(storage);
  expect(await storage.getItem('key')).toBe(LATER_TEXT);
});

test.each(['{"format_version":1,"value":"earlier"}', '{"format_version":99,"val'])(
  '%s requires no update',
  async (text) => {
    await readStoredText(text);
    expect(isUpdateRequiredStore.getState()).toBe(false);
  },
);
