import minBy from 'lodash/minBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { getIngredient } from '../../dictionary';
import { listIdentifyingWords } from '../../ingredient-words';
import { type DietTag, LOCALES, type Locale } from '../../schemas/common';
import type { Ingredient } from '../../schemas/dictionary';
import type { RecipeContent } from '../../schemas/recipe';
import { splitWords, stemWord } from '../../text';
import { listInstructions } from '../instructions/clauses';
import { type FoodMention, listFoodMentions } from '../instructions/food-mentions';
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

/** Takes the reading of the mention that needs the fewest tags: "the meat" need not be pork. */
const findUnlistedTag = (
  { namedIngredient, candidates }: FoodMention,
  listedIngredients: Ingredient[],
): DietTag | undefined => {
  if (candidates.some((candidate) => listedIngredients.includes(candidate))) return undefined;
  const taggedCandidates = candidates.filter(({ contains }) => contains.length > 0);
  // "Bread" means gluten although injera has none; "oil" does not mean peanut.
  const isUsuallyTagged = namedIngredient
    ? namedIngredient.contains.length > 0
    : taggedCandidates.length > candidates.length / 2;
  if (!isUsuallyTagged) return undefined;
  const listedTags = listedIngredients.flatMap(({ contains }) => contains);
  const unlistedTags = taggedCandidates.map(({ contains }) =>
    contains.filter((tag) => !listedTags.includes(tag)),
  );
  return minBy(unlistedTags, 'length')?.[0];
};

export const checkAllergensAreListed: RecipeCheck = (recipe, dictionary) => {
  const ingredients = recipe.ingredients.map(({ key }) => getIngredient(dictionary, key));
  const fieldTexts = listFieldTexts(recipe);
  const failures = LOCALES.flatMap((locale) => {
    const texts = fieldTexts.map(({ text }) => text[locale]);
    const mentions = listFoodMentions(texts, locale, dictionary);
    return fieldTexts.flatMap(({ field }, index) =>
      (mentions[index] ?? []).flatMap((mention): CheckFailure[] => {
        const tag = findUnlistedTag(mention, ingredients);
        if (!tag) return [];
        return [{ code: 'unlisted_allergen', field, values: { word: mention.word, tag } }];
      }),
    );
  });
  return uniqBy(failures, ({ field, values }) => `${field} ${values.word}`);
};
