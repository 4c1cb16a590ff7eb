import type { Intent } from '../../schemas/assistant-request';
import type { AssistantIndex } from '../assistant-index';
import { BIAS_FEATURE, listClassPairs, listLetterGrams, listWordGrams } from '../classifier';
import { containsSpan, findSpanAt, keepLongest, type Span } from './phrase-matcher';
import { BOUNDARY } from './tokenizer';
import type { Mention, Utterance } from './utterance';

const PLACEHOLDERS: Record<string, string> = {
  weekday: 'DAY',
  relative_day: 'DAY',
  region: 'COUNTRY',
};
/** Which food, dish or day a message names says nothing of its intent; which quality or style does. */
const LEXICAL_TYPES = ['quality', 'style', 'dish_type', 'period', 'day_shift', 'category', 'diet'];
const COORDINATORS = 'FOOD | et ou ni and or nor de d du des le la l les the a au aux'.split(' ');
const LIST_CONJUNCTIONS = ['ou', 'ni', 'or', 'nor'];
const NEGATIVE_CUES = ['without', 'not', 'dislike', 'allergy', 'suffix', 'removal', 'harm'];
const RESETTING_CUES = ['reset', 'desire', 'craving'];
const NEGATABLE_TYPES = ['food', 'dish', 'quality', 'style', 'minutes', 'money'];
const MAX_OBJECT_DISTANCE = 2;
const WINDOW_LENGTH = 5;

const toPlaceholder = ({ type }: Mention): string => PLACEHOLDERS[type] ?? type.toUpperCase();

/** The stems of a range, with one placeholder for each mention. */
const listSymbols = (
  { tokens, mentions }: Utterance,
  { start, end }: Span,
  { tokenizer }: AssistantIndex,
): string[] =>
  tokens.slice(start, end).flatMap((token, offset) => {
    const mention = findSpanAt(mentions, start + offset);
    if (!mention) return tokenizer.toStem(token);
    return mention.start === start + offset ? toPlaceholder(mention) : [];
  });

/** The content words that no mention or cue explains. With none, a message is plain. */
export const listFreeStems = (
  { tokens, mentions, polarityCues }: Utterance,
  { tokenizer }: AssistantIndex,
  { start, end }: Span = { start: 0, end: tokens.length },
): string[] =>
  tokens
    .slice(start, end)
    .filter(
      (token, offset) =>
        tokenizer.isContentWord(token) &&
        !findSpanAt([...mentions, ...polarityCues], start + offset),
    )
    .map(tokenizer.toStem);

const countFreeWords = (utterance: Utterance, index: AssistantIndex): number =>
  Math.min(2, listFreeStems(utterance, index).length);

/** The negative cues that could apply to `target`. In "du poisson sans piment", "sans" has its own object. */
export const listOpenNegations = (
  { tokens, mentions, polarityCues, grammarCues }: Utterance,
  target: Span,
): Utterance['polarityCues'] =>
  polarityCues.filter((cue) => {
    if (!NEGATIVE_CUES.includes(cue.value)) return false;
    // In "non, plutôt du bœuf", the contrast ends the negation's scope.
    const scope = { start: cue.end, end: target.start };
    if (grammarCues.some((other) => other.value === 'contrast' && containsSpan(scope, other)))
      return false;
    const object = mentions.find(
      ({ end, type }) => end > cue.start && NEGATABLE_TYPES.includes(type),
    );
    if (!object || object.start === target.start || object.start - cue.end > MAX_OBJECT_DISTANCE)
      return true;
    if (tokens.slice(cue.end, object.start).includes(BOUNDARY)) return true;
    if (cue.start >= target.end || !['food', 'dish', 'style'].includes(object.type)) return false;
    const gap = { start: object.end, end: target.start };
    const isReset = polarityCues.some(
      (other) =>
        containsSpan(gap, other) &&
        (RESETTING_CUES.includes(other.value) ||
          (other.value === 'with' && cue.value === 'without')),
    );
    const continuesList = tokens
      .slice(gap.start, target.end + 1)
      .some((token) => LIST_CONJUNCTIONS.includes(token));
    return !isReset && (continuesList || !tokens.slice(gap.start, gap.end).includes(BOUNDARY));
  });

const addPrefix = (prefix: string, features: string[]): string[] =>
  features.map((feature) => `${prefix}:${feature}`);

