import { describe, expect, test } from 'vitest';
import { createRecipeContent, dictionary } from '../../../../test/support/fixtures';
import { checkRecipe, checkRecipeLinks, toLinkTarget } from '..';
import { findFailures } from './support';

const STARCH = {
  side: 'sn-rice',
  dish: { fr: 'Sauce oignon', en: 'Onion sauce' },
  alternatives: [],
};
const SAUCE_STEP = {
  fr: 'Faites fondre les oignons et salez.',
  en: 'Soften the onions with salt.',
};
const RICE_STEP = { fr: 'Cuisez le riz salé.', en: 'Cook the salted rice.', for_starch: true };
const SEPARABLE = {
  starch: STARCH,
  ingredients: ['2 onion', 'salt', '500 g broken_rice for_starch'],
  steps: [SAUCE_STEP, RICE_STEP],
};

describe('a starch part', () => {
  test('that is separable has no failure', () => {
    expect(checkRecipe(createRecipeContent(SEPARABLE), dictionary)).toEqual([]);
  });

  test.each([
    ['steps.0', { steps: [{ ...SAUCE_STEP, en: 'Salt the onions for the rice.' }, RICE_STEP] }],
    ['advance', { advance: { hours: 4, fr: 'Trempez le riz.', en: 'Soak it.' } }],
    [
      'ingredients.0',
      { ingredients: ['2 onion | pour le riz | sliced', 'salt', '500 g broken_rice for_starch'] },
    ],
    [
      'starch_part.dish_title',
      { starch: { ...STARCH, dish: { fr: 'Sauce oignon', en: 'Onions and rice' } } },
    ],
  ])('is refused when %s still names the starch', (field, changes) => {
    expect(findFailures('starch_named', { ...SEPARABLE, ...changes })).toMatchObject([{ field }]);
  });

  test('may be named when the dish has its own line of the same food', () => {
    const ingredients = [...SEPARABLE.ingredients, '50 g broken_rice'];
    const steps = [{ fr: 'Liez les oignons au riz.', en: 'Bind the onions with rice.' }, RICE_STEP];
    expect(findFailures('starch_named', { ...SEPARABLE, ingredients, steps })).toEqual([]);
  });

  test('is refused when a remaining line is used by its steps only', () => {
    const steps = [{ ...SAUCE_STEP, en: 'Soften the onions.' }, RICE_STEP];
    expect(findFailures('used_only_for_starch', { ...SEPARABLE, steps })).toMatchObject([
      { field: 'ingredients.1', values: { key: 'salt', locale: 'en' } },
    ]);
  });

  test.each([
    ['markers_without_starch', { starch: undefined }],
    ['starch_without_markers', { ingredients: ['2 onion', 'salt', '500 g broken_rice'] }],
    ['starch_without_markers', { steps: [SAUCE_STEP, { ...RICE_STEP, for_starch: undefined }] }],
    ['missing_language', { starch: { ...STARCH, dish: { fr: 'Sauce oignon', en: '' } } }],
  ])('that is half declared reports %s', (code, changes) => {
    expect(findFailures(code, { ...SEPARABLE, ...changes })).toHaveLength(1);
  });
});

test('an English title with "soup" is refused for a main', () => {
  const title = { fr: 'Sauce oignon', en: 'Onion soup with rice' };
  expect(findFailures('soup_of_other_type', { title })).toMatchObject([{ field: 'dish_type' }]);
});

describe('links', () => {
  const targets = [
    createRecipeContent({ type: 'side', meals: [] }, 'rice'),
    createRecipeContent({ type: 'side', meals: [], ingredients: ['2 onion'] }, 'relish'),
    createRecipeContent({}, 'stew'),
    createRecipeContent({ type: 'soup' }, 'soup'),
    createRecipeContent({}, 'original', 'ML'),
    createRecipeContent({ same_as: 'ml-original' }, 'twin', 'GN'),
  ];
  const targetsById = new Map(targets.map((target) => [target.id, toLinkTarget(target)]));
  const listLinkCodes = (fields) =>
    checkRecipeLinks(createRecipeContent(fields), targetsById, dictionary).map(({ code }) => code);

  test('to recipes of the right kind have no failure', () => {
    expect(
      listLinkCodes({ starch: STARCH, goes_with: ['sn-relish'], same_as: 'ml-original' }),
    ).toEqual([]);
  });

  test.each([
    ['unknown_recipe', { starch: { ...STARCH, side: 'sn-absent' } }],
    ['unknown_recipe', { goes_with: ['sn-absent'] }],
    ['unknown_recipe', { same_as: 'ml-absent' }],
    ['not_a_starch_side', { starch: { ...STARCH, side: 'sn-stew' } }],
    ['not_a_starch_side', { starch: { ...STARCH, alternatives: ['sn-relish'] } }],
    ['repeated_recipe', { starch: { ...STARCH, alternatives: ['sn-rice'] } }],
    ['repeated_recipe', { goes_with: ['sn-onion-rice'] }],
    ['pairing_is_a_main', { goes_with: ['sn-stew'] }],
    ['pairing_is_a_main', { goes_with: ['sn-soup'] }],
    ['same_dish_same_country', { same_as: 'sn-stew' }],
    ['same_dish_chained', { same_as: 'gn-twin' }],
  ])('report %s for %j', (code, fields) => {
    expect(listLinkCodes(fields)).toEqual([code]);
  });
});
