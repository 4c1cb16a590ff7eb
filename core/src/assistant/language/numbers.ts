import { findDurations } from '../../durations';
import { NUMBER_WORDS } from '../vocabulary/spellings';
import { applyRewrites } from './tokenize';

const MAX_SERVING_COUNT = 500;
const NUMBER_WORD_PATTERN = new RegExp(`\\b(${Object.keys(NUMBER_WORDS).join('|')})\\b`, 'g');

const NUMBER_REWRITES: [RegExp, string][] = [
  [/\b1 (\d\d) de\b/g, '$1'],
  [/(\d) (?:petite?s?|bonnes?|bon|short|good|whole|full|grosses?) /g, '$1 '],
  [/\b([1-6])0 (?:et )?([1-9])\b/g, '$1$2'],
  [/(\d)(?:mn|mins|m)\b/g, '$1 min'],
  [/(\d)hrs?\b/g, '$1 h'],
  [/\b3 (?:quarts? d|quarters? of an) h\b/g, '45 min'],
  [/\b(?:1 )?(?:quart d h|quart dheure|quarter (?:of an )?h)\b/g, '15 min'],
  [/\b(?:1 )?(?:demie? h|half (?:an )?h)\b/g, '30 min'],
  [/\b(\d) and a 30 min\b/g, '$1 h 30'],
  [/\b(?:an|the) h\b/g, '1 h'],
  [/(\d) ?h (?:et demie?|and a half)\b/g, '$1 h 30'],
  [/(\d) ?h et quart\b/g, '$1 h 15'],
  // "À 20 h" and "pour 13 h" are times of day.
  [/\b(?:[7-9]|1\d|2[0-3]) ?h(?: ?\d\d)?\b/g, ''],
];

/** A bare 1 is an article: "pour un mafé". */
const SERVINGS_PATTERN =
  /\b(\d+) (?:personnes?|people|persons?|invites|guests|convives|adultes|adults|parts|portions|servings|couverts|of us)\b|\b(?:pour|for|feed|serves?|sommes|serons|on est|on sera|we are|family of) (?!1\b)(\d+)\b(?! (?:min|h|kg|g|kilos?|verres?|cups?|tasses?|jours?|days?|litres?)\b)/;

const toDigitText = (tokens: string[]): string =>
  applyRewrites(
    tokens.join(' ').replace(NUMBER_WORD_PATTERN, (word) => String(NUMBER_WORDS[word])),
    NUMBER_REWRITES,
  );

export const findTimeLimit = (tokens: string[]): number | null =>
  findDurations(toDigitText(tokens)).find((minutes) => minutes >= 1) ?? null;

export const findServingCount = (tokens: string[]): number | null => {
  const [, countBeforeNoun, bareCount] = SERVINGS_PATTERN.exec(toDigitText(tokens)) ?? [];
  const count = Number(countBeforeNoun ?? bareCount);
  return count >= 1 && count <= MAX_SERVING_COUNT ? count : null;
};
