import type { Locale } from '@calebasse/core';

/** The dev server has no service worker; only the export does. */
export const cacheAppShell = (): void => {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker
    .register('/service-worker.js')
    .catch((error) => console.warn('Service worker registration failed', error));
};

export const applyShellSettings = ({ locale }: { locale: Locale }): void => {
  document.documentElement.lang = locale;
};

/** React caches a failed download of a chunk, so only a reload recovers from it. */
export const restartScreen = (): void => window.location.reload();

/** The service worker would serve this release until its last tab is closed, so it is removed. */
export const startAppUpdate = async (): Promise<void> => {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.unregister();
  window.location.reload();
};
