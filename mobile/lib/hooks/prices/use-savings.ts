import type { Saving, SlotPosition } from '@calebasse/core';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useAccount } from '../use-account';
import { useWeekIdentity } from '../week/use-week-identity';

export const useSavings = ({ day, meal }: SlotPosition): UseQueryResult<Saving[]> => {
  const { api } = useAccount();
  const request = { plan_id: useWeekIdentity().planId, day, meal };
  return useQuery({
    queryKey: ['savings', request],
    queryFn: async () => (await api.call('listSavings', request)).savings,
    persister: undefined,
    gcTime: 0,
  });
};
