import { z } from 'zod/v3';
import { CATEGORIES, localizedTextSchema, UNITS } from './common';

// firestore.rules enforces the same limit.
export const MAX_MANUAL_NAME_LENGTH = 80;

/** What to buy. The server writes it for generated items, the shopper for manual ones. */
export const itemContentSchema = z.object({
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

/** What the shopper did with an item. A rebuild never changes it. */
export const markSchema = z.object({
  checked: z.boolean().default(false),
  /** The item's quantity when it was checked, to detect that it has grown since. */
  checked_quantity: z.number().nullable().default(null),
  /** Set when the tick covers some days only: the quantity by day number, `null` once unticked. */
  checked_by_day: z.record(z.string(), z.number().nullable()).nullable().catch(null),
  cleared: z.boolean().default(false),
});

export const storedMarkSchema = markSchema.extend({
  /** When the mark was made, in server-clock milliseconds. The later mark wins. */
  updated_at: z.number().default(0),
});

export const shoppingItemSchema = z.object({
  id: z.string(),
  ...itemContentSchema.shape,
  ...storedMarkSchema.shape,
  /** Equals the plan's `item_hashes` entry while this copy of the content is current. */
  hash: z.number().nullable().default(null),
});

export type ItemContent = z.infer<typeof itemContentSchema>;
export type Mark = z.infer<typeof markSchema>;
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;

export const UNCHECKED_MARK: Mark = markSchema.parse({});
