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
import { isSlotSkipped } from '../week/cooking-days';
import type { Slot } from '../week/slot';
import { getFoodGroups } from './food-groups';
import { isCardAllowed, type MenuContext } from './menu-context';
import { listNeighbours } from './neighbours';
import { collectKeys, countNewKeys, type MenuRules, type SlotRule } from './select-menu';

const FREQUENCY_WEIGHTS: Record<Frequency, number> = {
  everyday: 10,
  sometimes: 2,
  regional: 0.6,
  rare: 0.05,
};
/** For a dish with a heart, and a family recipe. */
const LOVED_WEIGHT = 100;
const FOREIGN_WEIGHT = 0.15;
const DISTANT_WEIGHT = 0.02;
const SIGNATURE_WEIGHT = 5;
/** Per food that a discovery has fewer than `FULL_DISH_FOOD_COUNT`. */
const PLAIN_DISCOVERY_WEIGHT = 0.45;
const FULL_DISH_FOOD_COUNT = 11;
/** For a soup that is eaten with a starch. */
const SOUP_WEIGHT = 3;
/** For a breakfast dish at lunch or dinner. */
const LATE_BREAKFAST_WEIGHT = 0.2;
const RECENT_WEIGHT = 0.12;
const RECENT_REGULAR_WEIGHT = 0.5;
export const FRIDAY = 4;
const FRIDAY_DISH_WEIGHT = 20;
/** Per ingredient that the list does not have yet. */
const NEW_INGREDIENT_WEIGHT = 0.6;
/** Per other meal of the week with the same starch or protein. */
const SAME_GROUP_WEIGHT = 0.75;
/** Per other dish of the week with the same protein, where one of the two is a breakfast. */
const BREAKFAST_PROTEIN_WEIGHT = 0.5;
/** A dish may not take the list past this many foods while another dish would not. */
const MAX_FOOD_COUNT = 48;
/** The room on the list that is kept for each meal still to be drawn. */
const FOODS_PER_OPEN_SLOT = 0.8;
/** With fewer lunches and dinners of their own, the household's countries borrow from their neighbours. */
const MIN_OWN_MAIN_COUNT = 26;
const MAX_WEEKDAY_BREAKFAST_MINUTES = 30;
const MAX_BREAKFAST_REPEAT_COUNT = 3;
export const MAX_SHORT_DISH_MINUTES = 60;

const isLoved = ({ id }: RecipeCard, { favouriteIds }: MenuContext): boolean =>
  favouriteIds.has(id) || isFamilyRecipeId(id);

export const isDiscovery = (card: RecipeCard, context: MenuContext): boolean =>
  !context.preferences.favourite_countries.includes(card.country) && !isLoved(card, context);