/** `previous` is the intent of the last request, which gives a fragment its meaning. */
export const listIntentFeatures = (
  utterance: Utterance,
  index: AssistantIndex,
  previous?: Intent,
): string[] => {
  const { text, tokens, mentions, descriptiveNames, intentCues, polarityCues } = utterance;
  // "Beef and cabbage" may be a dish or a list, so it has a placeholder of its own.
  const names = descriptiveNames.map((name) => ({
    ...name,
    type: mentions.some((part) => part.type !== 'food' && containsSpan(name, part))
      ? 'dish'
      : 'foods',
  }));
  const longNames = names.filter(({ start, end }) => end - start > 1);
  const symbols = listSymbols(
    { ...utterance, mentions: keepLongest([...mentions, ...longNames]) },
    { start: 0, end: tokens.length },
    index,
  );
  const words = tokens.filter((_, position) =>
    LEXICAL_TYPES.includes(findSpanAt(mentions, position)?.type ?? 'quality'),
  );
  const placeholders = [...mentions, ...names].map(toPlaceholder);
  const repeated = placeholders.filter((name, position) => placeholders.indexOf(name) < position);
  const terms = index.terms.listTerms(words).filter(({ role }) => role !== 'word');
  const length = `LENGTH${Math.min(4, Math.floor(Math.log2(symbols.length + 1)))}`;
  const topic = index.findKnowledge('cooking', index.terms.listTerms(tokens));
  const classes = [
    ...(topic?.isSure
      ? ['topic', `topic${Math.min(3, Math.floor(topic.score / 2))}`]
      : [`topic:${Boolean(topic)}`]),
    ...placeholders,
    ...addPrefix('two', repeated),
    ...intentCues,
    ...addPrefix(
      'polarity',
      polarityCues.map(({ value }) => value),
    ),
    ...terms.flatMap(({ role }) => (role === 'aspect' || role === 'concept' ? role : [])),
  ];
  // "recipe_time" and "recipe_keeps" share a family, as do "set_slot" and "move_slot".
  const family = /^recipe|slot$|request$/.exec(previous ?? '')?.[0] ?? previous;
  return [
    ...addPrefix(`after:${previous}`, [BIAS_FEATURE, length, ...placeholders]),
    ...addPrefix(`in:${family}`, [BIAS_FEATURE, length, `^${symbols[0]}`, ...classes, ...symbols]),
    ...listWordGrams(symbols),
    ...addPrefix('content', listWordGrams(symbols.filter(index.tokenizer.isContentWord))),
    ...words.flatMap((word) => listLetterGrams(word)),
    ...addPrefix(
      'term',
      terms.map(({ key }) => key),
    ),
    ...addPrefix('class', classes),
    ...listClassPairs([...classes, length]),
    `${symbols[0]}&${length}`,
    `free:${countFreeWords(utterance, index)}:${intentCues.length > 0}`,
    ...(text.includes('?') ? ['?'] : []),
  ];
};

/** The context of one food or dish, on each side, from which the classifier tells "with" from "without". */
export const listPolarityFeatures = (
  utterance: Utterance,
  target: Span,
  index: AssistantIndex,
): string[] => {
  const { tokens, polarityCues } = utterance;
  const describeSide = (side: string, symbols: string[], cues: Utterance['polarityCues']) => {
    // In "sans ail, oignon ni piment", every food has the context of the whole list.
    const contextStart = symbols.findIndex((symbol) => !COORDINATORS.includes(symbol));
    const context = contextStart < 0 ? [] : symbols.slice(contextStart);
    const ownEnd = context.indexOf('FOOD');
    const ownContext = ownEnd < 0 ? context : context.slice(0, ownEnd);
    const [nearest = 'none', second = 'none'] = cues.map(({ value, start, end }) => {
      const gap = { start: Math.min(end, target.end), end: Math.max(start, target.start) };
      const between = listSymbols(utterance, gap, index);
      return `${value}${between.includes(BOUNDARY) ? '|' : ''}${between.includes('FOOD') ? '+' : ''}`;
    });
    const features = [
      `1:${symbols[0]}`,
      `2:${symbols.slice(0, 2).join('_')}`,
      `3:${symbols.slice(0, 3).join('_')}`,
      ...listWordGrams(context.slice(0, WINDOW_LENGTH)),
      // Words that lead up to another food mostly describe that one.
      ...addPrefix(ownEnd < 0 ? 'own' : 'shared', listWordGrams(ownContext)),
      `cue:${nearest}`,
      `cue:${nearest}:${ownEnd < 0}`,
      `cues:${nearest}_${second}`,
    ];
    const ownWords = side === 'left' || ownEnd < 0 ? ownContext : [];
    return { nearest, ownWords, features: addPrefix(side, features) };
  };
  const left = describeSide(
    'left',
    listSymbols(utterance, { start: 0, end: target.start }, index).reverse(),
    polarityCues.filter(({ end }) => end <= target.start).reverse(),
  );
  const right = describeSide(
    'right',
    listSymbols(utterance, { start: target.end, end: tokens.length }, index),
    polarityCues.filter(({ start }) => start >= target.end),
  );
  const negations = listOpenNegations(utterance, target);
  const scope = `scope:${negations.some(({ start }) => start < target.start)}_${negations.some(({ start }) => start > target.start)}`;
  const ownWords = [...left.ownWords, ...right.ownWords];
  return [
    BIAS_FEATURE,
    scope,
    ...addPrefix(scope, [
      `free${countFreeWords(utterance, index)}`,
      `left_${left.nearest}`,
      `right_${right.nearest}`,
      `count${negations.length}`,
    ]),
    ...left.features,
    ...right.features,
    `around:${left.nearest}_${right.nearest}`,
    ...ownWords,
    ...addPrefix(
      'stem',
      ownWords.filter(index.tokenizer.isContentWord).map((word) => word.slice(0, 5)),
    ),
    ...listClassPairs(polarityCues.map(({ value }) => value)),
  ];
};

/** In a question about substitutes, the same words weigh differently, so each feature gets a twin. */
export const addSubstitutionFeatures = (features: string[]): string[] => [
  ...features,
  ...addPrefix('substitution', features),
];
