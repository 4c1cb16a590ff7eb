import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { getAppSettings, LOOPBACK_HOST, ROOT_DIRECTORY, type StackConfig } from './stack/config';
import type { StopService } from './stack/lifecycle';
import { SetupError } from './stack/prerequisites';

const POLL_INTERVAL_MS = 500;

/** Resolves, once Expo's dev server answers, with a function that stops it. */
export const startExpo = async (config: StackConfig): Promise<StopService> => {
  const hostOption = config.publicHost === LOOPBACK_HOST ? '--localhost' : '--lan';
  const subprocess = execa('expo', ['start', hostOption, '--port', String(config.ports.web)], {
    cwd: path.join(ROOT_DIRECTORY, 'mobile'),
    env: {
      ...getAppSettings(config),
      REACT_NATIVE_PACKAGER_HOSTNAME: config.publicHost,
      // --localhost binds to the first address of "localhost", which may be IPv6.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  const statusUrl = `http://${LOOPBACK_HOST}:${config.ports.web}/status`;
  while (!(await fetch(statusUrl).catch(() => undefined))?.ok) {
    if (subprocess.exitCode !== null || subprocess.signalCode !== null) {
      throw new SetupError('Expo did not start: see its output above.');
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return async () => {
    subprocess.kill();
    await subprocess;
  };
};
