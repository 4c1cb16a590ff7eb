import { expect } from '@playwright/test';
import { findUserByEmail } from '../../functions/src/storage/auth-users';
import { getCollection } from '../../functions/src/storage/firebase';
import {
  createCook,
  createCookWithWeek,
  createEmail,
  planRecipe,
  readRecipeIds,
  readSlots,
  WEEK_START,
} from '../support/backend';
import { changeRecipe, storeRecipe } from '../support/recipes';
import {
  getButton,
  getField,
  getText,
  regenerateWeek,
  selectDay,
  signIn,
  test,
  waitUntilOfflineReady,
} from './support';

test('acceptance 1: onboarding generates 21 different dishes for the household', async ({
  page,
}) => {
  const email = createEmail();
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await getField(page, 'E-mail address').fill(` ${email.toUpperCase()} `);
  await getField(page, 'Password').fill('a long password');
  await getButton(page, 'Create my account').click();
  await expect(getText(page, '4 people')).toBeVisible();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Generate my menu')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Senegal' }).click();
  await getButton(page, 'Generate my menu').click();
  await expect(page.getByTestId('dish-title')).toHaveCount(3);

  const planId = `${(await findUserByEmail(email))?.uid}_${WEEK_START}`;
  expect(new Set(await readRecipeIds({ planId })).size).toBe(21);
  expect(Object.values(await readSlots({ planId })).map(({ servings }) => servings)).toEqual(
    Array(21).fill(4),
  );
});

test('acceptance 2: swap changes Tuesday dinner and nothing else', async ({ page }) => {
  const cook = await createCookWithWeek();
  const previousIds = await readRecipeIds(cook);
  const { '1_dinner': _previousSlot, ...expectedOtherSlots } = await readSlots(cook);
  await signIn(page, cook);
  await selectDay(page, 'Tuesday');
  await getButton(page, 'Swap Tuesday dinner').click();
  await expect(getText(page, 'Swapped for')).toBeVisible();

  const { '1_dinner': slot, ...otherSlots } = await readSlots(cook);
  expect(previousIds).not.toContain(slot.recipe_id);
  expect(slot.card.meal_slots).toContain('dinner');
  expect(otherSlots).toEqual(expectedOtherSlots);
  await expect(page.getByTestId('slot-1_dinner')).toContainText(slot.card.title.en);
});

test('undo brings back the swapped dish', async ({ page }) => {
  const cook = await createCookWithWeek();
  const { card } = (await readSlots(cook))['0_breakfast'];
  await signIn(page, cook);
  await selectDay(page, 'Monday');
  await getButton(page, 'Swap Monday breakfast').click();
  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('dish-title').first()).toHaveText(card.title.en);
});

test('acceptance 3: 500 g of rice for 4 becomes 750 g for 6', async ({ page }) => {
  const recipe = await storeRecipe();
  await signIn(page, await createCook());
  await page.goto(`/recipe/${recipe.id}`);
  await getButton(page, 'One more person').click();
  await getButton(page, 'One more person').click();
  await expect(page.getByRole('listitem').first()).toHaveText('Long-grain rice750 g');
});

test('acceptance 6: five menus without pork hold no pork', async ({ page }) => {
  // These two cuisines have the most pork, and favourites weigh three times as much.
  const cook = await createCookWithWeek({
    diet_flags: ['no_pork'],
    favourite_countries: ['MG', 'CV'],
  });
  await signIn(page, cook);
  for (let generation = 0; generation < 5; generation += 1) {
    await regenerateWeek(page);
    const tags = Object.values(await readSlots(cook)).flatMap(({ card }) => card.diet_tags);
    expect(tags).not.toContain('pork');
  }
});

test('a locked dish survives regeneration', async ({ page }) => {
  const cook = await createCookWithWeek();
  const { recipe_id } = (await readSlots(cook))['2_lunch'];
  await signIn(page, cook);
  await selectDay(page, 'Wednesday');
  await getButton(page, 'Lock Wednesday lunch').click();
  await regenerateWeek(page);
  expect((await readSlots(cook))['2_lunch']).toMatchObject({ recipe_id, locked: true });
});

