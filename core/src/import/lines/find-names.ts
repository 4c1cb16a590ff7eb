import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import type { Dictionary } from '../../dictionary';
import type { Ingredient } from '../../schemas/dictionary';
import { toMatchKey } from '../../text';
import { ALTERNATIVE_WORDS, isVocabularyWord } from './vocabulary';

export interface Token {
  word: string;
  /** The word's match key, with its spelling corrected. A symbol gets "_", which no list holds. */
  key: string;
  start: number;
  end: number;
}

/** A dictionary name that spans the tokens from `first` to `last`, inclusive. */
export interface NameSpan {
  ingredient: Ingredient;
  first: number;
  last: number;
}

interface NameIndex {
  /** `null` where two entries share a loose key. */
  ingredientsByLooseKey: Map<string, Ingredient | null>;
  wordsByInitial: Record<string, string[]>;
}

const TOKEN_PATTERN = /[^\s,.;:=!…"“”«»()[\]'’–—-]+/g;
const MAX_NAME_WORD_COUNT = 7;
const MIN_CORRECTED_LENGTH = 5;
const MIN_RESPELLED_LENGTH = 7;
const SIMILAR_LETTERS_PATTERN = /^(?:[aeiouy]{2}|[mn]{2}|[cksz]{2})$/;
export const CONNECTORS: ReadonlySet<string> = new Set(['de', 'd', 'du', 'of']);

/** The name that a word stands for when it is alone on an ingredient line. */
const NAME_KEYS_BY_WORD = new Map([
  // Elsewhere these name dishes, so they cannot be aliases.
  ['ndolé', 'bitterleaf'],
  ['ndole', 'bitterleaf'],
  ['ndolè', 'bitterleaf'],
  ['moambe', 'palm cream'],
  ['concentré', 'tomato paste'],
  ['placali', 'cassava dough'],
  ['thiakry', 'araw'],
  ['uziza', 'uziza leaf'],
  ['afang', 'eru'],
  ['okok', 'eru'],
  // Match keys drop accents and plurals, which alone tell these from "pâtes".
  ['pâtés', ''],
  ['pâté', 'terrine'],
  ['paté', 'terrine'],
  ['pâte', ''],
  ['pate', ''],
  // Its loose key is that of "foie".
  ['fois', ''],
]);

/** Ignores "de", gender and spaces, as in "huile palme", "viande haché" and "cray fish". */
const toLooseKey = (words: string[]): string =>
  words
    .filter((word) => !CONNECTORS.has(word))
    .map((word) => word.replace(/e{1,2}$/, ''))
    .join('');

const indexesByDictionary = new WeakMap<Dictionary, NameIndex>();

const getNameIndex = (dictionary: Dictionary): NameIndex => {
  const cached = indexesByDictionary.get(dictionary);
  if (cached) return cached;
  const ingredientsByLooseKey: NameIndex['ingredientsByLooseKey'] = new Map();
  const allWords = new Set<string>();
  for (const [nameKey, ingredient] of dictionary.ingredientsByName) {
    const words = nameKey.split(' ');
    for (const word of words) allWords.add(word);
    const key = toLooseKey(words);
    const other = ingredientsByLooseKey.get(key);
    ingredientsByLooseKey.set(key, other === undefined || other === ingredient ? ingredient : null);
  }
  const index = {
    ingredientsByLooseKey,
    wordsByInitial: groupBy([...allWords], (word) => word[0]),
  };
  indexesByDictionary.set(dictionary, index);
  return index;
};

/** One letter added, dropped or swapped. In a short word, a replaced one makes another: "batter". */
const isTypo = (typed: string, word: string): boolean => {
  let index = 0;
  while (index < typed.length && typed[index] === word[index]) index += 1;
  const [typedRest, wordRest] = [typed.slice(index), word.slice(index)];
  if (typedRest === '' || wordRest === '') return /^[et]$/.test(typedRest + wordRest);
  return (
    (typed.length >= MIN_RESPELLED_LENGTH &&
      typedRest.slice(1) === wordRest.slice(1) &&
      SIMILAR_LETTERS_PATTERN.test(typedRest.charAt(0) + wordRest.charAt(0))) ||
    typedRest.slice(1) === wordRest ||
    typedRest === wordRest.slice(1) ||
    typedRest.charAt(1) + typedRest.charAt(0) + typedRest.slice(2) === wordRest
  );
};

const correctSpelling = (key: string, dictionary: Dictionary): string => {
  if (key.length < MIN_CORRECTED_LENGTH || isVocabularyWord(key)) return key;
  const words = getNameIndex(dictionary).wordsByInitial[key.charAt(0)] ?? [];
  if (words.includes(key)) return key;
  const [correction = key, ...others] = words.filter(
    (word) => word.length >= MIN_CORRECTED_LENGTH && isTypo(key, word),
  );
  return others.length === 0 ? correction : key;
};

export const tokenize = (text: string, dictionary: Dictionary): Token[] =>
  [...text.matchAll(TOKEN_PATTERN)].map(({ 0: word, index }) => ({
    word: word.toLowerCase(),
    key: correctSpelling(toMatchKey(word).replaceAll(' ', '_') || '_', dictionary),
    start: index,
    end: index + word.length,
  }));

const findByLooseKey = (keys: string[], dictionary: Dictionary): Ingredient | undefined =>
  getNameIndex(dictionary).ingredientsByLooseKey.get(toLooseKey(keys)) ?? undefined;

const findByWord = ({ word, key }: Token, dictionary: Dictionary): Ingredient | undefined => {
  const ingredient = dictionary.ingredientsByName.get(NAME_KEYS_BY_WORD.get(word) ?? key);
  if (!ingredient && key.length >= MIN_RESPELLED_LENGTH) return findByLooseKey([key], dictionary);
  // A final "é" makes another French word: "sucré" is not "sucre", nor "épicé" "épices".
  const isOtherWord =
    /és?$/.test(word) &&
    /[^é]es?$/.test(ingredient?.name.fr ?? '') &&
    toMatchKey(ingredient?.name.fr ?? '') === key;
  return isOtherWord ? undefined : ingredient;
};

const findByTokens = (tokens: Token[], dictionary: Dictionary): Ingredient | undefined => {
  if (tokens.length === 1 && tokens[0]) return findByWord(tokens[0], dictionary);
  const keys = tokens.map(({ key }) => key);
  const exactMatch = dictionary.ingredientsByName.get(keys.join(' '));
  if (exactMatch || CONNECTORS.has(keys[0] ?? '') || CONNECTORS.has(keys.at(-1) ?? ''))
    return exactMatch;
  return findByLooseKey(keys, dictionary);
};

/** Every dictionary name in `text`, overlapping ones included: the longest first, then the earliest. */
export const findNames = (text: string, tokens: Token[], dictionary: Dictionary): NameSpan[] => {
  const spans: NameSpan[] = [];
  for (const [first, { start }] of tokens.entries()) {
    const end = Math.min(tokens.length, first + MAX_NAME_WORD_COUNT);
    for (let last = first; last < end; last += 1) {
      // A comma ends the name: "tomates, pelées" are fresh, but "tomates pelées" are tinned.
      const spannedText = text.slice(start, tokens[last]?.start);
      if (/[,;]/.test(spannedText)) break;
      // "viande (bœuf ou mouton)" leaves the choice open.
      if (spannedText.includes('(') && ALTERNATIVE_WORDS.has(tokens[last + 1]?.key ?? '')) break;
      const ingredient = findByTokens(tokens.slice(first, last + 1), dictionary);
      if (ingredient) spans.push({ ingredient, first, last });
    }
  }
  return sortBy(spans, ({ first, last }) => first - last);
};
