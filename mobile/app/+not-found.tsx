import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/lib/i18n/use-i18n';

export default function NotFoundRoute(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen>
      <EmptyState icon="compass-outline" title={t('common.notFoundTitle')}>
        <Button isLarge label={t('common.goHome')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
