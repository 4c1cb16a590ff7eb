import uniqBy from 'lodash/uniqBy.js';
import { getIngredient } from '../../dictionary';
import { listIdentifyingWords } from '../../ingredient-words';
import { LOCALES, type Locale } from '../../schemas/common';
import type { RecipeContent } from '../../schemas/recipe';
import { splitWords, stemWord } from '../../text';
import { listInstructions } from '../instructions/clauses';
import { listFoodMentions, listUnlistedTags } from '../instructions/food-mentions';
import { selectPart } from '../starch-part';
import type { CheckFailure, RecipeCheck } from './failure';
import { listFieldTexts } from './field-texts';

const collectStems = (recipe: RecipeContent, locale: Locale): Set<string> =>
  new Set(splitWords(listInstructions(recipe, locale).join(' ')).map(stemWord));

/** A line outside the starch part must still be used once that part is removed. */
export const checkIngredientsAreUsed: RecipeCheck = (recipe, dictionary) =>
  LOCALES.flatMap((locale) => {
    const allStems = collectStems(recipe, locale);
    const dishStems = collectStems(selectPart(recipe, 'dish'), locale);
    return recipe.ingredients.flatMap(({ key, for_starch }, index): CheckFailure[] => {
      const ingredient = getIngredient(dictionary, key);
      if (!ingredient.shopped) return [];
      const words = listIdentifyingWords(ingredient, dictionary);
      const isUsed = words.some((word) => allStems.has(word));
      if (isUsed && (for_starch || words.some((word) => dishStems.has(word)))) return [];
      const code = isUsed ? 'used_only_for_starch' : 'unused_ingredient';
      return [{ code, field: `ingredients.${index}`, values: { key, locale } }];
    });
  });

export const checkAllergensAreListed: RecipeCheck = (recipe, dictionary) => {
  const ingredients = recipe.ingredients.map(({ key }) => getIngredient(dictionary, key));
  const fieldTexts = listFieldTexts(recipe);
  const failures = LOCALES.flatMap((locale) => {
    const texts = fieldTexts.map(({ text }) => text[locale]);
    const mentions = listFoodMentions(texts, locale, dictionary);
    return fieldTexts.flatMap(({ field }, index) =>
      (mentions[index] ?? []).flatMap((mention): CheckFailure[] => {
        const [tag] = listUnlistedTags(mention, ingredients);
        if (!tag) return [];
        return [{ code: 'unlisted_allergen', field, values: { word: mention.word, tag } }];
      }),
    );
  });
  return uniqBy(failures, ({ field, values }) => `${field} ${values.word}`);
};
