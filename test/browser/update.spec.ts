import { PLAN_FORMAT_VERSION } from '@calebasse/core';
import { expect } from '@playwright/test';
import { getCollection } from '../../functions/src/storage/firebase';
import { createCookWithWeek } from '../support/backend';
import { getText, signIn, test } from './support';

const UPDATE_TITLE = 'Please update Calebasse';

test('a plan in a later format asks for an update', async ({ page }) => {
  const cook = await createCookWithWeek();
  await signIn(page, cook);
  await getCollection('plans')
    .doc(cook.planId)
    .update({ format_version: PLAN_FORMAT_VERSION + 1 });
  await expect(getText(page, UPDATE_TITLE)).toBeVisible();
});

test('stored settings in a later format are left as they are', async ({ page }) => {
  const key = 'calebasse/device/settings';
  const text = '{"format_version":99,"value":{"theme":"sepia"}}';
  await page.addInitScript((entry) => localStorage.setItem(...entry), [key, text]);
  await page.goto('/');
  await expect(getText(page, UPDATE_TITLE)).toBeVisible();
  expect(await page.evaluate((name) => localStorage.getItem(name), key)).toBe(text);
});
