import { type CallableRequest, type Dictionary, localizeText } from '@calebasse/core';
import {
  checkDraft,
  deriveEditableRecipe,
  type ImportedRecipe,
  type ImportReport,
  recipeSummarySchema,
  type StoredRecipe,
} from '@calebasse/core/editor';
import {
  hashFields,
  ImportError,
  type ImportErrorReason,
  type ImportPlan,
  type ParsedImport,
  parseImport,
  planImport,
} from '@calebasse/core/import';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import sortBy from 'lodash/sortBy.js';
import { getImportSettings } from '../../settings';
import { readDictionary } from '../../storage/catalogue-index';
import { readEditableRecipes } from '../../storage/recipes';
import { updateRecipes } from '../recipe-batches';
import { findDuplicates } from './duplicates';
import { fetchDocument } from './fetch-document';
import { matchCorrectedDrafts } from './match-drafts';

type ImportRequest = CallableRequest<'importRecipes'>;
type PlannedRow = ImportPlan & { revision: number };

const ERROR_CODES: Partial<Record<ImportErrorReason, FunctionsErrorCode>> = {
  no_source: 'failed-precondition',
  unreachable: 'unavailable',
};

const rethrowAsHttpsError = (error: unknown): never => {
  if (!(error instanceof ImportError)) throw error;
  const { reason, value, message } = error;
  throw new HttpsError(ERROR_CODES[reason] ?? 'invalid-argument', message, { reason, value });
};

const parseRequest = async (
  { content, url, file_name }: ImportRequest,
  dictionary: Dictionary,
): Promise<ParsedImport> => {
  if (content !== undefined) return parseImport(content, dictionary, file_name || 'Import');
  const settings = getImportSettings();
  const address = url ?? settings.sourceUrl;
  if (address === null) throw new ImportError('no_source', 'RECIPE_SOURCE_URL is not set');
  const text = await fetchDocument(address, settings);
  // Cooks see the source, and the address in the settings may carry a key.
  const { origin, pathname } = new URL(address);
  return parseImport(
    text,
    dictionary,
    address === settings.sourceUrl ? origin + pathname : address,
  );
};

/** Returns each row's plan by recipe id, and applies the plans unless `isDryRun`. */
const runImport = async (
  userId: string,
  rows: ParsedImport['recipes'],
  dictionary: Dictionary,
  isDryRun: boolean,
): Promise<Map<string, PlannedRow>> => {
  const inputs = rows.map((row) => ({ ...row, id: row.draft.id }));
  const plansById = new Map<string, PlannedRow>();
  const planRow = (
    input: (typeof inputs)[number],
    previous: StoredRecipe | undefined,
  ): PlannedRow => {
    const plan = { ...planImport(input, previous), revision: (previous?.recipe.revision ?? 0) + 1 };
    plansById.set(input.id, plan);
    return plan;
  };

  if (isDryRun) {
    const storedRecipes = await readEditableRecipes(inputs.map(({ id }) => id));
    for (const input of inputs) planRow(input, storedRecipes.get(input.id));
  } else {
    await updateRecipes(inputs, (input, previous) => {
      const plan = planRow(input, previous);
      if ('reason' in plan) return null;
      return {
        recipe: deriveEditableRecipe(plan.draft, dictionary, {
          status: 'draft',
          revision: plan.revision,
        }),
        editedBy: userId,
        importedHashes: hashFields(input.draft),
      };
    });
  }
  return plansById;
};

export const importDrafts = async (
  userId: string,
  request: ImportRequest,
): Promise<ImportReport> => {
  const dictionary = await readDictionary();
  const parsed = await parseRequest(request, dictionary).catch(rethrowAsHttpsError);
  const skippedRows = new Set(request.skipped_rows);
  const rows = (await matchCorrectedDrafts(parsed.recipes)).filter(
    ({ row }) => !skippedRows.has(row),
  );
  const plansById = await runImport(userId, rows, dictionary, request.dry_run ?? false);
  const duplicatesById = await findDuplicates(
    rows.map(({ draft }) => draft).filter(({ id }) => 'draft' in (plansById.get(id) ?? {})),
  );

  const accepted: ImportedRecipe[] = [];
  const refused = [...parsed.refused];
  for (const { row, draft, unparsedTexts, notes } of rows) {
    const plan = plansById.get(draft.id);
    if (!plan) continue;
    if ('reason' in plan) {
      refused.push({ row, title: localizeText(draft.title, 'fr'), reason: plan.reason });
      continue;
    }
    accepted.push({
      ...recipeSummarySchema.parse({
        ...plan.draft,
        status: 'draft',
        revision: plan.revision,
        failure_count: checkDraft(plan.draft, dictionary).length,
      }),
      row,
      notes,
      unparsed_texts: unparsedTexts,
      updated_fields: plan.updatedFields,
      duplicates: duplicatesById.get(draft.id) ?? [],
    });
  }
  return {
    recipe_ids: request.dry_run ? [] : accepted.map(({ id }) => id),
    accepted,
    refused: sortBy(refused, 'row'),
    ignored_columns: parsed.ignoredColumns,
  };
};
