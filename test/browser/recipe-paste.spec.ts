import { expect } from '@playwright/test';
import { createCook, createCookWithWeek, planRecipe } from '../support/backend';
import { saveFamilyRecipe } from '../support/household';
import { addManualItem, createShopper, openList, showAllRows } from './shopping-support';
import {
  getButton,
  getField,
  getItemRow,
  getText,
  openTab,
  selectDay,
  signIn,
  test,
} from './support';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const MESSAGE = `[09/01/2027 08:12] Maman: *Soupou kandia* 🍲 pour 4 personnes
2 tas de gombo
1kg500 de boeuf
oignons x3
crevettes 300 g
1 louche d'huile de palme
1 cube jumbo
Riz 1kg
quatre tomates
2 verres de zamnè
sel
[09/01/2027 08:14] Maman: Fais bouillir la viande 40 min.
Ajoute le reste et laisse mijoter 30 min.`;

const openEditForm = async (page, cook, id) => {
  await signIn(page, cook);
  await page.goto(`/family-recipe?origin=${id}`);
};

test('a copied recipe reaches Thursday’s dinner and the list in eight taps', async ({ page }) => {
  await showAllRows(page);
  await signIn(page, await createCookWithWeek());
  await page.evaluate(async (text) => {
    await navigator.clipboard.writeText(text);
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => window.tapCount++, true);
  }, MESSAGE);

  await openTab(page, 'Favourites');
  await getButton(page, 'Paste a recipe').click();
  await expect(getText(page, '10 ingredients and 2 steps')).toBeVisible();
  await getButton(page, 'Save').click();
  await getButton(page, 'Add to this week…').click();
  await selectDay(page.getByRole('dialog'), 'Thursday');
  await getButton(page, /^Dinner/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Back').click();
  await openTab(page, 'List');

  await expect(getItemRow(page, 'Zamnè')).toContainText('2 glasses');
  await expect(getText(page, '2 heaps')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(8);
  await openTab(page, 'Week');
  await selectDay(page, 'Thursday');
  await expect(getText(page, 'Soupou kandia').first()).toBeVisible();
});

test('a draft that was left does not erase a newer version', async ({ page, browser }) => {
  const cook = await createCook();
  const { id } = await saveFamilyRecipe(cook);
  await openEditForm(page, cook, id);
  await getField(page, 'Name of the dish').fill('Left as a draft');

  const otherPhone = await browser.newPage();
  await openEditForm(otherPhone, cook, id);
  await getField(otherPhone, 'Name of the dish').fill('Newer');
  await getButton(otherPhone, 'Save').click();
  await expect(getField(otherPhone, 'Name of the dish')).toBeHidden();
  await otherPhone.close();

  await page.reload();
  await expect(getField(page, 'Name of the dish')).toHaveValue('Left as a draft');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'changed on another device')).toBeVisible();
});

test('a draft reopens in the other language', async ({ page }) => {
  await signIn(page, await createCook());
  await page.goto('/family-recipe');
  await getField(page, 'Name of the dish').fill('Our stew');
  await page.goto('/profile');
  await page.getByText('Français').click();
  await expect(getText(page, 'Langue')).toBeVisible();
  await page.goto('/family-recipe');
  await expect(getField(page, 'Nom du plat')).toHaveValue('Our stew');
});

test('a half-typed note survives a restart', async ({ page }) => {
  await signIn(page, await createCook());
  await page.goto('/recipe/sn-mafe');
  await getButton(page, /^My note/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Less sal');
  await page.reload();
  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveValue('Less sal');
});

test('deleting a planned recipe names its meal', async ({ page }) => {
  const cook = await createCookWithWeek();
  const { id } = await saveFamilyRecipe(cook);
  await planRecipe(cook, id, 3, 'dinner');
  await openEditForm(page, cook, id);
  await getButton(page, 'Delete the recipe').click();
  await expect(page.getByRole('dialog')).toContainText(/on the menu.*Thursday/);
});

test('an amount of oil with no unit asks for one', async ({ page }) => {
  await signIn(page, await createCook());
  await page.goto('/family-recipe');
  await getButton(page, 'Add an ingredient').click();
  await getField(page, 'Ingredient 1').fill('huile de palme');
  await getField(page, 'Amount 1').fill('200');
  await page.keyboard.press('Tab');
  await expect(getText(page, 'Choose the unit.')).toBeVisible();
});

test('a pasted list makes one item per line', async ({ page }) => {
  await openList(page, await createShopper());
  await addManualItem(page, '- charcoal\n- soap\n- matches');
  for (const name of ['Charcoal', 'Soap', 'Matches'])
    await expect(getItemRow(page, name)).toBeVisible();
});
