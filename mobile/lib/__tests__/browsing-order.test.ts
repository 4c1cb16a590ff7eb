import { expect, test } from 'vitest';
import { createCard } from '../../../test/support/fixtures';
import { sortForBrowsing } from '../browsing-order';

const sortIds = (cards) => sortForBrowsing(cards, ['SN']).map(({ id }) => id);

test('frequency orders dishes that are otherwise equal', () => {
  const cards = ['rare', 'everyday'].map((frequency) => createCard({ frequency }, frequency));
  expect(sortIds(cards)).toEqual(['sn-everyday', 'sn-rare']);
});

test('a soup that fills a lunch comes before a side', () => {
  const cards = [
    createCard({ type: 'side', meals: [], frequency: 'everyday' }, 'side'),
    createCard({ type: 'soup' }, 'soup'),
  ];
  expect(sortIds(cards)).toEqual(['sn-soup', 'sn-side']);
});
