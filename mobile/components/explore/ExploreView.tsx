import { memo, type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { type RecipeFilters, useRecipeFilters } from '@/lib/hooks/use-recipe-filters';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openCard } from '@/lib/navigation';
import { Banner } from '../ui/Banner';
import { layout } from '../ui/layout-styles';
import { PendingState } from '../ui/PendingState';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DietChips } from './DietChips';
import { GroupBrowser } from './GroupBrowser';
import { PopularRecipes } from './PopularRecipes';
import { RecipeResults } from './RecipeResults';
import { SearchField } from './SearchField';

const BROWSE_TABS = ['country', 'dish_type', 'popular'] as const;

/** Memoised without the typed text, so that a keystroke that changes no result repaints only the field. */
const BrowsePanel = memo(
  ({
    cards,
    hasQuery,
    dietFlags,
    setDietFlags,
    clearFilters,
  }: Omit<RecipeFilters, 'query' | 'setQuery'>): ReactElement => {
    const { t } = useI18n();
    const [tab, setTab] = useState<(typeof BROWSE_TABS)[number]>('country');

    const renderRecipes = (): ReactElement => {
      if (hasQuery || !cards)
        return <RecipeResults cards={cards} onSelect={openCard} onClearFilters={clearFilters} />;
      if (tab === 'popular') return <PopularRecipes cards={cards} onClearFilters={clearFilters} />;
      return (
        <GroupBrowser key={tab} groupField={tab} cards={cards} onClearFilters={clearFilters} />
      );
    };

    return (
      <>
        {!hasQuery && (
          <SegmentedControl
            role="tab"
            label={t('explore.browseBy')}
            values={BROWSE_TABS}
            selectedValue={tab}
            getLabel={(value) => t(`explore.tabs.${value}`)}
            onChange={setTab}
          />
        )}
        <DietChips flags={dietFlags} onChange={setDietFlags} />
        {renderRecipes()}
      </>
    );
  },
);

/** The field is there before the catalogue, so that typing overlaps the download. */
const RecipeBrowser = (): ReactElement => {
  const { data: catalogue, pendingReason } = useCatalogue();
  const { query, setQuery, ...filters } = useRecipeFilters();
  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      {catalogue ? (
        <BrowsePanel {...filters} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.grow}>
          <PendingState reason={pendingReason} />
        </ScrollView>
      )}
    </>
  );
};

export const ExploreView = (): ReactElement => {
  const { t } = useI18n();
  const { data: catalogue, isComplete } = useCatalogue();
  const caption = catalogue
    ? t('explore.recipeCount', { count: catalogue.cards.length })
    : undefined;
  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={<TabHeader title={t('explore.title')} caption={caption} />}
    >
      {catalogue && !isComplete && (
        <Banner icon="cloud-offline-outline" title={t('explore.partialIndex')} />
      )}
      <RecipeBrowser />
    </Screen>
  );
};
