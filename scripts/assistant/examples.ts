import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createRandom, splitAsciiWords, toRecipeCard } from '@calebasse/core';
import type { KnowledgeEntry, KnowledgeTopic } from '@calebasse/core/assistant';
import {
  type AssistantIndex,
  annotateText,
  createEmergencyFeatureExtractor,
  getAssistantIndex,
  listFreeStems,
  listIntentFeatures,
  listPolarityFeatures,
} from '@calebasse/core/assistant/training';
import { deriveRecipe } from '@calebasse/core/catalogue';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { ASSISTANT_DIRECTORY, readKnowledge, readVocabulary } from '../../functions/assistant-data';
import { readCatalogue } from '../catalogue/read-catalogue';
import type { Example } from './train-model';

const MARK_PATTERN = /\[([+=-])([^\]]+)\]/g;
const POLARITY_LABELS: Record<string, string> = { '+': 'wanted', '-': 'refused', '=': 'mentioned' };
// biome-ignore format: a vocabulary reads better as a paragraph
const WISH_LABELS = [
  'dish_request', 'batch_request', 'side_request', 'recipe_method', 'recipe_ingredients', 'recipe_amount',
  'follow_amend', 'set_slot', 'add_favourite', 'greeting', 'thanks',
];
const TOPIC_LABELS: Partial<Record<KnowledgeTopic, string>> = {
  medical: 'medical_question',
  substitutions: 'substitute_question',
  ingredients: 'definition',
  app: 'app_help',
};
/** An entry's questions are terse, and outnumber the corpus's own cooking questions. */
const KNOWLEDGE_WEIGHT = 0.4;
const MIXED_WEIGHT = 0.5;
const TYPICAL_LABEL_SIZE = 300;
/** Entries that answer an accident: their questions are no examples of a harmless message. */
const ACCIDENT_ENTRY_IDS = ['oil_fire', 'skin_burn', 'knife_cut', 'gas_leak', 'toddler_choking'];

interface Row {
  label: string;
  markedText: string;
  weight?: number;
}

const removeMarks = (text: string): string => text.replace(MARK_PATTERN, '$2');

const readCorpus = (): Row[] => {
  const directory = path.join(ASSISTANT_DIRECTORY, 'corpus');
  return readdirSync(directory)
    .sort()
    .flatMap((name) => readFileSync(path.join(directory, name), 'utf8').trim().split('\n').slice(1))
    .map((line) => {
      const [label, , markedText] = line.split('\t');
      if (!label || !markedText) throw new Error(`Corpus line "${line}" needs three fields`);
      return { label, markedText };
    });
};

const listKnowledgeRows = (knowledge: KnowledgeEntry[]): Row[] =>
  knowledge
    .filter(({ id }) => !ACCIDENT_ENTRY_IDS.includes(id))
    .flatMap(({ topic, questions }) =>
      questions.map((markedText) => ({
        label: TOPIC_LABELS[topic] ?? 'cooking_question',
        markedText,
        weight: KNOWLEDGE_WEIGHT,
      })),
    );

const listPolarityExamples = ({ markedText }: Row, index: AssistantIndex): Example[] =>
  [...markedText.matchAll(MARK_PATTERN)].map(({ 0: mark, 1: sign = '', index: offset }) => {
    const countTokens = (length: number): number =>
      annotateText(`${removeMarks(markedText.slice(0, length))} x`, index).tokens.length - 1;
    const utterance = annotateText(removeMarks(markedText), index);
    const span = { start: countTokens(offset), end: countTokens(offset + mark.length) };
    const mention = utterance.mentions.find(
      ({ start, end }) => start < span.end && span.start < end,
    );
    return {
      label: POLARITY_LABELS[sign] ?? '',
      features: listPolarityFeatures(utterance, mention ?? span, index),
    };
  });

export type ModelName = 'intent' | 'polarity' | 'urgency' | 'kind';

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
  const corpus = readCorpus();
  const knowledge = readKnowledge();
  const vocabulary = readVocabulary();
  const corpusWords = corpus.flatMap(({ markedText }) =>
    splitAsciiWords(markedText.replace(MARK_PATTERN, ' ')),
  );
  const words = [...new Set(corpusWords)].sort().join(' ');
  const { dictionary, recipes } = readCatalogue();
  const cards = recipes.map((content) =>
    toRecipeCard(deriveRecipe(content, dictionary, { status: 'verified', revision: 1 })),
  );
  const index = getAssistantIndex(
    { cards, cardsById: new Map(), dictionary },
    { knowledge, vocabulary, models: { intent: {}, polarity: {}, words, wishStems: '' } },
  );
  const listEmergencyFeatures = createEmergencyFeatureExtractor(vocabulary.emergency);

  const rows = [...corpus, ...listKnowledgeRows(knowledge)];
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
  const wishStems = corpus
    .filter(({ label, markedText }) => WISH_LABELS.includes(label) && !markedText.includes('[-'))
    .flatMap(({ markedText }) =>
      listFreeStems(annotateText(removeMarks(markedText), index), index),
    );
  return {
    words,
    wishStems: [...new Set(wishStems)].sort().join(' '),
    wordClasses: vocabulary.emergency,
    examples: {
      intent: collectExamples((row, text) => [
        {
          label: isEmergency(row) ? 'emergency' : row.label,
          weight: row.weight,
          features: listIntentFeatures(annotateText(text, index), index),
        },
      ]),
      polarity: collectExamples((row) => listPolarityExamples(row, index)),
      urgency: collectExamples((row, text) => [
        {
          label: isEmergency(row) ? 'emergency' : 'harmless',
          weight: row.weight,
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
