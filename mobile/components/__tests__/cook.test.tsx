import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AndroidAudioUsage,
  cancelScheduledNotificationAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { speak, stop } from 'expo-speech';
import { AppState } from 'react-native';
import { goBack } from '@/lib/navigation';
import { recipe, renderScreen } from '../../../test/native/render-screen';
import { CookView } from '../cook/CookView';
import { renderTimerLayout } from '../cook/TimerLayout';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('@/lib/navigation', () => ({ goBack: jest.fn() }));

const twoStepRecipe = {
  ...recipe,
  steps: [...recipe.steps, { text: { fr: 'Servez.', en: 'Serve.' } }],
};

const pressButton = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};
const renderCookMode = () =>
  renderScreen(renderTimerLayout({ children: <CookView recipe={twoStepRecipe} servings={4} /> }));
const startTimer = async () => {
  await renderCookMode();
  await pressButton(/^Lancer 20/);
  return scheduleNotificationAsync.mock.lastCall[0];
};
const submitMinutes = async (buttonName, minutes) => {
  await renderCookMode();
  await pressButton(buttonName);
  fireEvent.changeText(screen.getByLabelText('Minutes'), minutes);
  await pressButton('Lancer');
};

test.each(['Modifier la durée', 'Ajouter un minuteur'])(
  '"%s" schedules the typed duration',
  async (name) => {
    await submitMinutes(name, '7');
    const [{ trigger }] = scheduleNotificationAsync.mock.lastCall;
    expect((trigger.date - Date.now()) / 60_000).toBeCloseTo(7, 0);
  },
);

test('an empty duration is refused', async () => {
  await submitMinutes('Ajouter un minuteur', '');
  expect(screen.getByText(/^Indiquez une durée/)).toBeOnTheScreen();
});

test('the channel rings at the alarm volume', async () => {
  await startTimer();
  expect(setNotificationChannelAsync.mock.lastCall[1].audioAttributes.usage).toBe(
    AndroidAudioUsage.ALARM,
  );
});

test('a granted permission is not requested again', async () => {
  await startTimer();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a running timer is scheduled again when the app resumes', async () => {
  AppState.addEventListener.mockClear();
  const request = await startTimer();
  scheduleNotificationAsync.mockClear();
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledWith(request));
});

test('finishing the dish cancels its alarm', async () => {
  const { identifier } = await startTimer();
  await pressButton('Étape suivante');
  jest.setSystemTime(Date.now() + 1000);
  await pressButton(/^À table/);
  expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});

test('a double tap on the way to the last step does not finish the dish', async () => {
  await renderCookMode();
  goBack.mockClear();
  await pressButton('Étape suivante');
  await pressButton(/^À table/);
  expect(goBack).not.toHaveBeenCalled();
});

test('a step is read aloud in its language', async () => {
  await renderCookMode();
  await pressButton('Lire l’étape à voix haute');
  expect(speak).toHaveBeenCalledWith(
    'Cuisez le riz 20 min.',
    expect.objectContaining({ language: 'fr' }),
  );
});

test('the reading stops at the next step', async () => {
  await renderCookMode();
  await pressButton('Lire l’étape à voix haute');
  stop.mockClear();
  await pressButton('Étape suivante');
  expect(stop).toHaveBeenCalled();
});
