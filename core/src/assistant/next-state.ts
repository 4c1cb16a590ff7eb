import union from 'lodash/union.js';
import { DAYS } from '../calendar';
import type { Entity } from '../schemas/assistant-request';
import type { RecipeCard } from '../schemas/recipe';
import { listNamedCards } from './answers/subjects';
import { getNextConditions } from './conditions';
import { isAsked, isNewSubject, isSubject } from './knowledge/terms';
import {
  hasEntity,
  listNegatedValues,
  listValues,
  pickEntities,
  SEARCH_INTENTS,
} from './request/entities';
import { ASIDE_INTENTS } from './request/resolve-intent';
import { type ConversationState, conversationStateSchema } from './state';
import type { Reply, Turn } from './turn';

const MAX_GUEST_FOOD_COUNT = 30;

const getNextMealTime = ({ position, kind }: Reply, { request, state }: Turn): Entity[] => {
  if (position)
    return [
      { type: 'day', value: position.day },
      { type: 'meal', value: position.meal },
      // The week under discussion outlasts a change to one of its meals.
      ...(position.day >= DAYS.length ? pickEntities(state.mealTime, 'period') : []),
    ];
  // "Since last night" in a question about safety names no planned meal.
  if (kind === 'knowledge' || kind === 'medical') return [];
  const named = pickEntities(request.entities, 'day', 'meal', 'period');
  const changesDish =
    kind === 'recipe_fact' && hasEntity(request.entities, 'dish') && !state.search;
  if (hasEntity(named, 'day', 'period') || kind === 'plan' || changesDish) return named;
  return [...named, ...state.mealTime.filter(({ type }) => !hasEntity(named, type))];
};

/** What the next message may lean on. */
export const getNextState = (
  text: string,
  reply: Reply,
  shownCards: RecipeCard[],
  turn: Turn,
): ConversationState => {
  const { request, state, index } = turn;
  // A dislike holds for the conversation, whether or not it is then saved.
  const allergenNames = union(
    listValues(request, 'guest_food'),
    request.intent === 'add_dislike' ? listNegatedValues(request, 'food') : [],
  ).slice(-MAX_GUEST_FOOD_COUNT);
  const conditions = getNextConditions(turn);
  // A later "ok" must not bring back the items that were declined.
  if (request.intent === 'no' && state.request?.intent === 'add_items')
    return { ...state, request: null };
  if (request.intent === 'no' && state.request?.intent === 'swap_slot')
    return { ...state, listedIds: [], focusId: null };
  const hasAbstained =
    reply.kind === 'question' &&
    new Set(reply.choices?.map((choice) => choice.request.intent)).size > 1;
  const [namedCard] = reply.cards ? [] : listNamedCards(turn);
  if (ASIDE_INTENTS.includes(request.intent) || hasAbstained)
    return { ...state, allergenNames, conditions, focusId: namedCard?.id ?? state.focusId };

  const isSearch =
    reply.kind === 'suggestion' ||
    (SEARCH_INTENTS.includes(request.intent) && reply.kind !== 'recipe_fact');
  const [onlyCard] = reply.cards?.length === 1 ? reply.cards : [];
  const focus = reply.focus ?? onlyCard ?? namedCard;
  const listedCards = request.intent === 'swap_slot' && reply.focus ? [reply.focus] : shownCards;
  const startsList = listedCards.some(({ id }) => !state.listedIds.includes(id)) || isSearch;
  const changesSubject =
    (startsList && focus?.id !== state.focusId) ||
    (['plan', 'list'].includes(reply.kind) && !reply.isHedged) ||
    reply.action?.type === 'swap_slot';
  const kept = changesSubject ? conversationStateSchema.parse({}) : state;

  const tokens = isSearch ? [] : index.tokenizer.tokenize(text);
  // The foods in a dish's name, and those that a search refuses, are not what "it" means.
  const foods = pickEntities(request.entities, 'food').filter(
    (food) => !(isSearch && food.is_negated),
  );
  const subjectTokens = [
    hasEntity(request.entities, 'dish') ? [] : tokens,
    index.tokenizer.tokenize(foods.map(({ value }) => value).join(', ')),
  ].find((candidate) =>
    index.terms.listTerms(candidate).some(kept.subjectTokens.length > 0 ? isNewSubject : isSubject),
  );
  const isQuestion = index.terms
    .listTerms(tokens)
    .some((term) => isAsked(term) || term.role === 'optional');
  // After "and the yassa?", "the two" are that dish and the one before.
  const comparedIds =
    onlyCard && state.focusId && !isSearch && request.intent === state.request?.intent
      ? [state.focusId]
      : [];
  const servings = pickEntities(request.entities, 'servings');
  return {
    request,
    allergenNames,
    conditions,
    search: isSearch ? request : kept.search,
    mealTime: getNextMealTime(reply, turn),
    servings: servings.length > 0 ? servings : kept.servings,
    subjectTokens: subjectTokens ?? kept.subjectTokens,
    questionTokens: isQuestion ? tokens : kept.questionTokens,
    listedIds: startsList ? [...comparedIds, ...listedCards.map(({ id }) => id)] : kept.listedIds,
    focusId: focus?.id ?? kept.focusId,
  };
};
