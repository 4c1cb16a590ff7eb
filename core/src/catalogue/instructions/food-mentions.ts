import minBy from 'lodash/minBy.js';
import { type Dictionary, isFamilyMember } from '../../dictionary';
import type { DietTag, Locale } from '../../schemas/common';
import type { Family, Ingredient } from '../../schemas/dictionary';
import { findPhrases, toMatchKey } from '../../text';
import { findSpelling, isHomograph } from './homographs';

export interface FoodMention {
  /** The food's name, for a message. */
  word: string;
  /** The entry that has this very name. */
  namedIngredient: Ingredient | undefined;
  /** Every entry that the name may mean. */
  candidates: Ingredient[];
}

/** A size, a colour, an action or the pot's own liquid: "egg-sized", "fish out", "the broth". */
const NON_FOOD_PATTERNS: Record<Locale, RegExp[]> = {
  fr: [
    /(?:(?:taille|grosseur|forme|consistance) d(?:e |[’'])|\bcomme |\bcouleur )(?:une? |des? |du |de la )?(?:petite?s? |grosses? |gros )?\S+/g,
    /\bune (?:noix|noisette)(?= de beurre)/g,
    /(?<!cubes? de )\bbouillons?\b(?! cube| en poudre)/g,
  ],
  en: [
    /\S+[- ](?:sized?|shaped|coloured)\b|\bnut[- ]brown\b/g,
    /\b(?:(?:size|shape|consistency|colour) of (?:an? )?|(?:as|like) an? |as (?!well)\w+ as )(?:small |large |thin |thick )?\S+/g,
    /(?<!\b(?:with|on|of|some|the|buttered|hot) )\btoast\b|\btoast(?= (?:the|it|them|for)\b)/g,
    /\bfish (?:it |them )?(?:out|slice)\b/g,
    /\b(?:broth|stock|bouillon)s?\b(?! cube| powder)/g,
  ],
};

/** Captures what a recipe makes from its own ingredients: "pilez les arachides en farine". */
const RESULT_PATTERNS: Record<Locale, RegExp> = {
  fr: /\b(?:en|obtenir|faites(?= une?)|formez|façonnez) (?:une? |des )?(?:gros |grosse )?([^\s.,;:]+)/g,
  en: /\b(?:to|into|for|make) a (?:\w+y |thick |thin |smooth |fine |coarse )*([^\s.,;:]+)/g,
};

/** Dishes that the dictionary does not list, in either language, and the entries that they hold. */
// biome-ignore format: one row a line
const PREPARED_FOODS: [names: string[], keys: string[]][] = [
  [['omelette', 'omelet'], ['egg']],
  [['croûton', 'toast', 'biscotte'], ['baguette']],
  [['samoussa', 'samosa', 'mandazi'], ['wheat_flour']],
  [['béchamel', 'croissant'], ['wheat_flour', 'butter']],
  [['brioche', 'quiche'], ['wheat_flour', 'butter', 'egg']],
  [['suya', 'kilichi', 'kilishi'], ['beef', 'peanuts']],
  [['dibi', 'choukouya', 'meatball'], ['beef']],
];
const PREPARED_FOOD_KEYS = new Map(
  PREPARED_FOODS.flatMap(([names, keys]) => names.map((name) => [toMatchKey(name), keys] as const)),
);

/** Margarine is in the palm family only through a component, and is not what "palm" means. */
const listDirectMembers = (family: Family, { ingredients }: Dictionary): Ingredient[] => {
  const members = ingredients.filter((ingredient) => isFamilyMember(ingredient, family));
  const memberKeys = new Set(members.map(({ key }) => key));
  return members.filter(({ components }) => !components.some((key) => memberKeys.has(key)));
};

const findPreparedFood = (
  phrase: string,
  nameKey: string,
  { ingredientsByKey }: Dictionary,
): FoodMention[] | undefined =>
  PREPARED_FOOD_KEYS.get(nameKey)
    ?.flatMap((key) => ingredientsByKey.get(key) ?? [])
    .map((ingredient) => ({
      word: findSpelling(phrase, nameKey) ?? nameKey,
      namedIngredient: ingredient,
      candidates: [ingredient],
    }));

const findMentions = (phrase: string, locale: Locale, dictionary: Dictionary): FoodMention[] =>
  findPhrases(toMatchKey(phrase), (nameKey): FoodMention[] | undefined => {
    const family = dictionary.familiesByName.get(nameKey);
    const namedIngredient = dictionary.ingredientsByName.get(nameKey);
    const name = (family ?? namedIngredient)?.name[locale];
    if (name === undefined) return findPreparedFood(phrase, nameKey, dictionary);
    return [
      {
        word: findSpelling(phrase, nameKey) ?? name,
        namedIngredient,
        candidates: [
          ...(namedIngredient ? [namedIngredient] : []),
          ...(family ? listDirectMembers(family, dictionary) : []),
        ],
      },
    ];
  }).flat();

/** Returns, for each of one recipe's `texts`, the foods that it tells the cook to use. */
export const listFoodMentions = (
  texts: string[],
  locale: Locale,
  dictionary: Dictionary,
): FoodMention[][] => {
  const results = [...texts.join(' ').toLowerCase().matchAll(RESULT_PATTERNS[locale])];
  const resultKeys = results.map(([, word = '']) => toMatchKey(word));
  return texts.map((text) =>
    NON_FOOD_PATTERNS[locale]
      .reduce((rest, pattern) => rest.replace(pattern, ','), text.toLowerCase())
      .split(/[.,;:]/)
      .flatMap((phrase) => findMentions(phrase, locale, dictionary))
      .filter(({ word }) => !isHomograph(word, locale) && !resultKeys.includes(toMatchKey(word))),
  );
};

/** Takes the reading of the mention that needs the fewest tags: "the meat" need not be pork. */
export const listUnlistedTags = (
  { namedIngredient, candidates }: FoodMention,
  listedIngredients: Ingredient[],
): DietTag[] => {
  if (candidates.some((candidate) => listedIngredients.includes(candidate))) return [];
  const taggedCandidates = candidates.filter(({ contains }) => contains.length > 0);
  // "Bread" means gluten although injera has none; "oil" does not mean peanut.
  const isUsuallyTagged = namedIngredient
    ? namedIngredient.contains.length > 0
    : taggedCandidates.length > candidates.length / 2;
  if (!isUsuallyTagged) return [];
  const listedTags = listedIngredients.flatMap(({ contains }) => contains);
  const unlistedTags = taggedCandidates.map(({ contains }) =>
    contains.filter((tag) => !listedTags.includes(tag)),
  );
  return minBy(unlistedTags, 'length') ?? [];
};
