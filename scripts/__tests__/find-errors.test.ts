import { createDictionary } from '@calebasse/core';
import { listOmittedFacts } from '@calebasse/core/catalogue';
import { expect, test } from 'vitest';
import { createRecipeContent, dictionary } from '../../test/support/fixtures';
import { findCatalogueErrors } from '../catalogue/find-errors';
import { getRecipePath } from '../catalogue/read-catalogue';

const listMessages = (recipe, ...others) =>
  findCatalogueErrors({ dictionary, recipes: [recipe, ...others], errors: [] })
    .filter(({ filePath }) => filePath === getRecipePath(recipe.id))
    .map(({ message }) => message);

test.each([
  ['400 g meat', 'generic_food meat'],
  ['400 g fish', 'generic_food fish'],
  ['500 ml broth', 'generic_food broth'],
  ['1 seasoning_cube', 'shrimp_cube seasoning_cube'],
  ['1 shrimp_stock_cube', 'shrimp_cube shrimp_stock_cube'],
])('the line "%s" is refused', (line, expectedMessage) => {
  expect(listMessages(createRecipeContent({ ingredients: [line] }))).toContain(
    `ingredients.0 ${expectedMessage}`,
  );
});

test('a link to an absent recipe is refused', () => {
  expect(listMessages(createRecipeContent({ goes_with: ['sn-absent'] }))).toEqual([
    'pairing_ids unknown_recipe {"id":"sn-absent"}',
  ]);
});

test.each([
  ['Serve with the tô.', ['steps.0 starch_named "tô"']],
  ['Bring to the boil.', []],
])('beside the side "Tô", the step "%s" reports %j', (text, expectedMessages) => {
  const title = { fr: 'Tô', en: 'Tô' };
  const side = createRecipeContent({ title, type: 'side', meals: [] }, 'to');
  const sauce = createRecipeContent({
    starch: { side: side.id, dish: { fr: 'Sauce', en: 'Sauce' }, alternatives: [] },
    ingredients: ['2 onion', '500 g millet_flour for_starch'],
    steps: [
      { fr: 'Faites fondre les oignons.', en: `Soften the onions. ${text}` },
      { fr: 'Tournez la farine.', en: 'Stir the flour.', for_starch: true },
    ],
  });
  expect(listMessages(sauce, side)).toEqual(expectedMessages);
});

test('a shopped ingredient that does not say how it is sold is refused', () => {
  const ingredients = dictionary.ingredients.map((entry) =>
    entry.key === 'onion' ? { ...entry, sold: undefined } : entry,
  );
  const files = { dictionary: createDictionary({ ...dictionary, ingredients }), recipes: [] };
  expect(findCatalogueErrors({ ...files, errors: [] })).toContainEqual({
    filePath: expect.stringContaining('onion.yaml'),
    message: 'sold missing_value',
  });
});

test('a file must state frequency and keeps', () => {
  expect(listOmittedFacts({ freezes: true })).toEqual(['frequency', 'keeps']);
});
