import { expect, test } from 'vitest';
import { COUNTRY_CODES, COUNTRY_NAMES } from '../../countries';
import { parseMinutes } from '../lines';
import { parseCountry, parseServings } from '../parse-values';

test.each([
  ['90', 90],
  ['1h30', 90],
  ['1,5 h', 90],
  ['1 hr 30 mins', 90],
  ['01:30:00', 90],
  ['PT1H30M', 90],
  ['P0Y0M0DT1H30M0.000S', 90],
  ['45 mn', 45],
  ['1 jour 30 min', null],
  ['30 à 40 min', null],
  ['P1M', null],
])('parseMinutes("%s") is %s', (text, expected) => {
  expect(parseMinutes(text)).toBe(expected);
});

test.each([
  ['Pour 4 personnes', 4],
  ['Serves 6', 6],
  ['4\n4 servings', 4],
  ['12 beignets', null],
  ['4-6', 4],
  ['4,5', null],
])('parseServings(%j) is %s', (text, expected) => {
  expect(parseServings(text)).toBe(expected);
});

test.each([
  ['Cuisine ivoirienne', 'CI'],
  ['West African, Senegalese', 'SN'],
  ['nigérienne', 'NE'],
  ['Nigerian', 'NG'],
  ['Senegalese, Malian', null],
  ['congolaise', null],
  ['N/A', null],
])('parseCountry("%s") is %s', (text, expected) => {
  expect(parseCountry(text)).toBe(expected);
});

test.each(['fr', 'en'])('every country is found by its %s name', (locale) => {
  expect(COUNTRY_CODES.map((code) => parseCountry(COUNTRY_NAMES[code][locale]))).toEqual(
    COUNTRY_CODES,
  );
});
