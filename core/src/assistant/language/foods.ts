import { type Dictionary, listEntryNames } from '../../dictionary';
import type { Restrictions } from '../../diet';
import { resolveDislike } from '../../dislikes';
import type { Category, LocalizedText } from '../../schemas/common';
import type { Ingredient } from '../../schemas/dictionary';
import { isIngredientAllowed } from '../../substitutes';
import { containsPhrase, normalizeText, toMatchKey } from '../../text';
import { AMBIGUOUS_FOOD_NAMES, FOOD_SYNONYMS, PARTIAL_FOOD_NAMES } from '../vocabulary/foods';
import { listEntries, type PhraseEntry } from './phrase-matcher';

/** An ingredient or a family, as a message names it. */
export interface Food {
  /** The family's key, else the ingredient's. */
  key: string;
  /** A name that `resolveFood` maps back to this food. */
  name: string;
  label: LocalizedText;
  /** The dictionary entry of that exact name, if there is one. */
  ingredient: Ingredient | undefined;
  members: Ingredient[];
  /** The other foods that an ambiguous word may mean. A refusal covers them too. */
  otherNames: string[];
}

const SEASONING_CATEGORIES: Category[] = ['spices_condiments', 'oils', 'other'];

export const resolveFood = (name: string, dictionary: Dictionary): Food => {
  const { label, ingredientKeys, matchKey } = resolveDislike(name, dictionary);
  const ingredient = dictionary.ingredientsByName.get(matchKey);
  const partialName = PARTIAL_FOOD_NAMES.find(({ en }) => en === name);
  return {
    key: dictionary.familiesByName.get(matchKey)?.key ?? ingredient?.key ?? matchKey,
    name,
    label: label ?? partialName ?? { fr: name, en: name },
    ingredient,
    members: ingredientKeys.flatMap((key) => dictionary.ingredientsByKey.get(key) ?? []),
    otherNames: [],
  };
};

/** Resolving scans the dictionary, so it is done once per food and not once per alias. */
const listDictionaryEntries = (dictionary: Dictionary): PhraseEntry<Food>[] => {
  const ambiguousKeys = AMBIGUOUS_FOOD_NAMES.map(toMatchKey);
  const foodsById = new Map<string, Food>();
  const names = new Set(
    [...dictionary.families, ...dictionary.ingredients].flatMap(listEntryNames),
  );
  return [...names].flatMap((name): PhraseEntry<Food>[] => {
    const matchKey = toMatchKey(name);
    // A match key ignores plurals, and "pâtes" is not ambiguous as "pâte" is.
    if (ambiguousKeys.includes(matchKey) && AMBIGUOUS_FOOD_NAMES.includes(normalizeText(name)))
      return [];
    const id = `${dictionary.familiesByName.get(matchKey)?.key}/${dictionary.ingredientsByName.get(matchKey)?.key}`;
    const food = foodsById.get(id) ?? resolveFood(name, dictionary);
    foodsById.set(id, food);
    return [[name, { ...food, name }]];
  });
};

export const listFoodEntries = (dictionary: Dictionary): PhraseEntry<Food>[] =>
  [
    ...FOOD_SYNONYMS.flatMap(({ phrases, names: [name = '', ...otherNames] }) =>
      listEntries(phrases, { ...resolveFood(name, dictionary), otherNames }),
    ),
    ...listDictionaryEntries(dictionary),
    ...PARTIAL_FOOD_NAMES.flatMap(({ fr, en }) =>
      listEntries(`${fr}, ${en}`, resolveFood(en, dictionary)),
    ),
  ].filter(([, food]) => food.members.length > 0);

/** The members that satisfy a request for the food: a stock cube does not make a meat dish. */
export const listPrincipalMembers = ({ ingredient, members }: Food): Ingredient[] => {
  const principalMembers = members.filter(
    (member) => member === ingredient || !SEASONING_CATEGORIES.includes(member.category),
  );
  return principalMembers.length > 0 ? principalMembers : members;
};

/** The members that the word brings to mind: green chilli for "chilli", and not merguez. */
export const listTypicalMembers = (food: Food): Ingredient[] => {
  if (food.ingredient) return [food.ingredient];
  const namesakes = food.members.filter(({ key }) => key.includes(food.key));
  return namesakes.length > 0 ? namesakes : listPrincipalMembers(food);
};

export const isFoodAllowed = (food: Food, restrictions: Restrictions): boolean =>
  listTypicalMembers(food).some((ingredient) => isIngredientAllowed(ingredient, restrictions));

/** "Sardine" also covers tinned sardines, which share its name and no family of their own. */
export const listCoveredKeys = (name: string, dictionary: Dictionary): string[] => {
  const { ingredientKeys, matchKey } = resolveDislike(name, dictionary);
  if (dictionary.familiesByName.has(matchKey)) return ingredientKeys;
  const variantKeys = [...dictionary.ingredientsByName]
    .filter(([nameKey]) => containsPhrase(nameKey, matchKey))
    .map(([, { key }]) => key);
  return [...ingredientKeys, ...variantKeys];
};

/** An allergy to prawns is treated as one to all shellfish. */
export const listAllergenNames = ({ members }: Food, dictionary: Dictionary): string[] =>
  dictionary.families
    .filter(({ tags }) => tags.length > 0 && !tags.includes('meat'))
    .filter(({ tags }) =>
      tags.every((tag) => members.every(({ contains }) => contains.includes(tag))),
    )
    .map(({ name }) => name.en);

export const addRefusals = (
  restrictions: Restrictions,
  refusedNames: string[],
  dictionary: Dictionary,
): Restrictions => ({
  ...restrictions,
  dislikedKeys: new Set([
    ...restrictions.dislikedKeys,
    ...refusedNames.flatMap((name) => listCoveredKeys(name, dictionary)),
  ]),
  dislikedPhrases: [
    ...restrictions.dislikedPhrases,
    ...refusedNames.filter((name) => !resolveDislike(name, dictionary).label).map(toMatchKey),
  ],
});
