import { COUNTRY_NAMES, DISH_TYPES, type RecipeCard } from '@calebasse/core';
import { useIsFocused } from 'expo-router';
import groupBy from 'lodash/groupBy';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { listCountries, sortForBrowsing } from '@/lib/browsing-order';
import { useProfile } from '@/lib/hooks/use-profile';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openCard } from '@/lib/navigation';
import { useHardwareBack } from '@/lib/platform/use-hardware-back';
import { RemovableChip } from '../ui/Chip';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { DishTile } from './DishTile';
import { Grid } from './Grid';
import { RecipeResults } from './RecipeResults';

interface GroupBrowserProps {
  groupField: 'country' | 'dish_type';
  cards: RecipeCard[];
  onClearFilters: () => void;
}

/** A tile per country or dish type; choosing one shows its recipes. */
export const GroupBrowser = ({
  groupField,
  cards,
  onClearFilters,
}: GroupBrowserProps): ReactElement => {
  const { t, locale, localize } = useI18n();
  const { favourite_countries } = useProfile();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const groups = useMemo(() => {
    const cardsByGroup = groupBy(sortForBrowsing(cards, favourite_countries), groupField);
    const countries = [...new Set([...favourite_countries, ...listCountries(locale)])];
    const labelledIds =
      groupField === 'country'
        ? countries.map((id) => ({ id, label: localize(COUNTRY_NAMES[id]) }))
        : DISH_TYPES.map((id) => ({ id, label: t(`dishTypes.${id}`) }));
    return labelledIds.map((group) => ({ ...group, cards: cardsByGroup[group.id] ?? [] }));
  }, [cards, groupField, favourite_countries, locale, localize, t]);

  const closeGroup = (): void => setSelectedId(null);
  useHardwareBack(useIsFocused() && selectedId ? closeGroup : null);

  const selectedGroup = groups.find(({ id }) => id === selectedId);
  if (selectedGroup) {
    return (
      <>
        <View style={layout.spread}>
          <RemovableChip label={selectedGroup.label} onRemove={closeGroup} />
          <Text color="muted">
            {t('explore.recipeCount', { count: selectedGroup.cards.length })}
          </Text>
        </View>
        <RecipeResults
          cards={selectedGroup.cards}
          onSelect={openCard}
          onClearFilters={onClearFilters}
        />
      </>
    );
  }
  if (cards.length === 0)
    return <RecipeResults cards={cards} onSelect={openCard} onClearFilters={onClearFilters} />;
  return (
    <Grid
      cellKind="tile"
      items={groups.filter((group) => group.cards.length > 0)}
      renderCell={(group) => (
        <DishTile
          label={group.label}
          caption={t('explore.recipeCount', { count: group.cards.length })}
          dish={group.cards[0]}
          onPress={() => setSelectedId(group.id)}
        />
      )}
    />
  );
};
