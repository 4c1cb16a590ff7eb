import type { CallableInput, CallableResults, LinkPurpose, Locale } from '@calebasse/core';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { createCallFunction } from './callables';
import { getErrorCode, withTimeout } from './errors';
import { auth, functions } from './firebase';

export interface SignedInUser {
  id: string;
  email: string;
}

const call = createCallFunction(functions);

export const subscribeToUser = (listener: (user: SignedInUser | null) => void): (() => void) =>
  onAuthStateChanged(auth, (user) => listener(user && { id: user.uid, email: user.email ?? '' }));

export const signUpWithPassword = async (
  email: string,
  password: string,
  locale: Locale,
): Promise<void> => {
  await withTimeout(createUserWithEmailAndPassword(auth, email, password));
  // Sign-up does not wait for the mail, and Profile offers to send it again.
  requestLink(email, locale, 'verify').catch((error) =>
    console.warn('Could not send the verification link', error),
  );
};

export const signInWithPassword = async (email: string, password: string): Promise<void> => {
  await withTimeout(signInWithEmailAndPassword(auth, email, password));
};

export const requestPasswordReset = async (email: string, locale: Locale): Promise<void> => {
  auth.languageCode = locale;
  await withTimeout(sendPasswordResetEmail(auth, email)).catch((error: unknown) => {
    // The screen must not reveal who has an account.
    if (getErrorCode(error) !== 'auth/user-not-found') throw error;
  });
};

export const requestLink = async (
  email: string,
  locale: Locale,
  purpose: LinkPurpose,
): Promise<void> => {
  await call('sendMagicLink', { email, locale, purpose });
};

/** Signs in with the link, unless it first needs the account's password. */
export const exchangeLink = async (
  request: CallableInput<'exchangeMagicLink'>,
): Promise<CallableResults['exchangeMagicLink']> => {
  const result = await call('exchangeMagicLink', request);
  if (result.status === 'signed_in')
    await withTimeout(signInWithCustomToken(auth, result.custom_token));
  return result;
};

export const fetchIsEmailVerified = async (): Promise<boolean> => {
  await auth.authStateReady();
  await auth.currentUser?.reload();
  return auth.currentUser?.emailVerified ?? true;
};

export const setPassword = async (password: string): Promise<void> => {
  if (!auth.currentUser) throw new Error('setPassword requires a signed-in user');
  const { email } = auth.currentUser;
  await withTimeout(updatePassword(auth.currentUser, password));
  // The change ends every session that began before it, this one included.
  await signInWithPassword(email ?? '', password);
};

export const signOutUser = (): Promise<void> => signOut(auth);
