import { type Dictionary, isFamilyMember } from './dictionary';
import type { LocalizedText } from './schemas/common';
import type { Ingredient } from './schemas/dictionary';
import { containsPhrase, findPhrases, normalizeText, toMatchKey } from './text';

export interface Dislike {
  /** The families or ingredients that the text names; `null` when it is matched as whole words. */
  label: LocalizedText | null;
  ingredientKeys: string[];
  matchKey: string;
}

const SEPARATOR_PATTERN = /[,;/&+\n،؛፣፤]|\s(?:et|ni|ou|and|nor|or|و|أو|او|ولا|እና)\s/i;
const LEADING_WORDS_PATTERN =
  /^((pas|sans|ni|no|without|de|du|des|d|les|le|la|l|بدون|بلا|لا|ያለ) )+/;
/** Arabic joins "and" to the next word. */
const ARABIC_AND = 'و';

/** "ail, oignon et gombo" is three dislikes. */
export const splitDislikes = (text: string): string[] =>
  text
    .split(SEPARATOR_PATTERN)
    .map((part) => part.trim())
    .filter(Boolean);

export interface NamedFood {
  name: LocalizedText;
  ingredients: Ingredient[];
}

const findNamedFood = (nameKey: string, dictionary: Dictionary): NamedFood | undefined => {
  const family = dictionary.familiesByName.get(nameKey);
  const namedIngredient = dictionary.ingredientsByName.get(nameKey);
  const name = (family ?? namedIngredient)?.name;
  if (!name) return undefined;
  const ingredients = dictionary.ingredients.filter(
    (ingredient) =>
      ingredient === namedIngredient || (family && isFamilyMember(ingredient, family)),
  );
  return { name, ingredients };
};

/** Returns the families and ingredients named anywhere in `text`. */
export const findNamedFoods = (text: string, dictionary: Dictionary): NamedFood[] =>
  findPhrases(
    toMatchKey(text),
    (nameKey) =>
      findNamedFood(nameKey, dictionary) ??
      (nameKey.startsWith(ARABIC_AND) ? findNamedFood(nameKey.slice(1), dictionary) : undefined),
  );

/** Adds the foods that are made with one of `keys`, at any depth: merguez holds harissa. */
export const addCompoundKeys = (keys: string[], { ingredients }: Dictionary): string[] => {
  const compounds = ingredients.filter(({ components }) => components.length > 0);
  const allKeys = new Set(keys);
  // A set's iterator also visits the values that are added during the loop.
  for (const key of allKeys) {
    for (const compound of compounds)
      if (compound.components.includes(key)) allKeys.add(compound.key);
  }
  return [...allKeys];
};

/**
 * Resolves the families and ingredients named anywhere in the text ("allergie arachide"). With
 * none, it falls back to the ingredients whose names hold the text as whole words.
 */
export const resolveDislike = (text: string, dictionary: Dictionary): Dislike => {
  const matchKey = toMatchKey(normalizeText(text).replace(LEADING_WORDS_PATTERN, ''));
  const foods = findNamedFoods(text, dictionary);
  if (foods.length > 0) {
    const names = foods.map(({ name }) => name);
    const label = {
      fr: names.map(({ fr }) => fr).join(', '),
      en: names.map(({ en }) => en).join(', '),
    };
    const namedKeys = foods.flatMap(({ ingredients }) => ingredients.map(({ key }) => key));
    return { label, matchKey, ingredientKeys: addCompoundKeys(namedKeys, dictionary) };
  }
  const keys = [...dictionary.ingredientsByName]
    .filter(([nameKey]) => containsPhrase(nameKey, matchKey))
    .map(([, { key }]) => key);
  return { label: null, matchKey, ingredientKeys: addCompoundKeys(keys, dictionary) };
};
