import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { createSampleAccounts } from '../dev/sample-accounts';
import { getServiceUrl, ROOT_DIRECTORY } from '../dev/stack/config';
import { type RegisterService, runWithServices } from '../dev/stack/lifecycle';
import { SetupError } from '../dev/stack/prerequisites';
import { startStack } from '../dev/stack/start-stack';
import { findChromium } from './support/chromium';
import { SECOND_PORT_OFFSET, stackConfig } from './support/stack-config';
import { buildWebExport, serveWebExport } from './support/web-export';

// Usage: npm test [-- unit native server browser release] [-- --serve]. See docs/development.md.
const SUITE_COMMANDS: Record<string, string[]> = {
  unit: ['vitest', 'run', '--project', 'unit'],
  native: ['jest', '--config', 'mobile/jest.config.js'],
  server: ['vitest', 'run', '--project', 'server'],
  browser: ['playwright', 'test'],
  release: ['vitest', 'run', '--project', 'release'],
};

const DEFAULT_SUITES = ['unit', 'native', 'server', 'browser'];

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { serve: { type: 'boolean' } },
});
const suites = positionals.length > 0 ? positionals : DEFAULT_SUITES;
const needsBrowser = suites.includes('browser');
const needsServer = suites.includes('server');
const results: { suite: string; passed: boolean; seconds: number }[] = [];

const runSuite = async (
  suite: string,
  registerService: RegisterService,
  { command = SUITE_COMMANDS[suite], env = {} } = {},
) => {
  if (!suites.includes(suite)) return;
  function* labelLine(line: string) {
    yield `[${suite}] ${line}`;
  }
  const output = suites.length > 1 ? [labelLine, 'inherit'] : 'inherit';
  const subprocess = execa(command[0], command.slice(1), {
    cwd: ROOT_DIRECTORY,
    env,
    preferLocal: true,
    stdio: ['ignore', output, output],
    reject: false,
    killSignal: 'SIGINT',
    // A nested run needs the time to stop its emulators.
    forceKillAfterDelay: false,
  });
  const stopSuite = async () => {
    subprocess.kill();
    await subprocess;
  };
  await registerService(Promise.resolve(stopSuite));
  const { failed, durationMs } = await subprocess;
  if (subprocess.killed) throw new SetupError(`The ${suite} suite was interrupted.`);
  results.push({ suite, passed: !failed, seconds: Math.round(durationMs / 1000) });
};

const startTestStack = async (registerService: RegisterService) => {
  await Promise.all([startStack(stackConfig, registerService), needsBrowser && buildWebExport()]);
  await registerService(serveWebExport());
};

const runSuitesWithoutStack = async (registerService: RegisterService) => {
  await runSuite('native', registerService);
  await runSuite('release', registerService);
};

const runSuiteOnStack = async (suite: string, registerService: RegisterService) => {
  await startTestStack(registerService);
  await runSuite(suite, registerService);
};

/** Both suites change the catalogue, so beside the browser's this one has a stack of its own. */
const runServerSuite = (registerService: RegisterService) =>
  needsBrowser
    ? runSuite('server', registerService, {
        command: ['node', '--import', 'tsx', import.meta.filename, 'server'],
        env: { TEST_PORT_OFFSET: String(SECOND_PORT_OFFSET) },
      })
    : runSuiteOnStack('server', registerService);

await runWithServices(async (registerService) => {
  const unknownSuite = suites.find((name) => !(name in SUITE_COMMANDS));
  if (unknownSuite)
    throw new SetupError(
      `Unknown suite "${unknownSuite}": use ${Object.keys(SUITE_COMMANDS).join(', ')}.`,
    );
  if (needsBrowser) findChromium();

  if (values.serve) {
    await startTestStack(registerService);
    await createSampleAccounts();
    console.log(`The test stack is ready at ${getServiceUrl(stackConfig, 'web')}`);
    await new Promise(() => {});
  }

  // It keeps every core busy by itself. The others spend much of their time waiting.
  await runSuite('unit', registerService);
  await Promise.all([
    runSuitesWithoutStack(registerService),
    needsServer && runServerSuite(registerService),
    needsBrowser && runSuiteOnStack('browser', registerService),
  ]);

  if (results.length > 1) console.table(results);
  const failedSuites = results.filter(({ passed }) => !passed).map(({ suite }) => suite);
  if (failedSuites.length > 0) throw new SetupError(`Failed suites: ${failedSuites.join(', ')}.`);
});
