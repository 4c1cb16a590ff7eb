import { addDays, type CalendarDate, DAYS, getDayOfMonth } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '@/lib/hooks/use-today';
import { formatDayName, formatShortDayName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DayStripProps {
  weekStart: CalendarDate;
  selectedDay: number;
  onSelect: (day: number) => void;
  /** Days with a dish that is retired or breaks the diet. */
  flaggedDays?: number[];
}

/** Seven cells share the width, so their text can grow only a little. */
const MAX_FONT_SCALE = 1.2;

export const DayStrip = ({
  weekStart,
  selectedDay,
  onSelect,
  flaggedDays = [],
}: DayStripProps): ReactElement => {
  const styles = useStyles();
  const i18n = useI18n();
  const today = useToday();
  return (
    <View role="tablist" aria-label={i18n.t('week.days')} style={styles.strip}>
      {DAYS.map((day) => {
        const date = addDays(weekStart, day);
        const isSelected = day === selectedDay;
        const isFlagged = flaggedDays.includes(day);
        const color = isSelected ? 'onPrimary' : 'ink';
        const labelParts = [
          `${formatDayName(day, i18n)} ${getDayOfMonth(date)}`,
          date === today && i18n.t('week.today'),
          isFlagged && i18n.t('week.needsAttention'),
        ];
        return (
          <Touchable
            key={day}
            role="tab"
            aria-selected={isSelected}
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={() => onSelect(day)}
            style={styles.target}
          >
            <View
              style={[styles.cell, date === today && styles.today, isSelected && styles.selected]}
            >
              <Text variant="tab" color={color}>
                {formatShortDayName(day, i18n)}
              </Text>
              <Text variant="dish" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {getDayOfMonth(date)}
              </Text>
            </View>
            {isFlagged && <View style={styles.flag} />}
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  strip: { flexDirection: 'row', marginHorizontal: -size.ring },
  target: { flex: 1, paddingHorizontal: size.ring },
  cell: {
    minHeight: size.bar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: size.ring,
    borderRadius: radius.thumbnail,
    borderWidth: size.ring,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  today: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  flag: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: spacing.xl,
    height: spacing.xl,
    borderRadius: radius.pill,
    borderWidth: size.ring,
    borderColor: colors.bg,
    backgroundColor: colors.danger,
  },
}));
