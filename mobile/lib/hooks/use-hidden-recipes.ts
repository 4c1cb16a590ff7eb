import { MAX_HIDDEN_RECIPE_COUNT } from '@calebasse/core';
import xor from 'lodash/xor';
import { useI18n } from '../i18n/use-i18n';
import { showErrorToast, showToast } from '../toast';
import { useProfile, useUpdateProfile } from './use-profile';

export const useHiddenRecipes = (): {
  hiddenIds: string[];
  toggleHidden: (recipeId: string) => void;
} => {
  const { t } = useI18n();
  const { mutate, isPending, variables } = useUpdateProfile();
  const storedIds = useProfile().hidden_recipe_ids;
  const hiddenIds = (isPending && variables.hidden_recipe_ids) || storedIds;

  const toggleHidden = (recipeId: string): void => {
    const hidden_recipe_ids = xor(hiddenIds, [recipeId]);
    if (hidden_recipe_ids.length > MAX_HIDDEN_RECIPE_COUNT)
      showToast(t('recipe.tooManyHidden', { max: MAX_HIDDEN_RECIPE_COUNT }));
    else mutate({ hidden_recipe_ids }, { onError: showErrorToast });
  };
  return { hiddenIds, toggleHidden };
};
