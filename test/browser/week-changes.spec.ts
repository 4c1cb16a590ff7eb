import { addDays, getPlanId } from '@calebasse/core';
import { expect } from '@playwright/test';
import {
  createCook,
  createCookWithWeek,
  planRecipe,
  readItems,
  readSlots,
  WEEK_START,
} from '../support/backend';
import { storeRecipe } from '../support/recipes';
import { getButton, getText, openTab, selectDay, signIn, test } from './support';

const SOAKED_RECIPE = {
  advance: { hours: 8, fr: 'Faites tremper le riz.', en: 'Soak the rice overnight.' },
};

const openMondayLunchOptions = async (page) => {
  const cook = await createCookWithWeek();
  await signIn(page, cook);
  await selectDay(page, 'Monday');
  await getButton(page, 'Options for Monday lunch').click();
  return cook;
};

test('a slot can be emptied', async ({ page }) => {
  await openMondayLunchOptions(page);
  await getButton(page, 'Empty this meal').click();
  await expect(page.getByTestId('slot-0_lunch')).toContainText('No dish');
});

test('a moved dish trades places with the other slot’s', async ({ page }) => {
  const cook = await openMondayLunchOptions(page);
  const previousSlots = await readSlots(cook);
  await getButton(page, 'Move…').click();
  await selectDay(page.getByRole('dialog'), 'Friday');
  await getButton(page.getByRole('dialog'), /^Dinner/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await readSlots(cook)).toMatchObject({
    '0_lunch': { recipe_id: previousSlots['4_dinner'].recipe_id },
    '4_dinner': { recipe_id: previousSlots['0_lunch'].recipe_id },
  });
});

test('next week can be planned and shopped for', async ({ page }) => {
  const cook = await createCook();
  await signIn(page, cook);
  await getButton(page, 'Next week').click();
  await getButton(page, "Create next week's menu").click();
  await expect(page.getByTestId('dish-title')).toHaveCount(3);
  await openTab(page, 'List');
  await page.getByTestId('item-row').first().click();

  const planId = getPlanId(cook.userId, addDays(WEEK_START, 7));
  await expect
    .poll(
      async () =>
        Object.values(await readItems({ planId })).filter(({ checked }) => checked).length,
    )
    .toBe(1);
});

test('a past week can be read but not changed', async ({ page }) => {
  const cook = await createCook();
  await cook.call('generateMenu', { week_start: addDays(WEEK_START, -7) });
  await signIn(page, cook);
  await getButton(page, 'Previous week').click();
  await expect(page.getByTestId('dish-title')).toHaveCount(3);
  await expect(getButton(page, /^(Swap|Regenerate)/)).toHaveCount(0);
});

test('the day before a dish that soaks says so', async ({ page }) => {
  const cook = await createCookWithWeek();
  await planRecipe(cook, (await storeRecipe(SOAKED_RECIPE)).id, 2, 'lunch');
  await signIn(page, cook);
  await selectDay(page, 'Tuesday');
  await expect(page.getByRole('status').filter({ hasText: 'Wednesday lunch' })).toContainText(
    'Soak the rice overnight.',
  );
});

test('Sunday reminds of next Monday’s soaking', async ({ page }) => {
  const cook = await createCookWithWeek();
  const { plan_id } = await cook.call('generateMenu', { week_start: addDays(WEEK_START, 7) });
  await planRecipe({ ...cook, planId: plan_id }, (await storeRecipe(SOAKED_RECIPE)).id, 0, 'lunch');
  await signIn(page, cook);
  await selectDay(page, 'Sunday');
  await expect(getText(page, 'Prepare ahead for Monday lunch: Onion rice')).toBeVisible();
});
