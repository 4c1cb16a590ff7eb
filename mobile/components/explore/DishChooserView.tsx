import type { RecipeCard, SlotPosition } from '@calebasse/core';
import { isAccompaniment } from '@calebasse/core';
import { type ReactElement, useMemo } from 'react';
import { sortForBrowsing } from '@/lib/browsing-order';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useProfile } from '@/lib/hooks/use-profile';
import { useRecipeFilters } from '@/lib/hooks/use-recipe-filters';
import { useRecipeIndex } from '@/lib/hooks/use-recipe-index';
import { usePlanRecipe } from '@/lib/hooks/week/use-plan-recipe';
import { capitalize, formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { goBack } from '@/lib/navigation';
import { showErrorToast } from '@/lib/toast';
import { PendingState } from '../ui/PendingState';
import { Screen } from '../ui/Screen';
import { PageHeader } from '../ui/ScreenHeader';
import { Spinner } from '../ui/Spinner';
import { DietChips } from './DietChips';
import { RecipeResults } from './RecipeResults';
import { SearchField } from './SearchField';

interface DishSearchProps extends Pick<SlotPosition, 'meal'> {
  isExtra: boolean;
  onSelect: (card: RecipeCard) => void;
}

/** Starts with the family's dishes and those that suit the meal; a search covers every dish. */
const DishSearch = ({ meal, isExtra, onSelect }: DishSearchProps): ReactElement => {
  const { favourite_countries } = useProfile();
  const { cards, hasQuery, ...filters } = useRecipeFilters();
  const { listFamilyCards } = useRecipeIndex();
  const shownCards = useMemo(() => {
    if (!cards || hasQuery) return cards;
    const suitableCards = cards.filter((card) =>
      isExtra ? isAccompaniment(card) : card.meal_slots.includes(meal),
    );
    return [...listFamilyCards(), ...sortForBrowsing(suitableCards, favourite_countries)];
  }, [cards, listFamilyCards, hasQuery, meal, isExtra, favourite_countries]);
  return (
    <>
      <SearchField query={filters.query} onChange={filters.setQuery} />
      <DietChips flags={filters.dietFlags} onChange={filters.setDietFlags} />
      <RecipeResults cards={shownCards} onSelect={onSelect} onClearFilters={filters.clearFilters} />
    </>
  );
};

export const DishChooserView = ({
  position,
  isExtra,
}: {
  position: SlotPosition;
  isExtra: boolean;
}): ReactElement => {
  const i18n = useI18n();
  const { data: catalogue, pendingReason } = useCatalogue();
  const { mutate, isPending } = usePlanRecipe();

  const handleSelect = (recipe: RecipeCard): void => {
    if (isPending) return;
    mutate(
      { recipe, position, isExtra },
      { onSuccess: (isPlanned) => isPlanned && goBack(), onError: showErrorToast },
    );
  };

  return (
    <Screen
      isScrollable={!catalogue}
      header={
        <PageHeader
          title={i18n.t(isExtra ? 'week.sides.extras' : 'week.chooseTitle')}
          caption={capitalize(formatSlotName(position, i18n))}
        >
          {isPending && <Spinner />}
        </PageHeader>
      }
    >
      {catalogue ? (
        <DishSearch meal={position.meal} isExtra={isExtra} onSelect={handleSelect} />
      ) : (
        <PendingState reason={pendingReason} />
      )}
    </Screen>
  );
};
