import times from 'lodash/times';
import { expect, test } from 'vitest';
import { getFunctionSettings } from '../../dev/stack/config';
import { createUniqueWord } from '../support/drafts';
import { createEditor, readStoredRecipe, saveChanges, saveNewRecipe } from '../support/editor';
import { stackConfig } from '../support/stack-config';

const editor = await createEditor();

const createRecipeNode = (changes = {}) => ({
  '@type': 'Recipe',
  name: `Soupe ${createUniqueWord()}`,
  recipeIngredient: ['2 oignons', '1 l de fumet'],
  ...changes,
});

const importNodes = (nodes, options = {}) =>
  editor.call('importRecipes', { content: JSON.stringify(nodes), ...options });

test('an import stores a draft with its source', async () => {
  const { recipe_ids } = await importNodes([createRecipeNode({ status: 'verified' })], {
    file_name: 'soupes.json',
  });
  expect(await readStoredRecipe(recipe_ids[0])).toMatchObject({
    status: 'draft',
    source: 'soupes.json',
  });
});

test('importing ten recipes twice adds nothing', async () => {
  const nodes = times(10, () => createRecipeNode());
  expect((await importNodes(nodes)).recipe_ids).toHaveLength(10);
  expect(await importNodes(nodes)).toMatchObject({
    recipe_ids: [],
    refused: times(10, () => ({ reason: 'already_exists' })),
  });
});

test('one bad recipe does not stop the others', async () => {
  expect(await importNodes([createRecipeNode({ name: '' }), createRecipeNode()])).toMatchObject({
    recipe_ids: [expect.any(String)],
    refused: [{ row: 1, reason: 'missing_title' }],
  });
});

test('a dry run stores nothing', async () => {
  const { accepted } = await importNodes([createRecipeNode()], { dry_run: true });
  expect(await readStoredRecipe(accepted[0].id)).toBeUndefined();
});

test('a title that the catalogue has gets a duplicate warning', async () => {
  const node = createRecipeNode({ name: 'POULET YASSA', recipeCuisine: 'Sénégal' });
  const { accepted } = await importNodes([node], { dry_run: true });
  expect(accepted[0].duplicates).toMatchObject([{ id: 'sn-poulet-yassa' }]);
});

test('importing an old export leaves a later edit in place', async () => {
  const recipe = await saveNewRecipe(editor);
  const { content } = await editor.call('exportRecipes', {
    format: 'csv',
    locale: 'fr',
    recipe_ids: [recipe.id],
  });
  await saveChanges(editor, recipe, { total_minutes: 50 });
  await editor.call('importRecipes', { content });
  expect((await readStoredRecipe(recipe.id)).total_minutes).toBe(50);
});

test.each([{ from_source: true }, { url: getFunctionSettings(stackConfig).RECIPE_SOURCE_URL }])(
  'the external source is read with %j',
  async (request) => {
    const { accepted, refused } = await editor.call('importRecipes', { ...request, dry_run: true });
    expect([...accepted, ...refused]).toHaveLength(3);
  },
);

test.each([
  {},
  { content: '' },
  { content: '{"name":' },
  { content: '<p>Bonjour</p>' },
  { content: '[]', from_source: true },
  { url: 'not an address' },
  { url: `https://127.0.0.1:${stackConfig.ports.web}/` },
])('%j is an invalid argument', (request) =>
  expect(editor.call('importRecipes', request)).rejects.toThrow('invalid-argument'),
);

test('a large import gets duplicate warnings too', async () => {
  const copy = createRecipeNode({ name: 'Poulet yassa', recipeCuisine: 'Sénégal' });
  const nodes = [copy, ...times(200, () => createRecipeNode())];
  const { accepted } = await importNodes(nodes, { dry_run: true });
  expect(accepted[0].duplicates).toMatchObject([{ id: 'sn-poulet-yassa' }]);
});

const createSpreadsheet = (title, { country = 'Togo', line = '2 oignons', minutes = 30 } = {}) =>
  `Titre;Pays;Minutes;Ingrédients;Étapes\n${title};${country};${minutes};${line}|500 g de riz|sel;Cuisez.`;

const importSpreadsheet = (title, cells) =>
  editor.call('importRecipes', { content: createSpreadsheet(title, cells) });

const importEditedExport = async (recipe) => {
  const { content } = await editor.call('exportRecipes', {
    format: 'csv',
    locale: 'fr',
    recipe_ids: [recipe.id],
  });
  return editor.call('importRecipes', { content: content.replace('Sénégal', 'Mali') });
};

test.each([
  [{ country: 'Bénin' }, 'country'],
  [{ line: '3 tomates' }, 'ingredients'],
])('a spreadsheet corrected with %j updates its draft', async (cells, field) => {
  const title = createUniqueWord();
  const { recipe_ids } = await importSpreadsheet(title);
  expect(await importSpreadsheet(title, cells)).toMatchObject({
    recipe_ids,
    accepted: [{ updated_fields: [field] }],
  });
});

test('a corrected spreadsheet keeps an edit made to another field', async () => {
  const title = createUniqueWord();
  const [id] = (await importSpreadsheet(title)).recipe_ids;
  await saveChanges(editor, await readStoredRecipe(id), { total_minutes: 50 });
  await importSpreadsheet(title, { country: 'Bénin' });
  expect(await readStoredRecipe(id)).toMatchObject({ country: 'BJ', total_minutes: 50 });
});

test('a field changed in both the file and the console is refused', async () => {
  const title = createUniqueWord();
  const [id] = (await importSpreadsheet(title)).recipe_ids;
  await saveChanges(editor, await readStoredRecipe(id), { total_minutes: 50 });
  expect((await importSpreadsheet(title, { minutes: 45 })).refused).toMatchObject([
    { reason: 'edited_meanwhile' },
  ]);
});

test('an edited export updates its draft', async () => {
  const recipe = await saveNewRecipe(editor);
  await saveChanges(editor, recipe, { total_minutes: 50 });
  await importEditedExport(recipe);
  expect((await readStoredRecipe(recipe.id)).country).toBe('ML');
});

test('an edited export of a verified recipe is refused with a reason', async () => {
  const { refused } = await importEditedExport(await saveNewRecipe(editor, {}, 'verify'));
  expect(refused).toMatchObject([{ reason: 'not_a_draft' }]);
});

test('a row that is left out is not imported', async () => {
  const report = await importNodes([createRecipeNode(), createRecipeNode()], { skipped_rows: [1] });
  expect(report).toMatchObject({ recipe_ids: [expect.any(String)], accepted: [{ row: 2 }] });
});
