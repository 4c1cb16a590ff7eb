import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dictionary } from '../../../../test/support/fixtures';
import { listEntryNames } from '../../dictionary';
import { draftLineSchema } from '../../editor';
import {
  assignIngredient,
  parseIngredientLine,
  parseNumber,
  selectIngredient,
  suggestIngredients,
} from '../lines';

const parseLine = (text: string) => parseIngredientLine(text, dictionary, 'fr');

test.each([
  ['1,5 kg de riz', 1.5, 'kg', 'rice'],
  ['1.5kg rice', 1.5, 'kg', 'rice'],
  ['500 GR DE RIZ', 500, 'g', 'rice'],
  ['Riz : 500 g', 500, 'g', 'rice'],
  ['25 cl d’eau', 250, 'ml', 'water'],
  ["2 cuillères à soupe d'huile d'arachide", 2, 'tbsp', 'peanut_oil'],
  ['1 c. à c. de sel', 1, 'tsp', 'salt'],
  ['2 càs de moutarde', 2, 'tbsp', 'mustard'],
  ['une pincée de sel', 1, 'pinch', 'salt'],
  ['un demi-citron', 0.5, 'piece', 'lemon'],
  ['1 ½ tsp cumin', 1.5, 'tsp', 'cumin'],
  ['1/3 tsp salt', 0.33, 'tsp', 'salt'],
  ['1 1/4 lb rice', 570, 'g', 'rice'],
  ['1 cup of milk', 240, 'ml', 'milk'],
  ['3 tbsp peanut butter', 3, 'tbsp', 'peanut_paste'],
  ['3 gousse(s) d’ail', 3, 'clove', 'garlic'],
  ['3 garlic cloves, crushed', 3, 'clove', 'garlic'],
  ['3 cloves garlic', 3, 'clove', 'garlic'],
  ['3 cloves', 3, 'piece', 'cloves'],
  ['2 gousses de vanille', 2, 'piece', 'vanilla_pod'],
  ['1 (400 g) can chopped tomatoes', 1, 'tin', 'tinned_tomatoes'],
  ['1 kg de tomates, pelées', 1, 'kg', 'tomato'],
  ['2 eggs', 2, 'piece', 'egg'],
  ['salt, to taste', null, 'piece', 'salt'],
])('reads "%s"', (text, quantity, unit, key) => {
  expect(parseLine(text)).toMatchObject({ quantity, unit, key });
});

test.each([
  ['2 gros oignons, finement émincés', 'gros, finement émincés'],
  ['2 oignons (coupés en 4)', 'coupés en 4'],
  ['2 à 3 tomates', '2–3'],
])('keeps the note of "%s"', (text, note) => {
  expect(parseLine(text).note).toEqual({ fr: note, en: '' });
});

test('marks frying oil', () => {
  expect(parseLine('1 l d’huile pour la friture').for_frying).toBe(true);
});

test.each([
  '500 ml de bouillon de homard',
  '1 cube de bouillon de crabe',
  '1 cup cashew milk',
  '20 g d’huile ou beurre',
  '2 tbsp oil (peanut)',
  '2 tbsp oil, preferably walnut',
  '2 tbsp oil 🥜',
  '2 tbsp oil/butter',
  'sel et poivre',
  'salt, pecans',
  'riz au lait',
  '2 chicken cubes',
  '100 g dried tomatoes',
  '1,500 kg de riz',
  '1 000 g de riz',
  '1 c. de sel',
  '0 g de sel',
  'Pour la sauce :',
])('keeps "%s" as written', (text) => {
  expect(parseLine(text)).toEqual({ key: null, quantity: null, unit: 'piece', text });
});

test('every dictionary name is read as its own entry', () => {
  const misreadNames = dictionary.ingredients.flatMap((ingredient) =>
    listEntryNames(ingredient).filter((name) => parseLine(`100 g ${name}`).key !== ingredient.key),
  );
  expect(misreadNames).toEqual([]);
});

test('a second food on a line never loses its allergens', () => {
  const pickName = (ingredients) =>
    fc.constantFrom(
      ...ingredients.flatMap((entry) => listEntryNames(entry).map((name) => ({ name, entry }))),
    );
  const allergenic = dictionary.ingredients.filter(({ contains }) => contains.length > 0);
  const separator = fc.constantFrom(', ', ' et ', ' and ', ' ou ', ' or ', ' / ', ' (', ' + ');
  fc.assert(
    fc.property(
      pickName(dictionary.ingredients),
      separator,
      pickName(allergenic),
      (first, joiner, second) => {
        const { key } = parseLine(`100 g ${first.name}${joiner}${second.name}`);
        if (key === null) return;
        expect(dictionary.ingredientsByKey.get(key).contains).toEqual(
          expect.arrayContaining(second.entry.contains),
        );
      },
    ),
    { numRuns: 3000 },
  );
});

test('any text gives a valid line', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      '1',
      '0',
      '1/0',
      '9e999',
      ',',
      '.',
      '-',
      '(',
      ')',
      ' ',
      'g',
      'cup',
      'riz',
      ':',
      '½',
    ),
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      draftLineSchema.parse(parseLine(fragments.join('')));
    }),
    { numRuns: 3000 },
  );
});

test('completion ignores the amount', () => {
  expect(suggestIngredients('200 g d’oign', dictionary)[0].key).toBe('onion');
});

test('choosing an entry keeps the line’s amount', () => {
  expect(assignIngredient(parseLine('20 g d’huile ou beurre'), 'butter')).toEqual({
    key: 'butter',
    quantity: 20,
    unit: 'g',
  });
});

test.each([
  ['1,5', 1.5],
  ['1,', 1],
  ['1/2', 0.5],
  ['0', 0],
  ['2 kg', null],
  ['abc', null],
])('parseNumber("%s") is %s', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([
  ['2 tbsp peanut o', 'peanut_oil', undefined],
  ['2 onions, chopped', 'shallot', 'chopped'],
])('choosing an entry for "%s" keeps only a real note', (text, key, note) => {
  const line = selectIngredient(
    { key: null, quantity: null, unit: 'piece', text },
    key,
    dictionary,
    'en',
  );
  expect([line.key, line.quantity, line.note?.en]).toEqual([key, 2, note]);
});
