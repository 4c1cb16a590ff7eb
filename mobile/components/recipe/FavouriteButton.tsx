import type { ReactElement } from 'react';
import { useFavouriteToggle } from '@/lib/hooks/use-favourites';
import { useI18n } from '@/lib/i18n/use-i18n';
import { IconButton } from '../ui/IconButton';

export const FavouriteButton = ({ recipeId }: { recipeId: string }): ReactElement => {
  const { t } = useI18n();
  const { isSaved, toggleSaved } = useFavouriteToggle(recipeId);
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      iconColor="primary"
      label={t(isSaved ? 'recipe.unsave' : 'recipe.save')}
      onPress={toggleSaved}
    />
  );
};
