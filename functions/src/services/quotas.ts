import { DAY_MS } from '@calebasse/core';
import { type Quota, releaseQuotas, reserveQuotas } from '../storage/quotas';

/** The offset places only the end of a new window; it cannot end a running one. */
export const getNextMidnight = (utcOffsetMinutes = 0): number => {
  const offsetMs = utcOffsetMinutes * 60_000;
  return (Math.floor((Date.now() + offsetMs) / DAY_MS) + 1) * DAY_MS - offsetMs;
};

/** Returns `null` without running `work` when a quota is exhausted. Failed work is not counted. */
export const runWithinQuotas = async <Result>(
  quotas: Quota[],
  work: (isRepeated: boolean) => Promise<Result>,
): Promise<Result | null> => {
  const reservation = await reserveQuotas(quotas);
  if (reservation === 'exhausted') return null;
  try {
    return await work(reservation === 'repeated');
  } catch (error) {
    if (reservation === 'reserved') await releaseQuotas(quotas);
    throw error;
  }
};
