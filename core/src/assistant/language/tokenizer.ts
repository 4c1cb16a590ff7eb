import escapeRegExp from 'lodash/escapeRegExp.js';
import partition from 'lodash/partition.js';
import { splitAsciiWords, stemWord } from '../../text';
import type { PhraseTable, Vocabulary } from '../data';

/** The token that stands for punctuation between two clauses. */
export const BOUNDARY = '|';

const BOUNDARY_PATTERN = /[;:!?\n()]|[.,](?!\d)|\s[-–—]\s/;
const THOUSANDS_PATTERN = /(?<=\d)[\s.,](?=\d00\b|\d[05]0[^\d])|(?<=\d)[\s.,](?=\d50$)/g;
const FRACTION_PATTERN = /\b([1-3])\/([2-4])\b/g;
const DECIMAL_PATTERN = /(\d+[.,]\d+)/;
const DIGITS_OR_LETTERS_PATTERN = /^\d(?:e|er|ere|eme|st|nd|rd)$|[\d.]+|[a-z]+/g;
const MAX_VARIANT_LENGTH = 4;

export interface Tokenizer {
  /** Returns normalised words in standard spelling, with `BOUNDARY` between clauses. */
  tokenize: (text: string) => string[];
  isContentWord: (token: string) => boolean;
  toStem: (token: string) => string;
}

export const isNumeral = (token: string): boolean => /^\d+(\.\d+)?$/.test(token);

const invertTable = (table: PhraseTable): Map<string, string> =>
  new Map(
    Object.entries(table).flatMap(([key, phrases]) => phrases.map((phrase) => [phrase, key])),
  );

/** Other scripts are dropped: reading an Arabic food without the "no" before it would invert a request. */
const splitClause = (clause: string): string[] =>
  clause
    .split(DECIMAL_PATTERN)
    .flatMap((part, index) => (index % 2 === 1 ? part.replace(',', '.') : splitAsciiWords(part)));

export const createTokenizer = ({ spellings, words }: Vocabulary): Tokenizer => {
  const stopWords = new Set(words.stop);
  const accentedForms = invertTable(spellings.accented);
  const standardForms = invertTable(spellings.plain);
  const variantOpenings = new Set(
    [...standardForms.keys()].map((variant) => variant.split(' ')[0]),
  );
  const [wordForms, otherForms] = partition([...accentedForms.keys()], (form) =>
    /^[a-z]/.test(form),
  );
  const accentedPattern = new RegExp(
    [`(?<![a-zà-ÿ])(?:${wordForms.join('|')})(?![a-zà-ÿ])`, ...otherForms.map(escapeRegExp)].join(
      '|',
    ),
    'g',
  );

  const standardize = (clauseWords: string[]): string[] => {
    const tokens: string[] = [];
    for (let start = 0; start < clauseWords.length;) {
      const getPhrase = (length: number): string =>
        clauseWords.slice(start, start + length).join(' ');
      let length = variantOpenings.has(clauseWords[start]) ? MAX_VARIANT_LENGTH : 1;
      while (length > 1 && !standardForms.has(getPhrase(length))) length -= 1;
      const phrase = getPhrase(length);
      tokens.push(
        ...((standardForms.get(phrase) ?? phrase).match(DIGITS_OR_LETTERS_PATTERN) ?? []),
      );
      start += length;
    }
    return tokens;
  };

  const isContentWord = (token: string): boolean =>
    token !== BOUNDARY && !stopWords.has(token) && !/^\d/.test(token);

  return {
    isContentWord,
    // Stop words have no plural, and stemming would make "this" the city of Thiès.
    toStem: (token) => (isContentWord(token) ? stemWord(token) : token),
    tokenize: (text) =>
      text
        .normalize('NFC')
        .toLowerCase()
        .replace(accentedPattern, (form) => ` ${accentedForms.get(form)} `)
        .replace(THOUSANDS_PATTERN, '')
        .replace(FRACTION_PATTERN, (_, top, bottom) => String(Number((top / bottom).toFixed(2))))
        .split(BOUNDARY_PATTERN)
        .map((clause) => standardize(splitClause(clause)))
        .flatMap((clause) => (clause.length > 0 ? [BOUNDARY, ...clause] : []))
        .slice(1),
  };
};
