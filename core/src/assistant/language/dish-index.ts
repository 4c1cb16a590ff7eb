import memoize from 'lodash/memoize.js';
import type { RecipeCard } from '../../schemas/recipe';
import { toPhoneticKey } from '../../search/phonetic';
import { STYLE_PHRASES, type Style, SWALLOW_NAMES } from '../vocabulary/constraints';
import { createPhraseMatcher, listEntries, listVocabularyEntries } from './phrase-matcher';
import { isContentWord, tokenizeName } from './tokenize';

export interface CardNames {
  /** The phonetic keys of the words of the titles and aliases. */
  wordKeys: ReadonlySet<string>;
  /** `toNameKey` of each title. */
  titleKeys: string[];
  styles: ReadonlySet<Style>;
}

export interface DishIndex {
  cards: RecipeCard[];
  namesById: ReadonlyMap<string, CardNames>;
  /** Keyed by `toNameKey` of every title and alias. */
  cardsByName: ReadonlyMap<string, RecipeCard[]>;
  /** Keyed by the sound of a name without its word breaks: "cheb u jen" finds "ceebu jen". */
  tokensByJoinedKey: ReadonlyMap<string, string[]>;
  words: ReadonlySet<string>;
}

const styleMatcher = createPhraseMatcher<Style>([
  ...listVocabularyEntries(STYLE_PHRASES, (style) => style),
  ...listEntries<Style>(SWALLOW_NAMES, 'swallow'),
]);

export const listWordKeys = (tokens: string[]): string[] =>
  tokens.filter(isContentWord).map(toPhoneticKey);

/** Ignores word order: "yassa au poulet" and "poulet yassa" are one name. */
export const toNameKey = (wordKeys: string[]): string => [...wordKeys].sort().join(' ');

export const createDishIndex = (cards: RecipeCard[]): DishIndex => {
  const getWordKey = memoize(toPhoneticKey);
  const namesById = new Map<string, CardNames>();
  const cardsByName = new Map<string, RecipeCard[]>();
  const tokensByJoinedKey = new Map<string, string[]>();
  const words = new Set<string>();

  for (const card of cards) {
    const names = [card.title.fr, card.title.en, ...card.aliases].map(tokenizeName);
    const keyLists = names.map((tokens) =>
      tokens.filter(isContentWord).map((word) => getWordKey(word)),
    );
    const [frenchKeys = [], englishKeys = []] = keyLists;
    namesById.set(card.id, {
      wordKeys: new Set(keyLists.flat()),
      titleKeys: [toNameKey(frenchKeys), toNameKey(englishKeys)],
      styles: styleMatcher.findValues(names.slice(0, 2).flat()),
    });
    for (const nameKey of new Set(keyLists.map(toNameKey))) {
      cardsByName.set(nameKey, [...(cardsByName.get(nameKey) ?? []), card]);
    }
    for (const tokens of names) tokensByJoinedKey.set(getWordKey(tokens.join('')), tokens);
    for (const word of names.flat()) words.add(word);
  }
  return { cards, namesById, cardsByName, tokensByJoinedKey, words };
};

export const hasNameWords = (card: RecipeCard, wordKeys: string[], index: DishIndex): boolean =>
  wordKeys.length > 0 && wordKeys.every((key) => index.namesById.get(card.id)?.wordKeys.has(key));

/** 3 when `wordKeys` is the card's title, 2 for an alias, 1 for part of a name, else 0. */
export const scoreName = (card: RecipeCard, wordKeys: string[], index: DishIndex): number => {
  if (!hasNameWords(card, wordKeys, index)) return 0;
  const nameKey = toNameKey(wordKeys);
  if (index.namesById.get(card.id)?.titleKeys.includes(nameKey)) return 3;
  return index.cardsByName.get(nameKey)?.includes(card) ? 2 : 1;
};
