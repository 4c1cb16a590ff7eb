import type { RecipeStatus } from '@calebasse/core';
import type { StatusAction } from '@calebasse/core/editor';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { RecipeForm } from '@/lib/editor/use-recipe-form';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ErrorText } from '../../ui/ErrorText';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import { ActionBar } from '../EditorScreen';
import { ConflictNotice } from './ConflictNotice';

/** `null` saves without changing the status. The last action is the main one. */
const ACTIONS: Record<RecipeStatus, (StatusAction | null)[]> = {
  draft: ['retire', null, 'verify'],
  verified: ['retire', null],
  retired: [null, 'restore'],
};

const UnsavedChanges = ({ onDiscard }: { onDiscard: () => void }): ReactElement => {
  const i18n = useI18n();
  const t = useEditorText();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={layout.row}>
      <IconButton
        tone="quiet"
        icon="arrow-undo-outline"
        label={t('form.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <Text variant="caption" color="muted" style={layout.fill}>
        {t('form.unsaved')}
      </Text>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('form.unsaved')}
          message={i18n.t('common.discardHint')}
          confirmLabel={t('form.discard')}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
};

interface FormActionsProps {
  form: RecipeForm;
  rejectionMessage: string;
}

export const FormActions = ({ form, rejectionMessage }: FormActionsProps): ReactElement => {
  const t = useEditorText();
  const { base, record, conflict, hasChanges, save } = form;
  const [isConfirmingRetire, setIsConfirmingRetire] = useState(false);
  const actions = ACTIONS[base.status].filter((action) => record || action !== 'retire');
  const saveLabel = t(base.status === 'verified' ? 'form.publish' : 'form.save');

  if (conflict) return <ConflictNotice form={form} conflict={conflict} />;
  return (
    <>
      <ErrorText message={save.error && getErrorMessage(save.error)} />
      <ErrorText message={save.data === 'failed' ? rejectionMessage : null} />
      <ActionBar status={hasChanges && <UnsavedChanges onDiscard={form.discardChanges} />}>
        {actions.map((action) => (
          <Button
            key={action ?? 'save'}
            tone={action === actions.at(-1) ? 'primary' : 'secondary'}
            label={action ? t(`actions.${action}`) : saveLabel}
            isBusy={save.isPending && save.variables === action}
            isDisabled={save.isPending ? save.variables !== action : !action && !hasChanges}
            onPress={() =>
              action === 'retire' && hasChanges ? setIsConfirmingRetire(true) : save.mutate(action)
            }
            style={layout.grow}
          />
        ))}
      </ActionBar>
      {isConfirmingRetire && (
        <ConfirmSheet
          isDestructive
          title={t('form.unsaved')}
          message={t('form.retireHint')}
          confirmLabel={t('actions.retire')}
          onConfirm={() => {
            setIsConfirmingRetire(false);
            save.mutate('retire');
          }}
          onClose={() => setIsConfirmingRetire(false)}
        />
      )}
    </>
  );
};
