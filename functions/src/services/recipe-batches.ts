import { type StoredRecipe, splitIntoBatches } from '@calebasse/core/editor';
import { readDictionary } from '../storage/catalogue-index';
import { runTransaction } from '../storage/firebase';
import { readEditableRecipes, writeRecipeChanges } from '../storage/recipes';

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
  const dictionary = await readDictionary();
  for (const batch of splitIntoBatches(inputs)) {
    const batchChanges = await runTransaction(async (transaction) => {
      const storedRecipes = await readEditableRecipes(
        batch.map(({ id }) => id),
        transaction,
      );
      const changes = batch.flatMap((input) => {
        const previous = storedRecipes.get(input.id);
        const next = getNextVersion(input, previous);
        return next ? { previous, next } : [];
      });
      await writeRecipeChanges(transaction, changes, dictionary);
      return changes;
    });
    changedIds.push(...batchChanges.map(({ next }) => next.recipe.id));
  }
  return changedIds;
};
