import type { ReactElement } from 'react';
import { getErrorCode } from '@/lib/api/errors';
import { goBackToList } from '@/lib/editor/navigation';
import { useInitialFormState } from '@/lib/editor/use-editor-queries';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { usePendingReason } from '@/lib/hooks/use-live-data';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PendingState } from '../../ui/PendingState';
import { EditorScreen } from '../EditorScreen';
import { RecipeFormScreen } from './RecipeFormScreen';

const MISSING_RECIPE_CODES = ['functions/not-found', 'functions/invalid-argument'];

/** Without `recipeId`, the form starts a new recipe. */
export const RecipeFormView = ({ recipeId }: { recipeId: string | undefined }): ReactElement => {
  const t = useEditorText();
  const catalogue = useCatalogue();
  const { data: initialState, error } = useInitialFormState(recipeId);
  const pendingReason = usePendingReason(error);

  if (initialState && catalogue.data) {
    return <RecipeFormScreen initialState={initialState} catalogue={catalogue.data} />;
  }
  return (
    <EditorScreen title={t('list.title')} onBack={goBackToList}>
      {MISSING_RECIPE_CODES.includes(getErrorCode(error)) ? (
        <EmptyState icon="book-outline" title={t('form.notFound')}>
          <Button tone="link" label={t('list.backToList')} onPress={goBackToList} />
        </EmptyState>
      ) : (
        <PendingState reason={initialState ? catalogue.pendingReason : pendingReason} />
      )}
    </EditorScreen>
  );
};
