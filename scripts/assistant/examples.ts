import { createRandom, splitAsciiWords, toRecipeCard } from '@calebasse/core';
import {
  type AssistantIndex,
  addSubstitutionFeatures,
  annotateText,
  createEmergencyFeatureExtractor,
  getAssistantIndex,
  listFreeStems,
  listIntentFeatures,
  listItemWords,
  listPolarityFeatures,
} from '@calebasse/core/assistant/training';
import { deriveRecipe } from '@calebasse/core/catalogue';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { readKnowledge, readVocabulary } from '../../functions/assistant-data';
import { readCatalogue } from '../catalogue/read-catalogue';
import {
  ITEM_MARK_PATTERN,
  POLARITY_MARK_PATTERN,
  type Row,
  readRows,
  removeMarks,
} from './corpus';
import type { Example } from './train-model';

const POLARITY_LABELS: Record<string, string> = { '+': 'wanted', '-': 'refused', '=': 'mentioned' };
// biome-ignore format: a vocabulary reads better as a paragraph
const WISH_LABELS = [
  'dish_request', 'batch_request', 'side_request', 'recipe_method', 'recipe_ingredients', 'recipe_amount',
  'follow_amend', 'set_slot', 'add_favourite', 'greeting', 'thanks',
];
/** The dialogues hold no emergency, and would otherwise drown those of the corpus. */
const HARMLESS_DIALOGUE_WEIGHT = 0.3;
/** A rarer word of the dialogues may be a typo, which the speller must still correct. */
const MIN_DIALOGUE_WORD_COUNT = 2;
const MIXED_WEIGHT = 0.5;
const TYPICAL_LABEL_SIZE = 1000;

const listPolarityExamples = ({ label, markedText }: Row, index: AssistantIndex): Example[] =>
  [...markedText.matchAll(POLARITY_MARK_PATTERN)].map(
    ({ 0: mark, 1: sign = '', index: offset }) => {
      const countTokens = (length: number): number =>
        annotateText(`${removeMarks(markedText.slice(0, length))} x`, index).tokens.length - 1;
      const utterance = annotateText(removeMarks(markedText), index);
      const span = { start: countTokens(offset), end: countTokens(offset + mark.length) };
      const mention = utterance.mentions.find(
        ({ start, end }) => start < span.end && span.start < end,
      );
      const features = listPolarityFeatures(utterance, mention ?? span, index);
      return {
        label: POLARITY_LABELS[sign] ?? '',
        features: label === 'substitute_question' ? addSubstitutionFeatures(features) : features,
      };
    },
  );

const listItemExamples = ({ markedText }: Row, index: AssistantIndex): Example[] => {
  const items = [...markedText.matchAll(ITEM_MARK_PATTERN)].map(
    ({ 1: item = '', index: offset }) => {
      const start = removeMarks(markedText.slice(0, offset)).length;
      return { start, end: start + item.length };
    },
  );
  return listItemWords(removeMarks(markedText), index).map(({ start, features }) => {
    const item = items.find((span) => span.start <= start && start < span.end);
    if (!item) return { label: 'outer', features };
    return { label: item.start === start ? 'first' : 'inner', features };
  });
};

const listKnownWords = (rows: Row[]): string[] => {
  const [dialogueWords = [], otherWords = []] = partition(rows, 'isFromDialogue').map((group) =>
    group.flatMap(({ markedText }) =>
      splitAsciiWords(
        markedText.replace(POLARITY_MARK_PATTERN, ' ').replace(ITEM_MARK_PATTERN, ' '),
      ),
    ),
  );
  const counts = countBy(dialogueWords);
  const commonWords = dialogueWords.filter(
    (word) => (counts[word] ?? 0) >= MIN_DIALOGUE_WORD_COUNT,
  );
  return [...new Set([...otherWords, ...commonWords])].sort();
};

const isWish = ({ label, markedText, isFromDialogue }: Row): boolean =>
  WISH_LABELS.includes(label) &&
  !markedText.includes('[-') &&
  (!isFromDialogue || markedText.includes('[+'));

export type ModelName = 'intent' | 'polarity' | 'item' | 'urgency' | 'kind';

