import { COUNTRY_CODES, estimateCost } from '@calebasse/core';
import { isMainMeal } from '@calebasse/core/catalogue';
import meanBy from 'lodash/meanBy.js';
import sumBy from 'lodash/sumBy.js';
import { expect, test } from 'vitest';
import { readCatalogue, readYaml } from '../catalogue/read-catalogue';

const { dictionary, recipes } = readCatalogue();
const prices = new Map(
  Object.entries(readYaml('prices/reference.yaml')).map(([key, perKilogram]) => [
    key,
    { perKilogram },
  ]),
);

// biome-ignore format: a list of codes reads better as a paragraph
const MOST_POPULOUS_COUNTRIES = [
  'NG', 'ET', 'EG', 'CD', 'TZ', 'ZA', 'KE', 'SD', 'UG', 'DZ', 'AO', 'MA', 'MZ', 'GH', 'MG', 'CI', 'CM',
  'NE', 'ML', 'BF', 'MW', 'ZM', 'TD', 'SO', 'SN', 'ZW', 'GN', 'BJ', 'RW', 'BI',
];
const OTHER_COUNTRIES = COUNTRY_CODES.filter((code) => !MOST_POPULOUS_COUNTRIES.includes(code));
const LAUNCH_COUNTRIES = ['MA', 'SN', 'CI', 'CM', 'ML', 'GN', 'BF'];

const isBreakfast = ({ meal_slots }) => meal_slots.includes('breakfast');
const isQuickBreakfast = (recipe) =>
  isBreakfast(recipe) && recipe.total_minutes <= 20 && !recipe.advance;

/** Returns the count of each country that has fewer than `minimum` matching recipes. */
const findShortCountries = (countries, minimum, predicate) =>
  Object.fromEntries(
    countries
      .map((code) => [
        code,
        recipes.filter((recipe) => recipe.country === code && predicate(recipe)).length,
      ])
      .filter(([, count]) => count < minimum),
  );

test('each of the 30 most populous countries has 7 breakfasts', () => {
  expect(findShortCountries(MOST_POPULOUS_COUNTRIES, 7, isBreakfast)).toEqual({});
});

test('each of the 30 most populous countries has 28 lunches or dinners', () => {
  expect(findShortCountries(MOST_POPULOUS_COUNTRIES, 28, isMainMeal)).toEqual({});
});

test('every other country has 4 breakfasts', () => {
  expect(findShortCountries(OTHER_COUNTRIES, 4, isBreakfast)).toEqual({});
});

test('every other country has 14 lunches or dinners', () => {
  expect(findShortCountries(OTHER_COUNTRIES, 14, isMainMeal)).toEqual({});
});

test('each launch country has 5 breakfasts of 20 minutes or less', () => {
  expect(findShortCountries(LAUNCH_COUNTRIES, 5, isQuickBreakfast)).toEqual({});
});

test('each launch country has 5 everyday dinners under two thirds of an average main’s cost', () => {
  const getServingCost = ({ ingredients, base_servings }) =>
    sumBy(ingredients, (line) => estimateCost(line, prices, dictionary) ?? 0) / base_servings;
  const maxCost = meanBy(recipes.filter(isMainMeal), getServingCost) * (2 / 3);
  const isCheapDinner = (recipe) =>
    recipe.frequency === 'everyday' &&
    recipe.meal_slots.includes('dinner') &&
    getServingCost(recipe) < maxCost;
  expect(findShortCountries(LAUNCH_COUNTRIES, 5, isCheapDinner)).toEqual({});
});

test('at least 250 dishes have a separable starch with alternatives', () => {
  const separable = recipes.filter(({ starch_part }) => starch_part?.alternative_ids.length);
  expect(separable.length).toBeGreaterThanOrEqual(250);
});
