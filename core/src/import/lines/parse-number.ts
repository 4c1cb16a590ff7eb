import { parseIngredient } from 'parse-ingredient';
import { removeFloatError, roundQuantity } from '../../quantities';
import { WORD_END_SOURCE } from './unit-spellings';

/** Regular expression sources. The first match wins. */
// biome-ignore format: a lookup table reads better as a paragraph
const NUMBER_WORDS: [string, number][] = [
  ['(?:(?:une?|1|a|one)[ -])?(?:demie?|half)|(?:la |une )?moiti[ée]|nusu', 0.5],
  ['(?:trois|3)[ -]quarts? de|three[ -]quarters?', 0.75],
  ['(?:(?:un|1|le) )?quart de|un quart|(?:(?:a|one)[ -])?quarter|robo', 0.25],
  ['deux[ -]cents?|two hundred', 200], ['trois[ -]cents?|three hundred', 300],
  ['cinq[ -]cents?|five hundred', 500],
  ['deux|two|a couple|mbili', 2], ['trois|three|tatu', 3], ['quatre|four|nne', 4], ['cinq|five|tano', 5], ['six', 6],
  ['sept|seven', 7], ['huit|eight', 8], ['neuf|nine', 9], ['dix|ten', 10], ['onze|eleven', 11],
  ['douze|twelve', 12], ['quinze|fifteen', 15], ['vingt|twenty', 20], ['trente|thirty', 30],
  ['cinquante|fifty', 50], ['cent', 100], ['une?|one|moja|an?', 1],
];

const NUMBER_WORD_PATTERNS = NUMBER_WORDS.map(
  ([source, value]) => [new RegExp(`^(?:${source})$`, 'i'), value] as const,
);

const FRACTION_SOURCE = String.raw`(?:\d ?[/⁄] ?\d{1,2}(?!\d)|[¼-¾⅓-⅞])`;
const DIGITS_SOURCE = String.raw`\d{1,3}(?:[ -]| (?:and|et|&) |(?!\d))${FRACTION_SOURCE}|${FRACTION_SOURCE}|\d{1,12}(?:[.,]\d{1,9})?(?:e\d{1,3})?(?!\d)|\.\d{1,3}`;
/** In "quatre-épices" and "demi-sel", the number is part of a name. */
const NAME_GUARD_SOURCE =
  '(?![ -](?:[ée]pices?|spice|c[ôo]t[ée]s(?! d)|[ée]cr[ée]m|sel\\b|(?:and|&).half$|cents?\\b|hundred|moons?))';

export const NUMBER_SOURCE = `(?:(?:${NUMBER_WORDS.map(([source]) => source).join('|')})${WORD_END_SOURCE}${NAME_GUARD_SOURCE}|${DIGITS_SOURCE})`;

const DIGITS_PATTERN = new RegExp(`^(?:${DIGITS_SOURCE})$`, 'i');
/** "1,500" is one and a half in French and fifteen hundred in English. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads a number on its own: "1,5", "1.5" or "1/2". Returns `null` for anything else. */
export const parseNumber = (input: string): number | null => {
  const text = input.trim().replace(/[.,]$/, '');
  if (!DIGITS_PATTERN.test(text) || AMBIGUOUS_NUMBER_PATTERN.test(text)) return null;
  const decimal = Number(text.replace(',', '.'));
  if (!Number.isNaN(decimal)) return Number.isFinite(decimal) ? decimal : null;

  const fraction = text.replace(/-| (?:and|et|&) /i, ' ').replace(/ ?[/⁄] ?/, '/');
  const quantity = parseIngredient(`${fraction} g`)[0]?.quantity;
  if (!quantity || !Number.isFinite(quantity)) return null;
  const isExact = Number.isInteger(quantity * 8);
  return isExact ? quantity : removeFloatError(Math.floor(quantity) + roundQuantity(quantity % 1));
};

/** Reads a match of `NUMBER_SOURCE`, in digits or in words. */
export const parseWrittenNumber = (text: string): number | null =>
  NUMBER_WORD_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? parseNumber(text);
