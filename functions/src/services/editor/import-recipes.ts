import { type CallableRequest, type Dictionary, localizeText } from '@calebasse/core';
import {
  checkDraft,
  deriveEditableRecipe,
  type ImportReport,
  type RecipeDraft,
  recipeSummarySchema,
} from '@calebasse/core/editor';
import {
  ImportError,
  type ImportErrorReason,
  type ParsedImport,
  parseImport,
  type Refusal,
} from '@calebasse/core/import';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { getImportSettings } from '../../settings';
import { readDictionary } from '../../storage/catalogue-index';
import { readEditableRecipes } from '../../storage/recipes';
import { updateRecipes } from '../recipe-batches';
import { findDuplicates } from './duplicates';
import { fetchDocument } from './fetch-document';

type ImportRequest = CallableRequest<'importRecipes'>;

const INITIAL_STATE = { status: 'draft', revision: 1 } as const;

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

const listNewIds = async (drafts: RecipeDraft[]): Promise<string[]> => {
  const ids = drafts.map(({ id }) => id);
  const storedRecipes = await readEditableRecipes(ids);
  return ids.filter((id) => !storedRecipes.has(id));
};

/** Never changes a recipe that exists. Returns the ids that were created. */
const createDrafts = (
  userId: string,
  drafts: RecipeDraft[],
  dictionary: Dictionary,
): Promise<string[]> =>
  updateRecipes(drafts, (draft, previous) =>
    previous
      ? null
      : { recipe: deriveEditableRecipe(draft, dictionary, INITIAL_STATE), editedBy: userId },
  );

export const importDrafts = async (
  userId: string,
  request: ImportRequest,
): Promise<ImportReport> => {
  const dictionary = await readDictionary();
  const parsed = await parseRequest(request, dictionary).catch(rethrowAsHttpsError);
  const drafts = parsed.recipes.map(({ draft }) => draft);
  const newIds = new Set(
    request.dry_run ? await listNewIds(drafts) : await createDrafts(userId, drafts, dictionary),
  );
  const [newRecipes, existingRecipes] = partition(parsed.recipes, ({ draft }) =>
    newIds.has(draft.id),
  );
  const duplicatesById = await findDuplicates(newRecipes.map(({ draft }) => draft));

  const accepted = newRecipes.map(({ row, draft, unparsedTexts }) => ({
    ...recipeSummarySchema.parse({
      ...draft,
      ...INITIAL_STATE,
      failure_count: checkDraft(draft, dictionary).length,
    }),
    row,
    unparsed_texts: unparsedTexts,
    duplicates: duplicatesById.get(draft.id) ?? [],
  }));
  const existing = existingRecipes.map(
    ({ row, draft }): Refusal => ({
      row,
      title: localizeText(draft.title, 'fr'),
      reason: 'already_exists',
    }),
  );
  return {
    recipe_ids: request.dry_run ? [] : accepted.map(({ id }) => id),
    accepted,
    refused: sortBy([...parsed.refused, ...existing], 'row'),
    ignored_columns: parsed.ignoredColumns,
  };
};
