import type { ListRow } from '@calebasse/core';
import { memo, type ReactElement, use, useState } from 'react';
import { ListPeriodContext } from '@/lib/hooks/shopping/use-list-period';
import { useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
import { formatListAsText, formatListPeriod } from '@/lib/i18n/format-list';
import { useI18n } from '@/lib/i18n/use-i18n';
import { shareText } from '@/lib/platform/share-text';
import { showErrorToast } from '@/lib/toast';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { TabHeader } from '../ui/ScreenHeader';
import { Sheet } from '../ui/Sheet';
import { WeekSwitcher } from '../week/WeekSwitcher';
import { AddItemField } from './AddItemField';

/** `rows` is `null` until the list is known. */
export const ShoppingHeader = memo(({ rows }: { rows: ListRow[] | null }): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const [period] = use(ListPeriodContext);
  const canAdd = useWeekIdentity().access !== 'read' && rows !== null;
  const [isAdding, setIsAdding] = useState(false);
  const [isChoosingWeek, setIsChoosingWeek] = useState(false);
  const [newItemText, setNewItemText] = useState('');
  const periodText = formatListPeriod(period, i18n);

  const handleShare = (): void =>
    void shareText(formatListAsText(rows ?? [], periodText, i18n)).catch(showErrorToast);

  return (
    <>
      <TabHeader
        title={t('shopping.title')}
        caption={periodText}
        captionAction={{ label: t('shopping.changeWeek'), onPress: () => setIsChoosingWeek(true) }}
      >
        {rows !== null && rows.length > 0 && (
          <IconButton
            icon="share-social-outline"
            label={t('shopping.share')}
            onPress={handleShare}
          />
        )}
        {canAdd && (
          <IconButton
            tone={isAdding ? 'quiet' : 'primary'}
            icon={isAdding ? 'close' : 'add'}
            label={t(isAdding ? 'common.close' : 'shopping.addItem')}
            onPress={() => setIsAdding(!isAdding)}
          />
        )}
      </TabHeader>
      {isAdding && canAdd && <AddItemField text={newItemText} onChangeText={setNewItemText} />}
      {isChoosingWeek && (
        <Sheet title={t('shopping.changeWeek')} onClose={() => setIsChoosingWeek(false)}>
          <WeekSwitcher />
          <Button isLarge label={t('shopping.showList')} onPress={() => setIsChoosingWeek(false)} />
        </Sheet>
      )}
    </>
  );
});
