import { RECIPE_STATUSES } from '@calebasse/core';
import { RECIPE_LIMITS, type RecipeFilter, type StatusCounts } from '@calebasse/core/editor';
import sum from 'lodash/sum';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsDesktop } from '@/lib/hooks/use-is-desktop';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { CountryField } from '../../recipe-form/ClassificationFields';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { layout } from '../../ui/layout-styles';
import { TextField } from '../../ui/TextField';

interface RecipeFiltersProps {
  filter: RecipeFilter;
  onChange: (filter: RecipeFilter) => void;
  counts: StatusCounts | undefined;
}

export const RecipeFilters = ({ filter, onChange, counts }: RecipeFiltersProps): ReactElement => {
  const t = useEditorText();
  const isDesktop = useIsDesktop();
  const chips = (
    <>
      <View
        role="radiogroup"
        aria-label={t('list.status')}
        style={isDesktop ? layout.tightStack : layout.row}
      >
        {[null, ...RECIPE_STATUSES].map((status) => {
          const name = t(`list.statuses.${status ?? 'all'}`);
          const count = counts && (status ? counts[status] : sum(Object.values(counts)));
          return (
            <Chip
              key={name}
              role="radio"
              label={counts ? `${name} · ${count}` : name}
              isSelected={status === (filter.status ?? null)}
              onPress={() => onChange({ ...filter, status })}
            />
          );
        })}
      </View>
      <Chip
        label={t('list.onlyFailing')}
        isSelected={filter.only_failing ?? false}
        onPress={() => onChange({ ...filter, only_failing: !filter.only_failing })}
      />
    </>
  );

  return (
    <>
      <TextField
        isLabelHidden
        icon="search"
        label={t('list.search')}
        placeholder={t('list.search')}
        maxLength={RECIPE_LIMITS.titleLength}
        autoCorrect={false}
        value={filter.query ?? ''}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <CountryField
        emptyLabel={t('list.allCountries')}
        value={filter.country ?? null}
        onChange={(country) => onChange({ ...filter, country })}
        errors={{}}
      />
      {isDesktop ? <View style={layout.sections}>{chips}</View> : <ChipRow>{chips}</ChipRow>}
    </>
  );
};
