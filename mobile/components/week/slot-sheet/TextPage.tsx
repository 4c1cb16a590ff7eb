import { MAX_SLOT_TEXT_LENGTH, toPosition } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import type { SlotPageProps } from './page-props';

export const TextPage = ({ slot, runCommand }: SlotPageProps): ReactElement => {
  const { t } = useI18n();
  const [text, setText] = useState(slot.content.kind === 'text' ? slot.content.text : '');
  const isEmpty = text.trim() === '';

  const handleSubmit = (): void => {
    if (!isEmpty)
      runCommand(
        { type: 'set_slot', position: toPosition(slot), choice: { kind: 'text', text } },
        t('week.changed'),
      );
  };

  return (
    <>
      <TextField
        autoFocus
        label={t('week.textField')}
        placeholder={t('week.textPlaceholder')}
        maxLength={MAX_SLOT_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button isLarge label={t('common.save')} isDisabled={isEmpty} onPress={handleSubmit} />
    </>
  );
};
