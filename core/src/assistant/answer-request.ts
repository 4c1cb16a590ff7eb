import uniqBy from 'lodash/uniqBy.js';
import { DAYS } from '../calendar';
import type { AssistantRequest } from '../schemas/assistant-request';
import { servingsSchema } from '../schemas/common';
import { describeCondition } from './answers/knowledge';
import { getDayWeekStart } from './answers/subjects';
import { getAssistantIndex } from './assistant-index';
import { answerBestReading } from './best-reading';
import { listChips } from './chips';
import { listLimitedFoods } from './conditions';
import type { KnowledgeTopic } from './data';
import { detectEmergency, type Emergency } from './emergency/detect-emergency';
import { createEmergencyReply } from './emergency/first-aid';
import { createFormatter } from './formatter';
import { getNextState } from './next-state';
import { findValue } from './request/entities';
import { type Interpretation, parseMessage } from './request/parse-message';
import { conversationStateSchema } from './state';
import { canShowCard, type Dialogue, MAX_CARD_COUNT, type Reply, type Turn } from './turn';
import type { AssistantAnswer, AssistantContext } from './types';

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
