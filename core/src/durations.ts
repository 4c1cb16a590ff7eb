const DURATION_PATTERN =
  /(?:(\d+)\s*(?:à|to|ou|or|[-–])\s*)?(\d+(?:[.,]\d+)?)\s*(?:(?:heures?|hours?|h)(?![a-zà-ÿ])(?:\s*(\d{2})\b(?:\s*min(?:utes?)?\b)?)?|(min(?:utes?)?)\b)/gi;

/** Returns each duration named in `text`, in minutes. A range gives its lower bound. */
export const findDurations = (text: string): number[] =>
  [...text.matchAll(DURATION_PATTERN)].map(([, lowerBound, amount, extraMinutes, minuteUnit]) => {
    const value = Number((lowerBound ?? amount ?? '').replace(',', '.'));
    if (minuteUnit) return value;
    return value * 60 + (lowerBound ? 0 : Number(extraMinutes ?? 0));
  });
