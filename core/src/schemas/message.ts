import { z } from 'zod/v3';
import { daySchema } from './common';

export const MAX_MESSAGE_LENGTH = 500;
export const MAX_RECORDING_SECONDS = 60;

export const messageSchema = z.object({
  id: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  recipe_ids: z.array(z.string()).default([]),
  /** The day that the request named; "Put in slot…" opens on it. */
  day: daySchema.nullable().default(null),
  /** Server-clock milliseconds. Unlike `created_at`, it orders a request before its reply. */
  sent_at: z.number().default(0),
});

export type Message = z.infer<typeof messageSchema>;
