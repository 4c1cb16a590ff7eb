import { expect, test } from 'vitest';
import { dictionary } from '../../../../test/support/fixtures';
import { MAX_MESSAGE_LENGTH, parseRecipeMessage } from '../message/parse-message';

const parseMessage = (text) => parseRecipeMessage(text, dictionary, 'fr');

const CHAT = `[09/01/2027 08:12] Maman: Bonjour ma fille
[09/01/2027 08:12] Maman: Voici la recette du mafé pour 6 personnes
[09/01/2027 08:13] Maman: 1kg de boeuf
sel, poivre
[09/01/2027 08:15] Maman: Tu fais dorer la viande 10 min.
Laisse mijoter 1h`;

test('reads a chat that has no headings', () => {
  expect(parseMessage(CHAT)).toMatchObject({
    title: 'Mafé',
    servings: 6,
    lines: [{ key: 'beef' }, { key: 'salt' }, { key: 'black_pepper' }],
    steps: ['Tu fais dorer la viande 10 min.', 'Laisse mijoter 1h'],
  });
});

test('reports the text that it leaves out', () => {
  expect(parseMessage(CHAT).skippedTexts).toEqual(['Bonjour ma fille']);
});

test('sums the steps when no time is stated', () => {
  expect(parseMessage(CHAT).minutes).toBe(70);
});

test('a stated preparation time is not a heading', () => {
  expect(parseMessage('Tajine\nPréparation : 15 min\nCuisson : 1h\n1 poulet')).toMatchObject({
    minutes: 75,
    lines: [{ key: 'chicken' }],
    steps: [],
  });
});

test('reads emphasis, emoji and numbering', () => {
  expect(
    parseMessage(
      '*JOLLOF* 🔥\nServes 8\n*Ingredients:*\n• 1 kg rice\n*Method:*\n1. Wash.\n2. Cook.',
    ),
  ).toMatchObject({
    title: 'Jollof',
    servings: 8,
    lines: [{ key: 'rice' }],
    steps: ['Wash.', 'Cook.'],
  });
});

test('reads a recipe written on one line', () => {
  expect(
    parseMessage('Alloco. Il te faut 4 plantains et du sel. Épluche-les. Fais frire.'),
  ).toMatchObject({
    title: 'Alloco',
    lines: [{ key: 'plantain' }, { key: 'salt' }],
    steps: ['Épluche-les.', 'Fais frire.'],
  });
});

test.each([
  ['an empty text', '', 'no_recipe'],
  ['a greeting', 'Bonjour, ça va ?', 'no_recipe'],
  ['61 ingredients', '2 tomates\n'.repeat(61), 'too_long'],
  ['a text past the limit', 'a'.repeat(MAX_MESSAGE_LENGTH + 1), 'too_long'],
])('refuses %s', (_name, text, refusal) => {
  expect(parseMessage(text)).toEqual({ refusal });
});
