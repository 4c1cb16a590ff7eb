import { openSettings } from 'expo-linking';
import { scheduleNotificationAsync } from 'expo-notifications';
import { fireEvent, screen } from 'expo-router/testing-library';
import { pressButton } from '../../../test/native/press';
import { recipe, renderScreen } from '../../../test/native/render-screen';
import { AssistantView } from '../assistant/AssistantView';
import { CookView } from '../cook/CookView';
import { ExploreView } from '../explore/ExploreView';
import { FamilyRecipeView } from '../family-recipe/FamilyRecipeView';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

test('Explore says when nothing matches', async () => {
  await renderScreen(<ExploreView />);
  fireEvent.changeText(await screen.findByLabelText('Plat, ingrédient ou pays'), 'xylophone');
  expect(await screen.findByText('Aucune recette ne correspond')).toBeOnTheScreen();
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

test('a family recipe starts from a catalogue recipe', async () => {
  await renderScreen(<FamilyRecipeView originId={recipe.id} />);
  expect(await screen.findByDisplayValue('Riz blanc')).toBeOnTheScreen();
});
