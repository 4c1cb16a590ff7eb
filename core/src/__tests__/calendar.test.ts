import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, DAYS, getDayOfMonth, getWeekStart, isMonday, toLocalDate } from '../calendar';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Europe/Paris', '2027-01-10T23:30:00Z', '2027-01-11'],
  ['Africa/Douala', '2027-01-10T23:30:00Z', '2027-01-11'],
  ['Africa/Dakar', '2027-01-10T23:30:00Z', '2027-01-04'],
  ['America/Montreal', '2027-01-11T02:00:00Z', '2027-01-04'],
])('in %s at %s the week starts on %s', (timeZone, instant, expected) => {
  vi.stubEnv('TZ', timeZone);
  expect(getWeekStart(toLocalDate(new Date(instant)))).toBe(expected);
});

test('the end of daylight saving neither repeats nor skips a date', () => {
  vi.stubEnv('TZ', 'Europe/Paris');
  expect(DAYS.map((day) => getDayOfMonth(addDays('2027-10-25', day)))).toEqual([
    25, 26, 27, 28, 29, 30, 31,
  ]);
  expect(addDays('2027-10-25', 7)).toBe('2027-11-01');
});

test.each(['2027-01-12', '2027-02-29', '2027-13-01', '11/01/2027', ''])(
  '"%s" is not a Monday',
  (text) => {
    expect(isMonday(text)).toBe(false);
  },
);

test('every day of a week has the same week start', () => {
  fc.assert(
    fc.property(fc.integer({ min: -600, max: 600 }), fc.constantFrom(...DAYS), (weekCount, day) => {
      const monday = addDays('2027-01-11', 7 * weekCount);
      expect(getWeekStart(addDays(monday, day))).toBe(monday);
    }),
  );
});
