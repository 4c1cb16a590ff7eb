import isEqual from 'lodash/isEqual.js';
import { formatUnit } from '../amount-text';
import type { Dictionary } from '../dictionary';
import type { DraftLine } from '../editor/draft';
import { isLocalMeasure, type LocalMeasure } from '../measure-names';
import type { Locale, Unit } from '../schemas/common';
import { parseIngredientLine } from './lines';

/** "(s)" marks the plural ending. */
// biome-ignore format: a lookup table reads better as a paragraph
const UNIT_NAMES: Record<Locale, Record<Exclude<Unit, LocalMeasure>, string>> = {
  fr: {
    g: 'g', kg: 'kg', ml: 'ml', l: 'l', tsp: 'c. à café', tbsp: 'c. à soupe', pinch: 'pincée(s)',
    piece: '', clove: 'gousse(s)', bunch: 'botte(s)', sprig: 'brin(s)', slice: 'tranche(s)',
    tin: 'boîte(s)', sachet: 'sachet(s)',
  },
  en: {
    g: 'g', kg: 'kg', ml: 'ml', l: 'l', tsp: 'tsp', tbsp: 'tbsp', pinch: 'pinch(es)', piece: '',
    clove: 'clove(s)', bunch: 'bunch(es)', sprig: 'sprig(s)', slice: 'slice(s)', tin: 'tin(s)',
    sachet: 'sachet(s)',
  },
};

const FRYING_SUFFIXES: Record<Locale, string> = { fr: ', pour la friture', en: ', for frying' };
const ELISION_PATTERN = /^(?:[aeiouéèœ]|hui|huî|her)/i;

const formatMeasuredName = (
  name: string,
  { quantity, unit }: DraftLine,
  locale: Locale,
): string => {
  if (quantity === null) return name;
  const number = locale === 'fr' ? String(quantity).replace('.', ',') : String(quantity);
  const unitName = isLocalMeasure(unit)
    ? formatUnit(unit, quantity, locale)
    : UNIT_NAMES[locale][unit].replace(/\((\w+)\)/, quantity > 1 ? '$1' : '');
  if (!unitName) return `${number} ${name}`;
  if (locale === 'en') return `${number} ${unitName} ${name}`;
  return `${number} ${unitName} ${ELISION_PATTERN.test(name) ? 'd’' : 'de '}${name}`;
};

/** Writes a line as people do, in a form that `parseIngredientLine` reads back unchanged. */
export const formatIngredientLine = (
  line: DraftLine,
  dictionary: Dictionary,
  locale: Locale,
): string => {
  const ingredient = dictionary.ingredientsByKey.get(line.key ?? '');
  if (!ingredient) {
    const text = formatMeasuredName(line.text ?? line.key ?? '', line, locale);
    return [text, line.note?.[locale]].filter(Boolean).join(', ');
  }

  const isSingle = line.unit === 'piece' && (line.quantity ?? 2) <= 1;
  const name = (!isSingle && ingredient.plural?.[locale]) || ingredient.name[locale];
  const measuredName = formatMeasuredName(name, line, locale);
  const suffix = line.for_frying ? FRYING_SUFFIXES[locale] : '';
  const note = line.note?.[locale];
  if (!note) return measuredName + suffix;

  const plainText = `${measuredName}, ${note}${suffix}`;
  const explicitText = `${measuredName}${suffix} (note${locale === 'fr' ? ' ' : ''}: ${note})`;
  const isPlainTextExact = isEqual(
    parseIngredientLine(plainText, dictionary, locale),
    parseIngredientLine(explicitText, dictionary, locale),
  );
  return isPlainTextExact ? plainText : explicitText;
};
