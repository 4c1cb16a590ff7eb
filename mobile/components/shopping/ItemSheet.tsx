import { getSlotId, type ShoppingItem } from '@calebasse/core';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useProfile, useUpdateProfile } from '@/lib/hooks/use-profile';
import { useWeek } from '@/lib/hooks/use-week';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { capitalize, formatAmount, formatIngredientName, formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openRecipe } from '@/lib/navigation';
import { ActionRow } from '../ui/ActionRow';
import { RowGroup } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { ErrorText } from '../ui/ErrorText';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** The dishes that need an item, and whether it is always at home. */
export const ItemSheet = ({
  item,
  onClose,
}: {
  item: ShoppingItem;
  onClose: () => void;
}): ReactElement => {
  const i18n = useI18n();
  const { t, localize } = i18n;
  const { slots } = useWeek();
  const { pantry_keys } = useProfile();
  const { mutate: updateProfile, error } = useUpdateProfile();
  const { key, uses, unit } = item;

  const dishRows = slots.flatMap(({ card, ...slot }) => {
    const quantity = uses[getSlotId(slot)];
    if (!card || quantity === undefined) return [];
    const amount = quantity === 0 ? t('recipe.toTaste') : formatAmount({ quantity, unit }, i18n);
    const handlePress = (): void => {
      onClose();
      openRecipe(card.id, slot);
    };
    return (
      <ActionRow
        key={getSlotId(slot)}
        label={localize(card.title)}
        detail={`${capitalize(formatSlotName(slot, i18n))} · ${amount}`}
        onPress={handlePress}
      />
    );
  });

  return (
    <Sheet title={formatIngredientName(item, i18n)} onClose={onClose}>
      <Text variant="label">{t('shopping.neededFor')}</Text>
      <RowGroup>{dishRows}</RowGroup>
      {key && (
        <RowGroup>
          <CheckRow
            label={t('shopping.atHome')}
            detail={t('shopping.atHomeHint')}
            isChecked={pantry_keys.includes(key)}
            onChange={() => updateProfile({ pantry_keys: xor(pantry_keys, [key]) })}
          />
        </RowGroup>
      )}
      <ErrorText message={error && getErrorMessage(error)} />
    </Sheet>
  );
};
