import { type Recipe, recipeSchema } from '@calebasse/core';
import {
  type DocumentReference,
  FieldPath,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';
import { getCollection, readDocuments } from './firebase';

const getRecipeReference = (id: string): DocumentReference =>
  getCollection('family_recipes').doc(id);

export const readFamilyRecipes = async (
  ids: string[],
  transaction?: Transaction,
): Promise<{ authorId: string; recipe: Recipe }[]> => {
  const snapshots = await readDocuments(ids.map(getRecipeReference), transaction);
  return snapshots
    .filter(({ exists }) => exists)
    .map((snapshot) => ({
      authorId: snapshot.get('user_id'),
      recipe: recipeSchema.parse(JSON.parse(snapshot.get('json'))),
    }));
};

/** Writes the recipe, or deletes it when `null`, together with its entry in the author's profile. */
export const writeFamilyRecipe = (
  transaction: Transaction,
  userId: string,
  id: string,
  recipe: Recipe | null,
): void => {
  if (recipe) {
    transaction.set(getRecipeReference(id), {
      user_id: userId,
      json: JSON.stringify(recipe),
      updated_at: FieldValue.serverTimestamp(),
    });
  } else {
    transaction.delete(getRecipeReference(id));
  }
  transaction.update(
    getCollection('profiles').doc(userId),
    new FieldPath('recipe_revisions', id),
    recipe?.revision ?? FieldValue.delete(),
  );
};
