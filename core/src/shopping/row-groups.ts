import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import { CATEGORIES, type Category, type Locale } from '../schemas/common';
import { localizeText, normalizeText } from '../text';
import type { ListRow } from './list-rows';

/** The list is sorted again at every tick, with the same names. */
const getSortKey = memoize(normalizeText);

/** Groups rows by category, alphabetically, with those that `isSunk` selects last. */
export const groupRows = (
  rows: ListRow[],
  locale: Locale,
  isSunk: (row: ListRow) => boolean = ({ status }) => status === 'bought',
): { category: Category; rows: ListRow[] }[] => {
  const sortedRows = sortBy(rows, isSunk, ({ name, localName }) =>
    getSortKey(localName ?? localizeText(name, locale)),
  );
  const rowsByCategory = groupBy(sortedRows, 'category');
  return CATEGORIES.flatMap((category) => {
    const categoryRows = rowsByCategory[category];
    return categoryRows ? { category, rows: categoryRows } : [];
  });
};
