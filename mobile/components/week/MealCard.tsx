import { findLeftoversSource, getSlotId, type Slot } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWidthClass } from '@/lib/hooks/use-column-count';
import { useSlotLabels } from '@/lib/hooks/use-slot-labels';
import { useWeek } from '@/lib/hooks/use-week';
import { formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openDishChooser, openRecipe } from '@/lib/navigation';
import { size, spacing } from '@/lib/theme';
import { DishPicture } from '../dish-art/DishPicture';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { LongPressArea } from '../ui/LongPressArea';
import { Text } from '../ui/Text';
import { MealActions } from './MealActions';
import { SlotSheet } from './SlotSheet';

interface MealCardProps {
  slot: Slot;
  warnings: string[];
}

export const MealCard = ({ slot, warnings }: MealCardProps): ReactElement => {
  const i18n = useI18n();
  const { slots, access } = useWeek();
  const { getMealName, getSlotTitle, getSlotDetails } = useSlotLabels();
  const widthClass = useWidthClass();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const cookedSlot = findLeftoversSource(slot, slots) ?? slot;
  const { card } = cookedSlot;
  const isMeantForDish = !slot.text && !slot.leftovers_of && slot.empty_reason !== 'skipped';
  const mealName = getMealName(slot.meal);
  const title = getSlotTitle(slot);
  const details = getSlotDetails(slot);

  const handleChooseDish = (): void => {
    if (access !== 'read') openDishChooser(slot);
  };

  // The pressable lies under the text, so that the card's buttons are not nested inside it.
  return (
    <Card testID={`slot-${getSlotId(slot)}`}>
      <LongPressArea
        label={[mealName, title, details, ...warnings].join(', ')}
        onPress={() => (card ? openRecipe(card.id, cookedSlot) : handleChooseDish())}
        onLongPress={handleChooseDish}
        style={StyleSheet.absoluteFill}
      >
        {card && <DishPicture dish={card} detail="full" style={pictureStyles[widthClass]} />}
      </LongPressArea>
      <View style={[styles.body, card && bodyStyles[widthClass]]}>
        <View aria-hidden style={styles.texts}>
          <Text variant="eyebrow" color="primary" style={styles.mealName}>
            {mealName}
          </Text>
          <Text variant="dish" color={card || slot.text ? 'ink' : 'muted'} testID="dish-title">
            {title}
          </Text>
          {details ? (
            <Text variant="caption" color="muted">
              {details}
            </Text>
          ) : null}
          {warnings.map((warning) => (
            <Text key={warning} variant="label" color="danger">
              {warning}
            </Text>
          ))}
        </View>
        {access === 'propose' && (
          <Button
            tone="quiet"
            icon="bulb-outline"
            label={i18n.t('household.propose')}
            fullLabel={i18n.t('week.fillLabel', { slot: formatSlotName(slot, i18n) })}
            onPress={handleChooseDish}
          />
        )}
        {access === 'edit' && isMeantForDish && (
          <MealActions slot={slot} canUndo={warnings.length === 0} />
        )}
        {access === 'edit' && (
          <IconButton
            tone="plain"
            icon="ellipsis-horizontal"
            label={i18n.t('week.options', { slot: formatSlotName(slot, i18n) })}
            onPress={() => setIsSheetOpen(true)}
            style={styles.options}
          />
        )}
      </View>
      {isSheetOpen && <SlotSheet slot={slot} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
};

const PICTURE_WIDTHS = { phone: '35%', wide: '26%' } as const;

const pictureStyles = StyleSheet.create({
  narrow: { height: size.cardArt },
  phone: { width: PICTURE_WIDTHS.phone, height: '100%' },
  wide: { width: PICTURE_WIDTHS.wide, height: '100%' },
});

const bodyStyles = StyleSheet.create({
  narrow: { marginTop: size.cardArt },
  phone: { marginLeft: PICTURE_WIDTHS.phone },
  wide: { marginLeft: PICTURE_WIDTHS.wide },
});

const styles = StyleSheet.create({
  body: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingRight: spacing.sm,
    pointerEvents: 'box-none',
  },
  texts: { gap: size.ring, pointerEvents: 'none' },
  mealName: { marginRight: spacing.section },
  options: { position: 'absolute', top: 0, right: 0 },
});