test('a recipe opens at the servings of its slot', async ({ page }) => {
  const cook = await createCookWithWeek();
  const recipe = await storeRecipe({ ingredients: ['400 g rice'] });
  await planRecipe(cook, recipe.id, 0, 'lunch');
  await signIn(page, cook);
  await selectDay(page, 'Monday');
  await getButton(page, 'Options for Monday lunch').click();
  for (let servings = 5; servings <= 9; servings += 1) {
    await getButton(page, 'One more person').click();
    await expect(page.getByRole('dialog')).toContainText(`${servings} people`);
  }
  await getButton(page, 'Close').click();
  await getButton(page, /^Lunch, Onion rice/).click();
  await expect(page.getByRole('listitem').first()).toHaveText('Long-grain rice900 g');
});

test('a hand-picked dish that breaks the diet needs a confirmation naming the ingredient', async ({
  page,
}) => {
  const cook = await createCookWithWeek({ diet_flags: ['no_nuts'] });
  await signIn(page, cook);
  await page.goto('/recipe/sn-mafe');
  await getButton(page, 'Add to this week…').click();
  await selectDay(page.getByRole('dialog'), 'Monday');
  await getButton(page, /^Dinner/).click();
  await expect(page.getByRole('dialog').last()).toContainText(/Contains peanut \(.*peanut/);
  expect(await readRecipeIds(cook)).not.toContain('sn-mafe');

  await getButton(page, 'Plan it anyway').click();
  await expect.poll(async () => (await readSlots(cook))['0_dinner'].recipe_id).toBe('sn-mafe');
});

test('a long press picks a replacement from search', async ({ page }) => {
  const cook = await createCookWithWeek();
  const title = `Pilaf ${Date.now()}`;
  await storeRecipe({ title: { fr: title, en: title } });
  await signIn(page, cook);
  // Scrolling cancels a press, and a reminder moves the cards when its recipe arrives.
  await waitUntilOfflineReady(page);
  await selectDay(page, 'Monday');
  await getButton(page, /^Lunch,/).evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await expect(async () => {
    await page.mouse.move(0, 0);
    await page.mouse.up();
    await getButton(page, /^Lunch,/).hover({ position: { x: 40, y: 40 } });
    await page.mouse.down();
    await page.waitForURL(/choose-dish/, { timeout: 5000 });
  }).toPass();
  await getField(page, 'Dish, ingredient or country').fill(title);
  await page.mouse.up();
  await getButton(page, new RegExp(title)).click();
  await expect(page.getByTestId('slot-0_lunch')).toContainText(title);
});

test('a new diet marks a planned dish and offers to regenerate, without changing the plan', async ({
  page,
}) => {
  const cook = await createCookWithWeek();
  await planRecipe(cook, 'sn-thieboudienne', 0, 'lunch');
  await getCollection(`plans/${cook.planId}/slots`).doc('0_lunch').update({ locked: true });
  const expectedIds = await readRecipeIds(cook);
  await signIn(page, cook);
  await getButton(page, 'Profile').click();
  await getButton(page, /^Household and tastes/).click();
  await page.getByRole('checkbox', { name: 'No fish' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await getButton(page, 'Back').click();
  await selectDay(page, 'Monday');

  await expect(page.getByTestId('slot-0_lunch')).toContainText('Contains fish');
  await expect(getText(page, 'Your preferences have changed')).toBeVisible();
  expect(await readRecipeIds(cook)).toEqual(expectedIds);
});

test('a dislike that is typed but not added is saved too', async ({ page }) => {
  const cook = await createCook();
  await signIn(page, cook);
  await page.goto('/tastes');
  await getField(page, 'Ingredients you don’t like').fill('Gombo, ail');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Preferences saved')).toBeVisible();
  expect((await getCollection('profiles').doc(cook.userId).get()).get('disliked')).toEqual([
    'Gombo',
    'ail',
  ]);
});

test('a retired dish keeps its slot and asks to be swapped', async ({ page }) => {
  const cook = await createCookWithWeek();
  const recipe = await storeRecipe();
  await planRecipe(cook, recipe.id, 0, 'lunch');
  await signIn(page, cook);
  await selectDay(page, 'Monday');
  await changeRecipe(recipe.id, { status: 'retired' });
  await expect(page.getByTestId('slot-0_lunch')).toContainText('No longer available – swap');
});
