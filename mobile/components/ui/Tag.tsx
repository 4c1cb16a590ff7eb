import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, createStylesHook, radius, spacing, type TextVariant } from '@/lib/theme';
import { Text } from './Text';

interface TagProps {
  label: string;
  color?: ColorName;
  variant?: TextVariant;
}

/** A small label that cannot be pressed. */
export const Tag = ({ label, color, variant = 'caption' }: TagProps): ReactElement => (
  <View style={useStyles().tag}>
    <Text variant={variant} color={color}>
      {label}
    </Text>
  </View>
);

const useStyles = createStylesHook((colors) => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.sunk,
  },
}));
