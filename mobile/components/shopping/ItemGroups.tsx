import { groupItems } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import type { MarketList, ShownItem } from '@/lib/hooks/use-market-list';
import { useI18n } from '@/lib/i18n/use-i18n';
import { EmptyState } from '../ui/EmptyState';
import { CategoryGroup } from './CategoryGroup';
import { ItemSheet } from './ItemSheet';
import { PantryGroup } from './PantryGroup';

export const ItemGroups = ({ list }: { list: MarketList }): ReactElement => {
  const { t, locale } = useI18n();
  const [detailedItem, setDetailedItem] = useState<ShownItem | null>(null);
  const groups = groupItems(list.items, locale);
  const handlers = { onCheck: list.setChecked, onShowDetails: setDetailedItem };
  return (
    <>
      {groups.length === 0 && (
        <EmptyState
          icon="basket-outline"
          title={t('shopping.doneTitle')}
          hint={t('shopping.doneHint')}
        />
      )}
      {groups.map((group) => (
        <CategoryGroup key={group.category} {...group} {...handlers} />
      ))}
      <PantryGroup items={list.pantryItems} {...handlers} />
      {detailedItem && (
        <ItemSheet item={detailedItem.weekItem} onClose={() => setDetailedItem(null)} />
      )}
    </>
  );
};
