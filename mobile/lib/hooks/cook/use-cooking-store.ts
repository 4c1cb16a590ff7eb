import { type CookingStore, createCookingStore } from '../../offline/cooking-store';
import type { ScopedStorage } from '../../offline/storage';
import { useAccount } from '../use-account';

const storesByStorage = new WeakMap<ScopedStorage, CookingStore>();

export const useCookingStore = (): CookingStore => {
  const { storage } = useAccount();
  const store = storesByStorage.get(storage) ?? createCookingStore(storage);
  storesByStorage.set(storage, store);
  return store;
};
