import { DAYS } from '../../calendar';
import type { RecipeCard } from '../../schemas/recipe';
import { hasNameWords, scoreName } from '../language/dish-index';
import { isFoodAllowed } from '../language/foods';
import { hasIntent } from '../language/parse-message';
import { RELAXABLE_CONSTRAINTS } from '../state';
import { formatNames, joinSentences } from '../texts/format';
import { canShowCard, type Reply, type Turn } from '../turn';
import { hasConstraint, relaxCriteria } from './criteria';
import { describeNoMatch, describeSuggestion, pickOpener } from './describe-suggestion';
import { explainConflict } from './explain';
import { findMatches, listRequestedFoods, usesFood } from './find-matches';
import { findNamedCard } from './named-card';
import { rankMatches } from './rank-matches';

export const MAX_CARD_COUNT = 3;
const MAX_SEEN_COUNT = 30;

/** Explains that the dish or a food asked for is one that the household avoids; else ''. */
const explainRequestConflict = (turn: Turn): string => {
  const { criteria } = turn;
  const namedCard = criteria.dish && findNamedCard(criteria.dish.wordKeys, turn);
  if (namedCard && !canShowCard(namedCard, turn, criteria)) return explainConflict(namedCard, turn);
  const avoidedLabels = listRequestedFoods(criteria, turn)
    .filter(({ food }) => !isFoodAllowed(food, turn.restrictions))
    .map(({ food }) => food.label);
  return avoidedLabels.length > 0 ? turn.texts.foodConflict(formatNames(avoidedLabels, turn)) : '';
};

const reportNoMatch = (turn: Turn, seenIds: string[], isExhausted: boolean): Reply => {
  const { criteria, texts } = turn;
  const offer = RELAXABLE_CONSTRAINTS.find((constraint) =>
    findMatches(relaxCriteria(criteria, constraint), turn).some(({ id }) => !seenIds.includes(id)),
  );
  const explanation = isExhausted
    ? texts.noMoreMatches
    : explainRequestConflict(turn) || describeNoMatch(turn);
  return {
    kind: 'no_match',
    text: joinSentences(explanation, offer && texts.offers[offer]),
    state: { criteria, seenIds, offer: offer ?? null },
  };
};

/** Keeps the leading candidates that answer the request as fully as the best one does. */
const selectCards = (best: RecipeCard, candidates: RecipeCard[], turn: Turn): RecipeCard[] => {
  const { criteria, index } = turn;
  const tests: ((card: RecipeCard) => boolean)[] = [
    ...listRequestedFoods(criteria, turn).map((food) => (card: RecipeCard) => usesFood(card, food)),
    (card) => hasNameWords(card, criteria.dish?.wordKeys ?? [], index.dishes),
    (card) => card.dish_type === criteria.dishType,
    (card) => criteria.meal !== null && card.meal_slots.includes(criteria.meal),
    (card) => criteria.preferences.includes('festive') && card.is_festive,
  ];
  const passedTests = tests.filter((test) => test(best));
  return candidates
    .filter((card) => passedTests.every((test) => test(card)))
    .slice(0, MAX_CARD_COUNT);
};

const writeSuggestion = (cards: RecipeCard[], turn: Turn, preamble: string): string => {
  const { criteria, texts } = turn;
  const isPartial = listRequestedFoods(criteria, turn).some(
    (food) => !cards.every((card) => usesFood(card, food)),
  );
  // Whoever asks for "a tajine without olives" need not be told that another one has some.
  const asksForVariant = criteria.dish !== null && criteria.refusedNames.length > 0;
  const conflict = asksForVariant ? '' : explainRequestConflict(turn);
  const caveat = conflict || (isPartial && texts.partialMatch);
  return joinSentences(
    joinSentences(preamble, caveat) || pickOpener(turn),
    describeSuggestion(cards, turn),
    ...turn.message.unresolvedRefusals.map(texts.unresolvedRefusal),
    turn.message.mentionsAllergy && texts.allergyWarning,
  );
};

/** A dish that the household may not eat gets no card, and no stand-in that shares a word with it. */
const declineNamedDish = (matches: RecipeCard[], turn: Turn): Reply | undefined => {
  const { criteria, index, texts } = turn;
  if (!criteria.dish || criteria.dish.isDescriptive || criteria.refusedNames.length > 0)
    return undefined;
  const { wordKeys } = criteria.dish;
  const hasExactName = (card: RecipeCard): boolean => scoreName(card, wordKeys, index.dishes) > 1;
  const namedCard = findNamedCard(wordKeys, turn);
  if (!namedCard || !hasExactName(namedCard) || canShowCard(namedCard, turn, criteria))
    return undefined;
  if (matches.length === 0 || matches.some(hasExactName)) return undefined;
  const variants = matches.slice(0, MAX_CARD_COUNT).map(({ title }) => title);
  return {
    kind: 'no_match',
    text: joinSentences(
      explainConflict(namedCard, turn),
      texts.variants(formatNames(variants, turn, texts.or)),
    ),
    state: { criteria, seenIds: [] },
  };
};

/** `preamble` replaces the opening courtesy of a reply that has cards. */
export const suggestDishes = (turn: Turn, preamble = ''): Reply => {
  const { criteria, message, previous, isFollowUp } = turn;
  const asksForOthers = isFollowUp && (hasIntent(message, 'another') || !hasConstraint(message));
  const seenIds = asksForOthers ? previous.seenIds : [];
  const matches = findMatches(criteria, turn);
  const declinedReply = asksForOthers ? undefined : declineNamedDish(matches, turn);
  if (declinedReply) return declinedReply;

  const candidates = rankMatches(
    matches.filter(({ id }) => !seenIds.includes(id)),
    turn,
  );
  const { day, meal } = criteria;
  const position = day !== null && day < DAYS.length && meal !== null ? { day, meal } : null;
  const [best] = candidates;
  if (!best) return { ...reportNoMatch(turn, seenIds, matches.length > 0), position };

  const cards = selectCards(best, candidates, turn);
  const listedIds = cards.map(({ id }) => id);
  return {
    kind: 'suggestion',
    text: writeSuggestion(cards, turn, preamble),
    cards,
    candidates,
    position,
    state: {
      criteria,
      listedIds,
      focusId: best.id,
      seenIds: [...seenIds, ...listedIds].slice(-MAX_SEEN_COUNT),
    },
  };
};
