import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { layout } from '../ui/layout-styles';
import { Screen } from '../ui/Screen';
import { PageHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const TOPICS = ['server', 'phone', 'voice', 'household', 'control'] as const;

export const PrivacyView = (): ReactElement => {
  const { t } = useI18n();
  return (
    <Screen header={<PageHeader title={t('privacy.title')} />}>
      {/* Focusable, so that a keyboard can scroll a page that has no control. */}
      <View tabIndex={0} style={layout.sections}>
        {TOPICS.map((topic) => (
          <Section key={topic} title={t(`privacy.${topic}.title`)}>
            <Text>{t(`privacy.${topic}.text`)}</Text>
          </Section>
        ))}
      </View>
    </Screen>
  );
};
