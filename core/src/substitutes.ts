import type { Dictionary } from './dictionary';
import type { Restrictions } from './diet';
import type { Ingredient } from './schemas/dictionary';

export const isIngredientAllowed = (ingredient: Ingredient, restrictions: Restrictions): boolean =>
  !restrictions.dislikedKeys.has(ingredient.key) &&
  !ingredient.contains.some((tag) => restrictions.excludedTags.has(tag));

export const needsMoreCooking = (substitute: Ingredient, original: Ingredient): boolean =>
  (substitute.min_cook_minutes ?? 0) > (original.min_cook_minutes ?? 0);

/** Returns the substitutes of `key` that fit `restrictions`, best first; none for an unknown key. */
export const listSubstitutes = (
  key: string,
  restrictions: Restrictions,
  dictionary: Dictionary,
): Ingredient[] =>
  (dictionary.ingredientsByKey.get(key)?.substitutes ?? [])
    .flatMap((substituteKey) => dictionary.ingredientsByKey.get(substituteKey) ?? [])
    .filter((substitute) => isIngredientAllowed(substitute, restrictions));
