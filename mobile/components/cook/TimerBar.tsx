import sortBy from 'lodash/sortBy';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTimerClock } from '@/lib/hooks/cook/use-timers';
import { formatClock } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getEndMs, getRemainingMs, type Timer } from '@/lib/offline/cooking-store';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout-styles';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TimerRow } from './TimerRow';

interface TimerBarProps {
  /** At least one. */
  timers: Timer[];
  onOpenDish: (timer: Timer) => void;
}

/** Shows the timer that ends first, and opens a sheet with all of them. */
export const TimerBar = ({ timers, onOpenDish }: TimerBarProps): ReactElement | null => {
  const styles = useStyles();
  const { t, localize } = useI18n();
  const nowMs = useTimerClock(timers);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [nextTimer] = sortBy(timers, (timer) => getEndMs(timer) ?? Number.POSITIVE_INFINITY);

  const formatName = ({ stepIndex, title }: Timer): string =>
    t('cook.timerName', { step: stepIndex + 1, title: localize(title) || t('cook.timer') });
  const handleOpenDish = (timer: Timer): void => {
    setIsSheetOpen(false);
    onOpenDish(timer);
  };

  if (!nextTimer) return null;
  const seconds = Math.ceil(getRemainingMs(nextTimer, nowMs) / 1000);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={[layout.row, styles.bar]}>
        <Icon name={getEndMs(nextTimer) === null ? 'pause' : 'timer-outline'} color="onGold" />
        <Text variant="label" color="onGold" numberOfLines={1} style={layout.fill}>
          {formatName(nextTimer)}
        </Text>
        <Text variant="button" color="onGold">
          {seconds > 0 ? formatClock(seconds) : t('cook.finished')}
          {timers.length > 1 && ` (+${timers.length - 1})`}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('cook.timers')} onClose={() => setIsSheetOpen(false)}>
          {timers.map((timer) => (
            <View key={timer.id}>
              <Touchable onPress={() => handleOpenDish(timer)} style={[layout.row, styles.link]}>
                <Text variant="label" color="primary" style={layout.shrink}>
                  {formatName(timer)}
                </Text>
                <Icon name="chevron-forward" color="primary" size={size.iconSmall} />
              </Touchable>
              <TimerRow timer={timer} />
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
};

const useStyles = createStylesHook((colors) => ({
  bar: {
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
  link: { minHeight: size.touchTarget },
}));
