import { type Dictionary, getIngredient } from '../dictionary';
import { estimateNutritionPerServing } from '../nutrition';
import { DIET_TAGS, type DietTag } from '../schemas/common';
import type { Recipe, RecipeContent } from '../schemas/recipe';

const LIGHT_LIMITS = {
  mainMeal: { kcal: 550, fat: 20 },
  breakfast: { kcal: 400, fat: 14 },
  other: { kcal: 200, fat: 8 },
};

export const isMainMeal = ({ meal_slots }: Pick<RecipeContent, 'meal_slots'>): boolean =>
  meal_slots.includes('lunch') || meal_slots.includes('dinner');

const getLightLimits = (recipe: RecipeContent): { kcal: number; fat: number } => {
  if (isMainMeal(recipe)) return LIGHT_LIMITS.mainMeal;
  return recipe.meal_slots.includes('breakfast') ? LIGHT_LIMITS.breakfast : LIGHT_LIMITS.other;
};

export const isLight = (recipe: RecipeContent, dictionary: Dictionary): boolean => {
  if (recipe.ingredients.some((line) => line.for_frying)) return false;
  const limits = getLightLimits(recipe);
  const { kcal, fat } = estimateNutritionPerServing(recipe, dictionary);
  return kcal <= limits.kcal && fat <= limits.fat;
};

export const deriveDietTags = (keys: string[], dictionary: Dictionary): DietTag[] => {
  const tags = new Set(keys.flatMap((key) => getIngredient(dictionary, key).contains));
  return DIET_TAGS.filter((tag) => tags.has(tag));
};

/** Adds every field that comes from the dictionary. Throws on an unknown key or unit. */
export const deriveRecipe = (
  content: RecipeContent,
  dictionary: Dictionary,
  state: Pick<Recipe, 'status' | 'revision'>,
): Recipe => ({
  ...content,
  ...state,
  is_light: isLight(content, dictionary),
  diet_tags: deriveDietTags(
    content.ingredients.map((line) => line.key),
    dictionary,
  ),
  ingredients: content.ingredients.map((line) => {
    const { name, plural, category } = getIngredient(dictionary, line.key);
    return { ...line, name, category, ...(plural && { plural }) };
  }),
});
