import { type Dictionary, getIngredient, listEntryNames } from '../../dictionary';
import type { DraftLine } from '../../editor/draft';
import type { Locale } from '../../schemas/common';
import { normalizeText } from '../../text';
import { cleanLine } from './clean-text';
import { parseIngredientLines, parseUnknownLine } from './split-foods';

/** A bare number this large, for a food that is weighed, is a weight with its unit left out. */
const MIN_IMPLAUSIBLE_COUNT = 100;

const getTypedAmount = (text: string): Pick<DraftLine, 'quantity' | 'unit'> => {
  const { quantity, unit } = parseUnknownLine(cleanLine(text), 'fr');
  return { quantity, unit };
};

/** Replaces a line's food with typed text. An amount in that text replaces the line's own. */
export const setLineText = (line: DraftLine, text: string): DraftLine =>
  getTypedAmount(text).quantity === null
    ? { ...line, key: null, text }
    : { ...line, key: null, text, quantity: null, unit: 'piece' };

/** Spreads a line's typed text over its fields, as one line per food. Filled fields are kept. */
export const resolveLine = (
  line: DraftLine,
  dictionary: Dictionary,
  locale: Locale,
): DraftLine[] => {
  const { text = '', quantity, unit, note, ...markers } = line;
  const [first, ...others] =
    line.key === null ? parseIngredientLines(text, dictionary, locale) : [];
  if (!first) return [line];
  // Its amount was already split off, so a number that remains is part of the name.
  if (first.key === null && quantity !== null && !/^\d/.test(text)) return [line];
  const amount = quantity === null ? {} : { quantity, unit: unit === 'piece' ? first.unit : unit };
  return [{ ...markers, ...first, ...amount, ...((note?.fr || note?.en) && { note }) }, ...others];
};

/** Gives a line the entry that the user chose, and the amount that its text held, if any. */
export const assignIngredient = ({ text = '', ...line }: DraftLine, key: string): DraftLine => {
  const amount = getTypedAmount(text);
  return line.quantity === null && amount.quantity ? { ...line, ...amount, key } : { ...line, key };
};

/** Applies a suggestion. A note is kept, unless it is only the half-typed end of the chosen name. */
export const selectIngredient = (
  line: DraftLine,
  key: string,
  dictionary: Dictionary,
  locale: Locale,
): DraftLine => {
  const [resolved, ...others] = resolveLine(line, dictionary, locale);
  const note = normalizeText(resolved?.note?.[locale] ?? '');
  const names = normalizeText(listEntryNames(getIngredient(dictionary, key)).join(' '));
  const isHalfTyped = note !== '' && names.includes(` ${note}`);
  return resolved?.key && others.length === 0 && !isHalfTyped
    ? { ...resolved, key }
    : assignIngredient(line, key);
};

/** True for "200" of palm oil: the food cannot be counted, so its unit has to be asked for. */
export const isUnitMissing = (
  { key, quantity, unit }: Pick<DraftLine, 'key' | 'quantity' | 'unit'>,
  dictionary: Dictionary,
): boolean => {
  const ingredient = dictionary.ingredientsByKey.get(key ?? '');
  if (!ingredient || quantity === null || unit !== 'piece') return false;
  if (ingredient.unit === 'ml') return !ingredient.grams.piece;
  return ingredient.unit === 'g' && quantity >= MIN_IMPLAUSIBLE_COUNT;
};
