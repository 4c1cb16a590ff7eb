import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { AccountApi } from '@/lib/api/account-api';
import { AccountContext } from '@/lib/hooks/use-account';
import { useOpenAccount } from '@/lib/hooks/use-open-account';
import { LoadingScreen } from './LoadingScreen';
import { WeekProvider } from './WeekProvider';

interface AccountProviderProps {
  userId: string;
  openApi: (userId: string) => Promise<AccountApi>;
  children: ReactNode;
}

export const AccountProvider = ({
  userId,
  openApi,
  children,
}: AccountProviderProps): ReactElement => {
  const account = useOpenAccount(userId, openApi);

  if (!account) return <LoadingScreen />;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.cache.queryClient}>
        <WeekProvider>{children}</WeekProvider>
      </QueryClientProvider>
    </AccountContext>
  );
};
