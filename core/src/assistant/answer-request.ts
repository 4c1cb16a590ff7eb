import uniqBy from 'lodash/uniqBy.js';
import { DAYS } from '../calendar';
import type { AssistantRequest } from '../schemas/assistant-request';
import { servingsSchema } from '../schemas/common';
import type { RecipeCard } from '../schemas/recipe';
import { describeCondition } from './answers/knowledge';
import { getDayWeekStart, listNamedCards } from './answers/subjects';
import { getAssistantIndex } from './assistant-index';
import { listChips } from './chips';
import { getNextConditions, listLimitedFoods } from './conditions';
import { detectEmergency, type Emergency } from './emergency/detect-emergency';
import { createEmergencyReply } from './emergency/first-aid';
import { createFormatter } from './formatter';
import { handleRequest } from './handlers';
import { isAsked, isSubject } from './knowledge/terms';
import { findValue, hasEntity, listValues, pickEntities, SEARCH_INTENTS } from './request/entities';
import { type Interpretation, parseMessage } from './request/parse-message';
import { type ConversationState, conversationStateSchema } from './state';
import {
  canShowCard,
  createTurn,
  type Dialogue,
  MAX_CARD_COUNT,
  type Reply,
  type Turn,
} from './turn';
import type { AssistantAnswer, AssistantContext } from './types';

const MAX_GUEST_FOOD_COUNT = 30;

const askIntent = (requests: AssistantRequest[], { format, formatLabel }: Dialogue): Reply => {
  const choices = requests
    .map((request) => ({ label: formatLabel('intent', request.intent), request }))
    .filter(({ label, request }) => label !== request.intent);
  return choices.length > 0
    ? { kind: 'question', text: format('askIntent'), choices }
    : { kind: 'unknown', text: format('unknown') };
};

/** When the likeliest reading has no answer, one that asks for a recipe is tried in its place. */
const answerBestReading = async (
  { requests, isSure }: Interpretation,
  dialogue: Dialogue,
): Promise<{ turn: Turn; reply: Reply }> => {
  const [request = { intent: 'other', entities: [] }, runnerUp] = requests;
  const turn = createTurn(dialogue, request);
  const reply = isSure ? await handleRequest(turn) : askIntent(requests, dialogue);
  const hasFallback =
    ['cooking_question', 'definition'].includes(request.intent) &&
    runnerUp !== undefined &&
    ['recipe_method', 'recipe_keeps', 'dish_request'].includes(runnerUp.intent);
  return reply.kind === 'unknown' && hasFallback
    ? answerBestReading({ requests: [runnerUp], isSure }, dialogue)
    : { turn, reply };
};

const getNextState = (
  text: string,
  reply: Reply,
  shownCards: RecipeCard[],
  turn: Turn,
): ConversationState => {
  const { request, state, index } = turn;
  const allergenNames = listValues(request, 'guest_food').slice(-MAX_GUEST_FOOD_COUNT);
  const conditions = getNextConditions(turn);
  const hasAbstained = reply.choices?.some((choice) => choice.request.intent !== request.intent);
  const isAside = reply.kind === 'small_talk' || request.intent === 'other';
  // A later "ok" must not bring back the items that were declined.
  if (request.intent === 'no' && state.request?.intent === 'add_items')
    return { ...state, request: null };
  if (isAside || hasAbstained) return { ...state, allergenNames, conditions };
  const isSearch =
    reply.kind === 'suggestion' ||
    (SEARCH_INTENTS.includes(request.intent) && reply.kind !== 'recipe_fact');
  const [onlyCard] = reply.cards?.length === 1 ? reply.cards : [];
  const [namedCard] = reply.cards ? [] : listNamedCards(turn);
  const focus = reply.focus ?? onlyCard ?? namedCard;
  const startsList = shownCards.some(({ id }) => !state.listedIds.includes(id)) || isSearch;
  const tokens = index.tokenizer.tokenize(isSearch ? listValues(request, 'food').join(', ') : text);
  const terms = index.terms.listTerms(tokens);
  const mealTime = pickEntities(request.entities, 'day', 'meal');
  const changesDay = hasEntity(mealTime, 'day') || reply.kind === 'plan';
  const keptTime = state.mealTime.filter(({ type }) => !changesDay && !hasEntity(mealTime, type));
  const changesSubject =
    startsList ||
    reply.kind === 'plan' ||
    reply.kind === 'list' ||
    reply.action?.type === 'swap_slot';
  const kept = changesSubject ? conversationStateSchema.parse({}) : state;
  return {
    request,
    allergenNames,
    conditions,
    search: isSearch ? request : kept.search,
    mealTime: [...mealTime, ...keptTime],
    subjectTokens: terms.some(isSubject) ? tokens : kept.subjectTokens,
    questionTokens: terms.some((term) => isAsked(term) || term.role === 'optional')
      ? tokens
      : kept.questionTokens,
    listedIds: startsList ? shownCards.map(({ id }) => id) : kept.listedIds,
    focusId: focus?.id ?? kept.focusId,
  };
};

