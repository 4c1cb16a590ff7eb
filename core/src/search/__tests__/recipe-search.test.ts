import { expect, test } from 'vitest';
import { createCard, dictionary } from '../../../../test/support/fixtures';
import { createRecipeSearch } from '..';

const findIds = (query, cards) => {
  const search = createRecipeSearch(dictionary);
  search.addCards([...cards, createCard({ title: { fr: 'Autre', en: 'Other' } }, 'other')]);
  return search.findCards(query).map(({ id }) => id);
};

test.each([
  ['الحريره', 'حريرة'],
  ['حري', 'الحَرِيرَة'],
  ['ዶሮ', 'ዶሮ ወጥ'],
])('"%s" finds the alias "%s"', (query, alias) => {
  expect(findIds(query, [createCard({ aliases: [alias] }, 'named')])).toEqual(['sn-named']);
});

test('an ingredient is found by its Arabic name', () => {
  const card = createCard({ ingredients: ['4 clove garlic'] }, 'garlic');
  expect(findIds('الثوم', [card])).toEqual(['sn-garlic']);
});

test.each(['soupe', 'soups'])('"%s" finds a soup that has another title', (query) => {
  expect(findIds(query, [createCard({ type: 'soup' }, 'egusi')])).toEqual(['sn-egusi']);
});

test('equal matches are ordered by frequency', () => {
  const cards = ['rare', 'everyday', 'regional'].map((frequency) =>
    createCard({ frequency, title: { fr: 'Yassa', en: 'Yassa' } }, frequency),
  );
  expect(findIds('yassa', cards)).toEqual(['sn-everyday', 'sn-regional', 'sn-rare']);
});

test('a rare dish’s title outranks an everyday dish’s alias', () => {
  const cards = [
    createCard({ frequency: 'everyday', aliases: ['yassa'] }, 'everyday'),
    createCard({ frequency: 'rare', title: { fr: 'Yassa', en: 'Yassa' } }, 'rare'),
  ];
  expect(findIds('yassa', cards)).toEqual(['sn-rare', 'sn-everyday']);
});
