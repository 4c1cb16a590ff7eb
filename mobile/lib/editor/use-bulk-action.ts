import type { CallableResults } from '@calebasse/core';
import { type BulkAction, type RecipeSummary, splitIntoBatches } from '@calebasse/core/editor';
import omit from 'lodash/omit';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../hooks/use-account';
import { type OnlineMutation, useOnlineMutation } from '../hooks/use-online-mutation';
import { useSavedRecipes } from './saved-recipes';
import { EDITOR_TIMEOUT_MS, useRefreshPages } from './use-editor-queries';

type Outcomes = CallableResults['changeRecipeStatus']['outcomes'];

/**
 * Sends one batch at a time. Run again after a failure, it resumes where it stopped; unmounted, it
 * stops after the current batch.
 */
export const useBulkAction = (
  action: BulkAction,
  recipes: RecipeSummary[],
): { mutation: OnlineMutation; outcomes: Outcomes } => {
  const { api } = useAccount();
  const [outcomes, setOutcomes] = useState<Outcomes>({});
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const mutation = useOnlineMutation({
    onSettled: useRefreshPages(),
    mutationFn: async () => {
      const pendingRecipes = recipes
        .filter(({ id }) => !outcomes[id])
        .map(({ id, revision }) => ({ id, revision }));
      for (const batch of splitIntoBatches(pendingRecipes)) {
        if (!isMounted.current) return;
        const request = { action, recipes: batch };
        const result = await api.call('changeRecipeStatus', request, EDITOR_TIMEOUT_MS);
        // A deleted draft that is imported again starts over at revision 1.
        useSavedRecipes.setState((saved) => omit(saved, Object.keys(result.outcomes)), true);
        setOutcomes((previous) => ({ ...result.outcomes, ...previous }));
      }
    },
  });
  return { mutation, outcomes };
};
