import type { Dictionary } from '@calebasse/core';
import { capitalize } from '../i18n/format';
import { useI18n } from '../i18n/use-i18n';

/** The returned function gives a key that is not in `dictionary` back as it is. */
export const useIngredientName = (dictionary: Dictionary): ((key: string) => string) => {
  const { localize } = useI18n();
  return (key) => {
    const ingredient = dictionary.ingredientsByKey.get(key);
    return ingredient ? capitalize(localize(ingredient.name)) : key;
  };
};
