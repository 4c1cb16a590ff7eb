import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { getPurchaseQuantity, QUANTITY_TOLERANCE, removeFloatError } from '../quantities';
import { CATEGORIES, type Category, type Locale } from '../schemas/common';
import type { Plan } from '../schemas/plan';
import { type Mark, type ShoppingItem, UNCHECKED_MARK } from '../schemas/shopping-item';
import { localizeText, normalizeText } from '../text';

export interface ItemGroup<Item> {
  category: Category;
  items: Item[];
}

/** A listener that resumes from a cursor misses deletions; the plan names the items that remain. */
export const selectCurrentItems = (items: ShoppingItem[], plan: Plan): ShoppingItem[] =>
  items.filter(({ id, manual }) => manual || id in plan.item_hashes);

/** False while a rebuilt item has not reached this copy of the list. */
export const hasCurrentItems = (itemsById: Record<string, ShoppingItem>, plan: Plan): boolean =>
  Object.entries(plan.item_hashes).every(([id, hash]) => itemsById[id]?.hash === hash);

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
  return needed - bought > QUANTITY_TOLERANCE ? removeFloatError(needed - bought) : 0;
};

export const isBought = (item: ShoppingItem): boolean => item.checked && getShortfall(item) === 0;

/** A cleared item comes back when the menu needs more of it. */
export const isItemVisible = (item: ShoppingItem): boolean => !(item.cleared && isBought(item));

export const createMark = (item: ShoppingItem, checked: boolean): Mark =>
  checked ? { ...UNCHECKED_MARK, checked, checked_quantity: item.quantity } : UNCHECKED_MARK;

/** Groups the visible items by category, alphabetically, with the bought ones last. */
export const groupItems = <Item extends ShoppingItem>(
  items: Item[],
  locale: Locale,
): ItemGroup<Item>[] => {
  const sortedItems = sortBy(items.filter(isItemVisible), isBought, ({ name }) =>
    normalizeText(localizeText(name, locale)),
  );
  const itemsByCategory = groupBy(sortedItems, 'category');
  return CATEGORIES.flatMap((category) => {
    const groupedItems = itemsByCategory[category];
    return groupedItems ? { category, items: groupedItems } : [];
  });
};
