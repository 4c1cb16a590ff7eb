import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, radius, size, spacing, useColors } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout-styles';
import { Text } from './Text';

const BANNER_TONES = {
  neutral: { background: 'sunk', foreground: 'ink' },
  notice: { background: 'primarySoft', foreground: 'primary' },
  danger: { background: 'sunk', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface BannerProps {
  icon: IconName;
  title: string;
  tone?: keyof typeof BANNER_TONES;
  children?: ReactNode;
}

export const Banner = ({ icon, title, tone = 'neutral', children }: BannerProps): ReactElement => {
  const colors = useColors();
  const { background, foreground } = BANNER_TONES[tone];
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={size.iconSmall} />
      <View style={[layout.fill, layout.tightStack]}>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.thumbnail,
  },
});
