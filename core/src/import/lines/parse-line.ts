import type { Dictionary } from '../../dictionary';
import type { DraftLine } from '../../editor/draft';
import type { DietTag, Locale } from '../../schemas/common';
import { expandAbbreviations } from './abbreviations';
import { cleanLine, trimPunctuation } from './clean-text';
import { parseAmount } from './parse-amount';
import { readFood } from './read-food';

/** Longer lines are kept as written, which bounds the time spent on one. */
export const MAX_PARSED_LENGTH = 300;
/** Text that its author marked as a note is taken as it is. */
const EXPLICIT_NOTE_PATTERN = /\(note\s?: /;
const FRYING_PATTERN =
  /[ ,(]+(?:pour (?:la friture|friture|(?:faire )?frire)|for (?:deep[ -])?frying|to fry)[). ]*$/i;
const TO_TASTE_PATTERN = /[ ,(]+(?:(?:selon (?:le|votre)|au) go[uû]t|to taste)[). ]*$/i;

/** After a food's name, these say what it is made of: "oil 🥜". */
// biome-ignore format: a lookup table reads better as a paragraph
const EMOJI_TAGS: [RegExp, DietTag][] = [
  [/\w.*🥜/u, 'peanut'], [/\w.*[🦐🦀🦞]/u, 'shellfish'], [/\w.*[🥓🐷🐖]/u, 'pork'], [/\w.*[🐟🐠]/u, 'fish'],
];

const splitNoteParts = (text: string): string[] =>
  text.split(/[()]|,(?!\d)/).map((part) => trimPunctuation(part).replace(/ (?:de|d['’]|of)$/i, ''));

export const createNote = (
  parts: (string | undefined)[],
  locale: Locale,
): Pick<DraftLine, 'note'> => {
  const text = parts.filter(Boolean).join(', ');
  return text ? { note: { fr: '', en: '', [locale]: text } } : {};
};

const splitExplicitNote = (text: string): [line: string, note?: string] => {
  const marker = text.endsWith(')') && EXPLICIT_NOTE_PATTERN.exec(text);
  return marker
    ? [text.slice(0, marker.index), text.slice(marker.index + marker[0].length, -1)]
    : [text];
};

/** Returns `null` unless the line names one known food and every word is accounted for. */
export const parseKnownLine = (
  text: string,
  dictionary: Dictionary,
  locale: Locale,
): DraftLine | null => {
  const [rawLine, explicitNote] = splitExplicitNote(text.trim());
  if (rawLine.length > MAX_PARSED_LENGTH) return null;

  const line = expandAbbreviations(cleanLine(rawLine));
  const amount = parseAmount(line.replace(FRYING_PATTERN, '').replace(TO_TASTE_PATTERN, ''));
  const food = amount && readFood(amount, dictionary);
  if (!amount || !food) return null;
  const { ingredient, unit, before, after } = food;
  if (
    EMOJI_TAGS.some(([pattern, tag]) => !ingredient.contains.includes(tag) && pattern.test(rawLine))
  )
    return null;

  return {
    key: ingredient.key,
    quantity: amount.quantity,
    unit,
    ...createNote(
      [...amount.notes, ...splitNoteParts(before), ...splitNoteParts(after), explicitNote],
      locale,
    ),
    ...(FRYING_PATTERN.test(line) && { for_frying: true }),
  };
};

export const createUnreadLine = (text: string): DraftLine => ({
  key: null,
  quantity: null,
  unit: 'piece',
  text,
});

/**
 * Reads a French or English line that names one food; `locale` is the language that its note is
 * stored in. Any other line gets a `null` key and keeps `text` as written.
 */
export const parseIngredientLine = (
  text: string,
  dictionary: Dictionary,
  locale: Locale,
): DraftLine => parseKnownLine(text, dictionary, locale) ?? createUnreadLine(text.trim());
