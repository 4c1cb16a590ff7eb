import sortBy from 'lodash/sortBy.js';
import type { PhraseTable } from '../data';
import type { Tokenizer } from './tokenizer';

const MAX_PHRASE_LENGTH = 6;
const MIN_PREFIX_LENGTH = 3;

/** A range of tokens; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Match<Value> extends Span {
  value: Value;
}

export interface PhraseMatcher<Value> {
  /** Every word of every phrase, for the speller. */
  words: ReadonlySet<string>;
  /** Returns every phrase in `tokens`, overlapping ones included. */
  findAll: (tokens: string[]) => Match<Value>[];
  findLongest: (tokens: string[]) => Match<Value>[];
}

/** Plurals match, and `word*` is a prefix. */
export type PhraseEntry<Value> = readonly [phrase: string, value: Value];

export const containsSpan = (outer: Span, inner: Span): boolean =>
  outer.start <= inner.start && inner.end <= outer.end;

export const findSpanAt = <Item extends Span>(spans: Item[], position: number): Item | undefined =>
  spans.find(({ start, end }) => start <= position && position < end);

/** Removes overlaps from left to right. The longer span wins, then the one listed first. */
export const keepLongest = <Item extends Span>(spans: Item[]): Item[] => {
  const kept: Item[] = [];
  for (const span of sortBy(spans, 'start', ({ end }) => -end)) {
    if (span.start >= (kept.at(-1)?.end ?? 0)) kept.push(span);
  }
  return kept;
};

export const listTableEntries = <Value>(
  table: PhraseTable,
  toValue: (key: string) => Value,
): PhraseEntry<Value>[] =>
  Object.entries(table).flatMap(([key, phrases]) => {
    const value = toValue(key);
    return phrases.map((phrase) => [phrase, value] as const);
  });

export const createPhraseMatcher = <Value>(
  entries: PhraseEntry<Value>[],
  { tokenize, toStem }: Tokenizer,
): PhraseMatcher<Value> => {
  const words = new Set<string>();
  const valuesByKey = new Map<string, Value[]>();
  // Most tokens open no phrase and no prefix; these two sets spare them the look-ups.
  const openingPairs = new Set<string>();
  const prefixOpenings = new Set<string>();
  for (const [phrase, value] of entries) {
    const tokens = phrase.endsWith('*') ? [] : tokenize(phrase);
    const stems = tokens.map(toStem);
    const key = stems.join(' ') || phrase;
    if (stems.length > 1) openingPairs.add(`${stems[0]} ${stems[1]}`);
    if (phrase.endsWith('*')) prefixOpenings.add(phrase.slice(0, MIN_PREFIX_LENGTH));
    valuesByKey.set(key, [...(valuesByKey.get(key) ?? []), value]);
    for (const token of tokens) words.add(token);
  }

  const findAll = (tokens: string[]): Match<Value>[] => {
    const stems = tokens.map(toStem);
    const matches: Match<Value>[] = [];
    const addMatches = (key: string, start: number, end: number): void => {
      for (const value of valuesByKey.get(key) ?? []) matches.push({ start, end, value });
    };
    tokens.forEach((token, start) => {
      const stem = stems[start] ?? token;
      if (openingPairs.has(`${stem} ${stems[start + 1]}`))
        for (
          let end = Math.min(tokens.length, start + MAX_PHRASE_LENGTH);
          end > start + 1;
          end -= 1
        )
          addMatches(stems.slice(start, end).join(' '), start, end);
      addMatches(stem, start, start + 1);
      if (prefixOpenings.has(token.slice(0, MIN_PREFIX_LENGTH)))
        for (let length = token.length; length >= MIN_PREFIX_LENGTH; length -= 1)
          addMatches(`${token.slice(0, length)}*`, start, start + 1);
    });
    return matches;
  };

  return { words, findAll, findLongest: (tokens) => keepLongest(findAll(tokens)) };
};

/** Matches a table's phrases to its keys. */
export const createTableMatcher = (
  table: PhraseTable,
  tokenizer: Tokenizer,
): PhraseMatcher<string> => createPhraseMatcher(listTableEntries(table, String), tokenizer);
