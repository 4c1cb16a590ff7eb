import { getStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { renderScreen } from '../../../test/native/render-screen';
import { FamilyRecipeView } from '../family-recipe/FamilyRecipeView';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const MESSAGE = 'Riz de maman\nPour 6 personnes\n3 verres de riz\nCuire 20 min';

const pressButton = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

const openForm = (clipboardText) => {
  getStringAsync.mockResolvedValue(clipboardText);
  return renderScreen(<FamilyRecipeView originId={undefined} />);
};

const saveDraft = async ({ call }) => {
  await pressButton('Enregistrer');
  return call.mock.calls.find(([name]) => name === 'saveFamilyRecipe')[1].draft;
};

test('a pasted recipe is saved as it was read', async () => {
  const api = await openForm(MESSAGE);
  await pressButton('Coller une recette');
  expect(await saveDraft(api)).toMatchObject({
    title: { fr: 'Riz de maman' },
    base_servings: 6,
    ingredients: [{ key: 'rice', quantity: 3, unit: 'glass' }],
  });
});

test('an empty clipboard says what to do', async () => {
  await openForm('');
  await pressButton('Coller une recette');
  expect(screen.getByText(/Copiez d’abord le message/)).toBeOnTheScreen();
});

test('pasting over typed text asks first', async () => {
  await openForm(MESSAGE);
  fireEvent.changeText(await screen.findByLabelText('Nom du plat'), 'Mon plat');
  await pressButton('Coller une recette');
  expect(screen.getByRole('button', { name: 'Remplacer' })).toBeOnTheScreen();
});

test('the time can be typed as 1h30', async () => {
  const api = await openForm(MESSAGE);
  await pressButton('Coller une recette');
  fireEvent.changeText(screen.getByLabelText('Durée (min)'), '1h30');
  expect((await saveDraft(api)).total_minutes).toBe(90);
});
