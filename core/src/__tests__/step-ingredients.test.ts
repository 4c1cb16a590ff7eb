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
