import { FUNCTIONS_REGION } from '@calebasse/core';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { settings } from '../settings';
import { authPersistence } from './auth-persistence';

export const firebaseApp = initializeApp({
  apiKey: settings.apiKey,
  projectId: settings.projectId,
});
export const auth = initializeAuth(firebaseApp, { persistence: authPersistence });
export const functions = getFunctions(firebaseApp, FUNCTIONS_REGION);

if (settings.authUrl) connectAuthEmulator(auth, settings.authUrl, { disableWarnings: true });
if (settings.functionsUrl) {
  const { hostname, port } = new URL(settings.functionsUrl);
  connectFunctionsEmulator(functions, hostname, Number(port));
}
