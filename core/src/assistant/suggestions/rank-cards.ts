import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import { isMainMeal } from '../../catalogue/derive';
import { getHouseholdWeight } from '../../menu/menu-rules';
import type { Entity } from '../../schemas/assistant-request';
import type { RecipeCard } from '../../schemas/recipe';
import { listPrincipalMembers, resolveFood } from '../language/foods';
import { findValue, hasEntity, listValues } from '../request/entities';
import type { Turn } from '../turn';
import type { CostEstimator } from './constraints';
import { isFromHome, listVersions } from './versions';

/** Recipes list their defining ingredients first. */
const LEADING_INGREDIENT_COUNT = 2;
/** In natural logarithms of a card's odds of being drawn. */
const POINTS = {
  version: 10,
  mainMeal: 6,
  leadingFood: 5,
  namedFood: 3,
  exactFood: 2,
  home: 3,
  everyday: 1,
  overshoot: 12,
  cost: 4,
};

/** Draws an order for `cards`. For each `unmet` limit, the cards that overshoot it least come first. */
export const rankCards = (
  cards: RecipeCard[],
  unmet: Entity[],
  turn: Turn,
  getCost?: CostEstimator,
): RecipeCard[] => {
  const { request, context, index } = turn;
  const dish = findValue(request, 'dish');
  const versionScores = new Map(
    (dish ? listVersions(dish, turn) : []).map(({ card, score }) => [card, score]),
  );
  const foods = listValues(request, 'food').map((name) => {
    const food = resolveFood(name, context.catalogue.dictionary);
    return {
      keys: listPrincipalMembers(food).map(({ key }) => key),
      exactKey: food.ingredient?.key ?? food.key,
      words: [name, food.label.fr, food.label.en].map((text) =>
        index.tokenizer.tokenize(text).map(index.tokenizer.toStem),
      ),
    };
  });
  const prefersMainMeal =
    (!hasEntity(request.entities, 'dish', 'dish_type', 'meal') &&
      findValue(request, 'occasion') !== 'iftar') ||
    hasEntity(unmet, 'meal');
  const prefersCheap = listValues(request, 'quality').includes('cheap');
  const costPoints = hasEntity(unmet, 'money')
    ? POINTS.overshoot
    : POINTS.cost * Number(prefersCheap);
  const isLate = unmet.some(({ type, value }) => type === 'minutes' || value === 'quick');
  const homePoints = POINTS.home * (request.intent === 'batch_request' || prefersCheap ? 2.5 : 1);

  const scoreFoods = (card: RecipeCard): number =>
    sumBy(foods, ({ keys, exactKey, words }) => {
      const titleStems = index.dishes.getTitleTokens(card).map(index.tokenizer.toStem);
      const isLeading = card.ingredient_keys
        .slice(0, LEADING_INGREDIENT_COUNT)
        .some((key) => keys.includes(key));
      const isNamed = words.some((stems) => stems.every((stem) => titleStems.includes(stem)));
      return (
        POINTS.leadingFood * Number(isLeading) +
        POINTS.namedFood * Number(isNamed) +
        POINTS.exactFood * Number(card.ingredient_keys.includes(exactKey))
      );
    });
  const scoreCard = (card: RecipeCard): number =>
    POINTS.version * (versionScores.get(card) ?? 0) +
    POINTS.mainMeal * Number(prefersMainMeal && isMainMeal(card)) +
    POINTS.everyday * Number(card.frequency === 'everyday') +
    homePoints * Number(isFromHome(card, turn) || context.favouriteIds.has(card.id)) +
    scoreFoods(card) +
    Math.log(getHouseholdWeight(card, context)) -
    (costPoints && getCost ? costPoints * Math.log(getCost(card) || Number.MAX_VALUE) : 0) -
    (isLate ? POINTS.overshoot * Math.log(card.total_minutes + 60 * card.advance_hours) : 0) -
    // Gumbel noise turns the sort into a weighted draw.
    Math.log(-Math.log(context.random()));
  return orderBy(cards, scoreCard, 'desc');
};
