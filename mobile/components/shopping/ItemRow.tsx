import { getPurchaseQuantity, getShortfall, isCountableUnit, roundQuantity } from '@calebasse/core';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShownItem } from '@/lib/hooks/use-market-list';
import { formatAmount, formatExactAmount, formatIngredientName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getOffscreenSkippingStyle } from '@/lib/platform/offscreen-style';
import { size, spacing } from '@/lib/theme';
import { Button } from '../ui/Button';
import { useCardStyles } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface ItemHandlers {
  onCheck: (item: ShownItem, checked: boolean) => void;
  onShowDetails: (item: ShownItem) => void;
}

export const ItemRow = memo(
  ({ item, onCheck, onShowDetails }: ItemHandlers & { item: ShownItem }): ReactElement => {
    const i18n = useI18n();
    const { t } = i18n;
    const { row } = useCardStyles();
    // The row shows its tick at once; the list reorders in a later, interruptible render.
    const [toggledItem, setToggledItem] = useState<ShownItem | null>(null);
    if (toggledItem && toggledItem !== item) setToggledItem(null);
    const checked = toggledItem ? !item.checked : item.checked;

    const handleToggle = (): void => {
      setToggledItem(toggledItem ? null : item);
      onCheck(item, !checked);
    };

    const { quantity, unit } = item;
    const name = formatIngredientName(item, i18n);
    const shortfall = getShortfall(item);
    const isDone = checked && shortfall === 0;
    const color = isDone ? 'muted' : 'ink';
    const purchaseQuantity = quantity === null ? null : getPurchaseQuantity({ quantity, unit });

    return (
      <View style={styles.item}>
        <Touchable
          role="checkbox"
          aria-checked={checked}
          onPress={handleToggle}
          style={[row, styles.row]}
        >
          <CheckMark isChecked={checked} />
          <Text color={color} style={[layout.fill, isDone && styles.struck]}>
            {name}
          </Text>
          {quantity !== null && (
            <View style={styles.amounts}>
              <Text variant="strong" color={color}>
                {formatAmount({ quantity, unit }, i18n)}
              </Text>
              {purchaseQuantity !== null &&
                isCountableUnit(unit) &&
                purchaseQuantity !== roundQuantity(quantity) && (
                  <Text variant="caption" color="muted">
                    {t('shopping.buyWhole', {
                      amount: formatExactAmount({ quantity: purchaseQuantity, unit }, i18n),
                    })}
                  </Text>
                )}
            </View>
          )}
        </Touchable>
        {!item.manual && (
          <IconButton
            tone="plain"
            icon="information-circle-outline"
            label={t('shopping.details', { name })}
            onPress={() => onShowDetails(item)}
            style={styles.details}
          />
        )}
        {shortfall > 0 && (
          <View style={[layout.spread, styles.shortfall]}>
            <Text variant="label" color="primary" style={layout.fill}>
              {t('shopping.shortfall', {
                amount: formatAmount({ quantity: shortfall, unit }, i18n),
              })}
            </Text>
            <Button
              tone="tinted"
              label={t('shopping.boughtRest')}
              onPress={() => onCheck(item, true)}
            />
          </View>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  item: {
    ...getOffscreenSkippingStyle(size.field),
    marginHorizontal: -spacing.xxl,
    paddingHorizontal: spacing.xxl,
  },
  row: { paddingRight: size.touchTarget - spacing.lg },
  details: { position: 'absolute', top: size.ring, right: spacing.xxs },
  struck: { textDecorationLine: 'line-through' },
  amounts: { maxWidth: '45%', alignItems: 'flex-end' },
  shortfall: { paddingLeft: size.checkbox + spacing.lg, paddingBottom: spacing.sm },
});
