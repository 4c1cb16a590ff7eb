import { expect } from '@playwright/test';
import {
  createCook,
  createCookWithWeek,
  createEmail,
  planRecipe,
  readSlots,
} from '../support/backend';
import { addMember, createHousehold } from '../support/household';
import { storeRecipe } from '../support/recipes';
import { addManualItem, createShopper, openList, showAllRows } from './shopping-support';
import {
  getButton,
  getField,
  getItemRow,
  getScreenshotPath,
  getText,
  openTab,
  selectDay,
  signIn,
  submitSignIn,
  test,
  waitUntilOfflineReady,
} from './support';

const readList = (page) =>
  page
    .getByTestId('item-row')
    .evaluateAll((rows) => rows.map((row) => [row.textContent, row.ariaChecked]).sort());

test('two accounts join by link, tick while one is offline, and end with the same list', async ({
  page,
  browser,
}) => {
  const [owner, member] = [await createShopper(), await createCook()];
  await signIn(page, owner);
  await getButton(page, 'Profile').click();
  await getButton(page, /^Shared household/).click();
  await getButton(page, 'Create an invitation').click();
  const code = await page.getByTestId('invitation-code').textContent();

  const memberPage = await browser.newPage();
  await memberPage.goto(`/join#${code}`);
  await expect(getButton(memberPage, 'Sign in')).toBeVisible();
  await submitSignIn(memberPage, member.email);
  await expect(memberPage.getByRole('dialog')).toContainText('Your diet will count in the menu');
  await memberPage.screenshot({ path: getScreenshotPath('household', 'invitation') });
  await getButton(memberPage, 'Join').click();
  await expect(getText(page, member.email)).toBeVisible();
  await page.screenshot({ path: getScreenshotPath('household', 'members') });

  await Promise.all([page, memberPage].map(showAllRows));
  await page.goto('/list');
  await openTab(memberPage, 'List');
  await expect(getItemRow(memberPage, 'Onions')).toBeVisible();
  await memberPage.context().setOffline(true);
  await getItemRow(memberPage, 'Onions').click();
  await addManualItem(memberPage, 'charcoal');
  await getItemRow(page, 'Long-grain rice').click();
  await memberPage.context().setOffline(false);
  await getItemRow(page, 'Charcoal').click();

  for (const name of ['Onions', 'Long-grain rice', 'Charcoal'])
    await expect(getItemRow(memberPage, name)).toBeChecked();
  await expect.poll(() => readList(page)).toEqual(await readList(memberPage));
  await memberPage.close();
});

test('a member gets an up-to-date list that the owner has not opened', async ({ page }) => {
  const [owner, member] = [await createShopper(), await createCook()];
  await addMember(owner, member);
  await planRecipe(owner, (await storeRecipe({ ingredients: ['4 quince'] })).id, 1, 'lunch');
  await openList(page, member);
  await expect(getItemRow(page, 'Quinces')).toBeVisible();
});

test('a member suggests a dish and the owner accepts it with one tap', async ({
  page,
  browser,
}) => {
  const [{ owner, member }, recipe] = [await createHousehold(), await storeRecipe()];
  const memberPage = await browser.newPage();
  await signIn(memberPage, member);
  await expect(memberPage.getByTestId('dish-title')).toHaveCount(3);
  await memberPage.screenshot({ path: getScreenshotPath('household', 'member-week') });
  await memberPage.goto(`/recipe/${recipe.id}`);
  await getButton(memberPage, 'Add to this week…').click();
  await selectDay(memberPage.getByRole('dialog'), 'Friday');
  await getButton(memberPage, /^Dinner/).click();
  await expect(getText(memberPage, 'is suggested for Friday dinner')).toBeVisible();
  await memberPage.close();

  await signIn(page, owner);
  await expect(getText(page, 'Onion rice for Friday dinner?')).toBeVisible();
  await page.screenshot({ path: getScreenshotPath('household', 'proposal') });
  await getButton(page, 'Accept').click();
  await expect(getText(page, 'Onion rice for Friday dinner?')).toBeHidden();
  expect((await readSlots(owner))['4_dinner'].recipe_id).toBe(recipe.id);
});

