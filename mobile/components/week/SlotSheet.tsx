import type { Slot } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSlotSettings } from '@/lib/hooks/use-week-actions';
import { capitalize, formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openDishChooser } from '@/lib/navigation';
import { useIsOffline } from '@/lib/offline/connection';
import { ActionRow } from '../ui/ActionRow';
import { RowGroup } from '../ui/Card';
import { ErrorText } from '../ui/ErrorText';
import { layout } from '../ui/layout-styles';
import { ServingsStepper } from '../ui/ServingsStepper';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export const SlotSheet = ({ slot, onClose }: { slot: Slot; onClose: () => void }): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const isOffline = useIsOffline();
  const [{ servings }, changeSlot] = useSlotSettings(slot);

  const handleChooseDish = (): void => {
    onClose();
    openDishChooser(slot);
  };

  return (
    <Sheet title={capitalize(formatSlotName(slot, i18n))} onClose={onClose}>
      <ErrorText message={isOffline ? t('common.offline') : null} />
      <View style={layout.spread}>
        <Text variant="strong">{t('week.servings')}</Text>
        <ServingsStepper value={servings} onChange={(value) => changeSlot({ servings: value })} />
      </View>
      <RowGroup>
        <ActionRow icon="search" label={t('week.chooseDish')} onPress={handleChooseDish} />
      </RowGroup>
    </Sheet>
  );
};
