import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createCard, dictionary } from '../../../../test/support/fixtures';
import { listEntryNames } from '../../dictionary';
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

describe('a query', () => {
  const createDish = (id, title, fields = {}) =>
    createCard(
      { title: { fr: title, en: title }, ...fields },
      id.slice(3),
      id.slice(0, 2).toUpperCase(),
    );
  const search = createRecipeSearch(dictionary);
  search.addCards([
    createDish('sn-yassa', 'Poulet yassa', { ingredients: ['1 kg chicken'] }),
    createDish('sn-mafe', 'Mafé', { ingredients: ['500 g minced_beef', '100 g peanut_flour'] }),
    createDish('sn-bissap', 'Bissap', { type: 'drink', meals: [], ingredients: ['50 g sugar'] }),
    createDish('sn-thiakry', 'Thiakry', {
      type: 'dessert',
      meals: [],
      ingredients: ['500 ml milk'],
    }),
    createDish('ci-poisson', 'Poisson braisé', { ingredients: ['1 kg tilapia'] }),
    createDish('ne-dambou', 'Dambou'),
    createDish('ng-fowl', 'Niger Delta guinea fowl'),
    createDish('cd-pondu', 'Pondu'),
    createDish('gm-kuu', 'Kuu'),
    createDish('ma-couscous', 'Couscous aux sept légumes'),
  ]);
  const searchIds = (query, extraCards) => search.findCards(query, extraCards).map(({ id }) => id);
  const familyCard = { ...createDish('sn-maman', 'Mafé de maman'), id: 'own-1' };

  test.each([
    ['boisson', 'sn-bissap'],
    ['desserts sénégalais', 'sn-thiakry'],
    ['recette de mafé', 'sn-mafe'],
    ['yassa pouelt', 'sn-yassa'],
    ['plats ivoiriens', 'ci-poisson'],
    ['niger', 'ne-dambou'],
    ['rdc', 'cd-pondu'],
    ['guinea fowl', 'ng-fowl'],
    ['sans viande avec poisson', 'ci-poisson'],
    ['sénégal sans viande ni lait', 'sn-bissap'],
    ['sans viande, lait, sénégal', 'sn-bissap'],
  ])('"%s" finds only %s', (query, id) => {
    expect(searchIds(query)).toEqual([id]);
  });

  test.each([
    'sans viande',
    'pas de viande',
    'sans vian',
    'sans vainde',
    'meat-free',
    'without peanuts',
    'sans cacahuètes',
    'végétarien',
  ])('"%s" excludes a beef and peanut stew', (query) => {
    expect(searchIds(query).filter((id) => ['sn-mafe', 'cd-pondu'].includes(id))).toEqual([
      'cd-pondu',
    ]);
  });

  test('that excludes something other than a food finds nothing', () => {
    expect(searchIds('sans cuisson')).toEqual([]);
  });

  test('ranks a word’s start above a word that sounds like it', () => {
    expect(searchIds('cous')[0]).toBe('ma-couscous');
  });

  test('ranks a family recipe with the catalogue’s', () => {
    expect(searchIds('maffé', [familyCard])).toEqual(['own-1', 'sn-mafe']);
  });

  test('with an exclusion leaves out a family recipe that has an unknown line', () => {
    const card = { ...familyCard, unchecked_names: [{ fr: 'sauce secrète', en: '' }] };
    expect(searchIds('mafé sans porc', [card])).toEqual(['sn-mafe']);
  });

  test('of any text returns each card at most once', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (query) => {
        const ids = searchIds(query);
        expect(ids).toEqual([...new Set(ids)]);
      }),
    );
  });
});

test('"sans" before any name of an ingredient excludes a dish that holds it', () => {
  const search = createRecipeSearch(dictionary);
  const baseCard = createCard();
  const names = dictionary.ingredients.flatMap((entry) =>
    listEntryNames(entry).map((name) => [entry.key, name]),
  );
  fc.assert(
    fc.property(fc.constantFrom(...names), ([key, name]) => {
      expect(search.findCards(`sans ${name}`, [{ ...baseCard, ingredient_keys: [key] }])).toEqual(
        [],
      );
    }),
  );
});

test('a card added after a search is found by the same search', () => {
  const search = createRecipeSearch(dictionary);
  search.addCards([createCard({ aliases: ['kedjenou'] }, 'first')]);
  search.findCards('kedj');
  search.addCards([createCard({ aliases: ['kedjenou', 'kedjou'] }, 'second')]);
  expect(search.findCards('kedj')).toHaveLength(2);
});

test('a line break in a name does not shift the names that follow', () => {
  const cards = [
    createCard({ aliases: ['two\nlines'] }, 'broken'),
    createCard({ aliases: ['kedjenou'] }, 'named'),
  ];
  expect(findIds('kedjenou', cards)).toEqual(['sn-named']);
});
