import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColumnCount } from '@/lib/hooks/use-column-count';
import { size, spacing } from '@/lib/theme';
import { RecyclingList } from '../ui/RecyclingList';

interface GridProps<Item> {
  items: readonly Item[];
  cellKind: 'tile' | 'card';
  renderCell: (item: Item) => ReactElement;
}

export const Grid = <Item extends { id: string }>({
  items,
  cellKind,
  renderCell,
}: GridProps<Item>): ReactElement => {
  const listRef = useRef<FlashListRef<Item>>(null);
  const columnCount = useColumnCount(cellKind);
  const contentKey = `${items[0]?.id} ${items.length}`;

  // biome-ignore lint/correctness/useExhaustiveDependencies: new results start at the top
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [contentKey]);

  return (
    <View style={styles.grid}>
      <RecyclingList
        ref={listRef}
        data={items}
        numColumns={columnCount}
        drawDistance={size.cardArt}
        renderItem={({ item }) => <View style={styles.cell}>{renderCell(item)}</View>}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -spacing.md / 2, marginTop: -spacing.md / 2 },
  cell: { flex: 1, padding: spacing.md / 2 },
});
