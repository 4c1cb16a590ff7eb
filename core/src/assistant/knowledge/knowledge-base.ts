import { z } from 'zod/v3';

// biome-ignore format: a vocabulary reads better as a paragraph
const KNOWLEDGE_TOPICS = [
  'technique', 'rescue', 'storage', 'safety', 'ingredients', 'substitutions', 'measures', 'equipment',
  'market', 'medical',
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

export type KnowledgeTopic = (typeof KNOWLEDGE_TOPICS)[number];
export type KnowledgeEntry = z.infer<typeof knowledgeEntrySchema>;

export interface KnowledgeBase {
  entries: readonly KnowledgeEntry[];
}

/** Call it once: the assistant's indexes are cached by the identity of the result. */
export const createKnowledgeBase = (entries: readonly KnowledgeEntry[]): KnowledgeBase => ({
  entries,
});
