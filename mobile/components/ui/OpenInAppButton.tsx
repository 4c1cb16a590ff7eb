import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from './Button';

/** Passes a link from the browser to the app. The router drops a custom scheme's fragment. */
export const OpenInAppButton = ({ path }: { path: string }): ReactElement | null => {
  const { t } = useI18n();
  if (Platform.OS !== 'web') return null;
  return (
    <Button
      tone="secondary"
      label={t('signInLink.openApp')}
      onPress={() => void openURL(`calebasse://${path}`)}
    />
  );
};
