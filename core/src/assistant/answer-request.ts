import union from 'lodash/union.js';
import { answerComparison } from './answers/comparison';
import { answerConversion } from './answers/conversion';
import { answerAmendment, answerDishRequest, reportUnknown } from './answers/dish-request';
import { answerIngredientQuestion } from './answers/ingredient-question';
import {
  answerFromEntryText,
  answerFromKnowledge,
  answerMedicalQuestion,
} from './answers/knowledge';
import { answerLikelyDishRequest } from './answers/likely-dish-request';
import { answerPlanQuestion } from './answers/plan';
import { answerRecipeQuestion, isAboutOneRecipe } from './answers/recipe-question';
import { getEmergencyText, isEmergency } from './answers/safety';
import { answerSmallTalk } from './answers/small-talk';
import { answerSubstitute } from './answers/substitute';
import { getAssistantIndex } from './assistant-index';
import { listFocusedMessages } from './language/clauses';
import { addRefusals } from './language/foods';
import { hasIntent, parseMessage } from './language/parse-message';
import { type ConversationState, INITIAL_STATE } from './state';
import { amendCriteria, isFollowUpMessage, readCriteria } from './suggestions/criteria';
import { TEXTS } from './texts';
import type { Reply, Turn } from './turn';
import type { AssistantAnswer, AssistantContext } from './types';

/** Returns `undefined` for a message that is not its kind. */
type Handler = (turn: Turn) => Reply | undefined | Promise<Reply | undefined>;

const findReply = async (handlers: Handler[], turn: Turn): Promise<Reply | undefined> => {
  for (const handler of handlers) {
    const reply = await handler(turn);
    if (reply) return reply;
  }
  return undefined;
};

const QUESTION_HANDLERS: Handler[] = [
  answerConversion,
  (turn) => (isAboutOneRecipe(turn) ? answerRecipeQuestion(turn) : undefined),
  answerPlanQuestion,
  answerSubstitute,
  answerFromKnowledge,
  answerComparison,
  answerRecipeQuestion,
  answerIngredientQuestion,
];

/** Retries the question without its story. The turn keeps the whole message's restrictions. */
const answerFocusedQuestion = async (turn: Turn): Promise<Reply | undefined> => {
  const amendsRequest = turn.isFollowUp && turn.message.refusedNames.length > 0;
  const asksForDish = amendsRequest || hasIntent(turn.message, 'dish_wish', 'using_up');
  if (asksForDish || turn.message.mentionsAllergy) return undefined;
  for (const message of listFocusedMessages(turn.message, turn.index)) {
    const reply = await findReply(QUESTION_HANDLERS, { ...turn, message });
    if (reply) return reply;
  }
  return undefined;
};

/** From the most certain reading of a message to the least; the first reply wins. */
const HANDLERS: Handler[] = [
  answerMedicalQuestion,
  answerAmendment,
  ...QUESTION_HANDLERS,
  answerFocusedQuestion,
  answerFromEntryText,
  answerSmallTalk,
  answerDishRequest,
  answerLikelyDishRequest,
];

const createTurn = (text: string, context: AssistantContext, state: ConversationState): Turn => {
  const index = getAssistantIndex(context.catalogue, context.knowledge);
  const message = parseMessage(text, index);
  const previous = { ...state, allergenNames: union(state.allergenNames, message.allergenNames) };
  const isFollowUp = isFollowUpMessage(message, previous);
  const criteria = isFollowUp
    ? amendCriteria(message, previous, context)
    : readCriteria(message, context.today);
  const lastingRestrictions = addRefusals(
    context.restrictions,
    previous.allergenNames,
    index.dictionary,
  );
  const restrictions = addRefusals(lastingRestrictions, criteria.refusedNames, index.dictionary);
  return {
    message,
    context,
    index,
    previous,
    criteria,
    isFollowUp,
    lastingRestrictions,
    restrictions,
    texts: TEXTS[context.locale],
  };
};

const toAnswer = (
  reply: Reply,
  previous: ConversationState,
  needsMedicalNote: boolean,
): AssistantAnswer => ({
  kind: reply.kind,
  text: reply.text,
  recipeIds: (reply.cards ?? []).map(({ id }) => id),
  candidates: reply.candidates ?? reply.cards ?? [],
  needsMedicalNote,
  position: reply.position ?? null,
  state: { ...previous, offer: null, isAboutPlan: false, ...reply.state },
});

export const answerRequest = async (
  text: string,
  context: AssistantContext,
): Promise<AssistantAnswer> => {
  const state = context.previous ?? INITIAL_STATE;
  if (isEmergency(text))
    return toAnswer({ kind: 'emergency', text: getEmergencyText(context.locale) }, state, false);
  const turn = createTurn(text, context, state);
  const needsMedicalNote =
    hasIntent(turn.message, 'medical', 'weight_loss') || turn.message.mentionsAllergy;
  const reply = (await findReply(HANDLERS, turn)) ?? reportUnknown(turn);
  return toAnswer(reply, turn.previous, needsMedicalNote);
};
