import type { ReactElement } from 'react';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { AccountStack } from '@/components/shell/AccountStack';
import type { AccountApi } from '@/lib/api/account-api';
import { useDeviceSettings } from '@/lib/offline/device-settings';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// A chunk of its own on the web, so that Welcome does not wait for the Firestore SDK.
const openAccountApi = async (userId: string): Promise<AccountApi> =>
  (await import('@/lib/api/firestore')).openAccountApi(userId);

export default function AccountLayout(): ReactElement | null {
  const userId = useDeviceSettings(({ user }) => user?.id);

  if (!userId) return null;
  return (
    <AccountProvider userId={userId} openApi={openAccountApi}>
      <AccountStack />
    </AccountProvider>
  );
}
