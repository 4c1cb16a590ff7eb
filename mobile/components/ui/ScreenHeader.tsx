import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { BackButton } from './BackButton';
import { IconButton } from './IconButton';
import { layout } from './layout-styles';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  caption?: string;
  /** Icon buttons. */
  children?: ReactNode;
}

const MIN_LARGE_TITLE_WIDTH = 350;

/** The header of a tab: a large title and the way to the profile. */
export const TabHeader = ({ title, caption, children }: HeaderProps): ReactElement => (
  <View style={layout.row}>
    <View style={layout.fill}>
      <Text variant="caption" color="muted">
        {caption ?? ' '}
      </Text>
      <Text
        variant={useWindowDimensions().width < MIN_LARGE_TITLE_WIDTH ? 'section' : 'title'}
        role="heading"
      >
        {title}
      </Text>
    </View>
    {children}
    <IconButton
      icon="person"
      tone="tinted"
      label={useI18n().t('profile.title')}
      onPress={() => router.push('/profile')}
    />
  </View>
);

/** The header of a screen that was opened from another. */
export const PageHeader = ({
  title,
  caption,
  onBack,
  children,
}: HeaderProps & { onBack?: () => void }): ReactElement => (
  <View style={[layout.row, layout.stack]}>
    <BackButton onPress={onBack} />
    <View style={layout.fill}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </View>
    {children}
  </View>
);
