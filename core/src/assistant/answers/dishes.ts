import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { DAYS } from '../../calendar';
import { isMainMeal } from '../../catalogue/derive';
import { fitsMealRule } from '../../menu/menu-context';
import type { Entity, EntityType } from '../../schemas/assistant-request';
import type { RecipeCard } from '../../schemas/recipe';
import { formatEntity } from '../chips';
import { createConditionTest } from '../conditions';
import { joinSentences } from '../formatter';
import { isFoodAllowed, resolveFood } from '../language/foods';
import { findValue, hasEntity, listValues, omitEntities, pickEntities } from '../request/entities';
import { type CostEstimator, createCardTest } from '../suggestions/constraints';
import { rankCards } from '../suggestions/rank-cards';
import {
  canShowCard,
  createTurn,
  type Handler,
  MAX_CARD_COUNT,
  type Reply,
  type Turn,
} from '../turn';
import { createCostEstimator, getServings, isLocalCurrency } from './cost';
import { answerFromEntry } from './knowledge';
import { describeKeeping } from './recipe';
import { describeConflict, listNamedCards, loadSubjectCards } from './subjects';

const MAX_CANDIDATE_COUNT = 30;
const MIN_BATCH_KEEPS_DAYS = 3;
const SUNDAY = 6;
/** When no dish meets every wish, those that come later here give way first. Refusals never do. */
// biome-ignore format: a vocabulary reads better as a paragraph
const PRIORITIES: EntityType[] = [
  'recipe', 'dish', 'dish_type', 'food', 'country', 'region', 'meal', 'money', 'minutes', 'occasion', 'style',
  'quality',
];

const narrowCards = (cards: RecipeCard[], test: (card: RecipeCard) => boolean): RecipeCard[] =>
  cards.some(test) ? cards.filter(test) : cards;

const selectCards = (
  pool: readonly RecipeCard[],
  turn: Turn,
  getCost?: CostEstimator,
): { cards: RecipeCard[]; unmet: Entity[] } => {
  const { request, context } = turn;
  const day = findValue(request, 'day');
  const meal = findValue(request, 'meal');
  const weekday = day === undefined ? null : day % DAYS.length;
  const unmet: Entity[] = [];
  const suitsConditions = createConditionTest(turn);
  const isNamed = hasEntity(request.entities, 'dish');
  let cards = pool.filter((card) => canShowCard(card, turn) && (isNamed || suitsConditions(card)));
  for (const entity of sortBy(request.entities, ({ type, is_negated }) =>
    is_negated ? -1 : PRIORITIES.indexOf(type),
  )) {
    const test = createCardTest(entity, turn, getCost);
    if (!test) continue;
    if (entity.is_negated) cards = cards.filter((card) => !test(card));
    else if (cards.some(test)) cards = cards.filter(test);
    // Snacks and drinks are seldom marked festive, and any of them suits a party.
    else if (entity.value !== 'festive' || cards.some(isMainMeal)) unmet.push(entity);
  }
  if (isNamed) return { cards, unmet };
  cards = narrowCards(cards, (card) => fitsMealRule(card, weekday, meal ?? 'dinner', context));
  const isSundayDish =
    request.intent === 'dish_request' &&
    weekday === SUNDAY &&
    !hasEntity(request.entities, 'quality', 'money');
  return { cards: isSundayDish ? narrowCards(cards, (card) => card.is_festive) : cards, unmet };
};

const askPolarity = (entity: Entity, turn: Turn): Reply => ({
  kind: 'question',
  text: turn.format('askPolarity', {
    food: resolveFood(String(entity.value), turn.context.catalogue.dictionary).label,
  }),
  choices: [true, false].map((is_negated) => {
    const settled = { ...entity, is_negated, is_uncertain: false };
    const entities = turn.request.entities.map((other) => (other === entity ? settled : other));
    return { label: formatEntity(settled, turn), request: { ...turn.request, entities } };
  }),
});

const describeUnmetEntity = (entity: Entity, turn: Turn): string => {
  const [card] = listNamedCards({ ...turn, request: { ...turn.request, entities: [entity] } });
  if (card && !canShowCard(card, turn)) return describeConflict(card, turn);
  const food =
    entity.type === 'food' && resolveFood(entity.value, turn.context.catalogue.dictionary);
  return food && !isFoodAllowed(food, turn.restrictions)
    ? turn.format(
        isFoodAllowed(food, turn.context.restrictions) ? 'chipConflict' : 'foodConflict',
        { food: food.label },
      )
    : turn.format('unmet', { wish: formatEntity(entity, turn) });
};

