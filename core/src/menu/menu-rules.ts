import memoize from 'lodash/memoize.js';
import type { Catalogue } from '../catalogue-cache';
import { fitsRestrictions, resolveRestrictions } from '../diet';
import type { Meal } from '../schemas/common';
import type { Preferences } from '../schemas/profile';
import type { RecipeCard } from '../schemas/recipe';
import type { MenuRules, SlotRule } from './select-menu';

const FAVOURITE_COUNTRY_WEIGHT = 3;
const MOSTLY_FAVOURITES_WEIGHT = 12;
const FAVOURITE_RECIPE_BONUS = 1;
const RECENT_DISH_WEIGHT = 0.02;
const FAST_BREAKING_SOUP_WEIGHT = 4;
/** Per ingredient that the week's list does not have yet. */
const NEW_INGREDIENT_WEIGHT = 0.25;
const MAX_SAME_COUNTRY_PER_DAY = 2;
const MIN_FAVOURITES_PER_DAY = 2;
const MAX_PRE_DAWN_MINUTES = 45;
export const FIRST_WEEKEND_DAY = 5;

export interface MenuContext {
  catalogue: Catalogue;
  preferences: Preferences;
  favouriteIds: ReadonlySet<string>;
  excludedIds: ReadonlySet<string>;
  /** The dishes of the two previous weeks; empty unless `fewer_repeats` is on. */
  recentIds: ReadonlySet<string>;
}

/** The hard filters beyond the diet. With no `day`, the weekday time limit does not apply. */
export const suitsHousehold = (
  card: RecipeCard,
  day: number | null,
  { preferences, excludedIds }: MenuContext,
): boolean => {
  const maxMinutes =
    day !== null && day < FIRST_WEEKEND_DAY ? preferences.weekday_max_minutes : null;
  return !excludedIds.has(card.id) && (maxMinutes === null || card.total_minutes <= maxMinutes);
};

export const getHouseholdWeight = (
  { id, country }: RecipeCard,
  { preferences, favouriteIds, recentIds }: MenuContext,
): number => {
  const favouriteWeight = preferences.mostly_favourites
    ? MOSTLY_FAVOURITES_WEIGHT
    : FAVOURITE_COUNTRY_WEIGHT;
  const countryWeight = preferences.favourite_countries.includes(country) ? favouriteWeight : 1;
  const weight = countryWeight + (favouriteIds.has(id) ? FAVOURITE_RECIPE_BONUS : 0);
  return recentIds.has(id) ? weight * RECENT_DISH_WEIGHT : weight;
};

const limitCountryPerDay: SlotRule<boolean> = (position, planned) => {
  const countries = planned
    .filter(({ day }) => day === position.day)
    .map(({ card }) => card.country);
  const fullCountries = countries.filter(
    (country) => countries.filter((other) => other === country).length >= MAX_SAME_COUNTRY_PER_DAY,
  );
  return ({ country }) => !fullCountries.includes(country);
};

const requireDailyFavourites =
  ({ preferences }: MenuContext): SlotRule<boolean> =>
  (position, planned) => {
    const isFavourite = ({ country }: RecipeCard): boolean =>
      preferences.favourite_countries.includes(country);
    const favouriteCount = planned.filter(
      ({ day, card }) => day === position.day && isFavourite(card),
    ).length;
    return (card) => favouriteCount >= MIN_FAVOURITES_PER_DAY || isFavourite(card);
  };

const keepPreDawnShort: SlotRule<boolean> =
  ({ meal }) =>
  (card) =>
    meal !== 'breakfast' || card.total_minutes <= MAX_PRE_DAWN_MINUTES;

const weighFastBreakingSoups: SlotRule<number> =
  ({ meal }) =>
  (card) =>
    meal === 'dinner' && card.dish_type === 'soup' ? FAST_BREAKING_SOUP_WEIGHT : 1;

const weighSharedIngredients: SlotRule<number> = (_position, planned) => {
  const listedKeys = new Set(planned.flatMap(({ card }) => card.ingredient_keys));
  // The first dish is a free choice, which is what makes one week differ from the next.
  if (listedKeys.size === 0) return () => 1;
  return (card) =>
    NEW_INGREDIENT_WEIGHT ** card.ingredient_keys.filter((key) => !listedKeys.has(key)).length;
};

/** Each preference is one filter or one weight. */
export const createMenuRules = (context: MenuContext): MenuRules => {
  const { catalogue, preferences } = context;
  const restrictions = resolveRestrictions(preferences, catalogue.dictionary);
  const listMealCards = memoize((meal: Meal) =>
    catalogue.cards.filter(
      (card) => card.meal_slots.includes(meal) && fitsRestrictions(card, restrictions),
    ),
  );
  return {
    listCandidates: ({ day, meal }) =>
      listMealCards(meal).filter((card) => suitsHousehold(card, day, context)),
    softFilters: [
      preferences.mostly_favourites && requireDailyFavourites(context),
      preferences.ramadan && keepPreDawnShort,
      limitCountryPerDay,
    ].filter((rule) => rule !== false),
    weights: [
      () => (card: RecipeCard) => getHouseholdWeight(card, context),
      preferences.ramadan && weighFastBreakingSoups,
      preferences.short_list && weighSharedIngredients,
    ].filter((rule) => rule !== false),
  };
};
