import type { Dictionary } from '../dictionary';
import type { Restrictions } from '../diet';
import { findNamedFoods } from '../dislikes';
import { isIngredientAllowed } from '../substitutes';
import type { ListRow } from './list-rows';

/** A row that the dictionary does not know breaks the diet if its words name a food that must. */
export const breaksDiet = (
  { key, name }: Pick<ListRow, 'key' | 'name'>,
  restrictions: Restrictions,
  dictionary: Dictionary,
): boolean => {
  const ingredient = dictionary.ingredientsByKey.get(key ?? '');
  const foods = ingredient
    ? [[ingredient]]
    : findNamedFoods(name.fr, dictionary).map((food) => food.ingredients);
  return foods.some(
    (candidates) =>
      candidates.length > 0 &&
      !candidates.some((candidate) => isIngredientAllowed(candidate, restrictions)),
  );
};
