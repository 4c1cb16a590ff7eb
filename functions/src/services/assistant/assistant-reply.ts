import { randomUUID } from 'node:crypto';
import {
  type CallableRequest,
  type CallableResults,
  createExchange,
  listExchangeIds,
  type Message,
  toLocalDate,
} from '@calebasse/core';
import { answerRequest } from '@calebasse/core/assistant';
import { detectEmergency } from '@calebasse/core/assistant/emergency';
import { createEmergencyReply } from '@calebasse/core/assistant/first-aid';
import { readMessages, writeConversation } from '../../storage/messages';
import { readHousehold } from '../household/household-profile';
import { getNextMidnight, runWithinQuotas } from '../quotas';
import { readGrounding } from './grounding';
import { askModel } from './language-model';

const DAILY_REQUEST_LIMIT = 50;
/** Counted from the request's arrival. With a cold start before it, it stays under the phone's 15 s. */
const MODEL_DEADLINE_MS = 8000;

const RESTING_TEXTS = {
  fr: 'Tantie se repose jusqu’à demain',
  en: 'Assistant resting until tomorrow',
};

type Request = CallableRequest<'assistantReply'>;
type Result = CallableResults['assistantReply'];

const toResult = (messages: Message[]): Result => {
  const {
    text = '',
    recipe_ids = [],
    kind = null,
    action = null,
    emergency,
  } = messages.at(-1) ?? {};
  return {
    status: 'ok',
    text,
    recipe_ids,
    kind,
    action,
    offers_emergency_help: Boolean(emergency),
    messages,
  };
};

const answerAndStore = async (
  userId: string,
  ids: [string, string],
  { text, locale, today, request, last_emergency }: Request,
): Promise<Message[]> => {
  const modelDeadline = AbortSignal.timeout(MODEL_DEADLINE_MS);
  const grounding = await readGrounding(userId, locale, today ?? toLocalDate(new Date()));
  const answer = await answerRequest(
    text,
    { ...grounding, lastEmergency: last_emergency },
    request,
  );
  const reply = { ...answer, ...(await askModel(text, answer, grounding, modelDeadline)) };
  const replyText = answer.note ? `${reply.text}\n\n${answer.note}` : reply.text;
  return writeConversation(userId, {
    state: answer.state,
    last_messages: createExchange(ids, text, { ...reply, text: replyText }, Date.now()),
  });
};

export const replyToCook = async (userId: string, request: Request): Promise<Result> => {
  const { text, locale, request_id = randomUUID(), utc_offset_minutes } = request;
  const ids = listExchangeIds(userId, request_id);

  // Neither the limit nor a storage fault can block first aid.
  const emergency = request.request ? null : detectEmergency(text);
  if (emergency?.level === 'sure') {
    const household = await readHousehold(userId).catch(() => null);
    const reply = createEmergencyReply(
      emergency.kind,
      household?.profile.shopping_country ?? null,
      locale,
    );
    return toResult(createExchange(ids, text, reply, Date.now()));
  }

  const quota = {
    name: 'assistant',
    subject: userId,
    limit: DAILY_REQUEST_LIMIT,
    windowEndMs: getNextMidnight(utc_offset_minutes),
    isDaily: true,
    requestId: request_id,
  };
  const messages = await runWithinQuotas([quota], async (isRepeated) => {
    const storedMessages = isRepeated ? await readMessages(ids) : [];
    return storedMessages.length > 0 ? storedMessages : answerAndStore(userId, ids, request);
  });
  return messages
    ? toResult(messages)
    : {
        ...toResult([]),
        status: 'resting',
        text: RESTING_TEXTS[locale],
        offers_emergency_help: emergency !== null,
      };
};
