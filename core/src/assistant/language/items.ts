import type { Locale } from '../../schemas/common';
import { MAX_TYPED_ITEM_LENGTH } from '../../schemas/list-entry';
import type { AssistantIndex } from '../assistant-index';
import { isNumeral } from './tokenizer';

const WORD_OR_PUNCTUATION_PATTERN = /\d+[.,/]\d+|[\p{L}\p{M}\d]+|[,;:.!?+&\n]/gu;
/** Over one letter per word: an item is names (n) and quantities (q), which linking words (l) may join. */
const ITEM_PATTERN = /[nq](l{0,2}[nq])*/g;

/** In "charcoal for the barbecue", the barbecue is not an item. */
const PURPOSE_WORDS = ['pour', 'for'];

const classifyWord = (word: string, index: AssistantIndex): 'n' | 'q' | 'l' | '-' => {
  const tokens = index.tokenizer.tokenize(word);
  const [token] = tokens;
  if (!token || index.cues.list.findAll(tokens).length > 0) return '-';
  if (index.cues.intent.findAll(tokens).some(({ value }) => value === 'person')) return '-';
  const isQuantity =
    isNumeral(token) ||
    index.entities
      .findAll(tokens)
      .some(({ value }) => ['number', 'measure'].includes(value.type)) ||
    index.cues.grammar.findAll(tokens).some(({ value }) => value === 'container');
  if (isQuantity) return 'q';
  if (index.vocabulary.words.linking.includes(token)) return 'l';
  return tokens.some(index.tokenizer.isContentWord) || token === 'petit' ? 'n' : '-';
};

/** Dictation leaves out commas. English is left whole, since "banana bread" is one thing. */
const splitFoods = (phrase: string, { foods, tokenizer }: AssistantIndex): string[] => {
  const words = phrase.split(' ');
  return foods.matcher.findLongest(tokenizer.tokenize(phrase)).length === words.length
    ? words
    : [phrase];
};

/** Returns the things to buy as the user wrote them, food or not: "2 kg de riz", "gaz". */
export const extractItems = (text: string, locale: Locale, index: AssistantIndex): string[] => {
  const words = [...text.matchAll(WORD_OR_PUNCTUATION_PATTERN)];
  const classes = words.map(([word]) => classifyWord(word, index)).join('');
  const items: string[] = [];
  for (const { 0: run, index: start } of classes.matchAll(ITEM_PATTERN)) {
    const last = words[start + run.length - 1];
    const phrase = text.slice(words[start]?.index, last && last.index + last[0].length);
    const statesPurpose = words
      .slice(Math.max(0, start - 2), start)
      .some(([word]) => PURPOSE_WORDS.includes(word));
    if (statesPurpose && items.length > 0) continue;
    // In "no more onions, add two kilos", the amount belongs to the item before it.
    if (run.includes('n')) items.push(...(locale === 'fr' ? splitFoods(phrase, index) : [phrase]));
    else if (items.length > 0) items.push(`${phrase} ${items.pop()}`);
  }
  return items.map((item) => item.slice(0, MAX_TYPED_ITEM_LENGTH));
};
