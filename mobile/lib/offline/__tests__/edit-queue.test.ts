import { beforeEach, expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../../../test/support/memory-storage';
import { openEditQueue } from '../edit-queue';
import { createScopedStorage } from '../storage';

const createEdit = (recipe_id, saved = true) => ({
  kind: 'favourite',
  recipe_id,
  saved,
  edited_at: 1,
  last_seen_at: 0,
});
const neverRespond = () => new Promise(() => {});
const openQueue = (device, sendEdit = neverRespond) =>
  openEditQueue(
    createScopedStorage(device, 'account/', createScopedStorage(device, 'index/').clear),
    sendEdit,
  );

beforeEach(() => void vi.spyOn(console, 'warn').mockImplementation(() => {}));

test('an edit made while the previous one is in flight is sent after it', async () => {
  let acknowledge: (updatedAt: number) => void;
  const sendEdit = vi
    .fn()
    .mockReturnValueOnce(
      new Promise((resolve) => {
        acknowledge = resolve;
      }),
    )
    .mockResolvedValue(51);
  const queue = await openQueue(createMemoryStorage(), sendEdit);
  await queue.enqueue([createEdit('mafe')]);
  await queue.enqueue([createEdit('mafe', false)]);
  acknowledge(50);
  await queue.flush();
  expect(sendEdit).toHaveBeenLastCalledWith(
    expect.objectContaining({ saved: false, last_seen_at: 50 }),
  );
});

test('a failed edit stays queued without blocking the others', async () => {
  const queue = await openQueue(createMemoryStorage(), async ({ recipe_id }) => {
    if (recipe_id === 'mafe') throw new Error('refused');
    return 1;
  });
  await queue.enqueue([createEdit('mafe'), createEdit('yassa')]);
  await queue.flush();
  queue.close();
  expect(queue.store.getState().edits).toEqual([createEdit('mafe')]);
});

test('one corrupt entry does not lose the others', async () => {
  const device = createMemoryStorage();
  await (await openQueue(device)).enqueue([createEdit('mafe'), createEdit('yassa')]);
  device.values.set('account/edits/favourite/mafe', '{"format_');
  expect((await openQueue(device)).store.getState().edits).toMatchObject([{ recipe_id: 'yassa' }]);
});

test('the stored index is evicted to make room for an edit', async () => {
  const device = createMemoryStorage(500);
  await device.setItem('index/shard_0', 'x'.repeat(500));
  await (await openQueue(device)).enqueue([createEdit('mafe')]);
  expect([...device.values.keys()]).toEqual(['account/edits/favourite/mafe']);
});

test('an edit that cannot be stored is reported and still sent', async () => {
  const sendEdit = vi.fn(async () => 1);
  const queue = await openQueue(createMemoryStorage(0), sendEdit);
  await expect(queue.enqueue([createEdit('mafe')])).rejects.toMatchObject({
    code: 'app/storage-full',
  });
  expect(sendEdit).toHaveBeenCalledOnce();
});
