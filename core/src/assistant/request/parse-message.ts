import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  type AssistantRequest,
  type Entity,
  type Intent,
  MAX_ENTITY_COUNT,
} from '../../schemas/assistant-request';
import { getConfidence } from '../classifier';
import { annotateText } from '../language/annotate';
import { listFreeStems, listIntentFeatures } from '../language/features';
import {
  filterMentions,
  hasCue,
  hasDishName,
  hasMention,
  type Utterance,
} from '../language/utterance';
import type { Dialogue } from '../turn';
import { amendSearch, listImpliedEntities, repeatQuestion } from './add-context';
import { createLabelCorrector } from './correct-label';
import {
  ACTION_INTENTS,
  hasEntity,
  listNegatedValues,
  omitEntities,
  pickEntities,
  RECIPE_INTENTS,
  SEARCH_INTENTS,
  SLOT_INTENTS,
} from './entities';
import { extractEntities } from './extract-entities';
import { findTopic, listTopicEntities } from './topic-entities';

/** Below this, the classifier abstains and Tantie offers its likeliest readings. */
const MIN_INTENT_CONFIDENCE = 0.36;
const MIN_ALTERNATIVE_CONFIDENCE = 0.08;
const MIN_ALARM_CONFIDENCE = 0.12;
const MAX_ALTERNATIVE_COUNT = 3;
/** The classifier sees one message. These factors add what the conversation and the knowledge say. */
const PRIORS = { followUp: 2.5, expected: 4, impossible: 0.15, unfounded: 0.04, knownTopic: 1.8 };

// biome-ignore format: a vocabulary reads better as a paragraph
const SCALED_INTENTS: Intent[] = [...SEARCH_INTENTS, 'recipe_ingredients', 'recipe_amount', 'cost_question'];
const REFERRING_LABELS = [...RECIPE_INTENTS, ...SLOT_INTENTS, 'guest_note'];
const CUES_BY_LABEL: Record<string, string> = {
  dish_request: 'request',
  medical_question: 'medical',
  substitute_question: 'shortage',
  add_dislike: 'forever',
  add_items: 'add',
  other: 'off_topic',
};

const isFollowUp = (label: string): boolean => label.startsWith('follow_');

const resolveIntent = (label: string, utterance: Utterance, { state }: Dialogue): Intent => {
  const previous = state.request?.intent ?? 'dish_request';
  if (label === 'yes' && ACTION_INTENTS.includes(previous)) return previous;
  const choosesDish =
    state.search &&
    state.mealTime.length > 0 &&
    (state.focusId || hasMention(utterance, 'ordinal'));
  if (label === 'yes' && choosesDish) return 'set_slot';
  if (label === 'yes' && previous === 'guest_note') return 'add_dislike';
  const namesReplacement = hasMention(utterance, 'ordinal') || hasCue(utterance, 'by_it');
  if (label === 'swap_slot' && namesReplacement && state.listedIds.length > 0) return 'set_slot';
  if (!isFollowUp(label)) return label as Intent;
  const asksSide = filterMentions(utterance, 'dish_type').some(({ value }) => value === 'side');
  if (asksSide && state.focusId) return 'side_request';
  if (previous === 'can_eat' && hasMention(utterance, 'dish_type') && !hasDishName(utterance))
    return 'dish_request';
  if (hasMention(utterance, 'servings') && !SCALED_INTENTS.includes(previous)) {
    if (previous !== 'recipe_method' && hasEntity(state.mealTime, 'day')) return 'set_servings';
    if (state.focusId && previous !== 'cooking_question') return 'recipe_ingredients';
  }
  const isSearch = SEARCH_INTENTS.includes(previous);
  const namesOnlyDetails =
    utterance.mentions.length > 0 &&
    filterMentions(utterance, 'servings', 'number', 'weekday', 'relative_day', 'meal', 'ordinal')
      .length === utterance.mentions.length;
  const keepsQuestion = ['side_request', 'substitute_question'].includes(previous);
  if (!isSearch && (label === 'follow_same' || namesOnlyDetails || keepsQuestion)) return previous;
  const lacksIngredient =
    !isSearch &&
    state.focusId &&
    hasMention(utterance, 'food') &&
    !hasCue(utterance, 'request') &&
    (!state.search || hasCue(utterance, 'shortage'));
  if (label === 'follow_amend' && lacksIngredient) return 'substitute_question';
  if (isSearch && label === 'follow_same' && hasMention(utterance, 'ordinal'))
    return 'recipe_method';
  return state.search?.intent === 'batch_request' ? 'batch_request' : 'dish_request';
};

