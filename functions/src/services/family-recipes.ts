import { type CallableRequest, isFamilyRecipeId, type Recipe } from '@calebasse/core';
import {
  deriveFamilyRecipe,
  listInvalidFields,
  MAX_FAMILY_RECIPE_COUNT,
} from '@calebasse/core/family-recipe';
import { HttpsError } from 'firebase-functions/https';
import { readCatalogue } from '../storage/catalogue-index';
import { readFamilyRecipes, writeFamilyRecipe } from '../storage/family-recipes';
import { runTransaction } from '../storage/firebase';
import { readProfile } from '../storage/profiles';
import { refreshHousehold } from './membership';

/** Stores `recipe` under the next revision and returns it, or deletes the recipe when it is `null`. */
const replaceOwnRecipe = async (
  userId: string,
  id: string,
  recipe: Recipe | null,
  baseRevision: number | null = null,
): Promise<number> => {
  if (!isFamilyRecipeId(id))
    throw new HttpsError('invalid-argument', `"${id}" is not the id of a family recipe`);
  const { household_id, revision } = await runTransaction(async (transaction) => {
    const profile = await readProfile(userId, transaction);
    const [stored] = await readFamilyRecipes([id], transaction);
    if (stored && stored.authorId !== userId)
      throw new HttpsError('permission-denied', `Recipe "${id}" is not the caller's`);
    if (baseRevision !== null && baseRevision !== stored?.recipe.revision)
      throw new HttpsError('aborted', `Recipe "${id}" is no longer at revision ${baseRevision}`);
    if (
      recipe &&
      !stored &&
      Object.keys(profile.recipe_revisions).length >= MAX_FAMILY_RECIPE_COUNT
    ) {
      throw new HttpsError(
        'resource-exhausted',
        `A cook has at most ${MAX_FAMILY_RECIPE_COUNT} family recipes`,
      );
    }
    const nextRevision = (stored?.recipe.revision ?? 0) + 1;
    writeFamilyRecipe(transaction, userId, id, recipe && { ...recipe, revision: nextRevision });
    return { household_id: profile.household_id, revision: nextRevision };
  });
  if (household_id) await refreshHousehold(household_id);
  return revision;
};

export const saveOwnRecipe = async (
  userId: string,
  { draft, base_revision }: CallableRequest<'saveFamilyRecipe'>,
): Promise<Recipe> => {
  const { dictionary } = await readCatalogue();
  const recipe = deriveFamilyRecipe(draft, dictionary, 1);
  if (!recipe)
    throw new HttpsError(
      'invalid-argument',
      `draft has invalid fields: ${listInvalidFields(draft, dictionary).join(', ')}`,
    );
  return { ...recipe, revision: await replaceOwnRecipe(userId, draft.id, recipe, base_revision) };
};

export const deleteOwnRecipe = async (userId: string, id: string): Promise<void> => {
  await replaceOwnRecipe(userId, id, null);
};
