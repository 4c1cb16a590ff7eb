import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { pressButton, pressByRole } from '../../../test/native/press';
import { plan, renderScreen } from '../../../test/native/render-screen';
import { OnboardingView } from '../profile/OnboardingView';

const openCountriesStep = async () => {
  const api = await renderScreen(<OnboardingView />, {}, { favourite_countries: [] });
  await pressButton('Continuer');
  await pressButton('Continuer');
  return api;
};

const completeOnboarding = async () => {
  const api = await openCountriesStep();
  await pressByRole('checkbox', 'Mali');
  await pressButton('Générer mon menu');
  return api;
};

test('no menu can be generated until a country is chosen', async () => {
  await openCountriesStep();
  expect(screen.getByRole('button', { name: 'Générer mon menu' })).toBeDisabled();
});

test('the last step saves the answers', async () => {
  const api = await completeOnboarding();
  expect(api.createProfile).toHaveBeenCalledWith(
    expect.objectContaining({ favourite_countries: ['ML'], locale: 'fr' }),
  );
});

test('the last step generates this week’s menu', async () => {
  const api = await completeOnboarding();
  expect(api.call).toHaveBeenCalledWith(
    'generateMenu',
    expect.objectContaining({ week_start: plan.week_start }),
    undefined,
  );
});

test('Android’s back button returns to the previous onboarding step', async () => {
  await renderScreen(<OnboardingView />);
  await pressButton('Continuer');
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.getByRole('heading', { name: /Combien/ })).toBeOnTheScreen();
});
