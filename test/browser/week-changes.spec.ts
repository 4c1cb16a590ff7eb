import { addDays, getPlanId } from '@calebasse/core';
import { expect } from '@playwright/test';
import { getCollection } from '../../functions/src/storage/firebase';
import {
  createCook,
  createCookWithWeek,
  planRecipe,
  readItems,
  readSlots,
  WEEK_START,
} from '../support/backend';
import { createHousehold } from '../support/household';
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

test('a locked dish is emptied only after a question', async ({ page }) => {
  await signIn(page, await createCookWithWeek());
  await selectDay(page, 'Monday');
  await getButton(page, 'Lock Monday lunch').click();
  await getButton(page, 'Options for Monday lunch').click();
  await getButton(page, 'Empty this meal').click();
  await expect(getText(page, 'Monday lunch is locked')).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(page.getByTestId('slot-0_lunch')).toContainText('No dish');
});

test('a larger household is offered the same dishes for its new size', async ({ page }) => {
  const cook = await createCookWithWeek({ household_size: 5 });
  await getCollection('profiles').doc(cook.userId).update({ household_size: 10 });
  await signIn(page, cook);
  await getButton(page, 'Keep the dishes, for 10').click();
  await expect(getText(page, /^10 people/)).toBeVisible();
});

test('a recipe scaled to six is planned for six, in another week', async ({ page }) => {
  const cook = await createCookWithWeek();
  const { plan_id } = await cook.call('generateMenu', { week_start: addDays(WEEK_START, 7) });
  const { id } = await storeRecipe();
  await signIn(page, cook);
  await page.goto(`/recipe/${id}`);
  await getButton(page, 'One more person').click({ clickCount: 2, delay: 50 });
  await getButton(page, 'Add to this week…').click();
  await getButton(page.getByRole('dialog'), 'Next week').click();
  await getButton(page, /^Dinner/).click();
  await expect
    .poll(async () => (await readSlots({ planId: plan_id }))['0_dinner'])
    .toMatchObject({ recipe_id: id, servings: 6 });
});

test('the whole week can be sent as text', async ({ page }) => {
  const cook = await createCookWithWeek();
  await planRecipe(cook, (await storeRecipe()).id, 2, 'lunch');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, cook);
  await getButton(page, 'Whole week').click();
  await getButton(page, 'Send the menu').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Wednesday \d+\n• Breakfast: .+\n• Lunch: Onion rice/);
});

test('regenerating from today leaves the earlier days', async ({ page }) => {
  const cook = await createCookWithWeek();
  const previousSlots = await readSlots(cook);
  await signIn(page, cook);
  await page.clock.setSystemTime(`${addDays(WEEK_START, 5)}T12:00:00Z`);
  await page.reload();
  await getButton(page, 'Regenerate week').click();
  await page.getByRole('dialog').getByText('From today').click();
  await getButton(page.getByRole('dialog'), 'Regenerate').click();
  await expect(getText(page, 'Here is your new menu')).toBeVisible();
  expect((await readSlots(cook))['4_dinner']).toEqual(previousSlots['4_dinner']);
});

test('next week can copy this one', async ({ page }) => {
  const cook = await createCookWithWeek();
  const { card } = (await readSlots(cook))['0_lunch'];
  await signIn(page, cook);
  await getButton(page, 'Next week').click();
  await getButton(page, 'Copy an earlier week').click();
  await getButton(page.getByRole('dialog'), /–/).first().click();
  await expect(page.getByTestId('slot-0_lunch')).toContainText(card.title.en);
});

test('a member is told that the owner sets the household size', async ({ page }) => {
  await signIn(page, (await createHousehold()).member);
  await page.goto('/tastes');
  await expect(getText(page, 'The household’s owner sets this number')).toBeVisible();
});

test('a chosen day gives way to today after midnight', async ({ page }) => {
  await page.clock.install({ time: `${addDays(WEEK_START, 4)}T23:50:00Z` });
  await signIn(page, await createCookWithWeek());
  await selectDay(page, 'Friday');
  await page.clock.fastForward('15:00');
  await expect(page.getByRole('tab', { name: 'Saturday' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
