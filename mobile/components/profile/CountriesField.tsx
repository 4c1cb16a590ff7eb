import { COUNTRY_NAMES } from '@calebasse/core';
import groupBy from 'lodash/groupBy';
import xor from 'lodash/xor';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FEATURED_COUNTRIES, listCountries, sortForBrowsing } from '@/lib/browsing-order';
import type { AnswersForm } from '@/lib/hooks/use-answers-form';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useColumnCount } from '@/lib/hooks/use-column-count';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing } from '@/lib/theme';
import { DishTile } from '../explore/DishTile';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';

export const CountriesField = ({ form }: { form: AnswersForm }): ReactElement => {
  const { t, locale, localize } = useI18n();
  const selectedCountries = form.answers.favourite_countries;
  const cards = useCatalogue().data?.cards;
  const cardsByCountry = useMemo(
    () => groupBy(sortForBrowsing(cards ?? [], []), 'country'),
    [cards],
  );
  const [shortList] = useState(() => [...new Set([...FEATURED_COUNTRIES, ...selectedCountries])]);
  const [isExpanded, setIsExpanded] = useState(false);
  const columnCount = useColumnCount('tile');

  return (
    <View style={layout.stack}>
      <View style={styles.grid}>
        {(isExpanded ? listCountries(locale) : shortList).map((country) => (
          <View
            key={country}
            style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
          >
            <DishTile
              label={localize(COUNTRY_NAMES[country])}
              dish={cardsByCountry[country]?.[0]}
              isSelected={selectedCountries.includes(country)}
              onPress={() =>
                form.changeAnswers({ favourite_countries: xor(selectedCountries, [country]) })
              }
            />
          </View>
        ))}
      </View>
      {!isExpanded && (
        <Button
          tone="link"
          icon="chevron-down"
          label={t('answers.allCountries')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
