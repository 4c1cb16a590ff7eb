import { type Dictionary, getIngredient } from './dictionary';
import type { IngredientLine, RecipeContent } from './schemas/recipe';
import { convertQuantity, getGramsPerUnit } from './units';

export interface Nutrition {
  kcal: number;
  protein: number;
  fat: number;
  carbohydrate: number;
}

const NUTRIENTS = ['kcal', 'protein', 'fat', 'carbohydrate'] as const;

/** The share of a deep-frying bath that is counted as absorbed by the food. */
const FRYING_OIL_ABSORPTION = 0.12;

export const canWeighLine = (
  { key, quantity, unit }: IngredientLine,
  dictionary: Dictionary,
): boolean => {
  const ingredient = dictionary.ingredientsByKey.get(key);
  return (
    ingredient !== undefined &&
    (quantity === null || getGramsPerUnit(ingredient, unit) !== undefined)
  );
};

export const getEatenGrams = (line: IngredientLine, dictionary: Dictionary): number => {
  if (line.quantity === null) return 0;
  const ingredient = getIngredient(dictionary, line.key);
  const grams = convertQuantity(ingredient, line.quantity, line.unit, 'g');
  return grams * ingredient.edible * (line.for_frying ? FRYING_OIL_ABSORPTION : 1);
};

export const estimateNutritionPerServing = (
  recipe: Pick<RecipeContent, 'ingredients' | 'base_servings'>,
  dictionary: Dictionary,
): Nutrition => {
  const nutrition: Nutrition = { kcal: 0, protein: 0, fat: 0, carbohydrate: 0 };
  for (const line of recipe.ingredients) {
    const gramsPerServing = getEatenGrams(line, dictionary) / recipe.base_servings;
    const { nutrients } = getIngredient(dictionary, line.key);
    for (const nutrient of NUTRIENTS) {
      nutrition[nutrient] += (nutrients[nutrient] * gramsPerServing) / 100;
    }
  }
  return nutrition;
};
