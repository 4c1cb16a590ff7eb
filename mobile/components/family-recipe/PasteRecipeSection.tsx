import type { Dictionary } from '@calebasse/core';
import {
  applyMessage,
  DEFAULT_PASTED_MINUTES,
  type RecipeDraft,
} from '@calebasse/core/family-recipe';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import type { FamilyRecipeForm } from '@/lib/hooks/use-family-recipe-form';
import { useRecipePaste } from '@/lib/hooks/use-recipe-paste';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ErrorText } from '../ui/ErrorText';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';

interface PasteRecipeSectionProps {
  form: FamilyRecipeForm;
  initialDraft: RecipeDraft;
  dictionary: Dictionary;
  pastesOnOpen: boolean;
}

export const PasteRecipeSection = ({
  form,
  initialDraft,
  dictionary,
  pastesOnOpen,
}: PasteRecipeSectionProps): ReactElement => {
  const { t, locale } = useI18n();
  const [isConfirming, setIsConfirming] = useState(false);
  const { result, pasteRecipe } = useRecipePaste(dictionary, (message) => {
    // The servings and the time of the recipe that is replaced do not describe the new lines.
    const { base_servings, total_minutes, dish_type } =
      message.lines.length > 0 ? initialDraft : form.draft;
    form.changeDraft(
      applyMessage({ ...form.draft, base_servings, total_minutes, dish_type }, message, locale),
    );
  });

  const requestPaste = (): void => {
    if (form.hasChanges) setIsConfirming(true);
    else void pasteRecipe();
  };
  const handleOpen = useEffectEvent(requestPaste);

  // Waits for the stored draft, so that unsaved work is not replaced without a question.
  useEffect(() => {
    if (pastesOnOpen && form.isRestored) handleOpen();
  }, [pastesOnOpen, form.isRestored]);

  return (
    <View style={layout.stack}>
      <Button
        tone="tinted"
        icon="clipboard-outline"
        label={t('family.paste.action')}
        onPress={requestPaste}
      />
      {result && 'refusal' in result && <ErrorText message={t(`family.paste.${result.refusal}`)} />}
      {result && 'lines' in result && (
        <Banner
          icon="checkmark"
          title={t('family.paste.done', {
            lines: t('family.paste.lineCount', { count: result.lines.length }),
            steps: t('family.paste.stepCount', { count: result.steps.length }),
          })}
        >
          {result.minutes === null && form.draft.total_minutes === DEFAULT_PASTED_MINUTES && (
            <Text variant="caption">
              {t('family.paste.defaultTime', { minutes: DEFAULT_PASTED_MINUTES })}
            </Text>
          )}
          {result.skippedTexts.length > 0 && (
            <Text variant="caption">
              {t('family.paste.skipped', { texts: result.skippedTexts.join(' · ') })}
            </Text>
          )}
        </Banner>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('family.paste.action')}
          message={t('family.paste.replaceHint')}
          confirmLabel={t('family.paste.replace')}
          onConfirm={() => {
            setIsConfirming(false);
            void pasteRecipe();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
};
