import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import sum from 'lodash/sum.js';
import { getPurchaseQuantity, QUANTITY_TOLERANCE, removeFloatError } from '../quantities';
import { getSlotId, SLOT_POSITIONS } from '../schemas/plan';
import { type Mark, type ShoppingItem, UNCHECKED_MARK } from '../schemas/shopping-item';
import { createMark } from './list-view';

/** Keyed by day number, so its entries run from Monday to Sunday. */
type DayQuantities = Record<string, number>;

const sumQuantities = (quantities: DayQuantities): number =>
  removeFloatError(sum(Object.values(quantities)));

const filterDays = (quantities: DayQuantities, isKept: (day: number) => boolean): DayQuantities =>
  Object.fromEntries(Object.entries(quantities).filter(([day]) => isKept(Number(day))));

const getNeededByDay = ({ uses }: ShoppingItem): DayQuantities => {
  const needed: DayQuantities = {};
  for (const position of SLOT_POSITIONS) {
    const quantity = uses[getSlotId(position)];
    if (quantity !== undefined) needed[position.day] = (needed[position.day] ?? 0) + quantity;
  }
  return needed;
};

/** A tick made on the whole week covers the earliest days first. */
const getTickedByDay = (item: ShoppingItem): DayQuantities => {
  if (!item.checked) return {};
  if (item.checked_by_day) return pickBy(item.checked_by_day, (quantity) => quantity !== null);
  const bought: DayQuantities = {};
  let remaining = item.checked_quantity ?? Number.POSITIVE_INFINITY;
  for (const [day, needed] of Object.entries(getNeededByDay(item))) {
    bought[day] = Math.min(needed, remaining);
    remaining -= bought[day];
  }
  return bought;
};

/** A cabbage bought for Monday's half also covers Tuesday's, unless Tuesday was unticked. */
const getBoughtByDay = (item: ShoppingItem): DayQuantities => {
  const bought = getTickedByDay(item);
  const quantity = sumQuantities(bought);
  let surplus = getPurchaseQuantity({ quantity, unit: item.unit }) - quantity;
  for (const [day, needed] of Object.entries(getNeededByDay(item))) {
    const isCovered = surplus > 0 && needed <= surplus + QUANTITY_TOLERANCE;
    if (!isCovered || day in bought) continue;
    if (item.checked_by_day?.[day] !== null) bought[day] = needed;
    surplus -= needed;
  }
  return bought;
};

/**
 * Returns the item as someone who shops only for `days` sees it, or `null` if those days do not
 * need it. Monday's onions, once ticked, leave Tuesday's still to buy.
 */
export const narrowItemToDays = (
  item: ShoppingItem,
  days: readonly number[],
): ShoppingItem | null => {
  if (days.length === 0 || item.manual) return item;
  const needed = filterDays(getNeededByDay(item), (day) => days.includes(day));
  if (Object.keys(needed).length === 0) return null;
  if (item.quantity === null) return item;
  const bought = filterDays(getBoughtByDay(item), (day) => days.includes(day));
  return {
    ...item,
    quantity: sumQuantities(needed) || null,
    checked: Object.keys(bought).length > 0,
    checked_quantity: sumQuantities(bought),
  };
};

/** `item` is the whole week's item. An empty `days` means the whole week. */
export const createMarkForDays = (
  item: ShoppingItem,
  days: readonly number[],
  checked: boolean,
): Mark => {
  if (days.length === 0 || item.quantity === null) return createMark(item, checked);
  const needed = filterDays(getNeededByDay(item), (day) => days.includes(day));
  const bought = {
    ...filterDays(getTickedByDay(item), (day) => !days.includes(day)),
    ...(checked ? needed : {}),
  };
  if (Object.keys(bought).length === 0) return UNCHECKED_MARK;
  return {
    checked: true,
    cleared: false,
    checked_quantity: sumQuantities(bought),
    checked_by_day: { ...item.checked_by_day, ...mapValues(needed, () => null), ...bought },
  };
};
