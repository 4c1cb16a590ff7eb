import { OFFLINE_ENVIRONMENT } from '../../dev/stack/config';

export const BUILD_ENVIRONMENT = {
  ...OFFLINE_ENVIRONMENT,
  EXPO_NO_DOTENV: '1',
  NODE_ENV: 'production',
};

export const PRODUCTION_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-project',
  EXPO_PUBLIC_APP_URL: 'https://calebasse.example',
};
