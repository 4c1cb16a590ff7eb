import { inspect } from 'node:util';
import attempt from 'lodash/attempt.js';
import { describe, expect, test } from 'vitest';
import { parseSmtpUrl } from '../smtp-url';

const createUrl = (password) => `smtps://user:${password}@mail.example:465`;

describe.each(['hunter/2', 'hunter#2', '12/hunter', '12#hunter', '12?hunter'])(
  'the password %s',
  (password) => {
    test('is refused unencoded', () => {
      expect(() => parseSmtpUrl(createUrl(password))).toThrow('percent-encoded');
    });

    test('is absent from the logged error', () => {
      expect(inspect(attempt(parseSmtpUrl, createUrl(password)))).not.toContain('hunter');
    });

    test('is accepted percent-encoded', () => {
      expect(parseSmtpUrl(createUrl(encodeURIComponent(password))).host).toBe('mail.example:465');
    });
  },
);

test('another protocol is refused', () => {
  expect(() => parseSmtpUrl('https://mail.example')).toThrow('SMTP_URL');
});
