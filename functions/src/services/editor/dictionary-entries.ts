import {
  createDictionary,
  DICTIONARY_PART_ID,
  decodeDictionary,
  type Ingredient,
} from '@calebasse/core';
import { checkIngredient, type IngredientFailure } from '@calebasse/core/catalogue';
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

    const existing = dictionary.ingredientsByKey.get(ingredient.key);
    if (existing) {
      const isRetry = isEqual(existing, ingredient);
      return isRetry ? [] : [{ code: 'duplicate_name', value: existing.name.en }];
    }
    const failures = checkIngredient(ingredient, dictionary);
    if (failures.length === 0) {
      const ingredients = [...data.ingredients, ingredient];
      writeIndexPart(transaction, DICTIONARY_PART_ID, part, { ...data, ingredients });
    }
    return failures;
  });
};
