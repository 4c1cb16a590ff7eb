import { addDays } from '@calebasse/core';
import { type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_WEEK_OFFSET, useWeekIdentity, WeekContext } from '@/lib/hooks/week/use-week-identity';
import { formatWeekRange } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { radius } from '@/lib/theme';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';

export const WeekSwitcher = ({ minOffset = -Infinity }: { minOffset?: number }): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const { weekOffset } = useWeekIdentity();
  const [weekStart, setWeekStart] = use(WeekContext);
  return (
    <Card style={styles.switcher}>
      <IconButton
        icon="chevron-back"
        label={t('week.previous')}
        disabled={weekOffset <= minOffset}
        onPress={() => setWeekStart(addDays(weekStart, -7))}
      />
      <Text variant="label" isCentered style={layout.shrink}>
        {formatWeekRange(weekStart, i18n)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('week.next')}
        disabled={weekOffset >= MAX_WEEK_OFFSET}
        onPress={() => setWeekStart(addDays(weekStart, 7))}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.sheet,
  },
});
