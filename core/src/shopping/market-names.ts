import type { LocalizedText } from '../schemas/common';
import type { Ingredient } from '../schemas/dictionary';

/** What sellers in `country` call a food, if that is not its usual name. */
export const findLocalName = ({ local_names }: Ingredient, country: string): string | undefined =>
  (local_names as Record<string, string>)[country];

export const getMarketName = (ingredient: Ingredient, country: string): LocalizedText => {
  const localName = findLocalName(ingredient, country);
  return localName ? { fr: localName, en: localName } : ingredient.name;
};
