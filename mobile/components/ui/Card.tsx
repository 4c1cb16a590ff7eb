import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';

export const Card = ({ style, ...props }: ViewProps): ReactElement => (
  <View style={[useCardStyles().card, style]} {...props} />
);

/** A card of rows. Each row draws a divider at its top; the first one is clipped. */
export const RowGroup = ({ children, ...props }: ViewProps): ReactElement => (
  <Card {...props}>
    <View style={useCardStyles().rows}>{children}</View>
  </Card>
);

export const useCardStyles = createStylesHook((colors) => ({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface },
  padded: { gap: spacing.lg, padding: spacing.xxl },
  rows: { marginTop: -size.border, paddingHorizontal: spacing.xxl },
  row: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: size.border,
    borderTopColor: colors.line,
  },
}));
