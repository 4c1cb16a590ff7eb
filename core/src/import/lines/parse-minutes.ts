import sum from 'lodash/sum.js';
import { parse as parseIsoDuration } from 'tinyduration';
import { findDurations } from '../../durations';
import { parseNumber } from './parse-number';

const MAX_DURATION_LENGTH = 60;
const CLOCK_PATTERN = /^(\d{1,2}):([0-5]\d)(?::00)?$/;
const SPELLED_DURATION_PATTERN =
  /^(?:\d+(?:[.,]\d+)? ?(?:h|heures?|hours?) ?)?(?:\d+ ?(?:min(?:utes?)?\.?)?)?$/;

const parseIsoMinutes = (text: string): number | null => {
  try {
    const duration = parseIsoDuration(text.toUpperCase());
    const { days = 0, hours = 0, minutes = 0, seconds = 0 } = duration;
    if (duration.negative || duration.years || duration.months || duration.weeks) return null;
    return (days * 24 + hours) * 60 + minutes + Math.round(seconds / 60);
  } catch {
    return null;
  }
};

/** Reads "90", "1 h 30", "1 hr 30 mins", "1:30" and "PT1H30M". */
export const parseMinutes = (value: string): number | null => {
  if (value.length > MAX_DURATION_LENGTH) return null;
  const text = value
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/hrs?\b/, 'h')
    .replace(/(?:mins|mn)\b/, 'min');
  if (/^p[\dymwdths.,]+$/.test(text)) return parseIsoMinutes(text);
  const clock = CLOCK_PATTERN.exec(text);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2]);
  if (!/[a-z]/.test(text)) return parseNumber(text);
  if (!SPELLED_DURATION_PATTERN.test(text)) return null;
  return Math.round(sum(findDurations(text.replace(/\d$/, '$& min'))));
};
