import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import sumBy from 'lodash/sumBy.js';
import { type CalendarDate, DAYS } from '../calendar';
import type { Dictionary } from '../dictionary';
import { removeFloatError } from '../quantities';
import { type EntryContent, MAX_ENTRY_QUANTITY } from '../schemas/list-entry';
import type { ShoppingItem } from '../schemas/shopping-item';
import { findLocalName } from './market-names';
import { type ItemPurchases, type ListRecord, NO_PURCHASES } from './merge-entries';
import {
  type Coverage,
  createTick,
  createUntick,
  getCoverage,
  getDayQuantities,
  sumDays,
  TYPED_ITEM_DAY,
} from './purchases';
import { getSaleAmount, type SaleAmount } from './sale-amount';
import { listTypedItems } from './typed-items';

/** An item, narrowed to the days that are shown. */
interface RowPart extends Coverage {
  item: ShoppingItem;
  purchases: ItemPurchases;
  shownDays: readonly number[];
  neededDays: number[];
}

/** One food on the list: what the menu needs of it, and what was typed. */
export interface ListRow
  extends Pick<ShoppingItem, 'id' | 'key' | 'name' | 'plural' | 'unit' | 'category' | 'manual'> {
  /** What sellers call it where the household shops, if that is not its usual name. */
  localName?: string;
  status: 'to_buy' | 'partly_bought' | 'bought';
  /** The exact sum for the shown days; `null` for "to taste". */
  quantity: number | null;
  /** What is left to ask for or, once bought, the whole amount. */
  sale: SaleAmount | null;
  /** What is never asked for by amount, such as a jar of spice, is bought once for the whole week. */
  isBoughtOnce: boolean;
  isCleared: boolean;
  isStaple: boolean;
  parts: RowPart[];
}

export interface ShoppingList {
  weekStart: CalendarDate;
  today: CalendarDate;
  /** Where the household shops. */
  country?: string;
  /** What the menu needs. */
  items: readonly ShoppingItem[];
  weekRecord: ListRecord;
  householdRecord: ListRecord;
  dictionary: Dictionary;
}

const getPurchases = ({ id, manual }: ShoppingItem, list: ShoppingList): ItemPurchases =>
  (manual ? list.householdRecord : list.weekRecord).purchasesByItemId.get(id) ?? NO_PURCHASES;

const createPart = (item: ShoppingItem, list: ShoppingList, days: readonly number[]): RowPart => {
  const purchases = getPurchases(item, list);
  const shownDays = item.manual ? [TYPED_ITEM_DAY] : days;
  const quantities = getDayQuantities(item);
  const neededDays = shownDays.filter((day) => day in quantities);
  return { item, purchases, shownDays, neededDays, ...getCoverage(item, purchases.quantities) };
};

const getStatus = (parts: RowPart[]): ListRow['status'] => {
  if (parts.every(({ missing, neededDays }) => sumDays(missing, neededDays) === 0)) return 'bought';
  const isStarted = parts.some(({ covered, neededDays }) => sumDays(covered, neededDays) > 0);
  return isStarted ? 'partly_bought' : 'to_buy';
};

/** Leaves out the days that need the item only "to taste". */
const sumMissingQuantity = ({ item, missing, neededDays }: RowPart): number => {
  const quantities = getDayQuantities(item);
  return sumDays(
    missing,
    neededDays.filter((day) => quantities[day]),
  );
};

