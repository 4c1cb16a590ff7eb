import { type Category, groupRows, type ListRow, type Locale } from '@calebasse/core';
import isEqual from 'lodash/isEqual';

/** The groups at the end of the list, which are folded away until opened. */
export type FoldName = 'staples' | 'cleared';

export type ListCell =
  | { type: 'heading'; id: Category }
  | { type: 'fold'; id: FoldName; rowCount: number; isOpen: boolean }
  | { type: 'row'; id: string; row: ListRow; isFirst: boolean; isLast: boolean };

/** FlashList renders a cell again unless it is the same object. */
const lastCells = new WeakMap<ListRow, ListCell>();

const toRowCells = (rows: ListRow[]): ListCell[] =>
  rows.map((row, index) => {
    const cell: ListCell = {
      type: 'row',
      id: row.id,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    };
    const lastCell = lastCells.get(row);
    if (lastCell && isEqual(lastCell, cell)) return lastCell;
    lastCells.set(row, cell);
    return cell;
  });

export const listCells = (
  rows: ListRow[],
  sunkIds: ReadonlySet<string>,
  openFolds: FoldName[],
  locale: Locale,
): ListCell[] => {
  const selectGroups = (isSelected: (row: ListRow) => boolean): ReturnType<typeof groupRows> =>
    groupRows(rows.filter(isSelected), locale, ({ id }) => sunkIds.has(id));
  const listFoldCells = (id: FoldName, isSelected: (row: ListRow) => boolean): ListCell[] => {
    const foldRows = selectGroups(isSelected).flatMap((group) => group.rows);
    if (foldRows.length === 0) return [];
    const isOpen = openFolds.includes(id);
    return [
      { type: 'fold', id, rowCount: foldRows.length, isOpen },
      ...(isOpen ? toRowCells(foldRows) : []),
    ];
  };
  return [
    ...selectGroups((row) => !row.isCleared && !row.isStaple).flatMap((group): ListCell[] => [
      { type: 'heading', id: group.category },
      ...toRowCells(group.rows),
    ]),
    ...listFoldCells('staples', (row) => row.isStaple && !row.isCleared),
    ...listFoldCells('cleared', (row) => row.isCleared),
  ];
};
