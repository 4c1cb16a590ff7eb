import { z } from 'zod/v3';
import type { Model } from './classifier';

// biome-ignore format: a vocabulary reads better as a paragraph
const KNOWLEDGE_TOPICS = [
  'technique', 'rescue', 'storage', 'safety', 'ingredients', 'substitutions', 'measures', 'equipment',
  'market', 'medical', 'app',
] as const;

const sentenceSchema = z.string().min(1).max(600);

export const knowledgeEntrySchema = z
  .object({
    id: z.string().regex(/^[a-z][a-z0-9_]*$/),
    topic: z.enum(KNOWLEDGE_TOPICS),
    /** Phrasings in either language. Each one matches messages in both. */
    questions: z.array(sentenceSchema).min(2),
    fr: sentenceSchema,
    en: sentenceSchema,
    /** Further advice. An option is dropped when it names a food that the household avoids. */
    options: z.array(z.object({ fr: sentenceSchema, en: sentenceSchema }).strict()).default([]),
  })
  .strict();

const phrasesSchema = z.string().transform((text) => text.split(',').map((part) => part.trim()));
const tableSchema = z.record(phrasesSchema);

/** One field per file of catalogue/assistant/vocabulary, whose headers describe them. */
export const vocabularySchema = z.object({
  entities: z.record(tableSchema),
  groups: z.object({
    region: tableSchema,
    diet: tableSchema,
    style: tableSchema,
    condition: tableSchema,
  }),
  cues: z.object({ polarity: tableSchema, intent: tableSchema, grammar: tableSchema }),
  concepts: z.object({
    aspect: tableSchema,
    concept: tableSchema,
    optional: tableSchema,
    food_kind: tableSchema,
    word: tableSchema,
    implied: tableSchema,
  }),
  spellings: z.object({ accented: tableSchema, plain: tableSchema, foods: tableSchema }),
  words: z.object({
    stop: phrasesSchema,
    common: phrasesSchema,
    dishes: phrasesSchema,
    ambiguous: phrasesSchema,
  }),
  emergency: tableSchema,
});

export type KnowledgeTopic = (typeof KNOWLEDGE_TOPICS)[number];
export type KnowledgeEntry = z.infer<typeof knowledgeEntrySchema>;
export type PhraseTable = z.infer<typeof tableSchema>;
export type Vocabulary = z.infer<typeof vocabularySchema>;

export interface TrainedModels {
  intent: Model;
  polarity: Model;
  item: Model;
  /** The corpus's words, space-separated. The speller leaves them as typed. */
  words: string;
  /** The stems of the messages that ask for a dish and refuse nothing, space-separated. */
  wishStems: string;
}

export interface AssistantData {
  knowledge: readonly KnowledgeEntry[];
  vocabulary: Vocabulary;
  models: TrainedModels;
}
