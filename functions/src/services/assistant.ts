import { randomUUID } from 'node:crypto';
import {
  type CallableRequest,
  type CallableResults,
  type Message,
  toLocalDate,
} from '@calebasse/core';
import {
  answerRequest,
  getEmergencyText,
  getMedicalNote,
  isEmergency,
} from '@calebasse/core/assistant';
import { readMessages, writeConversation } from '../storage/messages';
import { readGrounding } from './assistant-context';
import { askModel } from './language-model';
import { getNextMidnight, runWithinQuotas } from './quotas';

const DAILY_REQUEST_LIMIT = 50;

const RESTING_TEXTS = {
  fr: 'Tantie se repose jusqu’à demain',
  en: 'Assistant resting until tomorrow',
};

type Request = CallableRequest<'assistantReply'>;
type Result = CallableResults['assistantReply'];
type Reply = Pick<Message, 'text' | 'recipe_ids' | 'day'>;

const createExchange = (exchangeId: string, requestText: string, reply: Reply): Message[] => [
  {
    id: `${exchangeId}_user`,
    role: 'user',
    text: requestText,
    recipe_ids: [],
    day: null,
    sent_at: Date.now(),
  },
  { id: `${exchangeId}_assistant`, role: 'assistant', ...reply, sent_at: Date.now() + 1 },
];

const toResult = (messages: Message[]): Result => {
  const { text = '', recipe_ids = [] } = messages.at(-1) ?? {};
  return { status: 'ok', text, recipe_ids, messages };
};

const answerAndStore = async (
  userId: string,
  exchangeId: string,
  { text, locale, today }: Request,
): Promise<Message[]> => {
  const grounding = await readGrounding(userId, locale, today ?? toLocalDate(new Date()));
  const answer = await answerRequest(text, grounding);
  const reply = (await askModel(text, answer, grounding)) ?? {
    text: answer.text,
    recipe_ids: answer.recipeIds,
  };
  const messages = createExchange(exchangeId, text, {
    text: answer.needsMedicalNote ? `${reply.text}\n\n${getMedicalNote(locale)}` : reply.text,
    recipe_ids: reply.recipe_ids,
    day: answer.position?.day ?? null,
  });
  return writeConversation(userId, { state: answer.state, last_messages: messages });
};

export const replyToCook = async (userId: string, request: Request): Promise<Result> => {
  const { text, locale, request_id = randomUUID(), utc_offset_minutes } = request;
  const exchangeId = `${userId}_${request_id}`;

  // Answered before any read or write, so that neither the limit nor a storage fault can block it.
  if (isEmergency(text)) {
    return toResult(
      createExchange(exchangeId, text, {
        text: getEmergencyText(locale),
        recipe_ids: [],
        day: null,
      }),
    );
  }

  const storedMessages = await readMessages([`${exchangeId}_user`, `${exchangeId}_assistant`]);
  if (storedMessages.length > 0) return toResult(storedMessages);

  const windowEndMs = getNextMidnight(utc_offset_minutes);
  const quota = {
    name: 'assistant',
    subject: userId,
    limit: DAILY_REQUEST_LIMIT,
    windowEndMs,
    isDaily: true,
    requestId: request_id,
  };
  const messages = await runWithinQuotas([quota], () =>
    answerAndStore(userId, exchangeId, request),
  );
  return messages
    ? toResult(messages)
    : { status: 'resting', text: RESTING_TEXTS[locale], recipe_ids: [], messages: [] };
};
