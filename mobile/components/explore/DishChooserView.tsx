import type { Catalogue, RecipeCard, SlotPosition } from '@calebasse/core';
import { normalizeText } from '@calebasse/core';
import { type ReactElement, useMemo } from 'react';
import { sortForBrowsing } from '@/lib/browsing-order';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { usePlanRecipe } from '@/lib/hooks/use-plan-recipe';
import { useProfile } from '@/lib/hooks/use-profile';
import { useRecipeFilters } from '@/lib/hooks/use-recipe-filters';
import { useRecipeIndex } from '@/lib/hooks/use-recipe-index';
import { capitalize, formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { goBack } from '@/lib/navigation';
import { PendingState } from '../ui/PendingState';
import { Screen } from '../ui/Screen';
import { PageHeader } from '../ui/ScreenHeader';
import { PlannerSheet } from '../week/PlannerSheet';
import { DietChips } from './DietChips';
import { RecipeResults } from './RecipeResults';
import { SearchField } from './SearchField';

interface DishSearchProps extends Pick<SlotPosition, 'meal'> {
  catalogue: Catalogue;
  onSelect: (card: RecipeCard) => void;
}

/** Starts with the family's dishes and those that suit the meal; a search covers every dish. */
const DishSearch = ({ catalogue, meal, onSelect }: DishSearchProps): ReactElement => {
  const { favourite_countries } = useProfile();
  const { cards, hasQuery, ...filters } = useRecipeFilters(catalogue);
  const { listFamilyCards } = useRecipeIndex();
  const familyCards = useMemo(() => listFamilyCards(), [listFamilyCards]);
  const shownCards = useMemo(() => {
    if (!cards) return null;
    const matchingFamilyCards = familyCards.filter(({ title }) =>
      normalizeText(`${title.fr} ${title.en}`).includes(normalizeText(filters.query)),
    );
    const suitableCards = cards.filter(({ meal_slots }) => meal_slots.includes(meal));
    return [
      ...matchingFamilyCards,
      ...(hasQuery ? cards : sortForBrowsing(suitableCards, favourite_countries)),
    ];
  }, [cards, familyCards, filters.query, hasQuery, meal, favourite_countries]);
  return (
    <>
      <SearchField query={filters.query} onChange={filters.setQuery} />
      <DietChips flags={filters.dietFlags} onChange={filters.setDietFlags} />
      <RecipeResults cards={shownCards} onSelect={onSelect} onClearFilters={filters.clearFilters} />
    </>
  );
};

export const DishChooserView = ({ position }: { position: SlotPosition }): ReactElement => {
  const i18n = useI18n();
  const { data: catalogue, pendingReason } = useCatalogue();
  const planner = usePlanRecipe(goBack);
  return (
    <Screen
      isScrollable={!catalogue}
      header={
        <PageHeader
          title={i18n.t('week.chooseTitle')}
          caption={capitalize(formatSlotName(position, i18n))}
        />
      }
    >
      {catalogue ? (
        <DishSearch
          catalogue={catalogue}
          meal={position.meal}
          onSelect={(recipe) => planner.planRecipe({ recipe, position })}
        />
      ) : (
        <PendingState reason={pendingReason} />
      )}
      <PlannerSheet planner={planner} />
    </Screen>
  );
};
