import Constants from 'expo-constants';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { describeError } from '@/lib/describe-error';
import { useI18n } from '@/lib/i18n/use-i18n';
import { restartScreen } from '@/lib/platform/app-shell';
import { shareText } from '@/lib/platform/share-text';
import { showErrorToast } from '@/lib/toast';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export const CrashScreen = ({ error, retry }: ErrorBoundaryProps): ReactElement => {
  const { t } = useI18n();

  const handleShare = (): void => {
    const release = `Calebasse ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;
    shareText(`${release}\n${describeError(error)}`).catch(showErrorToast);
  };

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.errorTitle')}
        hint={t('common.errorHint')}
      >
        <Button isLarge label={t('common.retry')} onPress={() => restartScreen(retry)} />
        <Button
          tone="link"
          icon="share-social-outline"
          label={t('crash.share')}
          onPress={handleShare}
        />
        <Text variant="caption" color="muted" isCentered>
          {t('crash.shareHint')}
        </Text>
      </EmptyState>
    </Screen>
  );
};
