import type { ListChange } from '@calebasse/core';
import { useCallback } from 'react';
import { enqueueListChanges } from '../../offline/list-changes';
import { showErrorToast } from '../../toast';
import { useAccount } from '../use-account';
import { useMembership } from '../use-household';
import { useWeekIdentity } from '../week/use-week-identity';

export const useChangeList = (): ((changes: ListChange[]) => void) => {
  const account = useAccount();
  const { ownerId } = useMembership();
  const { weekStart } = useWeekIdentity();
  return useCallback(
    (changes) =>
      void enqueueListChanges(account, { ownerId, weekStart }, changes).catch(showErrorToast),
    [account, ownerId, weekStart],
  );
};
