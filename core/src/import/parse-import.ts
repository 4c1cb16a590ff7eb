import type { Dictionary } from '../dictionary';
import { MAX_RECIPES_PER_FILE, RECIPE_LIMITS } from '../editor/limits';
import type { SourceDocument } from './cells';
import { readCsv } from './csv/read-csv';
import { type ParsedRecipe, parseCells } from './parse-cells';
import { assertUtf8, ImportError, type Refusal } from './problems';
import { readJsonLd, readWebPage } from './schema-org/read-schema-org';

export interface ParsedImport {
  recipes: (ParsedRecipe & { row: number })[];
  refused: Refusal[];
  ignoredColumns: string[];
}

const readDocument = (content: string): SourceDocument => {
  const text = content.replace(/^\ufeff+/, '');
  if (/^\s*</.test(text)) return readWebPage(text);
  assertUtf8(text);
  return /^\s*(?:\{|\[\s*[[\]{"\dn])/.test(text)
    ? readJsonLd(text)
    : readCsv(text.normalize('NFC'));
};

/**
 * Reads CSV, JSON-LD or a web page. Throws `ImportError` when the file as a whole is unusable; a
 * recipe that is unusable on its own is listed in `refused`.
 */
export const parseImport = (
  content: string,
  dictionary: Dictionary,
  defaultSource: string,
): ParsedImport => {
  const { records, ignoredColumns } = readDocument(content);
  if (records.length === 0) throw new ImportError('no_recipe', 'The content holds no recipe');
  if (records.length > MAX_RECIPES_PER_FILE) {
    const message = `The content holds ${records.length} recipes; the limit is ${MAX_RECIPES_PER_FILE}`;
    throw new ImportError('too_many_recipes', message, String(MAX_RECIPES_PER_FILE));
  }

  const result: ParsedImport = { recipes: [], refused: [], ignoredColumns };
  const seenIds = new Set<string>();
  for (const { row, cells, refusalReason } of records) {
    const fullTitle = cells.title || cells.title_fr || cells.title_en || '';
    const title = fullTitle.slice(0, RECIPE_LIMITS.titleLength);
    const parsed = refusalReason
      ? { reason: refusalReason }
      : parseCells(cells, dictionary, defaultSource);
    if ('reason' in parsed) {
      result.refused.push({ row, title, reason: parsed.reason });
    } else if (seenIds.has(parsed.draft.id)) {
      result.refused.push({ row, title, reason: 'repeated_in_file' });
    } else {
      seenIds.add(parsed.draft.id);
      result.recipes.push({ ...parsed, row });
    }
  }
  return result;
};
