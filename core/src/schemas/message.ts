import * as z from 'zod/mini';
import { daySchema } from './common';

export const MAX_MESSAGE_LENGTH = 500;
export const MAX_RECORDING_SECONDS = 60;

export const messageSchema = z.object({
  id: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  recipe_ids: z._default(z.array(z.string()), []),
  /** The day that the request named; "Put in slot…" opens on it. */
  day: z._default(z.nullable(daySchema), null),
  /** Server-clock milliseconds. Unlike `created_at`, it orders a request before its reply. */
  sent_at: z._default(z.number(), 0),
});

export type Message = z.infer<typeof messageSchema>;
