import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { isUpdateRequiredStore } from '@/lib/format-support';
import { useOnlineMutation } from '@/lib/hooks/use-online-mutation';
import { useI18n } from '@/lib/i18n/use-i18n';
import { startAppUpdate } from '@/lib/platform/app-shell';
import { showErrorToast } from '@/lib/toast';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Replaces the app, which stops its listeners and its queue, once it is too old for its data. */
export const UpdateGate = ({ children }: { children: ReactNode }): ReactNode => {
  const { t } = useI18n();
  const isUpdateRequired = useStore(isUpdateRequiredStore);
  const { mutate, isPending } = useOnlineMutation({
    mutationFn: startAppUpdate,
    onError: showErrorToast,
  });

  if (!isUpdateRequired) return children;
  return (
    <Screen>
      <EmptyState icon="download-outline" title={t('update.title')} hint={t('update.hint')}>
        <Button isLarge label={t('update.start')} isBusy={isPending} onPress={mutate} />
      </EmptyState>
    </Screen>
  );
};
