import { findSpanAt, type Match } from './phrase-matcher';
import { isNumeral } from './tokenizer';
import type { Mention } from './utterance';

const MULTIPLIERS = new Map([
  ['k', 1000],
  ['mille', 1000],
  ['thousand', 1000],
]);
/** "20 h" is a time of day, and "2 h" a duration. */
const MAX_DURATION_HOURS = 6;
/** A bare number from here up is a sum of money, not a count of people. */
const MIN_BARE_MONEY = 500;

/** Joins "vingt cinq", "deux cents" and "5 k" into one number each. */
const listNumbers = (tokens: string[], mentions: Mention[]): Match<number>[] => {
  const numbers: Match<number>[] = [];
  for (const [start, token] of tokens.entries()) {
    const mention = findSpanAt(mentions, start);
    if (mention && mention.type !== 'number') continue;
    const value =
      MULTIPLIERS.get(token) ?? Number(mention?.value ?? (isNumeral(token) ? token : 0));
    const last = numbers.at(-1);
    if (!value) continue;
    if (last?.end === start && !isNumeral(token)) {
      last.value = value >= 100 ? last.value * value : last.value + value;
      last.end += 1;
    } else if (token !== 'k') numbers.push({ start, end: start + 1, value });
  }
  return numbers;
};

/** Types each number by its neighbours: a duration, a sum of money, a count of people or a bare number. */
export const findNumberMentions = (
  tokens: string[],
  mentions: Mention[],
  grammar: Match<string>[],
): Mention[] => {
  const numbers = listNumbers(tokens, mentions);
  return numbers.flatMap(({ start, end, value }): Mention[] => {
    const create = (type: string, amount = value, last = end): Mention[] => [
      { type, value: String(amount), start, end: last },
    ];
    const nextType = mentions.find((mention) => mention.start === end)?.type;
    const previousType = mentions.find((mention) => mention.end === start)?.type;
    if (tokens[start - 1] === 'h') return [];
    if (/^m(n|ins?|inutes?)?$/.test(tokens[end] ?? '')) return create('minutes', value, end + 1);
    if (/^(h|hrs?|pm)$/.test(tokens[end] ?? '')) {
      const extra = numbers.find((number) => number.start === end + 1);
      return value <= MAX_DURATION_HOURS && tokens[end] !== 'pm'
        ? create('minutes', value * 60 + (extra?.value ?? 0), extra?.end ?? end + 1)
        : [];
    }
    if (nextType === 'currency' || previousType === 'currency') return create('money');
    const isBefore = (name: string): boolean =>
      grammar.some((cue) => cue.value === name && cue.start === end);
    if (isBefore('other_unit')) return [];
    if (nextType === 'measure' || nextType === 'food') return create('number');
    if (isBefore('people')) return create('servings');
    if (value >= MIN_BARE_MONEY) return create('money');
    const isHeadcount = grammar.some((cue) => cue.value === 'headcount' && cue.end === start);
    return create(isHeadcount ? 'servings' : 'number');
  });
};
