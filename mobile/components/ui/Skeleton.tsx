import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createStylesHook, radius, size } from '@/lib/theme';
import { layout } from './layout-styles';

export const Skeleton = (): ReactElement => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={useI18n().t('common.loading')}
      style={layout.stack}
    >
      <View style={[styles.block, styles.header]} />
      <View style={styles.block} />
      <View style={styles.block} />
      <View style={styles.block} />
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  block: { height: size.cardArt, borderRadius: radius.card, backgroundColor: colors.sunk },
  header: { height: size.bar },
}));
