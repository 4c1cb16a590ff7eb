import { convertQuantity, roundQuantity } from '@calebasse/core';
import { expect } from '@playwright/test';
import { readRecipes } from '../../functions/src/storage/recipes';
import { createCookWithWeek, planRecipe, readItems, readRecipeIds } from '../support/backend';
import { dictionary } from '../support/fixtures';
import { storeRecipe } from '../support/recipes';
import { addManualItem, createShopper, openList } from './shopping-support';
import { getButton, getItemRow, getText, test } from './support';

test('acceptance 4: onions from several recipes make one summed line under produce', async ({
  page,
}) => {
  const cook = await createCookWithWeek();
  await planRecipe(cook, 'sn-poulet-yassa', 0, 'lunch');
  await planRecipe(cook, 'sn-mafe', 0, 'dinner');
  let expectedCount = 0;
  for (const { recipe } of (await readRecipes(await readRecipeIds(cook))).values()) {
    for (const { quantity, unit } of recipe.ingredients.filter(({ key }) => key === 'onion')) {
      const pieceCount = convertQuantity(
        dictionary.ingredientsByKey.get('onion'),
        quantity,
        unit,
        'piece',
      );
      expectedCount += (pieceCount * 4) / recipe.base_servings;
    }
  }
  await openList(page, cook);

  await expect(getItemRow(page, 'Onions')).toHaveCount(1);
  const produce = page.getByRole('group', { name: 'Produce' });
  await expect(getItemRow(produce, 'Onions')).toHaveAccessibleName(
    new RegExp(`^Onions ${roundQuantity(expectedCount)}( buy|$)`),
  );
});

test('acceptance 5: a rebuild keeps ticks and manual items', async ({ page }) => {
  await openList(page, await createShopper());
  await getItemRow(page, 'Onions').click();
  await addManualItem(page, 'charcoal');
  await getButton(page, 'Rebuild from menu').click();
  await expect(getText(page, 'The list is up to date')).toBeVisible();

  await expect(getItemRow(page, 'Onions')).toBeChecked();
  await expect(getItemRow(page, 'Charcoal')).toBeVisible();
});

test('a ticked item sinks to the bottom of its group', async ({ page }) => {
  await openList(page, await createShopper());
  await getItemRow(page, 'Onions').click();
  await expect(
    page.getByRole('group', { name: 'Produce' }).getByRole('checkbox').last(),
  ).toContainText('Onions');
});

test('a cleared item whose amount grows comes back ticked, with the amount still to buy', async ({
  page,
}) => {
  const cook = await createShopper();
  await openList(page, cook);
  await getItemRow(page, 'Onions').click();
  await getButton(page, 'Clear checked').click();
  await expect(getItemRow(page, 'Onions')).toBeHidden();
  await planRecipe(
    cook,
    (await storeRecipe({ ingredients: ['500 g rice', '5 onion'] })).id,
    0,
    'lunch',
  );

  await expect(getText(page, '3 more to buy')).toBeVisible();
  await expect(getItemRow(page, 'Onions')).toBeChecked();
});

test('two phones on one account see each other’s ticks', async ({ page, browser }) => {
  const cook = await createShopper();
  const otherPage = await browser.newPage();
  await Promise.all([openList(page, cook), openList(otherPage, cook)]);
  await getItemRow(page, 'Onions').click();
  await getItemRow(otherPage, 'Long-grain rice').click();

  await expect(getItemRow(page, 'Long-grain rice')).toBeChecked();
  await expect(getItemRow(otherPage, 'Onions')).toBeChecked();
  await otherPage.close();
});

test('six fast ticks stay ticked while the server is slow', async ({ page }) => {
  const cook = await createShopper();
  await openList(page, cook);
  await page
    .context()
    .route(/:commit/, (route) => setTimeout(() => route.continue().catch(() => {}), 3000));
  for (let tickCount = 0; tickCount < 6; tickCount += 1) {
    await page.getByRole('group').getByRole('checkbox', { checked: false }).first().click();
  }

  const shownCounts = new Set();
  const countServerTicks = async () => {
    shownCounts.add(await page.getByRole('group').getByRole('checkbox', { checked: true }).count());
    return Object.values(await readItems(cook)).filter(({ checked }) => checked).length;
  };
  await expect.poll(countServerTicks, { intervals: [100] }).toBe(6);
  expect([...shownCounts]).toEqual([6]);
});
