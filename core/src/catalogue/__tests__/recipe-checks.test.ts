import { expect, test } from 'vitest';
import { createRecipe, createRecipeContent, dictionary } from '../../../../test/support/fixtures';
import { findDurations } from '../../durations';
import { checkRecipe, findNearCopies } from '..';

const BASE_STEPS = createRecipeContent().steps.map(({ text }) => text);

const listFailureCodes = (fields) =>
  checkRecipe(createRecipeContent(fields), dictionary).map(({ code }) => code);
const addStep = (fr, en) => ({ steps: [...BASE_STEPS, { fr, en }] });

test('a correct recipe has no failure', () => {
  expect(listFailureCodes({})).toEqual([]);
});

test.each([
  ['missing_language', { title: { fr: 'Riz', en: '' } }],
  ['unknown_ingredient', { ingredients: ['500 g moon_rice'] }],
  ['unknown_unit', { ingredients: ['2 clove rice'] }],
  ['too_precise', { ingredients: ['375 g rice'] }],
  ['wrong_meal_slot', { type: 'drink' }],
  ['unused_ingredient', { ingredients: ['500 g rice', '2 carrot'] }],
  ['unlisted_allergen', addStep('Parsemez d’arachides.', 'Scatter with peanuts.')],
  ['amount_in_step', addStep('Ajoutez 200 ml d’eau.', 'Add 200 ml of water.')],
  ['durations_differ', addStep('Attendez 5 min.', 'Wait for 2 min.')],
  ['steps_exceed_total', { minutes: 25 }],
  ['undercooked', { ingredients: ['500 g cassava_leaves'], steps: [BASE_STEPS[0]] }],
  ['implausible_amount', { ingredients: ['500 g rice', '100 g salt'] }],
  ['implausible_amount', { ingredients: ['2 onion'] }],
])('reports %s', (expectedCode, fields) => {
  expect(listFailureCodes(fields)).toContain(expectedCode);
});

test('a size comparison is not an unlisted allergen', () => {
  expect(
    listFailureCodes(addStep('Formez des boules de la taille d’un œuf.', 'Shape egg-sized balls.')),
  ).toEqual([]);
});

test('a deep-fried dish is never light', () => {
  expect(
    createRecipe({ ingredients: ['100 g rice', '10 ml vegetable_oil for_frying'] }).is_light,
  ).toBe(false);
});

test('the same steps under another country are a near copy', () => {
  const recipes = [createRecipeContent(), createRecipeContent({}, 'copy', 'ML')];
  expect(findNearCopies(recipes)).toEqual([
    { firstId: 'sn-onion-rice', secondId: 'ml-copy', reason: 'same_steps' },
  ]);
});

test.each([
  ['Cuisez 1 h 30, puis 5 min.', [90, 5]],
  ['Simmer for 10 to 15 minutes.', [10]],
  ['Ajoutez 2 huîtres à 180 °C.', []],
])('"%s" names the durations %j', (text, expected) => {
  expect(findDurations(text)).toEqual(expected);
});
