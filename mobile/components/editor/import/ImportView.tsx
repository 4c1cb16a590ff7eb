import type { ReactElement } from 'react';
import { goBackToList } from '@/lib/editor/navigation';
import { getImportErrorMessage, useImport } from '@/lib/editor/use-import';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { SideColumnLayout } from '../../recipe-form/Columns';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorText } from '../../ui/ErrorText';
import { layout } from '../../ui/layout-styles';
import { Skeleton } from '../../ui/Skeleton';
import { ActionBar, EditorScreen } from '../EditorScreen';
import { ImportReportView } from './ImportReportView';
import { ImportSources } from './ImportSources';

export const ImportView = (): ReactElement => {
  const t = useEditorText();
  const { preview, commit, report, skippedRows, toggleRow } = useImport();
  const count = commit.isSuccess ? 0 : (report?.accepted.length ?? 0) - skippedRows.length;
  return (
    <EditorScreen
      title={t('import.title')}
      caption={t('import.caption')}
      onBack={goBackToList}
      footer={
        count > 0 && (
          <ActionBar
            status={<ErrorText message={commit.error && getImportErrorMessage(commit.error, t)} />}
          >
            <Button
              isLarge
              label={t('import.submit', { count })}
              isBusy={commit.isPending}
              onPress={commit.mutate}
              style={layout.grow}
            />
          </ActionBar>
        )
      }
    >
      <SideColumnLayout side={<ImportSources preview={preview} />}>
        {preview.isIdle && (
          <EmptyState
            icon="document-text-outline"
            title={t('import.emptyTitle')}
            hint={t('import.emptyHint')}
          />
        )}
        {preview.isPending && <Skeleton />}
        {preview.error && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title={getImportErrorMessage(preview.error, t)}
          />
        )}
        {report && (
          <ImportReportView report={report} skippedRows={skippedRows} onToggleRow={toggleRow} />
        )}
      </SideColumnLayout>
    </EditorScreen>
  );
};
