import { getPlate, getSlotId, type ListRow, setStaples } from '@calebasse/core';
import type { ReactElement } from 'react';
import { useChangeList } from '@/lib/hooks/shopping/use-change-list';
import { useListRecord } from '@/lib/hooks/shopping/use-shopping-list';
import { useSlotLabels } from '@/lib/hooks/week/use-slot-labels';
import { useWeek } from '@/lib/hooks/week/use-week';
import { capitalize, formatKitchenAmount, formatSlotName } from '@/lib/i18n/format';
import { formatRowName } from '@/lib/i18n/format-list';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openRecipe } from '@/lib/navigation';
import { PaidPriceForm } from '../prices/PaidPriceForm';
import { ActionRow } from '../ui/ActionRow';
import { RowGroup } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TypedItemForm } from './TypedItemForm';

/** What was typed of a food, its price, the dishes that need it, and whether it is always at home. */
export const ItemSheet = ({
  row,
  onClose,
}: {
  row: ListRow;
  onClose: () => void;
}): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const { getSlotTitle } = useSlotLabels();
  const { slots, weekStart } = useWeek();
  const { stapleKeys } = useListRecord(null);
  const changeList = useChangeList();
  const { key, unit } = row;
  const items = row.parts.map(({ item }) => item);
  const uses = items[0]?.uses ?? {};

  const dishRows = slots.flatMap((slot) => {
    const card = getPlate(slot)?.card;
    const quantity = uses[getSlotId(slot)];
    if (!card || quantity === undefined) return [];
    const amount =
      quantity === 0 ? t('recipe.toTaste') : formatKitchenAmount({ quantity, unit }, i18n);
    const handlePress = (): void => {
      onClose();
      openRecipe(card.id, { ...slot, weekStart });
    };
    return (
      <ActionRow
        key={getSlotId(slot)}
        label={getSlotTitle(slot)}
        detail={`${capitalize(formatSlotName(slot, i18n))} · ${amount}`}
        onPress={handlePress}
      />
    );
  });

  return (
    <Sheet title={formatRowName(row, i18n)} onClose={onClose}>
      {items
        .filter(({ manual }) => manual)
        .map((item) => (
          <TypedItemForm key={item.id} item={item} onDone={onClose} />
        ))}
      <PaidPriceForm row={row} onDone={onClose} />
      {dishRows.length > 0 && (
        <>
          <Text variant="label">{t('shopping.neededFor')}</Text>
          <RowGroup>{dishRows}</RowGroup>
        </>
      )}
      {key && !row.manual && (
        <RowGroup>
          <CheckRow
            label={t('shopping.folds.staples')}
            detail={t('shopping.atHomeHint')}
            isChecked={stapleKeys.has(key)}
            onChange={(isStaple) => changeList([setStaples([key], isStaple)])}
          />
        </RowGroup>
      )}
    </Sheet>
  );
};
