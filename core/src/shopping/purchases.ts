import sumBy from 'lodash/sumBy.js';
import { DAYS } from '../calendar';
import { QUANTITY_TOLERANCE, removeFloatError } from '../quantities';
import { MAX_ENTRY_QUANTITY, type Purchase } from '../schemas/list-entry';
import type { ShoppingItem } from '../schemas/shopping-item';
import type { DayQuantities } from './merge-entries';

/** "To taste" counts as a need so small that any surplus covers it. */
const TRACE_QUANTITY = 1e-4;

/** A typed item belongs to no day; its need and its purchase are recorded under this one. */
export const TYPED_ITEM_DAY = 0;

export const sumDays = (quantities: DayQuantities, days: readonly number[]): number =>
  removeFloatError(sumBy(days, (day) => quantities[day] ?? 0));

/** The days that need the item, with 0 for "to taste". */
export const getDayQuantities = ({ uses, manual, quantity }: ShoppingItem): DayQuantities => {
  if (manual) return { [TYPED_ITEM_DAY]: quantity ?? 0 };
  const quantities: DayQuantities = {};
  for (const [slotId, slotQuantity] of Object.entries(uses)) {
    const day = Number.parseInt(slotId, 10);
    quantities[day] = (quantities[day] ?? 0) + slotQuantity;
  }
  return quantities;
};

export interface Coverage {
  covered: DayQuantities;
  missing: DayQuantities;
}

/** What was bought covers the days that it was bought for, then the earliest remaining needs. */
export const getCoverage = (item: ShoppingItem, bought: DayQuantities): Coverage => {
  const quantities = getDayQuantities(item);
  const getNeed = (day: number): number =>
    day in quantities ? quantities[day] || TRACE_QUANTITY : 0;
  const coverage: Coverage = { covered: {}, missing: {} };
  let surplus = sumBy(DAYS, (day) => Math.max(0, (bought[day] ?? 0) - getNeed(day)));
  for (const day of DAYS) {
    const shortfall = Math.max(0, getNeed(day) - (bought[day] ?? 0));
    const missing = shortfall - surplus > QUANTITY_TOLERANCE ? shortfall - surplus : 0;
    surplus = Math.max(0, surplus - shortfall);
    coverage.missing[day] = missing;
    coverage.covered[day] =
      getNeed(day) - missing > QUANTITY_TOLERANCE ? getNeed(day) - missing : 0;
  }
  return coverage;
};

/** Buys what `days` still lack. `soldQuantity` is what the seller hands over, which may be more. */
export const createTick = (
  item: ShoppingItem,
  bought: DayQuantities,
  days: readonly number[],
  soldQuantity: number,
): Purchase => {
  const { missing } = getCoverage(item, bought);
  const quantities: DayQuantities = {};
  let surplus = Math.max(0, soldQuantity - sumDays(missing, days));
  for (const day of [...days].sort().reverse()) {
    const addedQuantity = missing[day] ? missing[day] + surplus : 0;
    if (addedQuantity > 0) surplus = 0;
    const quantity = removeFloatError((bought[day] ?? 0) + addedQuantity);
    if (quantity > 0) quantities[day] = Math.min(quantity, MAX_ENTRY_QUANTITY);
  }
  return { kind: 'purchase', item_id: item.id, quantities };
};

export const createUntick = (
  item: ShoppingItem,
  bought: DayQuantities,
  days: readonly number[],
): Purchase => {
  const quantities: DayQuantities = Object.fromEntries(days.map((day) => [day, null]));
  const { covered } = getCoverage(item, { ...bought, ...quantities });
  if (sumDays(covered, days) > 0) {
    // Another day's surplus would cover these days again, so the other days keep only what they use.
    for (const day of DAYS) {
      if (!days.includes(day) && (bought[day] || covered[day]))
        quantities[day] = covered[day] || null;
    }
  }
  return { kind: 'purchase', item_id: item.id, quantities };
};
