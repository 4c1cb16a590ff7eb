import { estimateCost, type ListRow } from '@calebasse/core';
import sum from 'lodash/sum';
import type { ReactElement } from 'react';
import { usePrices } from '@/lib/hooks/prices/use-prices';
import { useDictionary } from '@/lib/hooks/use-catalogue';
import { useI18n } from '@/lib/i18n/use-i18n';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';

export const ListCost = ({ rows }: { rows: ListRow[] }): ReactElement | null => {
  const { t } = useI18n();
  const prices = usePrices();
  const dictionary = useDictionary();

  if (!prices || !dictionary) return null;
  const costs = rows.flatMap(
    (row) => estimateCost((row.manual && row.parts[0]?.item) || row, prices.list, dictionary) || [],
  );
  if (costs.length === 0) return null;
  const amount = prices.formatEstimate(sum(costs));
  return (
    <Text variant="label" testID="list-cost" style={layout.shrink}>
      {prices.isComplete ? amount : t('prices.partialCost', { amount, count: costs.length })}
    </Text>
  );
};
