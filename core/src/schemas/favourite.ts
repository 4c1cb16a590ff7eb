import * as z from 'zod/mini';

export const favouriteSchema = z.object({
  recipe_id: z.string(),
  /** Removal is stored as `false`, so that it can win over an older save from another phone. */
  saved: z._default(z.boolean(), true),
  updated_at: z._default(z.number(), 0),
});

export type Favourite = z.infer<typeof favouriteSchema>;
