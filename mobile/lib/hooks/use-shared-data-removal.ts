import { isFamilyRecipeId } from '@calebasse/core';
import { useEffect } from 'react';
import { removeFormerHouseholds } from '../offline/shared-data';
import { useAccount } from './use-account';
import { useMembership } from './use-household';
import { useRecipeIndex } from './use-recipe-index';

/** Removes from the phone whatever the user is no longer allowed to read. */
export const useSharedDataRemoval = (): void => {
  const account = useAccount();
  const { ownerId } = useMembership();
  const { isRetired } = useRecipeIndex();

  useEffect(() => {
    void removeFormerHouseholds(account, ownerId);
  }, [account, ownerId]);

  useEffect(() => {
    void account.cache.removeQueries(
      ([kind, id = '']) => kind === 'recipe' && isFamilyRecipeId(id) && isRetired(id),
    );
  }, [account, isRetired]);
};
