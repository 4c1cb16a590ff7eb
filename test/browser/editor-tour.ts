import { expect, type Page } from '@playwright/test';
import { createUniqueWord, readSample } from '../support/drafts';
import { createEditor, readStoredRecipe, saveChanges } from '../support/editor';
import { chooseFile, createEditorTranslator, openForm } from './editor-support';
import type { InspectScreen } from './screen-tour';
import { createTranslator, getButton, getField, getText, signIn } from './support';

/** Walks an editor through every view and sheet of the console, calling `inspect` on each. */
export const tourEditorScreens = async (
  page: Page,
  locale: 'fr' | 'en',
  inspect: InspectScreen,
) => {
  const t = createEditorTranslator(locale);
  const press = (key: string, values = {}) => getButton(page, t(key, values)).click();
  const closeSheet = () => getButton(page, createTranslator(locale)('common.close')).click();
  const inspectSection = async (field: string, screenName: string) => {
    const heading = page.getByRole('heading', { name: t(`fields.${field}`), exact: true });
    await heading.evaluate((element) => element.scrollIntoView());
    await inspect(screenName);
  };
  const editor = await createEditor({ locale });

  await signIn(page, editor);
  await page.goto('/editor');
  await expect(page.getByTestId('editor-row').first()).toBeVisible();
  await inspect('editor-list');
  await getField(page, t('list.search')).fill(createUniqueWord());
  await expect(getText(page, t('list.emptyTitle'))).toBeVisible();
  await inspect('editor-empty');
  await getField(page, t('list.search')).fill('poulet');
  await page.getByTestId('editor-row').getByRole('checkbox').first().click();
  await inspect('editor-selection');
  await press('actions.retire');
  await inspect('editor-bulk-action');
  await closeSheet();
  await press('export.title');
  await inspect('editor-export');

  await openForm(page, { id: 'sn-poulet-yassa' });
  await expect(getText(page, t('checks.passed'))).toBeVisible();
  await inspect('editor-form');
  for (const field of ['ingredients', 'advance', 'art'])
    await inspectSection(field, `editor-${field}`);
  await page
    .getByRole('heading', { name: t('facts.title') })
    .evaluate((element) => element.scrollIntoView());
  await inspect('editor-facts');
  await press('choice.add', { label: t('facts.starchAlternatives') });
  await inspect('editor-recipe-search');
  await closeSheet();
  await getButton(page, new RegExp(`^${t('country')}, `)).click();
  await inspect('editor-options');
  await closeSheet();
  await press('form.preview');
  await inspect('editor-preview');

  await page.goto('/editor?view=import');
  await expect(getText(page, t('import.emptyTitle'))).toBeVisible();
  await inspect('editor-import');
  const content = `${readSample('recipes.csv').replace(/au miel|beurre/g, createUniqueWord())}Soupe\n`;
  await chooseFile(page, Buffer.from(content), t('import.file'));
  await expect(getText(page, 'Bananes').first()).toBeVisible();
  await inspect('editor-import-report');
  await getButton(page, /^Import\w* \d/).click();
  await getButton(page, /^Bananes/).click();
  await getField(page, t('fields.base_servings')).fill('3');
  await inspect('editor-failures');
  await inspectSection('ingredients', 'editor-unknown-line');
  await press('lines.createEntry');
  await inspect('editor-dictionary-entry');
  await closeSheet();

  const recipe = await readStoredRecipe(new URL(page.url()).searchParams.get('id'));
  await saveChanges(editor, recipe, { base_servings: 5, total_minutes: 15 });
  await press('form.save');
  await expect(getText(page, t('conflict.title'))).toBeVisible();
  await page.context().setOffline(true);
  await inspect('editor-conflict-offline');
};
