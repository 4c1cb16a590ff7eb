import { describe, expect, test } from 'vitest';
import { createSteps, findFailures } from './support';

describe('safe cooking time', () => {
  const ingredients = ['500 g cassava_leaves', '400 g beef', '2 onion', '400 g rice', '2 bay_leaf'];
  const findUndercooked = (...texts) =>
    findFailures('undercooked', { ingredients, steps: createSteps(...texts) }).filter(
      ({ values }) => values.locale === 'en',
    );

  test.each([
    ['before the food is added', 'Boil the beef for 50 min.', 'Add the leaves and boil for 3 min.'],
    [
      'while the prepared food waits',
      'Pound the cassava leaves.',
      'Cover the beef with water and simmer for 50 min.',
      'Add the leaves and boil for 3 min.',
    ],
    ['in a parallel step', 'Boil the leaves for 3 min.', 'Meanwhile, cook the rice for 40 min.'],
    ['in another pot', 'Boil the leaves for 3 min.', 'Fry the onions, then simmer for 40 min.'],
    [
      'in the main pot, when the food cooks beside it',
      'Brown the beef.',
      'Meanwhile, boil the leaves for 3 min.',
      'Simmer for 40 min.',
    ],
    ['soaking', 'Soak the leaves in boiling water for 2 h, then boil them for 3 min.'],
    ['resting', 'Boil the leaves for 3 min.', 'Leave to rest for 40 min.'],
    [
      'on a food with a similar name',
      'Simmer the beef and bay leaves for 50 min.',
      'Add the cassava leaves and boil for 3 min.',
    ],
  ])('time spent %s does not count', (_case, ...texts) => {
    expect(findUndercooked(...texts)).toMatchObject([
      { values: { key: 'cassava_leaves', minutes: 3 } },
    ]);
  });

  test.each([
    ['the same pot', 'Boil the leaves for 20 min.', 'Add the onions and simmer for 25 min.'],
    ['a pronoun', 'Pound the cassava leaves.', 'Boil them for 45 min.'],
    ['a parcel', 'Wrap the leaves.', 'Chop the onions.', 'Steam the parcels for 45 min.'],
  ])('cooking is followed through %s', (_case, ...texts) => {
    expect(findUndercooked(...texts)).toEqual([]);
  });

  test('a step of the starch part does not count for the sauce', () => {
    const [sauceStep, starchStep] = createSteps('Boil the leaves for 3 min.', 'Simmer for 40 min.');
    const steps = [sauceStep, { ...starchStep, for_starch: true }];
    expect(findFailures('undercooked', { ingredients, steps })).toHaveLength(1);
  });
});

describe('cooking in the advance preparation', () => {
  const findHiddenCooking = (en, minutes = 40) =>
    findFailures('cooking_in_advance', { minutes, advance: { hours: 12, fr: 'La veille.', en } });

  test('is refused when the total time leaves it out', () => {
    expect(findHiddenCooking('Soak the rice for 8 h, then simmer for 2 h.')).toMatchObject([
      { values: { cooking_minutes: 120, min_total_minutes: 150 } },
    ]);
  });

  test('counts even when it has no time', () => {
    expect(findHiddenCooking('Boil the rice and chill it.', 30)).toHaveLength(1);
  });

  test('is accepted when the total time includes it', () => {
    expect(findHiddenCooking('Soak the rice for 8 h, then simmer for 2 h.', 150)).toEqual([]);
  });

  test('does not include steeping in boiling water', () => {
    expect(findHiddenCooking('Cover with boiling water and leave to steep for 8 h.')).toEqual([]);
  });
});

describe('frying time', () => {
  const findUnbatched = (...steps) =>
    findFailures('missing_per_batch', {
      ingredients: ['4 ripe_plantain', '500 ml vegetable_oil for_frying'],
      steps: [{ fr: 'Pelez les bananes.', en: 'Peel the plantains.' }, ...steps],
    });

  test('is refused in the language that does not give it per batch', () => {
    expect(
      findUnbatched({ fr: 'Faites frire 5 min.', en: 'Fry for 5 min per batch.' }),
    ).toMatchObject([{ field: 'steps.1', values: { locale: 'fr' } }]);
  });

  test('is refused when "per batch" is in a step that does not fry', () => {
    expect(
      findUnbatched(
        { fr: 'Mixez 1 min par fournée.', en: 'Blend for 1 min per batch.' },
        { fr: 'Faites frire 5 min.', en: 'Fry for 5 min.' },
      ),
    ).toHaveLength(2);
  });

  test('is accepted per batch', () => {
    expect(
      findUnbatched({ fr: 'Faites frire 5 min par fournée.', en: 'Fry for 5 min per batch.' }),
    ).toEqual([]);
  });
});

describe('salt', () => {
  const findUnmeasured = (ingredients, text) =>
    findFailures('unmeasured_salt', { ingredients, steps: createSteps(text) });

  test.each([
    ['a dough', ['500 g wheat_flour'], 'Knead the flour with the salt.'],
    ['a leavened mixture', ['500 g wheat_flour', '7 g dried_yeast'], 'Add the yeast and salt.'],
    ['a batter', ['200 g wheat_flour'], 'Whisk the flour to a batter and season.'],
    ['a raw filling', ['400 g minced_beef'], 'Mix the beef with the salt and fill the leaves.'],
  ])('to taste is refused in %s', (_mixture, lines, text) => {
    expect(findUnmeasured(['salt', ...lines], text)).toMatchObject([{ field: 'ingredients.0' }]);
  });

  test('with an amount is accepted in a dough', () => {
    expect(findUnmeasured(['1 tsp salt', '500 g wheat_flour'], 'Knead with salt.')).toEqual([]);
  });

  test('to taste is accepted in a cooked filling', () => {
    expect(
      findUnmeasured(['salt', '400 g minced_beef'], 'Brown the beef, then mix in the salt.'),
    ).toEqual([]);
  });

  test('measured for the sauce does not cover the dough of the starch part', () => {
    const [sauceStep, doughStep] = createSteps('Stew the onions with salt.', 'Knead with salt.');
    expect(
      findFailures('unmeasured_salt', {
        ingredients: ['2 onion', '1 tsp salt', '400 g wheat_flour for_starch', 'salt for_starch'],
        steps: [sauceStep, { ...doughStep, for_starch: true }],
      }),
    ).toMatchObject([{ field: 'ingredients.3' }]);
  });
});
