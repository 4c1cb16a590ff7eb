import type { Locale } from '@calebasse/core';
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

export const signUpWithPassword = async (email: string, password: string): Promise<void> => {
  await withTimeout(createUserWithEmailAndPassword(auth, email, password));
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

export const requestSignInLink = async (email: string, locale: Locale): Promise<void> => {
  await call('sendMagicLink', { email, locale });
};

export const signInWithLink = async (
  email: string,
  token: string,
): Promise<{ isPasswordRemoved: boolean }> => {
  const { custom_token, password_removed } = await call('exchangeMagicLink', { email, token });
  await withTimeout(signInWithCustomToken(auth, custom_token));
  return { isPasswordRemoved: password_removed };
};

export const setPassword = async (password: string): Promise<void> => {
  if (!auth.currentUser) throw new Error('setPassword requires a signed-in user');
  await withTimeout(updatePassword(auth.currentUser, password));
};

export const signOutUser = (): Promise<void> => signOut(auth);
