import { expect, test } from 'vitest';
import { dictionary } from '../../../../test/support/fixtures';
import { listEntryNames } from '../../dictionary';
import { MAX_PASTED_LENGTH, parseRecipeMessage } from '../message/parse-message';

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
  ['a text past the limit', 'a'.repeat(MAX_PASTED_LENGTH + 1), 'too_long'],
])('refuses %s', (_name, text, refusal) => {
  expect(parseMessage(text)).toEqual({ refusal });
});

test('no food of the dictionary is taken for a step', () => {
  const names = dictionary.ingredients
    .flatMap(listEntryNames)
    .filter((name) => /^[a-z]/i.test(name));
  const isReadAsStep = (name) =>
    parseRecipeMessage(`Sauce\n1 oignon\n${name} 200 g\nCuire 30 min`, dictionary, 'fr').steps
      .length > 1;
  expect(names.filter(isReadAsStep)).toEqual([]);
});

test.each([
  ['Jus de bissap', 'drink'],
  ['Gâteau à l’ananas', 'dessert'],
  ['Poulet au jus de citron', null],
])('the title "%s" gives the dish type %s', (title, expected) => {
  expect(parseRecipeMessage(`${title}\n1 l d’eau`, dictionary, 'fr').dishType).toBe(expected);
});

test('a paragraph is split after a time in hours', () => {
  const text = 'Yassa\n1 poulet\nFais mariner le poulet 2h. Ensuite fais-le griller.';
  expect(parseRecipeMessage(text, dictionary, 'fr').steps).toHaveLength(2);
});

test('a savoury cake is no dessert', () => {
  expect(parseRecipeMessage('Gâteau de pistache\n2 oignons', dictionary, 'fr').dishType).toBeNull();
});
