import type { RecipeDraft } from '@calebasse/core/editor';
import type { ReactElement } from 'react';
import { openRecipeForm } from '@/lib/editor/navigation';
import { useDuplicates } from '@/lib/editor/use-editor-queries';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

export const DuplicateNotice = ({ draft }: { draft: RecipeDraft }): ReactElement | null => {
  const { localize } = useI18n();
  const t = useEditorText();
  const duplicates = useDuplicates(draft);

  if (duplicates.length === 0) return null;
  return (
    <Banner tone="notice" icon="copy-outline" title={t('form.duplicate')}>
      {duplicates.map(({ id, title }) => (
        <Button
          key={id}
          tone="secondary"
          label={t('form.openDuplicate', { title: localize(title) })}
          onPress={() => openRecipeForm(id)}
        />
      ))}
    </Banner>
  );
};
