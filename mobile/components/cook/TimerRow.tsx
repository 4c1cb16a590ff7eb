import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTimerActions, useTimerClock } from '@/lib/hooks/cook/use-timers';
import { useDoubleTapGuard } from '@/lib/hooks/use-double-tap-guard';
import { formatClock, formatDuration } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getEndMs, getRemainingMs, type Timer } from '@/lib/offline/cooking-store';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';

interface TimerRowProps {
  timer: Timer;
  onAdjust?: () => void;
}

const MINUTE_MS = 60_000;

export const TimerRow = ({ timer, onAdjust }: TimerRowProps): ReactElement => {
  const { t } = useI18n();
  const { startTimer, saveTimer } = useTimerActions();
  const nowMs = useTimerClock([timer]);
  const remainingMs = getRemainingMs(timer, nowMs);
  const isPaused = getEndMs(timer) === null;
  const { recordTap, ignoreDoubleTap } = useDoubleTapGuard();

  const handleStart = (): void => {
    recordTap();
    startTimer(timer, remainingMs);
  };
  const handlePause = (): void =>
    saveTimer({ ...timer, countdown: { remainingMs: getRemainingMs(timer, Date.now()) } });

  const adjustButton = onAdjust && (
    <IconButton tone="quiet" icon="create-outline" label={t('cook.adjust')} onPress={onAdjust} />
  );
  if (!timer.countdown) {
    return (
      <View style={layout.row}>
        <Button
          tone="selected"
          icon="play"
          label={t('cook.startDuration', { duration: formatDuration(timer.totalMs / 1000) })}
          onPress={handleStart}
          style={layout.fill}
        />
        {adjustButton}
      </View>
    );
  }
  return (
    <View style={layout.row}>
      <View accessible role="timer" style={layout.fill}>
        {remainingMs > 0 ? (
          <Text
            variant={remainingMs < 60 * MINUTE_MS ? 'hero' : 'section'}
            color={isPaused ? 'muted' : 'ink'}
          >
            {formatClock(Math.ceil(remainingMs / 1000))}
          </Text>
        ) : (
          <Text variant="section" color="primary" aria-live="assertive">
            {t('cook.finished')}
          </Text>
        )}
      </View>
      {isPaused ? (
        adjustButton
      ) : (
        <Button
          tone="quiet"
          label={t('cook.addMinute')}
          onPress={ignoreDoubleTap(() =>
            startTimer(timer, getRemainingMs(timer, Date.now()) + MINUTE_MS),
          )}
        />
      )}
      {remainingMs > 0 && (
        <IconButton
          tone="selected"
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'cook.resume' : 'cook.pause')}
          onPress={isPaused ? handleStart : ignoreDoubleTap(handlePause)}
        />
      )}
      <IconButton
        tone="quiet"
        icon="stop"
        label={t('cook.stop')}
        onPress={ignoreDoubleTap(() => saveTimer({ ...timer, countdown: null }))}
      />
    </View>
  );
};
