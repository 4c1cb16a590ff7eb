import which from 'which';
import { SetupError } from '../../dev/stack/prerequisites';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new SetupError('Chromium is missing: put it on PATH or set CHROMIUM_PATH.');
  return executablePath;
};

export const getLaunchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--disable-sync', '--use-fake-device-for-media-stream'],
});
