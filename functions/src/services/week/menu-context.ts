import {
  addDays,
  type CalendarDate,
  createPriceList,
  getPlanId,
  type MenuContext,
  mergeEntries,
  type Plan,
  type PriceList,
  resolveRestrictions,
} from '@calebasse/core';
import type { Transaction } from 'firebase-admin/firestore';
import { readCatalogue } from '../../storage/catalogue-index';
import { readFavouriteIds } from '../../storage/favourites';
import { readPlans } from '../../storage/plans';
import { readCountryPrices, readPaidPrices } from '../../storage/prices';
import { type AvailableRecipes, readAvailableRecipes } from '../../storage/recipe-summaries';
import { type HouseholdProfile, readHousehold } from '../household/household-profile';

const RECENT_WEEK_OFFSETS_DAYS = [-7, -14, -21];

export type HouseholdContext = MenuContext & HouseholdProfile & AvailableRecipes;

/** Enough to edit a week. Drawing dishes also needs `addDrawInputs` and `readHistory`. */
export const readHouseholdContext = async (userId: string): Promise<HouseholdContext> => {
  const [catalogue, household] = await Promise.all([readCatalogue(), readHousehold(userId)]);
  return {
    ...household,
    ...(await readAvailableRecipes(catalogue, household.members)),
    catalogue,
    preferences: household.profile,
    restrictions: resolveRestrictions(household.profile, catalogue.dictionary),
    excludedIds: new Set(household.profile.hidden_recipe_ids),
    favouriteIds: new Set(),
    recentIds: new Set(),
  };
};

/** `null` with no shopping country. `isComplete` is false where only the household's prices exist. */
export const readPrices = async ({
  ownerId,
  profile,
}: HouseholdProfile): Promise<{ prices: PriceList; isComplete: boolean } | null> => {
  const country = profile.shopping_country;
  if (!country) return null;
  const [countryPrices, entries] = await Promise.all([
    readCountryPrices(country),
    readPaidPrices(ownerId),
  ]);
  return {
    prices: createPriceList(country, countryPrices, mergeEntries(entries)),
    isComplete: countryPrices.length > 0,
  };
};

/** A few prices of the household's own would make every other dish look free, so they plan nothing. */
export const readCosts = async (context: HouseholdContext): Promise<MenuContext['costs']> => {
  const result = await readPrices(context);
  return result?.isComplete
    ? { prices: result.prices, recipesById: context.recipesById }
    : undefined;
};

/** Adds the hearts and, with a budget, the prices. */
export const addDrawInputs = async (
  userId: string,
  context: HouseholdContext,
): Promise<HouseholdContext> => {
  const [favouriteIds, costs] = await Promise.all([
    readFavouriteIds(userId),
    context.preferences.weekly_budget ? readCosts(context) : undefined,
  ]);
  return { ...context, favouriteIds, costs };
};

/** The previous week's plan, and the dishes of the recent weeks if the menu avoids repeats. */
export const readHistory = async (
  ownerId: string,
  weekStart: CalendarDate,
  { preferences }: MenuContext,
  transaction?: Transaction,
): Promise<{ previousPlan: Plan | null; recentIds: Set<string> }> => {
  const avoidsRepeats = preferences.fewer_repeats || preferences.menu_style === 'home';
  const offsets = RECENT_WEEK_OFFSETS_DAYS.slice(0, avoidsRepeats ? undefined : 1);
  const plans = await readPlans(
    offsets.map((dayCount) => getPlanId(ownerId, addDays(weekStart, dayCount))),
    transaction,
  );
  return {
    previousPlan: plans[0] ?? null,
    recentIds: new Set(avoidsRepeats ? plans.flatMap((plan) => plan?.recipe_ids ?? []) : []),
  };
};
