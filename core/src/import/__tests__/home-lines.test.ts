import { expect, test } from 'vitest';
import { dictionary } from '../../../../test/support/fixtures';
import { LOCAL_MEASURES, LOCALES } from '../../schemas/common';
import { formatIngredientLine } from '../format-line';
import {
  assignIngredient,
  isUnitMissing,
  parseIngredientLines,
  resolveLine,
  setLineText,
} from '../lines';

const parseLines = (text) => parseIngredientLines(text, dictionary, 'fr');
const createTypedLine = (text) => ({ key: null, quantity: null, unit: 'piece', text });

test.each([
  ['- 2 tomates', 2, 'piece', 'tomato'],
  ['🍅 2 tomates', 2, 'piece', 'tomato'],
  ['1. 2 tomates', 2, 'piece', 'tomato'],
  ['1. Tomates', null, 'piece', 'tomato'],
  ['Riz 1kg', 1, 'kg', 'rice'],
  ['riz (500 g)', 500, 'g', 'rice'],
  ['oignons x3', 3, 'piece', 'onion'],
  ['oignons, coupés en 4', null, 'piece', 'onion'],
  ['quatre tomates', 4, 'piece', 'tomato'],
  ['2/3 tomates', 2, 'piece', 'tomato'],
  ['1kg500 de boeuf', 1.5, 'kg', 'beef'],
  ['un demi-kilo de poisson', 0.5, 'kg', 'fish'],
  ['1 kilo et demi de poisson', 1.5, 'kg', 'fish'],
  ['3 bananes plantain', 3, 'piece', 'plantain'],
  ['800 g de mouton', 800, 'g', 'mutton'],
  ['1 cube jumbo', 1, 'piece', 'seasoning_cube'],
  ['piment 100f', null, 'piece', 'chilli'],
  ['huile palme 25cl', 250, 'ml', 'palm_oil'],
  ['3 oignions', 3, 'piece', 'onion'],
  ['3 gousse dail ecrasé', 3, 'clove', 'garlic'],
  ['abt 2 litres water', 2, 'l', 'water'],
  ['2 n half kg of flour', 2.5, 'kg', 'wheat_flour'],
  ['4 crabes si tu trouves', 4, 'piece', 'crab'],
  ['1 botte de persil pour le rof', 1, 'bunch', 'parsley'],
  ['moutarde Amora 2 càs', 2, 'tbsp', 'mustard'],
  ['1 kg de riz brisé 2 fois', 1, 'kg', 'broken_rice'],
  ['2 tins plum tomatoes', 2, 'tin', 'tinned_tomatoes'],
  ['3 gobelets de madesu', 3, 'beaker', 'beans'],
  ['Pèbè 3 noix', 3, 'piece', 'calabash_nutmeg'],
  ['Lait 1/2 écrémé 200 ml', 200, 'ml', 'milk'],
  ['Stock fish ₦1,500', null, 'piece', 'stockfish'],
  ['#300 ata rodo', null, 'piece', 'scotch_bonnet'],
  ['2 tas de gombo', 2, 'heap', 'okra'],
  ['2 cooking spoons of palm oil', 2, 'cooking_spoon', 'palm_oil'],
  ["3 cuillères d'huile", 3, 'spoon', 'vegetable_oil'],
  ['4 morceaux de poulet', 4, 'chunk', 'chicken'],
  ['6 chicken pieces', 6, 'chunk', 'chicken'],
  ['1 kg de bœuf, coupé en cubes', 1, 'kg', 'beef'],
  ['1 kg beef or goat meat', 1, 'kg', 'beef'],
  ['200 g de pâté', 200, 'g', 'meat_pate'],
  ['200 g de pates', 200, 'g', 'pasta'],
  ['1/4 tsp sea salt', 0.25, 'tsp', 'salt'],
  ['2 tablespoons canola oil', 2, 'tbsp', 'vegetable_oil'],
  ['2 cups chicken or vegetable broth', 470, 'ml', 'chicken_broth'],
  ['1-1/2 cups rice', 350, 'ml', 'rice'],
  ['1 unit apple', 1, 'piece', 'apple'],
  ['2 chopped tomatoes', 2, 'piece', 'tomato'],
  ['2 x 400g tins chickpeas, drained', 2, 'tin', 'tinned_chickpeas'],
  ['200g/7oz plain flour', 200, 'g', 'wheat_flour'],
])('reads "%s"', (text, quantity, unit, key) => {
  expect(parseLines(text)).toMatchObject([{ quantity, unit, key }]);
});

test.each([
  ['sel, poivre', ['salt', 'black_pepper']],
  ['amande, cube', ['almonds', 'seasoning_cube']],
  ['2 oignons 3 tomates', ['onion', 'tomato']],
  ['sel poivre ail', ['salt', 'black_pepper', 'garlic']],
  ['2 oignons, émincés, zamnè', ['onion', null]],
  ['1 maggi, 1 jumbo', ['seasoning_cube', 'seasoning_cube']],
])('splits "%s" by food', (text, keys) => {
  expect(parseLines(text).map(({ key }) => key)).toEqual(keys);
});

test.each([
  '2 tbsp duck fat',
  '2 tbsp walnut or olive oil',
  '2 tbsp oil or butter',
  '2 tbsp oil 🥜',
  '2 tbsp batter',
  '2 tbsp coconut sugar',
  '2 g de pâte',
  '2 g de foie gras',
  '2 feuilles de papaye',
  '2 g de zamnè',
  '2 g garlic spread',
  '2 g de concombre de mer',
  '2 g de citron pour laver les crevettes',
])('leaves "%s" unchecked, with its amount', (text) => {
  expect(parseLines(text)).toMatchObject([{ key: null, quantity: 2 }]);
});

test.each(['pas de piment', '1 cup plus 2 tbsp sugar', '1,500 kg de riz'])(
  'guesses no food or amount in "%s"',
  (text) => {
    expect(parseLines(text)).toEqual([createTypedLine(text)]);
  },
);

test.each(LOCALES)('every local measure is read back from its name in %s', (locale) => {
  const readBack = (unit) =>
    parseLines(formatIngredientLine({ key: 'butter', quantity: 2, unit }, dictionary, locale))[0]
      .unit;
  // In French, a dash and a fillet share one word, and the food decides.
  const measures = LOCAL_MEASURES.filter((unit) => unit !== 'dash');
  expect(measures.map(readBack)).toEqual(measures);
});

test.each([
  ['crevettes 300 g', 'prawns', 300, 'g'],
  ['2 verres de foni', 'fonio', 2, 'glass'],
])('choosing a suggestion for "%s" keeps the amount', (text, key, quantity, unit) => {
  expect(assignIngredient(createTypedLine(text), key)).toEqual({ key, quantity, unit });
});

test('an amount typed in its field replaces the one in the text', () => {
  expect(
    resolveLine({ ...createTypedLine('2 navets'), quantity: 5 }, dictionary, 'fr'),
  ).toMatchObject([{ key: 'turnip', quantity: 5 }]);
});

test('an amount typed in the text replaces the one in its field', () => {
  const line = setLineText({ key: 'rice', quantity: 500, unit: 'g' }, '2 navets');
  expect(resolveLine(line, dictionary, 'fr')).toMatchObject([{ quantity: 2, unit: 'piece' }]);
});

test.each([
  ['huile de palme 200', true],
  ['riz 500', true],
  ['2 poulets', false],
])('"%s" lacks a unit: %s', (text, expected) => {
  expect(isUnitMissing(parseLines(text)[0], dictionary)).toBe(expected);
});
