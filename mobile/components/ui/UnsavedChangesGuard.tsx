import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuardProps {
  isActive: boolean;
  onDiscard?: () => void;
}

/** Asks before the back button or gesture leaves a screen with unsaved changes. */
export const UnsavedChangesGuard = ({
  isActive,
  onDiscard,
}: UnsavedChangesGuardProps): ReactElement | null => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardHint')}
      confirmLabel={t('common.discard')}
      onConfirm={() => {
        setBlockedAction(null);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
};
