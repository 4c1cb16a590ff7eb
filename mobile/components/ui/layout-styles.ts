import { StyleSheet } from 'react-native';
import { size, spacing } from '@/lib/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  tightStack: { gap: spacing.xs },
  stack: { gap: spacing.lg },
  sections: { gap: spacing.section },
  /** The centred column that holds a screen's content. */
  column: {
    width: '100%',
    maxWidth: size.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
});
