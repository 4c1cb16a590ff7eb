import { z } from 'zod/v3';
import { hashText } from '../random';
import { CATEGORIES, daySchema, UNITS } from './common';
import { getPlanId } from './plan';

// firestore.rules enforces the same limits.
export const MAX_TYPED_ITEM_LENGTH = 80;
export const MAX_ENTRY_QUANTITY = 1e9;

const quantitySchema = z.number().min(0).max(MAX_ENTRY_QUANTITY);

const purchaseSchema = z.object({
  kind: z.literal('purchase'),
  item_id: z.string(),
  /** By day number, in the item's unit; `null` unticks the day. Other days are left as they are. */
  quantities: z.record(z.string().regex(/^[0-6]$/), quantitySchema.nullable()),
});

const clearingSchema = z.object({
  kind: z.literal('clearing'),
  item_id: z.string(),
  days: z.array(daySchema),
  cleared: z.boolean(),
});

const typedItemSchema = z.object({
  kind: z.literal('typed_item'),
  item_id: z.string(),
  text: z.string(),
  key: z.string().nullable(),
  quantity: quantitySchema.nullable(),
  unit: z.enum(UNITS),
  category: z.enum(CATEGORIES),
  /** The first week whose list shows it. */
  week_start: z.string(),
  removed: z.boolean(),
});

const staplesSchema = z.object({
  kind: z.literal('staples'),
  keys: z.array(z.string()),
  is_staple: z.boolean(),
});

const paidPriceSchema = z.object({
  kind: z.literal('price'),
  key: z.string(),
  country: z.string(),
  /** In the country's currency; `null` goes back to the country's price. */
  per_kilogram: quantitySchema.nullable(),
});

/** One thing that one person did to the list. */
export const entryContentSchema = z.discriminatedUnion('kind', [
  purchaseSchema,
  clearingSchema,
  typedItemSchema,
  staplesSchema,
  paidPriceSchema,
]);

export const listEntrySchema = z.object({
  user_id: z.string(),
  /** Server-clock milliseconds. */
  updated_at: z.number().finite(),
  content: entryContentSchema,
});

/** A week's entries concern its generated items. Those with no `week_start` outlive a week. */
export const entryScopeSchema = z.object({
  owner_id: z.string(),
  week_start: z.string().nullable(),
});

export type Purchase = z.infer<typeof purchaseSchema>;
export type PaidPrice = z.infer<typeof paidPriceSchema>;
export type TypedItem = z.infer<typeof typedItemSchema>;
export type EntryContent = z.infer<typeof entryContentSchema>;
export type ListEntry = z.infer<typeof listEntrySchema>;
export type EntryScope = z.infer<typeof entryScopeSchema>;

export const getEntryCollectionPath = ({ owner_id, week_start }: EntryScope): string =>
  week_start
    ? `plans/${getPlanId(owner_id, week_start)}/purchases`
    : `households/${owner_id}/entries`;

/** An entry wholly replaces an earlier one with the same key. */
export const getEntryKey = (content: EntryContent): string => {
  switch (content.kind) {
    case 'purchase':
      return `${content.item_id}_bought_${Object.keys(content.quantities).join('')}`;
    case 'clearing':
      return `${content.item_id}_cleared_${[...content.days].sort().join('')}`;
    case 'typed_item':
      return content.item_id;
    case 'price':
      return `price_${content.country}_${content.key}`;
    case 'staples':
      return `staples_${hashText(content.keys.join())}`;
  }
};

export const getEntryId = ({ user_id, content }: Omit<ListEntry, 'updated_at'>): string =>
  `${user_id}_${getEntryKey(content)}`;
