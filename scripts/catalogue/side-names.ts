import { containsPhrase, type Dictionary, type RecipeContent, toMatchKey } from '@calebasse/core';
import { listDishTexts } from '@calebasse/core/catalogue';

/** Names of starch sides that are also everyday words of a step. */
const COMMON_WORDS = ['to', 'pâte', 'boule', 'ball', 'porridge', 'mash', 'purée'];

/** Accents are kept: "tô" is a starch, and "to" is not. */
const toSpelling = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[^\p{L}\p{M}]+/gu, ' ')
    .trim();

/**
 * Finds the side's own names ("eba", "foutou") outside the recipe's starch part. `checkRecipe`
 * finds the names of its ingredients.
 */
export const findSideNames = (
  recipe: RecipeContent,
  { title, aliases }: RecipeContent,
  dictionary: Dictionary,
): { field: string; name: string }[] => {
  const keys = recipe.ingredients.map(({ key }) => key);
  const namesIngredient = (name: string): boolean =>
    keys.includes(dictionary.ingredientsByName.get(toMatchKey(name))?.key ?? '');
  const names = [...new Set([title.fr, title.en, ...aliases].map(toSpelling))].filter(
    (name) => !COMMON_WORDS.includes(name) && !namesIngredient(name),
  );
  return listDishTexts(recipe).flatMap(({ field, text }) => {
    const spelling = toSpelling(`${text.fr} ${text.en}`);
    return names.filter((name) => containsPhrase(spelling, name)).map((name) => ({ field, name }));
  });
};
