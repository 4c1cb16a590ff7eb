import { type Saving, toPosition } from '@calebasse/core';
import type { ReactElement } from 'react';
import { usePrices } from '@/lib/hooks/prices/use-prices';
import { useSavings } from '@/lib/hooks/prices/use-savings';
import { useFoodName } from '@/lib/hooks/shopping/use-food-name';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { capitalize } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import { ErrorText } from '../../ui/ErrorText';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import type { SlotPageProps } from './page-props';

export const CheaperPage = ({ slot, runCommand }: SlotPageProps): ReactElement => {
  const { t, localize } = useI18n();
  const prices = usePrices();
  const getFoodName = useFoodName();
  const { data: savings, error } = useSavings(slot);
  const standInKeys = Object.keys(slot.content.kind === 'dish' ? slot.content.standIns : {});

  const getLabel = ({ command, title }: Saving): string => {
    if (command.type !== 'set_stand_in') return title ? localize(title) : '';
    return capitalize(
      t('prices.standIn', {
        standIn: getFoodName(command.stand_in_key ?? ''),
        food: getFoodName(command.key),
      }),
    );
  };

  if (!savings) return error ? <ErrorText message={getErrorMessage(error)} /> : <Spinner />;
  return (
    <>
      {savings.length === 0 && <Text color="muted">{t('prices.noSavings')}</Text>}
      <RowGroup>
        {savings.map((saving) => (
          <ActionRow
            key={getLabel(saving)}
            icon={saving.title ? 'restaurant-outline' : 'swap-horizontal'}
            label={getLabel(saving)}
            detail={t('prices.saves', { amount: prices?.formatEstimate(saving.amount) })}
            onPress={() => runCommand(saving.command, t('week.changed'))}
          />
        ))}
        {standInKeys.map((key) => (
          <ActionRow
            key={key}
            icon="arrow-undo-outline"
            label={t('prices.restoreFood', { food: getFoodName(key) })}
            onPress={() =>
              runCommand(
                { type: 'set_stand_in', position: toPosition(slot), key, stand_in_key: null },
                t('week.changed'),
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
};
