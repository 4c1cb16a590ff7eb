import { DAYS } from '../calendar';
import { formatMoney, roundEstimate } from '../prices/money';
import type { Locale, LocalizedText } from '../schemas/common';
import type { SlotPosition } from '../schemas/plan';
import { localizeText } from '../text';
import texts from './texts.json';

export type TextKey = keyof typeof texts.sentences;

/** Writes in the user's language. */
export interface Formatter {
  format: (key: TextKey, values?: Record<string, string | number | LocalizedText>) => string;
  formatList: (items: (string | LocalizedText)[], conjunction?: 'and' | 'or') => string;
  /** The label of a vocabulary value, such as the style `grill`; the value itself if it has none. */
  formatLabel: (type: string, value: string | number) => string;
  /** `day` counts from this week's Monday. */
  formatDay: (day: number) => string;
  formatSlot: (position: SlotPosition) => string;
  formatCost: (amount: number) => string;
  localize: (text: string | LocalizedText) => string;
}

const LABELS = new Map(Object.entries(texts.labels));

export const joinSentences = (...sentences: (string | false | null | undefined)[]): string =>
  sentences.filter(Boolean).join(' ');

export const createFormatter = (locale: Locale, country: string | null): Formatter => {
  const localize = (text: string | number | LocalizedText): string =>
    typeof text === 'object' ? localizeText(text, locale) : String(text);
  const format: Formatter['format'] = (key, values = {}) =>
    texts.sentences[key][locale].replace(/\{(\w+)\}/g, (_, name) => localize(values[name] ?? ''));
  const formatLabel: Formatter['formatLabel'] = (type, value) =>
    localize(LABELS.get(`${type}.${value}`) ?? value);
  const addWeek = (day: number, text: string): string =>
    day < DAYS.length ? text : format('ofNextWeek', { day: text });
  return {
    format,
    formatLabel,
    localize,
    formatDay: (day) => addWeek(day, formatLabel('day', day % DAYS.length)),
    formatSlot: ({ day, meal }) =>
      addWeek(day, `${formatLabel('day', day % DAYS.length)} ${formatLabel('slot', meal)}`),
    formatCost: (amount) => formatMoney(roundEstimate(amount), country ?? '', locale),
    formatList: (items, conjunction = 'and') => {
      const names = [...new Set(items.map(localize))];
      const lastName = names.pop() ?? '';
      return names.length > 0 ? `${names.join(', ')} ${format(conjunction)} ${lastName}` : lastName;
    },
  };
};
