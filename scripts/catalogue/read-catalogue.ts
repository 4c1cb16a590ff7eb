import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createDictionary,
  type Dictionary,
  describeIssues,
  type Family,
  familySchema,
  ingredientSchema,
  type RecipeContent,
} from '@calebasse/core';
import {
  inheritFromComponents,
  listOmittedFacts,
  parseRecipeFile,
} from '@calebasse/core/catalogue';
import { CORE_SCHEMA, load } from 'js-yaml';
import { z } from 'zod/v3';

const CATALOGUE_DIRECTORY = path.join(import.meta.dirname, '../../catalogue');

export interface FileError {
  /** Relative to `catalogue/`. */
  filePath: string;
  message: string;
}

export interface CatalogueFiles {
  dictionary: Dictionary;
  recipes: RecipeContent[];
  /** Files that omit a required fact or fail to parse. The latter are absent from the other fields. */
  errors: FileError[];
}

export const getRecipePath = (id: string): string =>
  path.join('recipes', id.slice(0, 2).toUpperCase(), `${id.slice(3)}.yaml`);

export const readYaml = (filePath: string): Record<string, object> =>
  load(readFileSync(path.join(CATALOGUE_DIRECTORY, filePath), 'utf8'), {
    schema: CORE_SCHEMA,
  }) as Record<string, object>;

const describeError = (error: unknown): string =>
  error instanceof z.ZodError ? describeIssues(error) : String(error);

/** Parses every `<directory>/<group>/<name>.yaml`, appending failures to `errors`. */
export const parseDirectory = <Entry>(
  directory: string,
  parseEntry: (group: string, name: string, data: object) => Entry,
  errors: FileError[],
): Entry[] =>
  readdirSync(path.join(CATALOGUE_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.yaml'))
    .sort()
    .flatMap((relativePath) => {
      const filePath = path.join(directory, relativePath);
      const { dir, name } = path.parse(relativePath);
      try {
        return [parseEntry(dir, name, readYaml(filePath))];
      } catch (error) {
        errors.push({ filePath, message: describeError(error) });
        return [];
      }
    });

const readFamilies = (): Family[] =>
  Object.entries(readYaml('families.yaml')).map(([key, data]) =>
    familySchema.parse({ ...data, key }),
  );

export const readDictionary = (errors: FileError[] = []): Dictionary => {
  const ingredients = parseDirectory(
    'ingredients',
    (category, key, data) => ingredientSchema.parse({ ...data, key, category }),
    errors,
  );
  return createDictionary({
    ingredients: inheritFromComponents(ingredients),
    families: readFamilies(),
  });
};

const readRecipes = (errors: FileError[]): RecipeContent[] =>
  parseDirectory(
    'recipes',
    (country, slug, data) => {
      const recipe = parseRecipeFile(country, slug, data);
      for (const field of listOmittedFacts(data)) {
        errors.push({ filePath: getRecipePath(recipe.id), message: `${field} missing_value` });
      }
      return recipe;
    },
    errors,
  );

export const readCatalogue = (): CatalogueFiles => {
  const errors: FileError[] = [];
  const dictionary = readDictionary(errors);
  return { dictionary, recipes: readRecipes(errors), errors };
};
