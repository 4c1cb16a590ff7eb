import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { getPurchaseQuantity, removeFloatError } from '../quantities';
import { CATEGORIES, type Category, type Locale } from '../schemas/common';
import type { Plan } from '../schemas/plan';
import {
  type Mark,
  type ShoppingItem,
  shoppingItemSchema,
  UNCHECKED_MARK,
} from '../schemas/shopping-item';
import { localizeText, normalizeText } from '../text';

export interface ItemGroup {
  category: Category;
  items: ShoppingItem[];
}

/** A listener that resumes from a cursor misses deletions; the plan names the items that remain. */
export const selectCurrentItems = (items: ShoppingItem[], plan: Plan): ShoppingItem[] =>
  items.filter(({ id, manual }) => manual || id in plan.item_hashes);

export const createManualItem = (uniqueId: string, text: string): ShoppingItem =>
  shoppingItemSchema.parse({
    id: `manual_${uniqueId}`,
    name: { fr: text, en: text },
    category: 'other',
    manual: true,
  });

/** Returns how much more to buy of a checked item whose quantity has grown since; else 0. */
export const getShortfall = ({
  checked,
  checked_quantity,
  quantity,
  unit,
}: ShoppingItem): number => {
  if (!checked || quantity === null || checked_quantity === null) return 0;
  const needed = getPurchaseQuantity({ quantity, unit });
  const bought = getPurchaseQuantity({ quantity: checked_quantity, unit });
  return Math.max(0, removeFloatError(needed - bought));
};

export const isBought = (item: ShoppingItem): boolean => item.checked && getShortfall(item) === 0;

/** A cleared item comes back when the menu needs more of it. */
export const isItemVisible = (item: ShoppingItem): boolean => !(item.cleared && isBought(item));

export const createMark = (item: ShoppingItem, checked: boolean): Mark =>
  checked ? { checked, checked_quantity: item.quantity, cleared: false } : UNCHECKED_MARK;

/** Groups the visible items by category, alphabetically, with the bought ones last. */
export const groupItems = (items: ShoppingItem[], locale: Locale): ItemGroup[] => {
  const sortedItems = sortBy(items.filter(isItemVisible), isBought, ({ name }) =>
    normalizeText(localizeText(name, locale)),
  );
  const itemsByCategory = groupBy(sortedItems, 'category');
  return CATEGORIES.flatMap((category) => {
    const groupedItems = itemsByCategory[category];
    return groupedItems ? { category, items: groupedItems } : [];
  });
};
