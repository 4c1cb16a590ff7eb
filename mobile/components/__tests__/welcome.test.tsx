import { fireEvent, screen } from 'expo-router/testing-library';
import { signInWithPassword } from '@/lib/api/auth';
import { pressButton } from '../../../test/native/press';
import { renderScreen } from '../../../test/native/render-screen';
import { PasswordForm } from '../welcome/PasswordForm';
import { WelcomeView } from '../welcome/WelcomeView';

const submitCredentials = async () => {
  await renderScreen(<PasswordForm mode="signIn" />);
  fireEvent.changeText(await screen.findByLabelText('Adresse e-mail'), 'awa@example.org');
  fireEvent.changeText(screen.getByLabelText('Mot de passe'), 'long password');
  await pressButton('Se connecter');
};

test('Welcome switches language', async () => {
  await renderScreen(<WelcomeView />);
  await pressButton('English');
  expect(await screen.findByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
});

test('Welcome leads to the sign-up form', async () => {
  await renderScreen(<WelcomeView />);
  await pressButton('Créer un compte');
  expect(screen).toHavePathname('/welcome/sign-up');
});

test('the sign-in form shows a field’s error', async () => {
  await renderScreen(<PasswordForm mode="signIn" />);
  await pressButton('Se connecter');
  expect(await screen.findByText('Saisissez une adresse e-mail complète.')).toBeOnTheScreen();
});

test('the sign-in form sends its credentials', async () => {
  await submitCredentials();
  expect(signInWithPassword).toHaveBeenCalledWith('awa@example.org', 'long password');
});

test('the sign-in form says when the password is wrong', async () => {
  signInWithPassword.mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'auth/invalid-credential' }),
  );
  await submitCredentials();
  expect(await screen.findByText('Adresse ou mot de passe incorrect.')).toBeOnTheScreen();
});
