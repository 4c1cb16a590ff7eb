const DURATION_PATTERN =
  /(?:(\d+)\s*(?:à|to|ou|or|[-–])\s*)?(\d+(?:[.,]\d+)?)\s*(?:(?:heures?|hours?|h)(?![a-zà-ÿ])(?:\s*(\d{2})\b(?:\s*min(?:utes?)?\b)?)?|(min(?:utes?)?)\b)/gi;

/** Returns each duration named in `text`, in minutes. A range gives its lower bound. */
export const findDurations = (text: string): number[] =>
  [...text.matchAll(DURATION_PATTERN)].map(([, lowerBound, amount, extraMinutes, minuteUnit]) => {
    const value = Number((lowerBound ?? amount ?? '').replace(',', '.'));
    if (minuteUnit) return value;
    return value * 60 + (lowerBound ? 0 : Number(extraMinutes ?? 0));
  });

export const formatMinutes = (totalMinutes: number): string => {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = Math.round(totalMinutes % 60);
  if (hours === 0) return `${minutes}\u00a0min`;
  return minutes === 0
    ? `${hours}\u00a0h`
    : `${hours}\u00a0h\u00a0${String(minutes).padStart(2, '0')}`;
};
