import once from 'lodash/once.js';
import type { DictionaryData, Family, Ingredient } from './schemas/dictionary';
import { toMatchKey } from './text';

export interface Dictionary extends DictionaryData {
  ingredientsByKey: ReadonlyMap<string, Ingredient>;
  /** Keyed by `toMatchKey` of every name, plural, alias and local name. */
  ingredientsByName: ReadonlyMap<string, Ingredient>;
  familiesByName: ReadonlyMap<string, Family>;
}

type NamedEntry = Pick<Ingredient, 'name' | 'plural' | 'aliases'> &
  Partial<Pick<Ingredient, 'local_names'>>;

export const listEntryNames = ({ name, plural, aliases, local_names }: NamedEntry): string[] => [
  name.fr,
  name.en,
  ...(plural ? [plural.fr, plural.en] : []),
  ...aliases,
  ...Object.values(local_names ?? {}),
];

const indexByName = <Entry extends NamedEntry>(entries: Entry[]): Map<string, Entry> => {
  const index = new Map<string, Entry>();
  for (const entry of entries) {
    for (const name of listEntryNames(entry)) index.set(toMatchKey(name), entry);
  }
  index.delete('');
  return index;
};

export const createDictionary = ({ ingredients, families }: DictionaryData): Dictionary => {
  // Normalising thousands of names is the costly part, and the app can start without it.
  const getIngredientsByName = once(() => indexByName(ingredients));
  const getFamiliesByName = once(() => indexByName(families));
  return {
    ingredients,
    families,
    ingredientsByKey: new Map(ingredients.map((ingredient) => [ingredient.key, ingredient])),
    get ingredientsByName() {
      return getIngredientsByName();
    },
    get familiesByName() {
      return getFamiliesByName();
    },
  };
};

export const getIngredient = (dictionary: Dictionary, key: string): Ingredient => {
  const ingredient = dictionary.ingredientsByKey.get(key);
  if (!ingredient) throw new Error(`Ingredient key "${key}" is not in the dictionary`);
  return ingredient;
};

export const isFamilyMember = (ingredient: Ingredient, family: Family): boolean =>
  ingredient.families.includes(family.key) ||
  ingredient.contains.some((tag) => family.tags.includes(tag));
