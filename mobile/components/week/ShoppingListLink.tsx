import { listRows } from '@calebasse/core';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShoppingList } from '@/lib/hooks/shopping/use-shopping-list';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ItemCount = (): ReactElement | null => {
  const { t } = useI18n();
  const { data: list, missingRecipeCount } = useShoppingList();

  if (!list || missingRecipeCount > 0) return null;
  const rows = listRows(list).filter(({ status, isStaple }) => status !== 'bought' && !isStaple);
  return <Text color="leaf">{t('week.itemCount', { count: rows.length })}</Text>;
};

export const ShoppingListLink = (): ReactElement => {
  const styles = useStyles();
  const { t } = useI18n();
  // Behind the list's tab, it would count again at every tick.
  const isFocused = useIsFocused();
  return (
    <Touchable onPress={() => router.navigate('/list')} style={[layout.row, styles.link]}>
      <Icon name="basket-outline" color="leaf" />
      <View style={[layout.fill, layout.spread]}>
        <Text variant="button" color="leaf" style={layout.shrink}>
          {t('week.shoppingList')}
        </Text>
        {isFocused && <ItemCount />}
      </View>
      <Icon name="chevron-forward" color="leaf" size={size.iconSmall} />
    </Touchable>
  );
};

const useStyles = createStylesHook((colors) => ({
  link: {
    minHeight: size.largeButton,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.leafSoft,
  },
}));
