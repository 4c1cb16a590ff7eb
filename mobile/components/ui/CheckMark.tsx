import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightColors, radius, size } from '@/lib/theme';

/** Decorative: the whole row is the checkbox. The tick is always white, so the fill stays dark. */
export const CheckMark = ({ isChecked }: { isChecked: boolean }): ReactElement => (
  <View aria-hidden style={styles.frame}>
    <Checkbox
      value={isChecked}
      color={isChecked ? lightColors.leaf : lightColors.outline}
      style={styles.box}
    />
  </View>
);

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  box: { width: size.checkbox, height: size.checkbox, borderRadius: radius.checkbox },
});
