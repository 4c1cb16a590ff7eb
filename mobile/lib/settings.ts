// Expo inlines each `process.env.EXPO_PUBLIC_…` at build time; app.config.ts checks the required ones.
export const settings = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appUrl: process.env.EXPO_PUBLIC_APP_URL,
  // Unset, these three default to Google's servers.
  authUrl: process.env.EXPO_PUBLIC_AUTH_URL,
  firestoreUrl: process.env.EXPO_PUBLIC_FIRESTORE_URL,
  functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
};
