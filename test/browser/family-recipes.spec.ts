import { expect } from '@playwright/test';
import { createCook, createCookWithWeek } from '../support/backend';
import { createHousehold, saveFamilyRecipe } from '../support/household';
import { showAllRows } from './shopping-support';
import {
  getButton,
  getField,
  getItemRow,
  getScreenshotPath,
  getText,
  listStoredKeys,
  openTab,
  signIn,
  test,
} from './support';

const openFamilyRecipes = async (page, cook) => {
  await signIn(page, cook);
  await openTab(page, 'Favourites');
  await openTab(page, 'My recipes');
};

test('a written recipe scales, goes in a slot, feeds the list and opens in cook mode', async ({
  page,
}) => {
  await openFamilyRecipes(page, await createCookWithWeek({ diet_flags: ['no_nuts'] }));
  await getButton(page, 'Write a recipe').click();
  await getField(page, 'Name of the dish').fill('Feast-day zamnè');
  await getField(page, 'Servings').fill('2');
  await getField(page, 'Time (min)').fill('90');
  await getButton(page, 'Add an ingredient').click();
  await getField(page, 'Ingredient 1').fill('2 onions, sliced');
  await page.keyboard.press('Enter');
  await getField(page, 'Ingredient 2').fill('200 g zamnè');
  await getButton(page, 'Add a step').click();
  await getField(page, 'Step 1').fill('Boil the zamnè for 60 min.');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('listitem').nth(1)).toHaveText(/Zamnè\sNot checked for diet400 g/);
  await page.getByRole('listitem').nth(1).scrollIntoViewIfNeeded();
  await page.screenshot({ path: getScreenshotPath('household', 'family-recipe') });
  await getButton(page, 'Start cooking').click();
  await expect(getText(page, 'Zamnè: 400 g')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Add to this week…').click();
  await getButton(page, /^Dinner/).click();
  await expect(page.getByRole('dialog')).toContainText('Not checked for diet (zamnè)');
  await getButton(page, 'Plan it anyway').click();
  await getButton(page, 'Back').click();
  await showAllRows(page);
  await openTab(page, 'List');
  await expect(getItemRow(page, 'Zamnè')).toContainText('400 g');
});

test('a copy of a catalogue recipe survives a reload before it is saved', async ({ page }) => {
  await signIn(page, await createCook());
  await page.goto('/recipe/sn-mafe');
  await getButton(page, 'Make my own version').click();
  await getField(page, 'Name of the dish').fill('Our mafé');
  await page.reload();
  await expect(getField(page, 'Name of the dish')).toHaveValue('Our mafé');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Our mafé' })).toBeVisible();
  await expect(getText(page, 'Family recipe')).toBeVisible();
  await expect(getText(page, 'Verified recipe')).toBeHidden();
});

test('its author can edit a recipe, then delete it', async ({ page }) => {
  const cook = await createCook();
  await saveFamilyRecipe(cook);
  await openFamilyRecipes(page, cook);
  await page.getByTestId('recipe-card').click();
  await getButton(page, 'Edit my recipe').click();
  await getField(page, 'Name of the dish').fill('Renamed');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();

  await getButton(page, 'Edit my recipe').click();
  await getButton(page, 'Delete the recipe').click();
  await getButton(page, 'Delete for good').click();
  await expect(getText(page, 'The dishes that no book holds')).toBeVisible();
});

test('another member’s recipe leaves the phone with the household', async ({ page }) => {
  const { owner, member } = await createHousehold();
  const { id } = await saveFamilyRecipe(owner);
  await openFamilyRecipes(page, member);
  await expect.poll(async () => (await listStoredKeys(page)).join()).toContain(id);
  await owner.call('removeMember', { member_id: member.userId });
  await expect.poll(async () => (await listStoredKeys(page)).join()).not.toContain(id);
});