export interface TrainingSet {
  /** For each model, the examples of each message. */
  examples: Record<ModelName, { text: string; examples: Example[] }[]>;
  /** The corpus's words. */
  words: string;
  wishStems: string;
  wordClasses: Record<string, string[]>;
}

/**
 * Joins each emergency to a harmless message, so that a cooking question beside an accident does not
 * hide it. As many harmless pairs keep length from becoming a sign.
 */
export const addMixedExamples = (examples: Example[]): Example[] => {
  const random = createRandom('mixed');
  const [emergencies, harmless] = partition(
    examples.filter(({ weight }) => !weight),
    { label: 'emergency' },
  );
  const pickFeatures = (): string[] =>
    harmless[Math.floor(random() * harmless.length)]?.features ?? [];
  return [
    ...examples,
    ...[...emergencies, ...emergencies].flatMap(({ features }) => [
      { label: 'emergency', weight: MIXED_WEIGHT, features: [...features, ...pickFeatures()] },
      { label: 'harmless', weight: MIXED_WEIGHT, features: [...pickFeatures(), ...pickFeatures()] },
    ]),
  ];
};

/** Weights each example by the inverse square root of its label's size, so rare intents are not drowned. */
export const balanceLabels = (examples: Example[]): Example[] =>
  Object.values(groupBy(examples, 'label')).flatMap((group) => {
    const factor = Math.sqrt(TYPICAL_LABEL_SIZE / sumBy(group, ({ weight = 1 }) => weight));
    return group.map((example) => ({ ...example, weight: (example.weight ?? 1) * factor }));
  });

export const createTrainingSet = (): TrainingSet => {
  const knowledge = readKnowledge();
  const vocabulary = readVocabulary();
  const rows = readRows(knowledge);
  const words = listKnownWords(rows).join(' ');
  const { dictionary, recipes } = readCatalogue();
  const cards = recipes.map((content) =>
    toRecipeCard(deriveRecipe(content, dictionary, { status: 'verified', revision: 1 })),
  );
  const baseIndex = getAssistantIndex(
    { cards, cardsById: new Map(), dictionary },
    { knowledge, vocabulary, models: { intent: {}, polarity: {}, item: {}, words, wishStems: '' } },
  );
  const wishStems = new Set(
    rows
      .filter(isWish)
      .flatMap(({ markedText }) =>
        listFreeStems(annotateText(removeMarks(markedText), baseIndex), baseIndex),
      ),
  );
  const index = { ...baseIndex, wishStems };
  const listEmergencyFeatures = createEmergencyFeatureExtractor(vocabulary.emergency);

  const collectExamples = (
    listExamples: (row: Row, text: string) => Example[],
  ): TrainingSet['examples'][ModelName] =>
    rows
      .map((row) => ({
        text: row.markedText,
        examples: listExamples(row, removeMarks(row.markedText)),
      }))
      .filter(({ examples }) => examples.length > 0);
  const isEmergency = ({ label }: Row): boolean => label.startsWith('emergency');
  return {
    words,
    wishStems: [...wishStems].sort().join(' '),
    wordClasses: vocabulary.emergency,
    examples: {
      intent: collectExamples((row, text) => [
        {
          label: isEmergency(row) ? 'emergency' : row.label,
          weight: row.weight,
          features: listIntentFeatures(annotateText(text, index), index, row.previous),
        },
      ]),
      polarity: collectExamples((row) => listPolarityExamples(row, index)),
      item: collectExamples((row) =>
        row.isFromDialogue && (row.label === 'add_items' || row.markedText.includes('{'))
          ? listItemExamples(row, index)
          : [],
      ),
      urgency: collectExamples((row, text) => [
        {
          label: isEmergency(row) ? 'emergency' : 'harmless',
          weight: row.isFromDialogue ? HARMLESS_DIALOGUE_WEIGHT : row.weight,
          features: listEmergencyFeatures(text),
        },
      ]),
      kind: collectExamples(({ label }, text) =>
        label.startsWith('emergency_')
          ? [{ label: label.replace('emergency_', ''), features: listEmergencyFeatures(text) }]
          : [],
      ),
    },
  };
};
