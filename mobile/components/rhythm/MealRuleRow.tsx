import {
  DAYS,
  formatMinutes,
  getFoodGroups,
  getSlotId,
  isSlotSkipped,
  type Meal,
  type MealRule,
  STARCH_GROUPS,
  type StarchGroup,
} from '@calebasse/core';
import countBy from 'lodash/countBy';
import pickBy from 'lodash/pickBy';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useProfile } from '@/lib/hooks/use-profile';
import { formatDayList, formatMealName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { RowGroup } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { ChoiceChips } from '../ui/ChoiceChips';
import { DayToggles } from './DayToggles';
import { type RhythmFieldProps, SettingRow } from './SettingRow';

const TIME_LIMITS = [undefined, 15, 30, 45, 60, 90];

/** The starches with which the household's countries could fill a week of this meal. */
const useUsualStarches = (meal: Meal): StarchGroup[] => {
  const { favourite_countries } = useProfile();
  const catalogue = useCatalogue().data;
  const counts = countBy(
    catalogue?.cards.filter(
      ({ country, meal_slots }) =>
        favourite_countries.includes(country) && meal_slots.includes(meal),
    ),
    (card) => catalogue && getFoodGroups(card, catalogue.dictionary).starch,
  );
  return STARCH_GROUPS.filter((group) => (counts[group] ?? 0) >= DAYS.length);
};

export const MealRuleRow = ({
  meal,
  rhythm,
  onChange,
}: RhythmFieldProps & { meal: Meal }): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const starches = useUsualStarches(meal);
  const rule = rhythm.meal_rules[meal] ?? {};
  const days = DAYS.filter((day) => !isSlotSkipped({ day, meal }, rhythm));
  const summary = [
    formatDayList(days, i18n),
    rule.starch && t(`rhythm.starches.${rule.starch}`),
    rule.is_light && t('rhythm.light'),
    rule.max_minutes && formatMinutes(rule.max_minutes),
  ];

  const changeRule = (changes: MealRule): void =>
    onChange({ meal_rules: { ...rhythm.meal_rules, [meal]: pickBy({ ...rule, ...changes }) } });

  return (
    <SettingRow
      label={formatMealName(meal, rhythm.ramadan, i18n)}
      summary={summary.filter(Boolean).join(' · ')}
    >
      <DayToggles
        days={days}
        onToggle={(day) =>
          onChange({ skipped_slots: xor(rhythm.skipped_slots, [getSlotId({ day, meal })]) })
        }
      />
      <RowGroup>
        <CheckRow
          label={t('rhythm.light')}
          isChecked={rule.is_light ?? false}
          onChange={(is_light) => changeRule({ is_light })}
        />
      </RowGroup>
      {starches.length > 0 && (
        <ChoiceChips
          label={t('rhythm.starch')}
          values={[undefined, ...starches]}
          selectedValue={rule.starch}
          getLabel={(starch) => t(starch ? `rhythm.starches.${starch}` : 'rhythm.anyStarch')}
          onChange={(starch) => changeRule({ starch })}
        />
      )}
      <ChoiceChips
        label={t('rhythm.timeLimit')}
        values={TIME_LIMITS.filter((minutes) => minutes !== 15 || meal === 'breakfast')}
        selectedValue={rule.max_minutes}
        getLabel={(minutes) => (minutes ? formatMinutes(minutes) : t('rhythm.noLimit'))}
        onChange={(max_minutes) => changeRule({ max_minutes })}
      />
    </SettingRow>
  );
};
