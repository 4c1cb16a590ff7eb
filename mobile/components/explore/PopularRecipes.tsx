import type { RecipeCard } from '@calebasse/core';
import { type ReactElement, useMemo } from 'react';
import { usePopularity } from '@/lib/hooks/use-popularity';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openCard } from '@/lib/navigation';
import { EmptyState } from '../ui/EmptyState';
import { PendingState } from '../ui/PendingState';
import { RecipeResults } from './RecipeResults';

interface PopularRecipesProps {
  cards: RecipeCard[];
  onClearFilters: () => void;
}

export const PopularRecipes = ({ cards, onClearFilters }: PopularRecipesProps): ReactElement => {
  const { t } = useI18n();
  const { data: ranking, pendingReason } = usePopularity();
  const rankedCards = useMemo(() => {
    const cardsById = new Map(cards.map((card) => [card.id, card]));
    return (ranking ?? []).flatMap(({ recipe_id }) => cardsById.get(recipe_id) ?? []);
  }, [cards, ranking]);

  if (!ranking) return <PendingState reason={pendingReason} />;
  if (ranking.length === 0)
    return (
      <EmptyState
        icon="flame-outline"
        title={t('explore.noViewsTitle')}
        hint={t('explore.noViewsHint')}
      />
    );
  return <RecipeResults cards={rankedCards} onSelect={openCard} onClearFilters={onClearFilters} />;
};
