import { expect, test } from 'vitest';
import { createItem, createRecipe, dictionary } from '../../../test/support/fixtures';
import { estimateNutritionPerServing } from '../nutrition';
import { createMarkForDays, narrowItemToDays } from '../shopping/day-view';
import { getShortfall, isBought } from '../shopping/list-view';
import { createManualItem } from '../shopping/manual-item';
import { listStepIngredients } from '../step-ingredients';

const ONIONS = createItem({ quantity: 6, uses: { '0_lunch': 1, '0_dinner': 2, '1_lunch': 3 } });

const markDays = (item, days, checked = true) => ({
  ...item,
  ...createMarkForDays(item, days, checked),
});

test('a day shows only its own quantity', () => {
  expect(narrowItemToDays(ONIONS, [0]).quantity).toBe(3);
});

test('a day that does not need an item does not show it', () => {
  expect(narrowItemToDays(ONIONS, [2])).toBeNull();
});

test('ticking Monday’s onions leaves Tuesday’s to buy', () => {
  const item = markDays(ONIONS, [0]);
  expect([0, 1].map((day) => narrowItemToDays(item, [day]).checked)).toEqual([true, false]);
});

test('the whole week shows what one day’s tick leaves to buy', () => {
  expect(getShortfall(markDays(ONIONS, [0]))).toBe(3);
});

test('ticking every day one by one buys the whole item', () => {
  expect(isBought(markDays(markDays(ONIONS, [0]), [1]))).toBe(true);
});

test('unticking one day of a whole-week tick keeps the other days', () => {
  const item = markDays(markDays(ONIONS, []), [0], false);
  expect([0, 1].map((day) => isBought(narrowItemToDays(item, [day])))).toEqual([false, true]);
});

const CABBAGE = createItem({
  quantity: 1.5,
  uses: { '0_lunch': 0.5, '1_lunch': 0.5, '2_lunch': 0.5 },
});

const listBoughtDays = (item) => [0, 1, 2].filter((day) => isBought(narrowItemToDays(item, [day])));

test('the rest of a whole cabbage covers the next day that needs it', () => {
  expect(listBoughtDays(markDays(CABBAGE, [0]))).toEqual([0, 1]);
});

test.each([
  [0, []],
  [1, [0]],
])('unticking day %i of a shared cabbage leaves %j', (day, expected) => {
  expect(listBoughtDays(markDays(markDays(CABBAGE, [0]), [day], false))).toEqual(expected);
});

test('a day that needs an item only to taste can be ticked', () => {
  const chilli = createItem({ quantity: 2, uses: { '0_lunch': 0, '1_lunch': 1, '2_lunch': 1 } });
  expect(listBoughtDays(markDays(chilli, [0]))).toEqual([0]);
});

test('a whole-week tick covers the last day despite rounding error', () => {
  const third = 33.3333333334;
  const rice = createItem({
    unit: 'g',
    quantity: 100,
    uses: { '0_lunch': third, '1_lunch': third, '2_lunch': third },
  });
  expect(isBought(narrowItemToDays(markDays(rice, []), [2]))).toBe(true);
});

test.each([
  ['2 kg de Mangues', 'produce'],
  ['poisson', 'meat_fish'],
  ['a bag of rice', 'grains_starch'],
  ['oeufs', 'dairy_eggs'],
  ['lait de coco', 'canned_dry'],
  ['savon au citron', 'other'],
  ['charcoal', 'other'],
])('the typed item "%s" goes under %s', (text, expected) => {
  expect(createManualItem('id', text, dictionary).category).toBe(expected);
});

test('each step lists the ingredients that it names, by noun, family or verb', () => {
  const recipe = createRecipe({
    ingredients: ['500 g grouper', '2 tomato', '2 tbsp tomato_paste', 'salt'],
    steps: [
      { fr: 'Salez le poisson.', en: '' },
      { fr: 'Ajoutez les tomates.', en: '' },
      { fr: 'Ajoutez le concentré.', en: '' },
    ],
  });
  expect(
    listStepIngredients(recipe, dictionary).map((lines) => lines.map(({ key }) => key)),
  ).toEqual([['grouper', 'salt'], ['tomato'], ['tomato_paste']]);
});

test('frying oil counts as absorbed, not as poured', () => {
  const recipe = createRecipe({ servings: 1, ingredients: ['100 g vegetable_oil for_frying'] });
  expect(estimateNutritionPerServing(recipe, dictionary).fat).toBeCloseTo(12);
});

test('"le poisson" is the main fish, not the fermented one', () => {
  const recipe = createRecipe({
    ingredients: ['500 g grouper', '20 g guedj'],
    steps: [
      { fr: 'Rincez le mérou et le guedj.', en: '' },
      { fr: 'Dorez le poisson.', en: '' },
    ],
  });
  expect(listStepIngredients(recipe, dictionary)[1].map(({ key }) => key)).toEqual(['grouper']);
});
