import { expect, test } from 'vitest';
import { isConfirmation } from '../is-confirmation';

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
