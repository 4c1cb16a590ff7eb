import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';

interface ProgressBarProps {
  label: string;
  value: number;
  total: number;
  /** One segment per step, in place of a continuous bar. */
  isSegmented?: boolean;
}

export const ProgressBar = ({
  label,
  value,
  total,
  isSegmented,
}: ProgressBarProps): ReactElement => {
  const styles = useStyles();
  const steps = isSegmented ? Array.from({ length: total }, (_, index) => index + 1) : [];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.bar}
    >
      {steps.map((step) => (
        <View key={step} style={[styles.track, step <= value && styles.completedStep]} />
      ))}
      {!isSegmented && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * value) / Math.max(total, 1)}%` }]} />
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  bar: { height: size.track, flexDirection: 'row', gap: spacing.xxs },
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.line },
  completedStep: { backgroundColor: colors.primary },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.leaf },
}));
