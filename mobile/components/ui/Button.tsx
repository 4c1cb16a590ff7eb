import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, radius, size, spacing, useColors } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout-styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TONES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'ink' },
  quiet: { background: 'sunk', foreground: 'ink' },
  tinted: { background: 'primarySoft', foreground: 'primary' },
  selected: { background: 'ink', foreground: 'bg' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  link: { background: 'transparent', foreground: 'primary' },
  plain: { background: 'transparent', foreground: 'muted' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** For screen readers, when `label` alone is ambiguous. */
  fullLabel?: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  fullLabel,
  tone = 'primary',
  icon,
  isLarge,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactElement => {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  const toneStyle = {
    backgroundColor: colors[background],
    borderColor: tone === 'secondary' ? colors.outline : colors.transparent,
  };
  return (
    <Touchable
      aria-label={fullLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, isLarge && styles.large, toneStyle, style]}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={styles.spinner} />
      )}
      {icon && !isBusy && <Icon name={icon} color={foreground} size={size.iconSmall} />}
      <Text
        variant={isLarge ? 'button' : 'label'}
        color={foreground}
        isCentered
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: size.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
    borderRadius: radius.sheet,
    borderWidth: size.border,
  },
  large: { minHeight: size.largeButton },
  spinner: { width: size.iconSmall, height: size.iconSmall },
});
