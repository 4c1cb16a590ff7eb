import sumBy from 'lodash/sumBy.js';
import { getIngredient } from '../../dictionary';
import { estimateNutritionPerServing, getEatenGrams } from '../../nutrition';
import type { Ingredient } from '../../schemas/dictionary';
import type { IngredientLine } from '../../schemas/recipe';
import { isMainMeal } from '../derive';
import type { RecipeCheck } from './failure';

const HOT_CHILLI_KEYS = ['scotch_bonnet', 'bird_chilli', 'chilli_powder', 'dried_chilli'];

export const checkAmountsPerServing: RecipeCheck = (recipe, dictionary) => {
  const selectLines = (predicate: (ingredient: Ingredient) => boolean): IngredientLine[] =>
    recipe.ingredients.filter((line) => predicate(getIngredient(dictionary, line.key)));
  const sumGrams = (predicate: (ingredient: Ingredient) => boolean): number =>
    sumBy(selectLines(predicate), (line) => getEatenGrams(line, dictionary)) / recipe.base_servings;

  const { kcal } = estimateNutritionPerServing(recipe, dictionary);
  const starchLines = selectLines(({ starch }) => starch);
  const starch = estimateNutritionPerServing({ ...recipe, ingredients: starchLines }, dictionary);
  const isMeal = isMainMeal(recipe);
  const minBreakfastKcal = recipe.meal_slots.includes('breakfast') ? 140 : 0;

  const measurements = [
    { measure: 'salt_g', value: sumGrams(({ key }) => key === 'salt'), min: 0, max: 6 },
    { measure: 'oil_g', value: sumGrams(({ category }) => category === 'oils'), min: 0, max: 60 },
    {
      measure: 'chilli_g',
      value: sumGrams(({ key }) => HOT_CHILLI_KEYS.includes(key)),
      min: 0,
      max: 20,
    },
    { measure: 'starch_g', value: starch.carbohydrate, min: isMeal ? 20 : 0, max: 190 },
    {
      measure: 'energy_kcal',
      value: kcal,
      min: isMeal ? 250 : minBreakfastKcal,
      max: isMeal ? 1400 : 1000,
    },
  ];
  return measurements
    .filter(({ value, min, max }) => value < min || value > max)
    .map((measurement) => ({
      code: 'implausible_amount',
      field: 'ingredients',
      values: { ...measurement, value: Math.round(measurement.value) },
    }));
};
