import { expect } from '@playwright/test';
import { readDictionary } from '../../functions/src/storage/catalogue-index';
import { createCook, createCookWithWeek, planRecipe, readItems } from '../support/backend';
import { createUniqueWord } from '../support/drafts';
import { createEditor, readStoredRecipe, saveChanges, saveNewRecipe } from '../support/editor';
import { addChoice, chooseOption, openForm } from './editor-support';
import {
  test as baseTest,
  getButton,
  getField,
  getText,
  openTab,
  selectDay,
  signIn,
} from './support';

const test = baseTest.extend({
  /** Signed in on `page`. */
  editor: [
    async ({ page }, use) => {
      const editor = await createEditor();
      await signIn(page, editor);
      await use(editor);
    },
    { auto: true },
  ],
  cookPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

const showPlannedRecipe = async (cookPage, { id }, profileFields = {}) => {
  const cook = await createCookWithWeek(profileFields);
  await planRecipe(cook, id, 0, 'lunch');
  await signIn(cookPage, cook);
  await selectDay(cookPage, 'Monday');
  return { cook, slot: cookPage.getByTestId('slot-0_lunch') };
};

test('acceptance 11: a cook finds a draft only once Verify is pressed', async ({
  page,
  editor,
  cookPage,
}) => {
  const query = `${createUniqueWord()} ${createUniqueWord()}`;
  const recipe = await saveNewRecipe(editor, { title: { fr: query, en: query } });
  await signIn(cookPage, await createCook());
  await openTab(cookPage, 'Explore');
  await getField(cookPage, 'Dish, ingredient or country').fill(query);
  await expect(getText(cookPage, 'No recipes match')).toBeVisible();

  await openForm(page, recipe);
  await getButton(page, 'Verify').click();
  await expect(getText(page, `Verified by ${editor.email}`)).toBeVisible();
  await expect(cookPage.getByTestId('recipe-card')).toContainText(query);
});

test('Retire asks cooks to swap the dish until it is restored', async ({
  page,
  editor,
  cookPage,
}) => {
  const recipe = await saveNewRecipe(editor, {}, 'verify');
  const { slot } = await showPlannedRecipe(cookPage, recipe);
  await openForm(page, recipe);
  await getButton(page, 'Retire').click();
  await expect(slot).toContainText('No longer available – swap');
  await getButton(page, 'Restore').click();
  await expect(slot).not.toContainText('No longer available');
});

test('a correction reaches a cook’s week, stored recipe and list', async ({
  page,
  editor,
  cookPage,
}) => {
  const recipe = await saveNewRecipe(editor, {}, 'verify');
  const { cook, slot } = await showPlannedRecipe(cookPage, recipe, { diet_flags: ['no_nuts'] });
  await openForm(page, recipe);
  await getButton(page, 'Add an ingredient').click();
  await getField(page, 'Ingredient 4').fill('2 tbsp peanut o');
  await getButton(page, 'Peanut oil').click();
  await getField(page, 'Step 1 (French)').fill('Dorez les oignons dans l’huile et salez.');
  await getField(page, 'Step 1 (English)').fill('Brown the onions in the oil with salt.');
  await getButton(page, 'Publish the correction').click();

  await expect(slot).toContainText('Contains peanut');
  await expect.poll(() => readItems(cook)).toHaveProperty('peanut_oil_ml');
  await slot
    .getByRole('button')
    .first()
    .click({ position: { x: 20, y: 20 } });
  await expect(cookPage.getByRole('listitem').filter({ hasText: 'Peanut oil' })).toBeVisible();
});

test('a new recipe is written and verified', async ({ page }) => {
  await page.goto('/profile');
  await getButton(page, 'Editor console').click();
  await getButton(page, 'New recipe').click();
  await chooseOption(page, 'Country', 'Mali');
  await chooseOption(page, 'Dish type', 'Side dish');
  await chooseOption(page, 'Base', 'Rice');
  await chooseOption(page, 'Sauce', 'None');
  await getButton(page, 'Add an ingredient').click();
  await page.keyboard.type('0,4 kg de riz\n1 l water\n');
  await getButton(page, 'Add a step').click();
  await getButton(page, 'Add a step').click();
  const values = {
    'Title (French)': createUniqueWord(),
    'Title (English)': createUniqueWord(),
    'Summary (French)': 'Un riz nature.',
    'Summary (English)': 'Plain rice.',
    Servings: '4',
    'Time (min)': '25',
    'Step 1 (French)': 'Cuisez le riz.',
    'Step 1 (English)': 'Cook the rice.',
    'Step 2 (French)': 'Rincez le riz.',
    'Step 2 (English)': 'Rinse the rice.',
  };
  for (const [label, value] of Object.entries(values)) await getField(page, label).fill(value);
  await getButton(page, 'Move Step 2 up').click();
  await getButton(page, 'Verify').click();

  await page.waitForURL(/id=/);
  expect(await readStoredRecipe(new URL(page.url()).searchParams.get('id'))).toMatchObject({
    status: 'verified',
    country: 'ML',
    ingredients: [{ key: 'rice', quantity: 0.4, unit: 'kg' }, { key: 'water' }],
    steps: [{ text: { en: 'Rinse the rice.' } }, { text: { en: 'Cook the rice.' } }],
  });
});

test('a failed check is shown at its field and blocks Verify', async ({ page, editor }) => {
  await openForm(page, await saveNewRecipe(editor));
  await getField(page, 'Amount 1').fill('125');
  await getButton(page, 'Verify').click();
  await expect(page.getByTestId('ingredient-line-0')).toContainText('such as 130');
  await expect(getText(page, 'Nothing was published')).toBeVisible();
});

test('the second editor is told of a conflict and combines both changes', async ({
  page,
  editor,
}) => {
  const [recipe, otherEditor] = [await saveNewRecipe(editor), await createEditor()];
  await openForm(page, recipe);
  await getField(page, 'Servings').fill('6');
  await saveChanges(otherEditor, recipe, { total_minutes: 55 });
  await getButton(page, 'Save').click();

  await expect(getText(page, `Changed by ${otherEditor.email}`)).toBeVisible();
  await getButton(page, 'Combine and review').click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => readStoredRecipe(recipe.id))
    .toMatchObject({ base_servings: 6, total_minutes: 55 });
});

test('unsaved work survives a failed save and a reload', async ({ page, editor }) => {
  await openForm(page, await saveNewRecipe(editor));
  await getField(page, 'Summary (English)').fill('Not saved yet');
  await page.context().setOffline(true);
  await getButton(page, 'Save').click();
  await expect(getText(page, "You're offline")).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(getField(page, 'Summary (English)')).toHaveValue('Not saved yet');
});

/** Opens the entry sheet from an unknown line, and fills in its required fields. */
const startEntry = async (page, editor, name = createUniqueWord()) => {
  const line = { key: null, quantity: null, unit: 'piece', text: `20 g ${name}` };
  await openForm(page, await saveNewRecipe(editor, { ingredients: [line] }));
  await getButton(page, 'Add to the dictionary…').click();
  for (const label of ['Name (French)', 'Name (English)']) await getField(page, label).fill(name);
  for (const label of ['Energy (kcal)', 'Protein (g)', 'Fat (g)', 'Carbohydrate (g)'])
    await getField(page, label).fill('0');
  await chooseOption(page, 'Aisle', 'Other');
};

test('a new dictionary entry resolves an unknown line', async ({ page, editor }) => {
  await startEntry(page, editor);
  await page.getByRole('checkbox', { name: 'Sesame' }).click();
  await getButton(page, 'Add to the dictionary').click();

  await expect(page.getByTestId('diet-tags')).toContainText('Sesame');
  await expect(getField(page, 'Amount 1')).toHaveValue('20');
});

test('a new dictionary entry stores how it is named, sold and cooked', async ({ page, editor }) => {
  const [name, localName] = [createUniqueWord(), createUniqueWord()];
  await startEntry(page, editor, name);
  await chooseOption(page, 'Country where it has another name', 'Mali');
  await getField(page, 'Market name (Mali)').fill(localName);
  await addChoice(page, 'Made with, or may be', 'Tahini', 'tahini');
  await chooseOption(page, 'Sold', 'By the jar');
  await getField(page, 'Weight of one as sold (g)').fill('300');
  await addChoice(page, 'Cheaper stand-ins', 'Sesame seeds', 'sesame seeds');
  await getField(page, 'Least safe cooking (min)').fill('10');
  await getField(page, 'How to cook it first (French)').fill('Faites bouillir.');
  await getField(page, 'How to cook it first (English)').fill('Boil.');
  await getButton(page, 'Add to the dictionary').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await readDictionary()).ingredientsByKey.get(name)).toMatchObject({
    local_names: { ML: localName },
    components: ['tahini'],
    contains: ['sesame'],
    sold: { by: 'jar', size: 300 },
    cheaper: ['sesame_seeds'],
    cook_first: { fr: 'Faites bouillir.', en: 'Boil.' },
  });
});

