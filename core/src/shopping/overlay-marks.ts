import type { ItemContent, Mark, ShoppingItem } from '../schemas/shopping-item';

interface MarkOverlay {
  item_id: string;
  mark: Mark;
  manual_content?: ItemContent;
}

/**
 * Applies marks in order. A mark creates its item only if it is a manual one. Items without a mark
 * keep their identity.
 */
export const overlayMarks = (
  items: readonly ShoppingItem[],
  overlays: readonly MarkOverlay[],
): ShoppingItem[] => {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const { item_id: id, manual_content, mark } of overlays) {
    const item =
      itemsById.get(id) ?? (manual_content && { ...manual_content, id, updated_at: 0, hash: null });
    if (item) itemsById.set(id, { ...item, ...mark });
  }
  return [...itemsById.values()];
};
