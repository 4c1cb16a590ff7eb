import intersection from 'lodash/intersection.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import { normalizeDraft, type RecipeDraft } from '../editor/draft';
import { type DraftField, listChangedFields } from '../editor/merge-drafts';
import type { StoredRecipe } from '../editor/revise-recipe';
import { hashText } from '../random';
import { getPublicSource } from '../recipe-source';
import type { ParsedRecipe } from './parse-cells';
import type { RefusalReason } from './problems';

/** `updatedFields` is empty for a new draft. */
export type ImportPlan =
  { draft: RecipeDraft; updatedFields: DraftField[] } | { reason: RefusalReason };

export const hashFields = (draft: RecipeDraft): Record<string, number> =>
  mapValues(normalizeDraft(draft), (value) => hashText(JSON.stringify(value)));

const listRowTexts = ({ ingredients, steps }: RecipeDraft): string[] => [
  ...ingredients.map(({ key, text }) => key ?? text ?? ''),
  ...steps.map(({ text }) => text.fr + text.en),
];

/**
 * Tells a corrected row from another recipe of the same title: most of its foods and steps are the
 * stored draft's. Two countries' recipes may share their foods, so they must share a step too.
 */
export const isCorrectionOf = (draft: RecipeDraft, stored: RecipeDraft): boolean => {
  const countShared = (changes: Partial<RecipeDraft>): number =>
    intersection(listRowTexts({ ...draft, ...changes }), listRowTexts(stored)).length;
  const sharesStep = stored.steps.length === 0 || countShared({ ingredients: [] }) > 0;
  return (
    (sharesStep || draft.country === stored.country) &&
    2 * countShared({}) >= Math.min(listRowTexts(draft).length, listRowTexts(stored).length)
  );
};

/** Decides what importing a row does. It never overwrites a change that was made in the console. */
export const planImport = (
  { draft, revision, notes }: Pick<ParsedRecipe, 'draft' | 'revision' | 'notes'>,
  previous: StoredRecipe | undefined,
): ImportPlan => {
  if (!previous) return { draft, updatedFields: [] };
  const stored = normalizeDraft(previous.recipe);
  const [fileHashes, storedHashes] = [hashFields(draft), hashFields(stored)];
  // What the file's author started from: this very revision, else the row as it was last imported.
  const baseHashes =
    previous.recipe.revision === (revision ?? 1) ? storedHashes : previous.importedHashes;
  const updatedFields = listChangedFields(stored, draft).filter(
    (field) =>
      fileHashes[field] !== baseHashes?.[field] &&
      (field !== 'source' || getPublicSource(draft.source)),
  );

  if (updatedFields.length === 0) return { reason: 'already_exists' };
  if (previous.recipe.status !== 'draft') return { reason: 'not_a_draft' };
  if (updatedFields.some((field) => storedHashes[field] !== baseHashes?.[field]))
    return { reason: 'edited_meanwhile' };
  // The update would replace a stored line with an unread one.
  if (updatedFields.includes('ingredients') && notes.includes('languages_differ'))
    return { reason: 'languages_differ' };
  return { draft: { ...stored, ...pick(draft, updatedFields) }, updatedFields };
};
