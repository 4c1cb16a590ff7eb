import type { Catalogue } from '../catalogue-cache';
import { fitsRestrictions, resolveRestrictions } from '../diet';
import { hashText } from '../random';
import type { Answers } from '../schemas/profile';
import type { MenuRules, SlotRule } from './select-menu';

const FAVOURITE_COUNTRY_WEIGHT = 3;
const FAVOURITE_RECIPE_BONUS = 1;
const MAX_SAME_COUNTRY_PER_DAY = 2;

export interface MenuContext {
  catalogue: Catalogue;
  preferences: Answers;
  favouriteIds: ReadonlySet<string>;
  excludedIds: ReadonlySet<string>;
}

const limitCountryPerDay: SlotRule<boolean> = (position, planned) => {
  const countries = planned
    .filter(({ day }) => day === position.day)
    .map(({ card }) => card.country);
  const fullCountries = countries.filter(
    (country) => countries.filter((other) => other === country).length >= MAX_SAME_COUNTRY_PER_DAY,
  );
  return ({ country }) => !fullCountries.includes(country);
};

const weighFavourites =
  ({ preferences, favouriteIds }: MenuContext): SlotRule<number> =>
  () =>
  ({ id, country }) =>
    (preferences.favourite_countries.includes(country) ? FAVOURITE_COUNTRY_WEIGHT : 1) +
    (favouriteIds.has(id) ? FAVOURITE_RECIPE_BONUS : 0);

export const createMenuRules = (context: MenuContext): MenuRules => {
  const { catalogue, preferences, excludedIds } = context;
  const restrictions = resolveRestrictions(preferences, catalogue.dictionary);
  const allowedCards = catalogue.cards.filter(
    (card) => !excludedIds.has(card.id) && fitsRestrictions(card, restrictions),
  );
  return {
    listCandidates: ({ meal }) => allowedCards.filter((card) => card.meal_slots.includes(meal)),
    softFilters: [limitCountryPerDay],
    weights: [weighFavourites(context)],
  };
};

/** Changes whenever a preference that affects the menu changes. */
export const getPreferencesKey = (preferences: Answers): string => {
  const { household_size, diet_flags, disliked, favourite_countries } = preferences;
  const lists = [diet_flags, disliked, favourite_countries].map((list) => [...list].sort());
  return hashText(JSON.stringify([household_size, ...lists])).toString(36);
};
