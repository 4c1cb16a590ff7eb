import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useFavouriteIds } from '@/lib/hooks/use-favourites';
import { useRecipeIndex } from '@/lib/hooks/use-recipe-index';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openCard } from '@/lib/navigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PendingState } from '../ui/PendingState';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { RecipeGrid } from './RecipeGrid';

export const FavouritesView = (): ReactElement => {
  const { t } = useI18n();
  const favourites = useFavouriteIds();
  const catalogue = useCatalogue();
  const { isRetired } = useRecipeIndex();
  const cardsById = catalogue.data?.cardsById;
  const cards = useMemo(
    () => cardsById && favourites.data?.flatMap((id) => cardsById.get(id) ?? []),
    [cardsById, favourites.data],
  );
  const retiredCount = favourites.data?.filter(isRetired).length ?? 0;

  return (
    <Screen
      hasTabBar
      isScrollable={!cards?.length}
      header={
        <TabHeader
          title={t('favourites.title')}
          caption={cards && t('explore.recipeCount', { count: cards.length })}
        />
      }
    >
      {retiredCount > 0 && (
        <Banner
          icon="information-circle-outline"
          title={t('favourites.retired', { count: retiredCount })}
        />
      )}
      {!cards && (
        <PendingState
          reason={favourites.data ? catalogue.pendingReason : favourites.pendingReason}
        />
      )}
      {cards?.length === 0 && (
        <EmptyState
          icon="heart-outline"
          title={t('favourites.emptyTitle')}
          hint={t('favourites.emptyHint')}
        >
          <Button
            tone="secondary"
            label={t('favourites.browse')}
            onPress={() => router.navigate('/explore')}
          />
        </EmptyState>
      )}
      {cards && cards.length > 0 && <RecipeGrid cards={cards} onSelect={openCard} />}
    </Screen>
  );
};
