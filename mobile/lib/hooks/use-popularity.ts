import type { PopularRecipe } from '@calebasse/core';
import { useQuery } from '@tanstack/react-query';
import type { StoredQueryKey } from '../offline/resources';
import { useAccount } from './use-account';
import { type Loadable, usePendingReason } from './use-live-data';

const POPULARITY_KEY: StoredQueryKey = ['popularity'];
const STALE_TIME_MS = 10 * 60 * 1000;

export const usePopularity = (): Loadable<PopularRecipe[]> => {
  const { api } = useAccount();
  const { data, error } = useQuery({
    queryKey: POPULARITY_KEY,
    queryFn: async () => (await api.call('getPopularity', {})).ranking,
    staleTime: ({ state }) => (state.data?.length ? STALE_TIME_MS : 0),
  });
  return { data: data ?? null, pendingReason: usePendingReason(error) };
};
