import isEqual from 'lodash/isEqual.js';
import Papa from 'papaparse';
import type { CellName, RecipeCells, SourceDocument, SourceRecord } from '../cells';
import { ImportError } from '../problems';
import { findCellName, NON_TEXT_CELL_PATTERN } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW = 30;

const isHeaderRow = (row: string[]): boolean => {
  const cellNames = row.map(findCellName);
  return ['title', 'ingredients'].every((field) =>
    cellNames.some((name) => name?.startsWith(field)),
  );
};

/** The right delimiter is the one that yields a header row, whatever lies above that row. */
const findHeader = (text: string): { delimiter: string; headerIndex: number } => {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW });
    const headerIndex = data.findIndex(isHeaderRow);
    if (headerIndex >= 0) return { delimiter, headerIndex };
  }
  throw new ImportError(
    'no_header',
    'The content does not start as JSON or HTML, and has no CSV header row with "Title" and "Ingredients"',
  );
};

const assertUniqueColumns = (headers: string[], cellNames: (CellName | undefined)[]): void => {
  const header = headers.find(
    (_header, index) => cellNames[index] && cellNames.indexOf(cellNames[index]) !== index,
  );
  if (header) {
    throw new ImportError('duplicate_column', `Column "${header}" repeats another column`, header);
  }
};

const unescapeCell = (cell: string): string =>
  cell.startsWith("'") && NON_TEXT_CELL_PATTERN.test(cell) ? cell.slice(1) : cell;

export const readCsv = (content: string): SourceDocument => {
  // Excel hides a "sep=;" line, so it does not count as a row.
  const text = content.replace(/\r*\n|\r/g, '\n').replace(/^sep=.\n/i, '');
  const { delimiter, headerIndex } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const rows = data.map((row) => row.map((cell) => cell.trim()));
  const brokenIndexes = new Set(errors.map(({ row }) => row));
  const headers = rows[headerIndex] ?? [];
  const cellNames = headers.map(findCellName);
  assertUniqueColumns(headers, cellNames);

  const records = rows.flatMap((values, index): SourceRecord[] => {
    if (index <= headerIndex || !values.some(Boolean) || isEqual(values, headers)) return [];
    const cells: RecipeCells = {};
    for (const [columnIndex, name] of cellNames.entries()) {
      if (name) cells[name] = unescapeCell(values[columnIndex] ?? '');
    }
    const record: SourceRecord = { row: index + 1, cells };
    if (values.slice(headers.length).some(Boolean)) record.refusalReason = 'extra_cells';
    if (brokenIndexes.has(index)) record.refusalReason = 'unbalanced_quotes';
    return [record];
  });
  return {
    records,
    ignoredColumns: headers.filter((header, index) => header && !cellNames[index]),
  };
};
