import {
  type Amount,
  addDays,
  type CalendarDate,
  COUNTRY_NAMES,
  DAYS,
  type DietConflict,
  findMeasuringHint,
  formatDecimal,
  formatKitchenFraction,
  formatMinutes,
  formatQuantity,
  getDayOfMonth,
  getMonthIndex,
  inflectFrenchNote,
  type LocalizedText,
  type Meal,
  type RecipeCard,
  type RecipeIngredient,
  type SaleUnit,
  type SlotPosition,
  toDisplayAmount,
} from '@calebasse/core';
import type { I18n } from './use-i18n';

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const formatNumber = (value: number, { locale }: I18n): string =>
  formatDecimal(value, locale);

export const formatExactAmount = (
  amount: { quantity: number; unit: SaleUnit },
  { locale }: I18n,
  number?: string,
): string => formatQuantity(amount, locale, number);

export const formatAmount = (amount: Amount, i18n: I18n): string =>
  formatExactAmount(toDisplayAmount(amount), i18n);

/** Like `formatAmount`, with "⅔" in place of 0.67. */
export const formatKitchenAmount = (amount: Amount, i18n: I18n): string =>
  formatExactAmount(toDisplayAmount(amount), i18n, formatKitchenFraction(amount) ?? undefined);

interface NamedQuantity {
  name: LocalizedText;
  plural?: LocalizedText | null;
  quantity: number | null;
  unit: SaleUnit;
}

const isSingle = ({ quantity, unit }: NamedQuantity): boolean =>
  unit === 'piece' && quantity !== null && quantity <= 1;

export const formatIngredientName = (line: NamedQuantity, { localize }: I18n): string =>
  capitalize(localize(line.plural && !isSingle(line) ? line.plural : line.name));

/** The note agrees in number with the name that `formatIngredientName` gives. */
export const formatIngredientNote = (line: RecipeIngredient, { t, localize }: I18n): string => {
  const { note, plural, for_frying } = line;
  const text = note
    ? localize(plural ? { ...note, fr: inflectFrenchNote(note.fr, !isSingle(line)) } : note)
    : '';
  const purpose = for_frying && !/fri(?:re|ture)|frying/.test(text) ? t('recipe.forFrying') : '';
  const option =
    line.optional && !/facultati|optional|à part|on the side/.test(text)
      ? t('recipe.optional')
      : '';
  return [text, purpose, option].filter(Boolean).join(', ');
};

export const formatMeasuringHint = (line: RecipeIngredient, i18n: I18n): string => {
  const hint = findMeasuringHint(line);
  if (!hint) return '';
  const amount = hint.kind === 'beaten' ? formatKitchenAmount(hint.amount, i18n) : undefined;
  return i18n.t(`recipe.hints.${hint.kind}`, { ...hint, amount });
};

/** `details` that are not empty follow in brackets. */
export const formatIngredientLine = (
  line: RecipeIngredient,
  i18n: I18n,
  details: string[] = [],
): string => {
  const { quantity, unit } = line;
  const name = formatIngredientName(line, i18n);
  const text =
    quantity === null
      ? name
      : i18n.t('common.namedValue', { name, value: formatKitchenAmount({ quantity, unit }, i18n) });
  const detail = details.filter(Boolean).join(', ');
  return detail ? `${text} (${detail})` : text;
};

export const splitSeconds = (
  totalSeconds: number,
): Record<'hours' | 'minutes' | 'seconds', number> => ({
  hours: Math.floor(totalSeconds / 3600),
  minutes: Math.floor(totalSeconds / 60) % 60,
  seconds: totalSeconds % 60,
});

export const formatClock = (totalSeconds: number): string => {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const [first, ...rest] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
};

export const formatDuration = (totalSeconds: number): string => {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  return [minutes > 0 && formatMinutes(minutes), seconds > 0 && `${seconds}\u00a0s`]
    .filter(Boolean)
    .join(' ');
};

