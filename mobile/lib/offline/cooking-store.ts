import { daySchema, localizedTextSchema, mealSchema } from '@calebasse/core';
import keyBy from 'lodash/keyBy';
import pickBy from 'lodash/pickBy';
import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ScopedStorage } from './storage';

const STORAGE_KEY = 'cooking';
/** The first release kept each recipe's timers under a key of their own. */
const LEGACY_KEY_PREFIX = 'timers/';
const HOUR_MS = 3_600_000;
/** Anything older belongs to the last time that the dish was cooked. */
const FINISHED_TIMER_LIFETIME_MS = 3 * HOUR_MS;
const PROGRESS_LIFETIME_MS = 24 * HOUR_MS;

/** A running timer stores its end time, so it stays right while the app is suspended or closed. */
const countdownSchema = z.union([
  z.object({ endsAtMs: z.number() }),
  z.object({ remainingMs: z.number() }),
]);

const timerSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  recipeId: z.string(),
  position: z.object({ day: daySchema, meal: mealSchema }).nullable().catch(null),
  weekStart: z.string().optional(),
  title: localizedTextSchema,
  stepIndex: z.number(),
  totalMs: z.number(),
  /** `null` until it is started. */
  countdown: countdownSchema.nullable(),
});

const progressSchema = z.object({
  stepIndex: z.number(),
  servings: z.number(),
  savedAtMs: z.number(),
});

const cookingSchema = z.object({
  timersById: z.record(z.string(), timerSchema),
  progressBySession: z.record(z.string(), progressSchema),
});

export type Timer = z.infer<typeof timerSchema>;
export type CookingState = z.infer<typeof cookingSchema> & { isRestored: boolean };
export type CookingStore = StoreApi<CookingState>;

/** `null` unless the timer has been started and is not paused. */
export const getEndMs = ({ countdown }: Timer): number | null =>
  countdown && 'endsAtMs' in countdown ? countdown.endsAtMs : null;

export const getRemainingMs = (
  { countdown, totalMs }: Pick<Timer, 'countdown' | 'totalMs'>,
  nowMs: number,
): number => {
  if (!countdown) return totalMs;
  return 'endsAtMs' in countdown ? Math.max(0, countdown.endsAtMs - nowMs) : countdown.remainingMs;
};

const readLegacyTimers = async (storage: ScopedStorage, key: string): Promise<Timer[]> => {
  const recipeId = key.slice(LEGACY_KEY_PREFIX.length);
  const countdowns = await storage.readValue(key, z.record(z.string(), countdownSchema));
  return Object.entries(countdowns ?? {}).map(([stepAndPosition, countdown]) => ({
    // The id of the alarm that is already scheduled.
    id: `${recipeId}-${stepAndPosition}`,
    sessionId: recipeId,
    recipeId,
    position: null,
    title: { fr: '', en: '' },
    stepIndex: Number.parseInt(stepAndPosition, 10),
    totalMs: getRemainingMs({ countdown, totalMs: 0 }, Date.now()),
    countdown,
  }));
};

const restoreState = async (store: CookingStore, storage: ScopedStorage): Promise<void> => {
  const stored = await storage.readValue(STORAGE_KEY, cookingSchema);
  const legacyKeys = stored
    ? []
    : (await storage.listKeys()).filter((key) => key.startsWith(LEGACY_KEY_PREFIX));
  const legacyTimers = await Promise.all(legacyKeys.map((key) => readLegacyTimers(storage, key)));
  const nowMs = Date.now();
  const timers = [...Object.values(stored?.timersById ?? {}), ...legacyTimers.flat()].filter(
    (timer) => nowMs - (getEndMs(timer) ?? nowMs) < FINISHED_TIMER_LIFETIME_MS,
  );
  const progressBySession = pickBy(
    stored?.progressBySession,
    ({ savedAtMs }, sessionId) =>
      nowMs - savedAtMs < PROGRESS_LIFETIME_MS ||
      timers.some((timer) => timer.sessionId === sessionId),
  );
  store.setState({ timersById: keyBy(timers, 'id'), progressBySession });
  if (stored) return;
  await storage.writeValue(STORAGE_KEY, store.getState());
  await Promise.all(legacyKeys.map(storage.removeItem));
};

/** An account's started timers and its place in each dish, kept on the phone. */
export const createCookingStore = (storage: ScopedStorage): CookingStore => {
  const store = createStore<CookingState>(() => ({
    timersById: {},
    progressBySession: {},
    isRestored: false,
  }));
  const logFailure = (error: unknown): void =>
    console.warn('Could not store the cooking state', error);
  void restoreState(store, storage)
    .catch(logFailure)
    .then(() => {
      store.subscribe((state, previous) => {
        if (previous.isRestored) storage.writeValue(STORAGE_KEY, state).catch(logFailure);
      });
      store.setState({ isRestored: true });
    });
  return store;
};
