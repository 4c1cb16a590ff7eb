import { expect, test } from 'vitest';
import { createDictionary } from '../../dictionary';
import { catalogue, dictionary, sendMessage } from './fixture';

const askForSubstitute = async (text, locale, fieldsByKey) => {
  const ingredients = dictionary.ingredients.map((entry) => ({
    ...entry,
    ...fieldsByKey[entry.key],
  }));
  const overrides = {
    locale,
    catalogue: { ...catalogue, dictionary: createDictionary({ ...dictionary, ingredients }) },
  };
  return (await sendMessage(text, overrides)).text;
};

const pork = { min_cook_minutes: 30, cook_first: { fr: 'Mijotez 1 h.', en: 'Simmer for 1 h.' } };

test.each([
  ['en', 'What can replace chicken?', 'Cook the pork first. Simmer for 1 h.'],
  ['fr', 'Par quoi remplacer le poulet ?', 'Faites d’abord cuire «\u00a0porc\u00a0». Mijotez 1 h.'],
])('in %s, a substitute that needs more cooking comes with how', async (locale, text, expected) => {
  expect(await askForSubstitute(text, locale, { pork })).toContain(expected);
});

test('a substitute with no instructions comes with its least time', async () => {
  expect(
    await askForSubstitute('What can replace chicken?', 'en', { pork: { min_cook_minutes: 30 } }),
  ).toContain('Cook the pork first. Allow at least 30 min.');
});

test('a substitute that needs no more cooking than the original has no note', async () => {
  const chicken = { min_cook_minutes: 30 };
  expect(await askForSubstitute('What can replace chicken?', 'en', { pork, chicken })).toBe(
    'Instead of chicken, use pork, grouper or okra.',
  );
});
