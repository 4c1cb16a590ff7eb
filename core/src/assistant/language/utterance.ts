import type { Match, Span } from './phrase-matcher';
import { BOUNDARY } from './tokenizer';

/** A phrase that names something. Its types are the entities', and a few that resolve to those. */
export interface Mention extends Match<string> {
  type: string;
}

/** A message, tokenised and annotated. The classifiers and the entity extraction both read this. */
export interface Utterance {
  text: string;
  tokens: string[];
  /** In order, without overlaps. */
  mentions: Mention[];
  /** Dish names made of ordinary food words, such as "riz au poulet". They overlap `mentions`. */
  descriptiveNames: Mention[];
  polarityCues: Match<string>[];
  grammarCues: Match<string>[];
  intentCues: string[];
}

export const hasCue = (utterance: Utterance, ...names: string[]): boolean =>
  utterance.intentCues.some((name) => names.includes(name)) ||
  [...utterance.polarityCues, ...utterance.grammarCues].some(({ value }) => names.includes(value));

export const filterMentions = ({ mentions }: Utterance, ...types: string[]): Mention[] =>
  mentions.filter(({ type }) => types.includes(type));

export const hasMention = (utterance: Utterance, ...types: string[]): boolean =>
  filterMentions(utterance, ...types).length > 0;

export const hasDishName = (utterance: Utterance): boolean =>
  hasMention(utterance, 'dish') || utterance.descriptiveNames.length > 0;

/** True when the grammar cue ends at most `maxGap` tokens before `span`, in the same clause. */
export const hasCueBefore = (
  { grammarCues, tokens }: Utterance,
  name: string,
  { start }: Span,
  maxGap: number,
): boolean =>
  grammarCues.some(
    ({ value, end }) =>
      value === name &&
      end <= start &&
      start - end <= maxGap &&
      !tokens.slice(end, start).includes(BOUNDARY),
  );
