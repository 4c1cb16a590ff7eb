import type { DishType } from '../../schemas/common';
import type { RecipeCard } from '../../schemas/recipe';
import { hasNameWords } from '../language/dish-index';
import { type Food, listPrincipalMembers, resolveFood } from '../language/foods';
import type { Criteria } from '../state';
import { canShowCard, type Turn } from '../turn';
import type { Style } from '../vocabulary/constraints';

/** These fill no lunch or dinner slot, so "a dessert for tonight" does not filter on the meal. */
const SLOTLESS_DISH_TYPES: (DishType | null)[] = ['starter', 'side', 'snack', 'dessert', 'drink'];

export interface RequestedFood {
  food: Food;
  keys: ReadonlySet<string>;
}

export const listRequestedFoods = ({ foodNames }: Criteria, { index }: Turn): RequestedFood[] =>
  foodNames.map((name) => {
    const food = resolveFood(name, index.dictionary);
    return { food, keys: new Set(listPrincipalMembers(food).map(({ key }) => key)) };
  });

export const usesFood = (card: RecipeCard, { keys }: RequestedFood): boolean =>
  card.ingredient_keys.some((key) => keys.has(key));

export const countStyles = (card: RecipeCard, styles: Style[], { index }: Turn): number =>
  styles.filter((style) => index.dishes.getStyles(card).has(style)).length;

const isRefused = (card: RecipeCard, criteria: Criteria, turn: Turn): boolean =>
  criteria.refusedCountries.includes(card.country) ||
  criteria.refusedDishTypes.includes(card.dish_type) ||
  countStyles(card, criteria.refusedStyles, turn) > 0 ||
  criteria.refusedDishes.some((name) => hasNameWords(card, name.split(' '), turn.index.dishes));

const fitsLimits = (
  card: RecipeCard,
  { maxMinutes, isLight, isFestive, countries }: Criteria,
): boolean =>
  (maxMinutes === null || (card.total_minutes <= maxMinutes && card.advance_hours === 0)) &&
  (card.is_light || !isLight) &&
  (card.is_festive || !isFestive) &&
  (countries.length === 0 || countries.includes(card.country));

const fitsMeal = (card: RecipeCard, { meal, dishType }: Criteria): boolean =>
  meal === null || SLOTLESS_DISH_TYPES.includes(dishType) || card.meal_slots.includes(meal);

/** Returns every card that passes the household's filters and the hard constraints of `criteria`. */
export const findMatches = (criteria: Criteria, turn: Turn): RecipeCard[] => {
  const { dish, dishType } = criteria;
  // Most stews have a name of their own, so that style only orders the candidates.
  const styles = criteria.styles.filter((style) => style !== 'stew');
  const foods = listRequestedFoods(criteria, turn);

  const fitsDescription = (card: RecipeCard): boolean => {
    if (dishType !== null && card.dish_type !== dishType) return false;
    // Titles show a style unreliably, so it filters only when nothing else describes the dish.
    if (foods.length > 0) return foods.some((food) => usesFood(card, food));
    return dishType !== null || styles.length === 0 || countStyles(card, styles, turn) > 0;
  };

  const fitsSubject = (card: RecipeCard): boolean => {
    const hasName = dish !== null && hasNameWords(card, dish.wordKeys, turn.index.dishes);
    if (dish && !dish.isDescriptive) return hasName;
    return fitsMeal(card, criteria) && (hasName || fitsDescription(card));
  };

  return turn.context.catalogue.cards.filter(
    (card) =>
      fitsLimits(card, criteria) &&
      fitsSubject(card) &&
      !isRefused(card, criteria, turn) &&
      canShowCard(card, turn, criteria),
  );
};
