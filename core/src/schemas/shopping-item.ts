import { z } from 'zod/v3';
import { CATEGORIES, localizedTextSchema, UNITS } from './common';

/** Something to buy. What was bought of it is recorded apart, as list entries. */
export const shoppingItemSchema = z.object({
  id: z.string(),
  key: z.string().nullable().default(null),
  name: localizedTextSchema,
  plural: localizedTextSchema.nullable().default(null),
  quantity: z.number().nullable().default(null),
  unit: z.enum(UNITS).default('piece'),
  category: z.enum(CATEGORIES),
  manual: z.boolean(),
  /** The quantity that each slot needs, by slot id; 0 for "to taste". */
  uses: z.record(z.string(), z.number()).default({}),
});

export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
