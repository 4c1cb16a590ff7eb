import { expect } from '@playwright/test';
import { createCookWithWeek, planRecipe, readSlots, WEEK_START } from '../support/backend';
import { storeRecipe } from '../support/recipes';
import { showAllRows } from './shopping-support';
import {
  getButton,
  getField,
  getItemRow,
  getScreenshotPath,
  getText,
  openTab,
  regenerateWeek,
  selectDay,
  signIn,
  test,
} from './support';

const toggleCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();

const saveRhythmAndRegenerate = async (page) => {
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Your preferences have changed')).toBeVisible();
  await regenerateWeek(page);
};

const readPlannedSlots = async (cook) =>
  Object.values(await readSlots(cook)).filter(({ card }) => card);

const saveScreenshot = (page, name) =>
  page.screenshot({ path: getScreenshotPath('journeys', name) });

test('nine people in Dakar shop daily in Ramadan', async ({ page, context }) => {
  const cook = await createCookWithWeek({
    household_size: 9,
    diet_flags: ['no_pork'],
    favourite_countries: ['SN'],
  });
  await signIn(page, cook);
  await getButton(page, 'Our rhythm').click();
  await toggleCheckbox(page, /^Ramadan/);
  await page.getByRole('radio', { name: /^Like at home/ }).click();
  await page.getByRole('radio', { name: '0', exact: true }).click();
  await saveRhythmAndRegenerate(page);
  await selectDay(page, 'Monday');
  await expect(page.getByTestId('slot-0_dinner')).toContainText('Breaking the fast');
  expect(
    (await readPlannedSlots(cook)).map(({ meal, card }) => meal !== 'lunch' && card.country),
  ).toEqual(Array(14).fill('SN'));
  await saveScreenshot(page, 'ramadan');

  // No Senegalese recipe uses quince, so these two dishes alone put it on the list.
  for (const day of [0, 1])
    await planRecipe(
      cook,
      (await storeRecipe({ ingredients: ['4 quince', 'salt'] })).id,
      day,
      'dinner',
    );
  await showAllRows(page);
  await openTab(page, 'List');
  await expect(getItemRow(page, 'Quinces')).toContainText('18 needed');
  await getButton(page, /^Fold away the staples/).click();
  await expect(getItemRow(page, 'Salt')).toBeHidden();
  await toggleCheckbox(page, 'Mon');
  await getItemRow(page, 'Quinces 3 kg').click();
  await toggleCheckbox(page, 'Mon');
  await expect(getItemRow(page, 'Quinces')).toContainText('2.5 kg more');
  await toggleCheckbox(page, 'Tue');
  await expect(getItemRow(page, 'Quinces')).toContainText('2.5 kg more9 needed');

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await getButton(page, 'Share the list').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Shopping list · \d+ \w+\n\nPRODUCE\n(• .*\n)*• Quinces: 2.5 kg/,
  );
});

test('three people in Paris have a peanut allergy, canteen lunches and 30-minute weeknights', async ({
  page,
}) => {
  const cook = await createCookWithWeek({ household_size: 3, diet_flags: ['no_nuts'] });
  await signIn(page, cook);
  await getButton(page, 'Our rhythm').click();
  await getButton(page, /^Lunch Every/).click();
  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
    await toggleCheckbox(page, day);
  await getButton(page, 'Done').click();
  for (const meal of ['Breakfast', 'Dinner']) {
    await getButton(page, `${meal} Every day`).click();
    await page.getByRole('radio', { name: '30 min' }).click();
    await getButton(page, 'Done').click();
  }
  await saveRhythmAndRegenerate(page);
  await selectDay(page, 'Tuesday');
  await getButton(page, 'Swap Tuesday dinner').click();
  await getButton(page, 'Options for Tuesday lunch').click();
  await getButton(page, 'Write something else…').click();
  await getField(page, 'What is planned').fill('Canteen');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('slot-1_lunch')).toContainText('Canteen');
  await saveScreenshot(page, 'canteen');

  const slots = await readPlannedSlots(cook);
  expect(slots).toHaveLength(16);
  expect(slots.filter(({ day, card }) => day < 5 && card.total_minutes > 30)).toEqual([]);
  expect(slots.flatMap(({ card }) => card.diet_tags)).not.toContain('peanut');

  await openTab(page, 'Tantie');
  await getField(page, 'Ask Tantie…').fill('suggest a dinner for Friday');
  await page.clock.setSystemTime(`${WEEK_START}T12:00:00Z`);
  await getButton(page, 'Send').click();
  await expect(
    page.getByTestId('suggestion').filter({ hasText: /· ([12]?\d|30)\smin/ }),
  ).toHaveCount(3);
});

test('one vegetarian cooks once and eats twice', async ({ page }) => {
  const cook = await createCookWithWeek({
    household_size: 1,
    diet_flags: ['vegetarian'],
    disliked: ['quince'],
  });
  await planRecipe(
    cook,
    (await storeRecipe({ ingredients: ['400 g rice', '4 quince'] })).id,
    0,
    'dinner',
  );
  await signIn(page, cook);
  await selectDay(page, 'Tuesday');
  await getButton(page, 'Options for Tuesday lunch').click();
  await getButton(page, 'Eat leftovers…').click();
  await saveScreenshot(page, 'leftovers-sources');
  await getButton(page, /^Monday dinner/).click();
  await getButton(page, 'Plan it anyway').click();
  await expect(page.getByTestId('slot-1_lunch')).toContainText('Leftovers: Onion rice');
  await saveScreenshot(page, 'leftovers');

  await showAllRows(page);
  await openTab(page, 'List');
  await expect(getItemRow(page, 'Quinces Off the household’s diet 2')).toBeVisible();
  await getButton(page, 'Details: Quinces').click();
  await getButton(page, 'Onion rice Monday dinner · 2').click();
  await expect(page.getByRole('listitem').first()).toContainText('200 g');
});
