import { Stack } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { AppProviders } from '@/components/shell/AppProviders';
import { useAppStartup } from '@/lib/hooks/use-app-startup';
import { useDeviceSettings } from '@/lib/offline/device-settings';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const isReady = useAppStartup();
  const isSignedIn = useDeviceSettings(({ user }) => user !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="welcome/index" />
          <Stack.Screen name="welcome/[form]" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
