import { editableRecipeSchema, listChangedFields, recipeDraftSchema } from '@calebasse/core/editor';
import { z } from 'zod/v3';
import type { ScopedStorage } from '../offline/storage';

const workSchema = z.object({
  /** The stored recipe that the edits started from. Its revision is 0 for a new recipe. */
  base: editableRecipeSchema,
  draft: recipeDraftSchema,
});

export type Work = z.infer<typeof workSchema>;

const getStorageKey = (recipeId: string | undefined): string =>
  recipeId ? `editor/recipes/${recipeId}` : 'editor/new-recipe';

const getWorkKey = ({ base }: Work): string =>
  getStorageKey(base.revision > 0 ? base.id : undefined);

export const hasChanges = ({ base, draft }: Work): boolean =>
  listChangedFields(base, draft).length > 0;

/** Without `recipeId`, reads the new recipe that was never saved. */
export const readUnsavedWork = (
  storage: ScopedStorage,
  recipeId: string | undefined,
): Promise<Work | undefined> => storage.readValue(getStorageKey(recipeId), workSchema);

export const removeUnsavedWork = (storage: ScopedStorage, work: Work): Promise<void> =>
  storage.removeItem(getWorkKey(work));

export const storeUnsavedWork = (storage: ScopedStorage, work: Work): Promise<void> =>
  hasChanges(work) ? storage.writeValue(getWorkKey(work), work) : removeUnsavedWork(storage, work);
