import type { CallableRequest } from '@calebasse/core';
import { writeCsv, writeCsvTemplate, writeJsonLd } from '@calebasse/core/import';
import { readDictionary } from '../../storage/catalogue-index';
import { readEditableRecipes } from '../../storage/recipes';

export const createExport = async ({
  format,
  recipe_ids,
  locale,
}: CallableRequest<'exportRecipes'>): Promise<string> => {
  if (format === 'csv_template') return writeCsvTemplate(locale);
  const [dictionary, storedRecipes] = await Promise.all([
    readDictionary(),
    readEditableRecipes(recipe_ids),
  ]);
  const recipes = [...storedRecipes.values()].map(({ recipe }) => recipe);
  const writeFile = format === 'csv' ? writeCsv : writeJsonLd;
  return writeFile(recipes, dictionary, locale);
};
