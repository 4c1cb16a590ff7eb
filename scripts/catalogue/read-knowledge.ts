import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describeIssues } from '@calebasse/core';
import { type KnowledgeEntry, knowledgeEntrySchema } from '@calebasse/core/assistant';
import { parse } from 'yaml';

const KNOWLEDGE_DIRECTORY = path.join(import.meta.dirname, '../../catalogue/knowledge');

const readEntries = (relativePath: string): KnowledgeEntry[] => {
  const file: Record<string, object> = parse(
    readFileSync(path.join(KNOWLEDGE_DIRECTORY, relativePath), 'utf8'),
  );
  return Object.entries(file).map(([id, data]) => {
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
};

/** Reads every `catalogue/knowledge/<topic>/<name>.yaml`. Throws on the first invalid entry. */
export const readKnowledge = (): KnowledgeEntry[] =>
  readdirSync(KNOWLEDGE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.yaml'))
    .sort()
    .flatMap(readEntries);
