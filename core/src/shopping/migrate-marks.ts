import { z } from 'zod/v3';
import { DAYS } from '../calendar';
import { isCountableUnit, QUANTITY_TOLERANCE } from '../quantities';
import {
  type EntryContent,
  type EntryScope,
  type ListEntry,
  MAX_ENTRY_QUANTITY,
} from '../schemas/list-entry';
import { getPlanOwnerId, getPlanWeekStart } from '../schemas/plan';
import { type ShoppingItem, shoppingItemSchema } from '../schemas/shopping-item';
import { localizeText } from '../text';
import type { DayQuantities } from './merge-entries';
import { getCoverage, sumDays, TYPED_ITEM_DAY } from './purchases';

const markQuantitySchema = z.number().min(0).max(MAX_ENTRY_QUANTITY).nullable().catch(null);

/** A tick as format 1 stored it: in an item, a member's mark, `removed_marks` or a queued edit. */
const markSchema = z.object({
  user_id: z.string(),
  item_id: z.string(),
  checked: z.boolean().catch(false),
  checked_quantity: markQuantitySchema,
  checked_by_day: z
    .record(z.string().regex(/^[0-6]$/), markQuantitySchema)
    .nullable()
    .catch(null),
  cleared: z.boolean().catch(false),
  updated_at: z.number().finite().catch(0),
  manual_content: shoppingItemSchema.omit({ id: true, quantity: true }).optional(),
});

type Mark = z.infer<typeof markSchema>;

/** A mark's entries are stamped a millisecond apart. */
export const MAX_ENTRIES_PER_MARK = 3;

export interface ScopedEntry {
  scope: EntryScope;
  entry: ListEntry;
}

/** A mark replaced the whole item's state, so its purchase names every day. */
const getMarkQuantities = (mark: Mark, item: ShoppingItem | undefined): DayQuantities => {
  const quantities: DayQuantities = Object.fromEntries(DAYS.map((day) => [day, null]));
  if (!mark.checked) return quantities;
  const total = mark.checked_quantity || item?.quantity || MAX_ENTRY_QUANTITY;
  const dayQuantities = mark.checked_by_day ?? (item && getCoverage(item, { 0: total }).covered);
  for (const day of DAYS) quantities[day] = dayQuantities?.[day] || null;
  // Countable goods were bought whole.
  const soldTotal =
    item && isCountableUnit(item.unit) ? Math.ceil(total - QUANTITY_TOLERANCE) : total;
  const surplusDay = DAYS.find((day) => quantities[day]) ?? TYPED_ITEM_DAY;
  const surplus = Math.max(0, soldTotal - sumDays(quantities, DAYS));
  quantities[surplusDay] = Math.min((quantities[surplusDay] ?? 0) + surplus, MAX_ENTRY_QUANTITY);
  return quantities;
};

const listMarkContents = (
  mark: Mark,
  weekStart: string,
  item: ShoppingItem | undefined,
): EntryContent[] => {
  const { item_id, manual_content, checked, cleared } = mark;
  const contents: EntryContent[] = [];
  if (manual_content) {
    const { name, unit, category } = manual_content;
    const text = localizeText(name, 'fr');
    contents.push({
      kind: 'typed_item',
      item_id,
      text,
      key: null,
      quantity: null,
      unit,
      category,
      week_start: weekStart,
      removed: false,
    });
  }
  if (checked || (mark.updated_at > 0 && !manual_content))
    contents.push({ kind: 'purchase', item_id, quantities: getMarkQuantities(mark, item) });
  if (cleared) contents.push({ kind: 'clearing', item_id, days: [...DAYS], cleared });
  return contents;
};

/** Converts a format 1 mark to entries, in order. The phone and the server get the same ones. */
export const migrateMark = (planId: string, data: unknown, item?: ShoppingItem): ScopedEntry[] => {
  const mark = markSchema.safeParse(data).data;
  if (!mark) return [];
  const weekStart = getPlanWeekStart(planId);
  const scope = {
    owner_id: getPlanOwnerId(planId),
    week_start: mark.manual_content ? null : weekStart,
  };
  return listMarkContents(mark, weekStart, item).map((content, index) => ({
    scope,
    entry: { user_id: mark.user_id, updated_at: mark.updated_at + index, content },
  }));
};

/** A plan's documents in format 1. Items and removed marks are keyed by item id. */
export interface StoredMarks {
  items: Record<string, object>;
  memberMarks: { item_id?: string }[];
  removedMarks: Record<string, object>;
}

export const parseMarkedItem = ({ items }: StoredMarks, id = ''): ShoppingItem | undefined =>
  shoppingItemSchema.safeParse({ ...items[id], id }).data;

export const migratePlanMarks = (planId: string, stored: StoredMarks): ScopedEntry[] => {
  const ownerMarks = Object.entries({ ...stored.items, ...stored.removedMarks }).map(
    ([item_id, data]) => ({
      ...data,
      item_id,
      user_id: getPlanOwnerId(planId),
      ...('manual' in data && data.manual === true && { manual_content: data }),
    }),
  );
  return [...ownerMarks, ...stored.memberMarks].flatMap((mark) =>
    migrateMark(planId, mark, parseMarkedItem(stored, mark.item_id)),
  );
};

/** The time of 0 lets any later choice of staples win. */
export const migratePantryKeys = (
  userId: string,
  ownerId: string,
  keys: string[],
): ScopedEntry => ({
  scope: { owner_id: ownerId, week_start: null },
  entry: { user_id: userId, updated_at: 0, content: { kind: 'staples', keys, is_staple: true } },
});
