import { replyToCook } from '../services/assistant/assistant-reply';
import { transcribeRecording } from '../services/assistant/speech';
import { modelKeySecret, speechKeySecret } from '../settings';
import { defineCallable } from './define-callable';

export const assistantReply = defineCallable(
  'assistantReply',
  (request, { userId }) => replyToCook(userId, request),
  {
    secrets: [modelKeySecret],
  },
);

export const transcribe = defineCallable(
  'transcribe',
  async (request, { userId }) => ({ text: await transcribeRecording(userId, request) }),
  { secrets: [speechKeySecret] },
);