/** A loved dish, or a well-known everyday one from home: a signature dish, or one served at feasts. */
const isRegular = (card: RecipeCard, context: MenuContext): boolean =>
  isLoved(card, context) ||
  (card.frequency === 'everyday' &&
    (card.is_festive || SIGNATURE_DISH_IDS.has(card.id)) &&
    !isDiscovery(card, context));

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
  const recentWeight = isRegular(card, context) ? RECENT_REGULAR_WEIGHT : RECENT_WEIGHT;
  if (isLoved(card, context)) return LOVED_WEIGHT * (isRecent ? recentWeight : 1);
  return (
    FREQUENCY_WEIGHTS[card.frequency] *
    (isDiscovery(card, context) ? FOREIGN_WEIGHT : 1) *
    (isRecent ? recentWeight : 1)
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

/** With rice at noon by rule, dinner is not rice, whichever is drawn first. */
const avoidFixedStarch =
  ({ catalogue: { dictionary }, preferences }: MenuContext): SlotRule<boolean> =>
  ({ day, meal }) => {
    const otherMeal = meal === 'lunch' ? 'dinner' : 'lunch';
    const starch = preferences.meal_rules[otherMeal]?.starch;
    if (!starch || meal === 'breakfast' || isSlotSkipped({ day, meal: otherMeal }, preferences))
      return () => true;
    return (card) => getFoodGroups(card, dictionary).starch !== starch;
  };

/** Few foreign dishes use only her foods, so a weight alone would bring the best one back weekly. */
const avoidRecentDiscoveries =
  (context: MenuContext): SlotRule<boolean> =>
  () =>
  (card) =>
    !(context.recentIds.has(card.id) && isDiscovery(card, context));

const limitFoodCount =
  (tolerance: number): SlotRule<boolean> =>
  (_position, planned) => {
    const keys = collectKeys(planned);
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

/** Otherwise eggs would fill the mornings and the quick meals alike. */
const varyBreakfastProteins =
  ({ catalogue: { dictionary } }: MenuContext): SlotRule<number> =>
  ({ meal }, planned) => {
    const counts = countBy(
      planned.filter((dish) => meal === 'breakfast' || dish.meal === 'breakfast'),
      ({ card }) => getFoodGroups(card, dictionary).protein,
    );
    return (card) => {
      const { protein } = getFoodGroups(card, dictionary);
      return protein ? BREAKFAST_PROTEIN_WEIGHT ** (counts[protein] ?? 0) : 1;
    };
  };

/**
 * The first dishes bring the kitchen's usual foods, so new ones cost more as the week fills. A
 * regular dish is worth its foods, as long as `limitFoodCount` leaves room for them.
 */
const shareIngredients =
  (context: MenuContext): SlotRule<number> =>
  (_position, planned) => {
    const keys = collectKeys(planned);
    const fullness = (keys.size / MAX_FOOD_COUNT) ** 2;
    return (card) =>
      isRegular(card, context)
        ? 1
        : NEW_INGREDIENT_WEIGHT ** (2 * fullness * countNewKeys(card, keys));
  };

/** Otherwise the plainest dish of a distant country would win, since it adds least to the list. */
const weighDiscoveries = (context: MenuContext): SlotRule<number> => {
  const neighbours = listNeighbours(context.preferences.favourite_countries);
  return () => (card) => {
    if (!isDiscovery(card, context)) return 1;
    return (
      (neighbours.has(card.country) ? 1 : DISTANT_WEIGHT) *
      PLAIN_DISCOVERY_WEIGHT ** Math.max(0, FULL_DISH_FOOD_COUNT - card.ingredient_keys.length)
    );
  };
};

const weighSignatureDishes: SlotRule<number> =
  () =>
  ({ id }) =>
    SIGNATURE_DISH_IDS.has(id) ? SIGNATURE_WEIGHT : 1;

/** Such soups share foods with each other and few with the rest, so the first is seldom drawn. */
const weighSoups: SlotRule<number> =
  ({ meal }) =>
  ({ dish_type, starch_part }) =>
    meal !== 'breakfast' && dish_type === 'soup' && starch_part ? SOUP_WEIGHT : 1;

const weighBreakfastDishes: SlotRule<number> =
  ({ meal }) =>
  ({ dish_type }) =>
    dish_type === 'breakfast' && meal !== 'breakfast' ? LATE_BREAKFAST_WEIGHT : 1;

const weighFridayDishes: SlotRule<number> =
  ({ day, meal }) =>
  ({ occasions }) =>
    day === FRIDAY && meal === 'lunch' && occasions.includes('friday') ? FRIDAY_DISH_WEIGHT : 1;

/**
 * Only the first slots drawn leave room on the list for a dish with many foods. Those are the
 * lunches from Friday, which may be feasts. Breakfasts follow, since they have the least choice.
 */
const getDrawRank = (
  position: SlotPosition,
  discoveryPositions: readonly SlotPosition[],
): number => {
  if (position.meal === 'breakfast') return 1;
  if (discoveryPositions.some((other) => isSamePosition(other, position))) return 2;
  if (position.day < FRIDAY) return 4;
  return position.meal === 'lunch' ? 0 : 3;
};

/** "Like at home". `isPot` tells the slots that are cooked for later meals too. */
export const createHomeRules = (
  context: MenuContext,
  discoveryPositions: readonly SlotPosition[],
  isPot: (position: SlotPosition) => boolean,
): { originFilters: SlotRule<boolean>[] } & Pick<
  MenuRules,
  'getDrawRank' | 'softFilters' | 'minorFilters' | 'weights'
> => ({
  getDrawRank: (position) => getDrawRank(position, discoveryPositions),
  originFilters: selectOrigin(context, discoveryPositions),
  softFilters: [
    avoidFixedStarch(context),
    avoidRecentDiscoveries(context),
    keepFeastsForWeekend,
    (position, planned) => (isPot(position) ? () => true : limitLongDishes(position, planned)),
    limitBreakfastRepeats,
  ],
  minorFilters: [5, 3, 2, 1, 0].map(limitFoodCount),
  weights: [
    varyFoodGroups(context),
    varyBreakfastProteins(context),
    shareIngredients(context),
    weighDiscoveries(context),
    weighSignatureDishes,
    weighSoups,
    weighBreakfastDishes,
    weighFridayDishes,
  ],
});
