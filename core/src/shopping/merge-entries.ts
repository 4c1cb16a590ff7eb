import sortBy from 'lodash/sortBy.js';
import {
  getEntryId,
  getEntryKey,
  type ListEntry,
  type PaidPrice,
  type TypedItem,
} from '../schemas/list-entry';

/** By day number. */
export type DayQuantities = Record<number, number | null>;

export interface ItemPurchases {
  quantities: DayQuantities;
  clearedDays: Record<number, boolean>;
  /** The time of the latest tick or untick. */
  tickedAt: number;
}

/** What a household has done to its list. */
export interface ListRecord {
  purchasesByItemId: Map<string, ItemPurchases>;
  typedItemsById: Map<string, TypedItem>;
  stapleKeys: Set<string>;
  /** The latest for each food and country. */
  paidPrices: Map<string, PaidPrice & { paidAt: number }>;
}

export const NO_PURCHASES: ItemPurchases = { quantities: {}, clearedDays: {}, tickedAt: 0 };

const setDaysCleared = (
  purchases: ItemPurchases,
  days: (number | string)[],
  isCleared: boolean,
): ItemPurchases => ({
  ...purchases,
  clearedDays: {
    ...purchases.clearedDays,
    ...Object.fromEntries(days.map((day) => [day, isCleared])),
  },
});

const applyEntry = (record: ListRecord, { content, updated_at }: ListEntry): void => {
  const { purchasesByItemId, typedItemsById, stapleKeys } = record;
  const getPurchases = (itemId: string): ItemPurchases =>
    purchasesByItemId.get(itemId) ?? NO_PURCHASES;

  switch (content.kind) {
    case 'purchase': {
      const previous = getPurchases(content.item_id);
      purchasesByItemId.set(content.item_id, {
        ...setDaysCleared(previous, Object.keys(content.quantities), false),
        quantities: { ...previous.quantities, ...content.quantities },
        tickedAt: updated_at,
      });
      return;
    }
    case 'clearing':
      purchasesByItemId.set(
        content.item_id,
        setDaysCleared(getPurchases(content.item_id), content.days, content.cleared),
      );
      return;
    case 'typed_item':
      // Typing an item again asks for it again.
      purchasesByItemId.delete(content.item_id);
      if (content.removed) typedItemsById.delete(content.item_id);
      else typedItemsById.set(content.item_id, content);
      return;
    case 'price':
      record.paidPrices.set(getEntryKey(content), { ...content, paidAt: updated_at });
      return;
    case 'staples':
      for (const key of content.keys) {
        if (content.is_staple) stapleKeys.add(key);
        else stapleKeys.delete(key);
      }
  }
};

/**
 * Replays everyone's entries in time order, so a later tick or untick wins only for the item and
 * days that it names. The id breaks ties, so that every phone agrees.
 */
export const mergeEntries = (entries: readonly ListEntry[]): ListRecord => {
  const record: ListRecord = {
    purchasesByItemId: new Map(),
    typedItemsById: new Map(),
    stapleKeys: new Set(),
    paidPrices: new Map(),
  };
  for (const entry of sortBy(entries, 'updated_at', getEntryId)) applyEntry(record, entry);
  return record;
};
