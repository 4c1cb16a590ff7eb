import {
  COUNTRY_CODES,
  DIET_FLAGS,
  encodeIndexData,
  getShardId,
  replaceCards,
  SIGNATURE_DISH_IDS,
  toRecipeCard,
} from '@calebasse/core';
import { deriveRecipe } from '@calebasse/core/catalogue';
import { createRecipeSearch } from '@calebasse/core/search';
import groupBy from 'lodash/groupBy.js';
import { describe, expect, test } from 'vitest';
import { createSyntheticRecipes } from '../../test/bench/synthetic-catalogue';
import { createMenuContext } from '../../test/support/fixtures';
import { generateWeek, listDishes } from '../../test/support/weeks';
import { countRecipes } from '../catalogue/count-recipes';
import { readFirstReleaseDigests } from '../catalogue/field-digests';
import { readCatalogue } from '../catalogue/read-catalogue';

const { dictionary, recipes: contents } = readCatalogue();
const recipes = contents.map((content) =>
  deriveRecipe(content, dictionary, { status: 'verified', revision: 1 }),
);
const cards = recipes.map(toRecipeCard);

const COUNTRY_TARGETS = { MA: 160, SN: 120, CI: 100, CM: 100, ML: 60, GN: 50, BF: 50 };

test('every country has its minimum number of recipes', () => {
  const shortCountries = COUNTRY_CODES.filter(
    (code) =>
      recipes.filter(({ country }) => country === code).length < (COUNTRY_TARGETS[code] ?? 10),
  );
  expect(shortCountries).toEqual([]);
});

test.each([
  ['recipes', 2000],
  ['breakfasts', 300],
  ['quick_dinners', 150],
  ['vegetarian_meals', 300],
  ['light_meals', 300],
])('the count of %s is at least %i', (kind, minimum) => {
  expect(countRecipes(recipes)[kind]).toBeGreaterThanOrEqual(minimum);
});

test('all five diet flags together fill four weeks without a repeat', () => {
  const context = createMenuContext(cards, { diet_flags: DIET_FLAGS });
  const usedIds = new Set();
  for (let week = 0; week < 4; week += 1) {
    const dishes = listDishes(generateWeek({ ...context, excludedIds: usedIds }, `week ${week}`));
    for (const { id } of dishes) usedIds.add(id);
  }
  expect(usedIds.size).toBe(84);
});

test('every country has a signature dish', () => {
  const countries = cards
    .filter(({ id }) => SIGNATURE_DISH_IDS.has(id))
    .map(({ country }) => country);
  expect(countries).toEqual(COUNTRY_CODES);
});

test('every id of the first release still has its file', () => {
  const ids = new Set(recipes.map(({ id }) => id));
  expect([...readFirstReleaseDigests().keys()].filter((id) => !ids.has(id))).toEqual([]);
});

describe('the stored index', () => {
  const FIRST_RELEASE_LENGTH = 318_000;
  const PHONE_CAP_LENGTH = 2_000_000;

  const measureIndex = (indexedCards) => {
    const shards = Object.values(groupBy(indexedCards, ({ id }) => getShardId(id))).map(
      (shardCards) => replaceCards(null, new Map(shardCards.map((card) => [card.id, card]))),
    );
    const { ingredients, families } = dictionary;
    return [encodeIndexData({ ingredients, families }), ...shards].join('').length;
  };

  test('is at most half as large again as the first release’s', () => {
    expect(measureIndex(cards)).toBeLessThanOrEqual(FIRST_RELEASE_LENGTH * 1.5);
  });

  test('fits a phone with 20,000 recipes', () => {
    const syntheticCards = createSyntheticRecipes(recipes, 20_000 - recipes.length).map(
      toRecipeCard,
    );
    expect(measureIndex([...cards, ...syntheticCards])).toBeLessThanOrEqual(PHONE_CAP_LENGTH);
  });
});

describe('search', () => {
  const search = createRecipeSearch(dictionary);
  search.addCards(cards);

  test.each([
    ['tiep', 'sn-thieboudienne'],
    ['ceebu jen', 'sn-thieboudienne'],
    ['thieboudiene', 'sn-thieboudienne'],
    ['cheb u jen', 'sn-thieboudienne'],
    ['NDOLE', 'cm-ndole'],
    ['attieke', 'ci-attieke'],
    ['maffé', 'sn-mafe'],
    ['kedjenu', 'ci-kedjenou'],
    ['chicken yassa', 'sn-poulet-yassa'],
    ['yasa poulet', 'sn-poulet-yassa'],
    ['jolof', 'ng-jollof-rice'],
    ['hariira', 'ma-harira'],
    ['aloko', 'ci-alloco'],
    ['thé à la menthe', 'ma-the'],
  ])('"%s" finds %s among the first four', (query, expectedId) => {
    expect(
      search
        .findCards(query)
        .slice(0, 4)
        .map(({ id }) => id),
    ).toContainEqual(expect.stringContaining(expectedId));
  });

  test('a country and an ingredient narrow each other', () => {
    expect(search.findCards('senegal gombo')[0]).toMatchObject({
      country: 'SN',
      ingredient_keys: expect.arrayContaining(['okra']),
    });
  });

  test.each(['xylophone', '?!', 'حاسوب'])('"%s" finds nothing', (query) => {
    expect(search.findCards(query)).toEqual([]);
  });
});
