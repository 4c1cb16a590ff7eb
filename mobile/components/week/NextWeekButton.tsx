import { type ReactElement, use } from 'react';
import { useWeek } from '@/lib/hooks/week/use-week';
import { useWeekCommand } from '@/lib/hooks/week/use-week-command';
import { WeekContext } from '@/lib/hooks/week/use-week-identity';
import { useI18n } from '@/lib/i18n/use-i18n';
import { showErrorToast } from '@/lib/toast';
import { Button } from '../ui/Button';

/** Plans the week of its scope and opens it, in one tap. */
export const NextWeekButton = (): ReactElement | null => {
  const { t } = useI18n();
  const [weekStart, setWeekStart] = use(WeekContext);
  const { mutate, isPending } = useWeekCommand();

  if (useWeek().status !== 'empty') return null;
  return (
    <Button
      tone="tinted"
      icon="calendar-outline"
      label={t('week.planNext')}
      isBusy={isPending}
      onPress={() =>
        mutate(
          { command: { type: 'generate' } },
          { onSuccess: () => setWeekStart(weekStart), onError: showErrorToast },
        )
      }
    />
  );
};
