import { breaksDiet, type ListRow, toggleRow } from '@calebasse/core';
import xor from 'lodash/xor';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useChangeList } from '@/lib/hooks/shopping/use-change-list';
import { useDebouncedValue } from '@/lib/hooks/use-debounced-value';
import { useRestrictions } from '@/lib/hooks/use-diet-conflicts';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing } from '@/lib/theme';
import { Button } from '../ui/Button';
import { RecyclingList } from '../ui/RecyclingList';
import { CategoryHeading } from './CategoryHeading';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { type FoldName, type ListCell, listCells } from './list-cells';

/** Rows stay in place this long after the last tick, so that none slides under a finger. */
const SINK_DELAY_MS = 1200;
const DOUBLE_TAP_MS = 350;

const useToggleRow = (): ((row: ListRow) => void) => {
  const changeList = useChangeList();
  const lastTapRef = useRef({ rowId: '', timeMs: 0 });
  return useCallback(
    (row) => {
      const { rowId, timeMs } = lastTapRef.current;
      if (rowId === row.id && performance.now() - timeMs < DOUBLE_TAP_MS) return;
      lastTapRef.current = { rowId: row.id, timeMs: performance.now() };
      changeList(toggleRow(row));
    },
    [changeList],
  );
};

const getCellId = ({ id }: ListCell): string => id;
const getCellType = ({ type }: ListCell): string => type;

interface ItemListProps {
  rows: ListRow[];
  header: ReactElement;
  footer: ReactElement;
}

export const ItemList = ({ rows, header, footer }: ItemListProps): ReactElement => {
  const { t, locale } = useI18n();
  const { restrictions, dictionary } = useRestrictions();
  const handleToggle = useToggleRow();
  const [openFolds, setOpenFolds] = useState<FoldName[]>([]);
  const [detailedId, setDetailedId] = useState<string | null>(null);
  const boughtIds = useMemo(
    () => new Set(rows.filter(({ status }) => status === 'bought').map(({ id }) => id)),
    [rows],
  );
  const sunkIds = useDebouncedValue(boughtIds, SINK_DELAY_MS);
  const detailedRow = rows.find(({ id }) => id === detailedId);

  const renderCell = useCallback(
    ({ item: cell }: { item: ListCell }): ReactElement => {
      if (cell.type === 'heading') return <CategoryHeading category={cell.id} />;
      if (cell.type === 'fold') {
        return (
          <Button
            tone="quiet"
            icon={cell.isOpen ? 'chevron-up' : 'chevron-down'}
            label={`${t(`shopping.folds.${cell.id}`)} (${cell.rowCount})`}
            onPress={() => setOpenFolds(xor(openFolds, [cell.id]))}
            style={[styles.fold, cell.isOpen && styles.openFold]}
          />
        );
      }
      return (
        <ItemRow
          row={cell.row}
          isFirst={cell.isFirst}
          isLast={cell.isLast}
          breaksDiet={breaksDiet(cell.row, restrictions, dictionary)}
          onToggle={handleToggle}
          onShowDetails={setDetailedId}
        />
      );
    },
    [t, openFolds, restrictions, dictionary, handleToggle],
  );

  return (
    <>
      <RecyclingList
        testID="item-list"
        data={listCells(rows, sunkIds, openFolds, locale)}
        keyExtractor={getCellId}
        getItemType={getCellType}
        renderItem={renderCell}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {detailedRow && <ItemSheet row={detailedRow} onClose={() => setDetailedId(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  fold: { marginTop: spacing.lg },
  openFold: { marginBottom: spacing.sm },
});
