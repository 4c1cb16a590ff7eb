import type { AssistantRequest } from '../schemas/assistant-request';
import type { Choice } from '../schemas/message';
import { joinSentences } from './formatter';
import { handleRequest } from './handlers';
import { ACTION_INTENTS } from './request/entities';
import type { Interpretation } from './request/parse-message';
import { ASIDE_INTENTS } from './request/resolve-intent';
import { createTurn, type Dialogue, type Reply, type Turn } from './turn';

/** Below `answer` she only asks. Below `sure` she answers, says so, and offers the other readings. */
export const MIN_CONFIDENCES = { answer: 0.25, sure: 0.65 };

const listChoices = (requests: AssistantRequest[], { formatLabel }: Dialogue): Choice[] =>
  requests
    .map((request) => ({ label: formatLabel('intent', request.intent), request }))
    .filter(({ label, request }) => label !== request.intent);

const isEmpty = ({ kind, choices }: Reply): boolean =>
  kind === 'unknown' || (kind === 'question' && !choices);

const isQuestion = ({ intent }: AssistantRequest): boolean =>
  ![...ACTION_INTENTS, ...ASIDE_INTENTS].includes(intent);

/** When the likeliest question has no answer, the next is tried in its place. */
export const answerBestReading = async (
  { requests, confidence }: Interpretation,
  dialogue: Dialogue,
): Promise<{ turn: Turn; reply: Reply }> => {
  const { format } = dialogue;
  const [request = { intent: 'other', entities: [] }, ...others] = requests;
  const turn = createTurn(dialogue, request);
  if (confidence < MIN_CONFIDENCES.answer) {
    const choices = listChoices(requests, dialogue);
    const reply: Reply =
      choices.length > 0
        ? { kind: 'question', text: format('askIntent'), choices }
        : { kind: 'unknown', text: format('unknown') };
    return { turn, reply };
  }
  const reply = await handleRequest(turn);
  if (isEmpty(reply) && isQuestion(request) && others[0] && isQuestion(others[0])) {
    const fallback = await answerBestReading(
      { requests: others, confidence: MIN_CONFIDENCES.answer },
      dialogue,
    );
    if (!isEmpty(fallback.reply)) return fallback;
  }
  if (confidence >= MIN_CONFIDENCES.sure || reply.kind === 'question') return { turn, reply };
  const needsHedge = !['unknown', 'small_talk'].includes(reply.kind) && !reply.isHedged;
  return {
    turn,
    reply: {
      ...reply,
      isHedged: true,
      text: joinSentences(needsHedge && format('tentative'), reply.text),
      choices: reply.choices?.length ? reply.choices : listChoices(others, dialogue),
    },
  };
};
