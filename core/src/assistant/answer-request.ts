import uniqBy from 'lodash/uniqBy.js';
import { DAYS } from '../calendar';
import type { AssistantRequest, Intent } from '../schemas/assistant-request';
import { servingsSchema } from '../schemas/common';
import { describeCondition } from './answers/knowledge';
import { getDayWeekStart } from './answers/subjects';
import { getAssistantIndex } from './assistant-index';
import { answerBestReading, MIN_CONFIDENCES } from './best-reading';
import { listChips } from './chips';
import { listLimitedFoods } from './conditions';
import type { KnowledgeTopic } from './data';
import { detectEmergency, type Emergency } from './emergency/detect-emergency';
import {
  createEmergencyReply,
  EMERGENCY_KINDS,
  type EmergencyKind,
  formatFirstAid,
} from './emergency/first-aid';
import { createFormatter } from './formatter';
import { getNextState } from './next-state';
import { ACTION_INTENTS, findValue, hasEntity } from './request/entities';
import { type Interpretation, parseMessage } from './request/parse-message';
import { conversationStateSchema } from './state';
import { canShowCard, type Dialogue, MAX_CARD_COUNT, type Reply, type Turn } from './turn';
import type { AssistantAnswer, AssistantContext } from './types';

// biome-ignore format: a vocabulary reads better as a paragraph
const MEAL_INTENTS: Intent[] = [
  ...ACTION_INTENTS, 'plan_question', 'list_question', 'cost_question', 'greeting', 'thanks',
  'dish_request',
];
const NON_DIET_TOPICS: KnowledgeTopic[] = ['equipment', 'storage'];

/** A condition's advice is given when it is first named; its note follows every answer about it. */
const describeNote = (reply: Reply, turn: Turn): string | null => {
  const { request, state, format } = turn;
  const condition = findValue(request, 'condition');
  const isAdvice = ['knowledge', 'substitute', 'suggestion'].includes(reply.kind);
  const isNew =
    condition !== undefined &&
    (!state.request || findValue(state.request, 'condition') !== condition);
  const entry = turn.index.entriesById.get(findValue(request, 'topic') ?? '');
  if (reply.kind === 'knowledge' && !isNew && entry && NON_DIET_TOPICS.includes(entry.topic))
    return null;
  if (!condition && isAdvice && listLimitedFoods(turn).length > 0) return format('medicalNote');
  if (!condition || reply.kind === 'emergency') return null;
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

/** Only a request that is plainly about meals leaves first aid: "can I put butter on it?" does not. */
const findContinuedEmergency = (
  { requests: [request], confidence }: Interpretation,
  { lastEmergency }: AssistantContext,
): EmergencyKind | undefined => {
  const changesSubject =
    request &&
    confidence >= MIN_CONFIDENCES.sure &&
    (MEAL_INTENTS.includes(request.intent) ||
      (request.intent.startsWith('recipe') && hasEntity(request.entities, 'dish')));
  return changesSubject ? undefined : EMERGENCY_KINDS.find((kind) => kind === lastEmergency);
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
    ? { requests: [typedRequest], confidence: 1 }
    : parseMessage(text, dialogue);
  const newEmergency = typedRequest ? null : assessEmergency(text, interpretation);
  const continuedKind =
    typedRequest || newEmergency?.level === 'sure'
      ? undefined
      : findContinuedEmergency(interpretation, context);
  const emergency: Emergency | null = continuedKind
    ? { kind: continuedKind, level: 'likely' }
    : newEmergency;
  const withholdsCards = emergency !== null && emergency.level !== 'possible';
  let { turn, reply } = await answerBestReading(interpretation, dialogue);
  const { request } = turn;
  if (emergency?.level === 'sure')
    reply = {
      kind: 'emergency',
      text: createEmergencyReply(emergency.kind, preferences.shopping_country, locale).text,
    };
  else if (continuedKind || (withholdsCards && ['suggestion', 'question'].includes(reply.kind)))
    reply = {
      kind: 'safety_check',
      text: continuedKind
        ? `${turn.format('keepToFirstAid')}\n${formatFirstAid(continuedKind, locale)}`
        : turn.format('askSafety'),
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