const createRow = (item: ShoppingItem, parts: RowPart[], list: ShoppingList): ListRow => {
  const { id, key, name, plural, unit, category, manual } = item;
  const status = getStatus(parts);
  const ingredient = list.dictionary.ingredientsByKey.get(key ?? '');
  const getSale = (neededQuantity: number): SaleAmount | null =>
    manual || neededQuantity === 0
      ? null
      : getSaleAmount({ quantity: neededQuantity, unit }, ingredient);
  const sumQuantity = (getDays: (part: RowPart) => readonly number[]): number =>
    sumBy(parts, (part) => sumDays(getDayQuantities(part.item), getDays(part)));
  const quantity = sumQuantity(({ neededDays }) => neededDays);
  return {
    id,
    key,
    name,
    plural,
    unit,
    category,
    manual,
    status,
    parts,
    localName: ingredient && !manual ? findLocalName(ingredient, list.country ?? '') : undefined,
    // A typed item's own text holds its amount.
    quantity: manual ? null : removeFloatError(quantity) || null,
    sale: getSale(status === 'bought' ? quantity : sumBy(parts, sumMissingQuantity)),
    // Rice "to taste" has no amount yet, but a dish that is planned later may give it one.
    isBoughtOnce: getSale(sumQuantity(() => DAYS) || 1) === null,
    isCleared:
      status === 'bought' &&
      parts.every((part) => part.neededDays.every((day) => part.purchases.clearedDays[day])),
    isStaple:
      list.householdRecord.stapleKeys.has(key ?? '') && !parts.some((part) => part.item.manual),
  };
};

/** A tick changes one row, so the others are reused. */
const lastRows = new WeakMap<ShoppingItem, { inputs: unknown[]; row: ListRow }>();

/** The list of someone who shops for `days`. A typed food joins the menu's row for that food. */
export const listRows = (list: ShoppingList, days: readonly number[] = DAYS): ListRow[] => {
  const menuItems = list.items.filter((item) =>
    Object.keys(getDayQuantities(item)).some((day) => days.includes(Number(day))),
  );
  const getRowId = ({ id, key, unit, manual }: ShoppingItem): string => {
    if (!manual || key === null) return id;
    return menuItems.find((item) => item.key === key && item.unit === unit)?.id ?? id;
  };
  return Object.values(groupBy([...menuItems, ...listTypedItems(list)], getRowId)).flatMap(
    (items) => {
      const [item] = items;
      if (!item) return [];
      const isStaple = list.householdRecord.stapleKeys.has(item.key ?? '');
      const inputs = [
        items,
        items.map((part) => getPurchases(part, list)),
        days,
        isStaple,
        list.country,
      ];
      const last = lastRows.get(item);
      if (last && isEqual(last.inputs, inputs)) return last.row;
      const row = createRow(
        item,
        items.map((part) => createPart(part, list, days)),
        list,
      );
      lastRows.set(item, { inputs, row });
      return row;
    },
  );
};

/** An entry's content, and whether it belongs to the week or outlives it. */
export interface ListChange {
  content: EntryContent;
  isWeekly: boolean;
  /** The spec's `checked` for the item after a tick or an untick. */
  checked?: boolean;
}

/** A tap buys whatever the row still lacks, and unticks a row that lacks nothing. */
export const toggleRow = ({ status, sale, isBoughtOnce, parts }: ListRow): ListChange[] => {
  const isTick = status !== 'bought';
  const soldQuantity = isBoughtOnce ? MAX_ENTRY_QUANTITY : (sale?.itemQuantity ?? 0);
  const surplus = soldQuantity - sumBy(parts, sumMissingQuantity);
  return parts.map((part) => {
    const { item, purchases, shownDays } = part;
    const days = isBoughtOnce && !item.manual ? DAYS : shownDays;
    const content = isTick
      ? createTick(item, purchases.quantities, days, sumMissingQuantity(part) + surplus)
      : createUntick(item, purchases.quantities, days);
    const checked = sumDays({ ...purchases.quantities, ...content.quantities }, DAYS) > 0;
    return { content, isWeekly: !item.manual, checked };
  });
};

export const setRowCleared = ({ parts }: ListRow, cleared: boolean): ListChange[] =>
  parts.map(({ item, shownDays }) => ({
    content: { kind: 'clearing', item_id: item.id, days: [...shownDays], cleared },
    isWeekly: !item.manual,
  }));

export const setStaples = (keys: string[], is_staple: boolean): ListChange => ({
  content: { kind: 'staples', keys, is_staple },
  isWeekly: false,
});
