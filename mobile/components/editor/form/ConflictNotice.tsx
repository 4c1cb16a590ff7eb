import {
  type DraftField,
  listChangedFields,
  normalizeDraft,
  type RecipeRecord,
} from '@calebasse/core/editor';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RecipeForm } from '@/lib/editor/use-recipe-form';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';

interface ConflictNoticeProps {
  form: RecipeForm;
  conflict: RecipeRecord;
}

export const ConflictNotice = ({
  form,
  conflict: { recipe, edited_by },
}: ConflictNoticeProps): ReactElement => {
  const t = useEditorText();
  const { base, draft } = form;
  const getFieldName = (field: DraftField): string => t(`fields.${field}`);
  const remoteFields = listChangedFields(normalizeDraft(base), normalizeDraft(recipe));
  const sharedFields = listChangedFields(base, draft).filter((field) =>
    remoteFields.includes(field),
  );
  const remoteChanges = [
    ...remoteFields.map(getFieldName),
    ...(recipe.status === base.status ? [] : [t(`statuses.${recipe.status}`)]),
  ];
  const sentences = [
    edited_by && t('conflict.author', { email: edited_by }),
    remoteChanges.length > 0 && t('conflict.remoteFields', { fields: remoteChanges.join(', ') }),
    sharedFields.length > 0 &&
      t('conflict.sharedFields', { fields: sharedFields.map(getFieldName).join(', ') }),
  ];

  return (
    <Banner tone="notice" icon="warning-outline" title={t('conflict.title')}>
      <Text variant="caption">{sentences.filter(Boolean).join(' ')}</Text>
      <View style={layout.wrap}>
        <Button label={t('conflict.merge')} onPress={form.mergeConflict} />
        <Button tone="secondary" label={t('conflict.takeRemote')} onPress={form.discardChanges} />
      </View>
    </Banner>
  );
};
