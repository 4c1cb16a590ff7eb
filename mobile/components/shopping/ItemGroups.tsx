import { createMark, groupItems, type ShoppingItem } from '@calebasse/core';
import { type ReactNode, useCallback } from 'react';
import { useMarkItems } from '@/lib/hooks/use-shopping-list';
import { useI18n } from '@/lib/i18n/use-i18n';
import { EmptyState } from '../ui/EmptyState';
import { CategoryGroup } from './CategoryGroup';

export const ItemGroups = ({ items }: { items: ShoppingItem[] }): ReactNode => {
  const { t, locale } = useI18n();
  const markItems = useMarkItems();
  const groups = groupItems(items, locale);

  const handleCheck = useCallback(
    (item: ShoppingItem, checked: boolean) => markItems([item], () => createMark(item, checked)),
    [markItems],
  );

  if (groups.length === 0) {
    return (
      <EmptyState
        icon="basket-outline"
        title={t('shopping.doneTitle')}
        hint={t('shopping.doneHint')}
      />
    );
  }
  return groups.map((group) => (
    <CategoryGroup key={group.category} {...group} onCheck={handleCheck} />
  ));
};
