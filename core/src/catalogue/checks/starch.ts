import { getIngredient } from '../../dictionary';
import { LOCALES } from '../../schemas/common';
import type { RecipeContent } from '../../schemas/recipe';
import { createIngredientFinder } from '../instructions/ingredient-finder';
import { selectPart } from '../starch-part';
import type { CheckFailure, RecipeCheck } from './failure';
import { type FieldText, listFieldTexts } from './field-texts';

/** The texts that a cook still reads after choosing another starch. */
export const listDishTexts = (recipe: RecipeContent): FieldText[] => [
  ...(recipe.starch_part
    ? [{ field: 'starch_part.dish_title', text: recipe.starch_part.dish_title }]
    : []),
  ...listFieldTexts(recipe).filter(({ for_starch }) => !for_starch),
];

export const checkStarchMarkers: RecipeCheck = (recipe, dictionary) => {
  const starch = selectPart(recipe, 'starch');
  const dish = selectPart(recipe, 'dish');
  const field = 'starch_part';
  if (!recipe.starch_part) {
    const hasMarkers = starch.ingredients.length + starch.steps.length > 0;
    return hasMarkers ? [{ code: 'markers_without_starch', field, values: {} }] : [];
  }
  const isSplit =
    starch.ingredients.some(({ key }) => getIngredient(dictionary, key).starch) &&
    [starch.steps, dish.ingredients, dish.steps].every((rows) => rows.length > 0);
  return isSplit ? [] : [{ code: 'starch_without_markers', field, values: {} }];
};

export const checkStarchIsSeparable: RecipeCheck = (recipe, dictionary) => {
  const ingredients = recipe.ingredients.map(({ key }) => getIngredient(dictionary, key));
  const dishKeys = selectPart(recipe, 'dish').ingredients.map(({ key }) => key);
  const starchKeys = ingredients
    .filter(({ key, starch }) => starch && !dishKeys.includes(key))
    .map(({ key }) => key);
  if (starchKeys.length === 0) return [];

  return LOCALES.flatMap((locale) => {
    const findIngredients = createIngredientFinder(ingredients, locale, dictionary);
    return listDishTexts(recipe).flatMap(({ field, text }): CheckFailure[] => {
      const key = findIngredients(text[locale]).find((keys) =>
        keys.every((candidate) => starchKeys.includes(candidate)),
      )?.[0];
      return key ? [{ code: 'starch_named', field, values: { key, locale } }] : [];
    });
  });
};
