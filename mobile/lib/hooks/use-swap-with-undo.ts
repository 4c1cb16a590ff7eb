import type { Slot } from '@calebasse/core';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { useI18n } from '../i18n/use-i18n';
import { showErrorToast, showToast } from '../toast';
import { useSlotMutation } from './use-week-actions';
import { useWeekIdentity } from './use-week-identity';

/** Pass `canUndo: false` for a dish that is retired or breaks the diet: it must not come back. */
export const useSwapWithUndo = (
  { day, meal, recipe_id }: Slot,
  { canUndo }: { canUndo: boolean },
): { swapDish: () => void; isSwapping: boolean } => {
  const { t, localize } = useI18n();
  const slotAddress = { plan_id: useWeekIdentity().planId, day, meal };
  const swapSlot = useSlotMutation('swapSlot');
  const setSlotRecipe = useSlotMutation('setSlotRecipe');

  const restoreDish = async (recipeId: string): Promise<void> => {
    const { status } = await setSlotRecipe.mutateAsync({ ...slotAddress, recipe_id: recipeId });
    if (status !== 'set') showToast(t('week.undoFailed'));
  };

  const swapDish = async (): Promise<void> => {
    void selectionAsync();
    const result = await swapSlot.mutateAsync({ ...slotAddress, request_id: randomUUID() });
    const newCard = result.status === 'swapped' ? result.slots[0]?.card : null;
    if (!newCard) return showToast(t('week.noOtherDish'));
    const undoAction =
      canUndo && recipe_id
        ? {
            label: t('common.undo'),
            onPress: () => void restoreDish(recipe_id).catch(showErrorToast),
          }
        : undefined;
    showToast(t('week.swapped', { title: localize(newCard.title) }), undoAction);
  };

  return {
    swapDish: () => void swapDish().catch(showErrorToast),
    isSwapping: swapSlot.isPending || setSlotRecipe.isPending,
  };
};
