import * as z from 'zod/mini';

// firestore.rules enforces the same limit.
export const MAX_NOTE_LENGTH = 1000;

export const noteSchema = z.object({
  recipe_id: z.string(),
  text: z.string(),
  updated_at: z._default(z.number(), 0),
});

export type Note = z.infer<typeof noteSchema>;
