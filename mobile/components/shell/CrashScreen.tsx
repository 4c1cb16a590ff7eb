import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useI18n } from '@/lib/i18n/use-i18n';
import { restartScreen } from '@/lib/platform/app-shell';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export const CrashScreen = ({ retry }: ErrorBoundaryProps): ReactElement => {
  const { t } = useI18n();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.errorTitle')}
        hint={t('common.errorHint')}
      >
        <Button isLarge label={t('common.retry')} onPress={() => restartScreen(retry)} />
      </EmptyState>
    </Screen>
  );
};
