import { applyHidingEdits, MAX_HIDDEN_RECIPE_COUNT } from '@calebasse/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useI18n } from '../i18n/use-i18n';
import { showErrorToast, showToast } from '../toast';
import { useAccount } from './use-account';
import { useProfile } from './use-profile';

export const useHiddenRecipes = (): {
  hiddenIds: string[];
  toggleHidden: (recipeId: string) => void;
} => {
  const { t } = useI18n();
  const { queue } = useAccount();
  const storedIds = useProfile().hidden_recipe_ids;
  const hiddenIds = useStore(
    queue.store,
    useShallow(({ edits }) => applyHidingEdits(storedIds, edits)),
  );

  const toggleHidden = (recipe_id: string): void => {
    const hidden = !hiddenIds.includes(recipe_id);
    if (hidden && hiddenIds.length >= MAX_HIDDEN_RECIPE_COUNT) {
      showToast(t('recipe.tooManyHidden', { max: MAX_HIDDEN_RECIPE_COUNT }));
      return;
    }
    queue
      .enqueue([{ kind: 'hiding', recipe_id, hidden, edited_at: Date.now(), last_seen_at: 0 }])
      .catch(showErrorToast);
  };
  return { hiddenIds, toggleHidden };
};
