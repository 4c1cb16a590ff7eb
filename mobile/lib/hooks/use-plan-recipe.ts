import type { DietConflict, RecipeCard, SlotPosition } from '@calebasse/core';
import { useState } from 'react';
import { getErrorMessage } from '../i18n/error-message';
import { formatSlotName } from '../i18n/format';
import { useI18n } from '../i18n/use-i18n';
import { showToast } from '../toast';
import { useSlotMutation } from './use-week-actions';
import { useWeekIdentity } from './use-week-identity';

export interface RecipeChoice {
  recipe: Pick<RecipeCard, 'id' | 'title'>;
  position: SlotPosition;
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

/** The one way to put a hand-picked dish in a slot. The server checks the diet. */
export const usePlanRecipe = (onPlanned: () => void): RecipePlanner => {
  const i18n = useI18n();
  const { t, localize } = i18n;
  const { planId } = useWeekIdentity();
  const [choice, setChoice] = useState<RecipeChoice | null>(null);
  const { mutate, data: result, error, isPending, reset } = useSlotMutation('setSlotRecipe');

  const sendChoice = ({ recipe, position }: RecipeChoice, accept_conflicts: boolean): void => {
    setChoice({ recipe, position });
    const { day, meal } = position;
    mutate(
      { plan_id: planId, day, meal, recipe_id: recipe.id, accept_conflicts },
      {
        onSuccess: ({ status }) => {
          if (status !== 'set') return;
          setChoice(null);
          onPlanned();
          showToast(
            t('week.planned', {
              title: localize(recipe.title),
              slot: formatSlotName(position, i18n),
            }),
          );
        },
      },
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
