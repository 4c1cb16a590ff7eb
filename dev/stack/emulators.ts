import path from 'node:path';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { OFFLINE_ENVIRONMENT, type StackConfig } from './config';
import { SetupError } from './prerequisites';

const SHUTDOWN_TIMEOUT_MS = 60_000;

export interface EmulatorOptions {
  /** Data is imported from here at start and exported here at exit. Omit it to keep none. */
  dataDirectory?: string;
  /** Receives each line that the emulators print once they are ready. */
  onLogLine?: (line: string) => void;
}

/** Resolves, once the emulators are ready, with a function that stops them. */
export const startEmulators = async (
  config: StackConfig,
  { dataDirectory, onLogLine }: EmulatorOptions,
): Promise<() => Promise<void>> => {
  const dataArguments = dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : [];
  const subprocess = execa(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      config.projectId,
      ...dataArguments,
    ],
    {
      cwd: config.directory,
      env: { ...OFFLINE_ENVIRONMENT, FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
      // Its own process group: a second SIGINT, from the terminal, would abort the data export.
      detached: true,
      killSignal: 'SIGINT',
      forceKillAfterDelay: SHUTDOWN_TIMEOUT_MS,
    },
  );
  const lines = createInterface({ input: subprocess.all });
  await new Promise<void>((resolve, reject) => {
    const logPath = path.join(config.directory, 'firebase-debug.log');
    lines.on('line', (line) => {
      // The CLI reports "ready" even when it could not load the functions.
      if (line.includes('Failed to load function definition')) subprocess.kill();
      if (line.includes('All emulators ready') && !subprocess.killed) resolve();
    });
    lines.on('close', () => reject(new SetupError(`The emulators did not start: see ${logPath}`)));
  });
  lines.removeAllListeners('line');
  if (onLogLine) lines.on('line', onLogLine);
  return async () => {
    subprocess.kill();
    await subprocess;
  };
};
