import { expect } from '@playwright/test';
import { createCook, createCookWithWeek, readSlots } from '../support/backend';
import { readQuota, setQuotaCount } from '../support/quotas';
import { getButton, getField, getText, openTab, signIn, test } from './support';

const MICROPHONE = 'Microphone: hold to speak';

const openTantie = async (page, cook) => {
  await signIn(page, cook);
  await openTab(page, 'Tantie');
  return cook;
};

const sendMessage = async (page, text) => {
  await getField(page, 'Ask Tantie…').fill(text);
  await getButton(page, 'Send').click();
};

const holdMicrophone = async (page) => {
  await page.context().grantPermissions(['microphone']);
  await getButton(page, MICROPHONE).hover();
  await page.mouse.down();
  await expect(getText(page, /0:0[2-9] \/ 1:00/)).toBeVisible();
  await page.mouse.up();
};

test('acceptance 8: a quick dinner gives cards of 30 minutes or less that open', async ({
  page,
}) => {
  await openTantie(page, await createCookWithWeek());
  await getButton(page, 'Quick dinner tonight').click();
  await expect(page.getByTestId('suggestion')).toHaveCount(3);

  for (const card of await page.getByTestId('suggestion').all()) {
    await expect(card).toContainText(/· ([12]?\d|30)\smin/);
    const title = await card.getAttribute('aria-label');
    await getButton(card, 'Open').click();
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('acceptance 9: a denied microphone is explained and text still works', async ({ page }) => {
  await openTantie(page, await createCook());
  await getButton(page, MICROPHONE).click();
  await expect(page.getByRole('dialog')).toContainText('The microphone is blocked');
  await getButton(page, 'Open settings').click();
  await expect(page.getByRole('dialog')).toContainText('site settings');
  await getButton(page, 'Type instead').click();
  await sendMessage(page, 'a light meal');
  await expect(page.getByTestId('suggestion').first()).toBeVisible();
});

test('"Put in slot…" opens on the day that was asked for', async ({ page }) => {
  // A week with no Moroccan dish, since planning one twice would ask first.
  const profile = { menu_style: 'home', favourite_countries: ['SN'], discovery_count: 0 };
  const cook = await openTantie(page, await createCookWithWeek(profile));
  await sendMessage(page, 'suggest a moroccan dish for Sunday dinner');
  const card = page.getByTestId('suggestion').first();
  const expectedTitle = await card.getAttribute('aria-label');
  await getButton(card, 'Put in slot…').click();
  await getButton(page.getByRole('dialog'), /^Dinner/).click();
  await expect
    .poll(async () => (await readSlots(cook))['6_dinner'].card.title.en)
    .toBe(expectedTitle);
});

test('a recording reaches the speech server and its transcript fills the box', async ({ page }) => {
  await openTantie(page, await createCook());
  await holdMicrophone(page);
  await expect(getField(page, 'Ask Tantie…')).toHaveValue(
    /received \d{3,} bytes of audio\/webm.* in en/,
  );
});

test('the same microphone fills Explore’s search', async ({ page }) => {
  await signIn(page, await createCook());
  await openTab(page, 'Explore');
  await holdMicrophone(page);
  await expect(getField(page, 'Dish, ingredient or country')).toHaveValue(/Stand-in/);
});

test('a cancelled recording is not sent', async ({ page, context }) => {
  const cook = await openTantie(page, await createCook());
  await context.grantPermissions(['microphone']);
  await getButton(page, MICROPHONE).click();
  await getButton(page, 'Cancel the recording').click();
  await expect(getField(page, 'Ask Tantie…')).toHaveValue('');
  expect(await readQuota('transcribe', cook)).toBeUndefined();
});

test('a failed transcript asks to try again', async ({ page, context }) => {
  await openTantie(page, await createCook());
  await context.route(/transcribe$/, (route) =>
    route.fulfill({ status: 503, json: { error: { status: 'UNAVAILABLE' } } }),
  );
  await holdMicrophone(page);
  await expect(page.getByRole('alert')).toHaveText("Couldn't hear that, try again");
});

test('past the daily limit she rests and the input is kept', async ({ page }) => {
  await setQuotaCount('assistant', await openTantie(page, await createCook()), 50);
  await sendMessage(page, 'a light meal');
  await expect(page.getByRole('alert')).toHaveText('Assistant resting until tomorrow');
  await expect(getField(page, 'Ask Tantie…')).toHaveValue('a light meal');
});

test('offline she says so and the input is kept', async ({ page, context }) => {
  await openTantie(page, await createCook());
  await expect(getButton(page, 'Light meal')).toBeVisible();
  await context.setOffline(true);
  await sendMessage(page, 'a light meal');
  await expect(page.getByRole('alert')).toHaveText("You're offline");
  await expect(getField(page, 'Ask Tantie…')).toHaveValue('a light meal');
});

test('a recording that failed is sent again', async ({ page, context }) => {
  await openTantie(page, await createCook());
  await context.route(
    /transcribe$/,
    (route) => route.fulfill({ status: 503, json: { error: { status: 'UNAVAILABLE' } } }),
    { times: 1 },
  );
  await holdMicrophone(page);
  await getButton(page, 'Send the recording again').click();
  await expect(getField(page, 'Ask Tantie…')).toHaveValue(/received \d{3,} bytes/);
});

test('a confirmed action changes the week, and Undo restores it', async ({ page }) => {
  const cook = await openTantie(page, await createCookWithWeek());
  const readDishId = async () => (await readSlots(cook))['6_dinner'].recipe_id;
  const originalId = await readDishId();
  await sendMessage(page, 'we are eating out on Sunday night');
  await getButton(page, 'Confirm').click();
  await expect.poll(readDishId).toBeNull();
  await getButton(page, 'Undo').click();
  await expect.poll(readDishId).toBe(originalId);
});

test('a confirmed action is not offered again after a restart', async ({ page }) => {
  await openTantie(page, await createCookWithWeek());
  await sendMessage(page, 'change Sunday’s dinner');
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('log')).toContainText('Done');
  await page.reload();
  await expect(page.getByRole('log')).toContainText('Done');
});

test('a confirmed item is on the shopping list', async ({ page }) => {
  await openTantie(page, await createCookWithWeek());
  await sendMessage(page, 'add charcoal to my list');
  await getButton(page, 'Confirm').click();
  await expect(async () => {
    await sendMessage(page, 'what is on my shopping list?');
    await expect(page.getByRole('log')).toContainText(/To buy.*charcoal/, { timeout: 5000 });
  }).toPass();
});

test('offline, an emergency still gets first aid', async ({ page, context }) => {
  await openTantie(page, await createCook());
  await sendMessage(page, 'hello');
  await expect(page.getByRole('log')).toContainText('Hello!');
  await context.setOffline(true);
  await sendMessage(page, 'the frying pan is on fire');
  await expect(page.getByRole('log')).toContainText('No water');
});
