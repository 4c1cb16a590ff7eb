import { expect } from '@playwright/test';
import { createUniqueWord } from '../support/drafts';
import { createEditor, readStoredRecipe, saveNewRecipe } from '../support/editor';
import { chooseFile, openForm, selectMatches } from './editor-support';
import { getButton, getField, getText, signIn, test } from './support';

const signInAsEditor = async (page) => {
  const editor = await createEditor();
  await signIn(page, editor);
  return editor;
};

test('a selected draft that is then fixed is verified with the selection', async ({ page }) => {
  const recipe = await saveNewRecipe(await signInAsEditor(page), { total_minutes: null });
  await selectMatches(page, recipe.title.en, 1);
  await getText(page, recipe.title.en).click();
  await page
    .getByLabel(/\(min\)/)
    .filter({ visible: true })
    .fill('1h30');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Unsaved changes')).toBeHidden();
  await getButton(page, 'Back').click();
  await getButton(page, 'Verify').click();
  await getButton(page, 'Verify 1 recipe').click();
  await expect(getText(page, 'Done: 1')).toBeVisible();
  expect(await readStoredRecipe(recipe.id)).toMatchObject({
    status: 'verified',
    total_minutes: 90,
  });
});

test('Retire asks about a half-made edit, and does not save it', async ({ page }) => {
  const recipe = await saveNewRecipe(await signInAsEditor(page), {}, 'verify');
  await openForm(page, recipe);
  await getField(page, 'Title (English)').fill('Half');
  await getButton(page, 'Retire').click();
  await getButton(page.getByRole('dialog'), 'Retire').click();
  await expect(getButton(page, 'Restore')).toBeVisible();
  expect(await readStoredRecipe(recipe.id)).toMatchObject({
    status: 'retired',
    title: recipe.title,
  });
});

test('Enter on the last line adds no error', async ({ page }) => {
  await openForm(page, await saveNewRecipe(await signInAsEditor(page)));
  await getField(page, 'Ingredient 3').press('Enter');
  await expect(getField(page, 'Ingredient 4')).toBeFocused();
  await expect(getText(page, /to fix/)).toBeHidden();
});

test('a row that is unticked in the report is left out', async ({ page }) => {
  await signInAsEditor(page);
  const word = createUniqueWord();
  await page.goto('/editor?view=import');
  await chooseFile(page, Buffer.from(`Title,Ingredients\nOne ${word},salt\nTwo ${word},rice`));
  await page.getByRole('checkbox', { name: `Import One ${word}` }).click();
  await getButton(page, 'Import 1 draft').click();
  await expect(getText(page, '1 draft created')).toBeVisible();
  await expect(getText(page, `One ${word}`)).toBeHidden();
});
