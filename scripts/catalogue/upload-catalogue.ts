import {
  createDictionary,
  DICTIONARY_PART_ID,
  type Dictionary,
  type DictionaryData,
  decodeDictionary,
  type RecipeContent,
} from '@calebasse/core';
import { deriveRecipe } from '@calebasse/core/catalogue';
import { deriveEditableRecipe } from '@calebasse/core/editor';
import isEqual from 'lodash/isEqual.js';
import unionBy from 'lodash/unionBy.js';
import { updateRecipes } from '../../functions/src/services/recipe-batches';
import { readIndexPart, writeIndexPart } from '../../functions/src/storage/catalogue-index';
import { runTransaction } from '../../functions/src/storage/firebase';
import { queryEditedIds } from '../../functions/src/storage/recipe-queries';

/** Entries that exist only in Firestore were added by editors, and are kept. */
const uploadDictionary = ({ ingredients, families }: DictionaryData): Promise<Dictionary> =>
  runTransaction(async (transaction) => {
    const storedPart = await readIndexPart(transaction, DICTIONARY_PART_ID);
    const storedIngredients = storedPart ? decodeDictionary(storedPart).ingredients : [];
    const data = { ingredients: unionBy(ingredients, storedIngredients, 'key'), families };
    writeIndexPart(transaction, DICTIONARY_PART_ID, storedPart, data);
    return createDictionary(data);
  });

/**
 * Creates missing recipes with `status` and updates those that no editor has touched. A recipe
 * that an editor added, or whose content or status an editor changed, keeps its content; only its
 * derived fields follow the dictionary. Returns the ids that were written.
 */
export const uploadCatalogue = async (
  files: { dictionary: DictionaryData; recipes: RecipeContent[] },
  status: 'draft' | 'verified',
): Promise<string[]> => {
  const dictionary = await uploadDictionary(files.dictionary);
  const contentsById = new Map(files.recipes.map((content) => [content.id, content]));
  const ids = new Set([...contentsById.keys(), ...(await queryEditedIds())]);
  const inputs = [...ids].map((id) => ({ id, fileContent: contentsById.get(id) }));

  return updateRecipes(inputs, ({ fileContent }, previous) => {
    if (!previous) {
      if (!fileContent) return null;
      const recipe = deriveRecipe(fileContent, dictionary, { status, revision: 1 });
      return { recipe, editedBy: null };
    }
    const stored = previous.recipe;
    const isEditorOwned = previous.editedBy !== null || stored.status !== status;
    const content = isEditorOwned || !fileContent ? stored : fileContent;
    const state = { status: stored.status, revision: stored.revision };
    const recipe = deriveEditableRecipe(content, dictionary, state);
    if (isEqual(recipe, stored)) return null;
    return { ...previous, recipe: { ...recipe, revision: stored.revision + 1 } };
  });
};
