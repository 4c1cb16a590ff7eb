import { expect, type Page } from '@playwright/test';
import { type Cook, createCookWithWeek, planRecipe } from '../support/backend';
import { storeRecipe } from '../support/recipes';
import { getButton, getField, getItemRow, openTab, signIn } from './support';

/** A cook whose Monday lunch needs 2 onions and 500 g of rice. */
export const createShopper = async () => {
  const cook = await createCookWithWeek();
  await planRecipe(cook, (await storeRecipe()).id, 0, 'lunch');
  return cook;
};

/** The list mounts only the rows in view, so a test that reads any row needs a window this tall. */
export const showAllRows = (page: Page) => page.setViewportSize({ width: 360, height: 7500 });

export const openList = async (page: Page, cook: Cook) => {
  await showAllRows(page);
  await signIn(page, cook);
  await openTab(page, 'List');
  await expect(getItemRow(page, 'Onions')).toBeVisible();
};

export const addManualItem = async (page: Page, name: string) => {
  await getButton(page, 'Add an item').click();
  await getField(page, 'Item').fill(name);
  await page.keyboard.press('Enter');
  await getButton(page, 'Close').click();
};
