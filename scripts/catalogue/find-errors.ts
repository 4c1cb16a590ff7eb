import path from 'node:path';
import {
  checkIngredient,
  checkRecipe,
  findNearCopies,
  findStockSentences,
} from '@calebasse/core/catalogue';
import type { CatalogueFiles, FileError } from './read-catalogue';

const getRecipePath = (id: string): string =>
  path.join('recipes', id.slice(0, 2).toUpperCase(), `${id.slice(3)}.yaml`);

export const findCatalogueErrors = ({
  dictionary,
  recipes,
  errors,
}: CatalogueFiles): FileError[] => [
  ...errors,
  ...dictionary.ingredients.flatMap((ingredient) => {
    const filePath = path.join('ingredients', ingredient.category, `${ingredient.key}.yaml`);
    const messages = checkIngredient(ingredient, dictionary).map(
      ({ code, value }) => `${code} ${value}`,
    );
    if (dictionary.ingredientsByKey.get(ingredient.key) !== ingredient) {
      messages.push(`duplicate_key ${ingredient.key}`);
    }
    return messages.map((message) => ({ filePath, message }));
  }),
  ...recipes.flatMap((recipe) =>
    checkRecipe(recipe, dictionary).map(({ code, field, values }) => ({
      filePath: getRecipePath(recipe.id),
      message: `${field} ${code} ${JSON.stringify(values)}`,
    })),
  ),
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
