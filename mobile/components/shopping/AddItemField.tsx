import { MAX_TYPED_ITEM_LENGTH, typeItems } from '@calebasse/core';
import type { ReactElement } from 'react';
import { useChangeList } from '@/lib/hooks/shopping/use-change-list';
import { useRestrictions } from '@/lib/hooks/use-diet-conflicts';
import { useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
import { useI18n } from '@/lib/i18n/use-i18n';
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
  const name = text.trim();

  const handleAdd = (): void => {
    if (!name) return;
    changeList(typeItems(name, weekStart, dictionary));
    onChangeText('');
    showToast(t('shopping.added', { name }));
  };

  return (
    <TextField
      autoFocus
      label={t('shopping.itemName')}
      placeholder={t('shopping.itemPlaceholder')}
      maxLength={MAX_TYPED_ITEM_LENGTH}
      value={text}
      onChangeText={onChangeText}
      onSubmitEditing={handleAdd}
      submitBehavior="submit"
      accessory={<Button label={t('common.add')} isDisabled={!name} onPress={handleAdd} />}
    />
  );
};
