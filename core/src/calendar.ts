/** A calendar date as `YYYY-MM-DD`. It names no instant and belongs to no time zone. */
export type CalendarDate = string;

export const DAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const FIRST_WEEKEND_DAY = 5;
export const DAY_MS = 86_400_000;

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

const joinDateParts = (year: number, monthIndex: number, dayOfMonth: number): CalendarDate =>
  `${year}-${padTwoDigits(monthIndex + 1)}-${padTwoDigits(dayOfMonth)}`;

// Arithmetic runs at UTC midnight, where every day has 24 hours.
const toUtcMidnight = (date: CalendarDate): Date => new Date(`${date}T00:00:00Z`);

/** Returns the date that the device's own calendar shows at `instant`. */
export const toLocalDate = (instant: Date): CalendarDate =>
  joinDateParts(instant.getFullYear(), instant.getMonth(), instant.getDate());

export const addDays = (date: CalendarDate, dayCount: number): CalendarDate => {
  const result = new Date(toUtcMidnight(date).getTime() + dayCount * DAY_MS);
  return joinDateParts(result.getUTCFullYear(), result.getUTCMonth(), result.getUTCDate());
};

/** Monday is 0. */
export const getDayIndex = (date: CalendarDate): number =>
  (toUtcMidnight(date).getUTCDay() + 6) % 7;
export const getDayOfMonth = (date: CalendarDate): number => toUtcMidnight(date).getUTCDate();
export const getMonthIndex = (date: CalendarDate): number => toUtcMidnight(date).getUTCMonth();
export const getWeekStart = (date: CalendarDate): CalendarDate => addDays(date, -getDayIndex(date));

export const isMonday = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && getWeekStart(text) === text;

/** Negative when `date` is in the past. */
export const countDaysUntil = (date: CalendarDate, nowMs: number): number =>
  (toUtcMidnight(date).getTime() - nowMs) / DAY_MS;

/** Negative when `end` is before `start`. */
export const countDaysBetween = (start: CalendarDate, end: CalendarDate): number =>
  countDaysUntil(end, toUtcMidnight(start).getTime());
