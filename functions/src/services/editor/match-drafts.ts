import { listTitleKeys } from '@calebasse/core/catalogue';
import { isCorrectionOf, type ParsedImport } from '@calebasse/core/import';
import groupBy from 'lodash/groupBy.js';
import { queryByTitleKeys } from '../../storage/recipe-queries';
import { readEditableRecipes } from '../../storage/recipes';

type ImportRow = ParsedImport['recipes'][number];

const MAX_CANDIDATES_PER_TITLE = 50;

/**
 * A row with no Calebasse id gets one from its content, so a correction changes it. This gives each
 * corrected row the id of the draft that its earlier version created.
 */
export const matchCorrectedDrafts = async (rows: ImportRow[]): Promise<ImportRow[]> => {
  const claimedIds = new Set(rows.map(({ draft }) => draft.id));
  const summaries = await queryByTitleKeys(
    rows.flatMap(({ draft, hasOwnId }) => (hasOwnId ? [] : listTitleKeys(draft))),
  );
  const storedIds = new Set(summaries.map(({ id }) => id));
  const candidates = await readEditableRecipes(
    summaries
      .filter(({ id, status }) => status === 'draft' && !claimedIds.has(id))
      .map(({ id }) => id),
  );
  const candidatesByTitle = new Map(
    Object.entries(
      groupBy(
        [...candidates.values()].flatMap(({ recipe }) =>
          listTitleKeys(recipe).map((key) => ({ key, recipe })),
        ),
        'key',
      ),
    ),
  );

  return rows.map((row) => {
    if (row.hasOwnId || storedIds.has(row.draft.id)) return row;
    const match = listTitleKeys(row.draft)
      .flatMap((key) => candidatesByTitle.get(key)?.slice(0, MAX_CANDIDATES_PER_TITLE) ?? [])
      .find(({ recipe }) => !claimedIds.has(recipe.id) && isCorrectionOf(row.draft, recipe));
    if (!match) return row;
    claimedIds.add(match.recipe.id);
    return { ...row, draft: { ...row.draft, id: match.recipe.id } };
  });
};
