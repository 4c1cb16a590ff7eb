import { type Dictionary, MAX_SERVINGS } from '@calebasse/core';
import { deriveCompleteRecipe, normalizeDraft } from '@calebasse/core/editor';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecipeForm } from '@/lib/editor/use-recipe-form';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { spacing } from '@/lib/theme';
import { RecipeBody } from '../../recipe/RecipeBody';
import { EmptyState } from '../../ui/EmptyState';

interface RecipePreviewProps {
  form: RecipeForm;
  dictionary: Dictionary;
}

export const RecipePreview = ({
  form: { draft, base },
  dictionary,
}: RecipePreviewProps): ReactElement => {
  const t = useEditorText();
  const [servings, setServings] = useState<number | null>(null);
  const { status, revision } = base;
  const recipe = useMemo(
    () => deriveCompleteRecipe(normalizeDraft(draft), dictionary, { status, revision }),
    [draft, dictionary, status, revision],
  );

  if (!recipe) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('form.previewMissingTitle')}
        hint={t('form.previewMissingHint')}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <RecipeBody
        recipe={recipe}
        servings={servings ?? Math.min(recipe.base_servings, MAX_SERVINGS)}
        onServingsChange={setServings}
      />
    </View>
  );
};

// The recipe brings its own gutters.
const styles = StyleSheet.create({ frame: { marginHorizontal: -spacing.gutter } });
