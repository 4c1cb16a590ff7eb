import { expect, test } from 'vitest';
import { createCook } from '../support/backend';
import { createEditor, readStoredRecipe, saveChanges, saveNewRecipe } from '../support/editor';

const editor = await createEditor();

const applyAction = async (action, { id, revision }, user = editor) =>
  (await user.call('changeRecipeStatus', { action, recipes: [{ id, revision }] })).outcomes[id];

test('bulk Verify holds back a likely duplicate', async () => {
  const { title } = await saveNewRecipe(editor, {}, 'verify');
  const copy = await saveNewRecipe(editor, { title });
  expect(await applyAction('verify', copy)).toBe('duplicate');
  expect((await readStoredRecipe(copy.id)).status).toBe('draft');
});

test('a draft can be deleted', async () => {
  const draft = await saveNewRecipe(editor);
  await applyAction('delete', draft);
  expect(await readStoredRecipe(draft.id)).toBeUndefined();
});

test('a verified recipe cannot be deleted', async () => {
  expect(await applyAction('delete', await saveNewRecipe(editor, {}, 'verify'))).toBe('conflict');
});

test('a draft that changed since it was selected is not deleted', async () => {
  const draft = await saveNewRecipe(editor);
  await saveChanges(editor, draft, { total_minutes: 50 });
  expect(await applyAction('delete', draft)).toBe('conflict');
});

test('a cook cannot delete a draft', async () => {
  await expect(
    applyAction('delete', await saveNewRecipe(editor), await createCook()),
  ).rejects.toThrow('permission-denied');
});
