import { getDocumentAsync } from 'expo-document-picker';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { useAccount } from '@/lib/hooks/use-account';
import { recipe, renderScreen } from '../../../test/native/render-screen';
import { RecipeFormView } from '../editor/form/RecipeFormView';
import { ImportView } from '../editor/import/ImportView';
import { RecipeListView } from '../editor/list/RecipeListView';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 2;
    arrayBuffer = async () => Uint8Array.of(0xc3, 0xa9).buffer;
  },
}));

/** Answers the named callables; any other stays pending. */
const createCall = (results) =>
  jest.fn((name) => (name in results ? Promise.resolve(results[name]) : new Promise(() => {})));

const FormWithDictionary = () => {
  const { catalogue } = useAccount();
  useEffect(() => catalogue.start(), [catalogue]);
  return <RecipeFormView recipeId={recipe.id} />;
};

test('the list offers Retire for a selected recipe', async () => {
  const listRecipes = {
    recipes: [{ ...recipe, failure_count: 0 }],
    counts: { draft: 0, verified: 1, retired: 0 },
    next_cursor: null,
  };
  await renderScreen(<RecipeListView />, { call: createCall({ listRecipes }) });
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Sélectionner Riz blanc' }));
  expect(screen.getByRole('button', { name: 'Retirer' })).toBeOnTheScreen();
});

test('the list offers a retry when it fails to load', async () => {
  await renderScreen(<RecipeListView />, { call: () => Promise.reject(new Error('internal')) });
  expect(await screen.findByRole('button', { name: 'Réessayer' })).toBeOnTheScreen();
});

test('the form reads a typed ingredient line', async () => {
  const call = createCall({ getRecipe: { recipe } });
  await renderScreen(<FormWithDictionary />, { call });
  fireEvent.press(await screen.findByRole('button', { name: 'Ajouter un ingrédient' }));
  const field = screen.getByLabelText('Ingrédient 2');
  fireEvent.changeText(field, '1,5 kg de riz');
  fireEvent(field, 'submitEditing');
  expect(await screen.findByLabelText('Quantité 2')).toHaveDisplayValue('1,5');
});

test('the form saves a line that was marked optional', async () => {
  const call = createCall({ getRecipe: { recipe } });
  await renderScreen(<FormWithDictionary />, { call });
  fireEvent.press(await screen.findByRole('button', { name: /^Facultatif ou servi à part/ }));
  const sheet = screen.getAllByLabelText('Facultatif ou servi à part').at(-1);
  fireEvent.press(within(sheet).getByRole('button', { name: 'Riz' }));
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Publier la correction' })),
  );
  const [, request] = call.mock.calls.find(([name]) => name === 'saveRecipe');
  expect(request.recipe.ingredients).toMatchObject([{ key: 'rice', optional: true }]);
});

test('a step keeps its starch marker when its text is edited', async () => {
  const steps = recipe.steps.map((step) => ({ ...step, for_starch: true }));
  const call = createCall({ getRecipe: { recipe: { ...recipe, steps } } });
  await renderScreen(<FormWithDictionary />, { call });
  fireEvent.changeText(await screen.findByLabelText('Étape 1 (français)'), 'Cuisez.');
  expect(screen.getByLabelText('Étapes du féculent')).toHaveTextContent(/Étape 1/);
});

test('a picked file is sent as UTF-8 text for a dry run', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a.csv', uri: 'file:///a.csv' }] });
  const { call } = await renderScreen(<ImportView />);
  const button = await screen.findByRole('button', { name: /Choisir un fichier/ });
  await act(async () => fireEvent.press(button));
  const expectedRequest = { content: 'é', file_name: 'a.csv', dry_run: true };
  expect(call).toHaveBeenCalledWith('importRecipes', expectedRequest, expect.any(Number));
});
