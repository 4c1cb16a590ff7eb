import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createRandom, INTENTS, type Intent } from '@calebasse/core';
import type { KnowledgeEntry, KnowledgeTopic } from '@calebasse/core/assistant';
import { ASIDE_INTENTS, resolveIntent } from '@calebasse/core/assistant/training';
import difference from 'lodash/difference.js';
import { ASSISTANT_DIRECTORY } from '../../functions/assistant-data';

/** `[+food]` is wanted, `[-food]` refused and `[=food]` only mentioned. */
export const POLARITY_MARK_PATTERN = /\[([+=-])([^\]]+)\]/g;
/** `{2 kg of rice}` is a thing to buy. */
export const ITEM_MARK_PATTERN = /\{([^}]+)\}/g;

const TOPIC_LABELS: Partial<Record<KnowledgeTopic, string>> = {
  medical: 'medical_question',
  substitutions: 'substitute_question',
  ingredients: 'definition',
  app: 'app_help',
};
/** An entry's questions are terse, and outnumber the corpus's own cooking questions. */
const KNOWLEDGE_WEIGHT = 0.2;
/** Entries that answer an accident: their questions are no examples of a harmless message. */
const ACCIDENT_ENTRY_IDS = [
  'oil_fire',
  'skin_burn',
  'knife_cut',
  'gas_leak',
  'toddler_choking',
  'ate_spoiled_food',
  'low_blood_sugar',
  'chemical_in_food',
];

export interface Row {
  label: string;
  markedText: string;
  /** The intent that the conversation had reached. */
  previous?: Intent;
  isFromDialogue?: boolean;
  weight?: number;
}

export const removeMarks = (text: string): string =>
  text.replace(POLARITY_MARK_PATTERN, '$2').replace(ITEM_MARK_PATTERN, '$1');

const parseRow = (line: string): Row => {
  const [label, , markedText] = line.split('\t');
  if (!label || !markedText) throw new Error(`Corpus line "${line}" needs three fields`);
  return { label, markedText };
};

/** Each file's text, without its header line. */
const readTables = (directoryName: string): string[] => {
  const directory = path.join(ASSISTANT_DIRECTORY, directoryName);
  return readdirSync(directory)
    .sort()
    .map((name) => readFileSync(path.join(directory, name), 'utf8').replace(/.*\n/, '').trim());
};

const parseDialogue = (text: string): Row[] => {
  let previous: Intent | undefined;
  return text.split('\n').map((line) => {
    const row = { ...parseRow(line), previous, isFromDialogue: true };
    const intent = resolveIntent(row.label, previous);
    if (!ASIDE_INTENTS.includes(intent)) previous = intent;
    return row;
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

/** A user's conversation never ends, so half of the opening messages are given a random past. */
export const readRows = (knowledge: KnowledgeEntry[]): Row[] => {
  const random = createRandom('context');
  const intents = difference(INTENTS, ASIDE_INTENTS);
  const drawPrevious = (label: string): Intent | undefined => {
    if (label === 'follow_amend' || label === 'follow_more') return 'dish_request';
    return intents[Math.floor(random() * intents.length * (label === 'follow_same' ? 1 : 2))];
  };
  return [
    ...readTables('corpus').flatMap((table) => table.split('\n').map(parseRow)),
    ...readTables('dialogues').flatMap((table) => table.split('\n\n').flatMap(parseDialogue)),
    ...listKnowledgeRows(knowledge),
  ].map((row) => ({ ...row, previous: row.previous ?? drawPrevious(row.label) }));
};
