import { createContext, use } from 'react';
import type { Account } from '../offline/account';

export const AccountContext = createContext<Account | null>(null);

export const useAccount = (): Account => {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountProvider');
  return account;
};