/** A condition's advice is given when it is first named; its note follows every answer about it. */
const describeNote = (reply: Reply, turn: Turn): string | null => {
  const { request, state, format } = turn;
  const condition = findValue(request, 'condition');
  const isAdvice = reply.kind === 'knowledge' || reply.kind === 'substitute';
  if (!condition && isAdvice && listLimitedFoods(turn).length > 0) return format('medicalNote');
  if (!condition || reply.kind === 'emergency') return null;
  const isNew = !state.request || findValue(state.request, 'condition') !== condition;
  const needsAdvice = reply.kind !== 'medical' && (isNew || request.intent === 'can_eat');
  return [...(needsAdvice ? [describeCondition(turn)] : []), format('medicalNote')].join('\n\n');
};

/** The intent classifier's opinion moves a faint suspicion one level up or down. */
const assessEmergency = (
  text: string,
  { isAlarming, isRoutine }: Interpretation,
): Emergency | null => {
  const emergency = detectEmergency(text);
  if (!emergency) return isAlarming && !isRoutine ? { kind: 'general', level: 'possible' } : null;
  if (emergency.level !== 'possible') return emergency;
  if (isAlarming) return { ...emergency, level: 'likely' };
  return isRoutine ? null : emergency;
};

/** `typedRequest` comes from a chip or a button; `text` is then only its label. */
export const answerRequest = async (
  text: string,
  context: AssistantContext,
  typedRequest?: AssistantRequest,
): Promise<AssistantAnswer> => {
  const { locale, catalogue, data, preferences } = context;
  const dialogue: Dialogue = {
    ...createFormatter(locale, preferences.shopping_country),
    context,
    index: getAssistantIndex(catalogue, data),
    state: context.previous ?? conversationStateSchema.parse({}),
  };
  const interpretation: Interpretation = typedRequest
    ? { requests: [typedRequest], isSure: true }
    : parseMessage(text, dialogue);
  const emergency = typedRequest ? null : assessEmergency(text, interpretation);
  const withholdsCards = emergency !== null && emergency.level !== 'possible';
  let { turn, reply } = await answerBestReading(interpretation, dialogue);
  const { request } = turn;
  if (emergency?.level === 'sure')
    reply = {
      kind: 'emergency',
      text: createEmergencyReply(emergency.kind, preferences.shopping_country, locale).text,
    };
  else if (withholdsCards && (reply.kind === 'suggestion' || reply.kind === 'question'))
    reply = {
      kind: 'safety_check',
      text: turn.format('askSafety'),
      choices: [{ label: turn.format('allSafe'), request }],
    };

  // No handler can bypass this: a card that breaks a diet is never shown.
  const cards = uniqBy(withholdsCards ? [] : reply.cards, 'id')
    .filter((card) => catalogue.cardsById.has(card.id) && canShowCard(card, turn))
    .slice(0, MAX_CARD_COUNT);
  const day = findValue(request, 'day');
  return {
    kind: reply.kind,
    text: reply.text,
    note: describeNote(reply, turn),
    recipe_ids: cards.map(({ id }) => id),
    candidates: reply.candidates ?? cards,
    day: day === undefined ? null : day % DAYS.length,
    week_start: day === undefined ? null : getDayWeekStart(day, turn),
    servings: servingsSchema.safeParse(findValue(request, 'servings')).data ?? null,
    request,
    chips: listChips(reply.kind, turn),
    choices: reply.choices ?? [],
    action: reply.action ?? null,
    emergency: emergency?.kind ?? null,
    state: getNextState(text, reply, cards, turn),
  };
};
