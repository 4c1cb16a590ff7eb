import { findTimerSeconds } from '@calebasse/core';
import partition from 'lodash/partition';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTimerActions, useTimers } from '@/lib/hooks/cook/use-timers';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getRemainingMs, type Timer } from '@/lib/offline/cooking-store';
import { size } from '@/lib/theme';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { DurationSheet } from './DurationSheet';
import { TimerBar } from './TimerBar';
import { TimerRow } from './TimerRow';

interface TimerPanelProps {
  step: Omit<Timer, 'id' | 'totalMs' | 'countdown'>;
  stepText: string;
  onOpenDish: (timer: Timer) => void;
  /** The step buttons, which share a row with the button that adds a timer. */
  children: ReactNode;
}

/** The current step's timers, under a bar for those of other steps and dishes. */
export const TimerPanel = ({
  step,
  stepText,
  onOpenDish,
  children,
}: TimerPanelProps): ReactElement => {
  const { t } = useI18n();
  const { startTimer } = useTimerActions();
  const [editedTimer, setEditedTimer] = useState<Timer | null>(null);
  const [startedTimers, otherTimers] = partition(
    useTimers(),
    ({ sessionId, stepIndex }) => sessionId === step.sessionId && stepIndex === step.stepIndex,
  );

  const getTimer = (suffix: number, seconds: number): Timer => {
    const id = `${step.sessionId}-${step.stepIndex}-${suffix}`;
    return (
      startedTimers.find((timer) => timer.id === id) ?? {
        ...step,
        id,
        totalMs: seconds * 1000,
        countdown: null,
      }
    );
  };
  const writtenTimers = findTimerSeconds(stepText).map((seconds, index) =>
    getTimer(index, seconds),
  );
  const stepTimers = [...new Set([...writtenTimers, ...startedTimers])];

  return (
    <>
      {otherTimers.length > 0 && <TimerBar timers={otherTimers} onOpenDish={onOpenDish} />}
      {stepTimers.length > 0 && (
        <ScrollView
          key={step.stepIndex}
          style={styles.rows}
          contentContainerStyle={layout.tightStack}
        >
          {stepTimers.map((timer) => (
            <TimerRow key={timer.id} timer={timer} onAdjust={() => setEditedTimer(timer)} />
          ))}
        </ScrollView>
      )}
      <View style={layout.row}>
        <IconButton
          tone="quiet"
          icon="timer-outline"
          label={t('cook.addTimer')}
          onPress={() => setEditedTimer(getTimer(Date.now(), 0))}
        />
        {children}
      </View>
      {editedTimer && (
        <DurationSheet
          initialSeconds={Math.ceil(getRemainingMs(editedTimer, Date.now()) / 1000)}
          onStart={(seconds) => {
            startTimer(editedTimer, seconds * 1000);
            setEditedTimer(null);
          }}
          onClose={() => setEditedTimer(null)}
        />
      )}
    </>
  );
};

// Part of a third row shows that the list scrolls, and leaves a small phone room for the step.
const styles = StyleSheet.create({ rows: { maxHeight: 3 * size.touchTarget } });
