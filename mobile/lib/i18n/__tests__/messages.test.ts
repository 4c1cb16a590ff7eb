import { expect, test } from 'vitest';
import { getMessages } from '../messages';
import { editorMessages } from '../messages/editor';
import { recipeFormMessages } from '../messages/recipe-form';

const listPlaceholders = (messages) =>
  typeof messages === 'string'
    ? (messages.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(
        Object.entries(messages).map(([key, value]) => [key, listPlaceholders(value)]),
      );

test('French and English have the same keys and placeholders', () => {
  expect(listPlaceholders(getMessages('en'))).toEqual(listPlaceholders(getMessages('fr')));
});

test.each([
  ['editor', editorMessages],
  ['recipeForm', recipeFormMessages],
])('the %s namespace has the same keys and placeholders in both languages', (_name, { fr, en }) => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(fr));
});
