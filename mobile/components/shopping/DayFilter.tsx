import { DAYS } from '@calebasse/core';
import { memo, type ReactElement } from 'react';
import type { MarketList } from '@/lib/hooks/use-market-list';
import { formatShortDayName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Chip, ChipList } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

export const DayFilter = memo(
  ({ days, setDays }: Pick<MarketList, 'days' | 'setDays'>): ReactElement => {
    const i18n = useI18n();
    return (
      <ChipRow>
        <Chip
          label={i18n.t('shopping.wholeWeek')}
          isSelected={days.length === 0}
          onPress={() => setDays([])}
        />
        <ChipList<number>
          values={DAYS}
          selectedValues={days}
          getLabel={(day) => formatShortDayName(day, i18n)}
          onChange={setDays}
        />
      </ChipRow>
    );
  },
);
