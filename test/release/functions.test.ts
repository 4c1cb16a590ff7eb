import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getCallablePath } from '@calebasse/core';
import { REQUEST_SCHEMAS } from '@calebasse/core/callables';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { OFFLINE_ENVIRONMENT } from '../../dev/stack/config';
import { findDevelopmentTexts } from './development-texts';

const deployDirectory = await mkdtemp(path.join(tmpdir(), 'calebasse-functions-'));

beforeAll(async () => {
  await execa`npm run build -w functions`;
  for (const name of ['package.json', 'dist'])
    await cp(`functions/${name}`, path.join(deployDirectory, name), { recursive: true });
});

afterAll(() => rm(deployDirectory, { recursive: true }));

test('the functions install and load outside the workspace', async () => {
  const run = execa({
    cwd: deployDirectory,
    env: { ...OFFLINE_ENVIRONMENT, GCLOUD_PROJECT: 'release-project' },
  });
  await run`npm install --omit=dev --no-audit --no-fund --prefer-offline`;
  const { stdout } =
    await run`node --input-type=module -e ${"console.log(Object.keys(await import('./dist/index.js')).join())"}`;
  const functionNames = Object.keys(REQUEST_SCHEMAS).map(
    (name) => getCallablePath(name).split('/')[0],
  );
  expect(stdout.split(',')).toEqual(expect.arrayContaining(functionNames));
});

test('the functions hold no sample account or stand-in', async () => {
  expect(
    findDevelopmentTexts(await readFile(path.join(deployDirectory, 'dist/index.js'), 'utf8')),
  ).toEqual([]);
});
