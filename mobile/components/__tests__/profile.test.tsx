import { fireEvent, screen } from 'expo-router/testing-library';
import { pressButton, pressByRole } from '../../../test/native/press';
import { renderScreen } from '../../../test/native/render-screen';
import { AccountDeletionView } from '../profile/AccountDeletionView';
import { ProfileView } from '../profile/ProfileView';

test('choosing English translates the screen', async () => {
  await renderScreen(<ProfileView />);
  await pressByRole('radio', 'English');
  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

test('deletion is disabled until DELETE is typed', async () => {
  await renderScreen(<ProfileView />);
  await pressButton('Supprimer mon compte et mes données');
  expect(await screen.findByRole('button', { name: 'Supprimer définitivement' })).toBeDisabled();
});

test('a confirmed deletion reaches the server', async () => {
  const api = await renderScreen(<ProfileView />);
  await pressButton('Supprimer mon compte et mes données');
  fireEvent.changeText(screen.getByLabelText('Tapez DELETE pour confirmer'), 'DELETE');
  await pressButton('Supprimer définitivement');
  expect(api.call).toHaveBeenCalledWith('deleteAccount', {}, expect.any(Number));
});

test('the public deletion page leads a signed-out visitor to sign-in', async () => {
  await renderScreen(<AccountDeletionView />);
  await pressButton('Se connecter');
  expect(screen).toHavePathname('/welcome/sign-in');
});
