import { MAX_RECIPES_PER_FILE } from '@calebasse/core/editor';
import type { ReactElement } from 'react';
import { useExport } from '@/lib/editor/use-export';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import { ErrorText } from '../../ui/ErrorText';
import { Sheet } from '../../ui/Sheet';

const FORMATS = ['csv', 'json_ld'] as const;

interface ExportSheetProps {
  recipeIds: string[];
  onClose: () => void;
}

export const ExportSheet = ({ recipeIds, onClose }: ExportSheetProps): ReactElement => {
  const t = useEditorText();
  const { mutate, isPending, variables, error } = useExport();
  const recipes = t('list.recipeCount', { count: recipeIds.length });
  return (
    <Sheet title={t('bulk.title', { action: t('export.title'), recipes })} onClose={onClose}>
      {recipeIds.length > MAX_RECIPES_PER_FILE ? (
        <ErrorText message={t('export.tooMany', { max: MAX_RECIPES_PER_FILE })} />
      ) : (
        <RowGroup>
          {FORMATS.map((format) => (
            <ActionRow
              key={format}
              icon="download-outline"
              label={t(`export.${format}`)}
              detail={t(`export.${format}Hint`)}
              isBusy={isPending && variables.format === format}
              onPress={() => mutate({ format, recipe_ids: recipeIds }, { onSuccess: onClose })}
            />
          ))}
        </RowGroup>
      )}
      <ErrorText message={error && getErrorMessage(error)} />
    </Sheet>
  );
};
