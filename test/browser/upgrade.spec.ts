import { expect } from '@playwright/test';
import { planRecipe, readItems } from '../support/backend';
import { restoreFormat1 } from '../support/format-1';
import { openList } from './shopping-support';
import { getButton, getItemRow, listStoredKeys, test } from './support';

const expectSyncedList = async (page) => {
  await expect(getItemRow(page, 'Lemons')).toBeChecked();
  await expect(getItemRow(page, 'Onions')).toHaveAttribute('aria-checked', 'mixed');
  await expect(getItemRow(page, 'Charcoal')).not.toBeChecked();
  await expect(getItemRow(page, 'Soap')).not.toBeChecked();
  await expect(getButton(page, 'Already bought (1)')).toBeVisible();
  await expect(getButton(page, 'Always at home (1)')).toBeVisible();
};

/** Signs in without reaching the list's documents, then puts format 1's values on the phone. */
const openUpgradedPhoneOffline = async (page, { owner, phoneValues }) => {
  await page.context().route(/rebuildList$/, (route) => route.abort());
  await openList(page, owner);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.context().unrouteAll();
  await page.evaluate((values) => {
    for (const key of Object.keys(localStorage))
      if (key.includes('/accounts/')) localStorage.removeItem(key);
    for (const [key, value] of values) localStorage.setItem(key, value);
  }, phoneValues);
  await page.reload();
};

test('a new phone shows the whole list that format 1 stored in Firestore', async ({ page }) => {
  await openList(page, (await restoreFormat1()).member);
  await expectSyncedList(page);
});

test('an upgraded phone shows its whole list and its queued edits with no connection', async ({
  page,
}) => {
  await openUpgradedPhoneOffline(page, await restoreFormat1());
  await expectSyncedList(page);
  await expect(getItemRow(page, 'Garlic')).toBeChecked();
  await expect(getItemRow(page, 'Gas')).toBeVisible();
});

test('edits queued in format 1 reach the household’s other phone', async ({ page, browser }) => {
  const household = await restoreFormat1();
  await openUpgradedPhoneOffline(page, household);
  await expect(getItemRow(page, 'Gas')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await listStoredKeys(page)).join()).not.toContain('/edits/');

  const memberPage = await browser.newPage();
  await openList(memberPage, household.member);
  await expect(getItemRow(memberPage, 'Garlic')).toBeChecked();
  await expect(getItemRow(memberPage, 'Gas')).toBeVisible();
  await memberPage.close();
});

test('a tick that format 1 kept for a removed item comes back with it', async () => {
  const { owner } = await restoreFormat1();
  await owner.call('rebuildList', { plan_id: owner.planId });
  await planRecipe(owner, 'sn-mafe-kandia', 2, 'lunch');
  await owner.call('rebuildList', { plan_id: owner.planId });
  expect(Object.values(await readItems(owner)).find(({ key }) => key === 'okra').checked).toBe(
    true,
  );
});
