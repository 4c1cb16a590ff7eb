import { isLocalMeasure, MEASURE_NAMES } from '../../measure-names';
import { type Amount, toDisplayAmount } from '../../quantities';
import type { LocalizedText } from '../../schemas/common';
import { localizeText } from '../../text';
import type { Turn } from '../turn';
import type { Texts } from './french';

type OptionalText = string | false | null | undefined;

export const joinWords = (...words: OptionalText[]): string => words.filter(Boolean).join(' ');

export const joinSentences = (...sentences: OptionalText[]): string => joinWords(...sentences);

export const joinList = (items: string[], conjunction: string): string => {
  const uniqueItems = [...new Set(items)];
  const lastItem = uniqueItems.pop() ?? '';
  return uniqueItems.length > 0 ? `${uniqueItems.join(', ')} ${conjunction} ${lastItem}` : lastItem;
};

export const formatName = (name: LocalizedText, { context }: Turn): string =>
  localizeText(name, context.locale);

export const formatNames = (
  names: LocalizedText[],
  turn: Turn,
  conjunction = turn.texts.and,
): string =>
  joinList(
    names.map((name) => formatName(name, turn)),
    conjunction,
  );

export const formatAmount = (amount: Amount, texts: Texts): string => {
  const { quantity, unit } = toDisplayAmount(amount);
  const [singular, plural = singular] = isLocalMeasure(unit)
    ? MEASURE_NAMES[unit][texts.decimalSeparator === ',' ? 'fr' : 'en']
    : texts.units[unit];
  const number = String(quantity).replace('.', texts.decimalSeparator);
  return `${number} ${quantity >= 2 ? plural : singular}`.trim();
};
