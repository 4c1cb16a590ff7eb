import type { Catalogue } from '@calebasse/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { goBackToList } from '@/lib/editor/navigation';
import { useDraftChecks } from '@/lib/editor/use-draft-checks';
import type { InitialFormState } from '@/lib/editor/use-editor-queries';
import { useRecipeForm } from '@/lib/editor/use-recipe-form';
import { useIsDesktop } from '@/lib/hooks/use-is-desktop';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { SideColumnLayout } from '../../recipe-form/Columns';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout-styles';
import { EditorScreen } from '../EditorScreen';
import { ContentSections } from './ContentSections';
import { DuplicateNotice } from './DuplicateNotice';
import { FormActions } from './FormActions';
import { GeneralFields } from './GeneralFields';
import { RecipePreview } from './RecipePreview';
import { StatusPanel } from './StatusPanel';

interface RecipeFormScreenProps {
  initialState: InitialFormState;
  catalogue: Catalogue;
}

export const RecipeFormScreen = ({
  initialState,
  catalogue,
}: RecipeFormScreenProps): ReactElement => {
  const { dictionary } = catalogue;
  const { localize } = useI18n();
  const t = useEditorText();
  const form = useRecipeForm(initialState, (id) => router.setParams({ id }));
  const { failures, errors, rejectionMessage } = useDraftChecks(form.draft, catalogue);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const HeaderButton = useIsDesktop() ? Button : IconButton;
  // A new recipe's empty fields are not errors until the editor tries to save.
  const showsErrors = form.record !== null || !form.save.isIdle;
  const fieldProps = {
    draft: form.draft,
    onChange: form.changeDraft,
    errors: showsErrors ? errors : {},
  };

  return (
    <EditorScreen
      title={localize(form.base.title) || t('list.create')}
      onBack={goBackToList}
      headerControls={
        <HeaderButton
          tone="secondary"
          icon={isPreviewing ? 'create-outline' : 'eye-outline'}
          label={t(isPreviewing ? 'form.edit' : 'form.preview')}
          onPress={() => setIsPreviewing(!isPreviewing)}
        />
      }
      contentId={isPreviewing ? 'preview' : 'form'}
      footer={<FormActions form={form} rejectionMessage={rejectionMessage} />}
    >
      {isPreviewing ? (
        <RecipePreview form={form} dictionary={dictionary} />
      ) : (
        <View style={layout.sections}>
          <SideColumnLayout
            side={
              <>
                <StatusPanel form={form} failures={failures} dictionary={dictionary} />
                <DuplicateNotice draft={form.draft} />
              </>
            }
          >
            <GeneralFields {...fieldProps} />
          </SideColumnLayout>
          <ContentSections {...fieldProps} catalogue={catalogue} />
        </View>
      )}
    </EditorScreen>
  );
};