const suggestFrom = async (pool: readonly RecipeCard[], turn: Turn): Promise<Reply> => {
  const { request, context, format, formatList, localize } = turn;
  const uncertainFood = pickEntities(request.entities, 'food').find(
    ({ is_uncertain }) => is_uncertain,
  );
  if (uncertainFood) return askPolarity(uncertainFood, turn);

  const hasBudget = hasEntity(request.entities, 'money');
  const needsPrices = hasBudget
    ? isLocalCurrency(turn)
    : listValues(request, 'quality').includes('cheap');
  const prices = needsPrices ? await context.loadPrices() : undefined;
  const getCost = prices && createCostEstimator(prices, turn);
  const { cards: matches, unmet } = selectCards(pool, turn, getCost);
  const candidates = uniqBy(rankCards(matches, unmet, turn, getCost), ({ title }) =>
    localize(title),
  ).slice(0, MAX_CANDIDATE_COUNT);
  const cards = candidates.slice(0, MAX_CARD_COUNT);
  if (cards.length === 0) return { kind: 'no_match', text: format('noMatch') };

  const unknownWords = listValues(request, 'unknown');
  const text = joinSentences(
    request.intent === 'dish_request' && answerFromEntry(turn)?.text,
    ...unmet.map((entity) => describeUnmetEntity(entity, turn)),
    unknownWords.length > 0 && format('unknownWords', { words: unknownWords.join(', ') }),
    hasBudget && !needsPrices && format('otherCurrency'),
    needsPrices && !prices && format('noPrices'),
    format(unmet.length > 0 ? 'nearestDishes' : 'dishes', {
      titles: formatList(
        cards.map(({ title }) => title),
        'or',
      ),
    }),
  );
  const details = cards.flatMap((card) => {
    const cost = getCost?.(card);
    if (cost)
      return format('shortCost', {
        title: localize(card.title),
        servings: getServings(turn),
        cost: turn.formatCost(cost),
      });
    return request.intent === 'batch_request' ? describeKeeping(card, turn) : [];
  });
  const isNamed = hasEntity(request.entities, 'dish') && !hasEntity(unmet, 'dish');
  return {
    kind: 'suggestion',
    text: [text, ...details].join('\n'),
    cards,
    candidates,
    focus: isNamed ? cards[0] : undefined,
  };
};

export const suggestDishes = (turn: Turn): Promise<Reply> => {
  const { entities } = turn.request;
  const { cards } = turn.context.catalogue;
  // Without this, "quick" or "cheap" would be answered with drinks and condiments.
  const wantsMeal = !hasEntity(
    entities,
    'dish',
    'dish_type',
    'style',
    'meal',
    'food',
    'occasion',
    'recipe',
  );
  return suggestFrom(wantsMeal ? cards.filter(isMainMeal) : cards, turn);
};

export const suggestBatchDishes: Handler = (turn) =>
  suggestFrom(
    turn.context.catalogue.cards.filter(
      (card) => card.keeps_days >= MIN_BATCH_KEEPS_DAYS && card.freezes && !card.is_festive,
    ),
    // Most sauces have no "sauce" in their title, and what keeps well is a sauce anyway.
    createTurn(turn, {
      ...turn.request,
      entities: turn.request.entities.filter(
        ({ value }) => value !== 'stew' && value !== 'portable',
      ),
    }),
  );

const listPairingIds = ({ starch_part, pairing_ids }: RecipeCard): string[] => [
  ...(starch_part ? [starch_part.side_id, ...starch_part.alternative_ids.slice(0, 1)] : []),
  ...pairing_ids,
  ...(starch_part?.alternative_ids ?? []),
];

/** For a dish, its usual sides; for a side, the dishes that it goes with. */
export const suggestSides: Handler = async (turn) => {
  const { request, context, format, formatList } = turn;
  // "Skewers tonight" is not about the dish that is planned for tonight.
  const describesDish =
    hasEntity(request.entities, 'style') && !listValues(request, 'style').includes('stew');
  const [dish] = describesDish ? listNamedCards(turn) : await loadSubjectCards(turn);
  const type = findValue(request, 'dish_type') ?? 'side';
  const wishes = request.entities.filter(
    (entity) =>
      entity.is_negated ||
      omitEntities([entity], 'dish', 'recipe', 'food', 'meal', 'style', 'dish_type').length > 0,
  );
  const sideTurn = createTurn(turn, { ...request, entities: wishes });
  const { cards: catalogueCards, cardsById } = context.catalogue;
  // "Which sauce with rice?" asks for a main dish.
  if (!dish && (type === 'soup' || listValues(request, 'style').includes('stew')))
    return suggestDishes(turn);
  if (!dish)
    return hasEntity(request.entities, 'food', 'style', 'dish_type')
      ? suggestFrom(
          catalogueCards.filter((card) => card.dish_type === type),
          sideTurn,
        )
      : undefined;

  const select = (pool: RecipeCard[]): RecipeCard[] => selectCards(pool, sideTurn).cards;
  const draw = (pool: RecipeCard[]): RecipeCard[] => rankCards(select(pool), [], sideTurn);
  const pairings = [
    ...select(listPairingIds(dish).flatMap((id) => cardsById.get(id) ?? [])),
    ...draw(catalogueCards.filter((card) => listPairingIds(card).includes(dish.id))),
  ].filter(
    (card) =>
      type === 'side' || card.dish_type === type || (dish.dish_type === 'side' && type === 'soup'),
  );
  const sameType = catalogueCards.filter((card) => card.dish_type === type && card !== dish);
  const cards = [
    ...new Set(
      pairings.length > 0
        ? pairings
        : draw(narrowCards(sameType, (card) => card.country === dish.country)),
    ),
  ].slice(0, MAX_CARD_COUNT);
  if (cards.length === 0) return { kind: 'no_match', text: format('noMatch') };
  const titles = formatList(
    cards.map(({ title }) => title),
    'or',
  );
  const title = dish.starch_part?.dish_title ?? dish.title;
  return {
    kind: 'recipe_fact',
    text: format(pairings.length > 0 ? 'sides' : 'possibleSides', { title, titles }),
    cards,
    focus: dish,
  };
};
