import { getPreferencesKey } from '@calebasse/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSharedProfile } from '@/lib/hooks/use-household';
import { useProfile } from '@/lib/hooks/use-profile';
import { useWeek } from '@/lib/hooks/use-week';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { OfflineBanner } from '../ui/OfflineBanner';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { MissingWeek } from './MissingWeek';
import { RegenerateSheet } from './RegenerateSheet';
import { WeekMenu } from './WeekMenu';
import { WeekSwitcher } from './WeekSwitcher';

export const WeekView = (): ReactElement => {
  const { t } = useI18n();
  const week = useWeek();
  const profile = { ...useProfile(), ...useSharedProfile() };
  const [isConfirming, setIsConfirming] = useState(false);

  const handleRegenerate = (): void => setIsConfirming(true);

  const people = t('common.people', { count: profile.household_size });
  const otherWeekTitleKey = week.weekOffset > 0 ? 'week.nextTitle' : 'week.pastTitle';
  const canRegenerate = week.status === 'ready' && week.access === 'edit';
  const hasNewPreferences =
    canRegenerate && week.plan && week.plan.preferences_key !== getPreferencesKey(profile);

  return (
    <Screen
      hasTabBar
      header={
        <TabHeader
          title={t(week.weekOffset === 0 ? 'week.title' : otherWeekTitleKey)}
          caption={people}
        >
          {canRegenerate && (
            <IconButton icon="refresh" label={t('week.regenerate')} onPress={handleRegenerate} />
          )}
        </TabHeader>
      }
    >
      <View style={layout.wrap}>
        <View style={layout.grow}>
          <WeekSwitcher />
        </View>
        <Button
          tone="tinted"
          icon="options-outline"
          label={t('week.rhythm')}
          fullLabel={t('rhythm.title')}
          onPress={() => router.push('/rhythm')}
        />
      </View>
      {week.status === 'ready' && <OfflineBanner />}
      {hasNewPreferences && (
        <Banner
          tone="notice"
          icon="information-circle-outline"
          title={t('week.preferencesChanged')}
        >
          <Button label={t('week.regenerateConfirm')} onPress={handleRegenerate} />
        </Banner>
      )}
      {week.status === 'ready' ? (
        <WeekMenu key={week.planId} week={week} />
      ) : (
        <MissingWeek status={week.status} />
      )}
      {isConfirming && <RegenerateSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
};
