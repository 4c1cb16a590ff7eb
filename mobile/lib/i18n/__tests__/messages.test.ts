import { expect, test } from 'vitest';
import { getMessages } from '../messages';

const listPlaceholders = (messages) =>
  typeof messages === 'string'
    ? (messages.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(
        Object.entries(messages).map(([key, value]) => [key, listPlaceholders(value)]),
      );

test('French and English have the same keys and placeholders', () => {
  expect(listPlaceholders(getMessages('en'))).toEqual(listPlaceholders(getMessages('fr')));
});
