import { act, fireEvent, screen } from 'expo-router/testing-library';
import { recipe, renderScreen } from '../../../test/native/render-screen';
import { ExploreView } from '../explore/ExploreView';
import { FavouritesView } from '../explore/FavouritesView';
import { OnboardingView } from '../profile/OnboardingView';
import { ProfileView } from '../profile/ProfileView';
import { RecipeView } from '../recipe/RecipeView';
import { ShoppingView } from '../shopping/ShoppingView';
import { WeekView } from '../week/WeekView';
import { PasswordForm } from '../welcome/PasswordForm';
import { WelcomeView } from '../welcome/WelcomeView';

const pressButton = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

test('Welcome switches language', async () => {
  await renderScreen(<WelcomeView />);
  await pressButton('English');
  expect(await screen.findByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
});

test('the sign-in form shows a field’s error', async () => {
  await renderScreen(<PasswordForm mode="signIn" />);
  await pressButton('Se connecter');
  expect(await screen.findByText('Saisissez une adresse e-mail complète.')).toBeOnTheScreen();
});

test('Onboarding reaches the countries in two steps', async () => {
  await renderScreen(<OnboardingView />);
  await pressButton('Continuer');
  await pressButton('Continuer');
  expect(await screen.findByRole('checkbox', { name: 'Mali' })).not.toBeChecked();
});

test('This Week says when no other dish fits', async () => {
  await renderScreen(<WeekView />, { call: async () => ({ status: 'none' }) });
  await pressButton(/Changer le plat de .* soir/);
  expect(
    await screen.findByText('Aucun autre plat ne correspond à vos préférences'),
  ).toBeOnTheScreen();
});

test('This Week offers a retry when its listener fails', async () => {
  const subscribeToPlan = (_planId, observer) => observer.error(new Error('internal'));
  await renderScreen(<WeekView />, { subscribeToPlan });
  expect(await screen.findByRole('button', { name: 'Réessayer' })).toBeOnTheScreen();
});

test('Recipe Detail scales with the stepper', async () => {
  await renderScreen(<RecipeView recipeId={recipe.id} position={null} />);
  await pressButton('Une personne de plus');
  await pressButton('Une personne de plus');
  expect(await screen.findByText('750 g')).toBeOnTheScreen();
});

test('a shopping row is ticked before the server answers', async () => {
  await renderScreen(<ShoppingView />);
  fireEvent.press(await screen.findByRole('checkbox', { name: /Riz/ }));
  expect(await screen.findByRole('checkbox', { name: /Riz/ })).toBeChecked();
});

test('Explore says when nothing matches', async () => {
  await renderScreen(<ExploreView />);
  fireEvent.changeText(await screen.findByLabelText('Plat, ingrédient ou pays'), 'xylophone');
  expect(await screen.findByText('Aucune recette ne correspond')).toBeOnTheScreen();
});

test('Favourites starts empty', async () => {
  await renderScreen(<FavouritesView />);
  expect(await screen.findByText('Touchez le cœur d’une recette')).toBeOnTheScreen();
});

test('deletion is disabled until DELETE is typed', async () => {
  await renderScreen(<ProfileView />);
  await pressButton('Supprimer mon compte et mes données');
  expect(await screen.findByRole('button', { name: 'Supprimer définitivement' })).toBeDisabled();
});
