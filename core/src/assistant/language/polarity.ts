import type { AssistantIndex } from '../assistant-index';
import { getConfidence } from '../classifier';
import {
  addSubstitutionFeatures,
  listFreeStems,
  listOpenNegations,
  listPolarityFeatures,
} from './features';
import { isSensitiveFood } from './foods';
import { containsSpan, findSpanAt } from './phrase-matcher';
import { BOUNDARY } from './tokenizer';
import { hasCue, type Mention, type Utterance } from './utterance';

const NEVER = Number.POSITIVE_INFINITY;
/** The confidence needed to seek a food, by its wording. A sensitive food is an allergen or pork. */
const MIN_WANTED_CONFIDENCES = {
  familiar: { ordinary: 0.7, sensitive: 0.9 },
  unfamiliar: { ordinary: 0.86, sensitive: NEVER },
  /** Unfamiliar, and with no polarity cue before the food. */
  uncued: { ordinary: 0.96, sensitive: NEVER },
  negated: { ordinary: 0.97, sensitive: NEVER },
};
const MAX_REFUSED_CONFIDENCE = 0.45;
const MAX_NEGATED_CONFIDENCE = 0.7;
const MIN_MENTIONED_CONFIDENCE = 0.85;
const POSITIVE_CUES = ['with', 'reset', 'desire', 'craving'];

export type Polarity = 'wanted' | 'refused' | 'mentioned' | 'uncertain';

/** A word that no wish in the corpus holds may be a refusal, whatever the other words suggest. */
const classifyWording = (
  mention: Mention,
  utterance: Utterance,
  index: AssistantIndex,
): keyof typeof MIN_WANTED_CONFIDENCES => {
  const { tokens, polarityCues } = utterance;
  const isFoodAt = (position: number): boolean =>
    findSpanAt(utterance.mentions, position)?.type === 'food';
  const clause = {
    // A comma between two foods does not end the clause.
    start:
      tokens.findLastIndex(
        (token, position) =>
          position < mention.start &&
          token === BOUNDARY &&
          !(isFoodAt(position - 1) && isFoodAt(position + 1)),
      ) + 1,
    end: [...tokens, BOUNDARY].indexOf(BOUNDARY, mention.end),
  };
  const negations = listOpenNegations(utterance, mention);
  if (negations.some((cue) => containsSpan({ ...clause, end: mention.start }, cue)))
    return 'negated';
  if (negations.length > 0) return 'unfamiliar';
  const isAskedFor = polarityCues.some(
    (cue) =>
      POSITIVE_CUES.includes(cue.value) && containsSpan({ ...clause, end: mention.start }, cue),
  );
  // A food that opens a sentence is being commented on: "les œufs, j'en ai soupé".
  const isCommentedOn =
    !tokens.slice(clause.start, mention.start).some(index.tokenizer.isContentWord) &&
    utterance.grammarCues.some(({ value, start }) => value === 'sentence' && start >= mention.end);
  const stems = listFreeStems(utterance, index, isAskedFor ? clause : undefined);
  if ((isAskedFor || !isCommentedOn) && stems.every((stem) => index.wishStems.has(stem)))
    return 'familiar';
  return polarityCues.some(({ end }) => end <= mention.start) ? 'unfamiliar' : 'uncued';
};

/** The confidence that a food is the substitute on offer, and not the one to replace. */
export const getOfferConfidence = (
  mention: Mention,
  utterance: Utterance,
  index: AssistantIndex,
): number =>
  getConfidence(
    index.classifyPolarity(
      addSubstitutionFeatures(listPolarityFeatures(utterance, mention, index)),
    ),
    'wanted',
  );

