import { useIsMutating } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ONBOARDING_KEY } from '@/lib/hooks/use-complete-onboarding';
import type { PendingReason } from '@/lib/hooks/use-live-data';
import { useWeekCommand } from '@/lib/hooks/week/use-week-command';
import { useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorText } from '../ui/ErrorText';
import { PendingState } from '../ui/PendingState';
import { CopyWeekSheet } from './CopyWeekSheet';

/** Stands in wherever a week is needed and is not loaded, or not planned yet. */
export const MissingWeek = ({ status }: { status: PendingReason | 'empty' }): ReactElement => {
  const { t } = useI18n();
  const { mutate, isPending, error } = useWeekCommand();
  const [isCopying, setIsCopying] = useState(false);
  const { access, weekOffset } = useWeekIdentity();
  const isOnboarding = useIsMutating({ mutationKey: ONBOARDING_KEY }) > 0;

  if (isOnboarding) return <PendingState reason="loading" />;
  if (status !== 'empty') return <PendingState reason={status} />;
  if (access === 'read') return <EmptyState icon="calendar-outline" title={t('week.noPastMenu')} />;
  if (access === 'propose')
    return (
      <EmptyState
        icon="people-outline"
        title={t('week.emptyTitle')}
        hint={t('household.noMenuYet')}
      />
    );
  return (
    <EmptyState icon="restaurant-outline" title={t('week.emptyTitle')} hint={t('week.emptyHint')}>
      <ErrorText message={error && getErrorMessage(error)} />
      <Button
        isLarge
        label={t(weekOffset === 1 ? 'week.createNext' : 'week.create')}
        isBusy={isPending}
        onPress={() => mutate({ command: { type: 'generate' } })}
      />
      <Button tone="link" label={t('week.copy')} onPress={() => setIsCopying(true)} />
      {isCopying && <CopyWeekSheet fromDay={0} onClose={() => setIsCopying(false)} />}
    </EmptyState>
  );
};
