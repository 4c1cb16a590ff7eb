import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMembership, useSharedProfile } from '@/lib/hooks/use-household';
import { useProfile } from '@/lib/hooks/use-profile';
import { useToday } from '@/lib/hooks/use-today';
import { useWeek } from '@/lib/hooks/week/use-week';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { OfflineBanner } from '../ui/OfflineBanner';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { MenuStyleSheet } from './MenuStyleSheet';
import { MissingWeek } from './MissingWeek';
import { RegenerateSheet } from './RegenerateSheet';
import { WeekBanner } from './WeekBanner';
import { WeekMenu } from './WeekMenu';
import { WeekSwitcher } from './WeekSwitcher';

export const WeekView = (): ReactElement => {
  const { t } = useI18n();
  const week = useWeek();
  const profile = { ...useProfile(), ...useSharedProfile() };
  const [isConfirming, setIsConfirming] = useState(false);
  const [isChoosingStyle, setIsChoosingStyle] = useState(false);
  const today = useToday();

  const handleRegenerate = (): void => setIsConfirming(true);

  const count = (week.settings ?? profile).household_size;
  const otherWeekTitleKey = week.weekOffset > 0 ? 'week.nextTitle' : 'week.pastTitle';
  const canRegenerate = week.status === 'ready' && week.access === 'edit';
  const { isOwner } = useMembership();
  const style = t(`rhythm.styles.${profile.menu_style}.label`);

  return (
    <Screen
      hasTabBar
      header={
        <TabHeader
          title={t(week.weekOffset === 0 ? 'week.title' : otherWeekTitleKey)}
          caption={t(isOwner ? 'week.caption' : 'common.people', { count, style })}
          captionAction={
            isOwner
              ? { label: t('rhythm.style'), onPress: () => setIsChoosingStyle(true) }
              : undefined
          }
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
      {canRegenerate && week.settings && (
        <WeekBanner settings={week.settings} onRegenerate={handleRegenerate} />
      )}
      {week.status === 'ready' ? (
        <WeekMenu key={`${week.planId} ${today}`} week={week} />
      ) : (
        <MissingWeek status={week.status} />
      )}
      {isConfirming && <RegenerateSheet onClose={() => setIsConfirming(false)} />}
      {isChoosingStyle && <MenuStyleSheet onClose={() => setIsChoosingStyle(false)} />}
    </Screen>
  );
};
