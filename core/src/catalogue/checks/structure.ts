import { roundQuantity } from '../../quantities';
import { type DishType, LOCALES, type LocalizedText, type Meal } from '../../schemas/common';
import type { DishArt } from '../../schemas/dish-art';
import { getGramsPerUnit } from '../../units';
import type { CheckFailure, RecipeCheck } from './failure';

const MIN_STEP_COUNT = 2;
const SOUP_TITLE_PATTERN = /\bsoups?\b/i;

const ALLOWED_MEALS: Record<DishType, Meal[]> = {
  main: ['breakfast', 'lunch', 'dinner'],
  soup: ['breakfast', 'lunch', 'dinner'],
  breakfast: ['breakfast', 'lunch', 'dinner'],
  snack: ['breakfast'],
  dessert: ['breakfast'],
  starter: [],
  side: [],
  drink: [],
};

export const checkLanguages: RecipeCheck = (recipe) => {
  const textsByField = new Map<string, LocalizedText | undefined>([
    ['title', recipe.title],
    ['summary', recipe.summary],
    ['advance', recipe.advance?.text],
    ['starch_part.dish_title', recipe.starch_part?.dish_title],
    ...recipe.ingredients.map((line, index) => [`ingredients.${index}`, line.note] as const),
    ...recipe.steps.map((step, index) => [`steps.${index}`, step.text] as const),
  ]);
  return [...textsByField].flatMap(([field, text]) =>
    LOCALES.filter((locale) => text?.[locale].trim() === '').map(
      (locale): CheckFailure => ({ code: 'missing_language', field, values: { locale } }),
    ),
  );
};

export const checkIngredientLines: RecipeCheck = (recipe, dictionary) =>
  recipe.ingredients.flatMap(({ key, quantity, unit }, index): CheckFailure[] => {
    const field = `ingredients.${index}`;
    const ingredient = dictionary.ingredientsByKey.get(key);
    if (!ingredient) return [{ code: 'unknown_ingredient', field, values: { key } }];
    if (quantity !== null && getGramsPerUnit(ingredient, unit) === undefined) {
      return [{ code: 'unknown_unit', field, values: { key, unit } }];
    }
    return [];
  });

/** Display rounds to two significant figures, so 125 g would show as 130 g even unscaled. */
export const checkPrecision: RecipeCheck = (recipe) =>
  recipe.ingredients.flatMap(({ key, quantity }, index): CheckFailure[] =>
    quantity === null || roundQuantity(quantity) === quantity
      ? []
      : [{ code: 'too_precise', field: `ingredients.${index}`, values: { key, quantity } }],
  );

export const checkMealSlots: RecipeCheck = ({ meal_slots, dish_type }) =>
  meal_slots
    .filter((meal) => !ALLOWED_MEALS[dish_type].includes(meal))
    .map((meal) => ({ code: 'wrong_meal_slot', field: 'meal_slots', values: { meal, dish_type } }));

export const checkSoupType: RecipeCheck = ({ title, dish_type }) =>
  SOUP_TITLE_PATTERN.test(title.en) && dish_type !== 'soup'
    ? [{ code: 'soup_of_other_type', field: 'dish_type', values: {} }]
    : [];

export const checkStepCount: RecipeCheck = ({ steps }) =>
  steps.length >= MIN_STEP_COUNT
    ? []
    : [{ code: 'too_few_steps', field: 'steps', values: { min: MIN_STEP_COUNT } }];

const hasFood = ({ plating, base, sauce, toppings }: DishArt): boolean =>
  plating === 'pile' ? toppings.length > 0 : Boolean(base ?? sauce);

export const checkArt: RecipeCheck = ({ art }) =>
  hasFood(art) ? [] : [{ code: 'incomplete_art', field: 'art', values: { plating: art.plating } }];
