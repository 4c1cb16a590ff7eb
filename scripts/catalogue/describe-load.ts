import type { RecipePlan } from './plan-recipe';
import type { LoadReport } from './upload-catalogue';

const formatSection = (heading: string, lines: string[]): string[] =>
  lines.length === 0
    ? []
    : ['', `${heading} (${lines.length}):`, ...lines.map((line) => `  ${line}`)];

/** The loader's report: its counts, then each recipe that needs a person's attention. */
export const describeLoad = ({ plan, replacedKeys }: LoadReport): string => {
  const entries = [...plan];
  const listIds = (expected: RecipePlan['outcome']): string[] =>
    entries.filter(([, { outcome }]) => outcome === expected).map(([id]) => id);
  const counts = (['created', 'updated', 'unchanged', 'unverified'] as const).map(
    (outcome) => `${listIds(outcome).length} ${outcome}`,
  );
  return [
    `${counts.join(', ')}.`,
    ...formatSection(
      'Kept as an editor changed them',
      entries
        .filter(([, { editedFields }]) => editedFields.length > 0)
        .map(([id, { editedFields }]) => `${id}: ${editedFields.join(', ')}`),
    ),
    ...formatSection('Editors’ dictionary entries replaced by a file', replacedKeys),
    ...formatSection(
      'Back to draft, because the editor’s text fails a check. Correct and verify them',
      listIds('unverified'),
    ),
    ...formatSection(
      'Links to these recipes are left out. Verify them, then load again',
      [...new Set(entries.flatMap(([, { awaitedIds }]) => awaitedIds))].sort(),
    ),
  ].join('\n');
};
