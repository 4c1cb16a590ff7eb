import { cp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { beforeAll, describe, expect, test } from 'vitest';
import { ROOT_DIRECTORY } from '../../dev/stack/config';
import { BUILD_ENVIRONMENT, PRODUCTION_SETTINGS } from './settings';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
/** Prebuild edits package.json, so it runs on a copy, from where the workspace's packages resolve. */
const COPY_DIRECTORY = path.join(ROOT_DIRECTORY, 'test/.output/prebuild');
const TEMPLATE_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/template.tgz');

const run = execa({ env: { ...BUILD_ENVIRONMENT, ...PRODUCTION_SETTINGS }, preferLocal: true });

/** With no white space between tags. */
const readXml = async (filePath) =>
  (await readFile(path.join(COPY_DIRECTORY, filePath), 'utf8')).replace(/>\s+</g, '><');

beforeAll(async () => {
  await rm(COPY_DIRECTORY, { recursive: true, force: true });
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    await cp(path.join(APP_DIRECTORY, name), path.join(COPY_DIRECTORY, name), { recursive: true });
  await run({ cwd: COPY_DIRECTORY })`expo prebuild --no-install --template ${TEMPLATE_PATH}`;
});

describe('AndroidManifest.xml', () => {
  const readManifest = () => readXml('android/app/src/main/AndroidManifest.xml');

  const listPermissions = async ({ isRemoved }) =>
    [...(await readManifest()).matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"[^>]*>/g)]
      .filter(([tag]) => tag.includes('tools:node="remove"') === isRemoved)
      .map(([, name]) => name)
      .sort();

  test('asks only for the network, the microphone and timers', async () => {
    expect(await listPermissions({ isRemoved: false })).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('removes the overlay and storage permissions that libraries add', async () => {
    expect(await listPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('allows no backup', async () => {
    expect(await readManifest()).toContain('android:allowBackup="false"');
  });

  test('opens links to the app’s host', async () => {
    expect(await readManifest()).toMatch(
      /android:autoVerify="true".*android:host="calebasse\.example"/,
    );
  });
});

describe('Info.plist', () => {
  const readPlist = () => readXml('ios/Calebasse/Info.plist');

  test('has the scene manifest that Xcode 27 requires', async () => {
    expect(await readPlist()).toMatch(/UIApplicationSceneManifest.*UISceneDelegateClassName/);
  });

  test('explains the microphone', async () => {
    expect(await readPlist()).toContain('NSMicrophoneUsageDescription</key><string>Calebasse');
  });

  test('claims no background mode', async () => {
    expect(await readPlist()).not.toContain('UIBackgroundModes');
  });
});

describe('the iOS entitlements', () => {
  const readEntitlements = () => readXml('ios/Calebasse/Calebasse.entitlements');

  test('allow time-sensitive notifications', async () => {
    expect(await readEntitlements()).toContain('usernotifications.time-sensitive</key><true/>');
  });

  test('open links to the app’s host', async () => {
    expect(await readEntitlements()).toContain('applinks:calebasse.example');
  });
});

test.each(['android', 'ios'])('%s links no animation library', async (platform) => {
  const { stdout } = await run({
    cwd: APP_DIRECTORY,
  })`expo-modules-autolinking react-native-config --json --platform ${platform}`;
  const libraryNames = Object.keys(JSON.parse(stdout).dependencies);
  expect(libraryNames).toContain('react-native-screens');
  expect(libraryNames.filter((name) => /reanimated|worklets/.test(name))).toEqual([]);
});