export const formatAdvance = (hours: number, { t }: I18n): string =>
  t('recipe.advance', {
    duration:
      hours >= 48 ? t('recipe.days', { count: Math.ceil(hours / 24) }) : formatMinutes(hours * 60),
  });

export const formatOrigin = (
  card: Pick<RecipeCard, 'country' | 'total_minutes'>,
  { localize }: I18n,
): string => `${localize(COUNTRY_NAMES[card.country])} · ${formatMinutes(card.total_minutes)}`;

const getListItem = (list: string, index: number): string => list.split(' ')[index] ?? '';

/** `day` may lie in another week: -1 is a Sunday. */
export const formatDayName = (day: number, { t }: I18n): string =>
  getListItem(t('calendar.days'), day - DAYS.length * Math.floor(day / DAYS.length));

export const formatShortDayName = (day: number, i18n: I18n): string =>
  capitalize(formatDayName(day, i18n).slice(0, 3));

export const formatDayList = (days: readonly number[], i18n: I18n): string => {
  if (days.length === 0) return i18n.t('calendar.never');
  if (days.length === DAYS.length) return i18n.t('calendar.everyDay');
  if (days.join('') === '01234') return i18n.t('calendar.weekdays');
  return days.map((day) => formatShortDayName(day, i18n)).join(', ');
};

export const formatMealName = (meal: Meal, isRamadan: boolean, { t }: I18n): string =>
  isRamadan && meal !== 'lunch' ? t(`ramadanMeals.${meal}`) : t(`meals.${meal}`);

export const formatSlotName = ({ day, meal }: SlotPosition, i18n: I18n): string => {
  const slot = i18n.t(`slotNames.${meal}`, { day: formatDayName(day, i18n) });
  if (day < 0) return i18n.t('calendar.weekBefore', { slot });
  return day < DAYS.length ? slot : i18n.t('calendar.weekAfter', { slot });
};

export const formatDate = (date: CalendarDate, { t }: I18n): string =>
  `${getDayOfMonth(date)} ${getListItem(t('calendar.shortMonths'), getMonthIndex(date))}`;

/** `month` is `YYYY-MM`. */
export const formatMonth = (month: string, { t }: I18n): string =>
  `${getListItem(t('calendar.shortMonths'), getMonthIndex(`${month}-01`))} ${month.slice(0, 4)}`;

export const formatDateRange = (start: CalendarDate, end: CalendarDate, i18n: I18n): string => {
  if (start === end) return formatDate(end, i18n);
  const isOneMonth = getMonthIndex(start) === getMonthIndex(end);
  return `${isOneMonth ? getDayOfMonth(start) : formatDate(start, i18n)} – ${formatDate(end, i18n)}`;
};

export const formatWeekRange = (weekStart: CalendarDate, i18n: I18n): string =>
  formatDateRange(weekStart, addDays(weekStart, 6), i18n);

export const formatConflict = (conflict: DietConflict, { t, localize }: I18n): string => {
  if (conflict.reason === 'not_light') return t('diet.notLight');
  const ingredients = conflict.ingredients.map(localize).join(', ');
  if (conflict.reason === 'unchecked') return t('diet.unchecked', { ingredients });
  if (conflict.reason === 'disliked') return t('diet.containsDisliked', { ingredients });
  if (conflict.reason === 'chilli') return t('diet.chilliCookedIn', { ingredients });
  const sentence = t(`diet.containsTag.${conflict.tag}`);
  return ingredients ? `${sentence} (${ingredients})` : sentence;
};

/** `null` when there is no conflict. */
export const formatConflictTitle = (conflicts: DietConflict[], { t }: I18n): string | null => {
  if (conflicts.length === 0) return null;
  return t(
    conflicts.every(({ reason }) => reason === 'unchecked')
      ? 'diet.uncheckedTitle'
      : 'diet.conflictTitle',
  );
};
