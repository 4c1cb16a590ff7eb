import { expect } from '@playwright/test';
import { createCookWithWeek, readItems } from '../support/backend';
import { createShopper, openList } from './shopping-support';
import { getButton, getItemRow, getText, signIn, test, waitUntilOfflineReady } from './support';

for (const corruptValue of [
  '{"format_version":1,"val',
  '{"format_version":1,"value":{"queryKey":["slots"],"state":{"data":7}}}',
]) {
  test(`the list loads again when every stored value is ${corruptValue}`, async ({ page }) => {
    await openList(page, await createShopper());
    await waitUntilOfflineReady(page);
    await page.evaluate((value) => {
      for (const key of Object.keys(localStorage).filter((name) => /accounts|catalogue/.test(name)))
        localStorage.setItem(key, value);
    }, corruptValue);
    await page.reload();
    await expect(getItemRow(page, 'Onions')).toBeVisible();
  });
}

test('with storage full, an offline tick gives a warning and still reaches the server', async ({
  page,
  context,
}) => {
  const cook = await createShopper();
  await openList(page, cook);
  await context.setOffline(true);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await getItemRow(page, 'Onions').click();
  await expect(getText(page, 'storage is full')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(async () => (await readItems(cook)).onion_piece.checked).toBe(true);
});

test('a server error shows a message and leaves the week on screen', async ({ page, context }) => {
  await signIn(page, await createCookWithWeek());
  await context.route(/swapSlot$/, (route) =>
    route.fulfill({ status: 500, json: { error: { status: 'INTERNAL' } } }),
  );
  await getButton(page, /^Swap .* lunch/).click();
  await expect(page.getByRole('alert')).toContainText('That didn’t work');
  await expect(page.getByTestId('dish-title')).toHaveCount(3);
});

test('the space key ticks a focused row', async ({ page }) => {
  await openList(page, await createShopper());
  await getItemRow(page, 'Onions').press('Space');
  await expect(getItemRow(page, 'Onions')).toBeChecked();
});

test('Escape closes a sheet and returns the focus to its button', async ({ page }) => {
  await signIn(page, await createCookWithWeek());
  await getButton(page, 'Regenerate week').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Regenerate week')).toBeFocused();
});
