import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactElement, type Ref, use, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

const ItemCountContext = createContext({ current: 0 });

/**
 * A cell's layout event can arrive after the data has shrunk, and FlashList then throws on the
 * cell's old index (Shopify/flash-list#2291). This cell drops such events.
 */
const GuardedCell = ({
  index,
  onLayout,
  ...props
}: ViewProps & { index: number }): ReactElement => {
  const itemCountRef = use(ItemCountContext);
  return (
    <View {...props} onLayout={(event) => index < itemCountRef.current && onLayout?.(event)} />
  );
};

const FIXED_CONTENT_POSITION = { disabled: true };

/** A FlashList whose data may shrink or be reordered at any time. */
export const RecyclingList = <Item,>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement => {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={GuardedCell}
        maintainVisibleContentPosition={FIXED_CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </ItemCountContext>
  );
};
