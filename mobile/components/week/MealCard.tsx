import { getPlate, getSlotId, type Slot } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWidthClass } from '@/lib/hooks/use-column-count';
import { useSlotLabels } from '@/lib/hooks/week/use-slot-labels';
import { useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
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
import { SlotSheet } from './slot-sheet/SlotSheet';

interface MealCardProps {
  slot: Slot;
  warnings: string[];
  costText?: string;
}

export const MealCard = ({ slot, warnings, costText }: MealCardProps): ReactElement => {
  const i18n = useI18n();
  const { access, weekStart } = useWeekIdentity();
  const { getMealName, getSlotTitle, getSlotSides, getSlotDetails } = useSlotLabels();
  const widthClass = useWidthClass();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { content } = slot;
  const card = getPlate(slot)?.card;
  const isMeantForDish =
    content.kind === 'dish' || (content.kind === 'empty' && content.reason !== 'skipped');
  const mealName = getMealName(slot.meal);
  const title = getSlotTitle(slot);
  const sides = getSlotSides(slot);
  const details = [getSlotDetails(slot), costText].filter(Boolean).join(' · ');

  const handleChooseDish = (): void => {
    if (access !== 'read') openDishChooser(slot);
  };
  // Leftovers with no starch to cook open the pot that they come from.
  const cookedPosition = content.kind === 'leftovers' && !card?.starch_part ? content.source : slot;

  // The pressable lies under the text, so that the card's buttons are not nested inside it.
  return (
    <Card testID={`slot-${getSlotId(slot)}`}>
      <LongPressArea
        label={[mealName, title, sides, details, ...warnings].filter(Boolean).join(', ')}
        onPress={() =>
          card ? openRecipe(card.id, { ...cookedPosition, weekStart }) : handleChooseDish()
        }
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
          <Text
            variant="dish"
            color={content.kind === 'empty' ? 'muted' : 'ink'}
            testID="dish-title"
          >
            {title}
          </Text>
          {sides ? <Text variant="caption">{sides}</Text> : null}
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
        {access === 'edit' && isMeantForDish && <MealActions slot={slot} />}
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
