import { expect, test } from 'vitest';
import { AppError } from '../api/errors';
import { describeError } from '../describe-error';

test('names the error’s type and code', () => {
  expect(describeError(new AppError('timeout', 'No response'))).toMatch(
    /^Error, code app\/timeout/,
  );
});

test.each([
  '    at WeekView (address at index.android.bundle:1:48211)',
  'WeekView@https://calebasse.example/entry.js:12:480',
])('keeps the frame "%s"', (frame) => {
  const error = Object.assign(new Error('failed'), { stack: `Error: failed\n${frame}` });
  expect(describeError(error)).toContain(frame);
});

test('leaves out a message, even one whose lines look like frames', () => {
  const error = new Error('Bad note from awa@example.org\n    at Awa’s house 12:30:00');
  expect(describeError(error)).not.toMatch(/awa[@’]/i);
});

test('leaves out a thrown string', () => {
  expect(describeError('awa@example.org')).toBe('Thrown value of type string');
});
