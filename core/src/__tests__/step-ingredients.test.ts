import { expect, test } from 'vitest';
import { createRecipe, dictionary } from '../../../test/support/fixtures';
import { estimateNutritionPerServing } from '../nutrition';
import { listStepIngredients } from '../step-ingredients';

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

const listAmounts = (ingredients, texts) =>
  listStepIngredients(
    createRecipe({ ingredients, steps: texts.map((fr) => ({ fr, en: '' })) }),
    dictionary,
  ).map((lines) =>
    lines
      .filter(({ quantity }) => quantity !== null)
      .map(
        ({ key, quantity, isShared }) =>
          `${Math.round(quantity)} ${key}${isShared ? ' in all' : ''}`,
      )
      .join(', '),
  );

test('the frying bath belongs to the step that fries', () => {
  expect(
    listAmounts(
      ['700 ml vegetable_oil for_frying'],
      ['Pétrissez avec un filet d’huile.', 'Dorez dans l’huile.'],
    ),
  ).toEqual(['', '700 vegetable_oil']);
});

test('"un filet d’huile" does not name the fish fillet', () => {
  expect(
    listAmounts(['300 g white_fish_fillet'], ['Cuisez le poisson.', 'Ajoutez un filet d’huile.']),
  ).toEqual(['300 white_fish_fillet', '']);
});

test('a fraction and the rest divide a line', () => {
  expect(
    listAmounts(['3 onion'], ['Cuisez un tiers des oignons.', 'Mijotez les autres oignons.']),
  ).toEqual(['1 onion', '2 onion']);
});

test('two lines of one food go to their own steps', () => {
  expect(
    listAmounts(['2 tsp salt', '1 tsp salt'], ['Pétrissez avec du sel.', 'Salez la farce.']),
  ).toEqual(['2 salt', '1 salt']);
});

test('a line that steps share in unstated parts is marked as a total', () => {
  expect(
    listAmounts(['90 g sugar'], ['Ajoutez du sucre.', 'Roulez dans le reste du sucre.']),
  ).toEqual(['90 sugar in all', '90 sugar in all']);
});

test('rinsing water is not the measured water', () => {
  expect(listAmounts(['500 ml water'], ['Rincez à l’eau.', 'Versez l’eau.'])).toEqual([
    '',
    '500 water',
  ]);
});

test('a longer name does not name the food inside it', () => {
  expect(
    listAmounts(
      ['2 tomato', '70 g tomato_paste'],
      ['Ajoutez le concentré de tomate.', 'Ajoutez les tomates.'],
    ),
  ).toEqual(['70 tomato_paste', '2 tomato']);
});
