import * as z from 'zod/mini';
import { CATEGORIES, localizedTextSchema, UNITS } from './common';

// firestore.rules enforces the same limit.
export const MAX_MANUAL_NAME_LENGTH = 80;

/** What to buy. The server writes it for generated items, the shopper for manual ones. */
export const itemContentSchema = z.object({
  key: z._default(z.nullable(z.string()), null),
  name: localizedTextSchema,
  plural: z._default(z.nullable(localizedTextSchema), null),
  quantity: z._default(z.nullable(z.number()), null),
  unit: z._default(z.enum(UNITS), 'piece'),
  category: z.enum(CATEGORIES),
  manual: z.boolean(),
  /** The quantity that each slot needs, by slot id; 0 for "to taste". */
  uses: z._default(z.record(z.string(), z.number()), {}),
});

/** What the shopper did with an item. A rebuild never changes it. */
export const markSchema = z.object({
  checked: z._default(z.boolean(), false),
  /** The item's quantity when it was checked, to detect that it has grown since. */
  checked_quantity: z._default(z.nullable(z.number()), null),
  /** Set when the tick covers some days only: the quantity bought for each, by day number. */
  checked_by_day: z.catch(z.nullable(z.record(z.string(), z.number())), null),
  cleared: z._default(z.boolean(), false),
});

export const storedMarkSchema = z.extend(markSchema, {
  /** When the mark was made, in server-clock milliseconds. The later mark wins. */
  updated_at: z._default(z.number(), 0),
});

export const shoppingItemSchema = z.object({
  id: z.string(),
  ...itemContentSchema.shape,
  ...storedMarkSchema.shape,
  /** Equals the plan's `item_hashes` entry while this copy of the content is current. */
  hash: z._default(z.nullable(z.number()), null),
});

export type StoredMark = z.infer<typeof storedMarkSchema>;
export type ItemContent = z.infer<typeof itemContentSchema>;
export type Mark = z.infer<typeof markSchema>;
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;

export const UNCHECKED_MARK: Mark = markSchema.parse({});
