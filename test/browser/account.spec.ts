import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { SAMPLE_PASSWORD } from '../../dev/sample-accounts';
import { findUserById } from '../../functions/src/storage/auth-users';
import { getAuthAdmin } from '../../functions/src/storage/firebase';
import { writeTombstone } from '../../functions/src/storage/tombstones';
import {
  createCook,
  createCookWithWeek,
  createEmail,
  readSlots,
  signInWithPassword,
  waitUntilNextSecond,
} from '../support/backend';
import { readLatestMail } from '../support/inbox';
import {
  getButton,
  getField,
  getText,
  listStoredKeys,
  signIn,
  submitSignIn,
  test,
  waitUntilOfflineReady,
} from './support';

const ONBOARDING_TITLE = 'How many are you at the table?';

const requestLink = async (page, email) => {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'E-mail me a sign-in link').click();
  await getButton(page, 'Send the link').click();
  await expect(getText(page, 'Check your inbox')).toBeVisible();
  return (await readLatestMail(email)).link;
};

test('acceptance 12: after deletion the same address starts again at onboarding', async ({
  page,
}) => {
  const cook = await createCookWithWeek();
  await signIn(page, cook);
  await waitUntilOfflineReady(page);
  await getButton(page, 'Profile').click();
  await getButton(page, 'Delete my account and data').click();
  await expect(getButton(page, 'Delete for good')).toBeDisabled();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Create an account')).toBeVisible();
  expect(await readSlots(cook)).toEqual({});
  await expect.poll(() => listStoredKeys(page)).toEqual(['calebasse/device/settings']);
  await page.goto(await requestLink(page, cook.email));
  await expect(getText(page, ONBOARDING_TITLE)).toBeVisible();
});

test('an interrupted deletion resumes at the next sign-in', async ({ page }) => {
  const cook = await createCookWithWeek();
  await writeTombstone(cook.userId, { deleted: true });
  await submitSignIn(page, cook.email);
  await expect.poll(() => findUserById(cook.userId)).toBeNull();
  await expect(getButton(page, 'Create an account')).toBeVisible();
});

test('a sign-in link still works after a mail scanner has opened it', async ({ page, browser }) => {
  const link = await requestLink(page, createEmail());
  await fetch(link, { method: 'HEAD' });
  const scannerPage = await browser.newPage();
  await scannerPage.goto(link);
  await expect(getText(scannerPage, 'Confirm the address')).toBeVisible();
  await scannerPage.close();

  await page.goto(link);
  await expect(getText(page, ONBOARDING_TITLE)).toBeVisible();
});

test('a cook whose unverified password was replaced by a link can choose a new one', async ({
  page,
}) => {
  const cook = await createCook();
  await getAuthAdmin().updateUser(cook.userId, { emailVerified: false });
  await page.goto(await requestLink(page, cook.email));
  await getButton(page, 'I don’t know this password').click();
  await getButton(page, 'Continue').click();
  await getField(page.getByRole('dialog'), 'Password').fill('another password');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Password saved')).toBeVisible();
  await expect(signInWithPassword(cook.email, 'another password')).resolves.toBeTruthy();
});

test('an invalid link shows an inline message', async ({ page }) => {
  await page.goto('/sign-in-link#expired');
  await getField(page, 'E-mail address').fill(createEmail());
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('This link has expired');
});

test('a wrong password shows an inline message and keeps the input', async ({ page }) => {
  const { email } = await createCook();
  await submitSignIn(page, email, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');
  await expect(getField(page, 'E-mail address')).toHaveValue(email);
});

test('a password reset does not reveal that an address is unknown', async ({ page }) => {
  await page.goto('/welcome/sign-in');
  await getField(page, 'E-mail address').fill(createEmail());
  await getButton(page, 'Forgotten your password?').click();
  await getButton(page, 'Send the link').click();
  await expect(getText(page, 'Check your inbox')).toBeVisible();
});

test('the next user of the phone sees nothing of the last', async ({ page }) => {
  const [firstCook, secondCook] = [await createCookWithWeek(), await createCook()];
  await signIn(page, firstCook);
  await waitUntilOfflineReady(page);
  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign in').click();
  await getField(page, 'E-mail address').fill(secondCook.email);
  await getField(page, 'Password').fill(SAMPLE_PASSWORD);
  await page.keyboard.press('Enter');

  await expect(getButton(page, "Create this week's menu")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(firstCook.userId);
});

test('"Download my data" gives one JSON file', async ({ page }) => {
  const cook = await createCookWithWeek();
  await signIn(page, cook);
  await getButton(page, 'Profile').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Download my data').click();
  const data = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(data.account.email).toBe(cook.email);
  expect(data.plans[0].slots).toHaveLength(21);
});

test('the chosen language is kept after a restart', async ({ page }) => {
  await signIn(page, await createCook());
  await getButton(page, 'Profile').click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Cette semaine' })).toBeVisible();
});

test('proving the password after a link keeps it', async ({ page }) => {
  const cook = await createCook();
  await getAuthAdmin().updateUser(cook.userId, { emailVerified: false });
  await page.goto(await requestLink(page, cook.email));
  await getField(page, 'Password').fill(SAMPLE_PASSWORD);
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('navigation')).toBeVisible();
  expect((await findUserById(cook.userId)).emailVerified).toBe(true);
  expect(await cook.call('getSession')).toMatchObject({ status: 'active' });
});

test('sign-up sends a link that confirms the address', async ({ page }) => {
  const email = createEmail();
  await page.goto('/welcome/sign-up');
  await getField(page, 'E-mail address').fill(email);
  await getField(page, 'Password').fill('a long password');
  await getButton(page, 'Create my account').click();
  await expect(getText(page, ONBOARDING_TITLE)).toBeVisible();
  await page.goto((await readLatestMail(email)).link);
  await expect(getText(page, 'Your address is confirmed')).toBeVisible();
});

test('a link for another address says who is signed in', async ({ page }) => {
  const [link, cook] = [await requestLink(page, createEmail()), await createCook()];
  await signIn(page, cook);
  await page.goto(link);
  await expect(getText(page, `This phone is signed in as ${cook.email}`)).toBeVisible();
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('Back from an expired link opens Welcome', async ({ page }) => {
  await page.goto('/sign-in-link#expired');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Create an account')).toBeVisible();
});

test('after a password reset, a swap signs the other phone out', async ({ page }) => {
  const cook = await createCookWithWeek();
  await signIn(page, cook);
  await waitUntilOfflineReady(page);
  await waitUntilNextSecond();
  await getAuthAdmin().updateUser(cook.userId, { password: 'another password' });
  await getButton(page, /^Swap .* lunch/).click();
  await expect(getButton(page, 'Create an account')).toBeVisible();
});

test('another user’s unsent edits stay on the phone', async ({ page }) => {
  const key = 'calebasse/accounts/other/edits/note/sn-mafe';
  await page.goto('/');
  await page.evaluate((name) => localStorage.setItem(name, '{}'), key);
  await signIn(page, await createCook());
  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Create an account')).toBeVisible();
  expect(await listStoredKeys(page)).toContain(key);
});
