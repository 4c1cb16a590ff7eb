/** Pauses and pulses in turn, for 15 seconds: long enough to notice in a noisy kitchen. */
export const ALARM_VIBRATION_MS = [0, ...Array.from({ length: 15 }, () => [700, 300]).flat()];
