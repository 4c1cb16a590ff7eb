import type { AssistantAction, Message } from '@calebasse/core';
import { type ReactElement, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { useAssistantAction } from '@/lib/hooks/assistant/use-assistant-action';
import type { Conversation } from '@/lib/hooks/assistant/use-conversation';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';

export const ActionButtons = ({
  action,
  message,
  actionRef,
}: {
  action: AssistantAction;
  message: Message;
  /** Given for the last reply alone. */
  actionRef?: Conversation['actionRef'];
}): ReactElement => {
  const { t } = useI18n();
  const { isSuggestion, isApplied, canUndo, isBusy, applyAction, undoAction } = useAssistantAction(
    action,
    message,
  );
  // Beside any other answer, the action is the offer to save what a guest cannot eat.
  const isRequested = message.kind === 'action';
  const confirmLabel = t(isSuggestion ? 'assistant.suggest' : 'assistant.confirm');
  useImperativeHandle(actionRef, () => ({
    confirm: isRequested && !isApplied ? applyAction : undefined,
    undo: canUndo ? undoAction : undefined,
  }));

  if (!isApplied)
    return (
      <View style={layout.wrap}>
        <Button
          tone={isRequested ? 'primary' : 'tinted'}
          label={isRequested ? confirmLabel : t('assistant.saveToProfile')}
          isBusy={isBusy}
          onPress={applyAction}
        />
      </View>
    );
  return (
    <View aria-live="polite" style={layout.wrap}>
      <Icon name="checkmark-circle" color="primary" />
      <Text variant="label">{t(isSuggestion ? 'assistant.suggested' : 'assistant.done')}</Text>
      {canUndo && (
        <Button tone="quiet" label={t('common.undo')} isBusy={isBusy} onPress={undoAction} />
      )}
    </View>
  );
};
