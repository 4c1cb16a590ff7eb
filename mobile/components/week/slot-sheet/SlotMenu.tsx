import { getPlate, toPosition } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePrices } from '@/lib/hooks/prices/use-prices';
import { usePendingSlot } from '@/lib/hooks/week/use-pending-slot';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openDishChooser } from '@/lib/navigation';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { layout } from '../../ui/layout-styles';
import { ServingsStepper } from '../../ui/ServingsStepper';
import { Text } from '../../ui/Text';
import type { SlotPageProps } from './page-props';

const PAGE_ICONS = {
  sides: 'restaurant-outline',
  pot: 'snow-outline',
  habit: 'calendar-outline',
  cheaper: 'cash-outline',
  leftovers: 'repeat',
  text: 'create-outline',
  move: 'move-outline',
} satisfies Record<string, IconName>;

export type PageName = keyof typeof PAGE_ICONS;

export const SlotMenu = ({
  slot,
  runCommand,
  onClose,
  onOpenPage,
}: SlotPageProps & { onOpenPage: (name: PageName) => void }): ReactElement => {
  const { t } = useI18n();
  const hasPrices = usePrices()?.isComplete;
  const position = toPosition(slot);
  const { content } = slot;
  const hasContent = content.kind !== 'empty';

  const renderPageRow = (name: PageName): ReactElement => (
    <ActionRow
      icon={PAGE_ICONS[name]}
      label={t(`week.pageLinks.${name}`)}
      onPress={() => onOpenPage(name)}
    />
  );
  const handleChooseDish = (): void => {
    onClose();
    openDishChooser(slot);
  };

  return (
    <>
      <View style={layout.spread}>
        <Text variant="strong">{t('week.servings')}</Text>
        <ServingsStepper
          value={usePendingSlot(slot).servings}
          onChange={(servings) => runCommand({ type: 'set_servings', position, servings })}
        />
      </View>
      {hasContent && (
        <RowGroup>
          {getPlate(slot) && renderPageRow('sides')}
          {content.kind === 'dish' &&
            (content.card.keeps_days > 0 || content.card.freezes) &&
            renderPageRow('pot')}
          {renderPageRow('habit')}
          {content.kind === 'dish' && hasPrices && renderPageRow('cheaper')}
        </RowGroup>
      )}
      <RowGroup>
        <ActionRow icon="search" label={t('week.chooseDish')} onPress={handleChooseDish} />
        {renderPageRow('leftovers')}
        {renderPageRow('text')}
        {hasContent && renderPageRow('move')}
        {hasContent && (
          <ActionRow
            icon="trash-outline"
            label={t('week.empty')}
            onPress={() => runCommand({ type: 'clear_slot', position }, t('week.emptied'))}
          />
        )}
      </RowGroup>
    </>
  );
};
