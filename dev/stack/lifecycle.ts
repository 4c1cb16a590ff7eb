import { SetupError } from './prerequisites';

export type StopService = () => Promise<unknown>;

/** Awaits a service's start-up and registers it to be stopped at exit. */
export type RegisterService = (startup: Promise<StopService>) => Promise<void>;

/**
 * Runs `main`, then stops every service that it registered, in reverse order, and exits. The same
 * happens on an error or a signal, even while a service is still starting.
 */
export const runWithServices = async (
  main: (registerService: RegisterService) => Promise<void>,
): Promise<never> => {
  const startups: Promise<StopService>[] = [];
  const interruption = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  const completion = main(async (startup) => {
    startups.push(startup);
    await startup;
  });

  const exitCode = await Promise.race([interruption, completion.then(() => 0)]).catch((error) => {
    console.error(error instanceof SetupError ? error.message : error);
    return 1;
  });
  for (let startup = startups.pop(); startup; startup = startups.pop()) {
    // A failed start-up has been reported above and leaves nothing to stop.
    const stopService = await startup.catch(() => undefined);
    await stopService?.().catch(console.error);
  }
  process.exit(exitCode);
};
