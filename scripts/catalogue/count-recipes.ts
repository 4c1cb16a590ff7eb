import type { DietTag, Recipe } from '@calebasse/core';
import { isMainMeal } from '@calebasse/core/catalogue';

const lacksTags = (recipe: Recipe, tags: DietTag[]): boolean =>
  !recipe.diet_tags.some((tag) => tags.includes(tag));

export const countRecipes = (recipes: Recipe[]): Record<string, number> => {
  const meals = recipes.filter(isMainMeal);
  const breakfasts = recipes.filter(({ meal_slots }) => meal_slots.includes('breakfast'));
  const fitsAllFlags = (recipe: Recipe): boolean =>
    recipe.is_light && lacksTags(recipe, ['meat', 'fish', 'shellfish', 'peanut', 'tree_nut']);
  return {
    recipes: recipes.length,
    breakfasts: breakfasts.length,
    lunches_or_dinners: meals.length,
    quick_dinners: meals.filter(
      ({ meal_slots, total_minutes, advance }) =>
        meal_slots.includes('dinner') && total_minutes <= 30 && !advance,
    ).length,
    vegetarian_meals: meals.filter((meal) => lacksTags(meal, ['meat', 'fish', 'shellfish'])).length,
    light_meals: meals.filter(({ is_light }) => is_light).length,
    all_flags_meals: meals.filter(fitsAllFlags).length,
    all_flags_breakfasts: breakfasts.filter(fitsAllFlags).length,
  };
};
