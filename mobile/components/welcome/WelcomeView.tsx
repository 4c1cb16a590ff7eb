import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LANGUAGE_NAMES } from '@/lib/i18n';
import { useI18n } from '@/lib/i18n/use-i18n';
import { updateDeviceSettings, useDeviceSettings } from '@/lib/offline/device-settings';
import { createStylesHook, size, spacing } from '@/lib/theme';
import { BrandMark } from '../ui/BrandMark';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { DishMosaic } from './DishMosaic';

export const WelcomeView = (): ReactElement => {
  const styles = useStyles();
  const { t, locale } = useI18n();
  const isInvited = useDeviceSettings(({ invitationCode }) => invitationCode !== null);
  const otherLocale = locale === 'fr' ? 'en' : 'fr';
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <DishMosaic />
        <View style={[layout.column, styles.column]}>
          <View style={layout.wrap}>
            <BrandMark />
            <Text variant="section" style={layout.grow}>
              Calebasse
            </Text>
            <Button
              tone="link"
              label={LANGUAGE_NAMES[otherLocale]}
              onPress={() => updateDeviceSettings({ locale: otherLocale })}
            />
          </View>
          {isInvited ? (
            <Text variant="title" role="heading">
              {t('household.invited')}
            </Text>
          ) : (
            <Text variant="hero" role="heading">
              {t('welcome.headline')}
              {'\n'}
              <Text variant="heroItalic" color="primary">
                {t('welcome.headlineAccent')}
              </Text>
            </Text>
          )}
          <Text color="muted">{t(isInvited ? 'household.invitedHint' : 'welcome.pitch')}</Text>
        </View>
      </ScrollView>
      <View style={[layout.column, styles.column, styles.actions]}>
        <Button
          isLarge
          label={t('welcome.signUp')}
          onPress={() => router.push('/welcome/sign-up')}
        />
        <Button
          isLarge
          tone="secondary"
          label={t('welcome.signIn')}
          onPress={() => router.push('/welcome/sign-in')}
        />
      </View>
    </SafeAreaView>
  );
};

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.bg },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  actions: { paddingBottom: spacing.xxl },
  column: { maxWidth: size.formWidth, gap: spacing.sm },
}));
