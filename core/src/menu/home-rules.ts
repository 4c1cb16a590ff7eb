import countBy from 'lodash/countBy.js';
import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { FIRST_WEEKEND_DAY } from '../calendar';
import type { Random } from '../random';
import { isSamePosition, SLOT_POSITIONS, type SlotPosition } from '../schemas/plan';
import { isFamilyRecipeId, type RecipeCard } from '../schemas/recipe';
import type { Frequency } from '../schemas/recipe-facts';
import { SIGNATURE_DISH_IDS } from '../signature-dishes';
import type { Slot } from '../week/slot';
import { getFoodGroups } from './food-groups';
import { isCardAllowed, type MenuContext } from './menu-context';
import { listNeighbours } from './neighbours';
import { countNewKeys, type MenuRules, type SlotRule } from './select-menu';

const FREQUENCY_WEIGHTS: Record<Frequency, number> = {
  everyday: 10,
  sometimes: 2,
  regional: 0.6,
  rare: 0.05,
};
/** For a dish with a heart, and a family recipe. */
const LOVED_WEIGHT = 50;
const FOREIGN_WEIGHT = 0.15;
const DISTANT_WEIGHT = 0.02;
const SIGNATURE_WEIGHT = 5;
/** For a breakfast dish at lunch or dinner. */
const LATE_BREAKFAST_WEIGHT = 0.2;
const RECENT_WEIGHT = 0.12;
const RECENT_LOVED_WEIGHT = 0.5;
const FRIDAY = 4;
const FRIDAY_DISH_WEIGHT = 20;
/** Per ingredient that the list does not have yet. */
const NEW_INGREDIENT_WEIGHT = 0.6;
/** Per other meal of the week with the same starch or protein. */
const SAME_GROUP_WEIGHT = 0.75;
/** A dish may not take the list past this many foods while another dish would not. */
const MAX_FOOD_COUNT = 49;
/** The room on the list that is kept for each meal still to be drawn. */
const FOODS_PER_OPEN_SLOT = 0.6;
/** With fewer lunches and dinners of their own, the household's countries borrow from their neighbours. */
const MIN_OWN_MAIN_COUNT = 26;
const MAX_WEEKDAY_BREAKFAST_MINUTES = 30;
const MAX_BREAKFAST_REPEAT_COUNT = 3;
export const MAX_SHORT_DISH_MINUTES = 60;

const isLoved = ({ id }: RecipeCard, { favouriteIds }: MenuContext): boolean =>
  favouriteIds.has(id) || isFamilyRecipeId(id);

export const isDiscovery = (card: RecipeCard, context: MenuContext): boolean =>
  !context.preferences.favourite_countries.includes(card.country) && !isLoved(card, context);

export const isWeekdayBreakfast = ({ day, meal }: SlotPosition): boolean =>
  meal === 'breakfast' && day < FIRST_WEEKEND_DAY;

export const isQuickBreakfast = (card: RecipeCard): boolean =>
  card.total_minutes <= MAX_WEEKDAY_BREAKFAST_MINUTES && card.advance_hours === 0;

/** Lunches and dinners on different days. The discoveries that the week keeps count too. */
export const pickDiscoveryPositions = (
  positions: SlotPosition[],
  slots: readonly Slot[],
  context: MenuContext,
  random: Random,
): SlotPosition[] => {
  if (context.preferences.menu_style !== 'home') return [];
  const keptCount = slots.filter(
    ({ content }) => content.kind === 'dish' && isDiscovery(content.card, context),
  ).length;
  const mainPositions = sortBy(
    positions.filter(({ meal }) => meal !== 'breakfast'),
    () => random(),
  );
  return uniqBy(mainPositions, 'day').slice(
    0,
    Math.max(0, context.preferences.discovery_count - keptCount),
  );
};

export const getHomeWeight = (card: RecipeCard, context: MenuContext): number => {
  // The same breakfasts come back every week.
  const isRecent = context.recentIds.has(card.id) && card.dish_type !== 'breakfast';
  if (isLoved(card, context)) return LOVED_WEIGHT * (isRecent ? RECENT_LOVED_WEIGHT : 1);
  return (
    FREQUENCY_WEIGHTS[card.frequency] *
    (isDiscovery(card, context) ? FOREIGN_WEIGHT : 1) *
    (isRecent ? RECENT_WEIGHT : 1)
  );
};

const selectOrigin = (
  context: MenuContext,
  discoveryPositions: readonly SlotPosition[],
): SlotRule<boolean>[] => {
  const countries = context.preferences.favourite_countries;
  const neighbours = listNeighbours(countries);
  const ownCards = context.catalogue.cards.filter(
    ({ country, frequency }) => countries.includes(country) && frequency !== 'rare',
  );
  const ownMainCount = ownCards.filter(
    (card) => card.meal_slots.some((meal) => meal !== 'breakfast') && isCardAllowed(card, context),
  ).length;
  const getKeyCounts = once(() =>
    countBy(ownCards.flatMap(({ ingredient_keys }) => ingredient_keys)),
  );
  const minKeyCount = ownMainCount < MIN_OWN_MAIN_COUNT ? 1 : 2;
  const isFamiliar = (card: RecipeCard): boolean =>
    card.ingredient_keys.every((key) => (getKeyCounts()[key] ?? 0) >= minKeyCount);
  const isDiscoveryPosition = (position: SlotPosition): boolean =>
    discoveryPositions.some((other) => isSamePosition(other, position));

  return [
    (position) =>
      isDiscoveryPosition(position)
        ? (card) => isDiscovery(card, context) && isFamiliar(card)
        : () => true,
    (position) =>
      isDiscoveryPosition(position)
        ? isFamiliar
        : (card) => neighbours.has(card.country) || !isDiscovery(card, context),
    () => (card) => ownMainCount < MIN_OWN_MAIN_COUNT || !isDiscovery(card, context),
  ];
};

