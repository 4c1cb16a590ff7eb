import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { normalizeDraft, type RecipeDraft } from '@calebasse/core/editor';
import { SAMPLES_DIRECTORY } from '../../dev/stack/recipe-source';
import { createRecipeContent } from './fixtures';

/** A search word that no other recipe holds. */
export const createUniqueWord = (): string => `z${randomUUID().slice(0, 8)}`;

/** A draft that passes every check. It has no meal slot, so no other test's menu picks it. */
export const createDraft = (changes: Partial<RecipeDraft> = {}): RecipeDraft => {
  const word = createUniqueWord();
  const title = { fr: `Essai ${word}`, en: `Trial ${word}` };
  return normalizeDraft({
    ...createRecipeContent({ meals: [], title }, `test-${word}`),
    ...changes,
  });
};

export const readSample = (fileName: string): string =>
  readFileSync(path.join(SAMPLES_DIRECTORY, fileName), 'utf8');
