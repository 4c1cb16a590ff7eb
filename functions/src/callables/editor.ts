import type { CallableRequest, CallableResults } from '@calebasse/core';
import type { EditorCallableResults } from '@calebasse/core/editor';
import type { CallableOptions } from 'firebase-functions/https';
import { readRecipePage, readRecipeRecord } from '../services/editor/browse-recipes';
import { addDictionaryEntry } from '../services/editor/dictionary-entries';
import { findDuplicates } from '../services/editor/duplicates';
import { assertEditor } from '../services/editor/editor-access';
import { createExport } from '../services/editor/export-recipes';
import { importDrafts } from '../services/editor/import-recipes';
import { applyStatusAction, saveDraft } from '../services/editor/revise-recipes';
import { type Callable, defineCallable } from './define-callable';

/** A request may hold thousands of recipes in memory. */
const FILE_OPTIONS: CallableOptions = { memory: '1GiB', timeoutSeconds: 540, concurrency: 2 };

const defineEditorCallable = <Name extends keyof EditorCallableResults>(
  name: Name,
  handler: (request: CallableRequest<Name>, userId: string) => Promise<CallableResults[Name]>,
  options?: CallableOptions,
): Callable<Name> =>
  defineCallable(
    name,
    async (request, { userId }) => {
      await assertEditor(userId);
      return handler(request, userId);
    },
    options,
  );

export const listRecipes = defineEditorCallable('listRecipes', readRecipePage);

export const getRecipe = defineEditorCallable('getRecipe', ({ recipe_id }) =>
  readRecipeRecord(recipe_id),
);

export const saveRecipe = defineEditorCallable('saveRecipe', (request, userId) =>
  saveDraft(userId, request),
);

export const changeRecipeStatus = defineEditorCallable('changeRecipeStatus', (request, userId) =>
  applyStatusAction(userId, request),
);

export const findDuplicateRecipes = defineEditorCallable('findDuplicateRecipes', async (recipe) => {
  const duplicatesById = await findDuplicates([{ ...recipe, steps: [] }]);
  return { duplicates: duplicatesById.get(recipe.id) ?? [] };
});

export const addIngredient = defineEditorCallable('addIngredient', async ({ ingredient }) => ({
  failures: await addDictionaryEntry(ingredient),
}));

export const importRecipes = defineEditorCallable(
  'importRecipes',
  (request, userId) => importDrafts(userId, request),
  FILE_OPTIONS,
);

export const exportRecipes = defineEditorCallable(
  'exportRecipes',
  async (request) => ({ content: await createExport(request) }),
  FILE_OPTIONS,
);
