import {
  type CallableRequest,
  isFamilyRecipeId,
  MAX_FAMILY_RECIPE_COUNT,
  type Recipe,
  type RecipeCard,
  toRecipeCard,
} from '@calebasse/core';
import { deriveFamilyRecipe, listInvalidFields } from '@calebasse/core/family-recipe';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import isEqual from 'lodash/isEqual.js';
import { readDictionary } from '../../storage/catalogue-index';
import {
  readFamilyRecipes,
  type StoredFamilyRecipe,
  writeFamilyRecipe,
} from '../../storage/family-recipes';
import { runTransaction } from '../../storage/firebase';
import { readHouseholdId, readProfile } from '../../storage/profiles';
import { readFamilyCards } from '../../storage/recipe-summaries';
import { readHousehold } from './household-profile';
import { refreshHousehold } from './membership';

const readOwnRecipe = async (
  transaction: Transaction,
  userId: string,
  id: string,
): Promise<StoredFamilyRecipe | undefined> => {
  if (!isFamilyRecipeId(id))
    throw new HttpsError('invalid-argument', `"${id}" is not the id of a family recipe`);
  const [stored] = await readFamilyRecipes([id], transaction);
  if (stored && stored.authorId !== userId)
    throw new HttpsError('permission-denied', `Recipe "${id}" is not the caller's`);
  return stored;
};

const shareChange = async (userId: string): Promise<void> => {
  const ownerId = await readHouseholdId(userId);
  if (ownerId) await refreshHousehold(ownerId);
};

/** Compared as JSON, which is how a recipe is stored. */
const hasSameContent = (stored: Recipe, recipe: Recipe): boolean =>
  isEqual(stored, JSON.parse(JSON.stringify({ ...recipe, revision: stored.revision })));

export const saveFamilyRecipe = async (
  userId: string,
  { draft, base_revision }: CallableRequest<'saveFamilyRecipe'>,
): Promise<Recipe> => {
  const dictionary = await readDictionary();
  const content = deriveFamilyRecipe(draft, dictionary, 1);
  if (!content)
    throw new HttpsError(
      'invalid-argument',
      `draft has invalid fields: ${listInvalidFields(draft, dictionary).join(', ')}`,
    );

  const savedRecipe = await runTransaction(async (transaction) => {
    const { recipe_revisions } = await readProfile(userId, transaction);
    const stored = await readOwnRecipe(transaction, userId, draft.id);
    // Tested before the revision, so that a retried request is not reported as a conflict.
    if (stored?.recipe && hasSameContent(stored.recipe, content)) return stored.recipe;
    if (base_revision !== null && base_revision !== stored?.recipe?.revision)
      throw new HttpsError(
        'aborted',
        `Recipe "${draft.id}" is no longer at revision ${base_revision}`,
      );
    if (!stored?.recipe && Object.keys(recipe_revisions).length >= MAX_FAMILY_RECIPE_COUNT)
      throw new HttpsError(
        'out-of-range',
        `A cook has at most ${MAX_FAMILY_RECIPE_COUNT} family recipes`,
      );
    const recipe = { ...content, revision: (stored?.card.revision ?? 0) + 1 };
    writeFamilyRecipe(transaction, { authorId: userId, recipe, card: toRecipeCard(recipe) });
    return recipe;
  });
  await shareChange(userId);
  return savedRecipe;
};

export const deleteFamilyRecipe = async (userId: string, id: string): Promise<void> => {
  await runTransaction(async (transaction) => {
    const stored = await readOwnRecipe(transaction, userId, id);
    if (stored) writeFamilyRecipe(transaction, { ...stored, recipe: null });
  });
  await shareChange(userId);
};

/** Returns the cards of those of `recipeIds` that belong to the caller's household. */
export const listFamilyCards = async (
  userId: string,
  recipeIds: string[],
): Promise<RecipeCard[]> => {
  const { members } = await readHousehold(userId);
  const requestedIds = new Set(recipeIds);
  return (await readFamilyCards(members)).filter(({ id }) => requestedIds.has(id));
};
