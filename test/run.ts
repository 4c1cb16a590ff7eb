import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { createSampleAccounts } from '../dev/sample-accounts';
import { getServiceUrl, ROOT_DIRECTORY } from '../dev/stack/config';
import { runWithServices } from '../dev/stack/lifecycle';
import { SetupError } from '../dev/stack/prerequisites';
import { startStack } from '../dev/stack/start-stack';
import { findChromium } from './support/chromium';
import { stackConfig } from './support/stack-config';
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

const runSuite = async (name: string) => {
  if (!suites.includes(name) || values.serve) return;
  const [command, ...commandArguments] = SUITE_COMMANDS[name];
  const options = {
    cwd: ROOT_DIRECTORY,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  } as const;
  const { failed } = await execa(command, commandArguments, options);
  if (failed) throw new SetupError(`The ${name} tests failed.`);
};

await runWithServices(async (registerService) => {
  const unknownSuite = suites.find((name) => !(name in SUITE_COMMANDS));
  if (unknownSuite)
    throw new SetupError(
      `Unknown suite "${unknownSuite}": use ${Object.keys(SUITE_COMMANDS).join(', ')}.`,
    );
  const needsBrowser = suites.includes('browser');
  if (needsBrowser) findChromium();

  await runSuite('unit');
  await runSuite('native');
  await runSuite('release');
  if (!needsBrowser && !suites.includes('server')) return;

  await Promise.all([startStack(stackConfig, registerService), needsBrowser && buildWebExport()]);
  await registerService(serveWebExport());
  await runSuite('server');
  await runSuite('browser');

  if (values.serve) {
    await createSampleAccounts();
    console.log(`The test stack is ready at ${getServiceUrl(stackConfig, 'web')}`);
    await new Promise(() => {});
  }
});
