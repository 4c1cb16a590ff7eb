import { expect, test } from 'vitest';
import { dictionary } from '../../../../test/support/fixtures';
import { getPublicSource } from '../../recipe-source';
import { parseImport } from '..';

const importNode = (fields) =>
  parseImport(
    JSON.stringify({ name: 'Riz', recipeIngredient: ['sel'], ...fields }),
    dictionary,
    'marche.json',
  ).recipes[0];

test.each([
  [{ '@type': 'QuantitativeValue', value: 4, unitCode: 'C62' }, []],
  [
    { '@type': 'QuantitativeValue', minValue: 4, maxValue: 6, unitText: 'servings' },
    ['servings_range'],
  ],
  ['4 à 6 personnes', ['servings_range']],
])('the yield %j is four servings', (recipeYield, notes) => {
  expect(importNode({ recipeYield })).toMatchObject({ draft: { base_servings: 4 }, notes });
});

test('a very long step is split, with a note, and loses no word', () => {
  const text = 'Remuez le riz. '.repeat(300).trim();
  const { draft, notes } = importNode({ recipeInstructions: text });
  expect(draft.steps.map((step) => step.text.fr).join(' ')).toBe(text);
  expect(notes).toEqual(['split_step']);
});

test('the author is the source of a recipe that has no address', () => {
  expect(importNode({ author: { name: 'Awa Diop' } }).draft.source).toBe('Awa Diop');
});

test.each([
  ['marche.csv', ''],
  ['https://example.org/riz.html', 'https://example.org/riz.html'],
])('cooks see the source "%s" as "%s"', (source, expected) => {
  expect(getPublicSource(source)).toBe(expected);
});
