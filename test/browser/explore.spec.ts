import { expect } from '@playwright/test';
import { getCollection } from '../../functions/src/storage/firebase';
import { createCook } from '../support/backend';
import { createFamilyDraft } from '../support/household';
import { getButton, getField, getText, openTab, signIn, test } from './support';

test('acceptance 7: a hearted recipe is listed in Favourites', async ({ page }) => {
  await signIn(page, await createCook());
  await openTab(page, 'Favourites');
  await expect(getText(page, 'Tap the heart on any recipe')).toBeVisible();
  await getButton(page, 'Explore recipes').click();
  await getButton(page, /^Senegal/).click();
  await getButton(page, /^Thi.boudienne Senegal/).click();
  await getButton(page, 'Add to favourites').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Favourites');

  await expect(getButton(page, /^Thi.boudienne/)).toHaveCount(1);
  await expect(getText(page, 'Tap the heart on any recipe')).toBeHidden();
});

test('a search with no result offers to clear the filters', async ({ page }) => {
  await signIn(page, await createCook());
  await openTab(page, 'Explore');
  await page.getByRole('checkbox', { name: 'Vegetarian' }).click();
  await getField(page, 'Dish, ingredient or country').fill('kedjenou chicken');
  await expect(getText(page, 'No recipes match')).toBeVisible();
  await getButton(page, 'Clear filters').click();
  await expect(getButton(page, /^Senegal/)).toBeVisible();
});

test('clearing the filters keeps the profile’s diet', async ({ page }) => {
  await signIn(page, await createCook({ diet_flags: ['no_pork'] }));
  await openTab(page, 'Explore');
  await getField(page, 'Dish, ingredient or country').fill('xylophone');
  await getButton(page, 'Clear filters').click();
  await expect(page.getByRole('checkbox', { name: 'No pork' })).toBeChecked();
});

for (const path of ['/explore', '/choose-dish?day=3&meal=dinner']) {
  test(`${path} finds a family recipe despite a typo`, async ({ page }) => {
    const cook = await createCook();
    const draft = { ...createFamilyDraft(), title: { fr: '', en: 'Grandma’s stew' } };
    await cook.call('saveFamilyRecipe', { draft });
    await signIn(page, cook);
    await page.goto(path);
    await getField(page, 'Dish, ingredient or country').fill('granmda');
    await expect(getButton(page, /^Grandma’s stew/)).toBeVisible();
  });
}

test('a viewed recipe appears under Popular', async ({ page }) => {
  const cook = await createCook();
  await signIn(page, cook);
  await page.goto('/recipe/ci-garba');
  await expect
    .poll(async () => (await getCollection('views').where('user_id', '==', cook.userId).get()).size)
    .toBe(1);
  await getCollection('popularity').doc('ranking').set({ refreshed_at: 0 }, { merge: true });
  await page.goto('/explore');
  await openTab(page, 'Popular');
  await page.setViewportSize({ width: 1280, height: 4000 });
  await expect(getButton(page, /^Garba/)).toBeVisible();
});
