import type { ReactElement } from 'react';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { AccountStack } from '@/components/shell/AccountStack';
import { openAccountApi } from '@/lib/api/firestore';
import { useDeviceSettings } from '@/lib/offline/device-settings';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function AccountLayout(): ReactElement | null {
  const userId = useDeviceSettings(({ user }) => user?.id);

  if (!userId) return null;
  return (
    <AccountProvider userId={userId} openApi={openAccountApi}>
      <AccountStack />
    </AccountProvider>
  );
}
