import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { editorMessages } from '../../mobile/lib/i18n/messages/editor';
import { createCook } from '../support/backend';
import { createUniqueWord, readSample } from '../support/drafts';
import { createEditor, readStoredRecipe, saveNewRecipe } from '../support/editor';
import { chooseFile, selectMatches } from './editor-support';
import { getButton, getText, signIn, test } from './support';

test('a cook’s browser never downloads the console', async ({ page, context, request }) => {
  const scriptUrls = new Set<string>();
  // The context also reports the service worker's precaching.
  context.on('request', (sent) => sent.url().endsWith('.js') && scriptUrls.add(sent.url()));
  await signIn(page, await createCook());
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.goto('/editor');
  await expect(page.getByRole('navigation')).toBeVisible();

  expect([...scriptUrls].join()).toContain('/service-worker');
  for (const url of scriptUrls) {
    const script = await (await request.get(url)).text();
    expect(script.includes(editorMessages.en.list.emptyHint), url).toBe(false);
  }
});

test('a selection is verified, except what fails a check', async ({ page }) => {
  const [editor, query] = [await createEditor(), createUniqueWord()];
  for (const country of ['SN', 'ML', null])
    await saveNewRecipe(editor, { aliases: [query], country });
  await signIn(page, editor);
  await selectMatches(page, query, 3);
  await getButton(page, 'Verify').click();
  await getButton(page, 'Verify 3 recipes').click();

  await expect(getText(page, 'To fix first: 1')).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('radio', { name: 'Verified · 2' })).toBeVisible();
});

test('the next page opens at its first row', async ({ page }) => {
  await signIn(page, await createEditor());
  await page.goto('/editor');
  await getButton(page, 'Next page').click();
  await expect(getText(page, '26–50 of')).toBeVisible();
  await expect(page.getByTestId('editor-row').first()).toBeInViewport();
});

test('Select all reaches every page', async ({ page }) => {
  await signIn(page, await createEditor());
  await page.goto('/editor');
  await getButton(page, /^Select all/).click();
  await expect(getText(page, /^[2-9]\d{3} selected/)).toBeVisible();
});

test('an import is previewed with its problems, then stored once', async ({ page }) => {
  const file = Buffer.from(`Titre;Ingrédients\n${createUniqueWord()};huile ou beurre\nSoupe;`);
  await signIn(page, await createEditor());
  await page.goto('/editor?view=import');
  await chooseFile(page, file);
  await expect(getText(page, 'Not understood: huile ou beurre')).toBeVisible();
  await expect(getText(page, 'Row 3 · Soupe · The ingredients are missing.')).toBeVisible();

  await getButton(page, 'Import 1 draft').click();
  await expect(getText(page, '1 draft created')).toBeVisible();
  await chooseFile(page, file);
  await expect(getText(page, '1 recipe already exists')).toBeVisible();
});

test('a file that is not UTF-8 gets the cause and the fix', async ({ page }) => {
  await signIn(page, await createEditor());
  await page.goto('/editor?view=import');
  await chooseFile(page, Buffer.from(readSample('recipes.csv'), 'latin1'));
  await expect(getText(page, 'In Excel, choose Save As, then “CSV UTF-8”')).toBeVisible();
});

for (const format of ['Spreadsheet (CSV)', 'schema.org (JSON-LD)']) {
  test(`an export as ${format} imports back the same`, async ({ page }) => {
    const editor = await createEditor();
    const recipe = await saveNewRecipe(editor);
    await signIn(page, editor);
    await selectMatches(page, recipe.title.en, 1);
    await getButton(page, 'Export').click();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: format }).click();
    const content = await readFile(await (await download).path(), 'utf8');

    const copyId = `${recipe.id}-copy`;
    await page.goto('/editor?view=import');
    await chooseFile(page, Buffer.from(content.replace(recipe.id, copyId)));
    await getButton(page, 'Import 1 draft').click();
    await expect.poll(() => readStoredRecipe(copyId)).toEqual({ ...recipe, id: copyId });
  });
}
