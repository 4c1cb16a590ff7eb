import { copyFileSync, mkdirSync, watch, writeFileSync } from 'node:fs';
import path from 'node:path';
import { context } from 'esbuild';
import { BUILD_OPTIONS } from '../../functions/build-options';
import {
  getFunctionSecrets,
  getFunctionSettings,
  LOOPBACK_HOST,
  ROOT_DIRECTORY,
  type StackConfig,
} from './config';

const formatDotenv = (settings: Record<string, string>): string =>
  Object.entries(settings)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');

const createFirebaseJson = ({ ports, listenHost: host }: StackConfig): object => ({
  firestore: { rules: 'firestore.rules' },
  functions: { source: 'functions' },
  emulators: {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
    eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
    tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    ui: { enabled: false },
    singleProjectMode: false,
  },
});

/**
 * Writes a Firebase project for the emulators into `config.directory` and keeps its rules and
 * functions current. The stand-ins' settings thus never touch functions/, which is what gets
 * deployed. Returns a function that stops watching.
 */
export const watchEmulatorProject = async (config: StackConfig): Promise<() => Promise<void>> => {
  const getTargetPath = (filePath: string): string => path.join(config.directory, filePath);
  const copyFile = (filePath: string): void =>
    copyFileSync(path.join(ROOT_DIRECTORY, filePath), getTargetPath(filePath));

  mkdirSync(getTargetPath('functions'), { recursive: true });
  copyFile('firestore.rules');
  copyFile('functions/package.json');
  writeFileSync(getTargetPath('firebase.json'), JSON.stringify(createFirebaseJson(config)));
  writeFileSync(getTargetPath('functions/.env.local'), formatDotenv(getFunctionSettings(config)));
  writeFileSync(getTargetPath('functions/.secret.local'), formatDotenv(getFunctionSecrets(config)));

  const build = await context({ ...BUILD_OPTIONS, outdir: getTargetPath('functions/dist') });
  await build.rebuild();
  await build.watch();
  // Editors replace a file on save, which ends a watch on the file itself.
  const rulesWatcher = watch(ROOT_DIRECTORY, (eventType, fileName) => {
    if (fileName === 'firestore.rules' && eventType === 'change') copyFile(fileName);
  });
  return async () => {
    rulesWatcher.close();
    await build.dispose();
  };
};
