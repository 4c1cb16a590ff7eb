import { expect, type Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { editorMessages } from '../../mobile/lib/i18n/messages/editor';
import { recipeFormMessages } from '../../mobile/lib/i18n/messages/recipe-form';
import { getButton, getField } from './support';

export const createEditorTranslator = (locale: 'fr' | 'en') => {
  const instance = createInstance();
  const translation = { ...editorMessages[locale], ...recipeFormMessages[locale] };
  instance.init({ lng: locale, initAsync: false, resources: { [locale]: { translation } } });
  return instance.t;
};

export const openForm = (page: Page, { id }: { id: string }) =>
  page.goto(`/editor?view=recipe&id=${id}`);

export const chooseOption = async (page: Page, label: string, option: string) => {
  await getButton(page, new RegExp(`^${label}, `)).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
};

export const addChoice = async (
  page: Page,
  label: string,
  name: string | RegExp,
  query?: string,
) => {
  await getButton(page, `${label}: add`).click();
  const sheet = page.getByRole('dialog', { name: label });
  if (query) await getField(sheet, 'Search').fill(query);
  await sheet.getByRole('button', { name }).first().click();
};

export const chooseFile = async (page: Page, buffer: Buffer, buttonName = 'Choose a file') => {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles({ name: 'recipes.csv', mimeType: 'text/csv', buffer });
};

export const selectMatches = async (page: Page, query: string, matchCount: number) => {
  await page.goto('/editor');
  await getField(page, 'Search titles').fill(query);
  await getButton(page, `Select all (${matchCount})`).click();
  await expect(page.getByText(`${matchCount} selected`)).toBeVisible();
};
