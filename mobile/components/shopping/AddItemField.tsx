import { createManualItem, MAX_MANUAL_NAME_LENGTH, UNCHECKED_MARK } from '@calebasse/core';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useMarkItems } from '@/lib/hooks/use-shopping-list';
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
  const markItems = useMarkItems();
  const dictionary = useCatalogue().data?.dictionary;
  const name = text.trim();

  const handleAdd = (): void => {
    if (!name) return;
    markItems([createManualItem(randomUUID(), name, dictionary)], () => UNCHECKED_MARK);
    onChangeText('');
    showToast(t('shopping.added', { name }));
  };

  return (
    <TextField
      autoFocus
      label={t('shopping.itemName')}
      placeholder={t('shopping.itemPlaceholder')}
      maxLength={MAX_MANUAL_NAME_LENGTH}
      value={text}
      onChangeText={onChangeText}
      onSubmitEditing={handleAdd}
      submitBehavior="submit"
      accessory={<Button label={t('common.add')} isDisabled={!name} onPress={handleAdd} />}
    />
  );
};
