import { MAX_NOTE_LENGTH } from '@calebasse/core';
import type { ReactElement } from 'react';
import { useNote, useNoteDraft } from '@/lib/hooks/use-note';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ActionRow } from '../ui/ActionRow';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

export const NoteRow = ({ recipeId }: { recipeId: string }): ReactElement | null => {
  const { t } = useI18n();
  const { text, saveText } = useNote(recipeId);
  const [draft, setDraft] = useNoteDraft(recipeId);

  // Closing the sheet in any way saves, so typed text is never lost.
  const handleClose = (): void => {
    if (draft !== null && draft.trim() !== text) saveText(draft.trim());
    setDraft(null);
  };

  if (text === null) return null;
  return (
    <>
      <ActionRow
        icon="create-outline"
        label={t('recipe.note')}
        detail={text || t('recipe.noteHint')}
        onPress={() => setDraft(text)}
      />
      {draft !== null && (
        <Sheet title={t('recipe.note')} onClose={handleClose}>
          <TextField
            autoFocus
            multiline
            numberOfLines={5}
            label={t('recipe.noteHint')}
            maxLength={MAX_NOTE_LENGTH}
            value={draft}
            onChangeText={setDraft}
          />
          <Button isLarge label={t('common.save')} onPress={handleClose} />
        </Sheet>
      )}
    </>
  );
};
