import path from 'node:path';
import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { SAMPLE_PASSWORD } from '../../dev/sample-accounts';
import { getMessages } from '../../mobile/lib/i18n/messages';
import { stackConfig } from '../support/stack-config';

/** Fails any test during which the page throws. */
export const test = baseTest.extend({
  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },
});

export const createTranslator = (locale: 'fr' | 'en') => {
  const instance = createInstance();
  instance.init({
    lng: locale,
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: { [locale]: { translation: getMessages(locale) } },
  });
  return instance.t;
};

export const getButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const getField = (scope: Page | Locator, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const getText = (scope: Page | Locator, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true });
export const getItemRow = (page: Page, name: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${name}( (\\d|with|Off)|$)`) });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();
export const selectDay = (scope: Page | Locator, dayName: string) =>
  scope.getByRole('tab', { name: dayName }).click();

export const submitSignIn = async (page: Page, email: string, password = SAMPLE_PASSWORD) => {
  await page.goto('/welcome/sign-in');
  await page.locator('input[autocomplete=email]').fill(email);
  await page.locator('input[type=password]').fill(password);
  await page.keyboard.press('Enter');
};

export const signIn = async (page: Page, { email }: { email: string }) => {
  await submitSignIn(page, email);
  await expect(page.getByRole('navigation')).toBeVisible();
};

export const listStoredKeys = (page: Page) => page.evaluate(() => Object.keys(localStorage));

/** Waits until the app shell, the index and the week's recipes are on the device. */
export const waitUntilOfflineReady = async (page: Page, recipeCount = 21) => {
  await page.evaluate(() => navigator.serviceWorker.ready);
  const countKeys = async (fragment: string) =>
    (await listStoredKeys(page)).filter((key) => key.includes(fragment)).length;
  await expect.poll(() => countKeys('["recipe"')).toBeGreaterThanOrEqual(recipeCount);
  await expect.poll(() => countKeys('calebasse/catalogue/')).toBe(18);
  await expect.poll(() => countKeys('["purchases"')).toBeGreaterThan(0);
};

export const regenerateWeek = async (page: Page) => {
  await getButton(page, 'Regenerate week').click();
  await getButton(page.getByRole('dialog'), 'Regenerate').click();
  await expect(page.getByRole('dialog')).toBeHidden();
};

export const getScreenshotPath = (group: string, name: string) =>
  path.join(stackConfig.directory, 'screenshots', group, `${name}.png`);
