import { expect, test } from 'vitest';
import { createMemoryStorage } from '../../../../test/support/memory-storage';
import { openAccount } from '../account';
import FORMAT_1 from './stored-format-1.json';

// stored-format-1.json holds only the fields that version 1 requires. Never update it.
const openStoredAccount = async () => {
  const deviceStorage = createMemoryStorage();
  for (const [key, value] of Object.entries(FORMAT_1))
    await deviceStorage.setItem(key, JSON.stringify(value));
  return openAccount({ userId: 'cook', api: {}, deviceStorage });
};

const storedValues = Object.values(FORMAT_1).map(({ value }) => value);

test.each(storedValues.filter(({ queryKey }) => queryKey && queryKey[0] !== 'items'))(
  'the stored $queryKey.0 opens whole',
  async ({ queryKey, state }) => {
    const { cache } = await openStoredAccount();
    expect(
      await cache.queryClient.ensureQueryData(cache.getQueryOptions({ queryKey })),
    ).toMatchObject(state.data);
  },
);

test('the stored queue opens whole', async () => {
  const { queue } = await openStoredAccount();
  expect(queue.store.getState().edits).toMatchObject([
    { content: { kind: 'typed_item', item_id: 'manual_1', text: 'savon' } },
    { content: { kind: 'purchase', item_id: 'manual_1' } },
  ]);
});

test('a stored tick opens as a purchase', async () => {
  const { cache } = await openStoredAccount();
  const { documents } = cache.read({ queryKey: ['purchases', 'cook_2027-01-11'] });
  expect(Object.values(documents)).toMatchObject([
    { content: { item_id: 'rice_g', quantities: { 0: 400 } } },
  ]);
});
