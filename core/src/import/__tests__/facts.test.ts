import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readSample } from '../../../../test/support/drafts';
import { dictionary } from '../../../../test/support/fixtures';
import { DEFAULT_RECIPE_FACTS } from '../../schemas/recipe-facts';
import { parseImport } from '..';

const parseFirst = (text) => parseImport(text, dictionary, 'file').recipes[0];
const parseRow = (cells) =>
  parseFirst(Papa.unparse([{ Titre: 'Sauce', Ingrédients: '2 oignons', ...cells }]));

test('a file without the columns of the facts gets their defaults', () => {
  expect(parseFirst(readSample('recipes.csv')).draft).toMatchObject(DEFAULT_RECIPE_FACTS);
});

test('reads the facts as people write them', () => {
  expect(parseFirst(readSample('household-facts.csv')).draft).toMatchObject({
    frequency: 'everyday',
    occasions: ['friday', 'eid_adha'],
    keeps_days: 3,
    freezes: true,
    pairing_ids: ['ci-alloco'],
    same_dish_id: 'sn-poulet-yassa',
    starch_part: {
      side_id: 'sn-riz-blanc',
      dish_title: { fr: 'Sauce aux oignons', en: '' },
      alternative_ids: ['gn-fonio-nature', 'ml-to-de-mil'],
    },
  });
});

test('a dish that keeps 0 days does not get the default', () => {
  expect(parseRow({ 'Jours au frais': '0' }).draft.keeps_days).toBe(0);
});

test.each([
  ['Fréquence', 'le mardi'],
  ['Occasions', 'Noël, anniversaire'],
  ['Jours au frais', '30'],
  ['Jours au frais', '2 semaines'],
  ['À servir avec', 'riz'],
  ['Autres féculents', 'sn-riz-blanc'],
])('the unusable value of "%s", "%s", is reported', (header, value) => {
  expect(parseRow({ [header]: value })).toMatchObject({
    draft: DEFAULT_RECIPE_FACTS,
    unparsedTexts: [value],
  });
});

test('a line’s marker counts when only one language has it', () => {
  const { draft } = parseRow({
    Ingrédients: '400 g de riz',
    'Ingrédients (en)': '400 g rice [Starch]',
  });
  expect(draft.ingredients).toEqual([{ key: 'rice', quantity: 400, unit: 'g', for_starch: true }]);
});

test('a step keeps brackets that hold no marker', () => {
  expect(parseRow({ Étapes: 'Cuisez [à feu doux]. [féculent]' }).draft.steps).toEqual([
    { text: { fr: 'Cuisez [à feu doux].', en: '' }, for_starch: true },
  ]);
});

test('an Arabic title gets a valid id', () => {
  expect(parseRow({ Titre: 'حريرة' }).draft.id).toMatch(/^import--\w+$/);
});
