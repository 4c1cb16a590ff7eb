import { isFamilyRecipeId, type Recipe } from '@calebasse/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useHiddenRecipes } from '@/lib/hooks/use-hidden-recipes';
import { useProfile } from '@/lib/hooks/use-profile';
import { formatRecipeAsText } from '@/lib/i18n/plain-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { shareText } from '@/lib/platform/share-text';
import { showErrorToast } from '@/lib/toast';
import { ActionRow } from '../ui/ActionRow';
import { RowGroup } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { NoteRow } from './NoteRow';
import { SubstitutesSheet } from './SubstitutesSheet';

export const RecipeActions = ({
  recipe,
  servings,
}: {
  recipe: Recipe;
  servings: number;
}): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const { hiddenIds, toggleHidden } = useHiddenRecipes();
  const isOwn = recipe.id in useProfile().recipe_revisions;
  const [areSubstitutesShown, setAreSubstitutesShown] = useState(false);
  return (
    <RowGroup>
      <NoteRow recipeId={recipe.id} />
      <ActionRow
        icon="swap-horizontal"
        label={t('recipe.substitutes')}
        onPress={() => setAreSubstitutesShown(true)}
      />
      <ActionRow
        icon="share-social-outline"
        label={t('recipe.share')}
        onPress={() => shareText(formatRecipeAsText(recipe, servings, i18n)).catch(showErrorToast)}
      />
      <ActionRow
        icon={isOwn ? 'create-outline' : 'copy-outline'}
        label={t(isOwn ? 'family.edit' : 'family.copy')}
        onPress={() => router.push({ pathname: '/family-recipe', params: { origin: recipe.id } })}
      />
      {!isFamilyRecipeId(recipe.id) && (
        <CheckRow
          label={t('recipe.hide')}
          isChecked={hiddenIds.includes(recipe.id)}
          onChange={() => toggleHidden(recipe.id)}
        />
      )}
      {areSubstitutesShown && (
        <SubstitutesSheet recipe={recipe} onClose={() => setAreSubstitutesShown(false)} />
      )}
    </RowGroup>
  );
};
