import range from 'lodash/range';
import { useState } from 'react';

export interface EditableRow<Item> {
  /** Follows the item when it moves, so that its fields keep their state and focus. */
  key: number;
  index: number;
  item: Item;
  update: (item: Item) => void;
  remove: () => void;
  /** `undefined` at that end of the list. */
  moveUp?: () => void;
  moveDown?: () => void;
}

const moveItem = <Item>(items: Item[], sourceIndex: number, targetIndex: number): Item[] => {
  const result = [...items];
  result.splice(targetIndex, 0, ...result.splice(sourceIndex, 1));
  return result;
};

export const useEditableRows = <Item>(
  items: Item[],
  onChange: (items: Item[]) => void,
  maxCount: number,
): EditableRow<Item>[] => {
  const [keys, setKeys] = useState(() => range(maxCount));

  return items.map((item, index) => {
    const moveTo = (targetIndex: number): void => {
      setKeys(moveItem(keys, index, targetIndex));
      onChange(moveItem(items, index, targetIndex));
    };
    return {
      key: keys[index] ?? index,
      index,
      item,
      update: (newItem) =>
        onChange(items.map((other, otherIndex) => (otherIndex === index ? newItem : other))),
      remove: () => {
        setKeys(moveItem(keys, index, maxCount - 1));
        onChange(items.filter((_other, otherIndex) => otherIndex !== index));
      },
      moveUp: index > 0 ? () => moveTo(index - 1) : undefined,
      moveDown: index < items.length - 1 ? () => moveTo(index + 1) : undefined,
    };
  });
};
