import { screen } from 'expo-router/testing-library';
import { pressButton, pressByRole } from '../../../test/native/press';
import { renderScreen } from '../../../test/native/render-screen';
import { RhythmView } from '../rhythm/RhythmView';

test('saving sends only what has changed', async () => {
  const api = await renderScreen(<RhythmView />);
  await pressByRole('checkbox', /Ramadan/);
  await pressButton('Enregistrer');
  expect(api.updateProfile).toHaveBeenCalledWith({ ramadan: true });
});

test('Ramadan removes lunch from the meals to plan', async () => {
  await renderScreen(<RhythmView />);
  const lunchRow = await screen.findByText('Déjeuner');
  await pressByRole('checkbox', /Ramadan/);
  expect(lunchRow).not.toBeOnTheScreen();
});