test('the form saves the household facts', async ({ page, editor }) => {
  const recipe = await saveNewRecipe(editor);
  await openForm(page, recipe);
  await chooseOption(page, 'Frequency', 'Everyday');
  await chooseOption(page, 'Days in the fridge', 'Eaten at once');
  for (const name of ['Freezes', 'Iftar']) await page.getByRole('checkbox', { name }).click();
  await addChoice(page, 'Goes with', 'Kelewele', 'kelewele');
  await addChoice(page, 'Same dish elsewhere', 'Waakye', 'waakye');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Recipe saved')).toBeVisible();
  expect(await readStoredRecipe(recipe.id)).toMatchObject({
    frequency: 'everyday',
    keeps_days: 0,
    freezes: true,
    occasions: ['iftar'],
    pairing_ids: ['gh-kelewele'],
    same_dish_id: 'gh-waakye',
  });
});

test('the form saves a starch part with its markers', async ({ page, editor }) => {
  const recipe = await saveNewRecipe(editor);
  await openForm(page, recipe);
  await addChoice(page, 'Starch recipe', 'Eba', 'eba');
  await addChoice(page, 'Other starches', 'Amala', 'amala');
  await addChoice(page, 'Starch ingredients', /rice/i);
  await addChoice(page, 'Starch steps', 'Step 2');
  await getField(page, 'Title without starch (English)').fill('Onion sauce');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Recipe saved')).toBeVisible();
  expect(await readStoredRecipe(recipe.id)).toMatchObject({
    starch_part: {
      side_id: 'ng-eba',
      alternative_ids: ['ng-amala'],
      dish_title: { en: 'Onion sauce' },
    },
    ingredients: [{ for_starch: true }, {}, {}],
    steps: [{}, { for_starch: true }],
  });
});

test('the form warns of a duplicate title', async ({ page }) => {
  await page.goto('/editor?view=recipe');
  await getField(page, 'Title (French)').fill('poulet YASSA');
  await expect(getButton(page, 'Open Chicken yassa')).toBeVisible();
});
