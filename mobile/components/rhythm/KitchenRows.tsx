import { APPETITES, AVOIDABLE_TAGS, DAYS } from '@calebasse/core';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDayList } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ChipList } from '../ui/Chip';
import { ChoiceChips } from '../ui/ChoiceChips';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { DayToggles } from './DayToggles';
import { type RhythmFieldProps, SettingRow } from './SettingRow';

const POT_MEAL_COUNTS = [2, 3, 4, 5];

export const CookingDaysRow = ({
  rhythm: { cooking_days, pot_meal_count },
  onChange,
}: RhythmFieldProps): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  return (
    <SettingRow
      label={t('rhythm.cookingDays')}
      summary={formatDayList(cooking_days.length > 0 ? cooking_days : DAYS, i18n)}
    >
      <Text color="muted">{t('rhythm.cookingDaysHint')}</Text>
      <DayToggles
        days={cooking_days}
        onToggle={(day) => onChange({ cooking_days: xor(cooking_days, [day]).sort() })}
      />
      {cooking_days.length > 0 && (
        <ChoiceChips
          label={t('rhythm.potMeals')}
          values={POT_MEAL_COUNTS}
          selectedValue={pot_meal_count}
          getLabel={String}
          onChange={(count) => onChange({ pot_meal_count: count })}
        />
      )}
    </SettingRow>
  );
};

export const AppetiteRow = ({ rhythm, onChange }: RhythmFieldProps): ReactElement => {
  const { t } = useI18n();
  return (
    <SettingRow label={t('rhythm.appetite')} summary={t(`rhythm.appetites.${rhythm.appetite}`)}>
      <ChoiceChips
        label={t('rhythm.appetiteHint')}
        values={APPETITES}
        selectedValue={rhythm.appetite}
        getLabel={(appetite) => t(`rhythm.appetites.${appetite}`)}
        onChange={(appetite) => onChange({ appetite })}
      />
    </SettingRow>
  );
};

export const AvoidedTagsRow = ({ rhythm, onChange }: RhythmFieldProps): ReactElement => {
  const { t } = useI18n();
  return (
    <SettingRow
      label={t('rhythm.avoid')}
      summary={
        rhythm.avoided_tags.map((tag) => t(`diet.tags.${tag}`)).join(', ') || t('rhythm.avoidHint')
      }
    >
      <View style={layout.wrap}>
        <ChipList
          values={AVOIDABLE_TAGS}
          selectedValues={rhythm.avoided_tags}
          getLabel={(tag) => t(`diet.tags.${tag}`)}
          onChange={(avoided_tags) => onChange({ avoided_tags })}
        />
      </View>
    </SettingRow>
  );
};