const createRequest = (
  label: string,
  utterance: Utterance,
  dialogue: Dialogue,
): AssistantRequest => {
  const { request: previous, search, listedIds, allergenNames, mealTime, focusId } = dialogue.state;
  const intent = resolveIntent(label, utterance, dialogue);
  if (label === 'yes' && intent === previous?.intent) return previous;
  if (label === 'yes' && intent === 'add_dislike')
    return { intent, entities: pickEntities(previous?.entities ?? [], 'guest_food') };
  let entities = extractEntities(intent, utterance, dialogue);
  // "Je ne résiste pas aux crevettes" is worded like a refusal, and refuses nothing.
  const refusesNothing =
    !hasEntity(entities, 'guest_food') && listNegatedValues({ entities }, 'food').length === 0;
  if (
    ['guest_note', 'add_dislike'].includes(intent) &&
    refusesNothing &&
    hasEntity(entities, 'food')
  )
    return createRequest('dish_request', utterance, dialogue);

  const skippedIds = label === 'follow_more' ? listedIds : [];
  // A request that only rules things out, or names nothing, has no subject of its own.
  const hasSubject = omitEntities(entities, 'guest_food', 'unknown').some(
    ({ is_negated }) => !is_negated,
  );
  const continuesSearch = intent === 'guest_note' ? !focusId : search !== null && !hasSubject;
  const startsSideRequest = intent === 'side_request' && previous?.intent !== intent;
  if (SEARCH_INTENTS.includes(intent) && (isFollowUp(label) || continuesSearch))
    entities = amendSearch(entities, search ?? { intent, entities: mealTime }, skippedIds);
  else if (previous && label === 'follow_more')
    entities = amendSearch(entities, previous, skippedIds);
  else if (previous && label !== intent && !startsSideRequest)
    entities = repeatQuestion(entities, previous);

  const request = { intent, entities };
  const allEntities = [
    ...allergenNames.map((value): Entity => ({ type: 'guest_food', value })),
    ...listTopicEntities(request, utterance, isFollowUp(label), dialogue),
    ...entities,
    ...listImpliedEntities(request, utterance, dialogue),
  ];
  return {
    intent,
    entities: uniqBy(allEntities, ({ type, value, is_negated = false }) =>
      [type, value, is_negated].join(),
    ).slice(0, MAX_ENTITY_COUNT),
  };
};

/** The intent that the conversation makes likely for a message of this shape. */
const findExpectedIntent = (
  utterance: Utterance,
  { state: { request } }: Dialogue,
): Intent | undefined => {
  if (!request || hasCue(utterance, 'request')) return undefined;
  if (hasDishName(utterance) && (request.intent === 'swap_slot' || request.intent === 'set_slot'))
    return 'set_slot';
  if (hasDishName(utterance) && hasEntity(request.entities, 'guest_food')) return 'can_eat';
  if (request.intent === 'list_question' && hasMention(utterance, 'food')) return request.intent;
  if (hasEntity(request.entities, 'condition')) return 'medical_question';
  return request.intent === 'cooking_question' && utterance.mentions.length === 0
    ? request.intent
    : undefined;
};

export interface Interpretation {
  /** The likeliest readings, the best first. */
  requests: AssistantRequest[];
  /** False when the classifier abstains. */
  isSure: boolean;
  /** A second opinion for the emergency classifier, which knows no foods or dishes. */
  isAlarming?: boolean;
  /** True when it holds only words that requests for dishes use. */
  isRoutine?: boolean;
}

export const parseMessage = (text: string, dialogue: Dialogue): Interpretation => {
  const { index, state } = dialogue;
  const utterance = annotateText(text, index);
  const topic = findTopic(utterance, false, dialogue);
  const correctLabel = createLabelCorrector(utterance, dialogue);
  const expectedIntent = findExpectedIntent(utterance, dialogue);
  const asksForDish = hasCue(utterance, 'request', 'eating');
  const refersToDish =
    state.listedIds.length > 0 &&
    (hasMention(utterance, 'ordinal') || hasCue(utterance, 'pronoun'));
  const getPrior = (label: string): number => {
    if (!utterance.tokens.some(index.isKnownWord)) return Number(label === 'other');
    // The corpus's largest class would otherwise absorb every unfamiliar remark.
    if (label === 'dish_request' && !asksForDish && utterance.mentions.length === 0)
      return PRIORS.unfounded;
    if (isFollowUp(label)) return state.request ? PRIORS.followUp : PRIORS.impossible;
    if (label === expectedIntent) return PRIORS.expected;
    if (refersToDish && REFERRING_LABELS.includes(label)) return PRIORS.followUp;
    if (hasCue(utterance, CUES_BY_LABEL[label] ?? '')) return PRIORS.knownTopic;
    // A recipe's own facts come before general advice.
    const hasAdvice = topic?.is_uncertain === false && !hasMention(utterance, 'dish');
    return label === 'cooking_question' && hasAdvice ? PRIORS.knownTopic : 1;
  };
  const freeStems = listFreeStems(utterance, index);
  const lacksFood = state.focusId !== null && hasCue(utterance, 'lack', 'shortage');
  // "Not too spicy" amends the suggestions or the dish in focus; "a light meal" starts again.
  const isAmendment =
    (state.search ? freeStems.length === 0 || !asksForDish : !asksForDish && lacksFood) &&
    utterance.mentions.length > 0 &&
    !hasDishName(utterance) &&
    !hasMention(utterance, 'meal', 'dish_type');
  const predictions = index.classifyIntent(listIntentFeatures(utterance, index));
  const weights = predictions
    .filter(({ label }) => label !== 'emergency')
    .map(({ label, confidence }) => ({
      label: correctLabel(isAmendment && label === 'dish_request' ? 'follow_amend' : label),
      weight: confidence * getPrior(label),
    }));
  // Labels that lead to the same intent support one another.
  const readings = orderBy(
    Object.values(groupBy(weights, ({ label }) => resolveIntent(label, utterance, dialogue))).map(
      (group) => ({
        label: maxBy(group, 'weight')?.label ?? 'other',
        confidence: sumBy(group, 'weight') / sumBy(weights, 'weight'),
      }),
    ),
    'confidence',
    'desc',
  );
  return {
    requests: readings
      .slice(0, MAX_ALTERNATIVE_COUNT)
      .filter(({ confidence }, rank) => rank === 0 || confidence >= MIN_ALTERNATIVE_CONFIDENCE)
      .map(({ label }) => createRequest(label, utterance, dialogue)),
    isSure: (readings[0]?.confidence ?? 0) >= MIN_INTENT_CONFIDENCE,
    isRoutine: freeStems.every((stem) => index.wishStems.has(stem)),
    isAlarming: getConfidence(predictions, 'emergency') >= MIN_ALARM_CONFIDENCE,
  };
};
