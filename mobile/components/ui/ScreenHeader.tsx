import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing } from '@/lib/theme';
import { BackButton } from './BackButton';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { layout } from './layout-styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderProps {
  title: string;
  caption?: string;
  /** Icon buttons. */
  children?: ReactNode;
}

interface TabHeaderProps extends HeaderProps {
  /** Makes the caption and the title one touch target. */
  captionAction?: { label: string; onPress: () => void };
}

const MIN_LARGE_TITLE_WIDTH = 350;

/** The header of a tab: a large title and the way to the profile. */
export const TabHeader = ({
  title,
  caption,
  captionAction,
  children,
}: TabHeaderProps): ReactElement => (
  <View style={layout.row}>
    <View style={layout.fill}>
      <View style={[layout.row, layout.tightStack]}>
        <Text variant="caption" color={captionAction ? 'primary' : 'muted'} style={styles.caption}>
          {caption}
        </Text>
        {captionAction && <Icon name="chevron-down" color="primary" size={spacing.lg} />}
      </View>
      <Text
        variant={useWindowDimensions().width < MIN_LARGE_TITLE_WIDTH ? 'section' : 'title'}
        role="heading"
      >
        {title}
      </Text>
      {captionAction && (
        <Touchable
          aria-label={captionAction.label}
          onPress={captionAction.onPress}
          style={StyleSheet.absoluteFill}
        />
      )}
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

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
