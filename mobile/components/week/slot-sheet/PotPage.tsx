import {
  addDays,
  canKeepUntil,
  DAYS,
  getDayOfMonth,
  getSlotId,
  MAX_LATER_MEAL_COUNT,
  type Meal,
  needsFreezing,
  type Slot,
  type SlotPosition,
} from '@calebasse/core';
import range from 'lodash/range';
import xorBy from 'lodash/xorBy';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useWeek } from '@/lib/hooks/week/use-week';
import { formatShortDayName, formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';

interface PotPageProps {
  slot: Slot;
  /** Held by the sheet, whose footer keeps the button in view below a long list of days. */
  targets: SlotPosition[];
  onChange: (targets: SlotPosition[]) => void;
}

export const PotPage = ({ slot, targets, onChange }: PotPageProps): ReactElement | null => {
  const i18n = useI18n();
  const { t } = i18n;
  const { weekStart, settings } = useWeek();
  const dish = slot.content.kind === 'dish' ? slot.content : null;
  const [isFreezerOpen, setIsFreezerOpen] = useState(() =>
    targets.some((target) => dish && needsFreezing(dish.card, slot, target)),
  );

  if (!dish) return null;
  const { card } = dish;
  const mainMeals: Meal[] = settings?.ramadan ? ['breakfast', 'dinner'] : ['lunch', 'dinner'];
  const meals = slot.meal === 'breakfast' ? [slot.meal] : mainMeals;
  const dayCount = isFreezerOpen || card.keeps_days === 0 ? DAYS.length : card.keeps_days;
  const rows = range(slot.day, slot.day + dayCount + 1)
    .map((day) => ({
      day,
      positions: meals
        .map((meal) => ({ day, meal }))
        .filter((target) => canKeepUntil(card, slot, target)),
    }))
    .filter(({ positions }) => positions.length > 0);

  return (
    <>
      {card.keeps_days > 0 && (
        <Text color="muted">{t('week.pot.keeps', { count: card.keeps_days })}</Text>
      )}
      {rows.map(({ day, positions }) => (
        <View key={day} style={layout.wrap}>
          <View style={layout.fill}>
            <Text variant="strong">
              {formatShortDayName(day, i18n)} {getDayOfMonth(addDays(weekStart, day))}
            </Text>
            {needsFreezing(card, slot, { day, meal: slot.meal }) && (
              <Text variant="caption" color="muted">
                {t('week.pot.frozen')}
              </Text>
            )}
          </View>
          {positions.map((position) => (
            <Chip
              key={position.meal}
              label={t(`week.pot.meals.${position.meal}`)}
              fullLabel={formatSlotName(position, i18n)}
              isSelected={targets.some((target) => getSlotId(target) === getSlotId(position))}
              onPress={() =>
                onChange(xorBy(targets, [position], getSlotId).slice(-MAX_LATER_MEAL_COUNT))
              }
            />
          ))}
        </View>
      ))}
      {card.freezes && dayCount < DAYS.length && (
        <Button
          tone="link"
          icon="snow-outline"
          label={t('week.pot.useFreezer')}
          onPress={() => setIsFreezerOpen(true)}
        />
      )}
    </>
  );
};
