import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import type { RecipeCard } from '../../schemas/recipe';
import { toPhoneticKey } from '../../search/phonetic';
import { containsPhrase } from '../../text';
import { STYLE_PHRASES, type Style, SWALLOW_NAMES } from '../vocabulary/constraints';
import { createPhraseMatcher, listEntries, listVocabularyEntries } from './phrase-matcher';
import { isContentWord, tokenizeName } from './tokenize';

export interface CardNames {
  /** The phonetic keys of the words of the titles and aliases. */
  wordKeys: ReadonlySet<string>;
  /** `toNameKey` of each title. */
  titleKeys: string[];
}

export interface DishIndex {
  cards: RecipeCard[];
  namesById: ReadonlyMap<string, CardNames>;
  /** Keyed by `toNameKey` of every title and alias. */
  cardsByName: ReadonlyMap<string, RecipeCard[]>;
  /** Finds a name by its sound without word breaks: "cheb u jen" finds "ceebu jen". */
  findNameBySound: (joinedKey: string) => string[] | undefined;
  getStyles: (card: RecipeCard) => ReadonlySet<Style>;
  words: ReadonlySet<string>;
}

interface ParsedName {
  tokens: string[];
  wordKeys: string[];
  nameKey: string;
}

const styleMatcher = createPhraseMatcher<Style>([
  ...listVocabularyEntries(STYLE_PHRASES, (style) => style),
  ...listEntries<Style>(SWALLOW_NAMES, 'swallow'),
]);

export const listWordKeys = (tokens: string[]): string[] =>
  tokens.filter(isContentWord).map(toPhoneticKey);

/** Ignores word order: "yassa au poulet" and "poulet yassa" are one name. */
export const toNameKey = (wordKeys: string[]): string => [...wordKeys].sort().join(' ');

const findStyles = ({ title }: RecipeCard): ReadonlySet<Style> =>
  styleMatcher.findValues(tokenizeName(`${title.fr}, ${title.en}`));

export const createDishIndex = (cards: RecipeCard[]): DishIndex => {
  const namesById = new Map<string, CardNames>();
  const cardsByName = new Map<string, RecipeCard[]>();
  const keysByWord = new Map<string, string>();
  const parsedNames = new Map<string, ParsedName>();

  const getWordKey = (word: string): string => {
    const key = keysByWord.get(word) ?? toPhoneticKey(word);
    keysByWord.set(word, key);
    return key;
  };

  const parseName = (name: string): ParsedName => {
    const cached = parsedNames.get(name);
    if (cached) return cached;
    const tokens = tokenizeName(name);
    const wordKeys = tokens.filter(isContentWord).map(getWordKey);
    const parsed = { tokens, wordKeys, nameKey: toNameKey(wordKeys) };
    parsedNames.set(name, parsed);
    return parsed;
  };

  for (const card of cards) {
    const aliases = card.aliases.map(parseName).filter(({ tokens }) => tokens.length > 0);
    const names = [parseName(card.title.fr), parseName(card.title.en), ...aliases];
    const nameKeys = names.map(({ nameKey }) => nameKey);
    namesById.set(card.id, {
      wordKeys: new Set(names.flatMap(({ wordKeys }) => wordKeys)),
      titleKeys: nameKeys.slice(0, 2),
    });
    for (const nameKey of new Set(nameKeys)) {
      cardsByName.set(nameKey, [...(cardsByName.get(nameKey) ?? []), card]);
    }
  }

  // Only a misspelt message needs joined sounds, so they are indexed on demand, by initial sound.
  const tokenLists = [...parsedNames.values()].map(({ tokens }) => tokens);
  const namesByInitial = groupBy(tokenLists, ([word = '']) => getWordKey(word).charAt(0));
  const indexSounds = memoize(
    (initial: string): Map<string, string[]> =>
      new Map(namesByInitial[initial]?.map((tokens) => [toPhoneticKey(tokens.join('')), tokens])),
  );
  return {
    cards,
    namesById,
    cardsByName,
    findNameBySound: (joinedKey) => indexSounds(joinedKey.charAt(0)).get(joinedKey),
    getStyles: memoize(findStyles),
    words: new Set(keysByWord.keys()),
  };
};

/** Like `hasNameWords`, but for one title alone: aliases do not count. */
export const hasTitleWords = (card: RecipeCard, wordKeys: string[], index: DishIndex): boolean =>
  wordKeys.length > 0 &&
  (index.namesById.get(card.id)?.titleKeys ?? []).some((titleKey) =>
    wordKeys.every((key) => containsPhrase(titleKey, key)),
  );

export const hasNameWords = (card: RecipeCard, wordKeys: string[], index: DishIndex): boolean =>
  wordKeys.length > 0 && wordKeys.every((key) => index.namesById.get(card.id)?.wordKeys.has(key));

/** 3 when `wordKeys` is the card's title, 2 for an alias, 1 for part of a name, else 0. */
export const scoreName = (card: RecipeCard, wordKeys: string[], index: DishIndex): number => {
  if (!hasNameWords(card, wordKeys, index)) return 0;
  const nameKey = toNameKey(wordKeys);
  if (index.namesById.get(card.id)?.titleKeys.includes(nameKey)) return 3;
  return index.cardsByName.get(nameKey)?.includes(card) ? 2 : 1;
};
