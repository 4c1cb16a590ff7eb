import union from 'lodash/union.js';
import { type Dictionary, isFamilyMember, listEntryNames } from '../dictionary';
import type { Ingredient } from '../schemas/dictionary';
import { containsPhrase, toMatchKey } from '../text';

type IngredientsByKey = ReadonlyMap<string, Ingredient>;

/** Returns the keys of every component at any depth. They include its own key if it is in a cycle. */
export const listComponentKeys = (
  ingredient: Ingredient,
  ingredientsByKey: IngredientsByKey,
): string[] => {
  const keys = new Set(ingredient.components);
  // A set's iterator also visits the values that are added during the loop.
  for (const key of keys) {
    for (const componentKey of ingredientsByKey.get(key)?.components ?? []) keys.add(componentKey);
  }
  return [...keys];
};

/**
 * Gives each entry the `contains` and `families` of its components. It runs before a dictionary is
 * stored, so that a check of tags or families need not follow `components`.
 */
export const inheritFromComponents = (ingredients: Ingredient[]): Ingredient[] => {
  const ingredientsByKey = new Map(ingredients.map((ingredient) => [ingredient.key, ingredient]));
  return ingredients.map((ingredient) => {
    const components = listComponentKeys(ingredient, ingredientsByKey).flatMap(
      (key) => ingredientsByKey.get(key) ?? [],
    );
    return {
      ...ingredient,
      contains: union(ingredient.contains, ...components.map(({ contains }) => contains)),
      families: union(ingredient.families, ...components.map(({ families }) => families)),
    };
  });
};

/**
 * A generic food's name also describes its components: beef is "meat", and chicken broth is "broth".
 * A compound food's name does not: dried fish is not "shito".
 */
export const isGenericFood = (ingredient: Ingredient, dictionary: Dictionary): boolean => {
  const nameKeys = [...listEntryNames(ingredient), ...ingredient.name.en.split(' or ')].map(
    toMatchKey,
  );
  const families = nameKeys.flatMap((nameKey) => dictionary.familiesByName.get(nameKey) ?? []);
  const kinds = ingredient.components
    .flatMap((key) => dictionary.ingredientsByKey.get(key) ?? [])
    .filter(
      (component) =>
        families.some((family) => isFamilyMember(component, family)) ||
        nameKeys.some((nameKey) => containsPhrase(toMatchKey(component.name.en), nameKey)),
    );
  return kinds.length > 1 && kinds.length > ingredient.components.length / 2;
};
