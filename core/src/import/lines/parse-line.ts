import type { Dictionary } from '../../dictionary';
import type { DraftLine } from '../../editor/draft';
import type { Locale, Unit } from '../../schemas/common';
import { findIngredientName, isUnambiguous, type NameMatch } from './match-ingredient';
import { type ParsedAmount, parseAmount } from './parse-amount';

const MAX_PARSED_LENGTH = 300;
/** Text that its author marked as a note is taken as it is. */
const EXPLICIT_NOTE_PATTERN = /\(note\s?: (.+)\)$/;
const FRYING_PATTERN = /[\s,(]+(?:pour (?:la friture|frire)|for (?:deep[ -])?frying)[)\s]*$/i;
const TO_TASTE_PATTERN = /[\s,(]+(?:(?:selon (?:le|votre)|au) go[uû]t|to taste)[)\s]*$/i;
const ARTICLE_PATTERN = /^(?:de la |de l['’]|d['’]|(?:de|du|des|of) )/i;
const TRAILING_UNIT_PATTERN = /^ (clove|sprig|slice)s?\b/i;

interface MeasuredMatch extends NameMatch {
  unit: Unit;
}

/** The readings of a line, the most specific first. */
const listReadings = (amount: ParsedAmount, dictionary: Dictionary): MeasuredMatch[] => {
  const { quantity, unit, unitText, description } = amount;
  const readings: MeasuredMatch[] = [];

  // In "2 gousses de vanille", the unit word is part of the name.
  const nameWithUnit = unitText && findIngredientName(`${unitText} ${description}`, dictionary);
  if (nameWithUnit && nameWithUnit.before === '') readings.push({ ...nameWithUnit, unit: 'piece' });

  const match = findIngredientName(description.replace(ARTICLE_PATTERN, ''), dictionary);
  if (!match) return readings;
  // In "2 garlic cloves", the unit follows the name.
  const trailingUnit = TRAILING_UNIT_PATTERN.exec(match.after)?.[1];
  if (trailingUnit && quantity !== null && !unitText) {
    const after = match.after.replace(TRAILING_UNIT_PATTERN, '');
    readings.push({ ...match, after, unit: trailingUnit.toLowerCase() as Unit });
  }
  return [...readings, { ...match, unit }];
};

const splitNoteParts = (text: string): string[] =>
  text.split(/[()]|,(?!\d)/).map((part) => part.replace(/^[\s.-]+|[\s.-]+$/g, ''));

const parseKnownLine = (text: string, dictionary: Dictionary, locale: Locale): DraftLine | null => {
  const explicitNote = EXPLICIT_NOTE_PATTERN.exec(text)?.[1];
  const line = text.replace(EXPLICIT_NOTE_PATTERN, '');
  if (line.length > MAX_PARSED_LENGTH) return null;

  const amount = parseAmount(line.replace(FRYING_PATTERN, '').replace(TO_TASTE_PATTERN, ''));
  const reading = amount && listReadings(amount, dictionary).find(isUnambiguous);
  if (!amount || !reading) return null;
  // "rice (500 g)" has an amount, so it must not become "rice, to taste".
  if (amount.quantity === null && /\d/.test(reading.after)) return null;

  const note = [
    amount.rangeText,
    ...splitNoteParts(reading.before),
    ...splitNoteParts(reading.after),
    explicitNote,
  ]
    .filter(Boolean)
    .join(', ');
  return {
    key: reading.ingredient.key,
    quantity: amount.quantity,
    unit: reading.unit,
    ...(note && { note: { fr: '', en: '', [locale]: note } }),
    ...(FRYING_PATTERN.test(line) && { for_frying: true }),
  };
};

/**
 * Reads a French or English ingredient line; `locale` is the language that its note is stored in.
 * Unless every word is accounted for, the result has a `null` key and keeps `text` as written.
 */
export const parseIngredientLine = (
  text: string,
  dictionary: Dictionary,
  locale: Locale,
): DraftLine =>
  parseKnownLine(text.trim(), dictionary, locale) ?? {
    key: null,
    quantity: null,
    unit: 'piece',
    text: text.trim(),
  };