/** An everyday dish that is also served at feasts, such as thiéboudienne, does not wait. */
const keepFeastsForWeekend: SlotRule<boolean> =
  ({ day }) =>
  ({ is_festive, frequency, occasions }) =>
    day >= FRIDAY || !(occasions.includes('friday') || (is_festive && frequency !== 'everyday'));

const limitLongDishes: SlotRule<boolean> = (position, planned) => {
  const hasLongDish = planned.some(
    ({ day, card, isCooked }) =>
      day === position.day && isCooked && card.total_minutes > MAX_SHORT_DISH_MINUTES,
  );
  return (card) =>
    card.total_minutes <= MAX_SHORT_DISH_MINUTES || (!hasLongDish && position.meal !== 'breakfast');
};

const limitBreakfastRepeats: SlotRule<boolean> = (_position, planned) => {
  const counts = countBy(planned, 'card.id');
  return ({ id }) => (counts[id] ?? 0) < MAX_BREAKFAST_REPEAT_COUNT;
};

const limitFoodCount =
  (tolerance: number): SlotRule<boolean> =>
  (_position, planned) => {
    const keys = new Set(planned.flatMap(({ card }) => card.ingredient_keys));
    const reserve = FOODS_PER_OPEN_SLOT * (SLOT_POSITIONS.length - planned.length - 1);
    const room = Math.max(0, MAX_FOOD_COUNT - keys.size - reserve);
    return (card) => countNewKeys(card, keys) <= room + tolerance;
  };

const varyFoodGroups =
  ({ catalogue: { dictionary }, preferences }: MenuContext): SlotRule<number> =>
  ({ day, meal }, planned) => {
    if (meal === 'breakfast') return () => 1;
    const others = planned
      .filter((dish) => dish.meal !== 'breakfast' || dish.day === day)
      .map((dish) => ({
        ...getFoodGroups(dish.card, dictionary),
        isSameDay: dish.day === day,
      }));
    const isStarchFixed = Boolean(preferences.meal_rules[meal]?.starch);
    return (card) => {
      const { starch, protein } = getFoodGroups(card, dictionary);
      let weight = 1;
      for (const other of others) {
        const factor = other.isSameDay ? SAME_GROUP_WEIGHT ** 8 : SAME_GROUP_WEIGHT;
        if (other.starch === starch && !isStarchFixed) weight *= factor;
        if (other.protein === protein) weight *= factor;
      }
      return weight;
    };
  };

/** The first dishes bring the kitchen's usual foods, so new ones cost more as the week fills. */
const shareIngredients: SlotRule<number> = (_position, planned) => {
  const keys = new Set(planned.flatMap(({ card }) => card.ingredient_keys));
  const fullness = (keys.size / MAX_FOOD_COUNT) ** 2;
  return (card) => NEW_INGREDIENT_WEIGHT ** (2 * fullness * countNewKeys(card, keys));
};

/** Otherwise the plainest dish of a distant country would win, since it adds least to the list. */
const weighDiscoveries = (context: MenuContext): SlotRule<number> => {
  const neighbours = listNeighbours(context.preferences.favourite_countries);
  return () => (card) => {
    if (!isDiscovery(card, context)) return 1;
    return (
      (neighbours.has(card.country) ? 1 : DISTANT_WEIGHT) *
      (SIGNATURE_DISH_IDS.has(card.id) ? SIGNATURE_WEIGHT : 1)
    );
  };
};

const weighBreakfastDishes: SlotRule<number> =
  ({ meal }) =>
  ({ dish_type }) =>
    dish_type === 'breakfast' && meal !== 'breakfast' ? LATE_BREAKFAST_WEIGHT : 1;

const weighFridayDishes: SlotRule<number> =
  ({ day, meal }) =>
  ({ occasions }) =>
    day === FRIDAY && meal === 'lunch' && occasions.includes('friday') ? FRIDAY_DISH_WEIGHT : 1;

/** "Like at home". `isPot` tells the slots that are cooked for later meals too. */
export const createHomeRules = (
  context: MenuContext,
  discoveryPositions: readonly SlotPosition[],
  isPot: (position: SlotPosition) => boolean,
): { originFilters: SlotRule<boolean>[] } & Pick<
  MenuRules,
  'softFilters' | 'minorFilters' | 'weights'
> => ({
  originFilters: selectOrigin(context, discoveryPositions),
  softFilters: [
    keepFeastsForWeekend,
    (position, planned) => (isPot(position) ? () => true : limitLongDishes(position, planned)),
    limitBreakfastRepeats,
  ],
  minorFilters: [3, 2, 1, 0].map(limitFoodCount),
  weights: [
    varyFoodGroups(context),
    shareIngredients,
    weighDiscoveries(context),
    weighBreakfastDishes,
    weighFridayDishes,
  ],
});
