import { isFamilyRecipeId } from '@calebasse/core';
import { useEffect } from 'react';
import { removeFormerHouseholds } from '../offline/shared-data';
import { useAccount } from './use-account';
import { useProfile } from './use-profile';
import { useRecipeIndex } from './use-recipe-index';

/** Removes from the phone whatever the user is no longer allowed to read. */
export const useSharedDataRemoval = (): void => {
  const account = useAccount();
  const { household_id } = useProfile();
  const { isRetired } = useRecipeIndex();

  useEffect(() => {
    void removeFormerHouseholds(account, household_id);
  }, [account, household_id]);

  useEffect(() => {
    void account.cache.removeQueries(
      ([kind, id = '']) => kind === 'recipe' && isFamilyRecipeId(id) && isRetired(id),
    );
  }, [account, isRetired]);
};
