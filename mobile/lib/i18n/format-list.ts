import { addDays, getDayOfMonth, groupRows, type ListRow } from '@calebasse/core';
import type { ListPeriod } from '../hooks/shopping/use-list-period';
import {
  capitalize,
  formatDate,
  formatDateRange,
  formatExactAmount,
  formatIngredientName,
  formatKitchenAmount,
} from './format';
import { joinBlocks } from './plain-text';
import type { I18n } from './use-i18n';

export const formatListPeriod = ({ weekStart, days }: ListPeriod, i18n: I18n): string => {
  const dates = (days.length > 0 ? days : [0, 6]).map((day) => addDays(weekStart, day));
  const lastDate = dates.at(-1) ?? weekStart;
  const isRange = days.every((day, index) => day - index === days[0]);
  if (isRange) return formatDateRange(dates[0] ?? weekStart, lastDate, i18n);
  return [...dates.slice(0, -1).map(getDayOfMonth), formatDate(lastDate, i18n)].join(', ');
};

export const formatRowName = (row: ListRow, i18n: I18n): string =>
  row.localName ? capitalize(row.localName) : formatIngredientName({ ...row, ...row.sale }, i18n);

/** `amount` is what to ask the seller for, and `detail` the exact sum where it differs. */
export const formatRowAmounts = (
  { sale, quantity, unit, status }: ListRow,
  i18n: I18n,
): { amount: string | null; detail: string | null } => {
  const amount = sale && formatExactAmount(sale, i18n);
  const sum = quantity === null ? null : formatKitchenAmount({ quantity, unit }, i18n);
  if (status === 'partly_bought' && amount && sum)
    return {
      amount: i18n.t('shopping.more', { amount }),
      detail: i18n.t('shopping.needed', { amount: sum }),
    };
  // The sum is rounded, so 1.75 kg would read as "1.8 kg needed" beside "1.75 kg".
  const isAsSold =
    sum === amount ||
    ((sale?.unit === 'kg' || sale?.unit === 'l') &&
      sum === formatKitchenAmount({ ...sale, unit: sale.unit }, i18n));
  return {
    amount,
    detail: sum === null || isAsSold ? null : i18n.t('shopping.needed', { amount: sum }),
  };
};

const formatRowLine = (row: ListRow, i18n: I18n): string => {
  const name = formatRowName(row, i18n);
  if (!row.sale) return `• ${name}`;
  return `• ${i18n.t('common.namedValue', { name, value: formatExactAmount(row.sale, i18n) })}`;
};

/** The reader is going to buy, so the text holds only what is still missing. */
export const formatListAsText = (rows: ListRow[], period: string, i18n: I18n): string =>
  joinBlocks([
    [`${i18n.t('week.shoppingList')} · ${period}`],
    ...groupRows(
      rows.filter(({ status }) => status !== 'bought'),
      i18n.locale,
    ).map((group) => [
      i18n.t(`categories.${group.category}`).toUpperCase(),
      ...group.rows.map((row) => formatRowLine(row, i18n)),
    ]),
  ]);
