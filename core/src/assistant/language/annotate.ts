import type { AssistantIndex } from '../assistant-index';
import { findNumberMentions } from './numbers';
import { containsSpan, findSpanAt, keepLongest, type Match } from './phrase-matcher';
import type { Mention, Utterance } from './utterance';

const MAX_NAME_LENGTH = 8;
const MIN_PROPER_WORD_LENGTH = 3;
const NEGATIONS = ['sans', 'without', 'no'];
const NAME_PART_TYPES = ['food', 'style', 'dish_type', 'quality', 'country', 'number'];

/** A proper name holds a word that only dishes use, or a food that the dish lacks: "ginger beer". */
const classifyName = (
  words: string[],
  parts: Mention[],
  freeWords: string[],
  index: AssistantIndex,
): 'proper' | 'descriptive' | undefined => {
  const matches = [...index.dishes.findCards(words)];
  if (matches.length === 0) return undefined;
  const isProper = (word: string): boolean =>
    word.length >= MIN_PROPER_WORD_LENGTH && index.isDishWord(word);
  const wholeNameCards = matches.filter(([, match]) => match === 'title' || match === 'alias');
  const types = parts.map(({ type }) => type);
  if (wholeNameCards.length === 0) {
    if (types.includes('quality') || types.includes('country')) return undefined;
    if (freeWords.length > 0) return freeWords.every(isProper) ? 'proper' : undefined;

    // "Egusi soup" names a dish even when every title goes on: "Egusi soup with eba".
    const namesOneFood = types.filter((type) => type === 'food').length === 1;
    return namesOneFood &&
      (types.length === 2 || index.vocabulary.words.dishes.includes(words.join(' ')))
      ? 'descriptive'
      : undefined;
  }
  if (freeWords.some(isProper) || (freeWords.length > 0 && freeWords.length + parts.length > 1))
    return 'proper';
  if (!types.includes('food') && types.length < 2) return undefined;
  const isLiteral = parts
    .filter(({ type }) => type === 'food')
    .every(({ value }) =>
      index.foods
        .getFood(value)
        .members.some(({ key }) => matches.some(([card]) => card.ingredient_keys.includes(key))),
    );
  if (isLiteral) return 'descriptive';
  // Garri only sounds like gaari, a millet porridge.
  return parts.length > 1 ? 'proper' : undefined;
};

const findDishNames = (
  tokens: string[],
  mentions: Mention[],
  links: Match<string>[],
  index: AssistantIndex,
): Record<'proper' | 'descriptive', Mention[]> => {
  const { isContentWord } = index.tokenizer;
  const names = { proper: [] as Mention[], descriptive: [] as Mention[] };
  const isBreak = tokens.map((token, position) => {
    const mention = findSpanAt(mentions, position);
    if (mention) return !NAME_PART_TYPES.includes(mention.type);
    return isContentWord(token) ? NEGATIONS.includes(token) : !findSpanAt(links, position);
  });
  const splitsMention = (position: number): boolean =>
    mentions.some(({ start, end }) => start < position && position < end);

  for (let start = 0; start < tokens.length; start += 1) {
    if (!isContentWord(tokens[start] ?? '') || splitsMention(start)) continue;
    for (let end = Math.min(tokens.length, start + MAX_NAME_LENGTH); end > start; end -= 1) {
      const words = tokens.slice(start, end);
      if (isBreak.slice(start, end).includes(true) || splitsMention(end)) continue;
      if (!isContentWord(words.at(-1) ?? '')) continue;
      const kind = classifyName(
        words,
        mentions.filter((mention) => containsSpan({ start, end }, mention)),
        words.filter(
          (word, offset) => isContentWord(word) && !findSpanAt(mentions, start + offset),
        ),
        index,
      );
      if (!kind) continue;
      names[kind].push({ type: 'dish', value: words.join(' '), start, end });
      start = end - 1;
      break;
    }
  }
  return names;
};

export const annotateText = (text: string, index: AssistantIndex): Utterance => {
  const tokens = index.tokenizer
    .tokenize(text)
    .flatMap((token) => (index.isKnownWord(token) ? token : index.correctWord(token)));
  const grammarCues = index.cues.grammar.findAll(tokens);
  const foods = index.foods.matcher.findAll(tokens).map((match) => ({ ...match, type: 'food' }));
  const phrases = keepLongest([
    ...index.entities
      .findAll(tokens)
      .map(({ value, ...span }) => ({ ...span, ...value }))
      // "Moins d'huile" must not split "huile de palme".
      .filter(
        ({ type, end }) =>
          type !== 'quality' || !foods.some((food) => food.start < end && end < food.end),
      ),
    ...foods,
  ]);
  const parts = [
    ...phrases.filter(({ type }) => type !== 'number'),
    ...findNumberMentions(tokens, phrases, grammarCues),
  ];
  const links = grammarCues.filter(({ value }) => value === 'name_link');
  const { proper, descriptive } = findDishNames(tokens, parts, links, index);
  return {
    text,
    tokens,
    mentions: keepLongest([...proper, ...parts]),
    descriptiveNames: descriptive,
    grammarCues,
    polarityCues: index.cues.polarity.findLongest(tokens),
    intentCues: [...new Set(index.cues.intent.findAll(tokens).map(({ value }) => value))],
  };
};
