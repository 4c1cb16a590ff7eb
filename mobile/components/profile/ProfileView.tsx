import { COUNTRY_NAMES, LOCALES, type Locale } from '@calebasse/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedProfile } from '@/lib/hooks/use-household';
import { useProfile, useUpdateProfile } from '@/lib/hooks/use-profile';
import { LANGUAGE_NAMES } from '@/lib/i18n';
import { useI18n } from '@/lib/i18n/use-i18n';
import {
  THEME_CHOICES,
  updateDeviceSettings,
  useDeviceSettings,
} from '@/lib/offline/device-settings';
import { ActionRow } from '../ui/ActionRow';
import { RowGroup } from '../ui/Card';
import { layout } from '../ui/layout-styles';
import { Screen } from '../ui/Screen';
import { PageHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { AccountSection } from './AccountSection';
import { HiddenRecipesSection } from './HiddenRecipesSection';

export const ProfileView = (): ReactElement => {
  const { t, locale, localize } = useI18n();
  const profile = useProfile();
  const { household_size } = useSharedProfile();
  const updateProfile = useUpdateProfile();
  const { user, theme } = useDeviceSettings();

  const handleLocaleChange = (newLocale: Locale): void => {
    updateDeviceSettings({ locale: newLocale });
    // The profile's copy only sets the language of a new phone, so a failure offline is harmless.
    updateProfile.mutate({ locale: newLocale });
  };

  const tastesSummary = [
    t('common.people', { count: household_size }),
    ...profile.diet_flags.map((flag) => t(`diet.flags.${flag}`)),
    ...profile.favourite_countries.map((country) => localize(COUNTRY_NAMES[country])),
  ].join(' · ');

  return (
    <Screen header={<PageHeader title={t('profile.title')} caption={user?.email} />}>
      <View style={layout.sections}>
        <RowGroup>
          {profile.role === 'editor' && (
            <ActionRow
              icon="book-outline"
              label={t('profile.editor')}
              onPress={() => router.push('/editor')}
            />
          )}
          <ActionRow
            icon="restaurant-outline"
            label={t('profile.tastes')}
            detail={tastesSummary}
            onPress={() => router.push('/tastes')}
          />
          <ActionRow
            icon="options-outline"
            label={t('rhythm.title')}
            detail={t('rhythm.hint')}
            onPress={() => router.push('/rhythm')}
          />
          <ActionRow
            icon="cash-outline"
            label={t('prices.title')}
            detail={t('prices.hint')}
            onPress={() => router.push('/budget')}
          />
          <ActionRow
            icon="people-outline"
            label={t('household.title')}
            detail={t('household.hint')}
            onPress={() => router.push('/household')}
          />
        </RowGroup>
        <HiddenRecipesSection />
        <Section title={t('profile.language')}>
          <SegmentedControl
            label={t('profile.language')}
            values={LOCALES}
            selectedValue={locale}
            getLabel={(value) => LANGUAGE_NAMES[value]}
            onChange={handleLocaleChange}
          />
        </Section>
        <Section title={t('profile.theme')}>
          <SegmentedControl
            label={t('profile.theme')}
            values={THEME_CHOICES}
            selectedValue={theme}
            getLabel={(value) => t(`profile.themes.${value}`)}
            onChange={(value) => updateDeviceSettings({ theme: value })}
          />
        </Section>
        <AccountSection />
      </View>
    </Screen>
  );
};
