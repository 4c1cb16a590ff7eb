import type { Dictionary } from './dictionary';
import type { Restrictions } from './diet';
import type { LocalizedText } from './schemas/common';
import type { Ingredient } from './schemas/dictionary';

export const isIngredientAllowed = (ingredient: Ingredient, restrictions: Restrictions): boolean =>
  !restrictions.dislikedKeys.has(ingredient.key) &&
  !ingredient.contains.some((tag) => restrictions.excludedTags.has(tag));

export const needsMoreCooking = (substitute: Ingredient, original: Ingredient): boolean =>
  (substitute.min_cook_minutes ?? 0) > (original.min_cook_minutes ?? 0);

/** What makes a substitute safe. An entry that predates `cook_first` has no `instructions`. */
export interface Precooking {
  minutes: number;
  instructions: LocalizedText | undefined;
}

/** Returns `null` when the cooking of `original` is enough for `substitute`. */
export const getPrecooking = (substitute: Ingredient, original: Ingredient): Precooking | null =>
  needsMoreCooking(substitute, original)
    ? { minutes: substitute.min_cook_minutes ?? 0, instructions: substitute.cook_first }
    : null;

/** Returns the substitutes of `key` that fit `restrictions`, best first; none for an unknown key. */
export const listSubstitutes = (
  key: string,
  restrictions: Restrictions,
  dictionary: Dictionary,
): Ingredient[] =>
  (dictionary.ingredientsByKey.get(key)?.substitutes ?? [])
    .flatMap((substituteKey) => dictionary.ingredientsByKey.get(substituteKey) ?? [])
    .filter((substitute) => isIngredientAllowed(substitute, restrictions));
