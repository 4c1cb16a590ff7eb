import { expect, test } from 'vitest';
import { isCancellation, isConfirmation } from '../typed-answers';

test.each(['oui', 'Parfait, je valide', 'yes please', 'oui enlève', '👍'])(
  '"%s" confirms',
  (text) => {
    expect(isConfirmation(text)).toBe(true);
  },
);

test.each([
  'oui mais samedi',
  'c’est bon ?',
  'non merci',
  'merci',
  'ok add milk',
  'ne confirme pas',
])('"%s" does not confirm', (text) => {
  expect(isConfirmation(text)).toBe(false);
});

test.each([
  ['non annule', true],
  ['Remets comme avant stp', true],
  ['oops, undo that', true],
  ['annule le dîner de jeudi', false],
  ['non', false],
])('"%s" cancels: %s', (text, expected) => {
  expect(isCancellation(text)).toBe(expected);
});
