import {
  createDictionary,
  DICTIONARY_PART_ID,
  decodeDictionary,
  type Ingredient,
  replaceEntries,
} from '@calebasse/core';
import {
  checkIngredient,
  type IngredientFailure,
  inheritFromComponents,
} from '@calebasse/core/catalogue';
import { HttpsError } from 'firebase-functions/https';
import isEqual from 'lodash/isEqual.js';
import { readIndexPart, writeIndexPart } from '../../storage/catalogue-index';
import { runTransaction } from '../../storage/firebase';

/** Every phone downloads the dictionary, which is one document. */
const MAX_ENTRY_LENGTH = 4000;

/** Returns the failed checks; the entry is added only when there is none. */
export const addDictionaryEntry = (ingredient: Ingredient): Promise<IngredientFailure[]> => {
  if (JSON.stringify(ingredient).length > MAX_ENTRY_LENGTH) {
    throw new HttpsError('invalid-argument', `ingredient exceeds ${MAX_ENTRY_LENGTH} characters`);
  }
  return runTransaction(async (transaction): Promise<IngredientFailure[]> => {
    const part = await readIndexPart(transaction, DICTIONARY_PART_ID);
    const data = part ? decodeDictionary(part) : { ingredients: [], families: [] };
    const dictionary = createDictionary(data);
    const entry = inheritFromComponents([...data.ingredients, ingredient]).at(-1) ?? ingredient;

    const existing = dictionary.ingredientsByKey.get(ingredient.key);
    if (existing) {
      const isRetry = isEqual(existing, entry);
      return isRetry ? [] : [{ code: 'duplicate_name', value: existing.name.en }];
    }
    const failures = checkIngredient(entry, dictionary);
    if (failures.length === 0) {
      const nextData = replaceEntries(part, { ingredients: [entry] });
      writeIndexPart(transaction, DICTIONARY_PART_ID, part, nextData);
    }
    return failures;
  });
};
