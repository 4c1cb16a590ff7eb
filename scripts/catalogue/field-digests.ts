import { readFileSync } from 'node:fs';
import path from 'node:path';
import { hashText } from '@calebasse/core';
import {
  createEmptyDraft,
  type DraftField,
  normalizeDraft,
  type RecipeDraft,
} from '@calebasse/core/editor';
import isPlainObject from 'lodash/isPlainObject.js';
import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';

/** Digests are stored by position, so a new field goes at the end. */
// biome-ignore format: a list of fields reads better as a paragraph
export const DIGESTED_FIELDS: DraftField[] = [
  'title', 'aliases', 'summary', 'country', 'dish_type', 'meal_slots', 'is_festive', 'art',
  'image_url', 'source', 'base_servings', 'total_minutes', 'advance', 'ingredients', 'steps',
  'frequency', 'occasions', 'keeps_days', 'freezes', 'pairing_ids', 'same_dish_id', 'starch_part',
];

const sortKeys = (_key: string, value: unknown): unknown =>
  isPlainObject(value) ? Object.fromEntries(sortBy(Object.entries(value as object), 0)) : value;

export const digestFields = (content: RecipeDraft): string[] => {
  // Verifying a recipe normalises it, which must not count as a change.
  const draft = normalizeDraft(content);
  return DIGESTED_FIELDS.map((field) =>
    hashText(JSON.stringify(draft[field], sortKeys)).toString(36),
  );
};

const DEFAULT_DIGESTS = digestFields(createEmptyDraft('default'));

/** A field that did not exist when `digests` were taken was stored with its default. */
export const addDefaultDigests = (digests: string[]): string[] => [
  ...digests,
  ...DEFAULT_DIGESTS.slice(digests.length),
];

/** The first release's loader stored no digests. These are of the recipes that it wrote, by id. */
export const readFirstReleaseDigests = once((): ReadonlyMap<string, string[]> => {
  const text = readFileSync(path.join(import.meta.dirname, 'first-release-digests.txt'), 'utf8');
  return new Map(
    text
      .trim()
      .split(/\r?\n/)
      .map((line) => {
        const [id = '', ...digests] = line.split(' ');
        return [id, digests];
      }),
  );
});
