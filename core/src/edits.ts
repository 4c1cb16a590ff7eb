import { z } from 'zod/v3';
import type { Favourite } from './schemas/favourite';
import {
  itemContentSchema,
  type Mark,
  markSchema,
  type ShoppingItem,
} from './schemas/shopping-item';
import { overlayMarks } from './shopping/overlay-marks';

const timingFields = {
  /** Device-clock milliseconds. */
  edited_at: z.number(),
  /** The target's `updated_at` as the device knew it when the edit was made. */
  last_seen_at: z.number(),
};

/** A change that is applied on the phone at once and sent when there is a connection. */
export const editSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('mark'),
    plan_id: z.string(),
    item_id: z.string(),
    mark: markSchema,
    /** Present for a manual item, so that the first edit to arrive creates it. */
    manual_content: itemContentSchema.optional(),
    ...timingFields,
  }),
  z.object({
    kind: z.literal('favourite'),
    recipe_id: z.string(),
    saved: z.boolean(),
    ...timingFields,
  }),
  z.object({ kind: z.literal('note'), recipe_id: z.string(), text: z.string(), ...timingFields }),
]);

export type Edit = z.infer<typeof editSchema>;

/** The device's and the server's clocks, read at the same moment. */
export interface ClockReading {
  deviceMs: number;
  serverMs: number;
}

export const createMarkEdit = (
  planId: string,
  item: ShoppingItem,
  mark: Mark,
  deviceMs: number,
): Edit => ({
  kind: 'mark',
  plan_id: planId,
  item_id: item.id,
  mark,
  ...(item.manual && { manual_content: itemContentSchema.parse(item) }),
  edited_at: deviceMs,
  last_seen_at: item.updated_at,
});

/** Two edits with the same key change the same document; only the later one needs sending. */
export const getEditKey = (edit: Edit): string =>
  edit.kind === 'mark' ? `mark/${edit.plan_id}/${edit.item_id}` : `${edit.kind}/${edit.recipe_id}`;

/**
 * Converts an edit's time to the server's clock. The result is never in the server's future, so a
 * fast clock cannot block later edits, and always follows the value that the user was looking at.
 */
export const getEditTimestamp = (edit: Edit, { deviceMs, serverMs }: ClockReading): number => {
  const correctedMs = edit.edited_at + (serverMs - deviceMs);
  return Math.max(Math.min(correctedMs, serverMs), edit.last_seen_at + 1);
};

/** Overlays the unsent edits of one plan. */
export const applyMarkEdits = (
  items: readonly ShoppingItem[],
  edits: readonly Edit[],
  planId: string,
): ShoppingItem[] =>
  overlayMarks(
    items,
    edits.filter((edit) => edit.kind === 'mark').filter(({ plan_id }) => plan_id === planId),
  );

/** Returns the saved recipe ids with the unsent edits applied, the most recent first. */
export const listFavouriteIds = (
  favourites: readonly Favourite[],
  edits: readonly Edit[],
): string[] => {
  const history = [
    ...[...favourites].sort((first, second) => first.updated_at - second.updated_at),
    ...edits.filter((edit) => edit.kind === 'favourite'),
  ];
  const ids = new Set<string>();
  for (const { recipe_id, saved } of history) {
    ids.delete(recipe_id);
    if (saved) ids.add(recipe_id);
  }
  return [...ids].reverse();
};
