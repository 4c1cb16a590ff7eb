import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findTimerSeconds, MAX_TIMER_SECONDS } from '../durations';

/** Model-written steps, each with its timers in seconds. */
const STEPS = readFileSync(new URL('timer-steps.tsv', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => line.split('\t'));

const FRAGMENTS = "1|30|1/2|0|½|h|min|s|et|demie|à|une|vingt|quart|half|-|/|.|,|'| ".split('|');

test.each(STEPS)('"%s" has the timers %s', (text, seconds) => {
  expect(findTimerSeconds(text)).toEqual(JSON.parse(seconds));
});

test('every timer is a whole number of seconds within the limit', () => {
  const isValid = (seconds) =>
    Number.isInteger(seconds) && seconds > 0 && seconds <= MAX_TIMER_SECONDS;
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 30, size: 'max' }),
      (fragments) => {
        expect(findTimerSeconds(fragments.join('')).every(isValid)).toBe(true);
      },
    ),
  );
});

// Quadratic time would exceed the test's timeout.
test.each(['1', '1 ', '1/', 'vingt-', ' bonne', '1 h à ', ' '])(
  'parses 200 kB of "%s"',
  (fragment) => {
    const text = `Cuisez 5 min ; ${fragment.repeat(200_000 / fragment.length)}`;
    expect(findTimerSeconds(text)[0]).toBe(300);
  },
);
