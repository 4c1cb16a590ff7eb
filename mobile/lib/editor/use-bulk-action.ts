import type { CallableResults } from '@calebasse/core';
import { type RecipeSummary, type StatusAction, splitIntoBatches } from '@calebasse/core/editor';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../hooks/use-account';
import { type OnlineMutation, useOnlineMutation } from '../hooks/use-online-mutation';
import { EDITOR_TIMEOUT_MS, useRefreshPages } from './use-editor-queries';

type Outcomes = CallableResults['changeRecipeStatus']['outcomes'];

/**
 * Sends one batch at a time. Run again after a failure, it resumes where it stopped; unmounted, it
 * stops after the current batch.
 */
export const useBulkAction = (
  action: StatusAction,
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
        setOutcomes((previous) => ({ ...result.outcomes, ...previous }));
      }
    },
  });
  return { mutation, outcomes };
};
