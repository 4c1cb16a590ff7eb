import {
  type CalendarDate,
  getPlanId,
  type RecipeCard,
  type SlotPosition,
  toPosition,
} from '@calebasse/core';
import { formatSlotName } from '../../i18n/format';
import { useI18n } from '../../i18n/use-i18n';
import { showToast } from '../../toast';
import { useAccount } from '../use-account';
import { useMembership } from '../use-household';
import { type OnlineMutation, useOnlineMutation } from '../use-online-mutation';
import { useWeekCommand } from './use-week-command';
import { useWeekIdentity } from './use-week-identity';

export interface RecipeChoice {
  recipe: Pick<RecipeCard, 'id' | 'title'>;
  position: SlotPosition;
  /** The week on screen by default. */
  weekStart?: CalendarDate;
  servings?: number;
  /** Serves it beside the meal's dish, not in its place. */
  isExtra?: boolean;
  /** Set when the owner accepts a member's proposal. */
  proposalId?: string;
}

/**
 * Puts a hand-picked recipe in a meal, and resolves with false if the cook backs out. For a member,
 * it becomes a proposal, which is checked against the diet when the owner accepts it.
 */
export const usePlanRecipe = (): OnlineMutation<RecipeChoice, boolean> => {
  const i18n = useI18n();
  const { api } = useAccount();
  const { ownerId, isOwner } = useMembership();
  const shownWeekStart = useWeekIdentity().weekStart;
  const { mutateAsync } = useWeekCommand();
  return useOnlineMutation({
    retry: false,
    mutationFn: async ({
      recipe,
      servings,
      isExtra,
      proposalId,
      weekStart = shownWeekStart,
      ...choice
    }: RecipeChoice) => {
      const position = toPosition(choice.position);
      const names = { title: i18n.localize(recipe.title), slot: formatSlotName(position, i18n) };
      if (!isOwner) {
        await api.proposeRecipe(getPlanId(ownerId, weekStart), position, recipe.id);
        showToast(i18n.t('household.proposed', names));
        return true;
      }
      const change = await mutateAsync({
        weekStart,
        proposalId,
        message: i18n.t('week.planned', names),
        command: isExtra
          ? { type: 'set_extra', position, recipe_id: recipe.id, is_served: true }
          : {
              type: 'set_slot',
              position,
              choice: { kind: 'dish', recipe_id: recipe.id },
              ...(servings && { servings }),
            },
      });
      return change !== null;
    },
  });
};
