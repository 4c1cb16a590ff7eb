import { mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startExpo } from './expo';
import { createSampleAccounts, SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from './sample-accounts';
import { createStackConfig, getServiceUrl, type StackConfig } from './stack/config';
import { runWithServices } from './stack/lifecycle';
import { SetupError } from './stack/prerequisites';
import { startStack } from './stack/start-stack';

/** The emulators' start-up table and per-request progress lines. */
const ROUTINE_LOG_PATTERN =
  /^\s*$|[│─]|Emulator Hub|reserved ports|Issues\? Report|Beginning execution|Finished "|verification passed|Loaded environment/;

const findLanHost = (): string => {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new SetupError('--lan needs a network interface with an IPv4 address.');
  return address;
};

const printAddresses = (config: StackConfig): void => {
  console.log(`
Calebasse is ready
  App         ${getServiceUrl(config, 'web')}
  Expo Go     exp://${config.publicHost}:${config.ports.web}
  Mail inbox  ${getServiceUrl(config, 'inbox')}
  Auth        ${getServiceUrl(config, 'auth')}
  Firestore   ${getServiceUrl(config, 'firestore')}
  Functions   ${getServiceUrl(config, 'functions')}
  Accounts    ${SAMPLE_ACCOUNTS.map(({ email }) => email).join(', ')} (password ${SAMPLE_PASSWORD})
Press Ctrl-C to save the data and stop.
`);
};

await runWithServices(async (registerService) => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const config = createStackConfig({
    projectId: 'demo-calebasse',
    directory: 'dev/.data',
    lanHost: lan ? findLanHost() : undefined,
  });
  const dataDirectory = path.join(config.directory, 'export');
  mkdirSync(dataDirectory, { recursive: true });

  await startStack(config, registerService, {
    dataDirectory,
    onLogLine: (line) => {
      if (!ROUTINE_LOG_PATTERN.test(line)) console.log(line);
    },
  });
  await Promise.all([registerService(startExpo(config)), createSampleAccounts()]);
  printAddresses(config);
  // Never resolves: the services run until a signal arrives.
  await new Promise(() => {});
});
