import { expect, type Page } from '@playwright/test';
import { createCookWithWeek, planRecipe } from '../support/backend';
import type { InspectScreen } from './screen-tour';
import { createTranslator, getButton, getField, getText, openTab, signIn } from './support';

/** Walks through the screens of a home-style week with prices. */
export const tourPlanningScreens = async (
  page: Page,
  locale: 'fr' | 'en',
  inspect: InspectScreen,
) => {
  const t = createTranslator(locale);
  const press = (key: string) => getButton(page, t(key)).last().click();
  const pressRow = (key: string) =>
    page
      .getByRole('button', { name: new RegExp(`^${t(key)}`) })
      .first()
      .click();
  const openLunchPage = async (name: string) => {
    await page
      .getByRole('button', { name: /^Options/ })
      .nth(1)
      .click();
    await press(`week.pageLinks.${name}`);
  };
  const cook = await createCookWithWeek({ locale, menu_style: 'home', household_size: 8 });
  await planRecipe(cook, 'sn-mafe', 6, 'lunch');
  await signIn(page, cook);

  await press('rhythm.style');
  await inspect('menu-style');
  await press('common.close');
  await press('rhythm.title');
  await pressRow('meals.dinner');
  await inspect('meal-rule');
  await press('common.done');
  await pressRow('rhythm.cookingDays');
  await page.getByRole('dialog').getByRole('checkbox').last().click();
  await inspect('cooking-days');
  await press('common.done');
  await inspect('rhythm-kitchen');
  await pressRow('prices.title');
  await page.getByRole('radio', { name: /^S[eé]n[eé]gal/ }).click();
  await expect(getText(page, '≈')).toBeVisible();
  await getField(page, t('prices.budgetField')).fill('40');
  await page.keyboard.press('Enter');
  await inspect('budget-question');
  await getField(page, t('prices.budgetField')).fill('40.000 F');
  await page.keyboard.press('Enter');
  await expect(getButton(page, t('prices.removeBudget'))).toBeVisible();
  await inspect('budget');
  await press('common.back');
  await press('common.save');

  await page
    .getByRole('tablist', { name: t('week.days') })
    .getByRole('tab')
    .last()
    .click();
  await inspect('week-costs');
  await openLunchPage('sides');
  await page.getByRole('dialog').getByRole('checkbox').last().click();
  await expect(page.getByRole('dialog').getByRole('checkbox', { checked: true })).toBeVisible();
  await inspect('sides');
  await press('common.close');
  await openLunchPage('habit');
  await inspect('habit');
  await press('common.close');
  await openLunchPage('cheaper');
  await expect(getText(page.getByRole('dialog'), '≈').first()).toBeVisible();
  await inspect('cheaper');
  await press('common.close');
  await openLunchPage('pot');
  await press('week.pot.useFreezer');
  await page.getByRole('dialog').getByRole('checkbox').last().click();
  await inspect('pot');
  await getButton(page, t('week.pot.save', { count: 2 })).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await inspect('week-pot');
  await page
    .getByRole('button', { name: /^Options/ })
    .nth(1)
    .click();
  await press('week.empty');
  await expect(getText(page, t('week.notices.title'))).toBeVisible();
  await inspect('notice');
  await press('common.cancel');
  await press('common.close');
  await pressRow('meals.lunch');
  await getText(page, t('prices.recipeCost', { amount: '' })).evaluate((note) =>
    note.scrollIntoView({ block: 'center' }),
  );
  await inspect('meal-recipe');
  await press('common.back');
  await press('week.overview');
  await inspect('week-overview');
  await press('common.back');
  await press('week.regenerate');
  await inspect('regenerate');
  await press('week.copy');
  await inspect('copy-week');
  await press('common.close');

  await openTab(page, t('tabs.list'));
  await expect(page.getByTestId('list-cost')).toBeVisible();
  await inspect('list-costs');
  await page
    .getByRole('button', { name: /^D[ée]tails/ })
    .first()
    .click();
  await inspect('paid-price');
};