test('an accepted drink is served beside the dish', async ({ page, browser }) => {
  const { owner, member } = await createHousehold();
  const memberPage = await browser.newPage();
  await signIn(memberPage, member);
  await memberPage.goto('/recipe/sn-bissap');
  await getButton(memberPage, 'Add to this week…').click();
  await selectDay(memberPage.getByRole('dialog'), 'Sunday');
  await getButton(memberPage, /^Dinner/).click();
  await expect(getText(memberPage, 'is suggested for Sunday dinner')).toBeVisible();
  await memberPage.close();

  await signIn(page, owner);
  await getButton(page, 'Accept').click();
  await expect
    .poll(async () => (await readSlots(owner))['6_dinner'].extras)
    .toMatchObject([{ id: 'sn-bissap' }]);
});

test('a planned dish is marked when someone whose diet it breaks joins', async ({ page }) => {
  const owner = await createCookWithWeek();
  await planRecipe(owner, 'sn-mafe', 0, 'lunch');
  await signIn(page, owner);
  await selectDay(page, 'Monday');
  await addMember(owner, await createCook({ diet_flags: ['no_nuts'] }));
  await expect(page.getByTestId('slot-0_lunch')).toContainText('Contains peanut');
  await page.screenshot({ path: getScreenshotPath('household', 'marked-dish') });
});

test('a removed member gets their own week back and keeps nothing of the household', async ({
  page,
  context,
}) => {
  const [owner, member] = [await createShopper(), await createCookWithWeek()];
  await addMember(owner, member);
  await openList(page, member);
  await waitUntilOfflineReady(page);
  await context.setOffline(true);
  await getItemRow(page, 'Onions').click();
  await owner.call('removeMember', { member_id: member.userId });
  await context.setOffline(false);
  await expect(getText(page, 'You’re no longer in that household')).toBeVisible();
  await page.reload();
  await getButton(page, 'Discard').click();

  await expect
    .poll(() => page.evaluate((id) => JSON.stringify(localStorage).includes(id), owner.userId))
    .toBe(false);
  await openTab(page, 'Week');
  await selectDay(page, 'Monday');
  await expect(page.getByTestId('slot-0_lunch')).toContainText(
    (await readSlots(member))['0_lunch'].card.title.en,
  );
});

test('a member removed while the list is open is told, and no longer sees it', async ({ page }) => {
  const [owner, member] = [await createShopper(), await createCook()];
  await addMember(owner, member);
  await openList(page, member);
  await owner.call('removeMember', { member_id: member.userId });

  await expect(getText(page, 'You’re no longer in that household')).toBeVisible();
  await expect(page.getByTestId('item-row')).toHaveCount(0);
});

test('an invited newcomer joins without making a menu', async ({ page }) => {
  const owner = await createCookWithWeek();
  await page.goto(`/join#${(await owner.call('createInvitation')).code}`);
  await expect(getText(page, 'You’re invited to a household')).toBeVisible();
  await getButton(page, 'Create an account').click();
  await getField(page, 'E-mail address').fill(createEmail());
  await getField(page, 'Password').fill('a long password');
  await getButton(page, 'Create my account').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Join').click();

  await selectDay(page, 'Monday');
  await expect(page.getByTestId('slot-0_lunch')).toContainText(
    (await readSlots(owner))['0_lunch'].card.title.en,
  );
});

test('staples chosen offline reach the household’s other phone', async ({ page, browser }) => {
  const [owner, member] = [await createShopper(), await createCook()];
  await addMember(owner, member);
  const ownerPage = await browser.newPage();
  await Promise.all([openList(page, member), openList(ownerPage, owner)]);
  await page.context().setOffline(true);
  await getButton(page, /^Fold away the staples/).click();
  await expect(getButton(page, /^Always at home/)).toBeVisible();
  await page.context().setOffline(false);

  await expect(getButton(ownerPage, /^Always at home/)).toBeVisible();
  await ownerPage.close();
});
