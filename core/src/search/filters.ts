import type { Dictionary } from '../dictionary';
import { fitsRestrictions, hasUncheckedLines, resolveRestrictions } from '../diet';
import { findCountry } from '../import/parse-country';
import { DIET_FLAGS, DISH_TYPES } from '../schemas/common';
import type { RecipeCard } from '../schemas/recipe';
import { toMatchKey } from '../text';
import {
  CONGO_PHRASES,
  DIET_PHRASES,
  DISH_TYPE_PHRASES,
  FILLER_WORDS,
  QUICK_PHRASES,
  STOP_WORDS,
} from './vocabulary';

/** A property of a card that a query can name. */
export interface Filter {
  kind: 'country' | 'diet' | 'dish_type' | 'time';
  accepts: (card: RecipeCard) => boolean;
}

export type FilterFinder = (words: string[]) => Filter | undefined;

const MAX_QUICK_MINUTES = 30;
const COUNTRY_CODE_LENGTH = 2;

const findCountryFilter: FilterFinder = (words) => {
  // `findCountry` also takes ISO codes and skips "the", which are words in a query: "ma", "thé".
  const name = words.filter((word) => !STOP_WORDS.has(word)).join('');
  if (name.length <= COUNTRY_CODE_LENGTH || words.some((word) => FILLER_WORDS.has(word)))
    return undefined;
  const code = findCountry(words.join(' ')) ?? findCountry(toMatchKey(words.join(' ')));
  return code && { kind: 'country', accepts: ({ country }) => country === code };
};

export const createFilterFinder = (dictionary: Dictionary): FilterFinder => {
  const filtersByKey = new Map<string, Filter>();
  const addFilter = (
    kind: Filter['kind'],
    phrases: string | undefined,
    accepts: Filter['accepts'],
  ): void => {
    for (const phrase of phrases?.split(',') ?? [])
      filtersByKey.set(toMatchKey(phrase), { kind, accepts });
  };

  for (const type of DISH_TYPES)
    addFilter('dish_type', DISH_TYPE_PHRASES[type], ({ dish_type }) => dish_type === type);
  for (const flag of DIET_FLAGS) {
    const restrictions = resolveRestrictions({ diet_flags: [flag], disliked: [] }, dictionary);
    addFilter(
      'diet',
      DIET_PHRASES[flag],
      (card) => fitsRestrictions(card, restrictions) && !hasUncheckedLines(card, restrictions),
    );
  }
  addFilter(
    'time',
    QUICK_PHRASES,
    (card) => card.total_minutes <= MAX_QUICK_MINUTES && card.advance_hours === 0,
  );
  addFilter('country', CONGO_PHRASES, ({ country }) => country === 'CD' || country === 'CG');

  return (words) => filtersByKey.get(toMatchKey(words.join(' '))) ?? findCountryFilter(words);
};
