import { openSettings } from 'expo-linking';
import { scheduleNotificationAsync } from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { recipe, renderScreen } from '../../../test/native/render-screen';
import { AssistantView } from '../assistant/AssistantView';
import { CookView } from '../cook/CookView';
import { ExploreView } from '../explore/ExploreView';
import { FavouritesView } from '../explore/FavouritesView';
import { FamilyRecipeView } from '../family-recipe/FamilyRecipeView';
import { HouseholdView } from '../household/HouseholdView';
import { OnboardingView } from '../profile/OnboardingView';
import { ProfileView } from '../profile/ProfileView';
import { RecipeView } from '../recipe/RecipeView';
import { RhythmView } from '../rhythm/RhythmView';
import { ShoppingView } from '../shopping/ShoppingView';
import { WeekView } from '../week/WeekView';
import { PasswordForm } from '../welcome/PasswordForm';
import { WelcomeView } from '../welcome/WelcomeView';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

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

test('a denied microphone links to the phone’s settings', async () => {
  await renderScreen(<AssistantView />);
  await pressButton(/^Micro/);
  await pressButton('Ouvrir les réglages');
  expect(openSettings).toHaveBeenCalled();
});

test('starting a timer schedules a notification for its end', async () => {
  await renderScreen(<CookView recipe={recipe} servings={4} />);
  await pressButton(/^Lancer/);
  const [{ trigger }] = scheduleNotificationAsync.mock.lastCall;
  expect((trigger.date - Date.now()) / 60_000).toBeCloseTo(20, 1);
});

test('Android’s back button returns to the previous onboarding step', async () => {
  await renderScreen(<OnboardingView />);
  await pressButton('Continuer');
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.getByRole('heading', { name: /Combien/ })).toBeOnTheScreen();
});

test('Ramadan removes the lunches from the meals to plan', async () => {
  await renderScreen(<RhythmView />);
  fireEvent.press(await screen.findByRole('checkbox', { name: /Ramadan/ }));
  expect(screen.queryByRole('checkbox', { name: 'lundi midi' })).toBeNull();
});

test('an invitation shows its code', async () => {
  await renderScreen(<HouseholdView />, { call: async () => ({ code: 'ABCDE-12345' }) });
  await pressButton('Créer une invitation');
  expect(await screen.findByText('ABCDE-12345')).toBeOnTheScreen();
});

test('a family recipe starts from a catalogue recipe', async () => {
  await renderScreen(<FamilyRecipeView originId={recipe.id} />);
  expect(await screen.findByDisplayValue('Riz blanc')).toBeOnTheScreen();
});
