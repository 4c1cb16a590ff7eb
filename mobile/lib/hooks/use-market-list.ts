import {
  createMarkForDays,
  markSchema,
  narrowItemToDays,
  type ShoppingItem,
} from '@calebasse/core';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import { useCallback, useMemo, useState } from 'react';
import { useProfile } from './use-profile';
import { useMarkItems } from './use-shopping-list';

/** An item narrowed to the chosen days. Marks are made on `weekItem`. */
export type ShownItem = ShoppingItem & { weekItem: ShoppingItem };

export interface MarketList {
  /** Empty means the whole week. */
  days: number[];
  setDays: (days: number[]) => void;
  items: ShownItem[];
  pantryItems: ShownItem[];
  setChecked: (item: ShownItem, checked: boolean) => void;
  setCleared: (items: ShownItem[], cleared: boolean) => void;
}

export const useMarketList = (weekItems: ShoppingItem[]): MarketList => {
  const { pantry_keys } = useProfile();
  const markItems = useMarkItems();
  const [days, setDays] = useState<number[]>([]);

  // Memoised by item, so that a tick renders its own row and no other.
  const narrowItem = useMemo(
    () =>
      memoize((weekItem: ShoppingItem): ShownItem[] => {
        const item = narrowItemToDays(weekItem, days);
        return item ? [{ ...item, weekItem }] : [];
      }),
    [days],
  );
  const setChecked = useCallback(
    ({ weekItem }: ShownItem, checked: boolean) =>
      markItems([weekItem], () => createMarkForDays(weekItem, days, checked)),
    [markItems, days],
  );
  const setCleared = (shownItems: ShownItem[], cleared: boolean): void =>
    markItems(
      shownItems.map(({ weekItem }) => weekItem),
      (item) => markSchema.parse({ ...item, cleared }),
    );

  const [pantryItems, items] = partition(
    weekItems.flatMap(narrowItem),
    ({ key }) => key && pantry_keys.includes(key),
  );
  return { days, setDays, items, pantryItems, setChecked, setCleared };
};
