import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { settings } from '../settings';
import { type AccountApi, createAccountApi } from './account-api';
import { firebaseApp, functions } from './firebase';

export const openAccountApi = (userId: string): AccountApi => {
  const firestore = getFirestore(firebaseApp);
  if (settings.firestoreUrl) {
    const { hostname, port } = new URL(settings.firestoreUrl);
    connectFirestoreEmulator(firestore, hostname, Number(port));
  }
  return createAccountApi({ firestore, functions, userId });
};
