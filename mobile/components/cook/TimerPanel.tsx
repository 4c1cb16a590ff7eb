import { findDurations, formatMinutes, type Recipe } from '@calebasse/core';
import { type ReactElement, useEffect, useReducer, useState } from 'react';
import { Vibration, View } from 'react-native';
import {
  getRemainingMs,
  type TimerDefinition,
  useCookingTimers,
} from '@/lib/hooks/use-cooking-timers';
import { formatClock } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout-styles';
import { TimerDial } from './TimerDial';

const REFRESH_INTERVAL_MS = 500;
const VIBRATION_PATTERN_MS = [0, 500, 250, 500, 250, 500];

/** The current step's timers, and those of other steps that are still set. One has the dial. */
export const TimerPanel = ({
  recipe,
  stepIndex,
}: {
  recipe: Recipe;
  stepIndex: number;
}): ReactElement => {
  const { t, localize } = useI18n();
  const { timers, setTimer } = useCookingTimers(recipe.id, localize(recipe.title));
  const [selectedIdsByStep, setSelectedIdsByStep] = useState<Record<number, string>>({});
  const [, refreshClock] = useReducer((renderCount: number) => renderCount + 1, 0);
  const nowMs = Date.now();
  const isAnyRunning = Object.values(timers).some(
    (timer) => 'endsAtMs' in timer && timer.endsAtMs > nowMs,
  );
  const lastEndMs = Math.max(
    0,
    ...Object.values(timers).map((timer) =>
      'endsAtMs' in timer && timer.endsAtMs <= nowMs ? timer.endsAtMs : 0,
    ),
  );

  useEffect(() => {
    if (!isAnyRunning) return;
    const interval = setInterval(refreshClock, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isAnyRunning]);

  useEffect(() => {
    if (Date.now() - lastEndMs < 4 * REFRESH_INTERVAL_MS) Vibration.vibrate(VIBRATION_PATTERN_MS);
  }, [lastEndMs]);

  const definitions = recipe.steps
    .flatMap(({ text }, index) =>
      findDurations(localize(text)).map((minutes, position) => ({
        id: `${index}-${position}`,
        stepIndex: index,
        minutes,
      })),
    )
    .filter((definition) => definition.stepIndex === stepIndex || definition.id in timers);
  const selected =
    definitions.find(({ id }) => id === selectedIdsByStep[stepIndex]) ??
    definitions.find((definition) => definition.stepIndex === stepIndex);

  const formatLabel = (definition: TimerDefinition): string => {
    const timer = timers[definition.id];
    if (!timer) return formatMinutes(definition.minutes);
    const remainingSeconds = Math.ceil(getRemainingMs(timer, nowMs) / 1000);
    return t('cook.timerChip', {
      step: definition.stepIndex + 1,
      time: remainingSeconds > 0 ? formatClock(remainingSeconds) : t('cook.finished'),
    });
  };

  return (
    <View style={layout.stack}>
      {definitions.some((definition) => definition !== selected) && (
        <View role="radiogroup" aria-label={t('cook.timers')} style={layout.wrap}>
          {definitions.map((definition) => (
            <Chip
              key={definition.id}
              role="radio"
              label={formatLabel(definition)}
              isSelected={definition === selected}
              onPress={() =>
                setSelectedIdsByStep({ ...selectedIdsByStep, [stepIndex]: definition.id })
              }
            />
          ))}
        </View>
      )}
      {selected && (
        <TimerDial
          minutes={selected.minutes}
          timer={timers[selected.id]}
          nowMs={nowMs}
          onChange={(timer) => setTimer(selected, timer)}
        />
      )}
    </View>
  );
};
