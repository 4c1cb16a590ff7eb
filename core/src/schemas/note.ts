import { z } from 'zod/v3';

// firestore.rules enforces the same limit.
export const MAX_NOTE_LENGTH = 1000;

export const noteSchema = z.object({
  recipe_id: z.string(),
  text: z.string(),
  updated_at: z.number().default(0),
});

export type Note = z.infer<typeof noteSchema>;
