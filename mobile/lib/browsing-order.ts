import {
  COUNTRY_CODES,
  COUNTRY_NAMES,
  type CountryCode,
  FREQUENCIES,
  type Locale,
  normalizeText,
  type RecipeCard,
  SIGNATURE_DISH_IDS,
} from '@calebasse/core';
import sortBy from 'lodash/sortBy';

export const FEATURED_COUNTRIES: CountryCode[] = [
  'SN',
  'CI',
  'ML',
  'CM',
  'GN',
  'BF',
  'MA',
  'NG',
  'GH',
];

export const listCountries = (locale: Locale): CountryCode[] => [
  ...new Set([
    ...FEATURED_COUNTRIES,
    ...sortBy(COUNTRY_CODES, (code) => normalizeText(COUNTRY_NAMES[code][locale])),
  ]),
];

const getProminence = ({ id, dish_type, meal_slots, is_festive }: RecipeCard): number => {
  if (SIGNATURE_DISH_IDS.has(id)) return 3;
  const isMain = dish_type === 'main' || (dish_type === 'soup' && meal_slots.includes('lunch'));
  return (isMain ? 1 : 0) + (is_festive ? 1 : 0);
};

/** Orders a browsed list: the household's countries first, then the better-known and most cooked. */
export const sortForBrowsing = (
  cards: RecipeCard[],
  favouriteCountries: CountryCode[],
): RecipeCard[] =>
  sortBy(
    cards,
    ({ country }) => !favouriteCountries.includes(country),
    (card) => -getProminence(card),
    ({ frequency }) => FREQUENCIES.indexOf(frequency),
  );
