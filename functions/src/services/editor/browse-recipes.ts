import type { CallableRequest, CallableResults } from '@calebasse/core';
import type { RecipeRecord } from '@calebasse/core/editor';
import { HttpsError } from 'firebase-functions/https';
import { findUserById } from '../../storage/auth-users';
import { countRecipesByStatus, queryRecipes } from '../../storage/recipe-queries';
import { readEditableRecipes } from '../../storage/recipes';

export const readRecipePage = async ({
  page_size,
  cursor,
  ...filter
}: CallableRequest<'listRecipes'>): Promise<CallableResults['listRecipes']> => {
  // One more than the page holds, to learn whether another page follows.
  const [matches, counts] = await Promise.all([
    queryRecipes(filter, cursor ?? null, page_size + 1),
    countRecipesByStatus(filter),
  ]);
  const recipes = matches.slice(0, page_size);
  const lastId = recipes.at(-1)?.id ?? null;
  return { recipes, counts, next_cursor: matches.length > page_size ? lastId : null };
};

/** Recipes hold only uids, so that deleting an account leaves no address behind. */
const findEmail = async (userId: string | null | undefined): Promise<string | null> =>
  userId ? ((await findUserById(userId))?.email ?? null) : null;

export const readRecipeRecord = async (recipeId: string): Promise<RecipeRecord> => {
  const stored = (await readEditableRecipes([recipeId])).get(recipeId);
  if (!stored) throw new HttpsError('not-found', `recipe_id "${recipeId}" does not exist`);
  const { recipe, editedBy, verification } = stored;
  const [edited_by, verified_by] = await Promise.all([
    findEmail(editedBy),
    findEmail(verification?.userId),
  ]);
  return { recipe, edited_by, verified_by, verified_at: verification?.timeMs ?? null };
};
