import { hasNewPreferences, type WeekSettings } from '@calebasse/core';
import type { ReactElement } from 'react';
import { useMealCosts } from '@/lib/hooks/prices/use-meal-costs';
import { useSharedProfile } from '@/lib/hooks/use-household';
import { useProfile } from '@/lib/hooks/use-profile';
import { useWeek } from '@/lib/hooks/week/use-week';
import { useWeekCommand } from '@/lib/hooks/week/use-week-command';
import { useI18n } from '@/lib/i18n/use-i18n';
import { showErrorToast } from '@/lib/toast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface WeekBannerProps {
  settings: WeekSettings;
  onRegenerate: () => void;
}

/** At most one thing that the owner should know about the week, with what to do about it. */
export const WeekBanner = ({ settings, onRegenerate }: WeekBannerProps): ReactElement | null => {
  const { t } = useI18n();
  const profile = { ...useProfile(), ...useSharedProfile() };
  const { slots } = useWeek();
  const costs = useMealCosts();
  const { mutate, isPending } = useWeekCommand();
  const { household_size, appetite, weekly_budget } = profile;
  const needsRescaling =
    settings.household_size !== household_size || settings.appetite !== appetite;

  if (needsRescaling || hasNewPreferences(settings, profile)) {
    return (
      <Banner tone="notice" icon="information-circle-outline" title={t('week.preferencesChanged')}>
        {needsRescaling && (
          <Button
            label={t('week.rescale', { count: household_size })}
            isBusy={isPending}
            onPress={() =>
              mutate(
                { command: { type: 'rescale' }, message: t('week.rescaled') },
                { onError: showErrorToast },
              )
            }
          />
        )}
        <Button
          tone={needsRescaling ? 'link' : 'primary'}
          label={t('week.regenerateConfirm')}
          onPress={onRegenerate}
        />
      </Banner>
    );
  }
  const excess = costs && weekly_budget ? costs.getCost(slots) - weekly_budget : 0;
  if (!costs || excess <= 0) return null;
  return (
    <Banner
      tone="notice"
      icon="cash-outline"
      title={t('prices.overBudget', { amount: costs.formatEstimate(excess) })}
    >
      <Text variant="caption">{t('prices.overBudgetHint')}</Text>
    </Banner>
  );
};
