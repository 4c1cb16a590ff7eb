import type { Dictionary } from '@calebasse/core';
import type { RecipeDraft } from '@calebasse/core/family-recipe';
import { isUnitMissing } from '@calebasse/core/ingredient-lines';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useFamilyRecipeForm } from '@/lib/hooks/use-family-recipe-form';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { goBack } from '@/lib/navigation';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { PageHeader } from '../ui/ScreenHeader';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';
import { FamilyRecipeFields } from './FamilyRecipeFields';
import { PasteRecipeSection } from './PasteRecipeSection';
import { PlannedMealsNotice } from './PlannedMealsNotice';

interface FamilyRecipeScreenProps {
  initialDraft: RecipeDraft;
  dictionary: Dictionary;
  /** The recipe that the form was opened from: the draft's own id when it is being edited. */
  originId: string | undefined;
  pastesOnOpen: boolean;
}

const FIELDS = [
  'title',
  'country',
  'dish_type',
  'base_servings',
  'total_minutes',
  'ingredients',
  'steps',
  'advance',
] as const;

export const FamilyRecipeScreen = ({
  initialDraft,
  dictionary,
  originId,
  pastesOnOpen,
}: FamilyRecipeScreenProps): ReactElement => {
  const { t, locale } = useI18n();
  const form = useFamilyRecipeForm(initialDraft, dictionary, `family-recipes/${originId ?? 'new'}`);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { saving, deletion } = form;
  const isEditing = originId === initialDraft.id;
  const savedId = saving.data?.id;

  // In an effect, so that the guard below is inactive by the time the screen closes.
  useEffect(() => {
    if (deletion.isSuccess) router.dismissTo('/favourites');
    else if (savedId && isEditing) goBack();
    else if (savedId) router.replace({ pathname: '/recipe/[id]', params: { id: savedId } });
  }, [deletion.isSuccess, savedId, isEditing]);

  const invalidFields = FIELDS.filter((field) => form.invalidFields.includes(field));
  const errors = Object.fromEntries(
    invalidFields.map((field) => [
      field === 'title' ? `title.${locale}` : field,
      t('family.invalidField'),
    ]),
  );
  // The faulty line may be far below the screen.
  const unitlessLine =
    form.draft.ingredients.findIndex((line) => isUnitMissing(line, dictionary)) + 1;
  const describeField = (field: (typeof FIELDS)[number]): string =>
    field === 'ingredients' && unitlessLine > 0
      ? t('family.missingUnit', { number: unitlessLine })
      : t(`family.fields.${field}`);
  const failureMessage =
    invalidFields.length > 0
      ? t('family.invalidFields', {
          fields: invalidFields.map(describeField).join(', '),
        })
      : saving.error &&
        getErrorMessage(saving.error, {
          'functions/out-of-range': 'family.tooMany',
          'functions/aborted': 'family.changedElsewhere',
        });

  return (
    <Screen
      isWide
      header={
        <PageHeader title={t('recipe.family')} caption={t('family.audience')}>
          {isEditing && (
            <IconButton
              icon="trash-outline"
              label={t('family.delete')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
        </PageHeader>
      }
      footer={
        <>
          <ErrorText message={failureMessage} />
          <Button
            isLarge
            label={t('common.save')}
            isBusy={saving.isPending}
            onPress={form.submitDraft}
          />
        </>
      }
    >
      {originId === undefined && (
        <PasteRecipeSection
          form={form}
          initialDraft={initialDraft}
          dictionary={dictionary}
          pastesOnOpen={pastesOnOpen}
        />
      )}
      <FamilyRecipeFields form={form} dictionary={dictionary} errors={errors} />
      <UnsavedChangesGuard
        isActive={form.hasChanges && !saving.isSuccess && !deletion.isSuccess}
        onDiscard={form.removeStoredDraft}
      />
      {isConfirmingDeletion && !deletion.isSuccess && (
        <ConfirmSheet
          isDestructive
          title={t('family.delete')}
          message={t('family.deleteHint')}
          confirmLabel={t('profile.deleteConfirm')}
          mutation={deletion}
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirmingDeletion(false)}
        >
          <PlannedMealsNotice recipeId={initialDraft.id} />
        </ConfirmSheet>
      )}
    </Screen>
  );
};
