import { splitAsciiWords } from '../../text';
import { IDIOM_REWRITES } from '../vocabulary/idioms';
import { ABBREVIATIONS, ACCENT_REWRITES, CONTEXT_REWRITES } from '../vocabulary/spellings';
import { STOP_WORDS } from '../vocabulary/stop-words';

/** The token that stands for punctuation between two clauses. */
export const BOUNDARY = '|';

const BOUNDARY_PATTERN = /[;!?\n()]|[.,](?!\d)|\s[-–—]\s/;
const PLAIN_TEXT_PATTERN = /^[a-z]+( [a-z]+)*$/;

const STANDARD_FORMS = new Map(
  Object.entries(ABBREVIATIONS).flatMap(([standardForm, variants]) =>
    variants.split(' ').map((variant) => [variant, standardForm] as const),
  ),
);

export const applyRewrites = (text: string, rewrites: [RegExp, string][]): string =>
  rewrites.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);

/** Few texts need any rewrite, and one combined test is far cheaper than every replacement. */
const createRewriter = (rewrites: [RegExp, string][]): ((text: string) => string) => {
  const anyPattern = new RegExp(rewrites.map(([{ source }]) => source).join('|'), 'u');
  return (text) => (anyPattern.test(text) ? applyRewrites(text, rewrites) : text);
};

const rewriteAccents = createRewriter(ACCENT_REWRITES);
const rewriteInContext = createRewriter(CONTEXT_REWRITES);

const toStandardForm = (word: string): string => STANDARD_FORMS.get(word) ?? word;

/** Other scripts are dropped: reading an Arabic food without the "no" before it would invert a request. */
const expandAbbreviations = (clause: string): string =>
  splitAsciiWords(clause).map(toStandardForm).join(' ');

/** Splits `text` into normalised words in standard spelling, with `BOUNDARY` between clauses. */
export const tokenizeText = (text: string): string[] => {
  const clauses = rewriteAccents(text.normalize('NFC').toLowerCase())
    .split(BOUNDARY_PATTERN)
    .map(expandAbbreviations)
    .filter(Boolean);
  return rewriteInContext(clauses.join(` ${BOUNDARY} `))
    .split(' ')
    .filter(Boolean);
};

/** Like `tokenizeText`, and also reduces the idioms of a sentence to their plain meaning. */
export const tokenizeMessage = (text: string): string[] =>
  applyRewrites(tokenizeText(text).join(' '), IDIOM_REWRITES).split(' ').filter(Boolean);

export const tokenizeName = (name: string): string[] => {
  const text = rewriteAccents(name.toLowerCase());
  if (!PLAIN_TEXT_PATTERN.test(text))
    return tokenizeText(name).filter((token) => token !== BOUNDARY);
  // Most of the tens of thousands of names indexed need no normalising, which is the costly step.
  return rewriteInContext(text.split(' ').map(toStandardForm).join(' ')).split(' ').filter(Boolean);
};

export const isContentWord = (token: string): boolean =>
  token !== BOUNDARY && !STOP_WORDS.has(token) && !/^\d/.test(token);
