import { FIRST_WEEKEND_DAY } from '../calendar';
import type { Catalogue } from '../catalogue-cache';
import { fitsRestrictions, type Restrictions, toSideRestrictions } from '../diet';
import type { PriceList } from '../prices/price-list';
import type { Meal } from '../schemas/common';
import type { Preferences } from '../schemas/profile';
import type { RecipeCard } from '../schemas/recipe';
import type { Kitchen } from '../week/cooked-meal';

export interface MenuContext {
  catalogue: Catalogue;
  familyCards: readonly RecipeCard[];
  preferences: Preferences;
  restrictions: Restrictions;
  favouriteIds: ReadonlySet<string>;
  excludedIds: ReadonlySet<string>;
  /** The dishes of the previous weeks; empty unless the menu avoids repeats. */
  recentIds: ReadonlySet<string>;
  /** Present when there are prices to plan with. */
  costs?: { prices: PriceList; recipesById: Kitchen['recipesById'] };
}

export const findCard = (
  id: string,
  { catalogue, familyCards }: MenuContext,
): RecipeCard | undefined =>
  catalogue.cardsById.get(id) ?? familyCards.find((card) => card.id === id);

/** The diet and the hidden dishes, which nothing relaxes. */
export const isCardAllowed = (
  card: RecipeCard,
  { restrictions, excludedIds }: MenuContext,
  role: 'dish' | 'side' = 'dish',
): boolean =>
  !excludedIds.has(card.id) &&
  fitsRestrictions(card, role === 'dish' ? restrictions : toSideRestrictions(restrictions));

/** The household's own limits for a meal. With no `day`, the weekday time limit does not apply. */
export const fitsMealRule = (
  card: RecipeCard,
  day: number | null,
  meal: Meal,
  { preferences }: MenuContext,
): boolean => {
  const { max_minutes, is_light } = preferences.meal_rules[meal] ?? {};
  const isWeekday = day !== null && day < FIRST_WEEKEND_DAY;
  return (
    (card.is_light || !is_light) && !(isWeekday && max_minutes && card.total_minutes > max_minutes)
  );
};
