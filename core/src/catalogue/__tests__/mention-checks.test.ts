import { expect, test } from 'vitest';
import { findFailures } from './support';

const findUnlisted = (text, ingredients = ['500 g rice', '2 onion']) =>
  findFailures('unlisted_allergen', {
    ingredients,
    steps: [{ fr: 'Étape.', en: 'Step.', ...text }],
  });

test.each([
  [{ en: 'Serve with bread.' }, 'bread', 'gluten'],
  [{ fr: 'Servez avec du pain.' }, 'pain', 'gluten'],
  [{ fr: 'Ajoutez les pâtes.' }, 'pâtes', 'gluten'],
  [{ en: 'Add a spoonful of shito.' }, 'shito', 'fish'],
  [{ en: 'Flake in the mackerel.' }, 'mackerel', 'fish'],
  [{ en: 'Add the meat.' }, 'meat', 'meat'],
  [{ en: 'Moisten with chicken broth.' }, 'chicken', 'meat'],
  [{ fr: 'Liez avec la pâte d’arachide.' }, 'pâte d’arachide', 'peanut'],
  [{ fr: 'Servez avec une omelette.' }, 'omelette', 'egg'],
  [{ fr: 'Servez avec des croûtons.' }, 'croûtons', 'gluten'],
  [{ fr: 'Servez avec des toasts.' }, 'toasts', 'gluten'],
  [{ en: 'Serve on toast.' }, 'toast', 'gluten'],
  [{ fr: 'Servez avec du suya.' }, 'suya', 'meat'],
  [{ fr: 'Servez avec du kilichi.' }, 'kilichi', 'meat'],
])('%j is refused in a vegetarian, gluten-free dish', (text, word, tag) => {
  expect(findUnlisted(text)).toEqual([
    { code: 'unlisted_allergen', field: 'steps.0', values: { word, tag } },
  ]);
});

test('a food in a note is refused at its line', () => {
  expect(findUnlisted({}, ['500 g rice | ou du boulgour | or bulgur'])).toContainEqual(
    expect.objectContaining({ field: 'ingredients.0' }),
  );
});

test('a compound food is refused for the one tag that the recipe lacks', () => {
  expect(findUnlisted({ en: 'Add shito.' }, ['500 g mackerel', '1 baguette'])).toMatchObject([
    { values: { tag: 'shellfish' } },
  ]);
});

test.each([
  [{ en: 'Add the meat.' }, '500 g beef'],
  [{ en: 'Turn the fish.' }, '500 g grouper'],
  [{ en: 'Add the chicken broth.' }, '1 kg chicken'],
  [{ en: 'Crumble in the stock cube.' }, '1 vegetable_stock_cube'],
  [{ en: 'Rain in the flour.' }, '300 g maize_flour'],
  [{ fr: 'Délayez la levure.' }, '7 g dried_yeast'],
  [{ fr: 'Retournez l’omelette.' }, '6 egg'],
])('%j refers to the line "%s"', (text, line) => {
  expect(findUnlisted(text, [line])).toEqual([]);
});

test.each([
  { en: 'Ladle off some broth.' },
  { en: 'Fish out the chilli.' },
  { en: 'Toast the rice, then let the onions toast for 2 min.' },
  { fr: 'Versez la pâte dans un moule en une fois.' },
  { fr: 'Pilez le riz en farine, puis tamisez cette farine.' },
])('%j names no new food', (text) => {
  expect(findUnlisted(text)).toEqual([]);
});
