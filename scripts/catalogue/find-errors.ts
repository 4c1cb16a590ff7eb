import path from 'node:path';
import type { Dictionary, Ingredient, RecipeContent } from '@calebasse/core';
import {
  checkIngredient,
  checkRecipe,
  checkRecipeLinks,
  findNearCopies,
  findStockSentences,
  isGenericFood,
  toLinkTarget,
} from '@calebasse/core/catalogue';
import { type CatalogueFiles, type FileError, getRecipePath } from './read-catalogue';
import { findSideNames } from './side-names';

const CUBE_FAMILY = 'stock_cube';

const listIngredientMessages = (ingredient: Ingredient, dictionary: Dictionary): string[] => [
  ...checkIngredient(ingredient, dictionary).map(({ code, value }) => `${code} ${value}`),
  ...(dictionary.ingredientsByKey.get(ingredient.key) === ingredient
    ? []
    : [`duplicate_key ${ingredient.key}`]),
  ...(ingredient.shopped && !ingredient.sold ? ['sold missing_value'] : []),
];

/** Such a line would rule the recipe out for diets that a precise food would fit. */
const listVagueLineMessages = ({ ingredients }: RecipeContent, dictionary: Dictionary): string[] =>
  ingredients.flatMap(({ key }, index) => {
    const ingredient = dictionary.ingredientsByKey.get(key);
    if (!ingredient) return [];
    const isCube = ingredient.families.includes(CUBE_FAMILY) && ingredient.unit === 'piece';
    if (isCube && ingredient.contains.includes('shellfish')) {
      return `ingredients.${index} shrimp_cube ${key}`;
    }
    return isGenericFood(ingredient, dictionary) ? `ingredients.${index} generic_food ${key}` : [];
  });

const findRecipeErrors = (recipes: RecipeContent[], dictionary: Dictionary): FileError[] => {
  const recipesById = new Map(recipes.map((recipe) => [recipe.id, recipe]));
  const targetsById = new Map(recipes.map((recipe) => [recipe.id, toLinkTarget(recipe)]));
  return recipes.flatMap((recipe) => {
    const side = recipesById.get(recipe.starch_part?.side_id ?? '');
    const failures = [
      ...checkRecipe(recipe, dictionary),
      ...checkRecipeLinks(recipe, targetsById, dictionary),
    ];
    return [
      ...failures.map(({ code, field, values }) => `${field} ${code} ${JSON.stringify(values)}`),
      ...(side ? findSideNames(recipe, side, dictionary) : []).map(
        ({ field, name }) => `${field} starch_named "${name}"`,
      ),
      ...listVagueLineMessages(recipe, dictionary),
    ].map((message) => ({ filePath: getRecipePath(recipe.id), message }));
  });
};

export const findCatalogueErrors = ({
  dictionary,
  recipes,
  errors,
}: CatalogueFiles): FileError[] => [
  ...errors,
  ...dictionary.ingredients.flatMap((ingredient) => {
    const filePath = path.join('ingredients', ingredient.category, `${ingredient.key}.yaml`);
    return listIngredientMessages(ingredient, dictionary).map((message) => ({ filePath, message }));
  }),
  ...findRecipeErrors(recipes, dictionary),
  ...findNearCopies(recipes).map(({ firstId, secondId, reason }) => ({
    filePath: getRecipePath(secondId),
    message: `${reason} as ${firstId}`,
  })),
  ...findStockSentences(recipes).flatMap(({ sentence, recipeIds }) =>
    recipeIds.map((id) => ({
      filePath: getRecipePath(id),
      message: `stock_sentence in ${recipeIds.length} recipes: "${sentence}"`,
    })),
  ),
];
