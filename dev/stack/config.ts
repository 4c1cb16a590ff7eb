import path from 'node:path';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  web: 8081,
  speech: 8178,
  recipeSource: 8095,
  smtp: 1025,
  inbox: 1080,
};

/** Without these, Google's auth library probes the cloud metadata address and Expo calls home. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
};

/** One set of emulators and stand-ins. Stacks with different port offsets run side by side. */
export interface StackConfig {
  projectId: string;
  /** Holds the generated Firebase project, its logs and its saved data. */
  directory: string;
  ports: typeof BASE_PORTS;
  /** The interface that the emulators listen on. */
  listenHost: string;
  /** The host that the app connects to. */
  publicHost: string;
}

export const createStackConfig = (options: {
  projectId: string;
  directory: string;
  portOffset?: number;
  lanHost?: string;
}): StackConfig => {
  const { projectId, directory, portOffset = 0, lanHost } = options;
  const ports = { ...BASE_PORTS };
  for (const name of Object.keys(ports) as (keyof typeof ports)[]) ports[name] += portOffset;
  return {
    projectId,
    directory: path.join(ROOT_DIRECTORY, directory),
    ports,
    listenHost: lanHost ? '0.0.0.0' : LOOPBACK_HOST,
    publicHost: lanHost ?? LOOPBACK_HOST,
  };
};

export const getServiceUrl = (config: StackConfig, service: keyof StackConfig['ports']): string =>
  `http://${config.publicHost}:${config.ports[service]}`;

export const getAppSettings = (config: StackConfig): Record<string, string> => ({
  ...OFFLINE_ENVIRONMENT,
  // A developer's mobile/.env holds a real project's settings.
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: config.projectId,
  EXPO_PUBLIC_APP_URL: getServiceUrl(config, 'web'),
  EXPO_PUBLIC_AUTH_URL: getServiceUrl(config, 'auth'),
  EXPO_PUBLIC_FIRESTORE_URL: getServiceUrl(config, 'firestore'),
  EXPO_PUBLIC_FUNCTIONS_URL: getServiceUrl(config, 'functions'),
});

export const getFunctionSettings = (config: StackConfig): Record<string, string> => ({
  // The environment can name a developer's own speech and model servers.
  SPEECH_URL: process.env.SPEECH_URL ?? `http://${LOOPBACK_HOST}:${config.ports.speech}/inference`,
  MODEL_URL: process.env.MODEL_URL ?? '',
  MODEL_NAME: process.env.MODEL_NAME ?? '',
  APP_URL: getServiceUrl(config, 'web'),
  RECIPE_SOURCE_URL: `http://${LOOPBACK_HOST}:${config.ports.recipeSource}/recipes.json`,
  MAX_INSTANCES: '10',
  MAIL_FROM: 'Calebasse <no-reply@calebasse.test>',
});

export const getFunctionSecrets = ({ ports }: StackConfig): Record<string, string> => ({
  MODEL_API_KEY: process.env.MODEL_API_KEY ?? 'none',
  SPEECH_API_KEY: process.env.SPEECH_API_KEY ?? 'none',
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}?ignoreTLS=true`,
});

/** Points the Admin SDK at the stack's emulators. */
export const getAdminEnvironment = ({ projectId, ports }: StackConfig): Record<string, string> => ({
  ...OFFLINE_ENVIRONMENT,
  GOOGLE_CLOUD_PROJECT: projectId,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
});
