import { DAYS } from '@calebasse/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDayName, formatShortDayName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { size, spacing } from '@/lib/theme';
import { Card } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const DayToggles = ({
  days,
  onToggle,
}: {
  days: readonly number[];
  onToggle: (day: number) => void;
}): ReactElement => {
  const i18n = useI18n();
  return (
    <Card style={styles.row}>
      {DAYS.map((day) => (
        <Touchable
          key={day}
          role="checkbox"
          aria-checked={days.includes(day)}
          aria-label={formatDayName(day, i18n)}
          onPress={() => onToggle(day)}
          style={styles.cell}
        >
          <Text variant="tab">{formatShortDayName(day, i18n)}</Text>
          <CheckMark isChecked={days.includes(day)} />
        </Touchable>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: spacing.xxs },
  cell: {
    flex: 1,
    minHeight: size.largeButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
