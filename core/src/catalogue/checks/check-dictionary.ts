import { type Dictionary, listEntryNames } from '../../dictionary';
import type { Ingredient } from '../../schemas/dictionary';
import { toMatchKey } from '../../text';
import { getGramsPerUnit } from '../../units';

export interface IngredientFailure {
  code:
    | 'missing_language'
    | 'duplicate_name'
    | 'unknown_family'
    | 'unknown_substitute'
    | 'missing_unit_weight'
    | 'pork_without_meat';
  value: string;
}

export const checkIngredient = (
  ingredient: Ingredient,
  dictionary: Dictionary,
): IngredientFailure[] => {
  const failures: IngredientFailure[] = [];
  if (!ingredient.name.fr || !ingredient.name.en) {
    failures.push({ code: 'missing_language', value: 'name' });
  }
  for (const name of listEntryNames(ingredient)) {
    const owner = dictionary.ingredientsByName.get(toMatchKey(name));
    if (owner && owner.key !== ingredient.key) {
      failures.push({ code: 'duplicate_name', value: `${name} (${owner.key})` });
    }
  }
  for (const key of ingredient.families) {
    if (!dictionary.families.some((family) => family.key === key)) {
      failures.push({ code: 'unknown_family', value: key });
    }
  }
  for (const key of ingredient.substitutes) {
    if (!dictionary.ingredientsByKey.has(key)) {
      failures.push({ code: 'unknown_substitute', value: key });
    }
  }
  if (getGramsPerUnit(ingredient, ingredient.unit) === undefined) {
    failures.push({ code: 'missing_unit_weight', value: ingredient.unit });
  }
  if (ingredient.contains.includes('pork') && !ingredient.contains.includes('meat')) {
    failures.push({ code: 'pork_without_meat', value: ingredient.contains.join(', ') });
  }
  return failures;
};
