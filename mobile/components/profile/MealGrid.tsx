import { DAYS, getSlotId, isSlotSkipped, MEALS, type Rhythm } from '@calebasse/core';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMealName, formatShortDayName, formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { size, spacing } from '@/lib/theme';
import { Card } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MealGridProps {
  rhythm: Rhythm;
  onChange: (skippedSlotIds: string[]) => void;
}

/** Which meals to plan on which days. */
export const MealGrid = ({ rhythm, onChange }: MealGridProps): ReactElement => {
  const i18n = useI18n();
  return (
    <Card style={styles.grid}>
      {MEALS.filter((meal) => !(rhythm.ramadan && meal === 'lunch')).map((meal) => (
        <View key={meal}>
          <Text variant="eyebrow" color="primary" style={styles.mealName}>
            {formatMealName(meal, rhythm.ramadan, i18n)}
          </Text>
          <View style={styles.row}>
            {DAYS.map((day) => {
              const isPlanned = !isSlotSkipped({ day, meal }, rhythm);
              return (
                <Touchable
                  key={day}
                  role="checkbox"
                  aria-checked={isPlanned}
                  aria-label={formatSlotName({ day, meal }, i18n)}
                  onPress={() => onChange(xor(rhythm.skipped_slots, [getSlotId({ day, meal })]))}
                  style={styles.cell}
                >
                  <Text variant="tab">{formatShortDayName(day, i18n)}</Text>
                  <CheckMark isChecked={isPlanned} />
                </Touchable>
              );
            })}
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: { gap: spacing.md, paddingVertical: spacing.xl, paddingHorizontal: spacing.xxs },
  mealName: { paddingHorizontal: spacing.md },
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: size.largeButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
