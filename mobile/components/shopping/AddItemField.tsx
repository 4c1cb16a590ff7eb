import { MAX_TYPED_ITEM_LENGTH, typeItems } from '@calebasse/core';
import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';
import { useChangeList } from '@/lib/hooks/shopping/use-change-list';
import { useListRecord } from '@/lib/hooks/shopping/use-shopping-list';
import { useTypedItemsError } from '@/lib/hooks/shopping/use-typed-items-error';
import { useRestrictions } from '@/lib/hooks/use-diet-conflicts';
import { useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getListInputProps } from '@/lib/platform/text-area';
import { showToast } from '@/lib/toast';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface AddItemFieldProps {
  /** Held by the parent, so that closing the field does not lose it. */
  text: string;
  onChangeText: (text: string) => void;
}

export const AddItemField = ({ text, onChangeText }: AddItemFieldProps): ReactElement => {
  const { t } = useI18n();
  const changeList = useChangeList();
  const { dictionary } = useRestrictions();
  const { weekStart } = useWeekIdentity();
  const householdRecord = useListRecord(null);
  const name = text.trim();
  const error = useTypedItemsError(name);

  const handleAdd = (): void => {
    if (!name || error) return;
    changeList(typeItems(name, weekStart, dictionary, householdRecord));
    onChangeText('');
    showToast(
      t('shopping.added', {
        name: truncate(name.replace(/\s*\n\s*/g, ', '), { length: MAX_TYPED_ITEM_LENGTH }),
      }),
    );
  };

  return (
    <TextField
      autoFocus
      {...getListInputProps(handleAdd)}
      label={t('shopping.itemName')}
      placeholder={t('shopping.itemPlaceholder')}
      error={error}
      value={text}
      onChangeText={onChangeText}
      accessory={
        <Button label={t('common.add')} isDisabled={!name || error !== null} onPress={handleAdd} />
      }
    />
  );
};
