import type { ListRow } from '@calebasse/core';
import { normalizeText } from '@calebasse/core';
import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatRowAmounts, formatRowName } from '@/lib/i18n/format-list';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import { useCardStyles } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ItemRowProps {
  row: ListRow;
  /** Rows of one group share a card, which these two round off. */
  isFirst: boolean;
  isLast: boolean;
  breaksDiet: boolean;
  onToggle: (row: ListRow) => void;
  onShowDetails: (rowId: string) => void;
}

export const ItemRow = memo(
  ({ row, isFirst, isLast, breaksDiet, onToggle, onShowDetails }: ItemRowProps): ReactElement => {
    const i18n = useI18n();
    const styles = useStyles();
    const isBought = row.status === 'bought';
    const isPartial = row.status === 'partly_bought';
    const color = isBought ? 'muted' : 'ink';
    const name = formatRowName(row, i18n);
    const { amount, detail } = formatRowAmounts(row, i18n);
    const typedTexts = row.manual
      ? []
      : row.parts.flatMap(({ item }) => (item.manual ? item.name.fr : []));

    return (
      <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
        <Touchable
          testID="item-row"
          role="checkbox"
          aria-checked={isPartial ? 'mixed' : isBought}
          onPress={() => onToggle(row)}
          style={[useCardStyles().row, styles.row, isFirst && styles.undivided]}
        >
          {isPartial ? (
            <View style={styles.partialMark}>
              <Icon name="checkmark" color="leaf" size={size.iconSmall} />
            </View>
          ) : (
            <CheckMark isChecked={isBought} />
          )}
          <View style={layout.fill}>
            <Text color={color} style={isBought && styles.struck}>
              {name}
            </Text>
            {row.localName &&
              normalizeText(row.localName) !== normalizeText(i18n.localize(row.name)) && (
                <Text variant="caption" color="muted">
                  {i18n.localize(row.name)}
                </Text>
              )}
            {typedTexts.length > 0 && (
              <Text variant="caption" color="muted">
                {i18n.t('shopping.withTyped', { text: typedTexts.join(', ') })}
              </Text>
            )}
            {breaksDiet && (
              <Text variant="caption" color="danger">
                {i18n.t('shopping.breaksDiet')}
              </Text>
            )}
          </View>
          {(amount ?? detail) !== null && (
            <View style={styles.amounts}>
              {amount !== null && (
                <Text variant="strong" color={isPartial ? 'primary' : color} style={styles.amount}>
                  {amount}
                </Text>
              )}
              {detail !== null && (
                <Text variant="caption" color="muted" style={styles.amount}>
                  {detail}
                </Text>
              )}
            </View>
          )}
        </Touchable>
        <IconButton
          tone="plain"
          icon={row.manual ? 'create-outline' : 'information-circle-outline'}
          label={i18n.t('shopping.details', { name })}
          onPress={() => onShowDetails(row.id)}
          style={styles.details}
        />
      </View>
    );
  },
  isEqual,
);

const useStyles = createStylesHook((colors) => ({
  item: {
    paddingHorizontal: spacing.xxl,
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: { paddingRight: size.touchTarget - spacing.lg, paddingVertical: spacing.xs },
  undivided: { borderTopColor: colors.transparent },
  details: { position: 'absolute', right: spacing.xxs },
  struck: { textDecorationLine: 'line-through' },
  amounts: { maxWidth: '48%' },
  amount: { textAlign: 'right' },
  partialMark: {
    width: size.checkbox,
    height: size.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.checkbox,
    borderWidth: size.ring,
    borderColor: colors.leaf,
  },
}));
