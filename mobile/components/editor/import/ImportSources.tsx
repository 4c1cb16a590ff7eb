import { RECIPE_LIMITS } from '@calebasse/core/editor';
import { type ReactElement, useState } from 'react';
import { useExport } from '@/lib/editor/use-export';
import type { RecipeImport } from '@/lib/editor/use-import';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { pickFile } from '@/lib/platform/pick-file';
import { showErrorToast } from '@/lib/toast';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';

export const ImportSources = ({ preview }: Pick<RecipeImport, 'preview'>): ReactElement => {
  const t = useEditorText();
  const template = useExport();
  const [url, setUrl] = useState('');

  const previewFile = async (): Promise<void> => {
    const file = await pickFile();
    if (file) preview.mutate({ file });
  };
  const previewUrl = (): void => preview.mutate({ url: url.trim() });

  return (
    <>
      <RowGroup>
        <ActionRow
          icon="document-text-outline"
          label={t('import.file')}
          detail={t('import.fileHint')}
          onPress={() => void previewFile().catch(showErrorToast)}
        />
        <ActionRow
          icon="cloud-upload-outline"
          label={t('import.source')}
          detail={t('import.sourceHint')}
          onPress={() => preview.mutate({ from_source: true })}
        />
        <ActionRow
          icon="download-outline"
          label={t('import.template')}
          detail={t('import.templateHint')}
          isBusy={template.isPending}
          onPress={() =>
            template.mutate({ format: 'csv_template', recipe_ids: [] }, { onError: showErrorToast })
          }
        />
      </RowGroup>
      <TextField
        label={t('import.url')}
        placeholder="https://"
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={RECIPE_LIMITS.textLength}
        value={url}
        onChangeText={setUrl}
        onSubmitEditing={previewUrl}
        accessory={
          <IconButton
            tone="tinted"
            icon="arrow-forward"
            label={t('import.readUrl')}
            onPress={previewUrl}
          />
        }
      />
    </>
  );
};
