import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useDeviceSettings } from '@/lib/offline/device-settings';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';
import { Screen } from '../ui/Screen';
import { PageHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** The public page that Google Play links to, for someone who no longer has the app. */
export const AccountDeletionView = (): ReactElement => {
  const { t } = useI18n();
  const isSignedIn = useDeviceSettings(({ user }) => user !== null);
  return (
    <Screen
      header={<PageHeader title={t('accountDeletion.title')} />}
      footer={
        <Button
          isLarge
          label={t(isSignedIn ? 'accountDeletion.openProfile' : 'welcome.signIn')}
          onPress={() => router.push(isSignedIn ? '/profile' : '/welcome/sign-in')}
        />
      }
    >
      <View tabIndex={0} style={layout.sections}>
        <Text>{t('accountDeletion.steps', { action: t('profile.delete') })}</Text>
        <Section title={t('accountDeletion.effect')}>
          <Text>{t('profile.deleteHint')}</Text>
          <Text color="muted">{t('privacy.control.text')}</Text>
        </Section>
      </View>
    </Screen>
  );
};
