import { DAYS, getDayIndex, getWeekStart } from '@calebasse/core';
import isEqual from 'lodash/isEqual';
import { memo, type ReactElement, use } from 'react';
import { ListPeriodContext } from '@/lib/hooks/shopping/use-list-period';
import { useToday } from '@/lib/hooks/use-today';
import { formatShortDayName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { Chip, ChipList } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

/** `pastRowCount` counts the rows still to buy that only past days need. */
export const DayFilter = memo(({ pastRowCount }: { pastRowCount: number }): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const [{ weekStart, days }, setPeriod] = use(ListPeriodContext);
  const today = useToday();
  const remainingDays = DAYS.slice(getDayIndex(today));
  const hasPastDays = weekStart === getWeekStart(today) && weekStart !== today;
  const isFromToday = hasPastDays && isEqual(days, remainingDays);
  const setDays = (newDays: number[]): void => setPeriod({ weekStart, days: [...newDays].sort() });

  return (
    <>
      <ChipRow>
        <Chip
          label={t('shopping.wholeWeek')}
          isSelected={days.length === 0}
          onPress={() => setDays([])}
        />
        {hasPastDays && (
          <Chip
            label={t('shopping.fromToday')}
            isSelected={isFromToday}
            onPress={() => setDays(remainingDays)}
          />
        )}
        <ChipList<number>
          values={DAYS}
          selectedValues={days}
          getLabel={(day) => formatShortDayName(day, i18n)}
          onChange={setDays}
        />
      </ChipRow>
      {hasPastDays && days.length === 0 && pastRowCount > 0 && (
        <Button
          tone="link"
          label={t('shopping.hidePast', { count: pastRowCount })}
          onPress={() => setDays(remainingDays)}
        />
      )}
    </>
  );
});
