import { createServer } from 'node:net';
import { execa } from 'execa';
import which from 'which';
import type { StackConfig } from './config';

/** An expected set-up problem. Entry points print its message alone, without a stack trace. */
export class SetupError extends Error {}

const isPortFree = (host: string, port: number): Promise<boolean> =>
  new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });

export const assertPrerequisites = async ({ ports, listenHost }: StackConfig): Promise<void> => {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new SetupError('The Firebase CLI is missing: run "npm install -g firebase-tools@14".');
  }
  // macOS has a `java` stub on PATH even without a JDK, so run it.
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    throw new SetupError(
      'Java is missing: the Firestore emulator needs a JDK, version 17 or later.',
    );
  }
  for (const [service, port] of Object.entries(ports)) {
    if (!(await isPortFree(listenHost, port))) {
      throw new SetupError(`Port ${port} (${service}) is in use: stop the program that holds it.`);
    }
  }
};
