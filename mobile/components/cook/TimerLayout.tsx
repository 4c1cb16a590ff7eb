import { usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTimerAlerts } from '@/lib/hooks/cook/use-timer-alerts';
import { useTimers } from '@/lib/hooks/cook/use-timers';
import { createStylesHook, size, spacing } from '@/lib/theme';
import { layout } from '../ui/layout-styles';
import { openCookMode } from './open-cook-mode';
import { TimerBar } from './TimerBar';

const RunningTimers = (): ReactElement | null => {
  const styles = useStyles();
  const timers = useTimers();
  const { bottom } = useSafeAreaInsets();
  // Cook mode shows the timers above its own buttons.
  const isCooking = usePathname().startsWith('/cook/');
  useTimerAlerts();

  if (timers.length === 0 || isCooking) return null;
  return (
    <View
      role="complementary"
      style={[styles.frame, { paddingBottom: Math.max(bottom, spacing.sm) }]}
    >
      <View style={[layout.column, styles.column]}>
        <TimerBar timers={timers} onOpenDish={openCookMode} />
      </View>
    </View>
  );
};

/** A navigator's `layout` that puts the running timers under every screen. */
export const renderTimerLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <>
    {/* Measures its own insets, so a screen above the bar does not pad for the home indicator. */}
    <SafeAreaProvider>{children}</SafeAreaProvider>
    <RunningTimers />
  </>
);

const useStyles = createStylesHook((colors) => ({
  frame: { backgroundColor: colors.bg },
  column: { maxWidth: size.formWidth + 2 * spacing.xl, paddingHorizontal: spacing.xl },
}));
