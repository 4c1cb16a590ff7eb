import type { Category, ItemGroup } from '@calebasse/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { ShownItem } from '@/lib/hooks/use-market-list';
import { useI18n } from '@/lib/i18n/use-i18n';
import { size, spacing } from '@/lib/theme';
import { RowGroup } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { type ItemHandlers, ItemRow } from './ItemRow';

const CATEGORY_ICONS: Record<Category, IconName> = {
  produce: 'leaf-outline',
  meat_fish: 'fish-outline',
  grains_starch: 'restaurant-outline',
  dairy_eggs: 'egg-outline',
  spices_condiments: 'flame-outline',
  oils: 'water-outline',
  canned_dry: 'cube-outline',
  other: 'basket-outline',
};

type CategoryGroupProps = ItemGroup<ShownItem> & ItemHandlers;

const arePropsEqual = (
  { items, ...props }: CategoryGroupProps,
  { items: nextItems, ...nextProps }: CategoryGroupProps,
): boolean => shallow(props, nextProps) && shallow(items, nextItems);

export const CategoryGroup = memo(
  ({ category, items, ...handlers }: CategoryGroupProps): ReactElement => {
    const title = useI18n().t(`categories.${category}`);
    return (
      <View role="group" aria-label={title} style={styles.group}>
        <View style={layout.row}>
          <Icon name={CATEGORY_ICONS[category]} size={size.iconSmall} />
          <Text variant="dish" role="heading" aria-level={2} style={layout.fill}>
            {title}
          </Text>
        </View>
        <RowGroup>
          {items.map((item) => (
            <ItemRow key={item.id} item={item} {...handlers} />
          ))}
        </RowGroup>
      </View>
    );
  },
  arePropsEqual,
);

const styles = StyleSheet.create({ group: { gap: spacing.sm, marginTop: spacing.xs } });
