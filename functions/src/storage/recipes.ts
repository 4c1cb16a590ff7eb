import { getShardId, type Recipe, recipeSchema, toRecipeCard } from '@calebasse/core';
import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { readIndexPart, writeShardChanges } from './catalogue-index';
import { getCollection, readDocuments } from './firebase';

// biome-ignore format: a list of fields reads better as a paragraph
const QUERYABLE_FIELDS = [
  'title', 'country', 'dish_type', 'meal_slots', 'base_servings', 'total_minutes', 'is_light',
  'diet_tags', 'image_url', 'status', 'source', 'revision',
] as const;

export interface StoredRecipe {
  recipe: Recipe;
  /** The uid of the editor who last changed the content; `null` if only the loader has. */
  editedBy: string | null;
}

export interface RecipeChange {
  previous: StoredRecipe | undefined;
  next: StoredRecipe;
}

const getRecipeReference = (id: string): DocumentReference => getCollection('recipes').doc(id);

const parseStoredRecipe = (snapshot: DocumentSnapshot): StoredRecipe => ({
  recipe: recipeSchema.parse(JSON.parse(snapshot.get('json'))),
  editedBy: snapshot.get('edited_by'),
});

/** Missing ids are absent from the result. */
export const readRecipes = async (
  ids: string[],
  transaction?: Transaction,
): Promise<Map<string, StoredRecipe>> => {
  const snapshots = await readDocuments(ids.map(getRecipeReference), transaction);
  return new Map(
    snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => [snapshot.id, parseStoredRecipe(snapshot)]),
  );
};

const writeSubcollection = (
  transaction: Transaction,
  name: 'ingredients' | 'steps',
  { previous, next: { recipe } }: RecipeChange,
): void => {
  const previousRows = previous?.recipe[name] ?? [];
  const rows = recipe[name];
  for (let position = 0; position < Math.max(rows.length, previousRows.length); position += 1) {
    const row = rows[position];
    if (isEqual(row, previousRows[position])) continue;
    const rowId = String(position).padStart(2, '0');
    const reference = getRecipeReference(recipe.id).collection(name).doc(rowId);
    if (row) transaction.set(reference, { ...row, recipe_id: recipe.id, position });
    else transaction.delete(reference);
  }
};

const writeRecipe = (transaction: Transaction, change: RecipeChange): void => {
  const { recipe, editedBy } = change.next;
  const fields = {
    ...pick(recipe, QUERYABLE_FIELDS),
    // The whole recipe in one string: one read and few bytes for the phone.
    json: JSON.stringify(recipe),
    edited_by: editedBy,
    updated_at: FieldValue.serverTimestamp(),
    ...(!change.previous && { popularity: 0 }),
  };
  transaction.set(getRecipeReference(recipe.id), fields, { merge: true });
  writeSubcollection(transaction, 'ingredients', change);
  writeSubcollection(transaction, 'steps', change);
};

/**
 * The only way to change a recipe: the recipes, their shards and the manifest are written in the
 * same transaction. It reads the shards, so call it before any other write.
 */
export const writeRecipeChanges = async (
  transaction: Transaction,
  changes: RecipeChange[],
): Promise<void> => {
  const indexedRecipes = changes
    .filter(({ previous, next }) =>
      [previous?.recipe.status, next.recipe.status].includes('verified'),
    )
    .map(({ next }) => next.recipe);
  const shards = await Promise.all(
    Object.entries(groupBy(indexedRecipes, ({ id }) => getShardId(id))).map(
      async ([shardId, recipes]) => ({
        shardId,
        recipes,
        part: await readIndexPart(transaction, shardId),
      }),
    ),
  );
  for (const { shardId, recipes, part } of shards) {
    const cardsById = new Map(
      recipes.map((recipe) => [
        recipe.id,
        recipe.status === 'verified' ? toRecipeCard(recipe) : null,
      ]),
    );
    writeShardChanges(transaction, shardId, part, cardsById);
  }
  for (const change of changes) writeRecipe(transaction, change);
};
