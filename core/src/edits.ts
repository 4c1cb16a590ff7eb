import isEqual from 'lodash/isEqual.js';
import { z } from 'zod/v3';
import type { Favourite } from './schemas/favourite';
import {
  type EntryContent,
  type EntryScope,
  entryContentSchema,
  entryScopeSchema,
  getEntryCollectionPath,
  getEntryKey,
  type ListEntry,
} from './schemas/list-entry';

const queueFields = {
  /** Device-clock milliseconds. */
  edited_at: z.number(),
  /** The subject's latest `updated_at` as the device knew it when the edit was made. */
  last_seen_at: z.number(),
  refused: z.boolean().optional(),
};

/** A change that is applied on the phone at once and sent when there is a connection. */
export const editSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('entry'),
    scope: entryScopeSchema,
    content: entryContentSchema,
    /** The owner's edits also update the spec's item in this plan. */
    item: z.object({ plan_id: z.string(), checked: z.boolean() }).optional(),
    ...queueFields,
  }),
  z.object({
    kind: z.literal('favourite'),
    recipe_id: z.string(),
    saved: z.boolean(),
    ...queueFields,
  }),
  z.object({ kind: z.literal('note'), recipe_id: z.string(), text: z.string(), ...queueFields }),
  z.object({
    kind: z.literal('hiding'),
    recipe_id: z.string(),
    hidden: z.boolean(),
    ...queueFields,
  }),
]);

export type Edit = z.infer<typeof editSchema>;
export type EntryEdit = Extract<Edit, { kind: 'entry' }>;

/** The device's and the server's clocks, read at the same moment. */
export interface ClockReading {
  deviceMs: number;
  serverMs: number;
}

/** Two edits with the same key change the same value; only the later one needs sending. */
export const getEditKey = (edit: Edit): string =>
  edit.kind === 'entry'
    ? `${getEntryCollectionPath(edit.scope)}/${getEntryKey(edit.content)}`
    : `${edit.kind}/${edit.recipe_id}`;

/** The order of entries matters only among those with the same subject. */
export const getEntrySubject = (content: EntryContent): string =>
  'item_id' in content ? content.item_id : content.kind;

export const getEditSubject = (edit: Edit): string =>
  edit.kind === 'entry' ? getEntrySubject(edit.content) : getEditKey(edit);

/**
 * Converts an edit's time to the server's clock. The result is capped at the server's time, so that a
 * fast clock cannot block later edits, but always follows the value that the user was looking at.
 */
export const getEditTimestamp = (edit: Edit, { deviceMs, serverMs }: ClockReading): number => {
  const correctedMs = edit.edited_at + (serverMs - deviceMs);
  return Math.max(Math.min(correctedMs, serverMs), edit.last_seen_at + 1);
};

/** Returns the stored entries of `scope`, followed in time by the user's unsent ones. */
export const addUnsentEntries = (
  entries: readonly ListEntry[],
  edits: readonly Edit[],
  scope: EntryScope,
  userId: string,
): ListEntry[] => {
  const allEntries = [...entries];
  let latestTime = entries.reduce((latest, { updated_at }) => Math.max(latest, updated_at), 0);
  for (const edit of edits) {
    if (edit.kind !== 'entry' || !isEqual(edit.scope, scope)) continue;
    latestTime = Math.max(latestTime + 1, edit.edited_at);
    allEntries.push({ user_id: userId, updated_at: latestTime, content: edit.content });
  }
  return allEntries;
};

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

export const applyHidingEdits = (
  hiddenIds: readonly string[],
  edits: readonly Edit[],
): string[] => {
  const ids = new Set(hiddenIds);
  for (const { recipe_id, hidden } of edits.filter((edit) => edit.kind === 'hiding')) {
    if (hidden) ids.add(recipe_id);
    else ids.delete(recipe_id);
  }
  return [...ids];
};
