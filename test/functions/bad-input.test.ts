import { REQUEST_SCHEMAS } from '@calebasse/core/callables';
import { describe, expect, test } from 'vitest';
import { callFunction, createCook } from '../support/backend';

const PUBLIC_CALLABLES = ['sendMagicLink', 'exchangeMagicLink'];

const editor = await createCook({ role: 'editor' });

describe.each(Object.entries(REQUEST_SCHEMAS))('%s', (name, schema) => {
  const fieldNames = Object.keys(schema.shape ?? {});
  const fillFields = (value) =>
    Object.fromEntries(fieldNames.map((fieldName) => [fieldName, value]));

  test('refuses data that is not an object', () =>
    expect(editor.call(name, 'text')).rejects.toThrow('invalid-argument'));

  if (fieldNames.length > 0) {
    test('refuses fields of the wrong type', () =>
      expect(editor.call(name, fillFields([[{}]]))).rejects.toThrow('invalid-argument'));

    test('refuses oversized fields', () =>
      expect(
        editor.call(name, fillFields('x'.repeat(Math.floor(12_000_000 / fieldNames.length)))),
      ).rejects.toThrow('invalid-argument'));
  }

  if (!PUBLIC_CALLABLES.includes(name)) {
    test('refuses a signed-out caller', () =>
      expect(callFunction(name, {})).rejects.toThrow('unauthenticated'));
  }
});
