import { expect } from '@playwright/test';
import { getCollection } from '../../functions/src/storage/firebase';
import { readCountryPrices, writeCountryPrices } from '../../functions/src/storage/prices';
import { createCookWithWeek, planRecipe, readCollection } from '../support/backend';
import { openList } from './shopping-support';
import { getButton, getField, getText, regenerateWeek, selectDay, signIn, test } from './support';

const createShopper = async (profileFields = {}) => {
  const cook = await createCookWithWeek({ shopping_country: 'SN', ...profileFields });
  await planRecipe(cook, 'sn-thieboudienne', 0, 'lunch');
  return cook;
};

const payForOnions = async (page, text) => {
  await getButton(page, 'Details: Onions').click();
  await page.getByRole('dialog').getByText('1 kg', { exact: true }).click();
  await getField(page, 'Price paid for 1 kg').fill(text);
  await page.keyboard.press('Enter');
};

test('a cook who has not said where she shops sees no prices', async ({ page }) => {
  await openList(page, await createShopper({ shopping_country: null }));
  await expect(page.getByText('≈')).toHaveCount(0);
});

test('a price that is noted offline is used at once and sent later', async ({ page }) => {
  const cook = await createShopper();
  await openList(page, cook);
  const estimate = await page.getByTestId('list-cost').innerText();
  await page.context().setOffline(true);
  await payForOnions(page, '1.500 F');
  await expect(page.getByTestId('list-cost')).not.toHaveText(estimate);
  await page.context().setOffline(false);
  await expect
    .poll(async () => Object.values(await readCollection(`households/${cook.userId}/entries`)))
    .toMatchObject([{ content: { key: 'onion', per_kilogram: 1500 } }]);
});

test('an absurd price is questioned', async ({ page }) => {
  await openList(page, await createShopper());
  await expect(page.getByTestId('list-cost')).toBeVisible();
  await payForOnions(page, '60 000');
  await expect(getButton(page, /^Yes, 60,000.F$/)).toBeVisible();
});

test('a daily budget is stored for the week', async ({ page }) => {
  const cook = await createShopper();
  await signIn(page, cook);
  await page.goto('/budget');
  await getText(page, /^A day$/).click();
  await getField(page, 'The most to spend').fill('4 000');
  await page.keyboard.press('Enter');
  await expect(getText(page, /Budget: 4,000.F a day/)).toBeVisible();
  expect((await getCollection('profiles').doc(cook.userId).get()).get('weekly_budget')).toBe(
    28_000,
  );
});

test('a budget that cannot be met says by how much', async ({ page }) => {
  await signIn(page, await createShopper({ weekly_budget: 3000 }));
  await regenerateWeek(page);
  await expect(getText(page, /^≈.[\d,]+.F over the budget/)).toBeVisible();
});

test('a stand-in takes one tap, and reaches the recipe', async ({ page }) => {
  await signIn(page, await createShopper());
  await selectDay(page, 'Monday');
  await getButton(page, 'Options for Monday lunch').click();
  await getButton(page, 'Cheaper…').click();
  await getButton(page, /instead of/)
    .first()
    .click();
  await getButton(page, /^Lunch, .*instead of/).click();
  await expect(page.getByRole('listitem').filter({ hasText: 'instead of' })).toBeVisible();
});

test('an operator’s new prices reach an open app', async ({ page }) => {
  await openList(page, await createShopper({ shopping_country: 'TG' }));
  const estimate = await page.getByTestId('list-cost').innerText();
  const update = {
    source: 'estimate',
    month: '2027-02',
    prices: { onion: 10_000 + (Date.now() % 90_000) },
  };
  await writeCountryPrices('TG', [...(await readCountryPrices('TG')), update]);
  await expect(page.getByTestId('list-cost')).not.toHaveText(estimate);
});
