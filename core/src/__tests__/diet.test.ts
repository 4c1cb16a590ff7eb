import { expect, test } from 'vitest';
import { createCard, dictionary } from '../../../test/support/fixtures';
import { findConflicts, fitsRestrictions, isChilliDislike, resolveRestrictions } from '../diet';

const createRestrictions = (diet) =>
  resolveRestrictions({ diet_flags: [], disliked: [], ...diet }, dictionary);
const fitsDiet = (key, diet) =>
  fitsRestrictions(createCard({ ingredients: [`100 g ${key}`] }), createRestrictions(diet));

test.each([
  ['no_fish', 'guedj'],
  ['no_fish', 'yet'],
  ['no_fish', 'ground_crayfish'],
  ['no_fish', 'shito'],
  ['no_nuts', 'peanut_oil'],
  ['no_nuts', 'kuli_kuli'],
  ['no_nuts', 'suya_spice'],
  ['no_nuts', 'almonds'],
  ['no_pork', 'lard'],
  ['vegetarian', 'stock_cube'],
  ['vegetarian', 'guedj'],
  ['vegetarian', 'gelatine'],
])('%s excludes %s', (flag, key) => {
  expect(fitsDiet(key, { diet_flags: [flag] })).toBe(false);
});

test.each([
  ['gombo', 'okra'],
  [' OKRO ', 'dried_okra'],
  ['les oignons', 'red_onion'],
  ['oeufs', 'mayonnaise'],
  ['poisson', 'grouper'],
  ['pas d’arachides', 'suya_spice'],
  ['tomatoes', 'tomato_paste'],
  ['ail, gombo et piment', 'okra'],
  ['foie', 'chicken_liver'],
  ['thé vert', 'green_tea'],
  ['je n’aime pas le gombo', 'okra'],
  ['allergie arachide', 'peanut_oil'],
  ['nut allergy', 'almonds'],
  ['gluten free', 'couscous'],
  ['trop de piment', 'harissa'],
  ['porc ou alcool', 'rum'],
  ['gombo aubergine', 'aubergine'],
  ['harissa', 'merguez'],
  ['arachides grillées', 'suya_spice'],
])('disliking "%s" excludes %s', (text, key) => {
  expect(fitsDiet(key, { disliked: [text] })).toBe(false);
});

test.each([
  ['ail', 'chicken_liver'],
  ['ail', 'chicken_wings'],
  ['egg', 'aubergine'],
  ['pomme', 'potato'],
  ['?!', 'rice'],
])('disliking "%s" allows %s', (text, key) => {
  expect(fitsDiet(key, { disliked: [text] })).toBe(true);
});

test('a dislike that names no ingredient is matched against titles', () => {
  const card = createCard({ title: { fr: 'Poulet yassa', en: 'Chicken yassa' } });
  expect(fitsRestrictions(card, createRestrictions({ disliked: ['Yassa'] }))).toBe(false);
});

test('a conflict names the ingredient that causes it', () => {
  const card = createCard({ ingredients: ['400 g rice', '20 g guedj'] });
  expect(findConflicts(card, createRestrictions({ diet_flags: ['no_fish'] }), dictionary)).toEqual([
    {
      reason: 'excluded_tag',
      tag: 'fish',
      ingredients: [dictionary.ingredientsByKey.get('guedj').name],
    },
  ]);
});

test('disliking an ingredient excludes the recipe that makes it', () => {
  const card = createCard({ title: { fr: 'Injera', en: 'Injera' } });
  expect(fitsRestrictions(card, createRestrictions({ disliked: ['injera'] }))).toBe(false);
});

test.each([
  ['le piment', true],
  ['harissa', false],
  ['allergie crevette piment', false],
])('"%s" can be replaced by chilli on the side: %s', (text, expected) => {
  expect(isChilliDislike(text)).toBe(expected);
});
