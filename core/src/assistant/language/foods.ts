import memoize from 'lodash/memoize.js';
import uniqBy from 'lodash/uniqBy.js';
import { type Dictionary, listEntryNames } from '../../dictionary';
import type { Restrictions } from '../../diet';
import { resolveDislike } from '../../dislikes';
import type { Category, LocalizedText } from '../../schemas/common';
import type { Ingredient } from '../../schemas/dictionary';
import type { RecipeCard } from '../../schemas/recipe';
import { isIngredientAllowed } from '../../substitutes';
import { containsPhrase, normalizeText, toMatchKey } from '../../text';
import type { Vocabulary } from '../data';
import { createPhraseMatcher, listTableEntries, type PhraseMatcher } from './phrase-matcher';
import type { Tokenizer } from './tokenizer';

/** An ingredient or a family, as a message names it. */
export interface Food {
  /** The family's key, else the ingredient's. */
  key: string;
  label: LocalizedText;
  /** The dictionary entry of that exact name, if there is one. */
  ingredient: Ingredient | undefined;
  members: Ingredient[];
}

export interface FoodIndex {
  /** Its values are dictionary names. */
  matcher: PhraseMatcher<string>;
  /** Takes only the matcher's values, since it caches its results. */
  getFood: (name: string) => Food;
  listNamedFoods: (texts: string[]) => Food[];
}

const SEASONING_CATEGORIES: Category[] = ['spices_condiments', 'oils', 'other'];

export const resolveFood = (name: string, dictionary: Dictionary): Food => {
  const { label, ingredientKeys, matchKey } = resolveDislike(name, dictionary);
  const ingredient = dictionary.ingredientsByName.get(matchKey);
  return {
    key: dictionary.familiesByName.get(matchKey)?.key ?? ingredient?.key ?? matchKey,
    label: label ?? { fr: name, en: name },
    ingredient,
    members: ingredientKeys.flatMap((key) => dictionary.ingredientsByKey.get(key) ?? []),
  };
};

export const createFoodIndex = (
  dictionary: Dictionary,
  { words, spellings }: Vocabulary,
  tokenizer: Tokenizer,
): FoodIndex => {
  const names = [
    ...new Set([...dictionary.families, ...dictionary.ingredients].flatMap(listEntryNames)),
  ].filter((name) => !words.ambiguous.includes(normalizeText(name)));
  const matcher = createPhraseMatcher(
    [...listTableEntries(spellings.foods, String), ...names.map((name) => [name, name] as const)],
    tokenizer,
  );
  const getFood = memoize((name: string) => resolveFood(name, dictionary));
  return {
    matcher,
    getFood,
    listNamedFoods: (texts) =>
      uniqBy(
        matcher
          .findLongest(tokenizer.tokenize(texts.join('\n')))
          .map(({ value }) => getFood(value)),
        'key',
      ),
  };
};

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

/** A generic entry such as "meat" has the tags of all its kinds, so one allowed kind is enough. */
export const isFoodAllowed = (food: Food, restrictions: Restrictions): boolean => {
  const kinds = food.members.filter(
    ({ key, category }) =>
      food.ingredient?.components.includes(key) ||
      (food.ingredient?.key === food.key && category === food.ingredient.category),
  );
  return [...listTypicalMembers(food), ...kinds].some((ingredient) =>
    isIngredientAllowed(ingredient, restrictions),
  );
};

/** True for an allergen, pork or alcohol: serving one by mistake does harm. */
export const isSensitiveFood = (food: Food): boolean => {
  const members = listPrincipalMembers(food);
  const taggedMembers = members.filter(({ contains }) => contains.some((tag) => tag !== 'meat'));
  return taggedMembers.length > members.length / 2;
};

/** "Sardine" also covers tinned sardines, which share its name and no family of their own. */
export const listCoveredKeys = (name: string, dictionary: Dictionary): string[] => {
  const { ingredientKeys, matchKey } = resolveDislike(name, dictionary);
  if (dictionary.familiesByName.has(matchKey)) return ingredientKeys;
  const named = dictionary.ingredientsByName.get(matchKey);
  // An alias proves less than a name: honey beans hold no honey.
  const isVariant = ({ name, category }: Ingredient): boolean =>
    !named ||
    category === named.category ||
    containsPhrase(toMatchKey(`${name.fr} ${name.en}`), matchKey);
  const variantKeys = [...dictionary.ingredientsByName]
    .filter(([nameKey, ingredient]) => containsPhrase(nameKey, matchKey) && isVariant(ingredient))
    .map(([, { key }]) => key);
  return [...ingredientKeys, ...variantKeys];
};

/** What `name` means in one dish: "the meat" is its lamb, and "the bananas" are its plantains. */
export const listDishIngredients = (
  name: string,
  card: RecipeCard | undefined,
  dictionary: Dictionary,
): Ingredient[] => {
  const ingredients = (card?.ingredient_keys ?? []).flatMap(
    (key) => dictionary.ingredientsByKey.get(key) ?? [],
  );
  const principalMembers = listPrincipalMembers(resolveFood(name, dictionary));
  const coveredKeys = listCoveredKeys(name, dictionary);
  const tests: ((ingredient: Ingredient) => boolean)[] = [
    (ingredient) => principalMembers.includes(ingredient),
    ({ key }) => coveredKeys.includes(key),
    ({ name: { fr, en } }) => containsPhrase(toMatchKey(`${fr} ${en}`), toMatchKey(name)),
  ];
  return tests.map((test) => ingredients.filter(test)).find(({ length }) => length > 0) ?? [];
};

/** An allergy to prawns is treated as one to all shellfish. */
export const toAllergenName = (name: string, dictionary: Dictionary): string => {
  const { members } = resolveFood(name, dictionary);
  const family = dictionary.families.find(
    ({ tags: [tag, ...otherTags] }) =>
      tag &&
      tag !== 'meat' &&
      otherTags.length === 0 &&
      members.length > 0 &&
      members.every(({ contains }) => contains.includes(tag)),
  );
  return family?.name.en ?? name;
};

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
});
