import { addDays } from '@calebasse/core';
import { expect } from '@playwright/test';
import { getCollection } from '../../functions/src/storage/firebase';
import {
  createCook,
  createCookWithWeek,
  readItems,
  readSlots,
  WEEK_START,
} from '../support/backend';
import { stackConfig } from '../support/stack-config';
import { addManualItem, createShopper, openList } from './shopping-support';
import {
  getButton,
  getField,
  getItemRow,
  getText,
  listStoredKeys,
  openTab,
  selectDay,
  signIn,
  test,
  waitUntilOfflineReady,
} from './support';

const openListOffline = async (page) => {
  const cook = await createShopper();
  await openList(page, cook);
  await waitUntilOfflineReady(page);
  await page.context().setOffline(true);
  return cook;
};

const openWeekOffline = async (page) => {
  const cook = await createCookWithWeek();
  await signIn(page, cook);
  await waitUntilOfflineReady(page);
  await page.context().setOffline(true);
  return cook;
};

test('acceptance 10: an offline tick survives a restart and reaches the server', async ({
  page,
  context,
}) => {
  const cook = await openListOffline(page);
  await getItemRow(page, 'Onions').click();
  await page.reload();
  await expect(getItemRow(page, 'Onions')).toBeChecked();
  expect((await readItems(cook)).onion_piece.checked).toBe(false);

  await context.setOffline(false);
  await expect.poll(async () => (await readItems(cook)).onion_piece.checked).toBe(true);
});

test('a planned recipe that was never opened opens after a cold start offline', async ({
  page,
}) => {
  const cook = await openWeekOffline(page);
  await page.reload();
  await selectDay(page, 'Sunday');
  await getButton(page, /^Dinner,/).click({ position: { x: 40, y: 40 } });

  const { card } = (await readSlots(cook))['6_dinner'];
  await expect(page.getByRole('heading', { name: card.title.en, exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Method' })).toBeVisible();
});

test('search works after a cold start offline', async ({ page }) => {
  await openWeekOffline(page);
  await page.reload();
  await openTab(page, 'Explore');
  await getField(page, 'Dish, ingredient or country').fill('NDOLE');
  await expect(page.getByTestId('recipe-card').first()).toContainText(/ndol[eé]/i);
});

test('swapping offline says so', async ({ page }) => {
  await openWeekOffline(page);
  await getButton(page, /^Swap .* lunch/).click();
  await expect(page.getByRole('alert')).toHaveText("You're offline");
});

test('a heart tapped offline shows after a restart and reaches the server', async ({
  page,
  context,
}) => {
  const cook = await openWeekOffline(page);
  await getButton(page, /^Lunch,/).click({ position: { x: 40, y: 40 } });
  await getButton(page, 'Add to favourites').click();
  await page.goto('/favourites');
  await expect(page.getByTestId('recipe-card')).toHaveCount(1);

  await context.setOffline(false);
  const favourites = getCollection('favourites').where('user_id', '==', cook.userId);
  await expect.poll(async () => (await favourites.get()).size).toBe(1);
});

test('items cleared offline do not come back after reconnecting and rebuilding', async ({
  page,
  context,
}) => {
  await openListOffline(page);
  await getItemRow(page, 'Onions').click();
  await getItemRow(page, 'Long-grain rice').click();
  await getButton(page, 'Clear checked').click();
  await context.setOffline(false);
  await expect.poll(async () => (await listStoredKeys(page)).join()).not.toContain('/edits/');
  await getButton(page, 'Rebuild from menu').click();
  await expect(getText(page, 'The list is up to date')).toBeVisible();

  await expect(getItemRow(page, 'Onions')).toBeHidden();
  await expect(getItemRow(page, 'Long-grain rice')).toBeHidden();
});

test('an item added offline shows at once and reaches the server once', async ({
  page,
  context,
}) => {
  const cook = await openListOffline(page);
  await addManualItem(page, 'charcoal');
  await expect(getItemRow(page, 'Charcoal')).toBeVisible();

  await context.setOffline(false);
  const listManualNames = async () =>
    Object.values(await readItems(cook))
      .filter(({ manual }) => manual)
      .map(({ name }) => name.en);
  await expect.poll(listManualNames).toEqual(['charcoal']);
});

test('the list stays usable when every request hangs', async ({ page, context }) => {
  const cook = await createShopper();
  await openList(page, cook);
  await waitUntilOfflineReady(page);
  const heldRoutes = [];
  await context.route(
    (url) => url.port !== String(stackConfig.ports.web),
    (route) => heldRoutes.push(route),
  );
  await page.reload();
  await getItemRow(page, 'Onions').click({ timeout: 8000 });
  await expect(getItemRow(page, 'Onions')).toBeChecked();
  await expect(getText(page, /· offline$/)).toBeVisible();

  await context.unrouteAll();
  await Promise.allSettled(heldRoutes.map((route) => route.abort()));
  await expect
    .poll(async () => (await readItems(cook)).onion_piece.checked, { timeout: 60_000 })
    .toBe(true);
});

test('on Saturday, next week’s list opens offline without having been visited', async ({
  page,
  context,
}) => {
  const cook = await createCookWithWeek();
  await page.clock.setSystemTime(`${addDays(WEEK_START, -2)}T09:00:00Z`);
  await signIn(page, cook);
  await waitUntilOfflineReady(page);
  await context.setOffline(true);
  await page.reload();

  await getButton(page, 'Next week').click();
  await openTab(page, 'List');
  await expect(getText(page, /^0 of \d\d+ bought/)).toBeVisible();
});

test('offline with an expired token, a recipe opens and closes and a tick is sent later', async ({
  page,
  context,
}) => {
  const cook = await openListOffline(page);
  await page.clock.setSystemTime(Date.now() + 65 * 60_000);
  await openTab(page, 'Week');
  await getButton(page, /^Lunch,/).click({ position: { x: 40, y: 40 } });
  await expect(page.getByRole('heading', { name: 'Method' })).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'List');
  await getItemRow(page, 'Onions').click();

  await context.setOffline(false);
  await expect.poll(async () => (await readItems(cook)).onion_piece.checked).toBe(true);
});

test('next week’s list for two days is still there after a restart offline', async ({
  page,
  context,
}) => {
  const cook = await createCookWithWeek();
  await cook.call('generateMenu', { week_start: addDays(WEEK_START, 7) });
  await signIn(page, cook);
  await waitUntilOfflineReady(page);
  await getButton(page, 'Next week').click();
  await openTab(page, 'List');
  for (const name of ['Mon', 'Tue'])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await expect(page.getByTestId('item-row').first()).toBeVisible();
  await expect(getText(page, 'on this phone yet')).toBeHidden();
  const expectedProgress = await getText(page, /^0 of/).textContent();
  await context.setOffline(true);
  await page.reload();

  await expect(getText(page, expectedProgress)).toBeVisible();
  await expect(getButton(page, 'Change week')).toBeVisible();
});

test('the list is whole when the signal is lost right after the menu is created', async ({
  page,
  context,
}) => {
  await signIn(page, await createCook());
  await openTab(page, 'List');
  await getButton(page, "Create this week's menu").filter({ visible: true }).last().click();
  await (await page.waitForResponse(/generateMenu$/)).finished();
  await context.setOffline(true);

  await expect(getText(page, /^0 of \d\d+ bought/)).toBeVisible();
  await expect(getText(page, 'on this phone yet')).toBeHidden();
});
