import isEqual from 'lodash/isEqual.js';
import { formatQuantity } from '../amount-text';
import type { Dictionary } from '../dictionary';
import type { DraftLine } from '../editor/draft';
import type { Locale } from '../schemas/common';
import { parseIngredientLine } from './lines';

const FRYING_SUFFIXES: Record<Locale, string> = { fr: ', pour la friture', en: ', for frying' };
const ELISION_PATTERN = /^(?:[aeiouéèœ]|hui|huî|her)/i;

const formatMeasuredName = (
  name: string,
  { quantity, unit }: DraftLine,
  locale: Locale,
): string => {
  if (quantity === null) return name;
  const amount = formatQuantity({ quantity, unit }, locale);
  if (locale === 'en' || unit === 'piece') return `${amount} ${name}`;
  return `${amount} ${ELISION_PATTERN.test(name) ? 'd’' : 'de '}${name}`;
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
