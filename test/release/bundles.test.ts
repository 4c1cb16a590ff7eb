import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { beforeAll, describe, expect, test } from 'vitest';
import { ROOT_DIRECTORY } from '../../dev/stack/config';
import { findDevelopmentTexts } from './development-texts';
import { BUILD_ENVIRONMENT, PRODUCTION_SETTINGS } from './settings';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'test/.output/release');

// No bytecode: the Hermes compiler has no Arm Linux build, and plain JavaScript can be searched.
const exportApp = (settings) =>
  execa(
    'expo',
    ['export', '--platform', 'all', '--no-bytecode', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: path.join(ROOT_DIRECTORY, 'mobile'),
      env: { ...BUILD_ENVIRONMENT, ...settings },
      preferLocal: true,
    },
  );

const readBundles = async (platform) => {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return (
    await Promise.all(
      (await readdir(directory)).map((name) => readFile(path.join(directory, name), 'utf8')),
    )
  ).join('\n');
};

test('a build with missing settings fails and names them', async () => {
  await expect(exportApp({ EXPO_PUBLIC_FIREBASE_API_KEY: 'release-key' })).rejects.toThrow(
    'Missing settings: EXPO_PUBLIC_FIREBASE_PROJECT_ID, EXPO_PUBLIC_APP_URL',
  );
});

describe('the production export', () => {
  beforeAll(() => exportApp(PRODUCTION_SETTINGS).then(() => undefined));

  test.each(['android', 'ios', 'web'])(
    'for %s holds its settings and no sample account or stand-in',
    async (platform) => {
      const code = await readBundles(platform);
      expect(code.includes('release-project')).toBe(true);
      expect(findDevelopmentTexts(code)).toEqual([]);
    },
  );

  // Other libraries import these if they are installed: see `omit=peer` in .npmrc.
  test.each(['android', 'ios'])('for %s holds no animation library', async (platform) => {
    const code = await readBundles(platform);
    expect(code.match(/ReanimatedModule|WorkletsModule/g)).toBeNull();
  });
});
