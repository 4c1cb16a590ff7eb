import { addDays } from '@calebasse/core';
import { expect } from '@playwright/test';
import { getCollection } from '../../functions/src/storage/firebase';
import { createCook, createCookWithWeek, readSlots, WEEK_START } from '../support/backend';
import { storeRecipe } from '../support/recipes';
import { getButton, selectDay, signIn, test } from './support';

test.describe('in Paris', () => {
  test.use({ timezoneId: 'Europe/Paris' });

  test('Monday begins while it is still Sunday in UTC', async ({ page }) => {
    const cook = await createCook();
    await page.clock.setSystemTime(`${addDays(WEEK_START, -1)}T23:30:00Z`);
    await signIn(page, cook);
    await getButton(page, "Create this week's menu").click();

    await expect(page.getByRole('tab', { name: 'Monday', selected: true })).toBeVisible();
    expect((await getCollection('plans').doc(cook.planId).get()).get('week_start')).toBe(
      WEEK_START,
    );
  });
});

for (const timezoneId of ['Europe/Paris', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a dish added to Thursday goes to day 3 of the plan made in another zone', async ({
      page,
    }) => {
      const cook = await createCookWithWeek();
      const recipe = await storeRecipe();
      await page.clock.setSystemTime(`${addDays(WEEK_START, 1)}T12:00:00Z`);
      await signIn(page, cook);
      await page.goto(`/recipe/${recipe.id}`);
      await getButton(page, 'Add to this week…').click();
      await selectDay(page.getByRole('dialog'), 'Thursday');
      await getButton(page, /^Dinner/).click();
      await getButton(page, 'Back').click();
      await selectDay(page, 'Thursday');

      await expect(page.getByTestId('slot-3_dinner')).toContainText('Onion rice');
      expect((await readSlots(cook))['3_dinner'].recipe_id).toBe(recipe.id);
    });
  });
}
