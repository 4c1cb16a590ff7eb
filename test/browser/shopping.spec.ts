import { addDays, convertQuantity, roundQuantity } from '@calebasse/core';
import { expect } from '@playwright/test';
import { getCollection } from '../../functions/src/storage/firebase';
import { readRecipes } from '../../functions/src/storage/recipes';
import {
  createCookWithWeek,
  planRecipe,
  readItems,
  readRecipeIds,
  WEEK_START,
} from '../support/backend';
import { dictionary } from '../support/fixtures';
import { storeRecipe } from '../support/recipes';
import { addManualItem, createShopper, openList } from './shopping-support';
import { getButton, getItemRow, getText, test } from './support';

/** In the order in which they are drawn, which for recycled cells is not the DOM's. */
const readProduceRows = async (page) => {
  const texts = await page
    .getByTestId('item-row')
    .or(page.getByTestId('item-list').getByRole('heading'))
    .evaluateAll((cells) =>
      cells
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((cell) => (cell.role === 'heading' ? '#' : '') + cell.textContent.replace(/^\W+/, '')),
    );
  const rows = texts.slice(texts.indexOf('#Produce') + 1);
  return rows.slice(
    0,
    rows.findIndex((text) => text.startsWith('#')),
  );
};

test('acceptance 4: onions from several recipes make one summed line under produce', async ({
  page,
}) => {
  const cook = await createCookWithWeek();
  await planRecipe(cook, 'sn-poulet-yassa', 0, 'lunch');
  await planRecipe(cook, 'sn-mafe', 0, 'dinner');
  let expectedCount = 0;
  const recipeIds = await readRecipeIds(cook);
  const records = await readRecipes(recipeIds);
  // By meal, because the drawn week may already hold one of the two dishes.
  for (const { recipe } of recipeIds.map((id) => records.get(id))) {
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
  await expect(getItemRow(page, 'Onions')).toHaveAccessibleName(
    new RegExp(` ${roundQuantity(expectedCount)}( needed)?$`),
  );
  expect(await readProduceRows(page)).toContainEqual(expect.stringMatching(/^Onions/));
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
  await expect.poll(async () => (await readProduceRows(page)).at(-1)).toContain('Onions');
});

test('a cleared item whose amount grows comes back, and a tap buys the rest', async ({ page }) => {
  const cook = await createShopper();
  await openList(page, cook);
  await getItemRow(page, 'Onions').click();
  await getButton(page, 'Clear checked').click();
  await expect(getItemRow(page, 'Onions')).toBeHidden();
  await planRecipe(
    cook,
    (await storeRecipe({ ingredients: ['500 g rice', '12 onion'] })).id,
    0,
    'lunch',
  );

  await expect(getItemRow(page, 'Onions')).toContainText('more');
  await getItemRow(page, 'Onions').click();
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
  let releaseCommits = () => {};
  const release = new Promise((resolve) => {
    releaseCommits = resolve;
  });
  await page
    .context()
    .route(/:commit/, (route) => release.then(() => route.continue()).catch(() => {}));
  for (let tickCount = 0; tickCount < 6; tickCount += 1) {
    await page.locator('[data-testid=item-row][aria-checked=false]').first().click();
    await expect(page.locator('[data-testid=item-row][aria-checked=true]')).toHaveCount(
      tickCount + 1,
    );
  }

  releaseCommits();
  const shownCounts = new Set();
  const countServerTicks = async () => {
    shownCounts.add(await page.locator('[data-testid=item-row][aria-checked=true]').count());
    return Object.values(await readItems(cook)).filter(({ checked }) => checked).length;
  };
  await expect.poll(countServerTicks, { intervals: [100] }).toBe(6);
  expect([...shownCounts]).toEqual([6]);
});

test('a double tap changes one item', async ({ page }) => {
  await openList(page, await createShopper());
  const firstRow = page.getByTestId('item-row').first();
  // In one task: on a busy machine, `dblclick` can leave more than a double tap's gap.
  await firstRow.evaluate((row: HTMLElement) => {
    row.click();
    row.click();
  });
  await expect(getText(page, /^1 of \d+ bought/)).toBeVisible();
});

test('a cleared row can be brought back', async ({ page }) => {
  await openList(page, await createShopper());
  await getItemRow(page, 'Onions').click();
  await getButton(page, 'Clear checked').click();
  await page.reload();
  await getButton(page, 'Already bought (1)').click();
  await getItemRow(page, 'Onions').click();
  await expect.poll(() => readProduceRows(page)).toContainEqual(expect.stringMatching(/^Onions/));
});

test('a typed item is still to buy next week, which has no menu', async ({ page }) => {
  await openList(page, await createShopper());
  await addManualItem(page, 'charcoal');
  await page.clock.setSystemTime(`${addDays(WEEK_START, 7)}T09:00:00Z`);
  await page.reload();
  await expect(getItemRow(page, 'Charcoal')).not.toBeChecked();
  await expect(getButton(page, 'Add an item')).toBeVisible();
});

test('a row whose food breaks the diet is marked', async ({ page }) => {
  const cook = await createShopper();
  await getCollection('profiles')
    .doc(cook.userId)
    .update({ disliked: ['onion'] });
  await openList(page, cook);
  await expect(getItemRow(page, 'Onions')).toContainText('Off the household’s diet');
});
