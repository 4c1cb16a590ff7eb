import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describeIssues } from '@calebasse/core';
import {
  type AssistantData,
  type KnowledgeEntry,
  knowledgeEntrySchema,
  type Vocabulary,
  vocabularySchema,
} from '@calebasse/core/assistant';
import { CORE_SCHEMA, load } from 'js-yaml';

const KNOWLEDGE_DIRECTORY = path.join(import.meta.dirname, '../catalogue/knowledge');
export const ASSISTANT_DIRECTORY = path.join(import.meta.dirname, '../catalogue/assistant');
export const MODELS_PATH = path.join(ASSISTANT_DIRECTORY, 'models.json');

const readYaml = (...pathParts: string[]): Record<string, object> =>
  load(readFileSync(path.join(...pathParts), 'utf8'), { schema: CORE_SCHEMA }) as Record<
    string,
    object
  >;

const readEntries = (relativePath: string): KnowledgeEntry[] =>
  Object.entries(readYaml(KNOWLEDGE_DIRECTORY, relativePath)).map(([id, data]) => {
    const result = knowledgeEntrySchema.safeParse({
      ...data,
      id,
      topic: path.dirname(relativePath),
    });
    if (result.success) return result.data;
    throw new Error(
      `Entry "${id}" of knowledge/${relativePath} is invalid: ${describeIssues(result.error)}`,
    );
  });

/** Reads every `catalogue/knowledge/<topic>/<name>.yaml`. Throws on the first invalid entry. */
export const readKnowledge = (): KnowledgeEntry[] =>
  readdirSync(KNOWLEDGE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.yaml'))
    .sort()
    .flatMap(readEntries);

export const readVocabulary = (): Vocabulary =>
  vocabularySchema.parse(
    Object.fromEntries(
      Object.keys(vocabularySchema.shape).map((name) => [
        name,
        readYaml(ASSISTANT_DIRECTORY, 'vocabulary', `${name}.yaml`),
      ]),
    ),
  );

/** What the build inlines into the functions' bundle. */
export const readAssistantData = (): AssistantData => ({
  knowledge: readKnowledge(),
  vocabulary: readVocabulary(),
  models: JSON.parse(readFileSync(MODELS_PATH, 'utf8')),
});
