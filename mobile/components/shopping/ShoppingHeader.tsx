import { isBought, type ShoppingItem } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { useI18n } from '@/lib/i18n/use-i18n';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { TabHeader } from '../ui/ScreenHeader';
import { AddItemField } from './AddItemField';

export const ShoppingHeader = ({ items }: { items: ShoppingItem[] | null }): ReactElement => {
  const { t } = useI18n();
  const [isAdding, setIsAdding] = useState(false);
  const [newItemText, setNewItemText] = useState('');

  if (!items) return <TabHeader title={t('shopping.title')} />;

  const boughtCount = items.filter(isBought).length;
  const progress = t('shopping.progress', { count: boughtCount, total: items.length });
  return (
    <>
      <TabHeader title={t('shopping.title')} caption={progress}>
        <IconButton
          tone={isAdding ? 'quiet' : 'primary'}
          icon={isAdding ? 'close' : 'add'}
          label={t(isAdding ? 'common.close' : 'shopping.addItem')}
          onPress={() => setIsAdding(!isAdding)}
        />
      </TabHeader>
      <ProgressBar label={progress} value={boughtCount} total={items.length} />
      {isAdding && <AddItemField text={newItemText} onChangeText={setNewItemText} />}
    </>
  );
};
