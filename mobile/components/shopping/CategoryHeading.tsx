import type { Category } from '@calebasse/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { size, spacing } from '@/lib/theme';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';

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

export const CategoryHeading = memo(
  ({ category }: { category: Category }): ReactElement => (
    <View style={[layout.row, styles.heading]}>
      <Icon name={CATEGORY_ICONS[category]} size={size.iconSmall} />
      <Text variant="dish" role="heading" aria-level={2} style={layout.fill}>
        {useI18n().t(`categories.${category}`)}
      </Text>
    </View>
  ),
);

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
