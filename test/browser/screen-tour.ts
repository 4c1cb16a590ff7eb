import { expect, type Page } from '@playwright/test';
import { createEmail } from '../support/backend';
import { createTranslator, getButton, getField, getText, openTab } from './support';

export type InspectScreen = (name: string) => Promise<void>;

/** Walks a new cook through every screen and sheet, calling `inspect` on each. */
export const tourScreens = async (page: Page, locale: 'fr' | 'en', inspect: InspectScreen) => {
  const t = createTranslator(locale);
  const press = (key: string) => getButton(page, t(key)).click();
  const pressRow = (key: string) =>
    page
      .getByRole('button', { name: t(key) })
      .first()
      .click();

  await page.goto('/delete-account');
  await expect(getText(page, t('accountDeletion.effect'))).toBeVisible();
  await inspect('deletion-page');
  await page.goto('/');
  await expect(getButton(page, t('welcome.signUp'))).toBeVisible();
  await inspect('welcome');
  await press('welcome.signUp');
  await press('welcome.submitSignUp');
  await inspect('sign-up-errors');
  await press('welcome.useLink');
  await inspect('link-request');
  await press('common.back');
  await getField(page, t('welcome.email')).fill(createEmail());
  await getField(page, t('welcome.password')).fill('a long password');
  await press('welcome.submitSignUp');

  await expect(getButton(page, t('common.continue'))).toBeVisible();
  await inspect('onboarding-household');
  await press('common.continue');
  await page.getByRole('checkbox', { name: t('diet.flags.no_pork') }).click();
  await getField(page, t('answers.dislikes')).fill('kandia, foie, xyz');
  await press('common.add');
  await expect(getText(page, 'kandia =')).toBeVisible();
  await inspect('onboarding-diet');
  await press('common.continue');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await inspect('onboarding-countries');
  await press('onboarding.generate');

  await expect(getButton(page, new RegExp(`${t('week.shoppingList')} \\d`))).toBeVisible();
  await inspect('week');
  await press('rhythm.title');
  await expect(getButton(page, t('common.save'))).toBeVisible();
  await inspect('rhythm');
  await press('common.back');
  await press('week.next');
  await expect(getButton(page, t('week.createNext'))).toBeVisible();
  await inspect('next-week');
  await press('week.previous');
  await page
    .getByRole('button', { name: /^Options/ })
    .nth(1)
    .click();
  await inspect('slot-sheet');
  await press('week.chooseDish');
  await expect(page.getByTestId('recipe-card').first()).toBeVisible();
  await inspect('choose-dish');
  await press('common.back');

  await openTab(page, t('tabs.assistant'));
  await press('assistant.prompts.quick');
  await expect(page.getByTestId('suggestion').first()).toBeVisible();
  await inspect('assistant');
  await press('voice.record');
  await expect(getButton(page, t('voice.openSettings'))).toBeVisible();
  await inspect('microphone-denied');
  await press('voice.typeInstead');
  await page.context().grantPermissions(['microphone']);
  await press('voice.record');
  await expect(getButton(page, t('voice.finish'))).toBeVisible();
  await inspect('recording');
  await press('voice.cancel');

  await openTab(page, t('tabs.list'));
  await page.getByTestId('item-row').first().click();
  await inspect('list');
  await page
    .getByRole('button', { name: /^D[ée]tails/ })
    .first()
    .click();
  await inspect('list-item');
  await press('common.close');
  await openTab(page, t('tabs.favourites'));
  await expect(getText(page, t('favourites.emptyTitle'))).toBeVisible();
  await inspect('favourites-empty');
  await openTab(page, t('favourites.tabs.family'));
  await inspect('family-empty');
  await press('family.write');
  await press('common.save');
  await inspect('family-form-errors');
  await press('common.back');
  await openTab(page, t('tabs.explore'));
  await expect(getButton(page, /^Mali/)).toBeVisible();
  await inspect('explore');
  await getField(page, t('explore.search')).fill('thieboudiene');
  await expect(page.getByTestId('recipe-card').first()).toBeVisible();
  await inspect('search');
  await page.getByTestId('recipe-card').first().click();
  await press('recipe.save');
  await inspect('recipe');
  await page
    .getByRole('heading', { name: t('recipe.steps') })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await inspect('recipe-steps');
  await getText(page, t('recipe.modelWritten')).scrollIntoViewIfNeeded();
  await inspect('recipe-actions');
  await press('recipe.substitutes');
  await inspect('substitutes');
  await press('common.close');
  await press('family.copy');
  await page.getByTestId('ingredient-line-1').scrollIntoViewIfNeeded();
  await inspect('family-form');
  await press('common.back');
  await press('recipe.startCooking');
  await press('cook.next');
  await getButton(page, new RegExp(`^${t('cook.startTimer')} \\d`))
    .first()
    .click();
  await inspect('cook');
  await press('common.close');
  await press('recipe.addToWeek');
  await inspect('add-to-week');
  await press('common.close');
  await press('common.back');

  await press('profile.title');
  await expect(getButton(page, t('profile.signOut'))).toBeVisible();
  await inspect('profile');
  await press('profile.delete');
  await inspect('delete-account');
  await press('common.close');
  await pressRow('household.title');
  await press('household.createInvitation');
  await expect(page.getByTestId('invitation-code')).toBeVisible();
  await inspect('household');
  await press('common.back');
  await press('privacy.title');
  await expect(getText(page, t('privacy.phone.title'))).toBeVisible();
  await inspect('privacy');
  await press('common.back');
  await pressRow('profile.tastes');
  await expect(getButton(page, t('common.save'))).toBeVisible();
  await inspect('tastes');
  await press('common.back');
  await press('common.back');

  await openTab(page, t('tabs.week'));
  await page.context().setOffline(true);
  await getText(page, t('week.swap')).first().click();
  await inspect('week-offline');
};
