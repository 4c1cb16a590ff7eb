import { splitWords } from '../../text';
import { ABBREVIATIONS, ACCENT_REWRITES, CONTEXT_REWRITES } from '../vocabulary/spellings';
import { STOP_WORDS } from '../vocabulary/stop-words';

/** The token that stands for punctuation between two clauses. */
export const BOUNDARY = '|';

const BOUNDARY_PATTERN = /[;!?\n()]|[.,](?!\d)|\s[-–—]\s/;

const STANDARD_FORMS = new Map(
  Object.entries(ABBREVIATIONS).flatMap(([standardForm, variants]) =>
    variants.split(' ').map((variant) => [variant, standardForm] as const),
  ),
);

export const applyRewrites = (text: string, rewrites: [RegExp, string][]): string =>
  rewrites.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);

const expandAbbreviations = (clause: string): string =>
  splitWords(clause)
    .map((word) => STANDARD_FORMS.get(word) ?? word)
    .join(' ');

/** Splits `text` into normalised words in standard spelling, with `BOUNDARY` between clauses. */
export const tokenizeText = (text: string): string[] => {
  const clauses = applyRewrites(text.normalize('NFC').toLowerCase(), ACCENT_REWRITES)
    .split(BOUNDARY_PATTERN)
    .map(expandAbbreviations)
    .filter(Boolean);
  return applyRewrites(clauses.join(` ${BOUNDARY} `), CONTEXT_REWRITES)
    .split(' ')
    .filter(Boolean);
};

export const tokenizeName = (name: string): string[] =>
  tokenizeText(name).filter((token) => token !== BOUNDARY);

export const isContentWord = (token: string): boolean =>
  token !== BOUNDARY && !STOP_WORDS.has(token) && !/^\d/.test(token);
