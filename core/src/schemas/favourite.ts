import { z } from 'zod/v3';

export const favouriteSchema = z.object({
  recipe_id: z.string(),
  /** Removal is stored as `false`, so that it can win over an older save from another phone. */
  saved: z.boolean().default(true),
  updated_at: z.number().default(0),
});

export type Favourite = z.infer<typeof favouriteSchema>;
