import { isFamilyRecipeId } from '@calebasse/core';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useFavouriteIds } from '@/lib/hooks/use-favourites';
import { useRecipeIndex } from '@/lib/hooks/use-recipe-index';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openCard } from '@/lib/navigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { PendingState } from '../ui/PendingState';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { RecipeGrid } from './RecipeGrid';

const TABS = ['saved', 'family'] as const;

const SavedRecipes = (): ReactElement => {
  const { t } = useI18n();
  const { data: ids, pendingReason } = useFavouriteIds();
  const catalogue = useCatalogue();
  const { getCard, isRetired } = useRecipeIndex();
  const cards = useMemo(() => (ids ?? []).flatMap((id) => getCard(id) ?? []), [getCard, ids]);

  if (!ids || !catalogue.data)
    return <PendingState reason={ids ? catalogue.pendingReason : pendingReason} />;

  const retiredCount = ids.filter((id) => isRetired(id) && !isFamilyRecipeId(id)).length;
  return (
    <>
      {retiredCount > 0 && (
        <Banner
          icon="information-circle-outline"
          title={t('favourites.retired', { count: retiredCount })}
        />
      )}
      {cards.length > 0 ? (
        <RecipeGrid cards={cards} onSelect={openCard} />
      ) : (
        <ScrollView contentContainerStyle={layout.grow}>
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
        </ScrollView>
      )}
    </>
  );
};

const FamilyRecipes = (): ReactElement => {
  const { t } = useI18n();
  const { listFamilyCards } = useRecipeIndex();
  const familyCards = useMemo(() => listFamilyCards(), [listFamilyCards]);
  const writeButton = (
    <Button
      icon="create-outline"
      label={t('family.write')}
      onPress={() => router.push('/family-recipe')}
    />
  );

  if (familyCards.length === 0) {
    return (
      <ScrollView contentContainerStyle={layout.grow}>
        <EmptyState icon="book-outline" title={t('family.emptyTitle')} hint={t('family.emptyHint')}>
          {writeButton}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <>
      {writeButton}
      <RecipeGrid cards={familyCards} onSelect={openCard} />
    </>
  );
};

export const FavouritesView = (): ReactElement => {
  const { t } = useI18n();
  const [tab, setTab] = useState<(typeof TABS)[number]>('saved');
  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={
        <TabHeader title={t('favourites.title')}>
          <IconButton
            icon="clipboard-outline"
            label={t('family.paste.action')}
            onPress={() => router.push({ pathname: '/family-recipe', params: { paste: '1' } })}
          />
        </TabHeader>
      }
    >
      <SegmentedControl
        role="tab"
        label={t('favourites.title')}
        values={TABS}
        selectedValue={tab}
        getLabel={(value) => t(`favourites.tabs.${value}`)}
        onChange={setTab}
      />
      {tab === 'saved' ? <SavedRecipes /> : <FamilyRecipes />}
    </Screen>
  );
};
