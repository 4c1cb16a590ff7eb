import { getShardId } from '@calebasse/core';
import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import { runTransaction } from '../storage/firebase';
import { readRecipes, type StoredRecipe, writeRecipeChanges } from '../storage/recipes';

/** Keeps a commit, subcollections included, well under Firestore's request size limit. */
const RECIPES_PER_TRANSACTION = 130;

/**
 * Applies `getNextVersion` to each recipe in transactions that touch as few shards as possible.
 * It returns `null` to leave a recipe unchanged, and may run again when a transaction is retried.
 * Returns the ids that changed.
 */
export const updateRecipes = async <Input extends { id: string }>(
  inputs: Input[],
  getNextVersion: (input: Input, previous: StoredRecipe | undefined) => StoredRecipe | null,
): Promise<string[]> => {
  const changedIds: string[] = [];
  for (const batch of chunk(
    sortBy(inputs, ({ id }) => getShardId(id)),
    RECIPES_PER_TRANSACTION,
  )) {
    const batchChanges = await runTransaction(async (transaction) => {
      const storedRecipes = await readRecipes(
        batch.map(({ id }) => id),
        transaction,
      );
      const changes = batch.flatMap((input) => {
        const previous = storedRecipes.get(input.id);
        const next = getNextVersion(input, previous);
        return next ? { previous, next } : [];
      });
      await writeRecipeChanges(transaction, changes);
      return changes;
    });
    changedIds.push(...batchChanges.map(({ next }) => next.recipe.id));
  }
  return changedIds;
};
