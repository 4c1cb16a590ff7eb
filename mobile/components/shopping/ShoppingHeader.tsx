import { isBought } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import type { MarketList } from '@/lib/hooks/use-market-list';
import { useWeekIdentity } from '@/lib/hooks/use-week-identity';
import { formatDayName, formatWeekRange } from '@/lib/i18n/format';
import { formatListAsText } from '@/lib/i18n/plain-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { shareText } from '@/lib/platform/share-text';
import { showErrorToast } from '@/lib/toast';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { TabHeader } from '../ui/ScreenHeader';
import { AddItemField } from './AddItemField';

export const ShoppingHeader = ({ list }: { list: MarketList | null }): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const { weekStart, access } = useWeekIdentity();
  const [isAdding, setIsAdding] = useState(false);
  const [newItemText, setNewItemText] = useState('');

  if (!list) return <TabHeader title={t('shopping.title')} />;

  const { items, days } = list;
  const handleShare = (): void => {
    const dayNames = [...days].sort().map((day) => formatDayName(day, i18n));
    shareText(
      formatListAsText(items, dayNames.join(', ') || formatWeekRange(weekStart, i18n), i18n),
    ).catch(showErrorToast);
  };
  const boughtCount = items.filter(isBought).length;
  const progress = t('shopping.progress', { count: boughtCount, total: items.length });
  return (
    <>
      <TabHeader title={t('shopping.title')} caption={progress}>
        <IconButton icon="share-social-outline" label={t('shopping.share')} onPress={handleShare} />
        {access !== 'read' && (
          <IconButton
            tone={isAdding ? 'quiet' : 'primary'}
            icon={isAdding ? 'close' : 'add'}
            label={t(isAdding ? 'common.close' : 'shopping.addItem')}
            onPress={() => setIsAdding(!isAdding)}
          />
        )}
      </TabHeader>
      <ProgressBar label={progress} value={boughtCount} total={items.length} />
      {isAdding && access !== 'read' && (
        <AddItemField text={newItemText} onChangeText={setNewItemText} />
      )}
    </>
  );
};
