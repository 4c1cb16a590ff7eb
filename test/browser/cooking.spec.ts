import { expect } from '@playwright/test';
import { getCollection } from '../../functions/src/storage/firebase';
import { createCook } from '../support/backend';
import { storeRecipe } from '../support/recipes';
import {
  createTranslator,
  getButton,
  getField,
  getText,
  listStoredKeys,
  signIn,
  test,
} from './support';

const openRecipe = async (page, recipeId, profileFields = {}) => {
  const cook = await createCook(profileFields);
  await signIn(page, cook);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.goto(`/recipe/${recipeId}`);
  await expect(getButton(page, /^My note/)).toBeVisible();
  await expect.poll(async () => (await listStoredKeys(page)).join()).toContain(recipeId);
  return cook;
};

/** The recipe's two steps take 10 and 20 minutes. */
const startCooking = async (page) => {
  await openRecipe(page, (await storeRecipe()).id, { household_size: 6 });
  await getButton(page, 'Start cooking').click();
};

test('a step shows its own ingredients, scaled', async ({ page }) => {
  await startCooking(page);
  await getButton(page, 'Next step').click();
  await expect(getText(page, 'Long-grain rice: 750 g')).toBeVisible();
  await expect(getText(page, 'Onions: 3')).toBeHidden();
});

test('two timers run together and stay right across a restart offline', async ({
  page,
  context,
}) => {
  await startCooking(page);
  await getButton(page, /^Start \d/).click();
  await getButton(page, 'Next step').click();
  await getButton(page, /^Start \d/).click();
  await context.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 4 * 60_000);
  await page.reload();

  await expect(getButton(page, /^Step 1 · .* 5:/)).toBeVisible();
  await expect(page.getByRole('timer')).toContainText('15:');
});

test('a long step keeps its start buttons in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openRecipe(page, 'sn-fataya');
  await getButton(page, 'Start cooking').click();
  await expect(getButton(page, /^Start 1\sh/)).toBeInViewport({ ratio: 1 });
});

test('a double tap leaves the timer running', async ({ page }) => {
  await startCooking(page);
  const startButton = getButton(page, /^Start \d/);
  const { width } = await startButton.boundingBox();
  await startButton.dblclick({ position: { x: width - 22, y: 22 } });
  await expect(page.getByRole('timer')).toContainText('9:5');
});

test('a running timer leads from the recipe back to its dish', async ({ page }) => {
  await startCooking(page);
  await getButton(page, 'Next step').click();
  await getButton(page, /^Start \d/).click();
  await getButton(page, 'Close').click();
  await getButton(page, /^Step 2 · .* 19:/).click();
  await getButton(page.getByRole('dialog'), /^Step 2/).click();
  await expect(getText(page, /^Step 2 of 2/)).toBeVisible();
});

test('cook mode reopens at its step and servings', async ({ page }) => {
  await openRecipe(page, 'sn-fataya', { household_size: 4 });
  await getButton(page, createTranslator('en')('common.morePeople')).click();
  await getButton(page, 'Start cooking').click();
  await getButton(page, 'Next step').click();
  await page.goto('/recipe/sn-fataya');
  await getButton(page, 'Start cooking').click();
  await expect(getText(page, /^Step 2 of 4 · 5/)).toBeVisible();
});

test('a finished timer shows a notification', async ({ page, context }) => {
  await context.grantPermissions(['notifications']);
  await startCooking(page);
  await page.clock.install();
  await getButton(page, /^Start \d/).click();
  await expect(page.getByRole('timer')).toContainText('9:58');
  await page.clock.fastForward('10:00');

  const listNotifications = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ body }) => body),
    );
  await expect.poll(listNotifications).toEqual(['The timer for step 1 has finished.']);
});

test('a note written offline reaches the server', async ({ page, context }) => {
  const cook = await openRecipe(page, 'sn-mafe');
  await context.setOffline(true);
  await getButton(page, /^My note/).click();
  await getField(page, 'Only you can see it').fill('Less chilli');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'My note Less chilli')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () =>
      (await getCollection('notes').doc(`${cook.userId}_sn-mafe`).get()).get('text'),
    )
    .toBe('Less chilli');
});

test('a hidden dish is not suggested until that is undone', async ({ page }) => {
  const cook = await openRecipe(page, 'ci-garba');
  const askForGarba = async () =>
    (await cook.call('assistantReply', { text: 'I want garba', locale: 'en' })).recipe_ids;
  await page.getByRole('checkbox', { name: "Don't suggest this again" }).click();
  await expect.poll(askForGarba).not.toContain('ci-garba');

  await page.goto('/profile');
  await getButton(page, 'Remove Garba').click();
  await expect.poll(askForGarba).toContain('ci-garba');
});

test('substitutes stay within the diet', async ({ page }) => {
  await openRecipe(page, (await storeRecipe({ ingredients: ['100 g almonds'] })).id, {
    diet_flags: ['no_nuts'],
  });
  await expect(getText(page, 'Estimate per serving')).toBeVisible();
  await getButton(page, 'Can’t find an ingredient?').click();
  await expect(page.getByRole('dialog')).toContainText(/seeds/i);
  await expect(page.getByRole('dialog')).not.toContainText(/cashew|peanut|hazelnut/i);
});
