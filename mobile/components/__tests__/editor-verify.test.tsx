import { fireEvent, screen } from 'expo-router/testing-library';
import { pressButton } from '../../../test/native/press';
import { recipe, renderScreen } from '../../../test/native/render-screen';
import { RecipeFormView } from '../editor/form/RecipeFormView';

const draft = { ...recipe, status: 'draft' };

/** Opens a draft whose save resolves with `saveResult`. */
const renderDraft = (saveResult, storedRecipe = draft) => {
  const results = { getRecipe: { recipe: storedRecipe }, saveRecipe: saveResult };
  const call = jest.fn(async (name) => results[name] ?? new Promise(() => {}));
  return renderScreen(<RecipeFormView recipeId={draft.id} />, { call });
};

test('Verify sends the draft with its revision', async () => {
  const api = await renderDraft();
  await pressButton('Vérifier');
  const expectedRequest = {
    recipe: expect.objectContaining({ id: draft.id }),
    base_revision: draft.revision,
    action: 'verify',
  };
  expect(api.call).toHaveBeenCalledWith('saveRecipe', expectedRequest, expect.any(Number));
});

test('an accepted draft is shown as verified', async () => {
  await renderDraft({ status: 'saved', record: { recipe: { ...recipe, revision: 2 } } });
  await pressButton('Vérifier');
  expect(await screen.findByText('Vérifiée')).toBeOnTheScreen();
});

test('the form says when the server rejects the draft', async () => {
  await renderDraft({ status: 'failed', failures: [] });
  await pressButton('Vérifier');
  expect(await screen.findByText(/^Rien n’a été publié/)).toBeOnTheScreen();
});

test('the rejection gives the first failure and its field', async () => {
  await renderDraft({ status: 'failed', failures: [] }, { ...draft, total_minutes: null });
  await pressButton('Vérifier');
  expect(await screen.findByText(/publié\. Durée \(min\)\s: À compléter/)).toBeOnTheScreen();
});

test('Restore sends the stored recipe, without an unsaved edit', async () => {
  const api = await renderDraft(undefined, { ...recipe, status: 'retired' });
  fireEvent.changeText(await screen.findByLabelText('Étape 1 (français)'), 'Cuisez le');
  await pressButton('Rétablir');
  const expectedRequest = expect.objectContaining({
    recipe: expect.objectContaining({ steps: recipe.steps }),
    action: 'restore',
  });
  expect(api.call).toHaveBeenCalledWith('saveRecipe', expectedRequest, expect.any(Number));
});
