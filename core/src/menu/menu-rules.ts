import memoize from 'lodash/memoize.js';
import type { Dictionary } from '../dictionary';
import { hasUncheckedLines } from '../diet';
import type { Meal } from '../schemas/common';
import type { SlotPosition } from '../schemas/plan';
import type { RecipeCard } from '../schemas/recipe';
import { canKeepUntil } from '../week/pots';
import { getFoodGroups } from './food-groups';
import {
  createHomeRules,
  FRIDAY,
  getHomeWeight,
  isQuickBreakfast,
  isWeekdayBreakfast,
  MAX_SHORT_DISH_MINUTES,
} from './home-rules';
import { fitsMealRule, isCardAllowed, type MenuContext } from './menu-context';
import { countNewKeys, type MenuRules, type SlotRule } from './select-menu';

const FAVOURITE_COUNTRY_WEIGHT = 3;
const FAVOURITE_RECIPE_BONUS = 1;
const RECENT_DISH_WEIGHT = 0.02;
const RAMADAN_DISH_WEIGHT = 4;
/** Per ingredient that the week's list does not have yet. */
const NEW_INGREDIENT_WEIGHT = 0.25;
const MAX_SAME_COUNTRY_PER_DAY = 2;
const MAX_PRE_DAWN_MINUTES = 45;
const MAX_DAY_OFF_MINUTES = 45;

/** The household's liking for a dish, as a sampling weight. */
export const getHouseholdWeight = (card: RecipeCard, context: MenuContext): number => {
  const { preferences, favouriteIds, recentIds } = context;
  if (preferences.menu_style === 'home') return getHomeWeight(card, context);
  const countryWeight = preferences.favourite_countries.includes(card.country)
    ? FAVOURITE_COUNTRY_WEIGHT
    : 1;
  const weight = countryWeight + (favouriteIds.has(card.id) ? FAVOURITE_RECIPE_BONUS : 0);
  return recentIds.has(card.id) ? weight * RECENT_DISH_WEIGHT : weight;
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

/** Beside a table with its own soup, dinner is not a soup, and is short until Friday. */
const fitRamadanMeals =
  (table: readonly RecipeCard[]): SlotRule<boolean> =>
  ({ day, meal }) => {
    if (meal === 'breakfast') return (card) => card.total_minutes <= MAX_PRE_DAWN_MINUTES;
    const hasSoup = table.some(({ dish_type }) => dish_type === 'soup');
    return (card) =>
      !hasSoup ||
      (card.dish_type !== 'soup' &&
        (day >= FRIDAY || card.total_minutes <= MAX_SHORT_DISH_MINUTES));
  };

/** After a day's fast, dinner is not a breakfast dish or a sandwich, whose bread is not separable. */
const avoidIftarSnacks =
  (dictionary: Dictionary): SlotRule<boolean> =>
  ({ meal }) =>
  (card) =>
    meal === 'breakfast' ||
    !(
      card.meal_slots.includes('breakfast') ||
      (card.starch_part === null && getFoodGroups(card, dictionary).starch === 'bread')
    );

const weighRamadanDishes: SlotRule<number> =
  ({ meal }) =>
  ({ occasions }) =>
    occasions.includes(meal === 'breakfast' ? 'suhoor' : 'iftar') ? RAMADAN_DISH_WEIGHT : 1;

const weighSharedIngredients: SlotRule<number> = (_position, planned) => {
  const listedKeys = new Set(planned.flatMap(({ card }) => card.ingredient_keys));
  // The first dish is a free choice, which is what makes one week differ from the next.
  if (listedKeys.size === 0) return () => 1;
  return (card) => NEW_INGREDIENT_WEIGHT ** countNewKeys(card, listedKeys);
};

interface DrawOptions {
  /** The later meals that the dish at `source` must keep for. */
  listTargets: (source: SlotPosition) => readonly SlotPosition[];
  /** What is served beside dinner in Ramadan. */
  table: readonly RecipeCard[];
  discoveryPositions: readonly SlotPosition[];
}

/** What the household asked for by name. */
const listRequestedFilters = (
  { catalogue, preferences }: MenuContext,
  { listTargets, table }: DrawOptions,
): SlotRule<boolean>[] => {
  const { cooking_days, meal_rules, ramadan } = preferences;
  const keepUntilTargets: SlotRule<boolean> = (position) => {
    const targets = listTargets(position);
    return (card) => targets.every((target) => canKeepUntil(card, position, target));
  };
  const preferSaucesForPots: SlotRule<boolean> = (position) => {
    const isPot = listTargets(position).length > 0;
    return (card) => !isPot || card.starch_part !== null;
  };
  const requireStarch: SlotRule<boolean> = ({ meal }) => {
    const starch = meal_rules[meal]?.starch;
    return (card) => !starch || getFoodGroups(card, catalogue.dictionary).starch === starch;
  };
  const keepDaysOffShort: SlotRule<boolean> = ({ day }) => {
    const isDayOff = cooking_days.length > 0 && !cooking_days.includes(day);
    return (card) => !isDayOff || card.total_minutes <= MAX_DAY_OFF_MINUTES;
  };
  return [
    keepUntilTargets,
    requireStarch,
    preferSaucesForPots,
    keepDaysOffShort,
    ...(ramadan ? [fitRamadanMeals(table), avoidIftarSnacks(catalogue.dictionary)] : []),
  ];
};

/** Each preference is one filter or one weight. */
export const createMenuRules = (context: MenuContext, options: DrawOptions): MenuRules => {
  const { catalogue, preferences, familyCards, restrictions } = context;
  const home =
    preferences.menu_style === 'home'
      ? createHomeRules(
          context,
          options.discoveryPositions,
          (position) => options.listTargets(position).length > 0,
        )
      : null;
  const cards = home
    ? [...catalogue.cards, ...familyCards.filter((card) => !hasUncheckedLines(card, restrictions))]
    : catalogue.cards;
  const listMealCards = memoize((meal: Meal) =>
    cards.filter(
      (card) =>
        card.meal_slots.includes(meal) &&
        isCardAllowed(card, context) &&
        !options.table.some(({ id }) => id === card.id),
    ),
  );
  const canRepeat = (position: SlotPosition): boolean =>
    home !== null && isWeekdayBreakfast(position);

  return {
    canRepeat,
    getDrawRank: home?.getDrawRank ?? (() => 0),
    listCandidates: (position) =>
      listMealCards(position.meal).filter(
        (card) =>
          fitsMealRule(card, position.day, position.meal, context) &&
          (!canRepeat(position) || isQuickBreakfast(card)),
      ),
    softFilters: [
      ...(home?.originFilters ?? []),
      ...listRequestedFilters(context, options),
      ...(home?.softFilters ?? [limitCountryPerDay]),
    ],
    minorFilters: home?.minorFilters ?? [],
    weights: [
      () => (card: RecipeCard) => getHouseholdWeight(card, context),
      ...(home?.weights ?? []),
      ...(preferences.ramadan ? [weighRamadanDishes] : []),
      ...(preferences.short_list ? [weighSharedIngredients] : []),
    ],
  };
};
