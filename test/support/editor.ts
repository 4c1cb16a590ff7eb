import type { EditableRecipe, RecipeDraft, StatusAction } from '@calebasse/core/editor';
import { readEditableRecipes } from '../../functions/src/storage/recipes';
import { type Cook, createCook } from './backend';
import { createDraft } from './drafts';

export const createEditor = (profileFields: object = {}): Promise<Cook> =>
  createCook({ role: 'editor', ...profileFields });

export const saveNewRecipe = async (
  editor: Cook,
  changes: Partial<RecipeDraft> = {},
  action: StatusAction | null = null,
): Promise<EditableRecipe> => {
  const request = { recipe: createDraft(changes), base_revision: 0, action };
  return (await editor.call('saveRecipe', request)).record.recipe;
};

export const saveChanges = (editor: Cook, recipe: EditableRecipe, changes: Partial<RecipeDraft>) =>
  editor.call('saveRecipe', { recipe: { ...recipe, ...changes }, base_revision: recipe.revision });

export const readStoredRecipe = async (id: string): Promise<EditableRecipe | undefined> =>
  (await readEditableRecipes([id])).get(id)?.recipe;
