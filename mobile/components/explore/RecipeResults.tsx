import type { RecipeCard } from '@calebasse/core';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { RecipeGrid } from './RecipeGrid';

interface RecipeResultsProps {
  cards: RecipeCard[] | null;
  onSelect: (card: RecipeCard) => void;
  onClearFilters: () => void;
}

export const RecipeResults = ({
  cards,
  onSelect,
  onClearFilters,
}: RecipeResultsProps): ReactElement => {
  const { t } = useI18n();

  if (!cards) return <Skeleton />;
  if (cards.length > 0) return <RecipeGrid cards={cards} onSelect={onSelect} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState icon="search" title={t('explore.noMatch')}>
        <Button tone="link" label={t('explore.clearFilters')} onPress={onClearFilters} />
      </EmptyState>
    </ScrollView>
  );
};
