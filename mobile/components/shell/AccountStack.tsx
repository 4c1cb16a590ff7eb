import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { signOutUser } from '@/lib/api/auth';
import { useAccount } from '@/lib/hooks/use-account';
import { useDebouncedValue } from '@/lib/hooks/use-debounced-value';
import { useLiveData } from '@/lib/hooks/use-live-data';
import { DEFAULT_PROFILE } from '@/lib/hooks/use-profile';
import { useI18n } from '@/lib/i18n/use-i18n';
import { updateDeviceSettings, useDeviceSettings } from '@/lib/offline/device-settings';
import { resources } from '@/lib/offline/resources';
import { renderTimerLayout } from '../cook/TimerLayout';
import { InvitationSheet } from '../household/InvitationSheet';
import { PasswordSheet } from '../profile/PasswordSheet';
import { Button } from '../ui/Button';
import { PendingState } from '../ui/PendingState';
import { Screen } from '../ui/Screen';
import { NoticeSheet } from '../week/NoticeSheet';
import { BackgroundSync } from './BackgroundSync';
import { ProfileProvider } from './ProfileProvider';
import { RefusedEditsSheet } from './RefusedEditsSheet';

/** Restoring the index and the recipes would otherwise compete with the first screen. */
const BACKGROUND_WORK_DELAY_MS = 600;

/** Opens onboarding only once the server has said that there is no profile. */
export const AccountStack = (): ReactElement => {
  const { t } = useI18n();
  const { data: stored, pendingReason } = useLiveData(resources.profile());
  const isPasswordRemoved = useDeviceSettings((settings) => settings.isPasswordRemoved);
  const { catalogue } = useAccount();
  const isScreenSettled = useDebouncedValue(stored !== null, BACKGROUND_WORK_DELAY_MS);
  const profileLocale = stored?.value?.locale;

  useEffect(() => {
    if (profileLocale && !useDeviceSettings.getState().locale)
      updateDeviceSettings({ locale: profileLocale });
  }, [profileLocale]);

  useEffect(() => (isScreenSettled ? catalogue.start() : undefined), [catalogue, isScreenSettled]);

  if (!stored) {
    return (
      <Screen
        footer={
          pendingReason !== 'loading' && (
            <Button tone="link" label={t('profile.signOut')} onPress={signOutUser} />
          )
        }
      >
        <PendingState reason={pendingReason} />
      </Screen>
    );
  }
  return (
    <ProfileProvider profile={stored.value ?? DEFAULT_PROFILE}>
      <RefusedEditsSheet />
      {stored.value && isScreenSettled && <BackgroundSync />}
      {stored.value && !isPasswordRemoved && <InvitationSheet />}
      <Stack screenOptions={{ headerShown: false }} layout={renderTimerLayout}>
        <Stack.Protected guard={stored.value !== null}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="recipe/[id]" />
          <Stack.Screen name="cook/[id]" />
          <Stack.Screen name="family-recipe" />
          <Stack.Screen name="rhythm" />
          <Stack.Screen name="budget" />
          <Stack.Screen name="week-overview" />
          <Stack.Screen name="household" />
          <Stack.Screen name="choose-dish" />
          <Stack.Screen name="profile" />
          <Stack.Screen name="tastes" />
        </Stack.Protected>
        <Stack.Protected guard={stored.value === null}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={stored.value?.role === 'editor'}>
          <Stack.Screen name="editor" />
        </Stack.Protected>
      </Stack>
      <NoticeSheet />
      {isPasswordRemoved && (
        <PasswordSheet
          message={t('password.removed')}
          onClose={() => updateDeviceSettings({ isPasswordRemoved: false })}
        />
      )}
    </ProfileProvider>
  );
};
