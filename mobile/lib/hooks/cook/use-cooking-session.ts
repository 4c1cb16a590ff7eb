import { hashText, type Recipe } from '@calebasse/core';
import pickBy from 'lodash/pickBy';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useI18n } from '../../i18n/use-i18n';
import { getRemainingMs } from '../../offline/cooking-store';
import { showToast } from '../../toast';
import { useCookingStore } from './use-cooking-store';
import { useTimerActions } from './use-timers';

interface Progress {
  stepIndex: number;
  servings: number;
}

export interface CookingSession {
  sessionId: string;
  isRestored: boolean;
  progress: Progress | undefined;
  saveProgress: (progress: Progress) => void;
  /** Forgets the progress and stops the dish's timers. */
  endSession: () => void;
}

/** A recipe's steps can differ between its meals, so a session belongs to one list of steps. */
const getSessionId = ({ id, steps }: Recipe): string =>
  `${id}-${hashText(steps.map(({ text }) => text.fr + text.en).join())}`;

export const useCookingSession = (recipe: Recipe): CookingSession => {
  const { t } = useI18n();
  const store = useCookingStore();
  const { saveTimer } = useTimerActions();
  const sessionId = useMemo(() => getSessionId(recipe), [recipe]);

  const saveProgress = (progress: Progress): void =>
    store.setState(({ progressBySession }) => ({
      progressBySession: {
        ...progressBySession,
        [sessionId]: { ...progress, savedAtMs: Date.now() },
      },
    }));

  const endSession = (): void => {
    const { progressBySession, timersById } = store.getState();
    store.setState({ progressBySession: pickBy(progressBySession, (_, id) => id !== sessionId) });
    const timers = Object.values(timersById).filter((timer) => timer.sessionId === sessionId);
    for (const timer of timers) saveTimer({ ...timer, countdown: null });
    const unfinishedTimers = timers.filter((timer) => getRemainingMs(timer, Date.now()) > 0);
    if (unfinishedTimers.length === 0) return;
    showToast(t('cook.timersStopped', { count: unfinishedTimers.length }), {
      label: t('cook.restoreTimers'),
      onPress: () => unfinishedTimers.forEach(saveTimer),
    });
  };

  return {
    sessionId,
    isRestored: useStore(store, (state) => state.isRestored),
    progress: useStore(store, (state) => state.progressBySession[sessionId]),
    saveProgress,
    endSession,
  };
};