const predictPolarity = (
  mention: Mention,
  utterance: Utterance,
  index: AssistantIndex,
): Polarity => {
  const predictions = index.classifyPolarity(listPolarityFeatures(utterance, mention, index));
  const confidence = getConfidence(predictions, 'wanted');
  const isSensitive =
    mention.type === 'food' && isSensitiveFood(index.foods.getFood(mention.value));
  if (!isSensitive && getConfidence(predictions, 'mentioned') >= MIN_MENTIONED_CONFIDENCE)
    return 'mentioned';
  if (confidence <= MAX_REFUSED_CONFIDENCE) return 'refused';
  if (mention.type !== 'food') return 'wanted';
  // Only a second negation can reverse "sans X": "pas de fête sans crevettes".
  const negations = listOpenNegations(utterance, mention);
  const isPlainRefusal =
    negations.some(({ end }) => end === mention.start) &&
    negations.every(({ value }) => value === 'without');
  if (isPlainRefusal) return 'refused';
  const wording = classifyWording(mention, utterance, index);
  // A negation reaches past a comma only within a list: "sans mangue, poisson ou amandes".
  const continuesList = utterance.tokens[mention.start - 1] === BOUNDARY;
  if (wording === 'negated' && (continuesList || confidence <= MAX_NEGATED_CONFIDENCE))
    return 'refused';
  const thresholds = MIN_WANTED_CONFIDENCES[wording];
  return confidence >= thresholds[isSensitive ? 'sensitive' : 'ordinary'] ? 'wanted' : 'uncertain';
};

/** True when only foods and amounts lie between "I have" and the mention. */
const isInStock = (
  mention: Mention,
  { tokens, mentions, grammarCues, polarityCues }: Utterance,
  { tokenizer }: AssistantIndex,
): boolean => {
  const cue = grammarCues.findLast(
    ({ value, end }) => value === 'possession' && end <= mention.start,
  );
  const listParts = [...mentions, ...grammarCues.filter(({ value }) => value === 'container')];
  return (
    cue !== undefined &&
    !polarityCues.some((other) => containsSpan({ start: cue.end, end: mention.start }, other)) &&
    tokens
      .slice(cue.end, mention.start)
      .every(
        (token, offset) =>
          !tokenizer.isContentWord(token) || findSpanAt(listParts, cue.end + offset),
      )
  );
};

const COOKING_VERB_PATTERN = /^(?:fai|cuisin|prepar|make$|cook$)/;

/** "I have eggs and rice, what do I make with them?", with no other word that could be a warning. */
const onlyAsksToUseFoods = (utterance: Utterance, index: AssistantIndex): boolean =>
  (hasCue(utterance, 'with_it') || utterance.tokens.at(-1) === 'avec') &&
  utterance.mentions.every(({ type }) => ['food', 'number', 'measure'].includes(type)) &&
  utterance.polarityCues.every(({ value }) => POSITIVE_CUES.includes(value)) &&
  !hasCue(utterance, 'correction', 'negation') &&
  listFreeStems(utterance, index).every((stem) => COOKING_VERB_PATTERN.test(stem));

/** Abstains on a wish that a correction follows, and on a food in stock refused with no negative cue. */
export const classifyPolarity = (
  mention: Mention,
  utterance: Utterance,
  index: AssistantIndex,
): Polarity => {
  const precedesAllergy = utterance.polarityCues.some(
    ({ value, start }) => value === 'allergy' && start === mention.end,
  );
  if (precedesAllergy) return 'refused';
  if (isInStock(mention, utterance, index) && onlyAsksToUseFoods(utterance, index)) return 'wanted';
  const polarity = predictPolarity(mention, utterance, index);
  const isDoubtful =
    polarity === 'refused' &&
    isInStock(mention, utterance, index) &&
    listOpenNegations(utterance, mention).length === 0;
  const isRetracted = utterance.grammarCues.some(
    ({ value, start }) => value === 'correction' && start >= mention.end,
  );
  // In "du riz, euh non, pas de riz", the later mention decides.
  const isNamedAgain = utterance.mentions.some(
    ({ value, start }) => value === mention.value && start >= mention.end,
  );
  if (isRetracted && isNamedAgain) return 'mentioned';
  return isDoubtful || (isRetracted && polarity === 'wanted') ? 'uncertain' : polarity;
};
