import { MAX_TYPED_ITEM_LENGTH } from '../../schemas/list-entry';
import type { AssistantIndex } from '../assistant-index';
import { BIAS_FEATURE, getConfidence } from '../classifier';
import { findSpanAt } from './phrase-matcher';
import { isNumeral } from './tokenizer';

const WORD_OR_PUNCTUATION_PATTERN = /\d+[.,/]\d+|[\p{L}\p{M}\d]+|[,;:.!?+&\n]/gu;
const NEIGHBOUR_OFFSETS = [-3, -2, -1, 0, 1, 2];

/** `start` and `end` count characters. */
interface ItemWord {
  start: number;
  end: number;
  features: string[];
}

const findWordClass = (tokens: string[], index: AssistantIndex): string => {
  const [token] = tokens;
  if (!token) return 'PUNCTUATION';
  if (isNumeral(token)) return 'number';
  const cues = [...index.cues.grammar.findAll(tokens), ...index.cues.intent.findAll(tokens)];
  return (
    cues.find(({ value }) => ['container', 'add', 'put', 'shopping', 'person'].includes(value))
      ?.value ??
    index.entities.findAll(tokens)[0]?.value.type ??
    `${index.tokenizer.isContentWord(token)}_${index.wishStems.has(index.tokenizer.toStem(token))}`
  );
};

export const listItemWords = (text: string, index: AssistantIndex): ItemWord[] => {
  const words = [...text.matchAll(WORD_OR_PUNCTUATION_PATTERN)];
  const tokenLists = words.map(([word]) => index.tokenizer.tokenize(word));
  const tokens = words.map(([word], position) => tokenLists[position]?.at(-1) ?? word.trim());
  const foods = index.foods.matcher.findLongest(tokens);
  const classes = tokenLists.map((wordTokens, position) => {
    const food = findSpanAt(foods, position);
    return food ? `FOOD_${food.start === position}` : findWordClass(wordTokens, index);
  });
  return words.map(({ 0: word, index: start }, position) => {
    const getStem = (offset: number): string =>
      index.tokenizer.toStem(tokens[position + offset] ?? '$');
    const getClass = (offset: number): string => classes[position + offset] ?? '$';
    const followsVerb = classes.slice(0, position).some((name) => name === 'add' || name === 'put');
    const features = NEIGHBOUR_OFFSETS.flatMap((offset) => [
      `${offset}:${getStem(offset)}`,
      `${offset}:${getStem(offset)}&${getClass(0)}`,
      `${offset}:${getStem(offset)}_${getStem(offset + 1)}`,
      `${offset}:${getClass(offset)}&${getStem(0)}`,
      `${offset}:${getClass(offset)}_${getClass(offset + 1)}&${getClass(0)}`,
    ]);
    return {
      start,
      end: start + word.length,
      features: [
        BIAS_FEATURE,
        ...features,
        `${getClass(-2)}_${getStem(-1)}_${getClass(0)}`,
        `${getClass(-1)}_${getStem(0)}_${getClass(1)}`,
        `verb:${followsVerb}&${getClass(0)}`,
        `ending:${getStem(0).slice(-2)}`,
      ],
    };
  });
};

/** Returns the things to buy as the user wrote them, food or not: "2 kg de riz", "gaz". */
export const extractItems = (text: string, index: AssistantIndex): string[] => {
  const spans: { start: number; end: number }[] = [];
  let isInItem = false;
  for (const { start, end, features } of listItemWords(text, index)) {
    const predictions = index.classifyItemWord(features);
    const last = spans.at(-1);
    const isInner = getConfidence(predictions, 'inner') > getConfidence(predictions, 'first');
    const wasInItem = isInItem;
    isInItem = getConfidence(predictions, 'outer') < 0.5;
    if (isInItem && wasInItem && isInner && last) last.end = end;
    else if (isInItem) spans.push({ start, end });
  }
  return spans
    .map(({ start, end }) => text.slice(start, end).slice(0, MAX_TYPED_ITEM_LENGTH))
    .filter((item) =>
      index.tokenizer
        .tokenize(item)
        .some((token) => index.tokenizer.isContentWord(token) || isNumeral(token)),
    );
};
