import {
  type Edit,
  getEntryCollectionPath,
  getEntryId,
  MAX_ENTRIES_PER_MARK,
  migrateMark,
  migratePantryKeys,
  migratePlanMarks,
  parseMarkedItem,
  profileSchema,
  type Schema,
  type ScopedEntry,
  type StoredMarks,
} from '@calebasse/core';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import { z } from 'zod/v3';
import { EDIT_KEY_PREFIX, getStorageKey } from './edit-queue';
import type { LiveCache } from './live-cache';
import { getQueryStorageKey, listStoredQueryKeys } from './query-persister';
import { resources } from './resources';
import type { ScopedStorage } from './storage';

const MARK_EDIT_PREFIX = `${EDIT_KEY_PREFIX}mark/`;

const fieldsSchema = z.object({ item_id: z.string().optional() }).passthrough();
const documentsSchema = z.object({ documents: z.record(fieldsSchema) });
const planDataSchema = z.object({
  value: z.object({ removed_marks: z.record(fieldsSchema).optional() }).nullable(),
});
const markEditSchema = z.object({
  plan_id: z.string(),
  item_id: z.string(),
  mark: fieldsSchema,
  manual_content: fieldsSchema.optional(),
  edited_at: z.number(),
  last_seen_at: z.number(),
});

const readQueryData = async <Data>(
  storage: ScopedStorage,
  queryKey: string[],
  data: Schema<Data>,
): Promise<Data | undefined> => {
  const query = await storage.readValue(
    getQueryStorageKey(queryKey),
    z.object({ state: z.object({ data }) }),
  );
  return query?.state?.data;
};

const readStoredMarks = async (storage: ScopedStorage, planId: string): Promise<StoredMarks> => {
  const [items, marks, plan] = await Promise.all([
    readQueryData(storage, ['items', planId], documentsSchema),
    readQueryData(storage, ['marks', planId], documentsSchema),
    readQueryData(storage, ['plan', planId], planDataSchema),
  ]);
  return {
    items: items?.documents ?? {},
    memberMarks: Object.values(marks?.documents ?? {}),
    removedMarks: plan?.value?.removed_marks ?? {},
  };
};

const migrateMarkEdit = async (
  storage: ScopedStorage,
  userId: string,
  key: string,
): Promise<void> => {
  const markEdit = await storage.readValue(key, markEditSchema);
  if (markEdit) {
    const { plan_id, item_id, mark, manual_content, edited_at, last_seen_at } = markEdit;
    const item = parseMarkedItem(await readStoredMarks(storage, plan_id), item_id);
    const data = { ...mark, item_id, manual_content, user_id: userId, updated_at: edited_at };
    for (const [index, { scope, entry }] of migrateMark(plan_id, data, item).entries()) {
      const edit: Edit = {
        kind: 'entry',
        scope,
        content: entry.content,
        edited_at: entry.updated_at,
        last_seen_at: last_seen_at + MAX_ENTRIES_PER_MARK + index,
      };
      await storage.writeValue(getStorageKey(edit), edit);
    }
  }
  await storage.removeItem(key);
};

const cacheEntries = async (cache: LiveCache, entries: ScopedEntry[]): Promise<void> => {
  for (const group of Object.values(
    groupBy(entries, ({ scope }) => getEntryCollectionPath(scope)),
  )) {
    if (!group[0]) continue;
    const documents = keyBy(
      group.map(({ entry }) => entry),
      getEntryId,
    );
    await cache.update(resources.entries(group[0].scope), (stored) => ({
      cursor: stored?.cursor ?? 0,
      documents: { ...documents, ...stored?.documents },
    }));
  }
};

/**
 * Turns format 1's stored ticks, manual items, staples and queued marks into entries, with no
 * connection. Each old value is removed only after its entries are stored.
 */
export const migrateStorage = async (
  storage: ScopedStorage,
  cache: LiveCache,
  userId: string,
): Promise<void> => {
  const keys = await storage.listKeys();
  for (const key of keys.filter((candidate) => candidate.startsWith(MARK_EDIT_PREFIX)))
    await migrateMarkEdit(storage, userId, key);

  for (const [kind, planId = ''] of listStoredQueryKeys(keys)) {
    if (kind !== 'items') continue;
    const entries = migratePlanMarks(planId, await readStoredMarks(storage, planId));
    const profile = (await readQueryData(storage, ['profile'], z.object({ value: profileSchema })))
      ?.value;
    if (profile && profile.pantry_keys.length > 0)
      entries.push(migratePantryKeys(userId, profile.household_id ?? userId, profile.pantry_keys));
    await cacheEntries(cache, entries);
    await storage.removeItem(getQueryStorageKey(['marks', planId]));
    await storage.removeItem(getQueryStorageKey(['items', planId]));
  }
};
