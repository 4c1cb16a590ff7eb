import { randomUUID } from 'node:crypto';
import type { RecipeStatus } from '@calebasse/core';
import { deriveRecipe } from '@calebasse/core/catalogue';
import { updateRecipes } from '../../functions/src/services/recipe-batches';
import { readCatalogue } from '../../functions/src/storage/catalogue-index';
import { createRecipeContent } from './fixtures';

/** Stores a recipe with no meal slot, so that no other test's random menu picks it. */
export const storeRecipe = async (fileFields: object = {}, status: RecipeStatus = 'verified') => {
  const slug = `test-${randomUUID().slice(0, 8)}`;
  const content = createRecipeContent({ meals: [], ...fileFields }, slug);
  const recipe = deriveRecipe(content, (await readCatalogue()).dictionary, { status, revision: 1 });
  await updateRecipes([recipe], () => ({ recipe, editedBy: null }));
  return recipe;
};

export const changeRecipe = (id: string, changes: object) =>
  updateRecipes([{ id }], (_input, previous) => {
    if (!previous) throw new Error(`Recipe "${id}" does not exist`);
    return {
      ...previous,
      recipe: { ...previous.recipe, ...changes, revision: previous.recipe.revision + 1 },
    };
  });
