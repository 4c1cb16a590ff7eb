import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import type { AssistantRequest, Intent } from '../../schemas/assistant-request';
import { getConfidence } from '../classifier';
import { annotateText } from '../language/annotate';
import { listFreeStems, listIntentFeatures } from '../language/features';
import { hasCue, hasDishName, hasMention, type Utterance } from '../language/utterance';
import type { Dialogue } from '../turn';
import { createRequest, findIntent } from './create-request';
import { findStorageTopic } from './storage-topic';

const MIN_ALTERNATIVE_CONFIDENCE = 0.08;
const MIN_ALARM_CONFIDENCE = 0.12;
const MAX_ALTERNATIVE_COUNT = 3;
/** The actions that each class of verbs rules out when it is negated. */
const INTENTS_BY_VERB: Record<string, Intent[]> = {
  favourite: ['add_favourite', 'add_dislike'],
  add: ['add_items', 'add_favourite', 'set_slot'],
  put: ['add_items', 'add_favourite', 'set_slot'],
  swap: ['swap_slot', 'set_slot', 'set_servings', 'move_slot', 'clear_slot'],
  move: ['move_slot', 'swap_slot', 'clear_slot'],
  clear: ['clear_slot', 'swap_slot'],
};

export interface Interpretation {
  /** The likeliest readings, the best first. */
  requests: AssistantRequest[];
  /** The first reading's. */
  confidence: number;
  /** A second opinion for the emergency classifier, which knows no foods or dishes. */
  isAlarming?: boolean;
  /** True when it holds only words that requests for dishes use. */
  isRoutine?: boolean;
}

const listNegatedActions = ({ tokens }: Utterance, { index }: Dialogue): string[] =>
  index.cues.intent
    .findAll(tokens)
    .filter(
      ({ start, end }) =>
        tokens[end] === 'pas' || (tokens[start - 1] === 'not' && tokens[start - 2] !== 'why'),
    )
    .flatMap(({ value }) => INTENTS_BY_VERB[value] ?? []);

export const parseMessage = (text: string, dialogue: Dialogue): Interpretation => {
  const { index, state } = dialogue;
  const utterance = annotateText(text, index);
  const negatedActions = listNegatedActions(utterance, dialogue);
  const hasStorageTopic = findStorageTopic(utterance, dialogue) !== undefined;
  const statesGuestDiet =
    hasCue(utterance, 'someone') && hasMention(utterance, 'diet') && !text.includes('?');
  const isChoosingDish =
    state.search &&
    !state.focusId &&
    !hasCue(utterance, 'substitute', 'replacement_choice') &&
    !hasDishName(utterance) &&
    !hasMention(utterance, 'ordinal');
  const correctLabel = (label: string): string => {
    if (!utterance.tokens.some(index.isKnownWord)) return 'other';
    if (hasStorageTopic) return 'cooking_question';
    if (label === 'recipe_contains' && statesGuestDiet) return 'guest_note';
    if (label === 'greeting' && hasDishName(utterance)) return 'definition';
    if (label === 'substitute_question' && isChoosingDish) return 'follow_amend';
    if (!negatedActions.includes(label)) return label;
    return hasCue(utterance, 'request') ? 'dish_request' : 'no';
  };
  const predictions = index.classifyIntent(
    listIntentFeatures(utterance, index, state.request?.intent),
  );
  const candidates = predictions
    .filter(({ label }) => label !== 'emergency')
    .map(({ label, confidence }) => ({ label: correctLabel(label), confidence }));
  // Labels that lead to the same intent support one another.
  const readings = orderBy(
    Object.values(groupBy(candidates, ({ label }) => findIntent(label, utterance, dialogue))).map(
      (group) => ({
        label: maxBy(group, 'confidence')?.label ?? 'other',
        confidence: sumBy(group, 'confidence') / sumBy(candidates, 'confidence'),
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
    confidence: readings[0]?.confidence ?? 0,
    isRoutine: listFreeStems(utterance, index).every((stem) => index.wishStems.has(stem)),
    isAlarming: getConfidence(predictions, 'emergency') >= MIN_ALARM_CONFIDENCE,
  };
};
