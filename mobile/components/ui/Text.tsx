import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, type TextVariant, typography, useColors } from '@/lib/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Display sizes are already large; at 200% one word would no longer fit a 320-point screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  code: 1,
  hero: 1.15,
  heroItalic: 1.15,
  title: 1.25,
  section: 1.4,
  dish: 1.5,
  tab: 1.15,
};

export const Text = ({
  variant = 'body',
  color = 'ink',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement => {
  const colors = useColors();
  const liveRegion = props['aria-live'];
  return (
    <NativeText
      // React Native maps `aria-live` on a View, but not on a Text.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
};

const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
