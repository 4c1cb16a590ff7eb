import { formatMinutes } from '@calebasse/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getRemainingMs, type Timer } from '@/lib/hooks/use-cooking-timers';
import { formatClock } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { size, useColors } from '@/lib/theme';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';

interface TimerDialProps {
  minutes: number;
  timer: Timer | undefined;
  nowMs: number;
  onChange: (timer: Timer | null) => void;
}

const MINUTE_MS = 60_000;
const RING_RADIUS = 47;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING = { r: RING_RADIUS, fill: 'none', strokeWidth: 4.5 };

export const TimerDial = ({ minutes, timer, nowMs, onChange }: TimerDialProps): ReactElement => {
  const { t } = useI18n();
  const colors = useColors();
  const totalMs = minutes * MINUTE_MS;
  const remainingMs = timer ? getRemainingMs(timer, nowMs) : totalMs;
  const isStarted = timer !== undefined && 'endsAtMs' in timer;
  const isFinished = remainingMs === 0;

  const setRemaining = (durationMs: number, isRunning: boolean): void =>
    onChange(isRunning ? { endsAtMs: Date.now() + durationMs } : { remainingMs: durationMs });

  return (
    <View style={layout.stack}>
      <View accessible role="timer" style={styles.dial}>
        <Svg aria-hidden viewBox="-50 -50 100 100" style={styles.ring}>
          <Circle {...RING} stroke={isFinished ? colors.gold : colors.sunk} />
          {!isFinished && (
            <Circle
              {...RING}
              stroke={colors.gold}
              strokeLinecap="round"
              strokeDasharray={[(RING_LENGTH * remainingMs) / totalMs, RING_LENGTH]}
              transform="rotate(-90)"
            />
          )}
        </Svg>
        <Text variant="display">{formatClock(Math.ceil(remainingMs / 1000))}</Text>
        <Text color={isFinished ? 'gold' : 'muted'} maxFontSizeMultiplier={1.3}>
          {isFinished ? t('cook.finished') : t('cook.leftOf', { duration: formatMinutes(minutes) })}
        </Text>
      </View>
      <View style={[layout.wrap, styles.controls]}>
        <Button
          tone="quiet"
          label={t('cook.addMinute')}
          onPress={() => setRemaining(remainingMs + MINUTE_MS, isStarted)}
        />
        {!isFinished && (
          <Button
            tone="selected"
            icon={isStarted ? 'pause' : 'play'}
            label={t(isStarted ? 'cook.pause' : 'cook.startTimer')}
            onPress={() => setRemaining(remainingMs, !isStarted)}
          />
        )}
        <Button
          tone="quiet"
          label={t('cook.reset')}
          isDisabled={!timer}
          onPress={() => onChange(null)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dial: {
    width: 2 * size.cardArt,
    height: 2 * size.cardArt,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', width: '100%', height: '100%' },
  controls: { justifyContent: 'center' },
});
