import { type ComparableRecipe, findNearCopies, listTitleKeys } from '@calebasse/core/catalogue';
import type { Duplicate } from '@calebasse/core/editor';
import { queryByTitleKeys } from '../../storage/recipe-queries';

const MAX_DUPLICATES_PER_RECIPE = 3;

/**
 * Compares each recipe with the stored ones by title, and with those before it in `recipes` by
 * title and steps. Returns the likely duplicates by recipe id.
 */
export const findDuplicates = async (
  recipes: ComparableRecipe[],
): Promise<Map<string, Duplicate[]>> => {
  const duplicatesById = new Map<string, Duplicate[]>(recipes.map(({ id }) => [id, []]));
  const storedRecipes = (await queryByTitleKeys(recipes.flatMap(listTitleKeys)))
    .filter(({ id }) => !duplicatesById.has(id))
    .map((summary): ComparableRecipe => ({ ...summary, steps: [] }));
  const candidates = [...storedRecipes, ...recipes];
  const titlesById = new Map(candidates.map(({ id, title }) => [id, title]));

  for (const { firstId, secondId, reason } of findNearCopies(candidates)) {
    const duplicates = duplicatesById.get(secondId);
    const title = titlesById.get(firstId);
    if (!duplicates || !title || duplicates.length >= MAX_DUPLICATES_PER_RECIPE) continue;
    if (!duplicates.some(({ id }) => id === firstId))
      duplicates.push({ id: firstId, title, reason });
  }
  return duplicatesById;
};
