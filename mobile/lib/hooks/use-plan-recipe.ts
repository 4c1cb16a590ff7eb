import type { DietConflict, RecipeCard, SlotPosition } from '@calebasse/core';
import { useState } from 'react';
import { getErrorMessage } from '../i18n/error-message';
import { formatSlotName } from '../i18n/format';
import { useI18n } from '../i18n/use-i18n';
import { showToast } from '../toast';
import { useAccount } from './use-account';
import { useOnlineMutation } from './use-online-mutation';
import { useSlotMutation } from './use-week-actions';
import { useWeekIdentity } from './use-week-identity';

export interface RecipeChoice {
  recipe: Pick<RecipeCard, 'id' | 'title'>;
  position: SlotPosition;
  /** Set when the owner accepts a member's proposal. */
  proposalId?: string;
}

export interface RecipePlanner {
  /** The choice that is being sent, has failed, or waits for a confirmation. */
  choice: RecipeChoice | null;
  isPending: boolean;
  conflicts: DietConflict[];
  errorMessage: string | null;
  planRecipe: (choice: RecipeChoice) => void;
  acceptConflicts: () => void;
  reset: () => void;
}

/**
 * The one way to put a hand-picked dish in a slot; the server checks the diet. For a member, the
 * dish becomes a proposal, which is checked when the owner accepts it.
 */
export const usePlanRecipe = (onPlanned?: () => void): RecipePlanner => {
  const i18n = useI18n();
  const { t, localize } = i18n;
  const { api } = useAccount();
  const { planId, access } = useWeekIdentity();
  const [choice, setChoice] = useState<RecipeChoice | null>(null);
  const assignment = useSlotMutation('setSlotRecipe');
  const proposal = useOnlineMutation({
    mutationFn: ({ recipe, position }: RecipeChoice) =>
      api.proposeRecipe(planId, position, recipe.id),
  });
  const isProposal = access === 'propose';
  const { error, isPending, reset } = isProposal ? proposal : assignment;
  const result = assignment.data;

  const finishChoice = ({ recipe, position }: RecipeChoice): void => {
    setChoice(null);
    onPlanned?.();
    const names = { title: localize(recipe.title), slot: formatSlotName(position, i18n) };
    showToast(t(isProposal ? 'household.proposed' : 'week.planned', names));
  };

  const sendChoice = (sentChoice: RecipeChoice, accept_conflicts: boolean): void => {
    setChoice(sentChoice);
    if (isProposal) {
      proposal.mutate(sentChoice, { onSuccess: () => finishChoice(sentChoice) });
      return;
    }
    const {
      recipe,
      position: { day, meal },
      proposalId,
    } = sentChoice;
    assignment.mutate(
      {
        plan_id: planId,
        day,
        meal,
        recipe_id: recipe.id,
        accept_conflicts,
        ...(proposalId && { proposal_id: proposalId }),
      },
      { onSuccess: ({ status }) => status === 'set' && finishChoice(sentChoice) },
    );
  };

  const getFailureMessage = (): string | null => {
    if (error) return getErrorMessage(error);
    if (result?.status !== 'duplicate') return null;
    return t('week.alreadyPlanned', { slot: formatSlotName(result.position, i18n) });
  };

  return {
    choice,
    isPending,
    conflicts: result?.status === 'conflict' ? result.conflicts : [],
    errorMessage: getFailureMessage(),
    planRecipe: (newChoice) => sendChoice(newChoice, false),
    acceptConflicts: () => choice && sendChoice(choice, true),
    reset: () => {
      setChoice(null);
      reset();
    },
  };
};
