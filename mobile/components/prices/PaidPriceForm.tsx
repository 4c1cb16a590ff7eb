import { getKilograms, type ListRow } from '@calebasse/core';
import uniqBy from 'lodash/uniqBy';
import { type ReactElement, useState } from 'react';
import { usePrices } from '@/lib/hooks/prices/use-prices';
import { useChangeList } from '@/lib/hooks/shopping/use-change-list';
import { useDictionary } from '@/lib/hooks/use-catalogue';
import { formatExactAmount, formatMonth } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { showToast } from '@/lib/toast';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { MoneyField } from './MoneyField';

const KILOGRAM = { label: '1 kg', kilograms: 1 };
const SMALL_LOT = { label: '100 g', kilograms: 0.1 };

/** A food's price, and the way to note what the household paid for it. */
export const PaidPriceForm = ({
  row,
  onDone,
}: {
  row: ListRow;
  onDone: () => void;
}): ReactElement | null => {
  const i18n = useI18n();
  const { t } = i18n;
  const prices = usePrices();
  const dictionary = useDictionary();
  const changeList = useChangeList();
  const [chosenLabel, setChosenLabel] = useState<string>();
  const { key, sale, unit } = row;

  if (!prices || !dictionary || !key) return null;
  const price = prices.list.get(key);
  const kilograms = sale && getKilograms({ key, quantity: sale.itemQuantity, unit }, dictionary);
  const usualLot =
    sale && kilograms ? { label: formatExactAmount(sale, i18n), kilograms } : SMALL_LOT;
  const lots = uniqBy([usualLot, KILOGRAM], 'label');
  const lot = lots.find(({ label }) => label === chosenLabel) ?? usualLot;

  const savePrice = (per_kilogram: number | null): void => {
    changeList([
      { content: { kind: 'price', key, country: prices.country, per_kilogram }, isWeekly: false },
    ]);
    showToast(t('prices.saved'));
    onDone();
  };

  return (
    <>
      {price && (
        <Text color="muted">
          {t(price.source === 'household' ? 'prices.ownPrice' : 'prices.estimatedPrice', {
            amount: prices.formatEstimate(price.perKilogram * lot.kilograms),
            lot: lot.label,
            month: formatMonth(price.month, i18n),
          })}
        </Text>
      )}
      {lots.length > 1 && (
        <SegmentedControl
          label={t('prices.lot')}
          values={lots.map(({ label }) => label)}
          selectedValue={lot.label}
          getLabel={String}
          onChange={setChosenLabel}
        />
      )}
      <MoneyField
        label={t('prices.paidFor', { lot: lot.label })}
        country={prices.country}
        expectedAmount={price && price.perKilogram * lot.kilograms}
        onSubmit={(amount) => savePrice(amount / lot.kilograms)}
      />
      {price?.source === 'household' && (
        <Button tone="link" label={t('prices.forget')} onPress={() => savePrice(null)} />
      )}
    </>
  );
};
