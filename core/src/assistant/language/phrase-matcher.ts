import { stemWord } from '../../text';
import { isContentWord, tokenizeName } from './tokenize';

const MAX_PHRASE_LENGTH = 6;
const MIN_PREFIX_LENGTH = 3;

/** A range of tokens; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface PhraseMatch<Value> extends Span {
  /** `undefined` for a single token that starts no phrase. */
  value: Value | undefined;
}

export interface PhraseMatcher<Value> {
  /** Every word of every phrase, for the speller. */
  words: ReadonlySet<string>;
  hasPrefixMatch: (word: string) => boolean;
  /** Partitions `tokens` from left to right, taking the longest phrase at each index. */
  splitTokens: (tokens: string[]) => PhraseMatch<Value>[];
  /** Returns every phrase in `tokens`, overlapping ones included. */
  findMatches: (tokens: string[]) => (Span & { value: Value })[];
  findValues: (tokens: string[]) => Set<Value>;
}

export type PhraseEntry<Value> = readonly [phrase: string, value: Value];

/** Stop words have no plural, and stemming would make "this" the city of Thiès. */
const toStem = (token: string): string => (isContentWord(token) ? stemWord(token) : token);

interface ParsedPhrase {
  tokens: string[];
  stems: string[];
  key: string;
}

/** Three matchers index the same thousands of food names. It holds no text from users. */
const parsedPhrases = new Map<string, ParsedPhrase>();

const parsePhrase = (phrase: string): ParsedPhrase => {
  const cached = parsedPhrases.get(phrase);
  if (cached) return cached;
  const isPrefix = phrase.endsWith('*');
  const tokens = isPrefix ? [] : tokenizeName(phrase);
  const stems = tokens.map(toStem);
  const parsed = { tokens, stems, key: isPrefix ? phrase.slice(0, -1) : stems.join(' ') };
  parsedPhrases.set(phrase, parsed);
  return parsed;
};

export const splitPhrases = (phrases: string): string[] =>
  phrases.split(',').map((phrase) => phrase.trim());

export const listEntries = <Value>(phrases: string, value: Value): PhraseEntry<Value>[] =>
  splitPhrases(phrases).map((phrase) => [phrase, value]);

export const listVocabularyEntries = <Key extends string, Value>(
  vocabulary: Record<Key, string>,
  toValue: (key: Key) => Value,
): PhraseEntry<Value>[] =>
  (Object.keys(vocabulary) as Key[]).flatMap((key) => listEntries(vocabulary[key], toValue(key)));

/** When two entries share a phrase, `splitTokens` takes the earlier one. */
export const createPhraseMatcher = <Value>(entries: PhraseEntry<Value>[]): PhraseMatcher<Value> => {
  const words = new Set<string>();
  const valuesByPhrase = new Map<string, Value[]>();
  const valuesByPrefix = new Map<string, Value[]>();
  const openingPairs = new Set<string>();
  for (const [phrase, value] of entries) {
    const { tokens, stems, key } = parsePhrase(phrase);
    if (stems.length > 1) openingPairs.add(`${stems[0]} ${stems[1]}`);
    const values = phrase.endsWith('*') ? valuesByPrefix : valuesByPhrase;
    values.set(key, [...(values.get(key) ?? []), value]);
    for (const token of tokens) words.add(token);
  }

  const listPrefixValues = (word: string): Value[] => {
    for (let length = word.length; length >= MIN_PREFIX_LENGTH; length -= 1) {
      const values = valuesByPrefix.get(word.slice(0, length));
      if (values) return values;
    }
    return [];
  };

  /** Returns, for each token index, the phrases that start there, the longest first. */
  const listMatches = (tokens: string[]): (Span & { value: Value })[][] => {
    const stems = tokens.map(toStem);
    return tokens.map((token, start) => {
      const matches: (Span & { value: Value })[] = [];
      const maxLength = openingPairs.has(`${stems[start]} ${stems[start + 1]}`)
        ? MAX_PHRASE_LENGTH
        : 1;
      for (let end = Math.min(tokens.length, start + maxLength); end > start; end -= 1) {
        const values = valuesByPhrase.get(stems.slice(start, end).join(' ')) ?? [];
        for (const value of values) matches.push({ start, end, value });
      }
      for (const value of listPrefixValues(token)) matches.push({ start, end: start + 1, value });
      return matches;
    });
  };

  return {
    words,
    hasPrefixMatch: (word) => listPrefixValues(word).length > 0,
    splitTokens: (tokens) => {
      const matchesByStart = listMatches(tokens);
      const partition: PhraseMatch<Value>[] = [];
      for (let start = 0; start < tokens.length;) {
        const match = matchesByStart[start]?.[0] ?? { start, end: start + 1, value: undefined };
        partition.push(match);
        start = match.end;
      }
      return partition;
    },
    findMatches: (tokens) => listMatches(tokens).flat(),
    findValues: (tokens) =>
      new Set(
        listMatches(tokens)
          .flat()
          .map(({ value }) => value),
      ),
  };
};
