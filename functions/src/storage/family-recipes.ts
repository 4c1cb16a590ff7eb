import {
  type Recipe,
  type RecipeCard,
  recipeCardSchema,
  recipeSchema,
  toRecipeCard,
} from '@calebasse/core';
import {
  type DocumentReference,
  FieldPath,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';
import { getCollection, readDocuments } from './firebase';

export interface StoredFamilyRecipe {
  authorId: string;
  /** `null` once deleted. The card stays, for the weeks that still name the dish. */
  recipe: Recipe | null;
  card: RecipeCard;
}

const getRecipeReference = (id: string): DocumentReference =>
  getCollection('family_recipes').doc(id);

/** Missing and unreadable recipes are absent from the result. */
export const readFamilyRecipes = async (
  ids: string[],
  transaction?: Transaction,
): Promise<StoredFamilyRecipe[]> => {
  const snapshots = await readDocuments(ids.map(getRecipeReference), transaction);
  return snapshots.flatMap((snapshot) => {
    const recipe = recipeSchema.safeParse(JSON.parse(snapshot.get('json') ?? 'null')).data ?? null;
    const card = recipe
      ? toRecipeCard(recipe)
      : recipeCardSchema.safeParse(snapshot.get('last_card')).data;
    return card ? { authorId: snapshot.get('user_id'), recipe, card } : [];
  });
};

/** Deleted recipes included. */
export const queryFamilyRecipeIds = async (userId: string): Promise<string[]> => {
  const { docs } = await getCollection('family_recipes')
    .where('user_id', '==', userId)
    .select()
    .get();
  return docs.map(({ id }) => id);
};

/** Writes the recipe together with its entry in the author's profile. */
export const writeFamilyRecipe = (
  transaction: Transaction,
  { authorId, recipe, card }: StoredFamilyRecipe,
): void => {
  transaction.set(getRecipeReference(card.id), {
    user_id: authorId,
    ...(recipe ? { json: JSON.stringify(recipe) } : { last_card: card }),
    updated_at: FieldValue.serverTimestamp(),
  });
  transaction.update(
    getCollection('profiles').doc(authorId),
    new FieldPath('recipe_revisions', card.id),
    recipe?.revision ?? FieldValue.delete(),
  );
};
