import type { Catalogue, Dictionary } from '@calebasse/core';
import { useStore } from 'zustand';
import { useAccount } from './use-account';
import { type Loadable, usePendingReason } from './use-live-data';

export const useCatalogue = (): Loadable<Catalogue> & { isComplete: boolean } => {
  const { catalogue, isComplete, error } = useStore(useAccount().catalogue.store);
  return { data: catalogue, isComplete, pendingReason: usePendingReason(error) };
};

export const useDictionary = (): Dictionary | null =>
  useStore(useAccount().catalogue.store, ({ dictionary }) => dictionary);
