import type { RecipeContent } from '../schemas/recipe';

/** Keeps the lines and steps that make the starch, or all the others. */
export const selectPart = <Content extends Pick<RecipeContent, 'ingredients' | 'steps'>>(
  recipe: Content,
  part: 'starch' | 'dish',
): Content => {
  const isInPart = ({ for_starch = false }): boolean => for_starch === (part === 'starch');
  return {
    ...recipe,
    ingredients: recipe.ingredients.filter(isInPart),
    steps: recipe.steps.filter(isInPart),
  };
};
